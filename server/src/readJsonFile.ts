import { readFile } from 'node:fs/promises';

import type { z } from 'zod';

import { parseOrThrow } from './validation';

/** `parameterName` is the option or variable that gave `path`; errors name both. */
export async function readJsonFile<Output>(
  parameterName: string,
  path: string,
  schema: z.ZodType<Output>,
): Promise<Output> {
  try {
    return parseOrThrow(schema, JSON.parse(new TextDecoder().decode(await readFile(path))));
  } catch (cause) {
    throw new Error(`Cannot read ${parameterName} ${path}: ${(cause as Error).message}`, { cause });
  }
}
