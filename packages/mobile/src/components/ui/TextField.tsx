// A labeled text input with its hint or error beneath it.
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from './AppText.tsx';
import { ErrorText } from './ErrorText.tsx';
import { useInputAppearance } from './useInputAppearance.ts';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Shown opposite the label, where the keyboard cannot cover it. */
  labelAccessory?: ReactNode;
  hint?: string;
  error?: string | null;
}

export function TextField({
  label,
  labelAccessory,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const appearance = useInputAppearance();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText aria-hidden variant="control" style={styles.label}>
          {label}
        </AppText>
        {labelAccessory}
      </View>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...appearance}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      <ErrorText message={error} />
      {!error && hint !== undefined && (
        <AppText variant="detail" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, space, typography }) => ({
  field: { gap: space.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  // No lineHeight: on iOS it misaligns the text of a single-line input.
  input: {
    minHeight: 50,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.input,
    color: colors.ink,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
