import type { Message, MessageRequest, ReplyEvent } from '@/services/api/generated';

export type Prompt = MessageRequest & { id: string };

export interface Reply extends Pick<Message, 'status' | 'text' | 'sources' | 'followUps'> {
  /** The `ApiError` code, when this phone knows why the reply failed. */
  errorCode?: string;
}

/** A user's message and its reply. */
export interface ChatTurn {
  prompt: Prompt;
  reply: Reply;
}

export const EMPTY_REPLY: Reply = { status: 'streaming', text: '', sources: [], followUps: [] };

export function applyReplyEvent(reply: Reply, event: ReplyEvent): Reply {
  switch (event.type) {
    case 'token':
      return { ...reply, text: reply.text + event.text };
    case 'sources':
      return { ...reply, sources: event.sources };
    case 'done':
      return { ...reply, status: 'done', followUps: event.followUps };
    case 'failed':
      return { ...reply, status: 'failed' };
  }
}

/** Combines stored `messages` with the replies in progress. All are in chronological order. */
export function buildTurns(
  messages: Message[],
  localTurns: ChatTurn[],
  remoteTokens: Partial<Record<string, string[]>>,
): ChatTurn[] {
  const replies = new Map(messages.map((message) => [message.promptId, message]));
  const turns = new Map<string, ChatTurn>();
  for (const prompt of messages) {
    const reply = replies.get(prompt.id);
    const tokens = reply?.status === 'streaming' && remoteTokens[prompt.id];
    if (!reply) continue;
    turns.set(prompt.id, { prompt, reply: tokens ? { ...reply, text: tokens.join('') } : reply });
  }
  for (const turn of localTurns) {
    if (turns.get(turn.prompt.id)?.reply.status !== 'done') turns.set(turn.prompt.id, turn);
  }
  return [...turns.values()];
}
