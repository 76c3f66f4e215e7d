import { StackActions, useNavigation } from '@react-navigation/native';
import {
  prefillBookingDraft,
  type BookingPrefill,
} from '../stores/bookingDraftStore.ts';

/** Returns a function that opens Vehicle choice for a known route. */
export function useStartBooking() {
  const navigation = useNavigation();
  return (prefill: BookingPrefill) => {
    prefillBookingDraft(prefill);
    navigation.dispatch(StackActions.popTo('Home'));
  };
}
