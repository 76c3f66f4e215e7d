// The PIN that the driver needs in order to start the trip.
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from '../ui/AppText.tsx';

export function PickupPinCard({ pin }: { pin: string }) {
  const styles = useStyles();
  const digits = [...pin];
  return (
    <View style={styles.card}>
      <View style={styles.description}>
        <AppText variant="strong">Pickup PIN</AppText>
        <AppText variant="detail" color="muted">
          Tell your driver
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={`PIN ${digits.join(' ')}`}
        style={styles.digits}
      >
        {digits.map((digit, index) => (
          <View key={index} style={styles.digit}>
            <AppText variant="title" color="onFill" align="center" isTabular>
              {digit}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, space }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.accentWash,
  },
  description: { flexGrow: 1 },
  digits: { flexDirection: 'row', gap: space.xs },
  digit: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: 6,
    backgroundColor: colors.accentFill,
  },
}));
