import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { requestConfirmation } from '../stores/confirmationStore.ts';

/** Asks `question` before the screen is left with unsaved input. */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  question: { title: string; message: string }
): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void requestConfirmation({
      ...question,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then(isConfirmed => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
