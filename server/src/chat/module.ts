import type {chatRoutes} from '@finalka/domain/chat/routes';
import {runTransaction} from '../database/transaction';
import type {ServerModule} from '../serverModule';
import {joinChannel} from './joinChannel';
import {getClubChat, listMessages} from './queries';
import {sendMessage} from './sendMessage';
import {listUnreadChats, markChannelRead} from './unread';

export const chatModule: ServerModule<typeof chatRoutes> = {
  routes: {
    getClubChat: ({sql}, {actor, params}) => getClubChat(sql, actor, params.id),
    listMessages: ({sql}, {actor, params, query}) =>
      listMessages(sql, actor, params.id, query),
    markChannelRead: ({sql}, {actor, params, body}) =>
      markChannelRead(sql, actor.userId, params.id, body.sequence),
    listUnreadChats: ({sql}, {actor, query}) =>
      listUnreadChats(sql, actor.userId, query),
  },
  frames: {
    join: joinChannel,
    leave(_context, connection, {channelId}) {
      connection.unsubscribe(`channel:${channelId}`);
    },
    async send(context, connection, frame) {
      const {userId} = connection.requireCaller();
      const {message, isDuplicate} = await runTransaction(
        context,
        transaction => sendMessage(transaction, userId, frame),
      );
      // A new message reaches a subscribed sender through the bus, in the channel's order.
      if (
        isDuplicate ||
        !connection.isSubscribed(`channel:${frame.channelId}`)
      ) {
        connection.send({type: 'message', ...message});
      }
    },
  },
};
