// Receives other servers' notifications over one LISTEN connection. That
// connection can fail silently, so a heartbeat checks and replaces it.
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { addDefaultRole } from './connectionUrl.ts';
import {
  CHANGES_CHANNEL,
  LOCATIONS_CHANNEL,
  type Change,
} from './publishChange.ts';

const HEARTBEAT_INTERVAL_MS = 500;
const HEARTBEAT_TIMEOUT_MS = 2500;

interface ChangeFeedEvents {
  change: [change: Change];
  locations: [payload: string];
  /** Notifications may have been lost: reload all cached state. */
  resync: [];
}

export class ChangeFeed extends EventEmitter<ChangeFeedEvents> {
  /** False from a failed reconnect until a successful one. */
  isDatabaseReachable = true;

  private client: pg.Client | null = null;
  private isStopped = false;
  private readonly databaseUrl: string;
  private readonly logger: Logger;

  constructor(databaseUrl: string, logger: Logger) {
    super();
    this.databaseUrl = databaseUrl;
    this.logger = logger;
  }

  async start(): Promise<void> {
    await this.connect();
    void this.runHeartbeat();
  }

  stop(): void {
    this.isStopped = true;
    this.disconnect();
  }

  private async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: addDefaultRole(this.databaseUrl),
      connectionTimeoutMillis: HEARTBEAT_TIMEOUT_MS,
      query_timeout: HEARTBEAT_TIMEOUT_MS,
    });
    this.client = client;
    client.on('error', error =>
      this.logger.debug({ err: error }, 'LISTEN connection error')
    );
    client.on('notification', ({ channel, payload = '' }) => {
      if (channel === LOCATIONS_CHANNEL) {
        this.emit('locations', payload);
      } else {
        this.emit('change', JSON.parse(payload) as Change);
      }
    });
    await client.connect();
    await this.listenToChannels();
  }

  // LISTEN is idempotent, so it also serves as the heartbeat query.
  private async listenToChannels(): Promise<void> {
    await this.client?.query(
      `LISTEN ${CHANGES_CHANNEL}; LISTEN ${LOCATIONS_CHANNEL}`
    );
  }

  private disconnect(): void {
    // Not awaited: a stalled connection never acknowledges the close.
    void this.client?.end();
    this.client = null;
  }

  private async runHeartbeat(): Promise<void> {
    while (!this.isStopped) {
      await this.listenToChannels().catch(() => this.disconnect());
      if (!this.client && !this.isStopped) {
        await this.reconnect();
      }
      await sleep(HEARTBEAT_INTERVAL_MS, undefined, { ref: false });
    }
  }

  private async reconnect(): Promise<void> {
    try {
      await this.connect();
    } catch (error) {
      this.disconnect();
      if (this.isDatabaseReachable) {
        this.logger.error({ err: error }, 'Database is unreachable');
      }
      this.isDatabaseReachable = false;
      return;
    }
    this.isDatabaseReachable = true;
    this.logger.warn('LISTEN connection restored');
    this.emit('resync');
  }
}
