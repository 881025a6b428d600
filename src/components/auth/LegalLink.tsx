import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenLegalPage} from '../../hooks/useOpenLegalPage';
import {Button} from '../Button';

interface LegalLinkProps {
  page: 'rules' | 'privacy' | 'consent';
  variant: 'text' | 'plain';
  className?: string;
}

export function LegalLink({page, ...button}: LegalLinkProps): ReactElement {
  const {t} = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <Button
      role="link"
      label={t(`auth.legal.${page}`)}
      size="small"
      onPress={() => openLegalPage(page)}
      {...button}
    />
  );
}
