import {createPersistedStore} from './createPersistedStore';

/** A message that the server has not confirmed yet. */
export interface OutgoingMessage {
  clientId: string;
  channelId: string;
  text: string;
}

interface ChatState {
  draftsByChannelId: Record<string, string>;
  outbox: OutgoingMessage[];
}

export const useChatStore = createPersistedStore<ChatState>('chat', {
  draftsByChannelId: {},
  outbox: [],
});

export function setDraft(channelId: string, text: string): void {
  useChatStore.setState(({draftsByChannelId}) => ({
    draftsByChannelId: {...draftsByChannelId, [channelId]: text},
  }));
}

export function addToOutbox(message: OutgoingMessage): void {
  useChatStore.setState(({outbox}) => ({outbox: [...outbox, message]}));
}

export function removeFromOutbox(clientId: string): void {
  useChatStore.setState(({outbox}) => ({
    outbox: outbox.filter(message => message.clientId !== clientId),
  }));
}
