import {encodeSms} from './encodeSms';
import {SEND_TIMEOUT_MS, type SmsSender} from './senders';
import {openSmppConnection, type SmppConnection} from './smppConnection';

const DEFAULT_SENDER_NAME = 'Finalka';
const SMPP_VERSION_3_4 = 0x34;
const NUMBER_TYPE = {international: 1, alphanumeric: 5};
const NUMBERING_PLAN = {unknown: 0, e164: 1};

function getSourceFields(senderName: string): object {
  const isPhoneNumber = /^\d+$/.test(senderName);
  return {
    source_addr: senderName,
    source_addr_ton: isPhoneNumber
      ? NUMBER_TYPE.international
      : NUMBER_TYPE.alphanumeric,
    source_addr_npi: isPhoneNumber
      ? NUMBERING_PLAN.e164
      : NUMBERING_PLAN.unknown,
  };
}

/**
 * `url` is `smpp://SYSTEM_ID:PASSWORD@HOST:PORT?from=SENDER&systemType=TYPE`, or `ssmpp://…` for TLS.
 * Messages share one connection, which the next message reopens once it has closed.
 */
export function createSmppSender(
  url: string,
  timeoutMs: number = SEND_TIMEOUT_MS,
): SmsSender {
  const {username, password, searchParams} = new URL(url);
  const sourceFields = getSourceFields(
    searchParams.get('from')?.trim() ?? DEFAULT_SENDER_NAME,
  );
  const bindFields = {
    system_id: decodeURIComponent(username),
    password: decodeURIComponent(password),
    system_type: searchParams.get('systemType') ?? '',
    interface_version: SMPP_VERSION_3_4,
  };
  let current: {connection: SmppConnection; binding: Promise<void>} | undefined;

  async function getBoundConnection(): Promise<SmppConnection> {
    if (!current?.connection.isOpen()) {
      const connection = openSmppConnection(url, timeoutMs);
      const binding = connection.sendRequest('bind_transmitter', bindFields);
      binding.catch(connection.destroy);
      current = {connection, binding};
    }
    const {connection, binding} = current;
    await binding;
    return connection;
  }

  return {
    async send({to, text}) {
      const connection = await getBoundConnection();
      for (const part of encodeSms(text)) {
        await connection.sendRequest('submit_sm', {
          ...sourceFields,
          ...part,
          destination_addr: to.replace('+', ''),
          dest_addr_ton: NUMBER_TYPE.international,
          dest_addr_npi: NUMBERING_PLAN.e164,
        });
      }
    },
  };
}
