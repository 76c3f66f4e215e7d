// The final fare, its payment and the rating. History reopens it to rate later.
import { MAX_RATING_COMMENT_LENGTH } from '@evenfare/shared/contract/rideRequests';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Co2Card } from '../../components/history/Co2Card.tsx';
import { RatingInput } from '../../components/history/RatingInput.tsx';
import { RatingSummary } from '../../components/history/RatingSummary.tsx';
import { FareBreakdown } from '../../components/payments/FareBreakdown.tsx';
import { FareHeroCard } from '../../components/payments/FareHeroCard.tsx';
import { OwingBanner } from '../../components/payments/OwingBanner.tsx';
import { AppText } from '../../components/ui/AppText.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { ErrorText } from '../../components/ui/ErrorText.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { TextArea } from '../../components/ui/TextArea.tsx';
import { TextButton } from '../../components/ui/TextButton.tsx';
import { listFailedDebts } from '../../helpers/listFailedDebts.ts';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.ts';
import { useEmissionsSummary } from '../../hooks/useEmissionsSummary.ts';
import { useRatingForm } from '../../hooks/useRatingForm.ts';
import { useRide } from '../../hooks/useRide.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { PendingScreen } from '../booking/PendingScreen.tsx';

const TITLE = 'Trip complete';

export function TripEndScreen({ navigation, route }: ScreenProps<'TripEnd'>) {
  const styles = useStyles();
  const { rideId } = route.params;
  const { ride, error, refetch } = useRide(rideId);
  const emissions = useEmissionsSummary();
  const form = useRatingForm(rideId);
  const hasUnsentRating = form.stars > 0 && !ride?.rating && !form.isSubmitted;

  useDiscardConfirmation(
    hasUnsentRating,
    'Your rating hasn’t been sent. You can rate this trip later from History.'
  );
  useEffect(() => {
    if (form.isSubmitted) navigation.goBack();
  }, [form.isSubmitted, navigation]);

  if (!ride) {
    return <PendingScreen title={TITLE} error={error} onRetry={refetch} />;
  }

  const ratingForm = (
    <View style={styles.ratingForm}>
      <AppText role="heading" variant="heading" align="center">
        {`How was your ride with ${ride.driver?.firstName ?? 'us'}?`}
      </AppText>
      <RatingInput stars={form.stars} onChange={form.setStars} />
      {form.stars > 0 && (
        <TextArea
          label="Comment (optional)"
          value={form.comment}
          maxCodePoints={MAX_RATING_COMMENT_LENGTH}
          error={form.commentError}
          onChangeText={form.setComment}
        />
      )}
    </View>
  );

  const footer = (
    <>
      <ErrorText message={form.submitError} />
      <Button
        label="Done"
        isBusy={form.isSubmitting}
        isDisabled={hasUnsentRating && Boolean(form.commentError)}
        onPress={
          hasUnsentRating ? form.submitRating : () => navigation.goBack()
        }
      />
    </>
  );

  return (
    <Screen title={TITLE} footer={footer}>
      <View style={styles.sections}>
        <View style={styles.payment}>
          <FareHeroCard ride={ride} />
          <OwingBanner
            debts={listFailedDebts(ride)}
            onPress={() => navigation.navigate('PaymentMethods')}
          />
        </View>
        {ride.rating ? <RatingSummary rating={ride.rating} /> : ratingForm}
        <FareBreakdown ride={ride} />
        <Co2Card
          co2AvoidedG={ride.co2AvoidedG}
          scope="on this trip"
          factors={emissions}
        />
        <TextButton
          label="Receipt and trip details"
          icon={ReceiptText}
          onPress={() =>
            navigation.navigate('TripDetail', { rideId }, { pop: true })
          }
        />
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  sections: { gap: space.xl },
  payment: { gap: space.md },
  ratingForm: { gap: space.sm },
}));
