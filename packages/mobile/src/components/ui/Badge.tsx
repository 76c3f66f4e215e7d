// A short status on a wash.
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { TONE_COLORS, type Tone } from '../../theme/tones.ts';
import { useAppTheme } from '../../theme/useAppTheme.ts';
import { AppText } from './AppText.tsx';

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { text, wash } = TONE_COLORS[tone];
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: colors[wash] }]}>
        <AppText variant="caption" color={text}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  // The row keeps the badge from stretching inside a column.
  row: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: 6,
  },
}));
