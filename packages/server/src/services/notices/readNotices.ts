// Lists a rider's notices, and records which ones were shown.
import type { NoticeRow } from '../../db/models/rides/notice.ts';
import type { ServiceContext } from '../context.ts';
import { createNotFoundError } from '../errors.ts';

const MAX_LISTED_NOTICE_COUNT = 100;

export function listNotices(
  { db }: ServiceContext,
  userId: string
): Promise<NoticeRow[]> {
  return db.Notice.findAll({
    where: { userId },
    order: [['sequence', 'DESC']],
    limit: MAX_LISTED_NOTICE_COUNT,
    raw: true,
  });
}

export async function markNoticeRead(
  { db, clock }: ServiceContext,
  userId: string,
  noticeId: string
): Promise<void> {
  const notice = await db.Notice.findOne({
    where: { id: noticeId, userId },
    rejectOnEmpty: createNotFoundError('notice'),
  });
  await notice.update({ readAt: notice.readAt ?? clock.now() });
}
