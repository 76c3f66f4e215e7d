// An icon on a round wash.
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { TONE_COLORS, type Tone } from '../../theme/tones.ts';
import { useAppTheme } from '../../theme/useAppTheme.ts';
import { Icon } from './Icon.tsx';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'neutral',
  size = 40,
}: IconCircleProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { text, wash } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[wash] },
      ]}
    >
      <Icon
        icon={icon}
        size={size / 2}
        color={tone === 'neutral' ? 'ink' : text}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ radii }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
}));
