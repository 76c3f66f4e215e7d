// The ride's status in one line, floating over the map.
import type { Ride } from '@evenfare/shared/contract/ride';
import { formatTripHeadline } from '@evenfare/shared/tracking/tripStatusText';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { useAppTheme } from '../../theme/useAppTheme.ts';
import { AppText } from '../ui/AppText.tsx';
import { useAnnouncement } from '../ui/useAnnouncement.ts';

export function TripStatusBanner({ ride }: { ride: Ride }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const headline = formatTripHeadline({
    ...ride,
    driverFirstName: ride.driver?.firstName ?? null,
  });
  const dotColor = ride.status === 'arrived' ? colors.positive : colors.accent;
  useAnnouncement(headline);

  return (
    <View style={styles.container}>
      <View style={styles.banner}>
        <View style={[styles.dot, { backgroundColor: dotColor }]} />
        <AppText
          role="heading"
          variant="strong"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.headline}
        >
          {headline}
        </AppText>
      </View>
      <View style={styles.spacer} />
    </View>
  );
}

const useStyles = createStylesHook(
  ({ colors, radii, shadows, space, minTargetSize }) => ({
    container: {
      flex: 1,
      flexDirection: 'row',
      justifyContent: 'center',
      pointerEvents: 'box-none',
    },
    banner: {
      maxWidth: '100%',
      minHeight: minTargetSize,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingHorizontal: space.lg,
      paddingVertical: space.xs,
      borderRadius: radii.sheet,
      backgroundColor: colors.raised,
      boxShadow: shadows.floating,
    },
    dot: { width: 8, height: 8, borderRadius: radii.round },
    headline: { flexShrink: 1 },
    // Mirrors the Back button, so a banner that fits is centered on the screen.
    spacer: { width: minTargetSize + space.sm, flexShrink: 1 },
  })
);
