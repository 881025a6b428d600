import axios from 'axios';
import type {ApiClient} from '../../src/services/ApiClient';
import type {OutboxMessage} from '../panelApi';
import {useDevStore} from './devStore';

async function fetchLatestCode(serverUrl: string): Promise<string | null> {
  const {data: messages} = await axios.get<OutboxMessage[]>(
    `${serverUrl}/dev/outbox`,
  );
  return messages.flatMap(({text}) => text.match(/\b\d{6}\b/) ?? [])[0] ?? null;
}

/** Keeps `oneTimeCode` in the dev store from a code's request until its use. */
export function createCodeTrackingApi(
  api: ApiClient,
  serverUrl: string,
): ApiClient {
  return {
    async call(name, input) {
      const response = await api.call(name, input);
      if (name === 'requestCode') {
        useDevStore.setState({oneTimeCode: await fetchLatestCode(serverUrl)});
      } else if (name === 'verifyCode' || name === 'addContact') {
        useDevStore.setState({oneTimeCode: null});
      }
      return response;
    },
  };
}
