import type { WaypointRole } from '@evenfare/shared/rules/waypointRoles';
import type { TimelineEntry } from '../ui/Timeline.tsx';

export function buildWaypointEntry(
  pin: WaypointRole & { label: string }
): TimelineEntry {
  return {
    marker: pin.kind,
    stopNumber: pin.kind === 'stop' ? pin.stopNumber : undefined,
    title: pin.label,
  };
}
