// One row of History. It is memoized, so a new page renders only its own rows.
import type { Ride } from '@evenfare/shared/contract/ride';
import { CHARGE_STATUS_LABELS } from '@evenfare/shared/format/charges';
import { formatCalendarDate } from '@evenfare/shared/format/dates';
import { formatCount } from '@evenfare/shared/format/measures';
import { formatMoney } from '@evenfare/shared/format/money';
import { formatClockTime } from '@evenfare/shared/format/time';
import {
  getTripInstant,
  summarizeRideCharges,
} from '@evenfare/shared/rules/rideCharges';
import { memo } from 'react';
import { View } from 'react-native';
import { getTripBadge } from '../../components/history/getTripBadge.ts';
import { RatingStars } from '../../components/history/RatingStars.tsx';
import { getChargeBadge } from '../../components/payments/getChargeBadge.ts';
import { HistoryCard } from '../../components/ui/HistoryCard.tsx';
import { TextButton } from '../../components/ui/TextButton.tsx';
import { useTripActions } from '../../hooks/useTripActions.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';

interface PastTripCardProps {
  ride: Ride;
}

export const PastTripCard = memo(function PastTripCard({
  ride,
}: PastTripCardProps) {
  const { canBook, canRate, openDetail, openRating, bookAgain, bookReturn } =
    useTripActions(ride);
  const styles = useStyles();
  const { utcOffsetMin, stops, rating } = ride;
  const isCompleted = ride.status === 'completed';
  const instant = getTripInstant(ride);
  const { status, totalCents } = summarizeRideCharges(ride);
  const isPaymentRoutine = status === 'paid' || status === 'not_charged';
  const stopsSuffix =
    stops.length > 0 ? `, via ${formatCount(stops.length, 'stop')}` : '';

  const footer = (
    <View style={styles.footer}>
      <View style={styles.rating}>
        {rating && <RatingStars stars={rating.stars} isCompact />}
        {canRate && <TextButton label="Rate" isCompact onPress={openRating} />}
      </View>
      {canBook && isCompleted && (
        <TextButton label="Book the return" isCompact onPress={bookReturn} />
      )}
      {canBook && (
        <TextButton label="Book again" isCompact onPress={bookAgain} />
      )}
    </View>
  );

  return (
    <HistoryCard
      bodyStyle={ride.bodyStyle}
      overline={`${formatCalendarDate(instant, utcOffsetMin)} · ${formatClockTime(instant, utcOffsetMin)}`}
      title={ride.destination.label}
      subtitle={`From ${ride.pickup.label}${stopsSuffix}`}
      value={
        status === 'not_charged'
          ? CHARGE_STATUS_LABELS[status]
          : formatMoney(totalCents, ride.currency)
      }
      badge={isPaymentRoutine ? getTripBadge(ride) : getChargeBadge(status)}
      onPress={openDetail}
      footer={(isCompleted || canBook) && footer}
    />
  );
});

const useStyles = createStylesHook(({ space, minTargetSize }) => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.lg,
    marginVertical: -space.xs,
  },
  rating: {
    flexGrow: 1,
    alignItems: 'flex-start',
    // The touch target of Rate already includes space at its sides.
    marginRight: -space.md,
    minHeight: minTargetSize,
    justifyContent: 'center',
  },
}));
