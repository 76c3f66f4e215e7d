// The CO₂ that electric trips avoided, and how that is estimated.
import { describeCo2Method } from '@evenfare/shared/format/charges';
import { formatCo2Mass } from '@evenfare/shared/format/measures';
import type { EmissionFactors } from '@evenfare/shared/rules/emissions';
import Leaf from 'lucide-react-native/icons/leaf';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from '../ui/AppText.tsx';
import { Icon } from '../ui/Icon.tsx';

interface Co2CardProps {
  /** The card renders nothing for null or 0. */
  co2AvoidedG: number | null;
  scope: 'on this trip' | 'in total';
  factors: EmissionFactors | undefined;
}

export function Co2Card({ co2AvoidedG, scope, factors }: Co2CardProps) {
  const styles = useStyles();
  if (!co2AvoidedG) return null;
  return (
    <View accessible style={styles.card}>
      <Icon icon={Leaf} size={22} color="positive" />
      <View style={styles.content}>
        <AppText variant="strong">
          {`${formatCo2Mass(co2AvoidedG)} of CO₂ avoided ${scope}`}
        </AppText>
        <AppText variant="detail" color="muted">
          {factors ? describeCo2Method(factors) : 'This is an estimate.'}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, space }) => ({
  card: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.banner,
    backgroundColor: colors.positiveWash,
  },
  content: { flex: 1 },
}));
