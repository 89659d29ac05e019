const APP = '^apps/mobile/src';
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid(
      'product-has-no-dev-code',
      { path: '^(apps|packages|content)/' },
      { path: '^(dev|test|bench|tools)/' },
    ),
    forbid('packages-know-no-app', { path: '^packages/' }, { path: '^(apps|content)/' }),
    forbid('apps-are-apart', { path: '^apps/([^/]+)/' }, { path: '^apps/', pathNot: '^apps/$1/' }),
    forbid(
      'rules-are-pure',
      { path: '^packages/rules/' },
      { pathNot: '^packages/(rules|contract)/|node_modules/(@types/)?(lodash|moment)/' },
    ),
    forbid(
      'bundled-catalog-loads-lazily',
      { path: '^apps/mobile/' },
      { path: '^content/(index|exercises/|themes/)' },
    ),
    forbid('device-is-handed-in', { path: APP }, { path: '^apps/mobile/device/' }),
    forbid(
      'screens-hold-no-sql',
      { path: `${APP}/screens/` },
      { path: `${APP}/db/`, dependencyTypesNot: ['type-only'] },
    ),
    forbid('features-know-no-screen', { path: `${APP}/features/` }, { path: `${APP}/screens/` }),
    forbid(
      'ui-knows-no-feature',
      { path: `${APP}/(ui|theme)/` },
      { path: `${APP}/(screens|features|actions|queries|db)/` },
    ),
    forbid(
      'data-layer-has-no-ui',
      { path: `${APP}/(actions|queries|account|db|api)/` },
      { path: `${APP}/(screens|features|ui|navigation)/|node_modules/react(-native)?/` },
    ),
    forbid(
      'queries-import-no-action',
      { path: `${APP}/queries/` },
      { path: `${APP}/(actions|api)/` },
    ),
    forbid('db-imports-no-caller', { path: `${APP}/db/` }, { path: `${APP}/(actions|queries)/` }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '__tests__|^apps/[^/]+/dist/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
