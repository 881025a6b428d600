import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button';

/** Pages a list that sits inside a scroll view, where it cannot be virtualised. */
export function NextPageButton({
  query,
}: {
  query: UseInfiniteQueryResult;
}): ReactElement | null {
  const {t} = useTranslation();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      variant="tonal"
      label={t(query.isFetchNextPageError ? 'kit.retry' : 'clubs.showMore')}
      isLoading={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}
