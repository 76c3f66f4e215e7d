import type {
  NotificationSettings,
  ProfileUpdate,
} from '@evenfare/shared/contract/account';
import { useMutation } from '@tanstack/react-query';
import { updateProfile } from '../services/account.ts';
import { showErrorBanner } from '../services/errorBanner.ts';
import { useCurrentUser } from './useCurrentUser.ts';

/** The props of a switch that moves at once, and moves back if saving fails. */
export function useProfileSwitch(
  savedValue: boolean,
  buildUpdate: (value: boolean) => ProfileUpdate
) {
  const update = useMutation({
    // Mutations with one scope run in order, so the last tap wins.
    scope: { id: 'profile' },
    mutationFn: (value: boolean) => updateProfile(buildUpdate(value)),
    onError: error => showErrorBanner('Your change wasn’t saved', error),
  });
  return {
    value: update.isPending ? update.variables : savedValue,
    onChange: update.mutate,
  };
}

export function useNotificationSwitch(name: keyof NotificationSettings) {
  const { notifications } = useCurrentUser();
  return useProfileSwitch(notifications[name], value => ({
    notifications: { [name]: value },
  }));
}
