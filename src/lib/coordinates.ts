export interface Coordinates {
  lat: number;
  lng: number;
}

// Decimals are required, because `44,5` could be one number with a decimal comma.
const COORDINATE_PAIR =
  /^\(?\s*([+-]?\d+\.\d+)°?\s*([NS])?[\s,;]+([+-]?\d+\.\d+)°?\s*([EW])?\s*\)?$/i;

function applyHemisphere(degrees: number, hemisphere = ''): number {
  if (hemisphere === '') return degrees;
  if (/[SW]/i.test(hemisphere)) return -Math.abs(degrees);
  return degrees < 0 ? NaN : degrees;
}

/** Reads decimal degrees as map apps copy them: `44.52, -89.57` or `44.52° N, 89.57° W`. */
export function parseCoordinates(text: string): Coordinates | undefined {
  const match = COORDINATE_PAIR.exec(text.trim().replaceAll('\u2212', '-'));
  if (!match) return undefined;
  const lat = applyHemisphere(Number(match[1]), match[2]);
  const lng = applyHemisphere(Number(match[3]), match[4]);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}

export function getCoordinates({ lat, lng }: { lat: number | null; lng: number | null }) {
  return lat === null || lng === null ? null : { lat, lng };
}

export function formatCoordinates(coordinates: Coordinates | null): string {
  return coordinates ? `${coordinates.lat.toFixed(5)}, ${coordinates.lng.toFixed(5)}` : '';
}
