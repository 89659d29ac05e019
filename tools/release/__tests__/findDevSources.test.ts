import { findDevSources } from '../findDevSources';

test('reports files from dev/, test/ and __tests__', () => {
  const sources = [
    '/dev/app/standIns/billing.ts',
    '/test/support/app.ts',
    '/packages/rules/src/__tests__/builders.ts',
  ];
  expect(findDevSources({ sources })).toEqual(sources);
});

test('accepts product files and libraries that have a dev directory of their own', () => {
  const sources = ['/apps/mobile/device/files.ts', '/node_modules/some-library/dev/index.js'];
  expect(findDevSources({ sources })).toEqual([]);
});

test('rejects a source map with no sources, which would hide every violation', () => {
  expect(() => findDevSources({ sources: [] })).toThrow();
});
