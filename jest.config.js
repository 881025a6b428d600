// These packages need Babel for Flow or for worklets.
const BABEL_PACKAGES = ['@gorhom', '@react-native', 'react-native'];

// These publish ES modules, JSX or TypeScript, which esbuild compiles many times faster.
const ESBUILD_PACKAGES = [
  '@react-navigation',
  '@shopify/flash-list',
  'iconsax-react-nativejs',
  'kdbush',
  'react-native-[^/]+',
  'standard-navigation',
  'supercluster',
];

function createProject(platform, testPattern) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: [`<rootDir>/${testPattern}`],
    cacheDirectory: '<rootDir>/.cache/jest',
    resolver: '<rootDir>/test/jest/resolver.cjs',
    setupFiles: [
      '<rootDir>/test/jest/restrictToHermes.cjs',
      'react-native-gesture-handler/jestSetup.js',
    ],
    transform: {
      '\\.css$': '<rootDir>/test/jest/cssTransformer.cjs',
      [`node_modules/(${ESBUILD_PACKAGES.join('|')})/.+\\.(js|tsx?)$`]:
        '<rootDir>/test/jest/esbuildTransformer.cjs',
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${[...BABEL_PACKAGES, ...ESBUILD_PACKAGES].join('|')})/)`,
      'node_modules/react-native/Libraries/Renderer/implementations/',
    ],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/jest/compileTailwind.cjs',
  projects: [
    createProject('ios', '{src,test/screens}/**/*.test.{ts,tsx}'),
    createProject('android', 'test/screens/{allScreens,navigation}.test.tsx'),
  ],
  // The default leaves one core free, which is half of a small CI machine.
  maxWorkers: '100%',
  // React Native loads its modules lazily, so a cold cache compiles them inside the first test.
  testTimeout: 180_000,
};
