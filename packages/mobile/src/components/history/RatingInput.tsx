import { formatCount } from '@evenfare/shared/format/measures';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../ui/Touchable.tsx';
import { STAR_VALUES, StarIcon } from '../ui/StarIcon.tsx';

interface RatingInputProps {
  /** 0 until the rider chooses. */
  stars: number;
  onChange: (stars: number) => void;
}

export function RatingInput({ stars, onChange }: RatingInputProps) {
  return (
    <View role="radiogroup" aria-label="Rating" style={styles.stars}>
      {STAR_VALUES.map(value => (
        <Touchable
          key={value}
          accessibilityRole="radio"
          aria-label={formatCount(value, 'star')}
          aria-checked={value === stars}
          onPress={() => onChange(value)}
          style={styles.star}
        >
          <StarIcon size={36} isFilled={value <= stars} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: { padding: 8 },
});
