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
  useNotificationStore,
  wasNotificationShown,
} from '../../stores/notificationStore.ts';
import { useRideStore } from '../../stores/rideStore.ts';
import type { Tone } from '../../theme/tones.ts';
import { callApi } from '../api/callApi.ts';
import { isAppInBackground } from '../appState.ts';
import { queryClient } from '../queryClient.ts';
import { addFrameListener, addResyncListener } from '../riderSocket.ts';
import { getServerNowMs } from '../serverClock.ts';
import {
  findObsoleteNotices,
  isProgressNotice,
  matchesRideStatus,
} from './obsoleteNotices.ts';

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

function acknowledgeNotice({ id }: Notice) {
  recordNotificationShown(id);
  // After a failure the notice stays unread, and the next sync repeats this.
  callApi(noticeEndpoints.markNoticeRead, { params: { id } }).catch(() => {});
}

function isShownByLiveTrip(notice: Notice): boolean {
  return (
    isProgressNotice(notice) &&
    notice.rideId === useNotificationStore.getState().visibleRideId
  );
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
  const progressNoticesByRideId = new Map<string, Notice>();

  function withdrawProgressNotice(rideId: string) {
    const notice = progressNoticesByRideId.get(rideId);
    if (notice) dismissBanner(notice.id);
    progressNoticesByRideId.delete(rideId);
  }

  function handleNotice(notice: Notice) {
    if (isAppInBackground()) return;
    const { id, rideId } = notice;
    if (
      rideId &&
      isProgressNotice(notice) &&
      progressNoticesByRideId.get(rideId)?.id !== id
    ) {
      withdrawProgressNotice(rideId);
      progressNoticesByRideId.set(rideId, notice);
    }
    // Its push message may have arrived first and raised a banner.
    if (isShownByLiveTrip(notice)) dismissBanner(id);
    if (isShownByLiveTrip(notice) || wasNotificationShown(id)) {
      acknowledgeNotice(notice);
      return;
    }
    showBanner({
      id,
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
        const obsoleteNotices = await findObsoleteNotices(items);
        obsoleteNotices.forEach(acknowledgeNotice);
        items
          .filter(notice => !notice.readAt && !obsoleteNotices.includes(notice))
          .reverse()
          .forEach(handleNotice);
        return items;
      },
    });
  }

  syncNotices();
  return combineCleanups(
    addResyncListener(syncNotices),
    addFrameListener('notice', ({ notice }) => handleNotice(notice)),
    useNotificationStore.subscribe(({ visibleRideId }) => {
      if (visibleRideId) withdrawProgressNotice(visibleRideId);
    }),
    useRideStore.subscribe((state, previousState) => {
      // Only a change counts, because a notice can arrive before its ride frame.
      for (const [rideId, notice] of progressNoticesByRideId) {
        const hasStatusChanged =
          state.ridesById[rideId]?.status !==
          previousState.ridesById[rideId]?.status;
        if (hasStatusChanged && !matchesRideStatus(notice))
          withdrawProgressNotice(rideId);
      }
    })
  );
}
