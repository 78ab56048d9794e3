const { availableParallelism } = require('node:os');

// Far from the school's zone, and with daylight saving time, so that a date read in the phone's zone fails a test.
process.env.TZ = 'America/Los_Angeles';

const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'marked',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/jest/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // Tests run on fake timers. The timeout only has to cover the compilation of lazily loaded modules on a cold cache.
  testTimeout: 120_000,
  // The default leaves one core idle, which doubles the run time on two cores.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    createProject('ios', ['<rootDir>/src/**/*.test.{ts,tsx}']),
    // The other .test.ts files cover logic that is the same on both platforms.
    createProject('android', ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/services/native/*.test.ts']),
  ],
};
