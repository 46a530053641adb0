module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Metro implements import() itself; Jest needs it compiled to require().
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
