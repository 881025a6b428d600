export interface CheckResult {
  expectedCount: number;
  problems: string[];
}

/** Compares two multisets by `fields`, so a lost, a repeated and an altered record are all problems. */
export function compareRecords<Field extends string>(
  fields: Field[],
  expectedRecords: Record<NoInfer<Field>, unknown>[],
  actualRecords: Partial<Record<NoInfer<Field>, unknown>>[],
): CheckResult {
  const surplusByKey = new Map<string, number>();
  function countRecord(record: object, increment: number): void {
    const key = JSON.stringify(record, fields);
    surplusByKey.set(key, (surplusByKey.get(key) ?? 0) + increment);
  }
  actualRecords.forEach(record => countRecord(record, 1));
  expectedRecords.forEach(record => countRecord(record, -1));
  return {
    expectedCount: expectedRecords.length,
    problems: [...surplusByKey]
      .filter(([, surplus]) => surplus !== 0)
      .map(
        ([key, surplus]) => `${surplus < 0 ? 'missing' : 'unexpected'} ${key}`,
      ),
  };
}
