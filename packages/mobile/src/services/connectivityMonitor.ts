// Decides whether the app is offline by probing our server. The system's own
// network state is often wrong in both directions, so it only triggers a probe.
import { healthEndpoints } from '@evenfare/shared/contract/health';
import NetInfo from '@react-native-community/netinfo';
import { combineCleanups } from '../helpers/combineCleanups.ts';
import {
  setReachability,
  useConnectivityStore,
} from '../stores/connectivityStore.ts';
import { isDefiniteRefusal } from './api/apiErrors.ts';
import { callApi } from './api/callApi.ts';
import { addForegroundListener } from './appState.ts';

const OFFLINE_PROBE_INTERVAL_MS = 2000;

export function startConnectivityMonitor(): () => void {
  let probeController: AbortController | undefined;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelProbe() {
    clearTimeout(probeTimer);
    probeController?.abort();
  }

  function probeServer() {
    cancelProbe();
    probeController = new AbortController();
    const { signal } = probeController;
    // callApi itself marks the server as online when it responds.
    callApi(healthEndpoints.checkLiveness, { signal }).catch(error => {
      if (signal.aborted || isDefiniteRefusal(error)) return;
      setReachability('offline');
      probeTimer = setTimeout(probeServer, OFFLINE_PROBE_INTERVAL_MS);
    });
  }

  // By default NetInfo sends its own probes to a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return combineCleanups(
    cancelProbe,
    NetInfo.addEventListener(probeServer),
    addForegroundListener(probeServer),
    useConnectivityStore.subscribe(({ reachability }) => {
      if (reachability === 'unconfirmed') probeServer();
      if (reachability === 'online') cancelProbe();
    })
  );
}
