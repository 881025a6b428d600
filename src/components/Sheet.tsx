import type {ReactElement} from 'react';
import {SheetModal} from './internal/SheetModal';
import type {SheetPanelProps} from './internal/sheetTypes';

/** A bottom sheet as tall as its content, which scrolls when it exceeds the window. */
export function Sheet(
  props: Omit<SheetPanelProps<never>, 'list'>,
): ReactElement {
  return <SheetModal {...props} />;
}
