const {LAYOUT, THEME_COLORS} = require('./src/constants/theme');
const {toCssVariables} = require('./src/utils/toCssVariables');

const tokenColors = Object.fromEntries(
  Object.keys(THEME_COLORS.light).map(token => [
    token,
    `rgb(var(--color-${token}) / <alpha-value>)`,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}']},
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: {
    // react-native-web has its own reset.
    preflight: false,
    // These set a CSS variable in every colour class, which costs a context provider on phones.
    backgroundOpacity: false,
    borderOpacity: false,
    textOpacity: false,
  },
  theme: {
    colors: {transparent: 'transparent', ...tokenColors},
    // Each weight is a separate font file, so `font-bold` selects a family.
    fontFamily: {
      normal: ['Onest-Regular', 'sans-serif'],
      semibold: ['Onest-SemiBold', 'sans-serif'],
      bold: ['Onest-Bold', 'sans-serif'],
    },
    fontWeight: {},
    extend: {
      maxWidth: {
        column: `${LAYOUT.columnWidth}px`,
        wide: `${LAYOUT.wideColumnWidth}px`,
      },
    },
  },
  plugins: [
    ({addBase}) =>
      addBase({
        ':root': toCssVariables(THEME_COLORS.light),
        '.dark:root': toCssVariables(THEME_COLORS.dark),
      }),
  ],
};
