const inNode = (name) => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: {
    '\\.ts$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
  },
});

module.exports = {
  testTimeout: 120_000,
  projects: [inNode('unit'), inNode('server'), inNode('build')],
};
