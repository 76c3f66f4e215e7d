// The final fare on a dark gradient, with the live status of its payment.
import type { Ride } from '@evenfare/shared/contract/ride';
import { formatMoney } from '@evenfare/shared/format/money';
import { formatPaymentMethod } from '@evenfare/shared/format/paymentMethods';
import { summarizeRideCharges } from '@evenfare/shared/rules/rideCharges';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { useAppTheme } from '../../theme/useAppTheme.ts';
import { AppText } from '../ui/AppText.tsx';
import { Badge } from '../ui/Badge.tsx';
import { useAnnouncement } from '../ui/useAnnouncement.ts';
import { getChargeBadge } from './getChargeBadge.ts';

export function FareHeroCard({ ride }: { ride: Ride }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const gradientId = useId();
  const badge = getChargeBadge(summarizeRideCharges(ride).status);
  useAnnouncement(badge.label);

  return (
    <View style={styles.card}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.heroStart} />
              <Stop offset="1" stopColor={colors.heroEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <AppText variant="overline" color="heroMuted">
        Final fare
      </AppText>
      <AppText
        variant="figure"
        color="onFill"
        numberOfLines={1}
        adjustsFontSizeToFit
        isTabular
      >
        {formatMoney(ride.finalFareCents ?? 0, ride.currency)}
      </AppText>
      <View aria-live="polite" style={styles.status}>
        <Badge {...badge} />
        {ride.paymentMethod && (
          <AppText variant="detail" color="heroMuted">
            {formatPaymentMethod(ride.paymentMethod)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, space }) => ({
  card: {
    gap: space.xs,
    padding: space.xl,
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.heroEnd,
    borderRadius: radii.hero,
    backgroundColor: colors.heroStart,
  },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.sm,
  },
}));
