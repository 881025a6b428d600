export const LEGAL_PAGE_NAMES = [
  'rules',
  'privacy',
  'consent',
  'account-deletion',
] as const;
export type LegalPageName = (typeof LEGAL_PAGE_NAMES)[number];

export function getLegalPagePath(name: LegalPageName): string {
  return `/legal/${name}`;
}
