// Shows the linked trip, and lets the rider change it if `onChange` is given.
import { useState, type ComponentProps } from 'react';
import { Keyboard } from 'react-native';
import { LinkedTripCard } from '../../components/support/LinkedTripCard.tsx';
import { ModalSheet } from '../../components/ui/ModalSheet.tsx';
import { useRide } from '../../hooks/useRide.ts';
import { useServerNow } from '../../hooks/useServerNow.ts';
import { TripOptions } from './TripOptions.tsx';

interface TripLinkFieldProps {
  rideId: string | null;
  placeholder: string;
  onChange?: (rideId: string | null) => void;
}

function LoadedTripCard({
  rideId,
  ...cardProps
}: { rideId: string } & ComponentProps<typeof LinkedTripCard>) {
  const { ride } = useRide(rideId);
  return <LinkedTripCard {...cardProps} ride={ride} />;
}

export function TripLinkField({
  rideId,
  placeholder,
  onChange,
}: TripLinkFieldProps) {
  const nowMs = useServerNow(60_000);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function handleSelect(selectedRideId: string | null) {
    setIsPickerOpen(false);
    onChange?.(selectedRideId);
  }

  const cardProps = { nowMs, onPress: onChange && openPicker };
  return (
    <>
      {rideId ? (
        <LoadedTripCard
          rideId={rideId}
          placeholder="Linked trip"
          {...cardProps}
        />
      ) : (
        <LinkedTripCard placeholder={placeholder} {...cardProps} />
      )}
      <ModalSheet
        isOpen={isPickerOpen}
        title="Which trip?"
        onClose={() => setIsPickerOpen(false)}
      >
        <TripOptions
          selectedRideId={rideId}
          nowMs={nowMs}
          onSelect={handleSelect}
        />
      </ModalSheet>
    </>
  );
}
