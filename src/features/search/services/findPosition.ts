import type { LocationProvider } from '@/lib/dependencies';
import type { Coordinate } from '@/lib/geo';

const POSITION_TIMEOUT_MS = 10_000;
const LAST_POSITION_MAX_AGE_MS = 10 * 60_000;

export class PositionError extends Error {
  readonly reason: 'servicesOff' | 'noPosition';

  constructor(reason: PositionError['reason']) {
    super(`Position is unavailable: ${reason}`);
    this.name = 'PositionError';
    this.reason = reason;
  }
}

/** Returns the current position, or a recent one when that fails or exceeds the timeout. */
export async function findPosition(locationProvider: LocationProvider): Promise<Coordinate> {
  if (!(await locationProvider.hasServicesEnabled())) throw new PositionError('servicesOff');

  const currentPosition = await new Promise<Coordinate | null>((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    locationProvider
      .getCurrentPosition()
      .finally(() => clearTimeout(timer))
      .then(resolve, () => resolve(null));
  });
  const position =
    currentPosition ?? (await locationProvider.getLastKnownPosition(LAST_POSITION_MAX_AGE_MS));
  if (position === null) throw new PositionError('noPosition');
  return position;
}
