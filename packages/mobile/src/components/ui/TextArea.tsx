// A multiline field with a counter. Text past the limit is flagged, never cut.
import { countCodePoints } from '@evenfare/shared/rules/textLength';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from './AppText.tsx';
import { TextField, type TextFieldProps } from './TextField.tsx';

interface TextAreaProps extends TextFieldProps {
  value: string;
  maxCodePoints: number;
}

export function TextArea({
  maxCodePoints,
  style,
  ...fieldProps
}: TextAreaProps) {
  const styles = useStyles();
  const length = countCodePoints(fieldProps.value);
  return (
    <TextField
      multiline
      textAlignVertical="top"
      {...fieldProps}
      style={[styles.input, style]}
      labelAccessory={
        <AppText
          variant="caption"
          color={length > maxCodePoints ? 'danger' : 'muted'}
          isTabular
        >
          {`${length}/${maxCodePoints}`}
        </AppText>
      }
    />
  );
}

const useStyles = createStylesHook(({ space, typography }) => ({
  input: {
    minHeight: 112,
    maxHeight: 200,
    paddingTop: space.md,
    lineHeight: typography.body.lineHeight,
  },
}));
