import type {TFunction} from 'i18next';
import type {BuyInRange} from '../../../store/scheduleFilterStore';
import {formatInteger, formatRoubles} from '../../../utils/format';

export function formatBuyInMaximum(t: TFunction, buyInMax: number): string {
  return buyInMax === 0
    ? t('tournaments.noBuyIn')
    : t('tournaments.filters.upToAmount', {amount: formatRoubles(buyInMax)});
}

export function formatBuyInRange(
  t: TFunction,
  {buyInMin, buyInMax}: BuyInRange,
): string | null {
  if (buyInMin === undefined) {
    return buyInMax === undefined ? null : formatBuyInMaximum(t, buyInMax);
  }
  return buyInMax === undefined
    ? t('tournaments.filters.fromAmount', {amount: formatRoubles(buyInMin)})
    : `${formatInteger(buyInMin)}–${formatRoubles(buyInMax)}`;
}
