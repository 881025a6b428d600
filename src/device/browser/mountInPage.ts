import i18next from 'i18next';
import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';

export function mountInPage(app: ReactElement): void {
  i18next.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  createRoot(document.getElementById('root') as HTMLElement).render(app);
}
