function toRgbChannels(hex: string): string {
  return [hex.slice(1, 3), hex.slice(3, 5), hex.slice(5, 7)]
    .map(channel => parseInt(channel, 16))
    .join(' ');
}

/** The variables behind the colour classes, from `#rrggbb` values by token. */
export function toCssVariables(
  colors: Record<string, string>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([token, hex]) => [
      `--color-${token}`,
      toRgbChannels(hex),
    ]),
  );
}
