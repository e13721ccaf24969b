import { create } from 'zustand';

import type { ChatTurn } from '@/utils/assistant/turns';

interface ChatState {
  /** Turns sent from this phone, until the server's copy is loaded. */
  localTurns: ChatTurn[];
  /** The tokens of replies that are streaming to another device, by prompt id. */
  remoteTokens: Partial<Record<string, string[]>>;
}

export const useChatStore = create<ChatState>(() => ({ localTurns: [], remoteTokens: {} }));
