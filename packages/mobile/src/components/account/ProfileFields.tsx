import { useRef } from 'react';
import { View, type TextInput } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { TextField } from '../ui/TextField.tsx';

interface ProfileValues {
  name: string;
  phone: string;
}

interface ProfileFieldsProps {
  values: ProfileValues;
  errors: Partial<ProfileValues>;
  onChange: (changes: Partial<ProfileValues>) => void;
  onSubmit: () => void;
}

export function ProfileFields({
  values,
  errors,
  onChange,
  onSubmit,
}: ProfileFieldsProps) {
  const styles = useStyles();
  const phoneInput = useRef<TextInput>(null);
  return (
    <View style={styles.fields}>
      <TextField
        label="Name"
        value={values.name}
        error={errors.name}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={name => onChange({ name })}
        onSubmitEditing={() => phoneInput.current?.focus()}
      />
      <TextField
        ref={phoneInput}
        label="Phone number"
        hint="Include the country code. Your driver may call this number at pickup."
        value={values.phone}
        error={errors.phone}
        autoComplete="tel"
        inputMode="tel"
        enterKeyHint="done"
        onChangeText={phone => onChange({ phone })}
        onSubmitEditing={onSubmit}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  fields: { gap: space.gutter },
}));
