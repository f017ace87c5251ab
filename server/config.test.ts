import { parseConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgresql://wird:hidden@db.example.com/wird',
  SMTP_URL: 'smtps://wird:hidden@mail.example.com',
  MAIL_FROM: 'Wird <wird@example.com>',
  AUTH_SECRET: 'hidden'.repeat(6),
};

test('names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(
    /DATABASE_URL: .*SMTP_URL: .*MAIL_FROM: .*AUTH_SECRET: /,
  );
});

test('trims values, and takes a blank one as unset', () => {
  const config = parseConfig({
    ...REQUIRED_VARIABLES,
    PORT: '',
    EMAIL_CODES_PER_HOUR: ' 7\r',
    TRUSTED_PROXIES: '10.0.0.0/8, ::1,',
  });
  expect(config).toMatchObject({
    PORT: 3000,
    EMAIL_CODES_PER_HOUR: 7,
    TRUSTED_PROXIES: ['10.0.0.0/8', '::1'],
  });
});

test('trusts no proxy by default', () => {
  expect(parseConfig(REQUIRED_VARIABLES).TRUSTED_PROXIES).toEqual([]);
});

test.each([
  ['DATABASE_URL', 'mysql://wird:hidden@db.example.com'],
  ['SMTP_URL', 'https://wird:hidden@mail.example.com'],
  ['MAIL_FROM', 'hidden'],
  ['AUTH_SECRET', 'hidden'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'hidden.example.com'],
  ['ACCOUNT_QUOTA_BYTES', '20MB'],
  ['EMAIL_CODES_PER_HOUR', '0'],
])('refuses %s=%s without printing the value', (name, value) => {
  const parseInvalidConfig = () =>
    parseConfig({ ...REQUIRED_VARIABLES, [name]: value });
  expect(parseInvalidConfig).toThrow(`${name}: `);
  expect(parseInvalidConfig).not.toThrow('hidden');
});
