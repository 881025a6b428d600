import type {Language} from '@finalka/domain/common/language';
import {createPersistedStore} from './createPersistedStore';

export interface Preferences {
  language: Language | 'system';
  theme: 'light' | 'dark' | 'system';
}

export const usePreferenceStore = createPersistedStore<Preferences>(
  'preferences',
  {language: 'system', theme: 'system'},
);
