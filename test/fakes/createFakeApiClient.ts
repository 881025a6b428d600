import {routes} from '@finalka/domain/api/routes';
import type {ApiClient} from '../../src/services/ApiClient';
import {RESPONSES} from './responses';

/** Answers from memory and applies no rules. An override is a response, or a function that returns one. */
export function createFakeApiClient(overrides = {}): ApiClient {
  const responses = {...RESPONSES, ...overrides};
  return {
    async call(name, input) {
      const response = responses[name];
      const result = routes[name].response?.safeParse(
        typeof response === 'function' ? await response(input) : response,
      );
      if (result?.error) {
        // The app would show a rejection as an error state. A console error fails the test.
        console.error(
          `Invalid fake response for ${name}: ${result.error.message}`,
        );
      }
      return result?.data;
    },
  };
}
