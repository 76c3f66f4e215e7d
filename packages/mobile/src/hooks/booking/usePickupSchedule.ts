// The draft's choice between riding now and a scheduled pickup time.
import type { Area } from '@evenfare/shared/contract/areas';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  updateBookingDraft,
  useBookingDraftStore,
} from '../../stores/bookingDraftStore.ts';
import { useAreas } from '../useAreas.ts';

export function usePickupSchedule(area: Area | null) {
  const { isScheduling, pickupTime } = useBookingDraftStore();
  const areas = useAreas();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasTime =
    isScheduling &&
    pickupTime !== null &&
    pickupTime.timeZone === area?.timeZone;

  function openPicker() {
    if (area) {
      Keyboard.dismiss();
      setIsPickerOpen(true);
    } else {
      // The time is chosen later, once the pickup gives its zone.
      updateBookingDraft({ isScheduling: true });
      if (!areas.data) void areas.refetch();
    }
  }

  function selectTime(scheduledFor: string) {
    updateBookingDraft({
      isScheduling: true,
      pickupTime: area && { scheduledFor, timeZone: area.timeZone },
    });
    setIsPickerOpen(false);
  }

  return {
    isScheduling,
    scheduledFor: hasTime ? pickupTime.scheduledFor : null,
    isPickerOpen,
    openPicker,
    closePicker: () => setIsPickerOpen(false),
    selectTime,
    selectNow: () => updateBookingDraft({ isScheduling: false }),
  };
}
