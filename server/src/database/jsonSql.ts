// SQL text that renders a row as JSON. Arguments are expressions written in the source, never request data.

interface JsonField {
  expression: string;
  quote: '"' | '';
}

export function renderText(expression: string): JsonField {
  return {expression: `to_json(${expression})`, quote: ''};
}

export function renderInteger(expression: string): JsonField {
  return {expression, quote: ''};
}

/** For an id or a code, which needs no escaping. Never for text that users type. */
export function renderIdentifier(expression: string): JsonField {
  return {expression, quote: '"'};
}

export function renderInstant(expression: string): JsonField {
  return renderIdentifier(
    `to_char(${expression}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
  );
}

/** No field may be null. This is cheaper than `to_json` of the row, which escapes every key again for each row. */
export function renderObject<Item>(
  fields: Record<keyof Item, JsonField>,
): string {
  const members = Object.entries<JsonField>(fields).map(
    ([name, {expression, quote}]) =>
      `"${name}":${quote}', ${expression}, '${quote}`,
  );
  return `concat('{${members.join(',')}}')`;
}
