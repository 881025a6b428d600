import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={Danger}
      tone="error"
      title={title ?? t('kit.loadFailed')}
      hint={message}
      action={{label: t('kit.retry'), onPress: () => onRetry()}}
    />
  );
}

/** Has no retry button, because a paused query resumes when the connection returns. */
export function OfflineState(): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={CloudCross}
      tone="warning"
      title={t('kit.noConnection')}
      hint={t('kit.noConnectionHint')}
    />
  );
}
