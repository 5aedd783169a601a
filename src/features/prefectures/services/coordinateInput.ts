import { type Coordinate, coordinateSchema } from '@/lib/geo';

/** Applied in order after NFKC, which turns ″ into two primes. */
const REPLACEMENTS: [RegExp, string][] = [
  [/[’′分]/g, "'"],
  [/''|[”秒]/g, '"'],
  [/度/g, '°'],
  [/。/g, '.'],
  [/北緯|東経|[()NE]/gi, ' '],
];

const DECIMAL = String.raw`\d+(?:[.,]\d+)?`;
const BELOW_SIXTY = String.raw`[0-5]?\d(?:[.,]\d+)?`;
/** Captures the sign, degrees, minutes, seconds, and a letter for the south or the west. */
const ANGLE = String.raw`(-?)(${DECIMAL})(?:\s*°(?:\s*(${BELOW_SIXTY})'(?:\s*(${BELOW_SIXTY})")?)?)?(?:\s*([SW]))?`;
const COORDINATE_PATTERN = new RegExp(String.raw`^${ANGLE}(?:\s*[,;、]\s*|\s+)${ANGLE}$`, 'i');

/** Parses "latitude, longitude" as map apps copy it. Returns null for anything else. */
export function parseCoordinateInput(text: string): Coordinate | null {
  let normalizedText = text.normalize('NFKC');
  for (const [pattern, replacement] of REPLACEMENTS) {
    normalizedText = normalizedText.replace(pattern, replacement).trim();
  }
  // With commas as the only punctuation, "33,27" could be one number or two.
  if (/^[-\d,]+$/.test(normalizedText)) return null;
  const match = COORDINATE_PATTERN.exec(normalizedText);
  if (match === null) return null;

  const coordinate = { lat: toDegrees(match.slice(1, 6)), lng: toDegrees(match.slice(6)) };
  return coordinateSchema.safeParse(coordinate).data ?? null;
}

function toDegrees([sign, degrees, minutes, seconds, southOrWest]: string[]): number {
  const parseDecimal = (text = '0'): number => Number(text.replace(',', '.'));
  const magnitude =
    parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  return sign || southOrWest ? -magnitude : magnitude;
}

/** Five decimals resolve about one metre. */
export function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
