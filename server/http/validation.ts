import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { z } from 'zod';
import { ApiError, createErrorResponse } from './errors';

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

function createSizeError(maxBytes: number): ApiError {
  return new ApiError('requestTooLarge', `expected at most ${maxBytes} bytes`, {
    field: 'body',
  });
}

/**
 * `bodyLimit` opens the body's stream, after which the Node adapter cannot drain a refused body
 * and drops the connection. So it serves only bodies of unknown length, and announces the close.
 */
function limitChunkedBody(maxBytes: number): MiddlewareHandler {
  const limitBody = bodyLimit({
    maxSize: maxBytes,
    onError: http => {
      http.header('Connection', 'close');
      return createErrorResponse(http, createSizeError(maxBytes));
    },
  });
  // Hono handles the errors of later handlers inside `next`, so this catches only a failed read.
  return (http, next) =>
    limitBody(http, next).catch(() => {
      throw new ApiError('invalidRequest', 'incomplete', { field: 'body' });
    });
}

export function requireJsonBody(maxBytes: number): MiddlewareHandler {
  const limitChunks = limitChunkedBody(maxBytes);
  return (http, next) => {
    const contentLength = http.req.header('Content-Length');
    if (Number(contentLength) > maxBytes) throw createSizeError(maxBytes);
    if (!/json/i.test(http.req.header('Content-Type') ?? '')) {
      throw new ApiError('invalidRequest', 'expected application/json', {
        field: 'Content-Type',
      });
    }
    return contentLength === undefined ? limitChunks(http, next) : next();
  };
}
