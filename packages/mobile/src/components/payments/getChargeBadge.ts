import { CHARGE_STATUS_LABELS } from '@evenfare/shared/format/charges';
import type { ChargeStatus } from '@evenfare/shared/rules/rideCharges';
import type { Tone } from '../../theme/tones.ts';
import type { BadgeProps } from '../ui/Badge.tsx';

const TONES_BY_STATUS: Record<ChargeStatus, Tone> = {
  not_charged: 'neutral',
  processing: 'caution',
  failed: 'danger',
  paid: 'positive',
  partly_refunded: 'accent',
  refunded: 'accent',
};

export function getChargeBadge(status: ChargeStatus): BadgeProps {
  return { label: CHARGE_STATUS_LABELS[status], tone: TONES_BY_STATUS[status] };
}
