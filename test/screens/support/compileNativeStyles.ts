import {readFileSync} from 'node:fs';
import {cssToReactNativeRuntime} from 'react-native-css-interop/css-to-rn';

/** Compiles the output of test/jest/compileTailwind.cjs with the options that Metro uses. */
export function compileNativeStyles() {
  return cssToReactNativeRuntime(readFileSync('.cache/phone.css'), {
    inlineRem: 16,
    ignorePropertyWarningRegex: ['^--tw-'],
  });
}
