import { parseReply } from './replyMarkup';

test('separates bold text and citations', () => {
  expect(parseReply('You need **30 months**. [1]')[0].spans).toEqual([
    { kind: 'text', text: 'You need ' },
    { kind: 'bold', text: '30 months' },
    { kind: 'text', text: '.' },
    { kind: 'citation', text: '1' },
  ]);
});

test('hides the markers of a bold span that is still streaming', () => {
  expect(parseReply('**30 months*')[0].spans).toEqual([{ kind: 'bold', text: '30 months' }]);
});

test('recognizes quotes, choices and list items', () => {
  const blocks = parseReply('> Stem\n\nA. First\n- Item\nA valve opens.');

  expect(blocks.map((block) => block.kind)).toEqual(['quote', 'choice', 'listItem', 'paragraph']);
});

test('keeps images and HTML as text', () => {
  const text = '![x](https://example.com/x.png) <b>x</b>';

  expect(parseReply(text)[0].spans).toEqual([{ kind: 'text', text }]);
});
