import { formatCount } from '../text.js';

const EARTH_RADIUS_M = 6_371_000;

/** A fix that is less sure than this proves nothing about where someone is. */
export const WORST_ACCURACY_M = 200;

export const radians = (degrees) => (degrees * Math.PI) / 180;

export const METERS_PER_DEGREE = radians(EARTH_RADIUS_M);

/** The haversine distance between two `{ lat, lng }`, in metres. */
export function distanceBetween(a, b) {
  const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;
  const chord =
    haversine(b.lat - a.lat) +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(Math.sqrt(chord), 1));
}

export const formatDistance = (meters) =>
  meters < 999.5
    ? `${Math.round(meters)} m`
    : `${formatCount(Number((meters / 1000).toFixed(1)))} km`;
