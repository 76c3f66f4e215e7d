import { noticeEndpoints } from '@evenfare/shared/contract/notices';
import { presentNotice } from '../presenters/notices.ts';
import {
  listNotices,
  markNoticeRead,
} from '../services/notices/readNotices.ts';
import { defineRoute } from './defineRoute.ts';

export const noticeRoutes = [
  defineRoute(noticeEndpoints.listNotices, async (context, { userId }) => {
    const notices = await listNotices(context, userId);
    return { items: notices.map(presentNotice) };
  }),

  defineRoute(noticeEndpoints.markNoticeRead, (context, { userId, params }) =>
    markNoticeRead(context, userId, params.id)
  ),
];
