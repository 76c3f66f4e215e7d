import type { Rating } from '@evenfare/shared/contract/ride';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from '../ui/AppText.tsx';
import { SectionLabel } from '../ui/SectionLabel.tsx';
import { RatingStars } from './RatingStars.tsx';

export function RatingSummary({ rating }: { rating: Rating }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionLabel>Your rating</SectionLabel>
      <RatingStars stars={rating.stars} />
      {rating.comment ? <AppText>{rating.comment}</AppText> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  section: { gap: space.sm },
}));
