import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { useAppTheme } from '../../theme/useAppTheme.ts';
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
  const { colors } = useAppTheme();
  return (
    <Touchable
      accessibilityRole="checkbox"
      aria-checked={isStarred}
      aria-label={`Star ${placeLabel}`}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View aria-hidden>
        <Star
          size={20}
          color={isStarred ? colors.star : colors.outline}
          fill={isStarred ? colors.star : 'none'}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  button: { padding: space.md },
}));
