// A rating that has been given.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText.tsx';
import { STAR_VALUES, StarIcon } from '../ui/StarIcon.tsx';

interface RatingStarsProps {
  stars: number;
  /** Shows one star and the number. */
  isCompact?: boolean;
}

export function RatingStars({ stars, isCompact = false }: RatingStarsProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Rated ${stars} out of ${STAR_VALUES.length}`}
      style={styles.stars}
    >
      {isCompact ? (
        <>
          <StarIcon size={18} isFilled />
          <AppText variant="control">{stars}</AppText>
        </>
      ) : (
        STAR_VALUES.map(value => (
          <StarIcon key={value} size={24} isFilled={value <= stars} />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
