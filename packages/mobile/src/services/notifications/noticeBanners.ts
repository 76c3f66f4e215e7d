// Shows each stored notice once: as it arrives, or at the next opening.
import {
  noticeEndpoints,
  type Notice,
} from '@evenfare/shared/contract/notices';
import { formatRelativeTime } from '@evenfare/shared/format/time';
import { combineCleanups } from '../../helpers/combineCleanups.ts';
import { dismissBanner, showBanner } from '../../stores/bannerStore.ts';
import {
  recordNotificationShown,
  wasNotificationShown,
} from '../../stores/notificationStore.ts';
import type { Tone } from '../../theme/tones.ts';
import { callApi } from '../api/callApi.ts';
import { isAppInBackground } from '../appState.ts';
import { queryClient } from '../queryClient.ts';
import { addFrameListener } from '../riderSocket.ts';
import { getServerNowMs } from '../serverClock.ts';

const MIN_DISPLAYED_AGE_MS = 120_000;

const TONES_BY_KIND: Record<Notice['kind'], Tone> = {
  driver_assigned: 'positive',
  driver_arrived: 'positive',
  driver_dropped: 'caution',
  late: 'caution',
  no_driver: 'danger',
  no_driver_yet: 'caution',
  reminder: 'accent',
  cancelled: 'danger',
  ended_early: 'accent',
  hold_failed: 'caution',
  payment_failed: 'danger',
  refunded: 'positive',
};

/** These describe a ride's progress, so any later notice makes them obsolete. */
const PROGRESS_KINDS = new Set<Notice['kind']>([
  'driver_assigned',
  'driver_arrived',
  'driver_dropped',
  'late',
  'no_driver_yet',
  'reminder',
]);

function acknowledgeNotice({ id }: Notice) {
  recordNotificationShown(id);
  // After a failure the notice stays unread, and the next sync repeats this.
  callApi(noticeEndpoints.markNoticeRead, { params: { id } }).catch(() => {});
}

function formatNoticeDetail({ message, at }: Notice): string {
  const nowMs = getServerNowMs();
  return nowMs - Date.parse(at) < MIN_DISPLAYED_AGE_MS
    ? message
    : `${message} Sent ${formatRelativeTime(at, nowMs)}.`;
}

export function startNoticeBanners(
  onOpen: (notice: Notice) => void
): () => void {
  const latestNoticesByRideId = new Map<string | null, Notice>();

  function discardIfProgress(notice: Notice) {
    if (!PROGRESS_KINDS.has(notice.kind)) return;
    dismissBanner(notice.id);
    if (!notice.readAt && !wasNotificationShown(notice.id))
      acknowledgeNotice(notice);
  }

  function discardSupersededNotice(notice: Notice) {
    const latestNotice = latestNoticesByRideId.get(notice.rideId);
    if (latestNotice && Date.parse(latestNotice.at) > Date.parse(notice.at)) {
      discardIfProgress(notice);
      return;
    }
    if (latestNotice && latestNotice.id !== notice.id)
      discardIfProgress(latestNotice);
    latestNoticesByRideId.set(notice.rideId, notice);
  }

  function handleNotice(notice: Notice) {
    if (isAppInBackground()) return;
    discardSupersededNotice(notice);
    if (notice.readAt) return;
    if (wasNotificationShown(notice.id)) {
      acknowledgeNotice(notice);
      return;
    }
    showBanner({
      id: notice.id,
      title: notice.title,
      detail: formatNoticeDetail(notice),
      tone: TONES_BY_KIND[notice.kind],
      onShow: () => acknowledgeNotice(notice),
      onPress: () => onOpen(notice),
    });
  }

  function syncNotices() {
    void queryClient.prefetchQuery({
      queryKey: ['notices'],
      queryFn: async () => {
        const { items } = await callApi(noticeEndpoints.listNotices);
        [...items].reverse().forEach(handleNotice);
        return items;
      },
    });
  }

  syncNotices();
  return combineCleanups(
    addFrameListener('ready', syncNotices),
    addFrameListener('notice', ({ notice }) => handleNotice(notice))
  );
}
