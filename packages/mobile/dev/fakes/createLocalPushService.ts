// A PushService with no vendor: it polls the dev server's outbox for the
// messages addressed to its token.
import uuid from 'react-native-uuid';
import type { Device } from '@evenfare/shared/contract/account';
import type { PushMessage, PushService } from '../../src/ports/push.ts';

const OUTBOX_POLL_INTERVAL_MS = 2000;

interface LocalPushOptions {
  apiBaseUrl: string;
  platform: Device['platform'];
  /** `false` simulates denied notifications. */
  isPermitted?: () => boolean;
  isOnline?: () => boolean;
}

export function createLocalPushService({
  apiBaseUrl,
  platform,
  isPermitted = () => true,
  isOnline = () => true,
}: LocalPushOptions): PushService {
  const token = `local-${uuid.v4()}`;
  const deliveredIds = new Set<string>();

  async function fetchMessages(): Promise<PushMessage[]> {
    try {
      const response = await fetch(`${apiBaseUrl}/dev/outbox?to=${token}`);
      const outbox = (await response.json()) as {
        items: { push: PushMessage | null }[];
      };
      return outbox.items.flatMap(item => item.push ?? []).reverse();
    } catch {
      // The dev server is unreachable. The next poll tries again.
      return [];
    }
  }

  async function deliverNewMessages(listener: (message: PushMessage) => void) {
    if (!isPermitted() || !isOnline()) return;
    for (const message of await fetchMessages()) {
      if (deliveredIds.has(message.id)) continue;
      deliveredIds.add(message.id);
      listener(message);
    }
  }

  return {
    register: () => Promise.resolve(isPermitted() ? { token, platform } : null),
    onMessage(listener) {
      const timer = setInterval(
        () => void deliverNewMessages(listener),
        OUTBOX_POLL_INTERVAL_MS
      );
      return () => clearInterval(timer);
    },
  };
}
