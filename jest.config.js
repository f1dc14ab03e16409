// These packages publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'firebase',
  '@firebase',
  '@shopify/flash-list',
  'standard-navigation',
];

function createNodeProject(displayName, directory) {
  return {
    displayName,
    testEnvironment: 'node',
    setupFiles: ['<rootDir>/test/support/environment.ts'],
    testMatch: [`<rootDir>/test/${directory}/**/*.test.ts`],
    transform: { '\\.tsx?$': 'babel-jest' },
  };
}

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeSetup.ts'],
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    createNodeProject('pure', 'unit'),
    createNodeProject('emulator', 'emulator'),
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
