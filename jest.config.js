const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@noble',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/tests/phone'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/phone/support/setup.ts'],
    moduleNameMapper: { '\\.css$': '<rootDir>/tests/phone/support/empty-module.ts' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  roots: ['contract', 'server', 'dev', 'tests/node'].map((root) => `<rootDir>/${root}`),
  testMatch: ['**/*.test.ts'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!@noble/)'],
};

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [createPhoneProject('ios'), createPhoneProject('android'), nodeProject],
};
