const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'react-error-boundary',
  'd3-',
  'internmap',
  'katex/dist/fonts',
];

const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(assets|content)/(.*)$': '<rootDir>/$1/$2',
    // The source, which is what Metro takes: Babel cannot find the worklets in the CommonJS build.
    '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
  },
  // d3 ships as .mjs, which Jest's default pattern leaves out.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`, '/@react-native/babel-preset/'],
};

const createPlatformProject = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/(app|src/(Components|hooks|services|stores|theme))/**/*.test.js?(x)'],
  setupFiles: ['<rootDir>/dev/testing/phoneSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/configureTestingLibrary.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
});

export default {
  // With a cold cache, the first test of a screen waits for React Native to be transpiled.
  testTimeout: 180_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      // Looking a global up through Jest's sandbox doubles the time that the engine's tests take.
      sandboxInjectedGlobals: ['Array', 'BigInt', 'Map', 'Math', 'Number', 'Object', 'String', 'Symbol'],
      transform: { '\\.m?js$': 'babel-jest' },
      testMatch: ['<rootDir>/(src/engine|src/presentation|content|plugins|dev)/**/*.test.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
