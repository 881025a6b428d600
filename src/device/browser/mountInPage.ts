import i18next from 'i18next';
import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {reloadOnUserChange} from './reloadOnUserChange';
import {publishTabVisibility} from './tabVisibility';

export function mountInPage(app: ReactElement): void {
  i18next.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  reloadOnUserChange();
  publishTabVisibility();
  createRoot(document.getElementById('root') as HTMLElement).render(app);
}
