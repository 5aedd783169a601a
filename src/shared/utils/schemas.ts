import { z } from 'zod';

export const idSchema = z.guid();

/** Normalized to UTC with milliseconds, so that text order is time order. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((timestamp) => new Date(timestamp).toISOString());
