// Home, Work and starred places. A change that fails shows a banner.
import type { Place } from '@evenfare/shared/contract/places';
import { useMutation, useQuery } from '@tanstack/react-query';
import { isSamePlace } from '../../helpers/waypoints.ts';
import { showErrorBanner } from '../../services/errorBanner.ts';
import {
  deleteSavedPlace,
  savedPlacesQuery,
  savePlace,
} from '../../services/savedPlaces.ts';

function showSaveError(error: unknown) {
  showErrorBanner('Your places weren’t updated', error);
}

export function useSavedPlaces() {
  const { data, error, refetch } = useQuery(savedPlacesQuery);
  const { mutate: addPlace, isPending: isAdding } = useMutation({
    mutationFn: savePlace,
    onError: showSaveError,
  });
  const { mutate: removePlace } = useMutation({
    mutationFn: deleteSavedPlace,
    onError: showSaveError,
  });

  const savedPlaces = data ?? [];
  const starred = savedPlaces.filter(({ kind }) => kind === 'starred');

  function findStar(place: Place) {
    return starred.find(star => isSamePlace(star.place, place));
  }

  function toggleStar(place: Place) {
    const star = findStar(place);
    if (star) removePlace(star.id);
    else addPlace({ kind: 'starred', place });
  }

  return {
    savedPlaces,
    home: savedPlaces.find(({ kind }) => kind === 'home'),
    work: savedPlaces.find(({ kind }) => kind === 'work'),
    starred,
    isLoaded: data !== undefined,
    error,
    refetch: () => void refetch(),
    isStarred: (place: Place) => findStar(place) !== undefined,
    toggleStar,
    addPlace,
    isAdding,
    removePlace,
  };
}
