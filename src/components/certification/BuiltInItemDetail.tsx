import { View } from 'react-native';

import { Card, Divider, SourceLink, Text } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { useItemUpdate } from '@/hooks/certification/useItemUpdate';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToday } from '@/hooks/useToday';
import type { Certification, ChecklistItem } from '@/services/api/generated';
import { refreshCertification } from '@/services/certificationService';
import { describeItem } from '@/utils/certification/checklistText';
import { listOralReviewCodes } from '@/utils/certification/writtenTests';

import { ItemProgressFields } from './ItemProgressFields';
import { MissedCodeDrills } from './MissedCodeDrills';
import { PrerequisiteList } from './PrerequisiteList';
import { WrittenTestPanel } from './WrittenTestPanel';

interface BuiltInItemDetailProps {
  item: ChecklistItem;
  certification: Certification;
}

export function BuiltInItemDetail({ item, certification }: BuiltInItemDetailProps) {
  const today = useToday();
  const isOnline = useIsOnline();
  const { displayedItem, updateItem } = useItemUpdate(item);

  return (
    <Screen header={<StackHeader title="Certification" />} onRefresh={refreshCertification}>
      <OfflineBanner detail="Connect to change this step." />
      <View>
        <Text role="heading" variant="title">
          {item.label}
        </Text>
        <Text tone="secondary">{describeItem(displayedItem, certification, today)}</Text>
      </View>
      {item.area && (
        <WrittenTestPanel
          area={item.area}
          certification={certification}
          examDate={displayedItem.plannedOn}
          onChangeExamDate={(plannedOn) => updateItem({ plannedOn })}
        />
      )}
      {!item.area && isOnline && <ItemProgressFields value={displayedItem} onChange={updateItem} />}
      <Card>
        <Text>{item.explanation}</Text>
        <Divider />
        {item.rules.map((rule) => (
          <SourceLink key={rule.url} title={rule.citation} subtitle={rule.title} url={rule.url} />
        ))}
      </Card>
      {displayedItem.status !== 'done' && (
        <>
          <PrerequisiteList item={item} certification={certification} />
          {item.key === 'oral' && (
            <MissedCodeDrills title="Codes to review" codes={listOralReviewCodes(certification)} />
          )}
        </>
      )}
    </Screen>
  );
}
