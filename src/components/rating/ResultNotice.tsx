import {MIN_RATED_PLAYER_COUNT} from '@finalka/domain/rating/points';
import type {ResultSummary} from '@finalka/domain/results/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../Notice';

/** Says when results were voided or corrected, or award no points. */
export function ResultNotice({
  summary,
}: {
  summary: ResultSummary;
}): ReactElement {
  const {t} = useTranslation();
  const reason =
    summary.reason === null
      ? t('results.reasonErased')
      : t('results.reason', {reason: summary.reason});
  if (summary.voidedAt) {
    return (
      <Notice tone="warning" title={t('results.voided')} message={reason} />
    );
  }
  return (
    <>
      {summary.correctedAt !== null && (
        <Notice title={t('results.corrected')} message={reason} />
      )}
      {summary.playerCount < MIN_RATED_PLAYER_COUNT && (
        <Notice
          tone="neutral"
          message={t('results.unrated', {min: MIN_RATED_PLAYER_COUNT})}
        />
      )}
    </>
  );
}
