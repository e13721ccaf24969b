import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import {
  ListGroup,
  ListRow,
  SectionHeader,
  Skeleton,
  SkeletonList,
  Text,
} from '@/components/common';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { RefreshErrorBanner } from '@/components/sync/RefreshErrorBanner';
import { certificationQuery } from '@/services/certificationService';
import { radii } from '@/styles';
import { describeProfile } from '@/utils/certification/checklistText';

import { CertificateProgressCard } from './CertificateProgressCard';
import { ChecklistTimeline } from './ChecklistTimeline';
import { ProfilePromptCard } from './ProfilePromptCard';

const SKELETON = (
  <>
    <Skeleton height={128} radius={radii.navyCard} />
    <SkeletonList itemCount={6} />
  </>
);

/** The content of the Goals tab's Certification section. Its parent scrolls. */
export function CertificationSection() {
  const navigation = useNavigation();
  const query = useQuery(certificationQuery);
  const certification = query.data;
  if (!certification) return <QueryFallback query={query} skeleton={SKELETON} />;

  const { items, profile, isCertificateEarned } = certification;
  const requiredItems = items.filter((item) => item.key !== 'custom');
  const customItems = items.filter((item) => item.key === 'custom');
  const openItem = (itemId: string) => navigation.navigate('ChecklistItem', { itemId });
  const openProfile = () => navigation.navigate('CertificationProfile');

  return (
    <>
      <OfflineBanner detail="Connect to change your checklist." />
      <RefreshErrorBanner query={query} />
      <CertificateProgressCard certification={certification} requiredItems={requiredItems} />
      {!profile.eligibilityBasis && !isCertificateEarned && (
        <ProfilePromptCard onPress={openProfile} />
      )}
      <ChecklistTimeline
        items={requiredItems}
        certification={certification}
        onOpenItem={openItem}
      />
      {customItems.length > 0 && (
        <>
          <SectionHeader variant="overline" title={`Your own steps · ${customItems.length}`} />
          <ChecklistTimeline
            items={customItems}
            certification={certification}
            onOpenItem={openItem}
          />
        </>
      )}
      <ListGroup>
        <ListRow
          icon="add"
          title="Add your own step"
          subtitle="A letter to ask for, a call to make"
          onPress={() => navigation.navigate('ChecklistItemForm')}
        />
        {profile.eligibilityBasis && (
          <ListRow
            icon="trail-sign-outline"
            title="Your path"
            subtitle={describeProfile(profile)}
            onPress={openProfile}
          />
        )}
      </ListGroup>
      <Text variant="caption" tone="secondary" align="center">
        This is a guide, not an FAA record. The FAA decides who is eligible.
      </Text>
    </>
  );
}
