const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const scriptPattern = '\\.[jt]sx?$';
  const [transformer, babelOptions] = preset.transform[scriptPattern];
  return {
    ...preset,
    transform: {
      ...preset.transform,
      [scriptPattern]: [transformer, { ...babelOptions, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
    resolver: 'react-native-worklets/jest/resolver.js',
    testEnvironment: '<rootDir>/testing/ServerEnvironment.mjs',
    setupFiles: [...preset.setupFiles, '<rootDir>/testing/nativeMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/testing/testHooks.js'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
};
