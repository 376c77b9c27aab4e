const rule = (name, from, to) => ({ name, severity: 'error', from, to });
const compositionRoots = '^server/src/(cli/|shop/open-demo-shop|sample/|adapters/stand-in)';

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    rule(
      'apps-are-apart',
      { path: '^(contract|server|mobile|admin)/' },
      { path: '^(server|mobile|admin)/', pathNot: '^$1/' },
    ),
    rule('contract-does-no-io', { path: '^contract/' }, { dependencyTypes: ['core'] }),
    rule(
      'screens-use-hooks',
      { path: '^mobile/src/(screens|components)/' },
      { path: '^mobile/src/services/api/', dependencyTypesNot: ['type-only'] },
    ),
    rule(
      'nothing-below-imports-screens',
      { path: '^mobile/src/(hooks|services|store|components)/' },
      { path: '^mobile/src/screens/' },
    ),
    rule(
      'services-know-no-hooks',
      { path: '^mobile/src/services/' },
      { path: '^mobile/src/(hooks|components)/' },
    ),
    rule(
      'routes-use-services',
      { path: '^server/src/modules/.*routes\\.ts$' },
      { path: 'repository\\.ts$|node_modules/drizzle-orm/', dependencyTypesNot: ['type-only'] },
    ),
    rule(
      'sql-stays-in-repositories',
      { path: '^server/src/modules/', pathNot: '(repository|tables)\\.ts$' },
      { path: 'node_modules/drizzle-orm/' },
    ),
    rule(
      'services-see-no-http',
      { path: '^server/src/modules/', pathNot: '(routes|module)\\.ts$' },
      { path: '^server/src/http/|node_modules/fastify/' },
    ),
    rule(
      'only-the-demo-loads-stand-ins',
      { path: '^server/src/', pathNot: compositionRoots },
      { path: '^server/src/(sample/|adapters/stand-in)' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
