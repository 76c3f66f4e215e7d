// Derives a ride's pending deadlines from its columns.
import { addSeconds } from '@evenfare/shared/rules/instant';
import { getOnTimeLimit } from '@evenfare/shared/rules/lateness';
import {
  MATCHING_LEAD_S,
  NO_DRIVER_WARNING_LEAD_S,
} from '@evenfare/shared/rules/schedule';
import type { RideAttributes } from '../../db/models/rides/ride.ts';

const AUTHORIZATION_TIMEOUT_S = 5 * 60;
const REMINDER_LEAD_S = 75 * 60;
const DRIVER_SILENCE_TIMEOUT_S = 3 * 3600;

export type DeadlineKind =
  | 'authorization_timeout'
  | 'reminder'
  | 'matching_start'
  | 'matching_timeout'
  | 'no_driver_warning'
  | 'lateness'
  | 'driver_silence';

interface Deadline {
  kind: DeadlineKind;
  dueAt: Date;
}

function createDeadline(
  kind: DeadlineKind,
  dueAt: Date | null
): Deadline | null {
  return dueAt && { kind, dueAt };
}

export function getAuthorizationDeadline(createdAt: Date): Date {
  return addSeconds(createdAt, AUTHORIZATION_TIMEOUT_S);
}

/** Returns null for a ride-now, and for a pickup too near to need a reminder. */
export function getReminderDueAt(
  scheduledFor: Date | null,
  now: Date
): Date | null {
  const dueAt = scheduledFor && addSeconds(scheduledFor, -REMINDER_LEAD_S);
  return dueAt && dueAt > now ? dueAt : null;
}

export function getWarningDueAt(scheduledFor: Date | null): Date | null {
  return scheduledFor && addSeconds(scheduledFor, -NO_DRIVER_WARNING_LEAD_S);
}

function getLatenessDeadline(ride: RideAttributes): Deadline | null {
  const onTimeLimit = getOnTimeLimit(ride);
  if (!onTimeLimit || ride.lateNoticeAt) {
    return null;
  }
  // The limit itself is still on time.
  return createDeadline('lateness', new Date(onTimeLimit.getTime() + 1));
}

function getSilenceDeadline({ driverSeenAt }: RideAttributes): Deadline | null {
  return createDeadline(
    'driver_silence',
    driverSeenAt && addSeconds(driverSeenAt, DRIVER_SILENCE_TIMEOUT_S)
  );
}

function listDeadlinesOfStatus(ride: RideAttributes): (Deadline | null)[] {
  switch (ride.status) {
    case 'requested':
      return [
        createDeadline(
          'authorization_timeout',
          getAuthorizationDeadline(ride.createdAt)
        ),
      ];
    case 'scheduled':
      return [
        createDeadline(
          'matching_start',
          ride.scheduledFor && addSeconds(ride.scheduledFor, -MATCHING_LEAD_S)
        ),
        createDeadline('reminder', ride.reminderDueAt),
      ];
    case 'matching':
      return [
        createDeadline('matching_timeout', ride.matchingDeadlineAt),
        createDeadline('no_driver_warning', ride.warningDueAt),
        getLatenessDeadline(ride),
      ];
    case 'driver_assigned':
      return [getSilenceDeadline(ride), getLatenessDeadline(ride)];
    case 'arrived':
    case 'in_trip':
      return [getSilenceDeadline(ride)];
    default:
      return [];
  }
}

/**
 * In priority order. A status change comes first, so that after downtime it
 * supersedes the notices that it has made obsolete.
 */
export function listDeadlines(ride: RideAttributes): Deadline[] {
  return listDeadlinesOfStatus(ride).filter(deadline => deadline !== null);
}

export function getNextDeadlineAt(ride: RideAttributes): Date | null {
  const dueTimesMs = listDeadlines(ride).map(({ dueAt }) => dueAt.getTime());
  return dueTimesMs.length > 0 ? new Date(Math.min(...dueTimesMs)) : null;
}
