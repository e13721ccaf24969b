export interface ReplySpan {
  kind: 'text' | 'bold' | 'citation';
  text: string;
}

export interface ReplyBlock {
  kind: 'paragraph' | 'quote' | 'listItem' | 'choice';
  /** The bullet, number or letter of a list item or choice. */
  marker: string;
  spans: ReplySpan[];
}

const BLOCK_PREFIXES = [
  { kind: 'quote', pattern: /^(>) / },
  { kind: 'choice', pattern: /^([ABC])\. / },
  { kind: 'listItem', pattern: /^([-*]|\d{1,2}[.)]) / },
] as const;

// A bold span may be unclosed at the end of a reply that is still streaming.
const BOLD_PATTERN = /\*\*(.*?)(?:\*\*|\*?$)/;
const CITATION_PATTERN = / ?\[(\d{1,2})\]/;

// `String.split` puts the text of a pattern's capture group at the odd indexes.
function parseSpans(line: string): ReplySpan[] {
  return line
    .split(BOLD_PATTERN)
    .flatMap((part, partIndex) => {
      const kind = partIndex % 2 === 1 ? 'bold' : 'text';
      return part
        .split(CITATION_PATTERN)
        .map((text, index): ReplySpan => ({ kind: index % 2 === 1 ? 'citation' : kind, text }));
    })
    .filter((span) => span.text !== '');
}

function parseBlock(line: string): ReplyBlock {
  for (const { kind, pattern } of BLOCK_PREFIXES) {
    const marker = pattern.exec(line)?.[1]?.replace(/[-*]/, '•');
    if (marker) return { kind, marker, spans: parseSpans(line.replace(pattern, '')) };
  }
  return { kind: 'paragraph', marker: '', spans: parseSpans(line) };
}

/** Parses the markup of a reply. Links, images and HTML are not markup here and stay text. */
export function parseReply(text: string): ReplyBlock[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .map(parseBlock);
}
