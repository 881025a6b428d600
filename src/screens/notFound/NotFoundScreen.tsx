import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {UnavailableState} from '../../components/UnavailableState';

export function NotFoundScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <UnavailableState kind="notFound" />
    </Screen>
  );
}
