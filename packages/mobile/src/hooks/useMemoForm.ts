import type { Ride } from '@evenfare/shared/contract/ride';
import { rideEndpoints } from '@evenfare/shared/contract/rideRequests';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getValidationMessage } from '../helpers/getValidationMessage.ts';
import { getErrorMessage } from '../services/api/apiErrors.ts';
import { saveMemo } from '../services/tripHistory.ts';

const memoSchema = rideEndpoints.updateRide.body.shape.memo;

export function useMemoForm(ride: Ride, onSaved: () => void) {
  const [draft, setDraft] = useState<string | null>(null);
  const memo = draft ?? ride.memo ?? '';
  const submission = useMutation({
    mutationFn: () => saveMemo(ride.id, memo),
    onSuccess: () => {
      setDraft(null);
      onSaved();
    },
  });
  return {
    memo,
    setMemo: setDraft,
    memoError: getValidationMessage(memoSchema, memo),
    submitMemo: () => submission.mutate(),
    isSubmitting: submission.isPending,
    submitError: submission.error && getErrorMessage(submission.error),
  };
}
