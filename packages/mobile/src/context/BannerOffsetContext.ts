// Lets a screen keep the temporary banners below its floating controls.
import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

/** Receives the banners' distance from the top, or `null` for the default. */
export const BannerOffsetContext = createContext<
  (offset: number | null) => void
>(() => undefined);

/** Applies `offset` while the calling screen is focused. */
export function useBannerOffset(offset: number): void {
  const setOffset = useContext(BannerOffsetContext);
  useFocusEffect(
    useCallback(() => {
      setOffset(offset);
      return () => setOffset(null);
    }, [setOffset, offset])
  );
}
