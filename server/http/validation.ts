import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { z } from 'zod';
import { ApiError } from './errors';

type ValidationResult =
  { success: true } | { success: false; error: { issues: z.core.$ZodIssue[] } };

/** The `zValidator` hook. It reports the first issue; an overlong array is a 413. */
export function rejectInvalidInput(result: ValidationResult): void {
  const issue = result.success ? undefined : result.error.issues[0];
  if (!issue) return;
  const isOverlongArray = issue.code === 'too_big' && issue.origin === 'array';
  throw new ApiError(
    isOverlongArray ? 'requestTooLarge' : 'invalidRequest',
    issue.message,
    { field: issue.path.join('.') || 'body' },
  );
}

export function limitBodySize(maxBytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw new ApiError(
        'requestTooLarge',
        `expected at most ${maxBytes} bytes`,
        { field: 'body' },
      );
    },
  });
}
