import Constants from 'expo-constants';
import { View } from 'react-native';

import { Card, Divider, SectionHeader, SourceLink, Text } from '@/components/common';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { INDEPENDENCE_DISCLAIMER } from '@/utils/account/disclaimer';

const NOTICES = [
  { title: 'Independent of the FAA', text: INDEPENDENCE_DISCLAIMER },
  {
    title: 'How the content is made',
    text: 'The questions, explanations and source notes are written and checked by AI models. A certificated mechanic has not reviewed them.',
  },
  {
    title: 'Check the official sources',
    text: 'AI output may contain errors. Check it against these sources, and never use Longeron as data for work on an aircraft.',
  },
];

const OFFICIAL_SOURCES = [
  {
    title: 'Airman Certification Standards',
    subtitle: 'faa.gov',
    url: 'https://www.faa.gov/training_testing/testing/acs',
  },
  {
    title: 'Maintenance technician handbooks',
    subtitle: 'faa.gov',
    url: 'https://www.faa.gov/regulations_policies/handbooks_manuals/aviation',
  },
  {
    title: '14 CFR part 65: mechanic certification',
    subtitle: 'ecfr.gov',
    url: 'https://www.ecfr.gov/current/title-14/part-65',
  },
];

export function AboutSection() {
  return (
    <>
      <SectionHeader variant="overline" title="About Longeron" />
      <Card>
        {NOTICES.map(({ title, text }) => (
          <View key={title}>
            <Text variant="label">{title}</Text>
            <Text variant="secondary" tone="secondary">
              {text}
            </Text>
          </View>
        ))}
        <Divider />
        {OFFICIAL_SOURCES.map((source) => (
          <SourceLink key={source.url} {...source} />
        ))}
      </Card>
      <View>
        <LegalLinks />
        <Text variant="caption" tone="secondary" align="center">
          Version {Constants.expoConfig?.version}
        </Text>
      </View>
    </>
  );
}
