// Share links, the follower page and the car's approach.
import { sharingEndpoints } from '@evenfare/shared/contract/sharing';
import { presentFollowerPage } from '../presenters/followerPage/presentFollowerPage.ts';
import { computeApproachRoute } from '../services/sharing/computeApproachRoute.ts';
import { revokeShareLink } from '../services/sharing/revokeShareLink.ts';
import { shareRide } from '../services/sharing/shareRide.ts';
import { findRideByShareToken } from '../services/sharing/shareToken.ts';
import { defineRoute } from './defineRoute.ts';

// Every response is already no-store and sends no referrer.
const FOLLOWER_PAGE_HEADERS = {
  'X-Robots-Tag': 'noindex, nofollow',
  'Content-Security-Policy': [
    "default-src 'self'",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
};

export const sharingRoutes = [
  defineRoute(
    sharingEndpoints.shareRide,
    async (context, { params, userId }) => ({
      url: await shareRide(context, { id: params.id, userId }),
    })
  ),

  defineRoute(sharingEndpoints.revokeShareLink, (context, { params, userId }) =>
    revokeShareLink(context, { id: params.id, userId })
  ),

  defineRoute(
    sharingEndpoints.getApproachRoute,
    (context, { params, userId }) =>
      computeApproachRoute(context, { id: params.id, userId })
  ),

  defineRoute(sharingEndpoints.getFollowerPage, async (context, { params }) => {
    const ride = await findRideByShareToken(context, params.token);
    return {
      status: ride ? 200 : 404,
      headers: FOLLOWER_PAGE_HEADERS,
      body: await presentFollowerPage(context, ride),
    };
  }),
];
