import type {ReactElement, ReactNode} from 'react';
import type {FlatListProps} from 'react-native';

export const SHEET_ANIMATION_MS = 220;

export interface SheetControlProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

export interface SheetPanelProps<Item> extends SheetControlProps {
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  /** Makes the sheet full height, with `children` pinned above a virtualised list. */
  list?: Pick<
    FlatListProps<Item>,
    | 'data'
    | 'renderItem'
    | 'keyExtractor'
    | 'ListEmptyComponent'
    | 'onEndReached'
  >;
  children?: ReactNode;
}

export type SheetPanelComponent = <Item>(
  props: SheetPanelProps<Item>,
) => ReactElement;
