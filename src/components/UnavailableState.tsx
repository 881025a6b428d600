import {useNavigation} from '@react-navigation/native';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import SearchStatus from 'iconsax-react-nativejs/dist/esm/SearchStatus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';

const ICONS = {notFound: SearchStatus, forbidden: Lock};

export interface UnavailableStateProps {
  kind: keyof typeof ICONS;
  title?: string;
}

/** Offers a back button instead of a retry, which would get the same response. */
export function UnavailableState({
  kind,
  title,
}: UnavailableStateProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={ICONS[kind]}
      title={title ?? t(`kit.${kind}.title`)}
      hint={t(`kit.${kind}.hint`)}
      action={
        navigation.canGoBack()
          ? {label: t('kit.goBack'), onPress: () => navigation.goBack()}
          : undefined
      }
    />
  );
}
