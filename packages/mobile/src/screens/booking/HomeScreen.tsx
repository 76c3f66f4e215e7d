// One map under one sheet, whose content steps through Home, Route entry and
// Vehicle choice.
import { formatClockTime } from '@evenfare/shared/format/time';
import { addSeconds } from '@evenfare/shared/rules/instant';
import { findUtcOffsetMin } from '@evenfare/shared/rules/localTime';
import { RouteBox } from '../../components/booking/RouteBox.tsx';
import { RouteSummary } from '../../components/booking/RouteSummary.tsx';
import type { MapOverlay } from '../../components/map/MapSheetLayout.tsx';
import {
  ROUTE_DETENTS,
  ROUTE_REVIEW_DETENTS,
  SEARCH_DETENTS,
  SEARCH_RESULTS_DETENTS,
} from '../../components/map/sheetDetents.ts';
import { Button } from '../../components/ui/Button.tsx';
import {
  useBookingFlow,
  type BookingFlow,
} from '../../hooks/booking/useBookingFlow.ts';
import { useCheckout, type Checkout } from '../../hooks/booking/useCheckout.ts';
import { useNearbyCars } from '../../hooks/booking/useNearbyCars.ts';
import { useRoutePreview } from '../../hooks/booking/useRoutePreview.ts';
import { getServerNowMs } from '../../services/serverClock.ts';
import { HomeContent } from './home/HomeContent.tsx';
import { HomeControls } from './home/HomeControls.tsx';
import { PickupTimeSheet } from './route/PickupTimeSheet.tsx';
import { RouteEditorBox } from './route/RouteEditorBox.tsx';
import { RouteEntryContent } from './route/RouteEntryContent.tsx';
import { RouteMapLayout } from './route/RouteMapLayout.tsx';
import { CheckoutFooter } from './vehicles/CheckoutFooter.tsx';
import { VehicleChoiceContent } from './vehicles/VehicleChoiceContent.tsx';

/** Returns null when the pickup time is unknown, so no estimate is invented. */
function formatArrivalTime(
  { area }: BookingFlow,
  { quote, vehicles }: Checkout
) {
  const pickupEtaS = vehicles.selectedOffer?.pickupEtaS ?? null;
  const pickupAt =
    pickupEtaS === null
      ? quote?.scheduledFor
      : addSeconds(getServerNowMs(), pickupEtaS);
  if (!area || !quote || !pickupAt) return null;

  const arrivalMs = addSeconds(pickupAt, quote.durationS).getTime();
  return formatClockTime(
    arrivalMs,
    findUtcOffsetMin(area.utcOffsets, arrivalMs)
  );
}

function buildOverlay(flow: BookingFlow, checkout: Checkout): MapOverlay {
  const { step, trip, editor } = flow;
  const isSearching = editor.activeIndex !== null;
  switch (step) {
    case 'home':
      return {
        contentKey: step,
        detents: SEARCH_DETENTS,
        topControls: <HomeControls flow={flow} />,
        children: (
          <HomeContent flow={flow} isBookingPending={checkout.isSubmitting} />
        ),
      };
    case 'route':
      return {
        contentKey: `${step} ${editor.activeIndex}`,
        detents: isSearching ? SEARCH_RESULTS_DETENTS : ROUTE_REVIEW_DETENTS,
        topControls: <RouteEditorBox editor={editor} onBack={flow.stepBack} />,
        children: <RouteEntryContent flow={flow} />,
        footer: !isSearching && (
          <Button
            label="See fares"
            isDisabled={!trip}
            onPress={flow.openVehicleChoice}
          />
        ),
      };
    case 'vehicles':
      return {
        contentKey: step,
        detents: ROUTE_DETENTS,
        topControls: trip && (
          <RouteBox onBack={flow.stepBack}>
            <RouteSummary
              trip={trip}
              arrivalTime={formatArrivalTime(flow, checkout)}
              onPress={flow.stepBack}
            />
          </RouteBox>
        ),
        children: <VehicleChoiceContent flow={flow} checkout={checkout} />,
        footer: <CheckoutFooter flow={flow} checkout={checkout} />,
      };
  }
}

export function HomeScreen() {
  const flow = useBookingFlow();
  const checkout = useCheckout(flow);
  const { step, trip, editor, area, schedule, currentPickup } = flow;
  const cars = useNearbyCars(editor.near);
  const routePreview = useRoutePreview(step === 'route' ? trip : null);

  return (
    <>
      <RouteMapLayout
        editor={editor}
        overlay={buildOverlay(flow, checkout)}
        routePolyline={(checkout.quote ?? routePreview)?.routePolyline}
        // At the zoom of a whole route, the cars would hide its pickup.
        cars={trip ? undefined : cars}
        riderPosition={currentPickup.position}
      />
      {area && schedule.isPickerOpen && (
        <PickupTimeSheet
          area={area}
          initialTime={schedule.scheduledFor}
          onSubmit={schedule.selectTime}
          onClose={schedule.closePicker}
        />
      )}
    </>
  );
}
