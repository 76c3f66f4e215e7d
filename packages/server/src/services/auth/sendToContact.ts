import pTimeout from 'p-timeout';
import type { ServiceContext } from '../context.ts';

// Below the app's 10 s request timeout.
const DELIVERY_TIMEOUT_MS = 8000;

/** Sends mail or SMS, whichever the normalised `contact` calls for. */
export function sendToContact(
  { providers }: ServiceContext,
  contact: string,
  { subject, text }: { subject: string; text: string }
): Promise<void> {
  const delivery = contact.includes('@')
    ? providers.mail.sendMail({ to: contact, subject, text })
    : providers.sms.sendSms({ to: contact, text });
  return pTimeout(delivery, { milliseconds: DELIVERY_TIMEOUT_MS });
}
