import { fetch } from 'expo/fetch';

/** Answers the next call of a mocked `expo/fetch` with a stream that the test writes to. */
export function mockReplyStream() {
  let controller: ReadableStreamDefaultController<Uint8Array>;
  let ids = {};
  const body = new ReadableStream<Uint8Array>({ start: (value) => void (controller = value) });

  (fetch as jest.Mock).mockImplementationOnce(async (_url: string, init: RequestInit) => {
    const { conversationId, id } = JSON.parse(String(init.body));
    ids = { conversationId, promptId: id };
    init.signal?.addEventListener('abort', () => controller.error(new Error('request aborted')));
    return { ok: true, status: 200, body };
  });

  return {
    /** Sends one byte at a time, so that chunks split lines and characters. */
    sendEvent(event: { type: string } & Record<string, unknown>) {
      const text = `event: ${event.type}\ndata: ${JSON.stringify({ ...ids, ...event })}\n\n`;
      for (const byte of new TextEncoder().encode(text)) controller.enqueue(Uint8Array.of(byte));
    },
    close: () => controller.close(),
  };
}
