import type {Sharing} from '../types/sharing';

/** Safari reads the URL only after the user confirms the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

async function copyText(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
}

function ignoreCancellation(error: unknown): void {
  if (!(error instanceof DOMException && error.name === 'AbortError')) {
    throw error;
  }
}

export const sharing: Sharing = {
  copyText,

  async shareLink(link) {
    if (!navigator.share) {
      await copyText(link.url);
      return 'copied';
    }
    await navigator.share(link).catch(ignoreCancellation);
    return 'shared';
  },

  async saveFile({name, mimeType, content}) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
    anchor.download = name;
    anchor.click();
    setTimeout(() => URL.revokeObjectURL(anchor.href), OBJECT_URL_LIFETIME_MS);
  },
};
