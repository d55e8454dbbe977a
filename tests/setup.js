const fc = require('fast-check');

fc.configureGlobal({ seed: 20270106, numRuns: 200 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
