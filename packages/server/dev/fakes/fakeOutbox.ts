// Mail, SMS and push senders that record each message instead of sending it.
import type pg from 'pg';
import type { PushMessage } from '../../src/ports/messaging.ts';
import type { Providers } from '../../src/ports/providers.ts';
import { createFakeTables } from './fakeStore.ts';

export interface OutboxEntry {
  channel: 'mail' | 'sms' | 'push';
  /** The normalised contact, or the device token of a push message. */
  to: string;
  text: string;
  push?: PushMessage | null;
}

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

  /** Returns the latest 200 entries, newest first. */
  async function listEntries(recipient?: string): Promise<OutboxEntry[]> {
    const { rows } = await store.query<OutboxEntry>(
      `SELECT channel, recipient AS "to", text, push FROM fakes.outbox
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
