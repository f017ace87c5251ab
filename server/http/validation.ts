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

/**
 * `bodyLimit` opens the body's stream, after which the Node adapter cannot drain a refused body
 * and drops the connection. So it handles only bodies of unknown length, and announces the close.
 */
export function limitBodySize(maxBytes: number): MiddlewareHandler {
  const rejectBody = (): never => {
    throw new ApiError(
      'requestTooLarge',
      `expected at most ${maxBytes} bytes`,
      { field: 'body' },
    );
  };
  const limitChunkedBody = bodyLimit({
    maxSize: maxBytes,
    onError: http => {
      http.header('Connection', 'close');
      return rejectBody();
    },
  });
  return (http, next) => {
    const contentLength = http.req.header('Content-Length');
    if (contentLength === undefined) return limitChunkedBody(http, next);
    return Number(contentLength) > maxBytes ? rejectBody() : next();
  };
}
