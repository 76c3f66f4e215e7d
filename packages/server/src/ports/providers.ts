// Everything that an entry point must supply for the server to reach vendors.
import type { MailSender, PushSender, SmsSender } from './messaging.ts';
import type { PaymentProvider } from './payments.ts';

export interface Providers {
  payments: PaymentProvider;
  mail: MailSender;
  sms: SmsSender;
  push: PushSender;
}
