import type { Ride } from '@evenfare/shared/contract/ride';
import { RIDE_STATUS_LABELS } from '@evenfare/shared/format/labels';
import type { BadgeProps } from '../ui/Badge.tsx';

export function getTripBadge({ status }: Ride): BadgeProps {
  return {
    label: RIDE_STATUS_LABELS[status],
    tone: status === 'completed' ? 'positive' : 'neutral',
  };
}
