import { randomUUID } from 'expo-crypto';

import { usageQuery } from '@/services/accountService';
import { exportLog, refundExport, type ExportRequest } from '@/services/api/generated';
import { queryClient } from '@/services/queryClient';
import { filterWrites, type WriteHandler } from '@/services/writeQueue/writeHandler';
import { enqueueWrite, flushWriteQueue } from '@/services/writeQueue/writeQueue';
import { useLastExportStore } from '@/store/lastExportStore';
import { useWriteQueueStore } from '@/store/writeQueueStore';
import type { FileSharingService } from '@/types/platformServices';
import { getToday } from '@/utils/dates';

import { logWriteHandler } from './logWrites';

type ExportOptions = Omit<ExportRequest, 'id'>;

const BYTE_ORDER_MARK = '\uFEFF';
const MIME_TYPES = { csv: 'text/csv', pdf: 'application/pdf' };

export const exportRefundHandler: WriteHandler<{ exportId: string }> = {
  kind: 'exportRefund',
  async send({ exportId }) {
    await refundExport({ path: { export_id: exportId } });
    void queryClient.invalidateQueries(usageQuery);
  },
  describe: () => ({ title: 'Credit for a failed export' }),
};

/** Returns false if a change to the log is still waiting to be sent. */
export async function sendUnsentEntries(): Promise<boolean> {
  await flushWriteQueue();
  const writes = filterWrites(useWriteQueueStore.getState().writes, logWriteHandler);
  const rejectedIds = writes
    .filter(({ status }) => status === 'rejected')
    .map(({ entityId }) => entityId);
  return writes.every(({ entityId }) => rejectedIds.includes(entityId));
}

/** Saves an export on the phone and opens the share sheet. Any failure refunds the export. */
export async function exportAndShareLog(
  fileSharing: FileSharingService,
  userId: string,
  options: ExportOptions,
): Promise<void> {
  const { format } = options;
  const exportId = randomUUID();
  const file = { userId, name: buildFileName(options), mimeType: MIME_TYPES[format] };
  try {
    // 'json' lets axios parse an error body. It returns the document, which is not JSON, as text.
    const { data } = await exportLog({ body: { ...options, id: exportId }, responseType: 'json' });
    if (format === 'pdf') await fileSharing.savePdfFile(file, data);
    else await fileSharing.saveTextFile(file, restoreByteOrderMark(data));
    useLastExportStore.setState({
      lastExport: { file, format, createdAt: new Date().toISOString() },
    });
    await fileSharing.shareFile(file);
  } catch (error) {
    enqueueWrite(exportRefundHandler, exportId, { exportId });
    throw error;
  } finally {
    void queryClient.invalidateQueries(usageQuery);
  }
}

function buildFileName({ format, startDate, endDate }: ExportOptions): string {
  const period = startDate && endDate ? `${startDate}-to-${endDate}` : getToday();
  return `experience-log-${period}.${format}`;
}

/** Excel needs the byte order mark, which some platforms drop when they decode a response. */
function restoreByteOrderMark(csv: string): string {
  return csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv;
}
