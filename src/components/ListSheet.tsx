import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SheetModal} from './internal/SheetModal';
import type {SheetControlProps} from './internal/sheetTypes';
import {SearchField, type SearchFieldProps} from './SearchField';
import {Text} from './Text';

interface ListSheetProps<Item> extends SheetControlProps {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  search?: SearchFieldProps;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  onEndReached?: () => void;
}

/** A full-height sheet with a virtualised list under an optional search field. */
export function ListSheet<Item>({
  items,
  getKey,
  renderItem,
  search,
  header,
  empty,
  onEndReached,
  ...sheet
}: ListSheetProps<Item>): ReactElement {
  const {t} = useTranslation();
  return (
    <SheetModal<Item>
      list={{
        data: items,
        keyExtractor: getKey,
        renderItem: ({item}) => renderItem(item),
        ListEmptyComponent: empty ?? (
          <Text tone="secondary" className="py-10 text-center">
            {t('kit.nothingFound')}
          </Text>
        ),
        onEndReached,
      }}
      {...sheet}>
      {search && <SearchField {...search} />}
      {header}
    </SheetModal>
  );
}
