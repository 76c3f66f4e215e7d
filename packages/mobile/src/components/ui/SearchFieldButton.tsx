// A button that looks like the search field and opens the search.
import Search from 'lucide-react-native/icons/search';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';
import { useSearchFieldStyles } from './useSearchFieldStyles.ts';

interface SearchFieldButtonProps {
  label: string;
  onPress: () => void;
}

export function SearchFieldButton({ label, onPress }: SearchFieldButtonProps) {
  const styles = useSearchFieldStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.field}>
      <Icon icon={Search} />
      <AppText variant="label">{label}</AppText>
    </Touchable>
  );
}
