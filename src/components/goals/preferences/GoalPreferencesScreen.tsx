import { ListGroup, SectionHeader, SwitchRow } from '@/components/common';
import { OnlineFormScreen } from '@/components/sync/OnlineFormScreen';
import { usePreferencesForm } from '@/hooks/goals/usePreferencesForm';
import { useFormExit } from '@/hooks/useFormExit';
import type { GoalKindOption } from '@/services/api/generated';
import type { PreferencesFormValues } from '@/utils/goals/formSchemas';
import { toggleItem } from '@/utils/toggleItem';

import { PreferencesLoader } from './PreferencesLoader';
import { StudyFields } from './StudyFields';

const TITLE = 'Coach preferences';

export function GoalPreferencesScreen() {
  return (
    <PreferencesLoader title={TITLE}>
      {(savedValues, kinds) => <PreferencesForm savedValues={savedValues} kinds={kinds} />}
    </PreferencesLoader>
  );
}

interface PreferencesFormProps {
  savedValues: PreferencesFormValues;
  kinds: GoalKindOption[];
}

function PreferencesForm({ savedValues, kinds }: PreferencesFormProps) {
  const form = usePreferencesForm(savedValues, leaveAfterSave);
  const { discardDialog, closeForm } = useFormExit(form);
  const { mutedKinds } = form.values;

  function leaveAfterSave(): void {
    closeForm('Preferences saved');
  }

  return (
    <OnlineFormScreen title={TITLE} submitLabel="Save preferences" form={form}>
      <StudyFields form={form} />
      <SectionHeader variant="overline" title="What your coach may suggest" />
      <ListGroup>
        {kinds.map(({ kind, label }) => (
          <SwitchRow
            key={kind}
            title={label}
            value={!mutedKinds.includes(kind)}
            onChange={() => form.setFieldValue('mutedKinds', toggleItem(mutedKinds, kind))}
          />
        ))}
      </ListGroup>
      {discardDialog}
    </OnlineFormScreen>
  );
}
