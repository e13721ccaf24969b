import type { Insight } from '@/services/api/generated';

const SENTENCES = ['First sample sentence.', 'Second sample sentence.', 'Third sample sentence.'];

export function buildInsight(overrides: Partial<Insight> = {}): Insight {
  return {
    id: '22222222-2222-4222-8222-222222222222',
    topic: 'directive',
    headline: 'Sample headline',
    summary: SENTENCES.join(' '),
    sentences: SENTENCES,
    sources: [{ name: 'Sample Register', url: 'https://www.example.com/item' }],
    publishedAt: '2026-03-04T00:00:00Z',
    ...overrides,
  };
}
