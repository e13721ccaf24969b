import { ListGroup, ListRow, SectionHeader } from '@/components/common';
import type { MissedAcsCode } from '@/services/api/generated';

/** Lists `codes` under the titles of their subjects. */
export function MissedCodeList({ title, codes }: { title: string; codes: MissedAcsCode[] }) {
  if (codes.length === 0) return null;
  const subtopicTitles = [...new Set(codes.map((code) => code.subtopicTitle))];

  return (
    <>
      <SectionHeader variant="overline" title={`${title} · ${codes.length}`} />
      <ListGroup>
        {subtopicTitles.map((subtopicTitle) => (
          <ListRow
            key={subtopicTitle}
            title={subtopicTitle ?? 'No longer in the ACS'}
            subtitle={codes
              .filter((code) => code.subtopicTitle === subtopicTitle)
              .map(({ code }) => code)
              .join(', ')}
          />
        ))}
      </ListGroup>
    </>
  );
}
