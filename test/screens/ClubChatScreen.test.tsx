import {act, fireEvent, screen} from '@testing-library/react-native';
import {useChatStore} from '../../src/store/chatStore';
import {createId, MESSAGE, USER} from '../fakes/records';
import {createPage, RESPONSES} from '../fakes/responses';
import {advanceTime, renderApp} from './support/renderApp';

const BLOCKED_USER_ID = createId(99);
const CHAT = {...RESPONSES.getClubChat, blockedUserIds: [BLOCKED_USER_ID]};

let socket;
let history;

const getSendFrames = () =>
  socket.sentFrames.filter(frame => frame.type === 'send');
const getShownTexts = () =>
  screen.queryAllByText(/^Text/).map(text => text.props.children);

function storeMessage(text, fields = {}) {
  const sequence = history.length + 1;
  history.unshift({
    ...MESSAGE,
    id: createId(100 + sequence),
    sequence,
    text,
    ...fields,
  });
  return {type: 'message', ...history[0]};
}

function storeSentMessage() {
  const [{text, clientId}] = getSendFrames();
  return storeMessage(text, {senderId: USER.id, clientId});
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
  history = [];
  ({socket} = await renderApp(`clubs/${CHAT.clubId}/chat`, {
    responses: {getClubChat: CHAT, listMessages: () => createPage(...history)},
  }));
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
  await emitFrame(storeMessage('Text 1', {senderId: BLOCKED_USER_ID}));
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
