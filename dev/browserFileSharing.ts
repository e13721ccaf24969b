import type { FileSharingService, SavedFile } from '@/types/platformServices';

const CACHE_NAME_PREFIX = 'dev.files.';

async function deleteSavedFile(userId: string): Promise<void> {
  await caches.delete(CACHE_NAME_PREFIX + userId);
}

async function saveFile({ userId, name }: SavedFile, text: string): Promise<void> {
  await deleteSavedFile(userId);
  const cache = await caches.open(CACHE_NAME_PREFIX + userId);
  await cache.put(`/${name}`, new Response(text));
}

/** Browser stand-in. Sharing downloads the file; for a PDF, the HTML that a phone would print. */
export const browserFileSharing: FileSharingService = {
  saveTextFile: saveFile,
  savePdfFile: saveFile,
  deleteSavedFile,
  async shareFile({ userId, name, mimeType }) {
    const response = await caches.match(`/${name}`, { cacheName: CACHE_NAME_PREFIX + userId });
    if (!response) throw new Error(`file ${name} has not been saved`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = mimeType === 'application/pdf' ? `${name}.html` : name;
    link.click();
  },
};
