import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorMessage } from '../services/api/apiErrors.ts';

/** Runs `action` from a `ConfirmDialog`, which stays open until it succeeds. */
export function useConfirmedAction(action: () => Promise<void>) {
  const [isOpen, setIsOpen] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: action,
    onSuccess: () => setIsOpen(false),
  });

  return {
    openDialog: () => {
      reset();
      setIsOpen(true);
    },
    dialogProps: {
      isOpen,
      isBusy: isPending,
      error: error && getErrorMessage(error),
      onConfirm: () => mutate(),
      onCancel: () => setIsOpen(false),
    },
  };
}
