import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of process.env, and only the original changes the time zone.
const { env } = runInThisContext('process');
const originalTimeZone = env.TZ;

afterEach(() => {
  if (originalTimeZone === undefined) delete env.TZ;
  else env.TZ = originalTimeZone;
});

/** Applies until the end of the current test. */
export function setTimeZone(timeZone) {
  env.TZ = timeZone;
}
