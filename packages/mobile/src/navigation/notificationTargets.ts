// Connects notification banners to the screens that they refer to.
import type { Notice } from '@evenfare/shared/contract/notices';
import type { PushMessage } from '../ports/push.ts';
import { setVisibleRideId } from '../stores/notificationStore.ts';
import { navigationRef } from './navigationRef.ts';

export function openNoticeTarget({ kind, rideId }: Notice): void {
  if (!rideId) return;
  switch (kind) {
    case 'reminder':
      return navigationRef.navigate('ScheduledRides');
    case 'hold_failed':
      return navigationRef.navigate('PaymentMethods');
    case 'cancelled':
    case 'ended_early':
    case 'payment_failed':
    case 'refunded':
      return navigationRef.navigate('TripDetail', { rideId });
    default:
      return navigationRef.navigate('LiveTrip', { rideId }, { pop: true });
  }
}

export function openMessageTarget({ ticketId, rideId }: PushMessage): void {
  if (ticketId) {
    navigationRef.navigate('Chat', { ticketId });
  } else if (rideId) {
    navigationRef.navigate('LiveTrip', { rideId }, { pop: true });
  }
}

export function startVisibleRideTracking(): () => void {
  return navigationRef.addListener('state', () => {
    const route = navigationRef.getCurrentRoute();
    setVisibleRideId(route?.name === 'LiveTrip' ? route.params.rideId : null);
  });
}
