import { rideEndpoints } from '@evenfare/shared/contract/rideRequests';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getValidationMessage } from '../helpers/getValidationMessage.ts';
import { getErrorMessage } from '../services/api/apiErrors.ts';
import { rateRide } from '../services/tripHistory.ts';

const commentSchema = rideEndpoints.rateRide.body.shape.comment;

export function useRatingForm(rideId: string) {
  const [stars, setStars] = useState(0);
  const [comment, setComment] = useState('');
  const submission = useMutation({
    mutationFn: () => rateRide(rideId, { stars, comment }),
  });
  return {
    stars,
    setStars,
    comment,
    setComment,
    commentError: getValidationMessage(commentSchema, comment),
    submitRating: () => submission.mutate(),
    isSubmitting: submission.isPending,
    isSubmitted: submission.isSuccess,
    submitError: submission.error && getErrorMessage(submission.error),
  };
}
