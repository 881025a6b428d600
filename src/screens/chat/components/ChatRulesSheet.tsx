import {useNavigation} from '@react-navigation/native';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useOpenLegalPage} from '../../../hooks/useOpenLegalPage';
import {useClientConfig} from '../../../hooks/useSystem';

export function ChatRulesSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openLegalPage = useOpenLegalPage();
  const config = useClientConfig().data;

  function openBlockedUsers(): void {
    onClose();
    navigation.navigate('BlockedUsers');
  }

  return (
    <Sheet isOpen={isOpen} title={t('chat.rules.title')} onClose={onClose}>
      <Text>{t('chat.rules.summary')}</Text>
      <Text variant="small" tone="secondary">
        {t('chat.rules.howToReport')}
      </Text>
      <ListGroup>
        <ListRow
          icon={DocumentText}
          title={t('chat.rules.fullRules')}
          onPress={() => openLegalPage('rules')}
        />
        <ListRow
          icon={UserRemove}
          title={t('moderation.blockedUsers.title')}
          onPress={openBlockedUsers}
        />
      </ListGroup>
      {config && (
        <Text selectable variant="small" tone="secondary">
          {t('chat.rules.operator', {
            name: config.operatorName,
            contact: config.operatorContact,
          })}
        </Text>
      )}
    </Sheet>
  );
}
