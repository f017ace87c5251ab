export const SYNC_ERROR_CODES = [
  'unreachable',
  'timeout',
  'refused',
  'rateLimited',
  'mailFailed',
  'invalidCode',
  'invalidDriveUrl',
  'unauthorized',
  'quotaExceeded',
  'clockAhead',
  'clockMismatch',
  'remoteErased',
  'differentLogin',
  'deviceFailure',
] as const;

export type SyncErrorCode = (typeof SYNC_ERROR_CODES)[number];

export class SyncError extends Error {
  constructor(
    readonly code: SyncErrorCode,
    cause?: unknown,
  ) {
    super(`Sync failed with code ${code}`, { cause });
  }
}

/** Transports reject with a `SyncError`, so any other error came from the device's storage. */
export function getSyncErrorCode(error: unknown): SyncErrorCode {
  return error instanceof SyncError ? error.code : 'deviceFailure';
}

/** The failures that only the user can resolve, by signing in or by a decision. */
const SUSPENSION_CODES = [
  'unauthorized',
  'remoteErased',
  'differentLogin',
] as const;

export type SuspensionCode = (typeof SUSPENSION_CODES)[number];

export function isSuspensionCode(
  code: SyncErrorCode | undefined,
): code is SuspensionCode {
  return SUSPENSION_CODES.some(suspensionCode => suspensionCode === code);
}
