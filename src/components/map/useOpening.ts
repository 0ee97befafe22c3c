import { useState } from 'react';
import type { MapProps } from './pins';

/** For a map that can be moved. A refresh must not undo the user's zooming, so it changes only when they are found. */
export function useOpening({ overview, here }: Pick<MapProps, 'overview' | 'here'>) {
  const [opening, setOpening] = useState({ camera: overview, hasUser: here !== undefined });
  if (here && !opening.hasUser) setOpening({ camera: overview, hasUser: true });
  return opening.camera;
}
