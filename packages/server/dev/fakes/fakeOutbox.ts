// Mail, SMS and push senders that record each message instead of sending it.
import type pg from 'pg';
import type { PushMessage } from '../../src/ports/messaging.ts';
import type { Providers } from '../../src/ports/providers.ts';
import { createFakeTables } from './fakeStore.ts';

export interface OutboxEntry {
  channel: 'mail' | 'sms' | 'push';
  /** The normalised contact. A push message is stored under its device token. */
  to: string;
  text: string;
  push?: PushMessage | null;
}

const LIST_ENTRIES_SQL = `
  WITH device_contacts AS NOT MATERIALIZED (
    SELECT token, auth_subject AS contact
    FROM devices JOIN users ON users.id = user_id
  )
  SELECT channel, coalesce($1, contact, recipient) AS "to", text, push
  FROM fakes.outbox LEFT JOIN device_contacts ON token = recipient
  WHERE $1 IS NULL OR recipient = ANY(
    ARRAY(SELECT token FROM device_contacts WHERE contact = $1) || $1
  )
  ORDER BY id DESC LIMIT 200`;

export async function createFakeOutbox(store: pg.Pool) {
  await createFakeTables(
    store,
    `CREATE TABLE IF NOT EXISTS fakes.outbox (
       id serial PRIMARY KEY, channel text, recipient text, text text, push jsonb
     );
     CREATE INDEX IF NOT EXISTS outbox_recipient ON fakes.outbox (recipient)`
  );

  async function recordEntry({
    channel,
    to,
    text,
    push,
  }: OutboxEntry): Promise<void> {
    await store.query(
      'INSERT INTO fakes.outbox (channel, recipient, text, push) VALUES ($1, $2, $3, $4)',
      [channel, to, text, push]
    );
  }

  /**
   * Returns the latest 200 entries, newest first. `recipient` is a device token,
   * or a contact, which includes the push messages to that rider's devices.
   */
  async function listEntries(recipient?: string): Promise<OutboxEntry[]> {
    const { rows } = await store.query<OutboxEntry>(LIST_ENTRIES_SQL, [
      recipient,
    ]);
    return rows;
  }

  const senders: Omit<Providers, 'payments'> = {
    mail: {
      sendMail: ({ to, text }) => recordEntry({ channel: 'mail', to, text }),
    },
    sms: {
      sendSms: ({ to, text }) => recordEntry({ channel: 'sms', to, text }),
    },
    push: {
      sendPush: (device, push) =>
        recordEntry({
          channel: 'push',
          to: device.token,
          text: push.text,
          push,
        }),
    },
  };
  return { senders, listEntries };
}
