import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { Chip, ListGroup, ListRow, SectionHeader, Text } from '@/components/common';
import type { Area } from '@/services/api/generated';
import { certificationQuery } from '@/services/certificationService';
import { AREA_LABELS, AREAS } from '@/utils/areas';

export function WrittenTestsSection({ passedAreas }: { passedAreas: Area[] }) {
  const navigation = useNavigation();
  const results = useQuery(certificationQuery).data?.results ?? [];

  function openArea(area: Area) {
    if (!passedAreas.includes(area)) {
      navigation.navigate('TestResultForm', { area, passed: true });
      return;
    }
    const passedResult = results.find((result) => result.area === area && result.isPassed);
    // An area without a result is passed through a rating that the user already holds.
    if (passedResult) navigation.navigate('TestResultForm', { area, resultId: passedResult.id });
    else navigation.navigate('CertificationProfile');
  }

  return (
    <>
      <SectionHeader variant="overline" title="Written tests" />
      <ListGroup>
        {AREAS.map((area) => (
          <ListRow
            key={area}
            title={AREA_LABELS[area]}
            trailing={
              passedAreas.includes(area) ? (
                <Chip label="Passed" tone="success" icon="checkmark" />
              ) : (
                <Text variant="label" tone="primary">
                  Mark passed
                </Text>
              )
            }
            onPress={() => openArea(area)}
          />
        ))}
      </ListGroup>
    </>
  );
}
