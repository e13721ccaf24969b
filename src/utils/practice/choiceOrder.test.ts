import { listQuestionIds, SESSION_ID } from '@/testing/practice';

import { getChoiceOrder } from './choiceOrder';

const ALL_ORDERS = new Set(['012', '021', '102', '120', '201', '210']);

test('one question gets all six orders across sessions', () => {
  const sessionIds = Array.from({ length: 60 }, (_, index) => `session-${index}`);

  const orders = sessionIds.map((sessionId) => getChoiceOrder(sessionId, 'AM.I.A-1').join(''));

  expect(new Set(orders)).toEqual(ALL_ORDERS);
});

test('one session gets all six orders across questions', () => {
  const orders = listQuestionIds('AM.I.A', 60).map((id) => getChoiceOrder(SESSION_ID, id).join(''));

  expect(new Set(orders)).toEqual(ALL_ORDERS);
});
