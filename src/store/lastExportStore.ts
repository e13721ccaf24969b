import type { ExportFormat } from '@/services/api/generated';
import type { SavedFile } from '@/types/platformServices';

import { createUserStore } from './createUserStore';

interface SavedExport {
  file: SavedFile;
  format: ExportFormat;
  createdAt: string;
}

export const useLastExportStore = createUserStore<{ lastExport: SavedExport | null }>({
  name: 'lastExport',
  version: 1,
  initialState: { lastExport: null },
});
