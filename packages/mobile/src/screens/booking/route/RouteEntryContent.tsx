// The sheet of Route entry: the Now/Schedule toggle over the place suggestions.
import { MAX_STOP_COUNT } from '@evenfare/shared/contract/places';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import RouteIcon from 'lucide-react-native/icons/route';
import { View } from 'react-native';
import { InfoRow } from '../../../components/booking/InfoRow.tsx';
import { PickupTimeRow } from '../../../components/booking/PickupTimeRow.tsx';
import { PlaceRow } from '../../../components/booking/PlaceRow.tsx';
import { SegmentedControl } from '../../../components/ui/SegmentedControl.tsx';
import { usePorts } from '../../../context/PortsContext.ts';
import { PICKUP_INDEX } from '../../../helpers/waypoints.ts';
import type { BookingFlow } from '../../../hooks/booking/useBookingFlow.ts';
import { useServerNow } from '../../../hooks/useServerNow.ts';
import { createStylesHook } from '../../../theme/createStylesHook.ts';
import { WaypointSuggestions } from './WaypointSuggestions.tsx';

const TIMING_OPTIONS = [
  { value: 'now', label: 'Now' },
  { value: 'schedule', label: 'Schedule' },
] as const;

function CurrentLocationRow({ flow }: { flow: BookingFlow }) {
  const { links } = usePorts();
  const { place, status } = flow.currentPickup;
  if (place) {
    return (
      <PlaceRow
        icon={LocateFixed}
        title="Use current location"
        onPress={() => flow.editor.selectPlace(place)}
      />
    );
  }
  if (status !== 'denied') return null;
  return (
    <PlaceRow
      icon={LocateOff}
      title="Allow location in Settings"
      onPress={() => {
        // Home reads the position again when the app returns to the foreground.
        flow.stepBack();
        void links.openSettings();
      }}
    />
  );
}

function TimingControl({ flow: { schedule, area } }: { flow: BookingFlow }) {
  const nowMs = useServerNow();
  return (
    <>
      <SegmentedControl
        label="When to ride"
        options={TIMING_OPTIONS}
        value={
          schedule.isScheduling || schedule.isPickerOpen ? 'schedule' : 'now'
        }
        onChange={value =>
          value === 'now' ? schedule.selectNow() : schedule.openPicker()
        }
      />
      {area && schedule.scheduledFor !== null && (
        <PickupTimeRow
          scheduledFor={schedule.scheduledFor}
          area={area}
          nowMs={nowMs}
          onPress={schedule.openPicker}
        />
      )}
      {schedule.isScheduling && schedule.scheduledFor === null && (
        <InfoRow icon={CalendarClock}>
          You’ll choose the time after your route.
        </InfoRow>
      )}
    </>
  );
}

export function RouteEntryContent({ flow }: { flow: BookingFlow }) {
  const styles = useStyles();
  const { editor } = flow;
  return (
    <View style={styles.content}>
      {editor.searchText.trim() === '' && <TimingControl flow={flow} />}
      {editor.activeIndex === null ? (
        <InfoRow icon={RouteIcon}>
          {`A ride can have up to ${MAX_STOP_COUNT} stops.`}
        </InfoRow>
      ) : (
        <WaypointSuggestions editor={editor}>
          {editor.activeIndex === PICKUP_INDEX && (
            <CurrentLocationRow flow={flow} />
          )}
        </WaypointSuggestions>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  content: { gap: space.md },
}));
