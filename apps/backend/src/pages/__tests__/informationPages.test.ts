import { APP_SOURCES, SOURCE_NAMES } from '@tokkun/transfer';

import { useBackend } from '../../__tests__/support/testBackend';

const backend = useBackend();
const customized = useBackend(() => ({
  DATABASE_URL: backend.services.settings.DATABASE_URL,
  OPERATOR_NAME: 'Dojo & Sons',
  SUPPORT_EMAIL: 'help@dojo.test',
  TERMS_URL: `${backend.url}/own-terms`,
}));

test.each(['/privacy', '/terms', '/support', '/account/delete'])(
  '%s is public, allows no script, and gives the sender as the contact',
  async (path) => {
    const { status, headers, body } = await backend.get(path);
    expect(status).toBe(200);
    expect(headers.get('Content-Security-Policy')).toContain("default-src 'none'");
    expect(body).toContain('href="mailto:hello@tokkun.test"');
  },
);

test.each(APP_SOURCES)('the support page names the importer for %s', async (source) => {
  expect((await backend.get('/support')).body).toContain(SOURCE_NAMES[source]);
});

test('the pages name the configured operator and contact', async () => {
  const { body } = await customized.get('/privacy');
  expect(body).toContain('Dojo &amp; Sons');
  expect(body).toContain('href="mailto:help@dojo.test"');
});

test('an override replaces only its own link in the config', async () => {
  expect((await customized.get('/config')).body).toMatchObject({
    termsUrl: `${backend.url}/own-terms`,
    privacyUrl: `${customized.url}/privacy`,
  });
});

test('an overridden page redirects to its override', async () => {
  const { headers } = await customized.get('/terms');
  expect(headers.get('Location')).toBe(`${backend.url}/own-terms`);
});
