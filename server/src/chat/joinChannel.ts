import {ApiError} from '@finalka/domain/api/errors';
import type {ClientFrame} from '@finalka/domain/socket/frames';
import type {ServerContext} from '../context';
import {authenticateConnection} from '../socket/authenticate';
import type {Topic} from '../socket/bus';
import type {SocketConnection} from '../socket/connection';
import {getChatAccess} from './chatAccess';

type JoinFrame = Extract<ClientFrame, {type: 'join'}>;

function sendRefused(
  connection: SocketConnection,
  channelId: string,
  error: ApiError,
): void {
  connection.send({
    type: 'refused',
    channelId,
    ...error.toBody(connection.language),
  });
}

/** Answers with `joined` or `refused`, now and again whenever the user's rights in the club change. */
async function applyChatAccess(
  context: ServerContext,
  connection: SocketConnection,
  frame: JoinFrame,
): Promise<void> {
  const {channelId, allowsReadOnly} = frame;
  const topic: Topic = `channel:${channelId}`;
  const {clubId, errorCode} = await getChatAccess(
    context,
    connection.requireCaller().userId,
    channelId,
  );

  if (clubId && (!errorCode || allowsReadOnly)) {
    connection.subscribe(topic, async change => {
      if (!change.clubId || change.clubId === clubId) {
        await applyChatAccess(context, connection, frame);
      }
    });
  } else {
    connection.unsubscribe(topic);
  }

  if (errorCode) {
    sendRefused(connection, channelId, new ApiError(errorCode));
  } else {
    connection.send({type: 'joined', channelId});
  }
}

export async function joinChannel(
  context: ServerContext,
  connection: SocketConnection,
  frame: JoinFrame,
): Promise<void> {
  try {
    if (frame.accessToken !== undefined) {
      await authenticateConnection(context, connection, frame.accessToken);
    }
    await applyChatAccess(context, connection, frame);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    sendRefused(connection, frame.channelId, error);
  }
}
