/** Reads a number as people type it ("1 500", "55,79"). Blank text gives undefined; other text gives NaN. */
function parseNumber(text: string): number | undefined {
  const compactText = text.replace(/\s/g, '').replace(',', '.');
  if (compactText === '') {
    return undefined;
  }
  return /^-?\d+(\.\d+)?$/.test(compactText) ? Number(compactText) : NaN;
}

/** Reads a whole number with optional digit groups ("1 500", "1,500", "1.500"). */
export function parseInteger(text: string): number | undefined {
  return parseNumber(text.replace(/[.,](?=\d{3}(\D|$))/g, ''));
}
