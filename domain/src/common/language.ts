export const LANGUAGES = ['ru', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Record<Language, string>;

/** Picks the first supported language of the BCP 47 tags, and Russian if there is none. */
export function resolveLanguage(languageTags: string[]): Language {
  for (const tag of languageTags) {
    const [primarySubtag] = tag.trim().toLowerCase().split(/[-_;]/);
    const language = LANGUAGES.find(candidate => candidate === primarySubtag);
    if (language) {
      return language;
    }
  }
  return 'ru';
}

/** Replaces each `{name}` in the template. Inserted values are never expanded again. */
export function fillTemplate(
  template: string,
  values: Record<string, unknown>,
): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) =>
    String(values[name]),
  );
}
