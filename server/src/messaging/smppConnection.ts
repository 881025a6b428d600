import smpp from 'smpp';

// Closing an idle connection means that no message is written to one that a firewall has dropped.
const IDLE_TIMEOUT_MS = 25_000;

export interface SmppConnection {
  isOpen(): boolean;
  /** Rejects on an error status, a timeout or a lost connection. */
  sendRequest(command: string, parameters: object): Promise<void>;
  destroy(error: Error): void;
}

/** Adds promises and response timeouts, which the `smpp` package lacks. */
export function openSmppConnection(
  url: string,
  timeoutMs: number,
): SmppConnection {
  const session = smpp.connect({url});
  const pendingRejections = new Set<(error: Error) => void>();

  function destroy(error: Error): void {
    session.destroy();
    pendingRejections.forEach(rejectRequest => rejectRequest(error));
  }

  function sendRequest(command: string, parameters: object): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () =>
          destroy(new Error(`SMPP ${command} timed out after ${timeoutMs} ms`)),
        timeoutMs,
      );

      function settleRequest(error?: Error): void {
        clearTimeout(timer);
        pendingRejections.delete(settleRequest);
        return error ? reject(error) : resolve();
      }

      pendingRejections.add(settleRequest);
      const isSent = session.send(
        new smpp.PDU(command, parameters),
        ({command_status: status}) =>
          settleRequest(
            status === 0
              ? undefined
              : new Error(
                  `SMPP ${command} failed with status 0x${status.toString(16)}`,
                ),
          ),
      );
      if (!isSent) {
        settleRequest(new Error(`SMPP connection closed before ${command}`));
      }
    });
  }

  session.on('error', destroy);
  session.on('close', () => destroy(new Error('SMPP connection closed')));
  session.on('enquire_link', (pdu: smpp.PDU) => session.send(pdu.response()));
  session.on('unbind', (pdu: smpp.PDU) => {
    session.send(pdu.response());
    session.close();
  });
  session.socket.setTimeout(IDLE_TIMEOUT_MS, () => {
    session.send(new smpp.PDU('unbind', {}));
    session.close();
  });
  // An idle connection must not delay the process's exit. A pending request holds it with its timer.
  session.socket.unref();

  return {isOpen: () => session.socket.writable, sendRequest, destroy};
}
