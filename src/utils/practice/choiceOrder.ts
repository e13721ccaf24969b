const HASH_MULTIPLIER = 131;
const HASH_MODULUS = 2_147_483_647;

/** Returns the bank indexes of the choices in display order. It depends only on the two ids. */
export function getChoiceOrder(sessionId: string, questionId: string): number[] {
  // The question id comes first, so that the session id spreads its small differences.
  let hash = 0;
  for (const character of questionId + sessionId) {
    hash = (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS;
  }
  // Three rotations, each forward or reversed, give all six orders.
  const order = [0, 1, 2].map((index) => (index + hash) % 3);
  return hash % 2 === 0 ? order : order.reverse();
}

export function getChoiceLetter(displayIndex: number): string {
  return 'ABC'.charAt(displayIndex);
}
