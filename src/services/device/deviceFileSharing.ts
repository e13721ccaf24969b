import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileSharingService, SavedFile } from '@/types/platformServices';

// Half an inch, in points. iOS reads this option; Android reads the document's @page rule.
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'exports', userId);
}

function getFile({ userId, name }: SavedFile): File {
  return new File(getUserDirectory(userId), name);
}

function deleteUserDirectory(userId: string): void {
  const directory = getUserDirectory(userId);
  if (directory.exists) directory.delete();
}

function resetUserDirectory(userId: string): void {
  deleteUserDirectory(userId);
  getUserDirectory(userId).create({ intermediates: true });
}

export const deviceFileSharing: FileSharingService = {
  async saveTextFile(file, text) {
    resetUserDirectory(file.userId);
    await getFile(file).write(text);
  },
  async savePdfFile(file, html) {
    // A fixed text zoom keeps Android's font size setting from changing the pagination.
    const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS, textZoom: 100 });
    resetUserDirectory(file.userId);
    await new File(uri).move(getFile(file));
  },
  shareFile: (file) => shareAsync(getFile(file).uri, { mimeType: file.mimeType }),
  deleteSavedFile: async (userId) => deleteUserDirectory(userId),
};
