import { ApiError } from '@ghatline/domain/contract/errors';
import type { SeriesScope } from '@ghatline/domain/rides/inputSchemas';
import type { Ride } from '@ghatline/domain/rides/schemas';
import { type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { createQueryOptions } from '../../../api/queryOptions';
import { getServerTimeMs } from '../../../api/serverClock';
import { showRequestError, useApiAction } from '../../../api/useApiMutation';
import { generateUuid } from '../../../platform/generateUuid';
import { usePorts } from '../../../ports/Ports';
import {
  getChangedRideFields,
  type RideDraft,
  type RideFieldErrors,
  toRideFields,
} from '../core/rideDraft';

interface SaveRideOptions {
  draft: RideDraft;
  savedRide: Ride | undefined;
  onSaved: () => void;
  onFieldErrors: (errors: RideFieldErrors) => void;
}

/** Creates the ride, or updates `savedRide`, and then shows its detail screen. */
export function useSaveRide({
  draft,
  savedRide,
  onSaved,
  onFieldErrors,
}: SaveRideOptions): UseMutationResult<Ride, Error, SeriesScope> {
  const { apiClient } = usePorts();
  const queryClient = useQueryClient();
  // A retry after a lost response sends the same id, and so creates no second ride.
  const [id] = useState(generateUuid);
  const attemptCountRef = useRef(0);
  const { repeatCount } = draft;

  async function sendDraft(scope: SeriesScope): Promise<Ride> {
    const now = getServerTimeMs();
    if (savedRide) {
      const changes = getChangedRideFields(savedRide, draft, now);
      return apiClient.updateRide({ ...changes, rideId: savedRide.id, scope });
    }
    const isRetry = attemptCountRef.current++ > 0;
    const ride = await apiClient.createRide({ ...toRideFields(draft, now), id, repeatCount });
    // A retry can return the ride of an earlier attempt, which lacks what was edited since.
    const changes = isRetry ? getChangedRideFields(ride, draft, now) : {};
    if (Object.keys(changes).length === 0) return ride;
    return apiClient.updateRide({ ...changes, rideId: ride.id, scope: 'following' });
  }

  return useApiAction(sendDraft, {
    successText: (_ride, scope) =>
      `${repeatCount > 1 || scope === 'following' ? 'Rides' : 'Ride'} ${savedRide ? 'updated' : 'created'}`,
    onSuccess(ride) {
      queryClient.setQueryData(
        createQueryOptions(apiClient, 'getRide', { rideId: ride.id }).queryKey,
        ride,
      );
      if (savedRide && router.canGoBack()) router.back();
      else router.replace(`/ride/${ride.id}`);
      onSaved();
    },
    onError(error) {
      if (error instanceof ApiError && error.fields) onFieldErrors(error.fields);
      else showRequestError(error);
    },
  });
}
