import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from './AppText.tsx';
import type { ChoiceProps } from './choiceProps.ts';
import { Touchable } from './Touchable.tsx';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="control"
                color={isSelected ? 'ink' : 'muted'}
                align="center"
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(
  ({ colors, radii, shadows, space, scheme, minTargetSize }) => ({
    track: {
      flexDirection: 'row',
      borderRadius: radii.input,
      backgroundColor: colors.inset,
    },
    target: { flex: 1, minHeight: minTargetSize, padding: 3 },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: space.xs,
      borderRadius: radii.input - 3,
    },
    selected: {
      backgroundColor: scheme === 'dark' ? colors.rule : colors.raised,
      boxShadow: shadows.mapButton,
    },
  })
);
