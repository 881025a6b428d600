import {THEME_COLORS} from './theme';

const HUES = ['lime', 'violet', 'success', 'warning', 'error'];
const BACKGROUNDS = ['page', 'surface', 'raised', 'well'];
const TEXT_TOKENS = ['primary', 'secondary', ...HUES.map(hue => `${hue}-text`)];

const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap(text =>
    BACKGROUNDS.map(background => [text, background]),
  ),
  ...HUES.map(hue => [`${hue}-text`, `${hue}-soft`]),
  ...HUES.map(hue => ['secondary', `${hue}-soft`]),
  ...[...HUES, 'lavender', 'gold', 'silver', 'bronze', 'sky'].map(accent => [
    'on-accent',
    accent,
  ]),
  ['on-inverse', 'inverse'],
];

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(channel => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['light', 'dark'])(
  '%s text has a contrast of at least 4.5',
  scheme => {
    const failingPairs = TOKEN_PAIRS.filter(
      pair => getContrast(pair.map(token => THEME_COLORS[scheme][token])) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  },
);
