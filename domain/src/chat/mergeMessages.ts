import type {ChatMessage} from './schemas';

/**
 * Combines loaded history with messages from the socket, given in any order and with repeats.
 * Returns contiguous sequences, oldest first: messages after a gap are omitted until the gap is loaded.
 */
export function mergeMessages(
  history: readonly ChatMessage[],
  received: readonly ChatMessage[],
): ChatMessage[] {
  const messagesBySequence = new Map<number, ChatMessage>();
  for (const message of [...history, ...received]) {
    const knownMessage = messagesBySequence.get(message.sequence);
    if (!knownMessage || message.revision > knownMessage.revision) {
      messagesBySequence.set(message.sequence, message);
    }
  }

  const firstSequence = history.reduce(
    (lowest, {sequence}) => Math.min(lowest, sequence),
    history[0]?.sequence ?? 1,
  );
  const messages: ChatMessage[] = [];
  let message = messagesBySequence.get(firstSequence);
  while (message) {
    messages.push(message);
    message = messagesBySequence.get(message.sequence + 1);
  }
  return messages;
}
