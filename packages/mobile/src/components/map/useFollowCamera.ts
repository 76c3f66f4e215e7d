import { useState } from 'react';
import type { MapCamera } from '../../ports/mapView.ts';

/** Applies `target` until the rider pans. A different target applies again. */
export function useFollowCamera(target: MapCamera | null) {
  const targetKey = JSON.stringify(target);
  const [pannedKey, setPannedKey] = useState<string | null>(null);
  if (pannedKey !== null && pannedKey !== targetKey) setPannedKey(null);

  return {
    camera: pannedKey === null ? target : null,
    hasPanned: pannedKey !== null,
    releaseCamera: () => setPannedKey(targetKey),
    recenterCamera: () => setPannedKey(null),
  };
}
