const shared = {
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  // A global is slow to look up in Jest's sandbox, and the rules' geometry uses this one most.
  sandboxInjectedGlobals: ['Math'],
  setupFilesAfterEnv: ['<rootDir>/tests/setup.js'],
  moduleNameMapper: {
    '^@/assets/(.*)$': '<rootDir>/assets/$1',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
};

module.exports = {
  // Jest's own choice leaves one of two cores idle.
  maxWorkers: 2,
  projects: [
    { ...shared, preset: 'jest-expo/ios', testMatch: ['**/*.test.ts?(x)'] },
    // Tests that render run as each phone.
    { ...shared, preset: 'jest-expo/android', testMatch: ['**/*.test.tsx'] },
  ],
};
