import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { useInputAppearance } from './useInputAppearance.ts';
import { useSearchFieldStyles } from './useSearchFieldStyles.ts';

interface SearchFieldProps extends TextInputProps {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const styles = useSearchFieldStyles();
  const appearance = useInputAppearance();
  return (
    <View style={styles.field}>
      <Icon icon={Search} color="muted" />
      <TextInput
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
