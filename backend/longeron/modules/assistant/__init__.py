"""The chat: messages, the reply engine and the reply stream."""
