import {createPersistedStore} from './createPersistedStore';

export const useAlertStore = createPersistedStore('alerts', {});
