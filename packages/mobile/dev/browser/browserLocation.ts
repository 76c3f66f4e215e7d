// A location service that reports what the device settings say.
import type { Coordinate } from '@evenfare/shared/contract/places';
import axios from 'axios';
import type { LocationService } from '../../src/ports/location.ts';
import { readDeviceSettings } from './deviceSettings.ts';

const ACCURACY_M = { granted: 10, coarse: 2000 };

async function fetchRiderPosition(): Promise<Coordinate> {
  const { data } = await axios.get<{ riderPosition: Coordinate }>('/dev/state');
  return data.riderPosition;
}

export const browserLocation: LocationService = {
  async getCurrentPosition({ timeoutMs }) {
    const { location: mode, coordinate } = readDeviceSettings();
    if (mode === 'denied') return { status: 'denied' };
    if (mode === 'timeout') {
      await new Promise(resolve => setTimeout(resolve, timeoutMs));
      return { status: 'timeout' };
    }
    try {
      return {
        status: 'located',
        coordinate: coordinate ?? (await fetchRiderPosition()),
        accuracyM: ACCURACY_M[mode],
      };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
