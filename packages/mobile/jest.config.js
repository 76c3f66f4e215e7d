const UNTRANSPILED_PACKAGES = [
  'react-native',
  'react-native-.+?',
  '@react-native.*?',
  '@react-navigation',
  '@gorhom',
  'lucide-react-native',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    testMatch,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-worklets/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    ],
  };
}

module.exports = {
  // The first test of a run also transpiles React Native's lazy imports.
  testTimeout: 240_000,
  // On a cold cache, every worker transpiles the same modules.
  maxWorkers: 1,
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/src/native/**/*.test.{ts,tsx}']),
  ],
};
