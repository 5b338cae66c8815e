// Name prefixes of the packages that publish ES modules, JSX or TypeScript.
const untranspiledPackagePrefixes = [
  '@react-native',
  '@react-navigation',
  '@rneui',
  '@shopify',
  '@dr.pogodin',
  'react-native',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/test/environment/AppEnvironment.js',
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|dist)/'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/environment/libraryMocks.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/environment/setup.ts'],
  transform: {
    // Metro compiles `import()` itself, so the app's Babel preset does not.
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      {plugins: ['@babel/plugin-transform-dynamic-import']},
    ],
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${untranspiledPackagePrefixes.join('|')})`,
  ],
  // The heap grows with each test file. This also selects a worker process on
  // a 2-core machine, where Jest would otherwise run every file in band.
  workerIdleMemoryLimit: '1GB',
  // With a cold cache, the first render also transforms lazily loaded modules.
  testTimeout: 180_000,
};
