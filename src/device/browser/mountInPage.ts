import i18next from 'i18next';
import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {reloadOnUserChange} from './reloadOnUserChange';
import {publishTabVisibility} from './tabVisibility';

export function mountInPage(app: ReactElement): void {
  i18next.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  // The page preloads every weight, and a browser warns about one that the first screen leaves unused.
  document.fonts.forEach(font => font.load().catch(console.warn));
  reloadOnUserChange();
  publishTabVisibility();
  createRoot(document.getElementById('root') as HTMLElement).render(app);
}
