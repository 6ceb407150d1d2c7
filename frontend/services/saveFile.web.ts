// Hands a file to the browser's downloads.
import { MINUTE_MS } from '@pupitre/core';
import type { UserFile } from '../types/device';

export async function saveFile({ name, mimeType, content }: UserFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the file only once the user has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
