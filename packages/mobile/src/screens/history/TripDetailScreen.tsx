// One past trip: its map, places, fare, payments and rating.
import { View } from 'react-native';
import { Co2Card } from '../../components/history/Co2Card.tsx';
import { RatingSummary } from '../../components/history/RatingSummary.tsx';
import { TripSnapshot } from '../../components/history/TripSnapshot.tsx';
import { TripSummaryCard } from '../../components/history/TripSummaryCard.tsx';
import { FareBreakdown } from '../../components/payments/FareBreakdown.tsx';
import { MoneyTimeline } from '../../components/payments/MoneyTimeline.tsx';
import { OwingBanner } from '../../components/payments/OwingBanner.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { listFailedDebts } from '../../helpers/listFailedDebts.ts';
import { useArea } from '../../hooks/useAreas.ts';
import { useEmissionsSummary } from '../../hooks/useEmissionsSummary.ts';
import { useRide } from '../../hooks/useRide.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { PendingScreen } from '../booking/PendingScreen.tsx';
import { ReceiptButton } from './ReceiptButton.tsx';
import { TripActionRows } from './TripActionRows.tsx';

const TITLE = 'Trip detail';

export function TripDetailScreen({
  navigation,
  route,
}: ScreenProps<'TripDetail'>) {
  const styles = useStyles();
  const { ride, error, refetch } = useRide(route.params.rideId);
  const area = useArea(ride?.areaId);
  const emissions = useEmissionsSummary();

  if (!ride) {
    return <PendingScreen title={TITLE} error={error} onRetry={refetch} />;
  }
  return (
    <Screen
      title={TITLE}
      footer={ride.hasReceipt && <ReceiptButton ride={ride} />}
    >
      <View style={styles.sections}>
        <View style={styles.overview}>
          <OwingBanner
            debts={listFailedDebts(ride)}
            onPress={() => navigation.navigate('PaymentMethods')}
          />
          <TripSnapshot
            ride={ride}
            tilePathTemplate={area?.tilePathTemplate ?? null}
          />
          <TripSummaryCard ride={ride} />
        </View>
        <FareBreakdown ride={ride} />
        <MoneyTimeline ride={ride} />
        {ride.rating && <RatingSummary rating={ride.rating} />}
        <Co2Card
          co2AvoidedG={ride.co2AvoidedG}
          scope="on this trip"
          factors={emissions}
        />
        <TripActionRows ride={ride} />
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  sections: { gap: space.xl },
  overview: { gap: space.md },
}));
