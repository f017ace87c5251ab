import { createHmac } from 'node:crypto';
import type { Config } from '../config';

/** Codes, emails and addresses are few enough to enumerate, so a plain hash would not hide them. */
export function calculateKeyedHash(config: Config, ...parts: string[]): string {
  return createHmac('sha256', config.AUTH_SECRET)
    .update(JSON.stringify(parts))
    .digest('base64url');
}
