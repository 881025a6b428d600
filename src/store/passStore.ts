import {createPersistedStore} from './createPersistedStore';

export const usePassStore = createPersistedStore('passes', {});
