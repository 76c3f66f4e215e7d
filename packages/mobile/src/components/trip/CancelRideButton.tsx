// Starts a cancellation, and says what one costs at this moment.
import type { Ride } from '@evenfare/shared/contract/ride';
import { formatMoney } from '@evenfare/shared/format/money';
import { formatCountdown } from '@evenfare/shared/format/time';
import {
  getCancellationTerms,
  type CancellationTerms,
} from '@evenfare/shared/rules/cancellation';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from '../ui/AppText.tsx';
import { Touchable } from '../ui/Touchable.tsx';

const MAX_COUNTDOWN_S = 3600;

interface CancelRideButtonProps {
  ride: Ride;
  nowMs: number;
  onPress: () => void;
}

function formatCost(
  { feeCents, freeUntil }: CancellationTerms,
  currency: string,
  nowMs: number
): string {
  if (feeCents > 0) return `${formatMoney(feeCents, currency)} fee`;
  if (freeUntil === null) return 'Free';
  const remainingS = (Date.parse(freeUntil) - nowMs) / 1000;
  return remainingS < MAX_COUNTDOWN_S
    ? `Free for ${formatCountdown(remainingS)}`
    : 'Free';
}

/** Renders nothing once the ride can no longer be cancelled. */
export function CancelRideButton({
  ride,
  nowMs,
  onPress,
}: CancelRideButtonProps) {
  const styles = useStyles();
  const terms = getCancellationTerms(ride, nowMs);
  if (!terms) return null;

  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <AppText variant="label" color="danger">
        Cancel ride
      </AppText>
      <AppText variant="detail" color="muted" isTabular>
        {formatCost(terms, ride.currency, nowMs)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ space, minTargetSize }) => ({
  button: {
    minHeight: minTargetSize,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: space.sm,
  },
}));
