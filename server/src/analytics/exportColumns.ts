import type {ExportKind} from '@finalka/domain/analytics/exportFileName';
import {toClubTime} from '@finalka/domain/common/clubTime';
import type {Language, LocalizedText} from '@finalka/domain/common/language';
import {escapeUserText, type CsvCell} from './formatCsv';

const YES: LocalizedText = {en: 'Yes', ru: 'Да'};
const STATE_NAMES = {
  registered: {en: 'Registered', ru: 'Есть запись'},
  checked_in: {en: 'Checked in', ru: 'Вход отмечен'},
  no_show: {en: 'No-show', ru: 'Неявка'},
  waiting: {en: 'Waiting list', ru: 'Лист ожидания'},
} satisfies Record<string, LocalizedText>;

export interface ExportRow {
  displayName: string;
  state: keyof typeof STATE_NAMES;
  registeredAt?: string;
  checkedInAt?: string | null;
  tableNumber?: number | null;
  seatNumber?: number | null;
  reentryCount?: number;
  finalTable?: boolean;
  place?: number | null;
  points?: number | null;
}

interface Column {
  /** `{zone}` is the name of the club's time zone. */
  header: LocalizedText;
  getCell(
    row: ExportRow,
    locale: {language: Language; timeZone: string},
  ): CsvCell | undefined;
}

/** `dd.MM.yyyy HH:mm`, which a Russian Excel reads as a date. */
function formatInstant(
  instant: string | null | undefined,
  timeZone: string,
): CsvCell {
  if (!instant) {
    return null;
  }
  const {day, time} = toClubTime(instant, timeZone);
  return `${day.split('-').reverse().join('.')} ${time}`;
}

const PLAYER: Column = {
  header: {en: 'Player', ru: 'Игрок'},
  getCell: row => escapeUserText(row.displayName),
};
const PLACE: Column = {
  header: {en: 'Place', ru: 'Место'},
  getCell: row => row.place,
};
const REENTRIES: Column = {
  header: {en: 'Re-entries', ru: 'Ре-энтри'},
  getCell: row => row.reentryCount,
};

export const EXPORT_COLUMNS: Record<ExportKind, Column[]> = {
  roster: [
    PLAYER,
    {
      header: {en: 'Status', ru: 'Статус'},
      getCell: (row, {language}) => STATE_NAMES[row.state][language],
    },
    {
      header: {en: 'Registered ({zone})', ru: 'Запись ({zone})'},
      getCell: (row, {timeZone}) => formatInstant(row.registeredAt, timeZone),
    },
    {
      header: {en: 'Checked in ({zone})', ru: 'Вход ({zone})'},
      getCell: (row, {timeZone}) => formatInstant(row.checkedInAt, timeZone),
    },
    {header: {en: 'Table', ru: 'Стол'}, getCell: row => row.tableNumber},
    {
      header: {en: 'Seat', ru: 'Место за столом'},
      getCell: row => row.seatNumber,
    },
    REENTRIES,
    PLACE,
  ],
  results: [
    PLACE,
    PLAYER,
    {header: {en: 'Points', ru: 'Очки'}, getCell: row => row.points},
    {
      header: {en: 'Final table', ru: 'Финальный стол'},
      getCell: (row, {language}) => (row.finalTable ? YES[language] : null),
    },
    REENTRIES,
  ],
};
