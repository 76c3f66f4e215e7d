// One choice in a radio group, such as a vehicle class or a payment method.
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { useTextColumnStyle } from '../../theme/useTextColumnStyle.ts';
import { TONE_COLORS, type Tone } from '../../theme/tones.ts';
import { useAppTheme } from '../../theme/useAppTheme.ts';
import { AppText } from './AppText.tsx';
import { Card } from './Card.tsx';
import { Icon } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface OptionCardProps {
  art: ReactNode;
  title: string;
  subtitle?: string;
  /** Adds a colored dot before the subtitle. */
  statusTone?: Tone;
  value?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** A separate control at the right edge. */
  trailing?: ReactNode;
  /** Extra lines under the subtitle. */
  children?: ReactNode;
}

export function OptionCard({
  art,
  title,
  subtitle,
  statusTone,
  value,
  isSelected,
  isDisabled,
  onPress,
  trailing,
  children,
}: OptionCardProps) {
  const styles = useStyles();
  const descriptionStyle = useTextColumnStyle(88);
  const { colors } = useAppTheme();
  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <Touchable
        accessibilityRole="radio"
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={styles.option}
      >
        <View aria-hidden>{art}</View>
        <View style={styles.content}>
          <View style={descriptionStyle}>
            <AppText variant="strong">{title}</AppText>
            {subtitle !== undefined && (
              <View style={styles.statusRow}>
                {statusTone && (
                  <View
                    style={[
                      styles.dot,
                      { backgroundColor: colors[TONE_COLORS[statusTone].text] },
                    ]}
                  />
                )}
                <AppText variant="detail" color="muted" style={styles.subtitle}>
                  {subtitle}
                </AppText>
              </View>
            )}
            {children}
          </View>
          {value !== undefined && (
            <AppText variant="title" isTabular>
              {value}
            </AppText>
          )}
        </View>
      </Touchable>
      {trailing}
      {isSelected && (
        <View style={styles.checkmark}>
          <Icon icon={Check} size={13} color="onFill" />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, radii, space }) => ({
  // The padding offsets the thicker selected border, so content does not shift.
  card: { flexDirection: 'row', alignItems: 'center', padding: 1 },
  selected: { padding: 0, borderWidth: 2, borderColor: colors.accent },
  option: {
    flex: 1,
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.round },
  subtitle: { flexShrink: 1 },
  checkmark: {
    position: 'absolute',
    top: -7,
    right: -7,
    padding: 3.5,
    borderRadius: radii.round,
    backgroundColor: colors.accentFill,
  },
}));
