import { Button, Card, CardHeading } from '@/components/common';

export function ProfilePromptCard({ onPress }: { onPress: () => void }) {
  return (
    <Card>
      <CardHeading
        icon="trail-sign-outline"
        title="How will you qualify?"
        subtitle="The steps differ for school, work and military experience."
      />
      <Button label="Choose your path" variant="tonal" size="medium" onPress={onPress} />
    </Card>
  );
}
