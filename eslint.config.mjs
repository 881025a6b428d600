import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEV_AND_TEST = '^(\\.{1,2}/)+(dev|test)/';
const SERVER = '^(@finalka/server|(\\.{1,2}/)+server/)';
const APP = '^(\\.\\./)+(src/|App$)';
const DEVICE_IMPLEMENTATIONS =
  '(/device|^(\\.{1,2}/)*\\.{1,2})/(phone|browser)/';
// The domain runs under Node, Hermes and browsers.
const PLATFORM_MODULES = '^(node:|react)';
const matchAppLayers = layers => `^(\\.\\./)+(${layers.join('|')})/`;

function forbidImports(files, patterns) {
  const message =
    'Imports run one way: screens → hooks → services → domain, and server → domain.';
  const regexes = [DEV_AND_TEST, ...patterns];
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: regexes.map(regex => ({regex, message}))},
      ],
      // no-restricted-imports does not check import().
      'no-restricted-syntax': [
        'error',
        ...regexes.map(regex => ({
          selector: `ImportExpression[source.value=${new RegExp(regex)}]`,
          message,
        })),
      ],
    },
  };
}

const forbidAppImports = (files, layers) =>
  forbidImports(files, [
    SERVER,
    DEVICE_IMPLEMENTATIONS,
    matchAppLayers(layers),
  ]);

export default defineConfig(
  globalIgnores([
    'dist',
    '**/build',
    '.cache',
    'android',
    'ios',
    'test-results',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: {globals: {...globals.node, ...globals.browser}},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**', 'dev/app/**'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    // Metro, Babel, Jest, Tailwind and webpack load their configuration as CommonJS.
    files: ['*.config.js', '**/*.cjs'],
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  forbidImports(['index.js', 'index.web.js'], [SERVER]),
  forbidImports(['App.tsx', 'src/**'], [SERVER, DEVICE_IMPLEMENTATIONS]),
  forbidAppImports(['src/{components,device,providers}/**'], ['screens']),
  forbidAppImports(['src/hooks/**'], ['screens', 'components', 'navigation']),
  forbidAppImports(
    ['src/{services,store,utils,constants}/**'],
    ['screens', 'hooks', 'components', 'navigation'],
  ),
  forbidImports(['domain/**'], [SERVER, APP, PLATFORM_MODULES]),
  forbidImports(['server/**'], [APP]),
);
