import type {ReactElement} from 'react';
import type {QueryListProps} from '../../../../components/QueryList';

interface SectionRow {
  key: string;
  content: ReactElement;
}

/** What one tab of the club screen puts into the screen's list. */
export type ClubSection = Omit<
  QueryListProps<SectionRow>,
  'getKey' | 'renderItem'
>;
