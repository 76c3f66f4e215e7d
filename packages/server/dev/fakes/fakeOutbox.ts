// Mail, SMS and push senders that record each message instead of sending it.
import type pg from 'pg';
import type { PushMessage } from '../../src/ports/messaging.ts';
import type { Providers } from '../../src/ports/providers.ts';
import { createFakeTables } from './fakeStore.ts';

export interface OutboxEntry {
  channel: 'mail' | 'sms' | 'push';
  /** The normalised contact, or the device token that the list was filtered by. */
  to: string;
  text: string;
  push: PushMessage | null;
}

const DDL = `
  CREATE TABLE IF NOT EXISTS fakes.outbox_entries (
    id serial PRIMARY KEY,
    channel text, contact text, device_token text, text text, push jsonb
  );
  CREATE INDEX IF NOT EXISTS outbox_contact ON fakes.outbox_entries (contact);
  CREATE INDEX IF NOT EXISTS outbox_device ON fakes.outbox_entries (device_token)`;

export async function createFakeOutbox(store: pg.Pool) {
  await createFakeTables(store, DDL);

  async function recordText(
    channel: 'mail' | 'sms',
    { to, text }: { to: string; text: string }
  ): Promise<void> {
    await store.query(
      'INSERT INTO fakes.outbox_entries (channel, contact, text) VALUES ($1, $2, $3)',
      [channel, to, text]
    );
  }

  async function recordPush(
    deviceToken: string,
    push: PushMessage
  ): Promise<void> {
    await store.query(
      `INSERT INTO fakes.outbox_entries (channel, device_token, text, push, contact)
       VALUES ('push', $1, $2, $3, (
         SELECT auth_subject FROM devices JOIN users ON users.id = user_id WHERE token = $1
       ))`,
      [deviceToken, push.text, push]
    );
  }

  /** Returns the latest 200 entries for a contact or a device token, newest first. */
  async function listEntries(recipient?: string): Promise<OutboxEntry[]> {
    const { rows } = await store.query<OutboxEntry>(
      `SELECT channel, coalesce($1, contact, device_token) AS "to", text, push
       FROM fakes.outbox_entries
       WHERE $1 IS NULL OR $1 IN (contact, device_token)
       ORDER BY id DESC LIMIT 200`,
      [recipient]
    );
    return rows;
  }

  const senders: Omit<Providers, 'payments'> = {
    mail: { sendMail: mail => recordText('mail', mail) },
    sms: { sendSms: sms => recordText('sms', sms) },
    push: { sendPush: (device, push) => recordPush(device.token, push) },
  };
  return { senders, listEntries };
}
