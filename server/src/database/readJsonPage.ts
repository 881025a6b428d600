import type {SqlFragment} from './connect';
import {buildPage} from './pagination';

const PAGE_START = Buffer.from('{"items":[');
const ITEM_SEPARATOR = Buffer.from(',');

/** An encoded `Page<Item>`, from a query whose only column is each item's JSON. The items are copied, not decoded. */
export async function readJsonPage<Item>(
  query: SqlFragment,
  limit: number,
  getSortKey: (item: Item) => unknown,
): Promise<Buffer> {
  const rows = (await query.raw()).map(([itemJson]) => itemJson as Buffer);
  const {items, nextCursor} = buildPage(rows, limit, itemJson =>
    getSortKey(JSON.parse(itemJson.toString())),
  );
  const chunks: Buffer[] = [PAGE_START];
  for (const [index, itemJson] of items.entries()) {
    if (index > 0) {
      chunks.push(ITEM_SEPARATOR);
    }
    chunks.push(itemJson);
  }
  chunks.push(Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`));
  return Buffer.concat(chunks);
}
