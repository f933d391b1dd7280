// A time zone with daylight saving, so that the calendar tests cross a clock change.
process.env.TZ = 'America/New_York';

const createNodeProject = (name) => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: {
    '\\.ts$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
  },
});

const createNativeProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/*.test.ts'],
  setupFiles: ['<rootDir>/test/native/support/module-mocks.ts'],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'jest', platform },
        plugins: [require.resolve('./test/native/support/require-context-plugin.js')],
      },
    ],
  },
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    ...['unit', 'server', 'build'].map(createNodeProject),
    ...['ios', 'android'].map(createNativeProject),
  ],
};
