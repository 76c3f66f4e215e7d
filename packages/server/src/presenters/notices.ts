import type { Notice } from '@evenfare/shared/contract/notices';
import type { NoticeRow } from '../db/models/rides/notice.ts';

export function presentNotice(notice: NoticeRow): Notice {
  return {
    id: notice.id,
    kind: notice.kind,
    rideId: notice.rideId,
    title: notice.title,
    message: notice.message,
    at: notice.at.toISOString(),
    readAt: notice.readAt?.toISOString() ?? null,
  };
}
