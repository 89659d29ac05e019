import { readSettings } from '../settings';

const required = {
  DATABASE_URL: 'postgres://tokkun:hunter2@db.tokkun.test/tokkun',
  PUBLIC_URL: 'https://api.tokkun.test/',
  SECRET_KEY: 'Zr8kq1Vw0uT5bNc7Ly2Hd9Xs4Fj6Mg3PaEo',
  SMTP_URL: 'smtps://tokkun:hunter2@mail.tokkun.test',
  MAIL_FROM: 'Tokkun <hello@tokkun.test>',
  MEDIA_DIR: __dirname,
  TRUSTED_PROXIES: '1',
};
const client = { id: 'id', name: 'ID', issuer: 'https://id.tokkun.test', clientId: 'tokkun' };
const provider = { ...client, kind: 'standard', clientSecret: 'hunter2' };

test('the defaults trust no origin or provider', () => {
  expect(readSettings(required)).toMatchObject({
    PUBLIC_URL: 'https://api.tokkun.test',
    CORS_ORIGINS: [],
    OIDC_PROVIDERS: [],
    APP_RETURN_URLS: ['tokkun://auth'],
    RATE_LIMIT_MULTIPLIER: 1,
  });
});

test('no secret or address has a default, and one error names all that are missing', () => {
  const lines = Object.keys(required).map((name) => `  ${name}: must be set`);
  expect(() => readSettings({ SECRET_KEY: '' })).toThrow(lines.join('\n'));
});

test('TRUSTED_PROXIES is required, and may be 0', () => {
  expect(() => readSettings({ ...required, TRUSTED_PROXIES: '' })).toThrow(
    'TRUSTED_PROXIES: must be set',
  );
  expect(readSettings({ ...required, TRUSTED_PROXIES: '0' }).TRUSTED_PROXIES).toBe(0);
});

test.each([
  ['DATABASE_URL', 'mysql://tokkun:hunter2@db'],
  ['PUBLIC_URL', 'http://api.tokkun.test'],
  ['PUBLIC_URL', 'api.tokkun.test'],
  ['SECRET_KEY', 'hunter2'],
  ['SECRET_KEY', 'a'.repeat(64)],
  ['SECRET_KEY', 'please-change-me-before-going-live-now'],
  ['SMTP_URL', 'mail.tokkun.test'],
  ['MAIL_FROM', 'hello@tokkun.test\nBcc: other@tokkun.test'],
  ['MEDIA_DIR', __filename],
  ['TERMS_URL', 'http://tokkun.test/terms'],
  ['SUPPORT_EMAIL', 'tokkun.test'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', 'true'],
  ['CORS_ORIGINS', '*'],
  ['CORS_ORIGINS', 'https://tokkun.test/app'],
  ['OIDC_PROVIDERS', '[{"clientSecret": hunter2}]'],
  ['OIDC_PROVIDERS', JSON.stringify([provider, provider])],
  ['OIDC_PROVIDERS', JSON.stringify([{ ...provider, issuer: 'http://id.tokkun.test' }])],
  [
    'OIDC_PROVIDERS',
    JSON.stringify([{ ...client, kind: 'apple', teamId: 'T', keyId: 'K', privateKey: 'hunter2' }]),
  ],
])('a bad %s is refused by name, with no secret quoted (case %#)', (name, value) => {
  const read = () => readSettings({ ...required, [name]: value });
  expect(read).toThrow(new RegExp(`${name}[\\w.]*: must`));
  expect(read).not.toThrow('hunter2');
});
