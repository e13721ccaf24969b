import { exportRefundHandler } from '@/services/log/logExport';
import { logWriteHandler } from '@/services/log/logWrites';
import { PRACTICE_WRITE_HANDLERS } from '@/services/practice/practiceWriteHandlers';

import type { WriteHandler } from './writeHandler';

/** Every kind of write that the queue can send. */
export const WRITE_HANDLERS: WriteHandler[] = [
  ...PRACTICE_WRITE_HANDLERS,
  logWriteHandler,
  exportRefundHandler,
];
