const TEST_FILE_PATTERN = '(^|/)test/|\\.test\\.tsx?$';

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'source-imports-no-development-code',
      severity: 'error',
      from: { path: '^(apps|packages)/', pathNot: TEST_FILE_PATTERN },
      to: { path: ['^(dev|e2e|bench)/', TEST_FILE_PATTERN] },
    },
    {
      name: 'apps-are-independent',
      severity: 'error',
      from: { path: '^apps/([^/]+)/' },
      to: { path: '^apps/', pathNot: '^apps/$1/' },
    },
    {
      name: 'shared-imports-no-app',
      severity: 'error',
      from: { path: '^packages/' },
      to: { path: '^apps/' },
    },
    {
      name: 'only-entry-points-import-native-services',
      severity: 'error',
      from: { path: '^apps/mobile/(app|src)/', pathNot: '^apps/mobile/src/services/native/' },
      to: { path: '^apps/mobile/src/services/native/' },
    },
    {
      name: 'ui-imports-no-feature',
      severity: 'error',
      from: { path: '^apps/[^/]+/src/ui/' },
      to: { path: '^apps/[^/]+/src/features/' },
    },
  ],
  options: {
    // Also checks type-only imports.
    tsPreCompilationDeps: true,
    exclude: { path: '(^|/)(node_modules|dist|\\.next|\\.expo)/' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
