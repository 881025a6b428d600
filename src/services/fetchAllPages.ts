import {MAX_PAGE_SIZE} from '@finalka/domain/common/limits';
import type {Page, PageQuery} from '@finalka/domain/common/schemas';

export async function fetchAllPages<Item>(
  fetchPage: (query: PageQuery) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({cursor, limit: MAX_PAGE_SIZE});
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
