import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { StarIcon } from '../ui/StarIcon.tsx';
import { Touchable } from '../ui/Touchable.tsx';

interface StarButtonProps {
  placeLabel: string;
  isStarred: boolean;
  onPress: () => void;
}

export function StarButton({
  placeLabel,
  isStarred,
  onPress,
}: StarButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityRole="checkbox"
      aria-checked={isStarred}
      aria-label={`Star ${placeLabel}`}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View aria-hidden>
        <StarIcon size={20} isFilled={isStarred} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  button: { padding: space.md },
}));
