import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Refresh2 from 'iconsax-react-nativejs/dist/esm/Refresh2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import {IconButton} from './IconButton';
import {ListGroup} from './ListGroup';
import {ListRow} from './ListRow';

interface ErrorStateProps {
  title?: string;
  message: string;
  isCompact?: boolean;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message,
  isCompact,
  onRetry,
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  const heading = {icon: Danger, title: title ?? t('kit.loadFailed')};
  const retryAction = {label: t('kit.retry'), onPress: () => onRetry()};
  return isCompact ? (
    <ListGroup>
      <ListRow
        {...heading}
        subtitle={message}
        action={
          <IconButton icon={Refresh2} iconVariant="Linear" {...retryAction} />
        }
      />
    </ListGroup>
  ) : (
    <EmptyState {...heading} tone="error" hint={message} action={retryAction} />
  );
}

/** Has no retry button, because a paused query resumes when the connection returns. */
export function OfflineState({isCompact}: {isCompact?: boolean}): ReactElement {
  const {t} = useTranslation();
  const heading = {icon: CloudCross, title: t('kit.noConnection')};
  return isCompact ? (
    <ListGroup>
      <ListRow {...heading} subtitle={t('kit.noConnectionHint')} />
    </ListGroup>
  ) : (
    <EmptyState {...heading} tone="warning" hint={t('kit.noConnectionHint')} />
  );
}
