import type {BoardSeat} from '@finalka/domain/live/schemas';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {BoardText} from './BoardText';

const PAGE_INTERVAL_MS = 8000;
const SIDEBAR_WIDTH = 780;
// Ten seats fit in a full-height card at the large size, and in a half-height card at the compact one.
const TEXT_SIZES = {
  large: {size: 44, lineHeight: 60},
  medium: {size: 30, lineHeight: 56},
  compact: {size: 28, lineHeight: 35},
};

interface BoardSeatsProps {
  /** In order of table, then seat. */
  seats: BoardSeat[];
  maxColumnCount: number;
  maxRowCount?: number;
  isSidebar?: boolean;
}

interface TableCardProps {
  tableNumber: number;
  seats: BoardSeat[];
  /** The fullest table's, so that the rows of all tables line up. */
  maxSeatCount: number;
  textSize: keyof typeof TEXT_SIZES;
}

function TableCard({
  tableNumber,
  seats,
  maxSeatCount,
  textSize,
}: TableCardProps): ReactElement {
  const {t} = useTranslation();
  const title = t('live.board.table', {tableNumber});
  const font = TEXT_SIZES[textSize];
  return (
    <View
      role="group"
      aria-label={title}
      className="flex-1 rounded-3xl border border-white/10 bg-surface/80 px-[24px] py-[12px]">
      <BoardText tone="lime" {...font}>
        {title}
      </BoardText>
      <View className="flex-1">
        {seats.map(({seatNumber, displayName}) => (
          <View
            key={seatNumber}
            className="max-h-[84px] flex-row items-center"
            style={{height: `${100 / maxSeatCount}%`}}>
            <View style={{width: font.size * 1.6}}>
              <BoardText variant="body" tone="secondary" {...font}>
                {String(seatNumber)}
              </BoardText>
            </View>
            <BoardText variant="bodyStrong" className="flex-1" {...font}>
              {displayName}
            </BoardText>
          </View>
        ))}
      </View>
    </View>
  );
}

function useRotatingPageIndex(pageCount: number): number {
  const [tickCount, setTickCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setTickCount(count => count + 1),
      PAGE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return tickCount % pageCount;
}

function getTextSize(
  tableCount: number,
  maxColumnCount: number,
): TableCardProps['textSize'] {
  if (tableCount > maxColumnCount) {
    return 'compact';
  }
  return tableCount <= Math.ceil(maxColumnCount / 2) ? 'large' : 'medium';
}

/** Shows the tables in a grid, page after page when they do not all fit. */
export function BoardSeats({
  seats,
  maxColumnCount,
  maxRowCount = 1,
  isSidebar = false,
}: BoardSeatsProps): ReactElement {
  const tableNumbers = [...new Set(seats.map(seat => seat.tableNumber))];
  const listSeats = (tableNumber: number): BoardSeat[] =>
    seats.filter(seat => seat.tableNumber === tableNumber);
  const maxSeatCount = Math.max(
    ...tableNumbers.map(tableNumber => listSeats(tableNumber).length),
  );
  const columnCount = Math.min(maxColumnCount, tableNumbers.length);
  const rowCount = Math.min(
    maxRowCount,
    Math.ceil(tableNumbers.length / columnCount),
  );
  const pageSize = columnCount * rowCount;
  const pageCount = Math.ceil(tableNumbers.length / pageSize);
  const pageIndex = useRotatingPageIndex(pageCount);

  return (
    <View
      className="gap-[8px]"
      style={isSidebar ? {width: SIDEBAR_WIDTH} : {flex: 1}}>
      <View className="-m-[8px] flex-1 flex-row flex-wrap">
        {tableNumbers
          .slice(pageIndex * pageSize, (pageIndex + 1) * pageSize)
          .map(tableNumber => (
            <View
              key={tableNumber}
              className="p-[8px]"
              style={{
                width: `${100 / columnCount}%`,
                height: `${100 / rowCount}%`,
              }}>
              <TableCard
                tableNumber={tableNumber}
                seats={listSeats(tableNumber)}
                maxSeatCount={maxSeatCount}
                textSize={getTextSize(tableNumbers.length, maxColumnCount)}
              />
            </View>
          ))}
      </View>
      {pageCount > 1 && (
        <View aria-hidden className="flex-row gap-[8px] px-[24px]">
          {Array.from({length: pageCount}, (_item, index) => (
            <View
              key={index}
              className={twMerge(
                'h-[6px] flex-1 rounded-full',
                index === pageIndex ? 'bg-lime' : 'bg-white/20',
              )}
            />
          ))}
        </View>
      )}
    </View>
  );
}
