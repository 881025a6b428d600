import fc from 'fast-check';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ADMIN_DATABASE_URL} from '../../../dev/database/admin';
import {connectDatabase} from './connect';

const sql = connectDatabase(ADMIN_DATABASE_URL, 1);
after(() => sql.end());

test('returns an instant as the ISO 8601 text of its Date', async () => {
  const instants = fc.date({
    min: new Date('1900-01-01'),
    max: new Date('9999-12-31'),
    noInvalidDate: true,
  });
  const shortFractions = ['00', '00.5', '00.25'].map(seconds => [
    new Date(`2027-01-08T19:00:${seconds}Z`),
  ]);
  await fc.assert(
    fc.asyncProperty(instants, async instant => {
      const [row] = await sql`select ${instant}::timestamptz as instant`;
      assert.equal(row.instant, instant.toISOString());
    }),
    {seed: 1, examples: shortFractions},
  );
});
