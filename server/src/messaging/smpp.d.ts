// The package ships no types. These cover the part that the SMS sender uses.
declare module 'smpp' {
  import type {EventEmitter} from 'node:events';
  import type {Socket} from 'node:net';

  namespace smpp {
    class PDU {
      constructor(command: string, parameters: object);
      command: string;
      command_status: number;
      response(): PDU;
    }

    interface Session extends EventEmitter {
      socket: Socket;
      /** Returns false when the socket is not writable. */
      send(pdu: PDU, onResponse?: (response: PDU) => void): boolean;
      close(): void;
      destroy(): void;
    }

    function connect(options: {url: string}): Session;
  }

  export default smpp;
}
