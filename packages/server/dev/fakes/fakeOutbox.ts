// Mail, SMS and push senders that record each message instead of sending it.
import type pg from 'pg';
import type { Providers } from '../../src/ports/providers.ts';
import { createFakeTables } from './fakeStore.ts';

export interface OutboxEntry {
  channel: 'mail' | 'sms' | 'push';
  /** The normalised contact, or the device token of a push message. */
  to: string;
  text: string;
}

export async function createFakeOutbox(store: pg.Pool) {
  await createFakeTables(
    store,
    `CREATE TABLE IF NOT EXISTS fakes.outbox (
       id serial PRIMARY KEY, channel text, recipient text, text text
     );
     CREATE INDEX IF NOT EXISTS outbox_recipient ON fakes.outbox (recipient)`
  );

  async function recordEntry({
    channel,
    to,
    text,
  }: OutboxEntry): Promise<void> {
    await store.query(
      'INSERT INTO fakes.outbox (channel, recipient, text) VALUES ($1, $2, $3)',
      [channel, to, text]
    );
  }

  /** Returns the latest 200 entries, newest first. */
  async function listEntries(recipient?: string): Promise<OutboxEntry[]> {
    const { rows } = await store.query<OutboxEntry>(
      `SELECT channel, recipient AS "to", text FROM fakes.outbox
       WHERE $1::text IS NULL OR recipient = $1 ORDER BY id DESC LIMIT 200`,
      [recipient]
    );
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
      sendPush: (device, { text }) =>
        recordEntry({ channel: 'push', to: device.token, text }),
    },
  };
  return { senders, listEntries };
}
