import { z } from 'zod';

import { parseOrThrow } from './validation';

const configSchema = z.object({
  PLACES_FILE: z.string('Required (the --output of npm run places:import)'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(300),
});

/** An empty variable counts as unset: an empty HOST would otherwise listen on every interface. */
export function parseConfig(
  environment: Record<string, string | undefined>,
): z.infer<typeof configSchema> {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  return parseOrThrow(configSchema, Object.fromEntries(variables));
}
