/** Packages that ship only ES modules or untranspiled source, so Babel must transform them. */
const TRANSFORMED_PACKAGES = [
  '(@?react-native|@?expo|standard-navigation)[^/]*',
  '@bwip-js',
  '@exodus',
  '@noble',
  '@peculiar',
  '@scure',
  'asn1js',
  'cborg',
  'entities',
  'set-cookie-parser',
  'shlex',
  'whatwg-url-minimum',
  'yaml',
];

const commonOptions = {
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // These two export only an `import` condition, which Jest's CommonJS resolver does not match.
    '^@bwip-js/react-native$': '<rootDir>/node_modules/@bwip-js/react-native/dist/bwip-js-rn.mjs',
    '^cborg$': '<rootDir>/node_modules/cborg/cborg.js',
  },
  modulePathIgnorePatterns: ['<rootDir>/(build|dev/dist|dev/package.json)'],
};

/** Screen tests (`.test.tsx`) and adapter tests (`test/services`) run under both phone presets. */
function createPhoneProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.mjs$': 'babel-jest' },
    testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/services/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneTests.ts'],
  };
}

module.exports = {
  // A cold transform cache makes the first screen test of each worker slow.
  testTimeout: 120_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.(mjs|[jt]sx?)$': 'babel-jest' },
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/services/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
