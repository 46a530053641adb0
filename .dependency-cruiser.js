const TEST_FILE = '\\.test\\.tsx?$';

function forbidImports(name, fromPath, toPath) {
  return {
    name,
    severity: 'error',
    from: { path: fromPath, pathNot: TEST_FILE },
    to: { path: toPath },
  };
}

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    forbidImports('production', '^(app|server|contract)/', '^(dev|bench|e2e|tests|scripts)/'),
    forbidImports('contract', '^contract/', '^(app|server)/'),
    forbidImports('server', '^server/', '^app/'),
    forbidImports('app', '^app/', '^server/'),
    forbidImports('features', '^app/features/', '^app/screens/'),
    forbidImports('data', '^app/data/', '^app/(?!data/)'),
    forbidImports('platform', '^app/platform/', '^app/(screens|features|navigation|components)/'),
    forbidImports(
      'primitives',
      '^app/(components|design|i18n)/',
      '^(app/(screens|features|data|navigation)|contract)/',
    ),
  ],
  options: {
    exclude: { path: 'node_modules|^dev/public|\\.cache' },
    enhancedResolveOptions: { extensions: ['.ts', '.tsx', '.js', '.json'] },
  },
};
