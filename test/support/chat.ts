import {createUser} from './factories';
import {openTestSocket} from './testSocket';

/** A player who has favourited the club. */
export async function createChatMember(server, club, columns = {}) {
  const user = await createUser(server, columns);
  const favourite = {
    userId: user.id,
    clubId: club.id,
    createdAt: server.clock.now(),
  };
  await server.sql`insert into favourites ${server.sql(favourite)}`;
  return user;
}

/** Opens a socket and joins the club's chat with no `auth` frame, expecting `joined` unless told otherwise. */
export async function joinChat(
  server,
  club,
  user,
  {expectedFrame = 'joined', allowsReadOnly = undefined} = {},
) {
  const channelId = club.chatChannelId;
  const socket = await openTestSocket(server);
  socket.send({
    type: 'join',
    channelId,
    accessToken: user.getAccessToken(),
    allowsReadOnly,
  });
  const joinResponse = await socket.receive(expectedFrame);
  const sendText = (text, clientId = undefined) =>
    socket.send({type: 'send', channelId, text, clientId});
  return {...socket, joinResponse, sendText};
}

/** Posts `texts` in order as `user`, and returns the stored messages. */
export async function postMessages(server, club, user, texts) {
  const chat = await joinChat(server, club, user);
  const messages = [];
  for (const text of texts) {
    chat.sendText(text);
    messages.push(await chat.receive('message'));
  }
  chat.close();
  return messages;
}
