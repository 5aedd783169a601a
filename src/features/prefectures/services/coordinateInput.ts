import { type Coordinate, coordinateSchema } from '@/lib/geo';

const DECIMAL = String.raw`\d+(?:[.,]\d+)?`;
/** Decimal degrees, or degrees, minutes and seconds; five capture groups. */
const ANGLE = String.raw`(-?)(${DECIMAL})(?:\s*°\s*(?:(${DECIMAL})['′]\s*(?:(${DECIMAL})(?:"|′′|''))?)?)?(?:\s*([NSEW]))?`;
const COORDINATE_PATTERN = new RegExp(
  String.raw`^\(?${ANGLE}(?:\s*[,;、]\s*|\s+)${ANGLE}\)?$`,
  'i',
);

/** Parses "latitude, longitude" as map apps copy it. Returns null for anything else. */
export function parseCoordinateInput(text: string): Coordinate | null {
  const normalizedText = text.normalize('NFKC').trim();
  // With commas as the only punctuation, "33,27" could be one number or two.
  if (/^[-\d,]+$/.test(normalizedText)) return null;
  const match = COORDINATE_PATTERN.exec(normalizedText);
  if (match === null) return null;

  const coordinate = { lat: toDegrees(match.slice(1, 6)), lng: toDegrees(match.slice(6)) };
  return coordinateSchema.safeParse(coordinate).data ?? null;
}

function toDegrees([sign, degrees, minutes, seconds, hemisphere = '']: string[]): number {
  const parseDecimal = (text = '0'): number => Number(text.replace(',', '.'));
  const magnitude =
    parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  return sign === '-' || /[SW]/i.test(hemisphere) ? -magnitude : magnitude;
}

/** Five decimals resolve about one metre. */
export function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
