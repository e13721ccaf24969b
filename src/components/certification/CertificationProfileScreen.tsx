import { z } from 'zod';

import { FormTextField, Text } from '@/components/common';
import { OnlineFormScreen } from '@/components/sync/OnlineFormScreen';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useFormExit } from '@/hooks/useFormExit';
import { useZodForm } from '@/hooks/useZodForm';
import type { CertificationProfile } from '@/services/api/generated';
import {
  zCertificationProfile,
  zCertificationProfileChanges,
} from '@/services/api/generated/zod.gen';
import { saveCertificationProfile } from '@/services/certificationService';

import { CertificationLoader } from './CertificationLoader';
import { EligibilityFields } from './EligibilityFields';

const TITLE = 'Your path';

const profileSchema = z.object({
  profile: zCertificationProfile,
  months: z
    .string()
    .transform(Number)
    .refine(
      (months) =>
        zCertificationProfileChanges.shape.priorExperienceMonths.safeParse(months).success,
      'Enter whole months, from 0 to 600.',
    ),
});

export function CertificationProfileScreen() {
  return (
    <CertificationLoader title={TITLE}>
      {({ profile }) => <ProfileForm savedProfile={profile} />}
    </CertificationLoader>
  );
}

function ProfileForm({ savedProfile }: { savedProfile: CertificationProfile }) {
  const handleError = useErrorHandler();
  const form = useZodForm({
    schema: profileSchema,
    initialValues: {
      profile: savedProfile,
      months: String(savedProfile.priorExperienceMonths || ''),
    },
    onSubmit: ({ profile, months }) =>
      saveCertificationProfile({ ...profile, priorExperienceMonths: months }).then(
        () => closeForm('Path saved'),
        handleError,
      ),
  });
  const { discardDialog, closeForm } = useFormExit(form);
  const { eligibilityBasis } = form.values.profile;

  return (
    <OnlineFormScreen title={TITLE} submitLabel="Save path" form={form}>
      <Text tone="secondary">
        Your checklist and your coach’s advice follow these answers. Steps you’ve checked off are
        kept.
      </Text>
      <EligibilityFields
        value={form.values.profile}
        onChange={(profile) => form.setFieldValue('profile', profile)}
      />
      {(form.errors.months || (eligibilityBasis && eligibilityBasis !== 'school')) && (
        <FormTextField
          form={form}
          name="months"
          label="Months of experience before Longeron"
          placeholder="0"
          hint="Leave out work that’s in your log. A month is about 160 hours."
          keyboardType="number-pad"
          returnKeyType="done"
        />
      )}
      {discardDialog}
    </OnlineFormScreen>
  );
}
