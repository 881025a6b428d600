import type {LegalPageName} from '@finalka/domain/legal/pages';

/** `{operatorName}`, `{operatorContact}` and `{publicUrl}` are filled from the settings. */
interface LegalPage {
  title: string;
  sections: {heading: string; paragraphs: string[]}[];
}

export interface LegalTexts {
  appLinkLabel: string;
  pages: Record<LegalPageName, LegalPage>;
}
