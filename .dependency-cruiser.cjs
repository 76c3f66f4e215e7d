// The import directions. docs/architecture.md explains the layers.
const SERVER = '^packages/server/src';
const MOBILE = '^packages/mobile/src';
const UNIT_TESTS = '/__tests__/';

function forbidImports(name, from, to) {
  return {
    name,
    severity: 'error',
    from: { pathNot: UNIT_TESTS, ...from },
    to,
  };
}

module.exports = {
  forbidden: [
    forbidImports('no-cycles', {}, { circular: true }),
    forbidImports(
      'own-imports-resolve',
      {},
      { couldNotResolve: true, path: '^(\\.|@evenfare/)' }
    ),
    forbidImports(
      'src-never-imports-tooling',
      { path: '^packages/(\\w+/src/|server/web/|mobile/index.js)' },
      { path: '^(e2e|packages/\\w+/(dev|test|bench|scripts))/|/__tests__/' }
    ),
    forbidImports(
      'src-uses-production-dependencies',
      { path: '^packages/\\w+/src/' },
      {
        dependencyTypes: ['npm-dev'],
        dependencyTypesNot: ['type-only'],
        pathNot: '/@types/',
      }
    ),
    forbidImports(
      'shared-is-platform-free',
      { path: '^packages/shared/src/' },
      { path: '^packages/(server|mobile)/|node_modules/react' }
    ),
    forbidImports(
      'shared-has-no-node-modules',
      { path: '^packages/shared/src/' },
      { dependencyTypes: ['core'] }
    ),
    forbidImports(
      'server-never-imports-mobile',
      { path: '^packages/server/(src|web|dev)/' },
      { path: '^packages/mobile/' }
    ),
    forbidImports(
      'mobile-never-imports-server',
      {
        path: '^packages/mobile/',
        pathNot: '^packages/mobile/(dev/console|scripts)/',
      },
      { path: '^packages/server/' }
    ),

    forbidImports(
      'services-know-no-transport',
      { path: `${SERVER}/(services|presenters)/` },
      {
        path: `${SERVER}/(routes|realtime|jobs|middleware)/|node_modules/(@types/)?(express|ws)/`,
      }
    ),
    forbidImports(
      'db-and-ports-are-lowest',
      { path: `${SERVER}/(db|ports)/` },
      {
        path: `${SERVER}/(routes|realtime|jobs|middleware|presenters|services)/`,
      }
    ),

    forbidImports(
      'only-entries-import-native',
      { path: `${MOBILE}/(?!native/)` },
      { path: `${MOBILE}/native/` }
    ),
    forbidImports(
      'components-fetch-nothing',
      { path: `${MOBILE}/components/` },
      {
        path: `${MOBILE}/(screens|hooks|stores|services)/`,
        dependencyTypesNot: ['type-only'],
      }
    ),
    forbidImports(
      'hooks-are-below-screens',
      { path: `${MOBILE}/hooks/` },
      { path: `${MOBILE}/screens/` }
    ),
    forbidImports(
      'stores-and-services-are-below-hooks',
      { path: `${MOBILE}/(stores|services|ports)/` },
      { path: `${MOBILE}/(screens|components|hooks)/` }
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^packages/.*(/dist/|/ios/|/android/)' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
