import type { z } from 'zod';

/** A file of the wrong shape has an issue in every row. */
const MAX_REPORTED_ISSUE_COUNT = 3;

export function formatIssues(issues: z.core.$ZodIssue[]): string {
  return issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

/** Like `schema.parse`, with a one-line error message. */
export function parseOrThrow<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new Error(formatIssues(result.error.issues));
  return result.data;
}
