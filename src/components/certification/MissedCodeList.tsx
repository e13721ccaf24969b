import { Button, ListGroup, ListRow, SectionHeader } from '@/components/common';
import type { MissedAcsCode } from '@/services/api/generated';

export interface MissedCodeListProps {
  title: string;
  codes: MissedAcsCode[];
  /** Adds a drill button to each subject. */
  onStartDrill?: (subtopic: string) => void;
}

function groupBySubtopic(codes: MissedAcsCode[]) {
  const titles = new Map(codes.map((code) => [code.subtopic, code.subtopicTitle]));
  return [...titles].map(([subtopic, subtopicTitle]) => ({
    subtopic,
    subtopicTitle: subtopicTitle ?? 'No longer in the ACS',
    subtopicCodes: codes.filter((code) => code.subtopic === subtopic).map(({ code }) => code),
  }));
}

export function MissedCodeList({ title, codes, onStartDrill }: MissedCodeListProps) {
  if (codes.length === 0) return null;

  return (
    <>
      <SectionHeader variant="overline" title={`${title} · ${codes.length}`} />
      <ListGroup>
        {groupBySubtopic(codes).map(({ subtopic, subtopicTitle, subtopicCodes }) => (
          <ListRow
            key={subtopic}
            title={subtopicTitle}
            subtitle={subtopicCodes.join(', ')}
            action={
              onStartDrill &&
              subtopic && (
                <Button
                  label="Drill"
                  aria-label={`Drill ${subtopicTitle}`}
                  variant="tonal"
                  size="medium"
                  onPress={() => onStartDrill(subtopic)}
                />
              )
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
