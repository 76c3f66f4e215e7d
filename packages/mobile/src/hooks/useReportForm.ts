// The draft, validation and submission of an issue, lost-item or safety report.
import {
  reportDescriptionSchema,
  type Ticket,
} from '@evenfare/shared/contract/support';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import uuid from 'react-native-uuid';
import { getValidationMessage } from '../helpers/getValidationMessage.ts';
import { getErrorMessage } from '../services/api/apiErrors.ts';
import { createTicket } from '../services/support/supportQueries.ts';
import {
  setReportDraft,
  useSupportDraftStore,
  type ReportDraft,
} from '../stores/supportDraftStore.ts';

export interface ReportTarget {
  kind: Exclude<Ticket['kind'], 'chat'>;
  rideId?: string;
}

function validateDraft(kind: ReportTarget['kind'], draft: ReportDraft) {
  return {
    trip:
      kind === 'lost_item' && !draft.rideId
        ? 'Choose the trip, so we can ask its driver.'
        : undefined,
    category: draft.category ? undefined : 'Choose a category.',
    description: getValidationMessage(
      reportDescriptionSchema,
      draft.description
    ),
  };
}

export function useReportForm(
  { kind, rideId }: ReportTarget,
  onSubmitted: (ticket: Ticket) => void
) {
  const draftKey = `${kind}:${rideId ?? 'any'}`;
  const storedDraft = useSupportDraftStore(
    state => state.reportDrafts[draftKey]
  );
  const draft = storedDraft ?? {
    category: null,
    description: '',
    rideId: rideId ?? null,
    idempotencyKey: null,
  };
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const submission = useMutation({
    mutationFn: createTicket,
    onSuccess: () => {
      setHasSubmitted(false);
      setReportDraft(draftKey, undefined);
    },
  });
  const errors = validateDraft(kind, draft);
  const isValid = !Object.values(errors).some(Boolean);

  function updateDraft(changes: Partial<ReportDraft>) {
    setReportDraft(draftKey, {
      ...draft,
      ...changes,
      idempotencyKey: uuid.v4(),
    });
  }

  function submitForm() {
    setHasSubmitted(true);
    if (isValid)
      submission.mutate({ kind, ...draft }, { onSuccess: onSubmitted });
  }

  return {
    draft,
    updateDraft,
    errors: hasSubmitted ? errors : undefined,
    isOnlyDescriptionInvalid: !isValid && !errors.trip && !errors.category,
    formError: submission.error && getErrorMessage(submission.error),
    isSending: submission.isPending,
    submitForm,
  };
}
