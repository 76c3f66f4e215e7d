// The CO₂ that electric trips avoided. A tap reveals how that is estimated.
import { describeCo2Method } from '@evenfare/shared/format/charges';
import { formatCo2Mass } from '@evenfare/shared/format/measures';
import type { EmissionFactors } from '@evenfare/shared/rules/emissions';
import Leaf from 'lucide-react-native/icons/leaf';
import { useState } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from '../ui/AppText.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Touchable } from '../ui/Touchable.tsx';

interface Co2CardProps {
  co2AvoidedG: number | null;
  scope: 'on this trip' | 'in total';
  factors: EmissionFactors | undefined;
}

/** Renders nothing until it has both a mass above 0 and the factors behind it. */
export function Co2Card({ co2AvoidedG, scope, factors }: Co2CardProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!co2AvoidedG || !factors) return null;

  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.card}
    >
      <Icon icon={Leaf} size={22} color="positive" />
      <View style={styles.content}>
        <AppText variant="strong">
          {`${formatCo2Mass(co2AvoidedG)} of CO₂ avoided ${scope}`}
        </AppText>
        <AppText variant="detail" color={isExpanded ? 'muted' : 'positive'}>
          {isExpanded ? describeCo2Method(factors) : 'See how we estimate this'}
        </AppText>
      </View>
    </Touchable>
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
