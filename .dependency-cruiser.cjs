const APP = '^apps/mobile';

function forbidImports(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    forbidImports('no-cycles', {}, { circular: true }),
    forbidImports(
      'apps-never-import-each-other',
      { path: '^apps/([^/]+)/' },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    forbidImports(
      'product-never-imports-dev',
      { path: '^(apps|packages)/', pathNot: '^packages/shared/testing/' },
      { path: '^(dev|e2e|bench|packages/shared/testing)/' },
    ),
    forbidImports(
      'shared-imports-no-framework',
      { path: '^packages/shared/src/' },
      { path: '^apps/|node_modules/(react|expo|@expo|@nestjs|typeorm)' },
    ),
    forbidImports(
      'shared-and-app-import-no-node-api',
      { path: `^packages/shared/src/|${APP}/(app|src)/` },
      { dependencyTypes: ['core'] },
    ),
    forbidImports(
      'routes-import-only-screens',
      { path: `${APP}/app/` },
      { pathNot: `${APP}/src/(features/[^/]+/index|shell/)` },
    ),
    forbidImports(
      'features-meet-at-their-index',
      { path: `${APP}/src/(features/[^/]+|shell)/` },
      { path: `${APP}/src/features/[^/]+/(?!index)`, pathNot: `${APP}/src/$1/` },
    ),
    forbidImports(
      'features-never-import-the-shell',
      { path: `${APP}/src/features/` },
      { path: `${APP}/(app|src/shell)/` },
    ),
    forbidImports(
      'the-kit-never-imports-features',
      { path: `${APP}/src/(components|i18n|navigation|theme)/` },
      { path: `${APP}/(app|src/(shell|features))/` },
    ),
    forbidImports(
      'stores-import-only-services',
      { path: `${APP}/src/stores/` },
      { path: APP, pathNot: `${APP}/src/(stores|services)/` },
    ),
    forbidImports(
      'services-import-only-services',
      { path: `${APP}/src/services/` },
      { path: APP, pathNot: `${APP}/src/services/` },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|^apps/[^/]+/(dist|test)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
