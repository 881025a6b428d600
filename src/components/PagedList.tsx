import type {InfiniteData, UseInfiniteQueryResult} from '@tanstack/react-query';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice} from './Notice';
import {QueryList, type ListProps, type QueryListProps} from './QueryList';
import {Spinner} from './Spinner';

type PagedQuery<Item> = UseInfiniteQueryResult<
  InfiniteData<{items: readonly Item[]}>
>;

interface PagedListProps<Item> extends ListProps<Item> {
  query: PagedQuery<Item>;
  /** Replaces the items of the loaded pages, for example to leave some out. */
  items?: readonly Item[];
}

function NextPageStatus<Item>({
  query,
}: {
  query: PagedQuery<Item>;
}): ReactElement {
  const {t} = useTranslation();
  if (query.isPaused) {
    return <Notice tone="warning" message={t('kit.noConnectionHint')} />;
  }
  if (query.isError && !query.isFetching) {
    return (
      <Notice
        tone="error"
        message={query.error.message}
        action={{
          label: t('kit.retry'),
          onPress: () => void query.fetchNextPage(),
        }}
      />
    );
  }
  // A spinner that waited off screen would animate for as long as the list is mounted.
  return <View className="h-5">{query.isFetching && <Spinner />}</View>;
}

/** The props with which a `QueryList` loads the next page of `query`. Empty after the last page. */
export function getPagingProps<Item>(
  query: PagedQuery<Item>,
): Pick<QueryListProps<Item>, 'onEndReached' | 'footer'> {
  async function loadNextPage(): Promise<void> {
    // With cancelRefetch off, a call during a refetch only waits for that refetch.
    if (query.isRefetching) {
      await query.fetchNextPage({cancelRefetch: false});
    }
    await query.fetchNextPage({cancelRefetch: false});
  }

  if (!query.hasNextPage) {
    return {};
  }
  return {
    onEndReached: loadNextPage,
    footer: (
      <View className="py-3">
        <NextPageStatus query={query} />
      </View>
    ),
  };
}

/** A `QueryList` that loads the next page of an infinite query as its end comes into view. */
export function PagedList<Item>({
  query,
  items,
  footer,
  ...props
}: PagedListProps<Item>): ReactElement {
  const loadedItems = useMemo(
    () => query.data?.pages.flatMap(page => page.items),
    [query.data],
  );

  return (
    <QueryList
      query={query}
      items={items ?? loadedItems}
      footer={footer}
      {...getPagingProps(query)}
      {...props}
    />
  );
}
