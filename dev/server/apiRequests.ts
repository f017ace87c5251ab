import { randomUUID } from 'node:crypto';
import { verifyResponseSchema } from '../../libs/core/api';
import { findLatestCode, type CaughtMail } from './startMailCatcher';

interface RequestOptions {
  /** A string is sent as it is; any other value as JSON. */
  body?: unknown;
  token?: string;
  headers?: Record<string, string>;
}

/** `route` is a method and a path, such as `GET /sync`. */
export async function sendRequest(
  url: string,
  route: string,
  { body, token, headers }: RequestOptions = {},
): Promise<{ status: number; headers: Headers; body: unknown }> {
  const [method, requestPath = ''] = route.split(' ');
  const response = await fetch(url + requestPath, {
    method,
    body: typeof body === 'string' ? body : JSON.stringify(body),
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const text = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    body: text ? JSON.parse(text) : undefined,
  };
}

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Signs in with a code received over SMTP, and returns the token. */
export async function signIn(
  url: string,
  mails: CaughtMail[],
  email = createUniqueEmail(),
): Promise<string> {
  await sendRequest(url, 'POST /auth/request-code', { body: { email } });
  const { body } = await sendRequest(url, 'POST /auth/verify', {
    body: { email, code: findLatestCode(mails, email) },
  });
  return verifyResponseSchema.parse(body).token;
}
