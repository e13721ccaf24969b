import type { WriteHandler } from './writeHandler';

/** Every kind of write that the queue can send. */
export const WRITE_HANDLERS: WriteHandler[] = [];
