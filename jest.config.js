const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
  'geokdbush',
  'tinyqueue',
  'flatqueue',
  'cheap-ruler',
];

const commonOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createAppProject(platform, testPatterns) {
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}/**/*.test.{ts,tsx}`),
    transform: {
      '/node_modules/.+\\.(mjs|[jt]sx?)$': [
        'babel-jest',
        { caller: { ...caller, isNodeModule: true } },
      ],
      '\\.[jt]sx?$': ['babel-jest', { caller }],
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // A single worker's heap would otherwise pass 2 GB.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createAppProject('ios', ['src', 'dev', 'test']),
    createAppProject('android', ['src/adapters', 'test/acceptance']),
    {
      ...commonOptions,
      displayName: 'server',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/server/**/*.test.ts'],
      transform: { '\\.(mjs|[jt]s)$': 'babel-jest' },
    },
  ],
};
