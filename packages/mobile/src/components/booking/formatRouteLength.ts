import type { Quote } from '@evenfare/shared/contract/quotes';
import { formatDistance } from '@evenfare/shared/format/measures';
import { formatTimeSpan } from '@evenfare/shared/format/time';

/** "4.8 mi · 14 min". */
export function formatRouteLength(
  route: Pick<Quote, 'distanceM' | 'distanceUnit' | 'durationS'>
): string {
  const distance = formatDistance(route.distanceM, route.distanceUnit);
  return `${distance} · ${formatTimeSpan(route.durationS)}`;
}
