import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useClub} from '../../hooks/useClubs';
import type {ScreenProps} from '../../navigation/types';
import {ReviewEditor} from './components/ReviewEditor';

export function WriteReviewScreen({
  route,
}: ScreenProps<'WriteReview'>): ReactElement {
  const {t} = useTranslation();
  const clubQuery = useClub(route.params.clubId);
  if (clubQuery.data) {
    return <ReviewEditor club={clubQuery.data} />;
  }
  return (
    <Screen title={t('reviews.write')}>
      <QueryView query={clubQuery}>{() => null}</QueryView>
    </Screen>
  );
}
