// The sheet of a ride that is being edited: its time, and what the change costs.
import type { Ride } from '@evenfare/shared/contract/ride';
import { formatMoney } from '@evenfare/shared/format/money';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { View } from 'react-native';
import { FareChangeCard } from '../../../components/booking/FareChangeCard.tsx';
import { InfoRow } from '../../../components/booking/InfoRow.tsx';
import { PickupTimeRow } from '../../../components/booking/PickupTimeRow.tsx';
import { SheetHeading } from '../../../components/booking/SheetHeading.tsx';
import { LoadingState } from '../../../components/ui/LoadingState.tsx';
import type { RideEdit } from '../../../hooks/booking/useRideEdit.ts';
import { useArea } from '../../../hooks/useAreas.ts';
import { useServerNow } from '../../../hooks/useServerNow.ts';
import { createStylesHook } from '../../../theme/createStylesHook.ts';
import { PickupTimeSheet } from '../route/PickupTimeSheet.tsx';
import { QuoteFailureBanner } from '../route/QuoteFailureBanner.tsx';

interface RideEditProps {
  ride: Ride;
  edit: RideEdit;
}

function PickupTimeEditor({ ride, edit }: RideEditProps) {
  const nowMs = useServerNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const area = useArea(ride.areaId);
  const { scheduledFor, setScheduledFor } = edit;
  if (!area || scheduledFor === null) return null;

  return (
    <>
      <PickupTimeRow
        scheduledFor={scheduledFor}
        area={area}
        nowMs={nowMs}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickupTimeSheet
          area={area}
          initialTime={scheduledFor}
          onSubmit={newTime => {
            setScheduledFor(newTime);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function FareReview({ ride, edit }: RideEditProps) {
  const { quoteState, newFareCents, editor } = edit;
  if (quoteState.problem || quoteState.error) {
    return (
      <QuoteFailureBanner
        quoteState={quoteState}
        waypoints={editor.waypoints}
        onEditWaypoint={editor.activateField}
      />
    );
  }
  if (!quoteState.result || newFareCents === undefined) {
    return <LoadingState label="Getting the new fare" />;
  }
  return (
    <FareChangeCard
      quote={quoteState.result.quote}
      agreedFareCents={ride.quotedFareCents}
      newFareCents={newFareCents}
    />
  );
}

export function RideEditReview({ ride, edit }: RideEditProps) {
  const styles = useStyles();
  const isScheduled = ride.status === 'scheduled';
  return (
    <View style={styles.review}>
      {edit.hasRouteChanged ? (
        <FareReview ride={ride} edit={edit} />
      ) : (
        <SheetHeading
          title={isScheduled ? 'Edit your ride' : 'Change your route'}
          subtitle="Tap a place to change it, or add a stop."
        />
      )}
      {isScheduled && <PickupTimeEditor ride={ride} edit={edit} />}
      {!edit.hasRouteChanged && (
        <InfoRow
          icon={Tag}
        >{`Your fare stays ${formatMoney(ride.quotedFareCents, ride.currency)} unless you accept a new route.`}</InfoRow>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  review: { gap: space.md },
}));
