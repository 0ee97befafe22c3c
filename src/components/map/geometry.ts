// Web Mercator, as every tile server and both map libraries draw it.
import type { Point } from '../../hooks/centres/useNearbyCentres';

export type { Point };

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  middle: Point;
  zoom: number;
}

export const TILE_SIZE = 256;
export const MAX_ZOOM = 18;
/** The room that a pin takes. Its tip is the middle of the lower edge. */
export const PIN: Size = { width: 132, height: 44 };

const CLOSEST_OPENING_ZOOM = 14;
const MAX_LATITUDE = 85.0511;
const DEGREE = Math.PI / 180;

const worldSize = (zoom: number) => TILE_SIZE * 2 ** zoom;

/** In points from the world's top left corner. */
export function project({ lat, lng }: Point, zoom: number) {
  const latitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * DEGREE;
  return {
    x: (0.5 + lng / 360) * worldSize(zoom),
    y: (0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI)) * worldSize(zoom),
  };
}

const unproject = (x: number, y: number, zoom: number): Point => ({
  lat: Math.atan(Math.sinh(2 * Math.PI * (0.5 - y / worldSize(zoom)))) / DEGREE,
  lng: (x / worldSize(zoom) - 0.5) * 360,
});

/** The closest view, at a whole zoom so that tiles are sharp, in which every pin shows whole. */
export function cameraOn(points: Point[], { width, height }: Size): Camera {
  const spots = points.map((point) => project(point, 0));
  const [xs, ys] = [spots.map(({ x }) => x), spots.map(({ y }) => y)];
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const scale = Math.min(
    Math.max(width - PIN.width, 1) / (right - left),
    Math.max(height - 3 * PIN.height, 1) / (bottom - top),
  );
  return {
    middle: unproject((left + right) / 2, (top + bottom) / 2, 0),
    zoom: Math.max(0, Math.min(CLOSEST_OPENING_ZOOM, Math.floor(Math.log2(scale)))),
  };
}

/** Where the world's top left corner lies on a view of this size. */
export function originOf({ middle, zoom }: Camera, { width, height }: Size) {
  const { x, y } = project(middle, zoom);
  return { x: Math.round(width / 2 - x), y: Math.round(height / 2 - y) };
}

/** The same view in the terms of react-native-maps. */
export function regionOf(camera: Camera, size: Size) {
  const { x, y } = originOf(camera, size);
  const northWest = unproject(-x, -y, camera.zoom);
  const southEast = unproject(size.width - x, size.height - y, camera.zoom);
  return {
    latitude: (northWest.lat + southEast.lat) / 2,
    longitude: camera.middle.lng,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: Math.min(360, southEast.lng - northWest.lng),
  };
}

export const zoomOf = (longitudeDelta: number, { width }: Size) =>
  Math.log2((360 * width) / (TILE_SIZE * longitudeDelta));

/** The tiles that a view shows, and where each lies on it. */
export function tilesIn(camera: Camera, size: Size) {
  const origin = originOf(camera, size);
  const indices = (start: number, length: number) => {
    const first = Math.max(0, Math.floor(-start / TILE_SIZE));
    const end = Math.min(2 ** camera.zoom, Math.ceil((length - start) / TILE_SIZE));
    return Array.from({ length: end - first }, (_, index) => first + index);
  };
  return indices(origin.x, size.width).flatMap((x) =>
    indices(origin.y, size.height).map((y) => ({
      x,
      y,
      left: origin.x + x * TILE_SIZE,
      top: origin.y + y * TILE_SIZE,
    })),
  );
}
