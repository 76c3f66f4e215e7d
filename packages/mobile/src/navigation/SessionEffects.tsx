// Runs the background work of a signed-in session. It renders nothing.
import { useEffect } from 'react';
import { usePorts } from '../context/PortsContext.ts';
import { startProfileSync } from '../services/account.ts';
import { startMessageBanners } from '../services/notifications/messageBanners.ts';
import { startNoticeBanners } from '../services/notifications/noticeBanners.ts';
import { startPushRegistration } from '../services/notifications/pushRegistration.ts';
import { startPaymentMethodSync } from '../services/paymentMethods.ts';
import { startRiderSocket } from '../services/riderSocket.ts';
import { startRideSync } from '../services/rideSync.ts';
import { startChatDelivery } from '../services/support/chatDelivery.ts';
import { startSupportSync } from '../services/support/supportQueries.ts';
import { useSessionStore } from '../stores/sessionStore.ts';
import {
  openMessageTarget,
  openNoticeTarget,
  startVisibleRideTracking,
} from './notificationTargets.ts';

export function SessionEffects() {
  const ports = usePorts();
  const token = useSessionStore(state => state.token);

  useEffect(
    () => (token ? startRiderSocket(ports, token) : undefined),
    [ports, token]
  );
  useEffect(() => startProfileSync(), []);
  useEffect(() => startRideSync(), []);
  useEffect(() => startPaymentMethodSync(ports.secureForm), [ports]);
  useEffect(() => startSupportSync(), []);
  useEffect(() => startChatDelivery(), []);
  useEffect(() => startVisibleRideTracking(), []);
  useEffect(() => startNoticeBanners(openNoticeTarget), []);
  useEffect(() => startMessageBanners(ports.push, openMessageTarget), [ports]);
  useEffect(() => startPushRegistration(ports), [ports]);

  return null;
}
