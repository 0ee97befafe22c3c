import type { Centre } from '../../types/api/centres';
import { PIN, project, type Camera, type Point, type Size } from './geometry';

export interface Pin extends Point {
  id: string;
  label: string;
  /** For screen readers, which cannot tell one “2 centres” from another by its place. */
  fullLabel: string;
  centreIds: string[];
  isChosen: boolean;
}

/** What each way of drawing the map is given. */
export interface MapProps {
  size: Size;
  /** The view that holds every centre and the user. */
  overview: Camera;
  pinsAt(zoom: number): Pin[];
  here: Point | undefined;
  /** An address with {z}, {x} and {y}. Without one, the ground is plain. */
  tileUrl: string | undefined;
  /** Null for a tap on the ground. */
  onChoose(pin: Pin | null): void;
  /** Told whether the tiles in view have failed, by a map that can know. */
  onTiles(haveFailed: boolean): void;
}

/** Centres whose pins would cover each other share one, so that each can be reached at any zoom. */
export function groupIntoPins(centres: Centre[], zoom: number, chosenIds: string[]): Pin[] {
  const groups: { first: Centre; x: number; y: number; centreIds: string[] }[] = [];
  for (const centre of centres) {
    const { x, y } = project(centre, zoom);
    const near = groups.find(
      (group) => Math.abs(group.x - x) < PIN.width && Math.abs(group.y - y) < PIN.height,
    );
    if (near) near.centreIds.push(centre.id);
    else groups.push({ first: centre, x, y, centreIds: [centre.id] });
  }
  return groups.map(({ first: { id, name, lat, lng }, centreIds }) => ({
    id,
    lat,
    lng,
    centreIds,
    label: centreIds.length > 1 ? `${centreIds.length} centres` : name,
    fullLabel: centreIds.length > 1 ? `${name} and ${centreIds.length - 1} more` : name,
    isChosen: centreIds.some((centreId) => chosenIds.includes(centreId)),
  }));
}
