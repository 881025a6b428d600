// These packages publish ES modules, JSX or Flow.
const UNCOMPILED_PACKAGES = [
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'iconsax-react-nativejs',
  'kdbush',
  'nativewind',
  'react-native',
  'standard-navigation',
  'supercluster',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/{src,test/screens}/**/*.test.{ts,tsx}'],
  cacheDirectory: '<rootDir>/.cache/jest',
  resolver: '<rootDir>/test/jest/resolver.cjs',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  transform: {'\\.css$': '<rootDir>/test/jest/cssTransformer.cjs'},
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
  // React Native loads its modules lazily, so a cold cache compiles them inside the first test.
  testTimeout: 60_000,
};
