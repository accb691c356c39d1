const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeMocks.js'],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test that renders the app also compiles it.
  testTimeout: 120_000,
  // A worker otherwise grows to over 1 GB, and can then overrun the 500 ms that Jest gives it to exit.
  workerIdleMemoryLimit: '300MB',
};
