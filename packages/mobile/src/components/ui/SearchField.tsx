import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ComponentType } from 'react';
import { TextInput, View } from 'react-native';
import type { SheetTextInputProps } from '../../ports/appPorts.ts';
import { Icon } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { useInputAppearance } from './useInputAppearance.ts';
import { useSearchFieldStyles } from './useSearchFieldStyles.ts';

interface SearchFieldProps extends SheetTextInputProps {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Inside the map's sheet, pass the `SheetTextInput` port. */
  InputComponent?: ComponentType<SheetTextInputProps>;
}

export function SearchField({
  label,
  InputComponent = TextInput,
  ...inputProps
}: SearchFieldProps) {
  const styles = useSearchFieldStyles();
  const appearance = useInputAppearance();
  return (
    <View style={styles.field}>
      <Icon icon={Search} color="muted" />
      <InputComponent
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        enterKeyHint="search"
        {...appearance}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color="muted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
