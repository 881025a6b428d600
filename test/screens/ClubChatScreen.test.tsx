import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {QueryClientProvider} from '@tanstack/react-query';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import i18next from 'i18next';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {ClubChatScreen} from '../../src/screens/chat/ClubChatScreen';
import {createQueryClient} from '../../src/services/queryCache';
import {ServerClientProvider} from '../../src/services/ServerClient';
import {useChatStore} from '../../src/store/chatStore';
import {setSession} from '../../src/store/sessionStore';
import english from '../../translations/en';
import {createFakeSocketClient} from '../fakes/createFakeSocketClient';

const Stack = createNativeStackNavigator();
const INSETS = {top: 0, right: 0, bottom: 0, left: 0};
const CHAT = {
  channelId: 'channel',
  clubId: 'club',
  clubName: 'Fifth Street',
  timeZone: 'Europe/Moscow',
  blockedUserIds: ['blocked'],
};

let socket;
let history;

const getSendFrames = () =>
  socket.sentFrames.filter(frame => frame.type === 'send');
const getShownTexts = () =>
  screen.queryAllByText(/^Text/).map(text => text.props.children);

async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function storeMessage(text, fields = {}) {
  const sequence = history.length + 1;
  history.unshift({
    id: `message-${sequence}`,
    channelId: CHAT.channelId,
    sequence,
    revision: 0,
    clientId: null,
    senderId: 'anna',
    senderName: 'Anna',
    senderPhotoUrl: null,
    state: 'visible',
    sentAt: '2030-03-01T09:00:00.000Z',
    text,
    ...fields,
  });
  return {type: 'message', ...history[0]};
}

function storeSentMessage() {
  const [{text, clientId}] = getSendFrames();
  return storeMessage(text, {senderId: 'me', clientId});
}

async function emitFrame(frame) {
  act(() => socket.emitFrame({channelId: CHAT.channelId, ...frame}));
  await advanceTime();
}

async function setSocketStatus(status) {
  act(() => socket.setStatus(status));
  await advanceTime();
}

async function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', {name: 'Send'}));
  await advanceTime();
}

beforeEach(async () => {
  jest.useFakeTimers();
  i18next.addResourceBundle('en', 'translation', english);
  await i18next.changeLanguage('en');
  setSession({userId: 'me'});
  useChatStore.setState(useChatStore.getInitialState());
  socket = createFakeSocketClient();
  history = [];
  const getResponses = () => ({
    getClubChat: CHAT,
    listMessages: {items: [...history], nextCursor: null},
  });
  const api = {call: async name => getResponses()[name] ?? null};
  render(
    <ServerClientProvider value={{serverUrl: '', api, socket}}>
      <QueryClientProvider client={createQueryClient()}>
        <SafeAreaInsetsContext value={INSETS}>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{headerShown: false}}>
              <Stack.Screen
                name="ClubChat"
                component={ClubChatScreen}
                initialParams={{clubId: CHAT.clubId}}
              />
            </Stack.Navigator>
          </NavigationContainer>
        </SafeAreaInsetsContext>
      </QueryClientProvider>
    </ServerClientProvider>,
  );
  await advanceTime();
  await emitFrame({type: 'joined'});
});

test('a message shows as sending until the server confirms it', async () => {
  await sendText('Text');
  expect(screen.getByLabelText('Sending')).toBeOnTheScreen();
  await emitFrame(storeSentMessage());
  expect(screen.getByLabelText('Sent')).toBeOnTheScreen();
  expect(getShownTexts()).toEqual(['Text']);
});

test('an unconfirmed message fails after 15 seconds, and its retry repeats the client id', async () => {
  await sendText('Text');
  await advanceTime(15_000);
  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));
  const [original, retry] = getSendFrames();
  expect(retry).toEqual(original);
});

test("a rejected message shows the server's reason", async () => {
  await sendText('Text');
  const [{clientId}] = getSendFrames();
  await emitFrame({
    type: 'error',
    code: 'message_rate_limited',
    reason: 'Too many messages',
    clientId,
  });
  expect(screen.getByText('Not sent. Too many messages')).toBeOnTheScreen();
});

test('a message whose confirmation was lost shows once after reconnecting', async () => {
  await sendText('Text');
  storeSentMessage();
  await setSocketStatus('reconnecting');
  await setSocketStatus('open');
  await emitFrame({type: 'joined'});
  expect(getShownTexts()).toEqual(['Text']);
  expect(useChatStore.getState().outbox).toEqual([]);
});

test('a message typed while disconnected is never sent by itself', async () => {
  await setSocketStatus('reconnecting');
  await sendText('Text');
  await setSocketStatus('open');
  await emitFrame({type: 'joined'});
  expect(screen.getByText('Not sent. No connection')).toBeOnTheScreen();
  expect(getSendFrames()).toEqual([]);
});

test('messages missed during a gap appear before those that follow it', async () => {
  await emitFrame(storeMessage('Text 1'));
  await setSocketStatus('reconnecting');
  storeMessage('Text 2');
  await setSocketStatus('open');
  await emitFrame(storeMessage('Text 3'));
  expect(getShownTexts()).toEqual(['Text 1']);
  await emitFrame({type: 'joined'});
  expect(getShownTexts()).toEqual(['Text 1', 'Text 2', 'Text 3']);
});

test("a blocked sender's message is not shown", async () => {
  await emitFrame(storeMessage('Text 1', {senderId: 'blocked'}));
  await emitFrame(storeMessage('Text 2'));
  expect(getShownTexts()).toEqual(['Text 2']);
});

test('a ban replaces the composer and keeps the draft for later', async () => {
  fireEvent.changeText(screen.getByLabelText('Message'), 'Draft');
  await emitFrame({type: 'refused', code: 'posting_banned', reason: 'Banned'});
  expect(screen.queryByLabelText('Message')).toBeNull();
  await emitFrame({type: 'joined'});
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Draft');
});
