import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { requestConfirmation } from '../stores/confirmationStore.ts';

/** Asks before the rider leaves the screen while `hasUnsavedChanges`. */
export function useDiscardConfirmation(
  hasUnsavedChanges: boolean,
  message: string
): void {
  const navigation = useNavigation();

  async function confirmDiscard(blockedAction: NavigationAction) {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(blockedAction);
  }

  usePreventRemove(
    hasUnsavedChanges,
    ({ data }) => void confirmDiscard(data.action)
  );
}
