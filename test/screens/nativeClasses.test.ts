import {readdirSync, readFileSync} from 'node:fs';
import {compileNativeStyles} from './support/compileNativeStyles';

const STRING_LITERAL = /(lassName=)?(['"])(.*?)\2/g;
// Browser-only code, and React Native style values that are also class names.
const EXCLUDED_PATHS = /^device\/browser\/|^components\/internal\/styles\.ts$/;
const {rules} = compileNativeStyles();

/** Tailwind also takes words such as 'table' or 'fixed' for classes, so a string counts only on better evidence. */
function listClassNames(source: string) {
  return [...source.matchAll(STRING_LITERAL)].flatMap(
    ([, classNameProp, , text]) => {
      const words = text.split(' ').filter(Boolean);
      return classNameProp ||
        words.some(word => word.includes('-') && word in rules)
        ? words
        : [];
    },
  );
}

const usedClassNames = [
  ...new Set(
    readdirSync('src', {recursive: true})
      .filter(
        path => /(?<!\.test)\.tsx?$/.test(path) && !EXCLUDED_PATHS.test(path),
      )
      .flatMap(path => listClassNames(readFileSync(`src/${path}`, 'utf8'))),
  ),
];

test('the search finds classes in props and in variant tables', () => {
  expect(usedClassNames).toEqual(
    expect.arrayContaining(['flex-1', 'bg-error-soft']),
  );
});

test('every class compiles to a native style, with no property dropped', () => {
  expect(
    usedClassNames.filter(name => !rules[name] || rules[name].warnings?.length),
  ).toEqual([]);
});

test('no class sets a CSS variable, which remounts a component that gains it', () => {
  expect(usedClassNames.filter(name => rules[name]?.variables)).toEqual([]);
});
