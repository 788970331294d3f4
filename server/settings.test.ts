import { readSettings } from './settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://database.test/gramsmith',
  SMTP_URL: 'smtps://mail.test',
  MAIL_FROM: 'sign-in@gramsmith.test',
  AUTH_SECRET: 's'.repeat(32),
};

test('the defaults listen on loopback and trust no proxy', () => {
  expect(readSettings({ ...REQUIRED_SETTINGS, PORT: '' })).toEqual({
    ...REQUIRED_SETTINGS,
    HOST: '127.0.0.1',
    PORT: 8787,
    TRUSTED_PROXIES: '',
    LOG_LEVEL: 'info',
  });
});

test('TRUSTED_PROXIES takes a list of addresses, subnets and names', () => {
  const TRUSTED_PROXIES = 'loopback, 10.0.0.0/8 ::1';
  expect(readSettings({ ...REQUIRED_SETTINGS, TRUSTED_PROXIES })).toMatchObject(
    { TRUSTED_PROXIES },
  );
});

test.each([
  ['DATABASE_URL', 'mysql://PRIVATE'],
  ['SMTP_URL', 'https://PRIVATE'],
  ['SMTP_URL', 'smtp://mail.test:PRIVATE'],
  ['AUTH_SECRET', 'PRIVATE'],
  ['PORT', 'PRIVATE'],
  ['PORT', '65536'],
  ['TRUSTED_PROXIES', 'PRIVATE'],
  ['LOG_LEVEL', 'PRIVATE'],
])('the error for %s=%s names the setting, not its value', (name, value) => {
  expect(() => readSettings({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(
    new RegExp(`^${name} (?!.*PRIVATE)`),
  );
});
