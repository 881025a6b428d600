interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface Sharing {
  copyText(text: string): Promise<void>;
  /** A desktop browser has no share sheet and copies the link instead. */
  shareLink(link: {title: string; url: string}): Promise<'shared' | 'copied'>;
  saveFile(file: TextFile): Promise<void>;
}
