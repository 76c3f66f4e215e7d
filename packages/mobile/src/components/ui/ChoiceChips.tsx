import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from './AppText.tsx';
import type { ChoiceProps } from './choiceProps.ts';
import { Touchable } from './Touchable.tsx';

export function ChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map(option => (
        <Touchable
          key={option.value}
          accessibilityRole="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.chip, option.value === value && styles.selected]}
        >
          <AppText
            variant="control"
            color={option.value === value ? 'accent' : 'ink'}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(
  ({ colors, radii, space, minTargetSize }) => ({
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    chip: {
      minHeight: minTargetSize,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingHorizontal: space.lg,
      borderWidth: 1,
      borderColor: colors.rule,
      borderRadius: radii.card,
    },
    selected: {
      paddingHorizontal: space.lg - 1,
      borderWidth: 2,
      borderColor: colors.accent,
      backgroundColor: colors.accentWash,
    },
  })
);
