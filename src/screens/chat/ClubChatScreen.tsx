import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useClubChat} from '../../hooks/useChat';
import type {ScreenProps} from '../../navigation/types';
import {ChatSkeleton} from './components/ChatSkeleton';
import {ChatView} from './components/ChatView';

export function ClubChatScreen({route}: ScreenProps<'ClubChat'>): ReactElement {
  const {t} = useTranslation();
  const chatQuery = useClubChat(route.params.clubId);
  if (chatQuery.data) {
    return <ChatView key={chatQuery.data.channelId} chat={chatQuery.data} />;
  }
  return (
    <Screen title={t('chat.title')} body="fixed">
      <QueryView query={chatQuery} skeleton={<ChatSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
