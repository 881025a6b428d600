import type {TFunction} from 'i18next';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip, ChipRow} from '../../../components/Chip';
import {CitySheet} from '../../../components/shared/CitySheet';
import {Sheet} from '../../../components/Sheet';
import {
  setScheduleFilters,
  useScheduleFilterStore,
  type DayRange,
  type ScheduleFilters,
} from '../../../store/scheduleFilterStore';
import {formatDay} from '../../../utils/format';
import {loadLazily} from '../../../utils/loadLazily';
import {DayFilter} from './DayFilter';
import {formatBuyInRange} from './formatBuyInRange';

// Its validation needs zod, which the first screen does not load.
const BuyInFilter = loadLazily(
  async () =>
    (await import(/* webpackChunkName: "sheet" */ './BuyInFilter')).BuyInFilter,
);

/** "9 Jan", "9–10 Jan" or "31 Jan – 1 Feb". */
function formatClosedRange(from: string, to: string): string {
  const last = formatDay(to, 'short');
  if (from === to) {
    return last;
  }
  const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
  return isSameMonth
    ? `${new Date(from).getUTCDate()}–${last}`
    : `${formatDay(from, 'short')} – ${last}`;
}

function formatDayRange(t: TFunction, {from, to}: DayRange): string | null {
  if (from && to) {
    return formatClosedRange(from, to);
  }
  if (from) {
    return t('tournaments.filters.fromDay', {day: formatDay(from, 'short')});
  }
  return to
    ? t('tournaments.filters.untilDay', {day: formatDay(to, 'short')})
    : null;
}

export function ScheduleFilterBar({today}: {today: string}): ReactElement {
  const {t} = useTranslation();
  const {city, days, buyIn} = useScheduleFilterStore();
  const [openFilter, setOpenFilter] = useState<keyof ScheduleFilters | null>(
    null,
  );
  const daysLabel = formatDayRange(t, days);
  const buyInLabel = formatBuyInRange(t, buyIn);

  function closeSheet(): void {
    setOpenFilter(null);
  }

  function applyFilters(filters: Partial<ScheduleFilters>): void {
    setScheduleFilters(filters);
    closeSheet();
  }

  return (
    <View>
      <ChipRow>
        <Chip
          icon={city ? Location : undefined}
          label={city?.name ?? t('common.city.title')}
          isSelected={city !== null}
          hasDropdown
          onPress={() => setOpenFilter('city')}
        />
        <Chip
          label={daysLabel ?? t('tournaments.filters.dates')}
          isSelected={daysLabel !== null}
          hasDropdown
          onPress={() => setOpenFilter('days')}
        />
        <Chip
          label={buyInLabel ?? t('tournaments.buyIn')}
          isSelected={buyInLabel !== null}
          hasDropdown
          onPress={() => setOpenFilter('buyIn')}
        />
      </ChipRow>
      <CitySheet
        isOpen={openFilter === 'city'}
        selectedCityId={city?.id}
        onSelect={({id, name, timeZone}) =>
          setScheduleFilters({city: {id, name, timeZone}})
        }
        onClear={() => setScheduleFilters({city: null})}
        onClose={closeSheet}
      />
      <Sheet
        isOpen={openFilter === 'days'}
        title={t('tournaments.filters.dates')}
        onClose={closeSheet}>
        <DayFilter
          initialRange={days}
          today={today}
          onApply={range => applyFilters({days: range})}
        />
      </Sheet>
      <Sheet
        isOpen={openFilter === 'buyIn'}
        title={t('tournaments.buyIn')}
        onClose={closeSheet}>
        <BuyInFilter
          initialRange={buyIn}
          onApply={range => applyFilters({buyIn: range})}
        />
      </Sheet>
    </View>
  );
}
