import { Fragment } from 'react';

import { Card, SectionHeader, Text } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import type { ScreenProps } from '@/navigation/routes';

import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalDocumentScreen({ route }: ScreenProps<'LegalDocument'>) {
  const { title, summary, sections } = LEGAL_DOCUMENTS[route.params.document];

  return (
    <Screen header={<StackHeader title={title} />}>
      <Card variant="tinted">
        <Text weight="medium">{summary}</Text>
      </Card>
      {sections.map(({ heading, paragraphs }) => (
        <Fragment key={heading}>
          <SectionHeader title={heading} />
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
