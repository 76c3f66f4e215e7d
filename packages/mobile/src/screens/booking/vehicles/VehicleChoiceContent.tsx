// The sheet of Vehicle choice: every class with its fare for the route.
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';
import { formatRouteLength } from '../../../components/booking/formatRouteLength.ts';
import { InfoRow } from '../../../components/booking/InfoRow.tsx';
import { PendingBookingBanner } from '../../../components/booking/PendingBookingBanner.tsx';
import { PillButton } from '../../../components/booking/PillButton.tsx';
import { SheetHeading } from '../../../components/booking/SheetHeading.tsx';
import { VehicleCard } from '../../../components/booking/VehicleCard.tsx';
import { VehicleListSkeleton } from '../../../components/booking/VehicleListSkeleton.tsx';
import { OwingBanner } from '../../../components/payments/OwingBanner.tsx';
import { Banner } from '../../../components/ui/Banner.tsx';
import type { BookingFlow } from '../../../hooks/booking/useBookingFlow.ts';
import type { Checkout } from '../../../hooks/booking/useCheckout.ts';
import { useCurrentUser } from '../../../hooks/useCurrentUser.ts';
import { updateBookingDraft } from '../../../stores/bookingDraftStore.ts';
import { createStylesHook } from '../../../theme/createStylesHook.ts';
import { QuoteFailureBanner } from '../route/QuoteFailureBanner.tsx';

interface VehicleChoiceProps {
  flow: BookingFlow;
  checkout: Checkout;
}

function VehicleList({ flow, checkout }: VehicleChoiceProps) {
  const styles = useStyles();
  const { quoteState, quote, vehicles } = checkout;
  const failure = vehicles.error ? { ...quoteState, ...vehicles } : quoteState;

  if (failure.problem || failure.error) {
    return (
      <QuoteFailureBanner
        quoteState={failure}
        waypoints={flow.editor.waypoints}
        onEditWaypoint={flow.openRouteEntry}
      />
    );
  }
  if (!quote || !vehicles.offers) return <VehicleListSkeleton />;
  if (vehicles.offers.length === 0) {
    return (
      <Banner
        tone="caution"
        title="No cars are offered here right now"
        detail="Please try again later."
      />
    );
  }

  return (
    <>
      <View role="radiogroup" aria-label="Cars" style={styles.content}>
        {vehicles.offers.map(offer => (
          <VehicleCard
            key={offer.vehicleClassId}
            vehicleClass={offer.vehicleClass}
            option={offer}
            quote={quote}
            isSelected={offer === vehicles.selectedOffer}
            isDisabled={checkout.isSubmitting}
            onPress={() =>
              updateBookingDraft({ vehicleClassId: offer.vehicleClassId })
            }
          />
        ))}
      </View>
      <InfoRow icon={Zap}>
        All electric. Your fare is fixed and includes tax and tolls, with no
        surge and no tip.
      </InfoRow>
    </>
  );
}

export function VehicleChoiceContent({ flow, checkout }: VehicleChoiceProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { owing } = useCurrentUser();
  const { schedule } = flow;

  return (
    <View style={styles.content}>
      {checkout.isOutcomeUnknown && <PendingBookingBanner />}
      <OwingBanner
        debts={owing}
        onPress={() => navigation.navigate('PaymentMethods')}
      />
      <SheetHeading
        title="Choose your car"
        subtitle={
          checkout.quote
            ? formatRouteLength(checkout.quote)
            : 'Fixed fares, no surge'
        }
      >
        {schedule.isScheduling ? (
          <PillButton
            icon={Zap}
            label="Ride now"
            isDisabled={checkout.isSubmitting}
            onPress={schedule.selectNow}
          />
        ) : (
          <PillButton
            icon={CalendarClock}
            label="Schedule"
            isDisabled={checkout.isSubmitting}
            onPress={schedule.openPicker}
          />
        )}
      </SheetHeading>
      <VehicleList flow={flow} checkout={checkout} />
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  content: { gap: space.md },
}));
