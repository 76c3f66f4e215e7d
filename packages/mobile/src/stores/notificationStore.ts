// What the app needs to show each notice and support reply exactly once.
import { createRiderStore } from './createRiderStore.ts';

// Twice the number of notices that the server lists.
const MAX_SHOWN_IDS = 200;

interface NotificationState {
  shownIds: string[];
  /** The ticket whose chat is on screen. Its replies need no banner. */
  visibleTicketId: string | null;
  /** The ride whose live trip is on screen. Its progress needs no banner. */
  visibleRideId: string | null;
  isPushDenied: boolean;
}

export const useNotificationStore = createRiderStore<NotificationState>(
  {
    shownIds: [],
    visibleTicketId: null,
    visibleRideId: null,
    isPushDenied: false,
  },
  {
    name: 'notifications',
    version: 1,
    partialize: ({ shownIds }) => ({ shownIds }),
  }
);

export function wasNotificationShown(id: string): boolean {
  return useNotificationStore.getState().shownIds.includes(id);
}

export function recordNotificationShown(id: string): void {
  if (wasNotificationShown(id)) return;
  useNotificationStore.setState(({ shownIds }) => ({
    shownIds: [...shownIds, id].slice(-MAX_SHOWN_IDS),
  }));
}

export function setVisibleTicketId(visibleTicketId: string | null): void {
  useNotificationStore.setState({ visibleTicketId });
}

export function setVisibleRideId(visibleRideId: string | null): void {
  useNotificationStore.setState({ visibleRideId });
}
