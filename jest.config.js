const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  'nativewind',
  '@mswjs',
  '@open-draft',
  'until-async',
  'rettime',
  'immer',
  'color',
  'pbf',
  'lineclip',
  '@mapbox',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/modules', '<rootDir>/test'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '\\.(css|pmtiles)$': '<rootDir>/test/asset-stub.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      // The CommonJS builds of these two packages crash under Jest.
      '^react-native-draggable-flatlist$':
        '<rootDir>/node_modules/react-native-draggable-flatlist/src',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^msw$': '<rootDir>/node_modules/msw/lib/core/index.js',
      '^msw/node$': '<rootDir>/node_modules/msw/lib/node/index.js',
    },
  };
}

// Without this, jest-expo replaces the global fetch with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  testTimeout: 60_000,
  // Jest kills a worker that takes over 500 ms to exit, and the exit time grows with the heap.
  workerIdleMemoryLimit: '400MB',
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    createProject('android', ['**/src/app/device/**/*.test.{ts,tsx}']),
  ],
};
