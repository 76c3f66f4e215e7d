// The Safety sheet. What it shows is stored on the device, so it needs no network.
import type { Ride } from '@evenfare/shared/contract/ride';
import { formatClockTime } from '@evenfare/shared/format/time';
import { isBeforeTrip } from '@evenfare/shared/rules/rideTransitions';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Phone from 'lucide-react-native/icons/phone';
import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { View } from 'react-native';
import { ICONS_BY_TICKET_KIND } from '../../components/support/ticketIcons.ts';
import {
  EmergencyDetails,
  type EmergencyFact,
} from '../../components/trip/EmergencyDetails.tsx';
import { AppText } from '../../components/ui/AppText.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { ErrorText } from '../../components/ui/ErrorText.tsx';
import { ModalSheet } from '../../components/ui/ModalSheet.tsx';
import { SettingsRow } from '../../components/ui/SettingsRow.tsx';
import { usePorts } from '../../context/PortsContext.ts';
import { useCarStreetUpdates } from '../../hooks/useCarStreetUpdates.ts';
import { getErrorMessage } from '../../services/api/apiErrors.ts';
import { shareTrip } from '../../services/tripSharing.ts';
import { useCarLocationStore } from '../../stores/carLocationStore.ts';

function LiveEmergencyDetails({ ride }: { ride: Ride }) {
  const location = useCarLocationStore(
    state => state.locationsByRideId[ride.id]
  );
  const street = useCarLocationStore(state => state.streetsByRideId[ride.id]);
  const facts: EmergencyFact[] = [];

  if (ride.driver) {
    const { plate, vehicleModel, firstName } = ride.driver;
    facts.push({
      label: 'Plate',
      value: plate,
      detail: `${vehicleModel}, driven by ${firstName}`,
    });
  }
  if (isBeforeTrip(ride.status) || !location) {
    facts.push({ label: 'Your pickup', value: ride.pickup.label });
  }
  if (location) {
    const coordinates = `${location.lat.toFixed(5)}, ${location.lon.toFixed(5)}`;
    facts.push({
      label: `Car’s location at ${formatClockTime((street ?? location).at, ride.utcOffsetMin)}`,
      value: street?.label ?? coordinates,
      detail: street && `Latest position ${coordinates}`,
    });
  }
  return <EmergencyDetails facts={facts} />;
}

interface SafetySheetProps {
  ride: Ride;
  isOpen: boolean;
  onClose: () => void;
}

export function SafetySheet({ ride, isOpen, onClose }: SafetySheetProps) {
  const navigation = useNavigation();
  const { links, focusAccessibly } = usePorts();
  const callButtonRef = useRef<View>(null);
  const call = useMutation({
    mutationFn: () => links.openDialer(ride.emergencyNumber),
  });
  const share = useMutation({ mutationFn: () => shareTrip(ride.id, links) });
  useCarStreetUpdates(ride.id, isOpen);

  function handleOpened() {
    if (callButtonRef.current) focusAccessibly(callButtonRef.current);
  }

  function handleClose() {
    call.reset();
    share.reset();
    onClose();
  }

  function handleSafetyIssuePress() {
    navigation.navigate('Report', { kind: 'safety', rideId: ride.id });
    handleClose();
  }

  return (
    <ModalSheet
      isOpen={isOpen}
      title="Safety"
      onOpened={handleOpened}
      onClose={handleClose}
    >
      <Button
        ref={callButtonRef}
        variant="dangerFill"
        icon={Phone}
        label="Call emergency services"
        onPress={call.mutate}
      />
      {call.isError ? (
        <ErrorText
          message={`This device can’t place calls. Dial ${ride.emergencyNumber} from a phone.`}
        />
      ) : (
        <AppText variant="detail" color="muted" align="center">
          Dials {ride.emergencyNumber}. Read them these details.
        </AppText>
      )}
      <LiveEmergencyDetails ride={ride} />
      <ErrorText message={share.error && getErrorMessage(share.error)} />
      <View>
        <SettingsRow
          icon={Share}
          label="Share trip"
          isDisabled={share.isPending}
          onPress={share.mutate}
        />
        <SettingsRow
          icon={ICONS_BY_TICKET_KIND.safety}
          label="Report a safety issue"
          onPress={handleSafetyIssuePress}
        />
      </View>
    </ModalSheet>
  );
}
