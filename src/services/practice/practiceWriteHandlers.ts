import type { WriteHandler } from '@/services/writeQueue/writeHandler';

import { reportHandler, savedChangeHandler } from './questionLists';
import {
  answerHandler,
  completionHandler,
  offlineStartHandler,
  refresherDismissalHandler,
} from './sessionWrites';

export const PRACTICE_WRITE_HANDLERS: WriteHandler[] = [
  offlineStartHandler,
  answerHandler,
  completionHandler,
  refresherDismissalHandler,
  savedChangeHandler,
  reportHandler,
];
