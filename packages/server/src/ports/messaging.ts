// Delivery interfaces that an operator implements. Each method resolves once
// the vendor has accepted the message, and rejects otherwise.
import type { Device } from '@evenfare/shared/contract/account';

export interface MailSender {
  sendMail(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export interface SmsSender {
  /** `to` is an E.164 number. */
  sendSms(sms: { to: string; text: string }): Promise<void>;
}

export interface PushMessage {
  /** The notice or message id, so that the app can discard a duplicate. */
  id: string;
  title: string;
  text: string;
  rideId: string | null;
  ticketId: string | null;
}

export interface PushSender {
  sendPush(device: Device, message: PushMessage): Promise<void>;
}
