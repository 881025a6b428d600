import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import MessageQuestion from 'iconsax-react-nativejs/dist/esm/MessageQuestion';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {SectionHeader} from '../../../components/SectionHeader';
import {useOpenLegalPage} from '../../../hooks/useOpenLegalPage';
import {useClientConfig} from '../../../hooks/useSystem';
import {CopyRow} from './CopyRow';

export function ServiceLinks(): ReactElement {
  const {t} = useTranslation();
  const openLegalPage = useOpenLegalPage();
  const config = useClientConfig().data;
  return (
    <>
      <SectionHeader title={t('profile.about')} />
      <ListGroup>
        <ListRow
          role="link"
          icon={DocumentText}
          title={t('auth.legal.rules')}
          onPress={() => openLegalPage('rules')}
        />
        <ListRow
          role="link"
          icon={ShieldTick}
          title={t('auth.legal.privacy')}
          onPress={() => openLegalPage('privacy')}
        />
        {config && (
          <CopyRow
            icon={MessageQuestion}
            title={t('profile.support', {operatorName: config.operatorName})}
            value={config.operatorContact}
          />
        )}
      </ListGroup>
    </>
  );
}
