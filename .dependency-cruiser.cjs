// Imports run one way: frontend → core, and backend → authoring → core. Nothing imports dev/ or test/.
const forbid = (from, to) => ({
  name: `${from}-imports`,
  severity: 'error',
  from: { path: `^${from}/` },
  to: { path: `^(${to})/` },
});

module.exports = {
  forbidden: [
    forbid('core', 'authoring|backend|frontend|dev|test'),
    forbid('authoring', 'backend|frontend|dev|test'),
    forbid('backend', 'frontend|dev|test'),
    forbid('frontend', 'authoring|backend|dev|test'),
    {
      name: 'no-zod-in-the-app',
      comment: "Only the schemas' types may be imported: zod would add 100 kB to the website.",
      severity: 'error',
      from: { path: '^(frontend|core)/', pathNot: '^core/src/schemas/' },
      to: { path: '^(core/src/schemas|node_modules/zod)/', dependencyTypesNot: ['type-only'] },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^[a-z]+/(dist|\\.expo|\\.data)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
