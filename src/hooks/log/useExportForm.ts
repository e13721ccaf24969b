import { useState } from 'react';

import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useAccount } from '@/hooks/useAccount';
import { useZodForm } from '@/hooks/useZodForm';
import { saveAccountChanges } from '@/services/accountService';
import { getErrorMessage } from '@/services/api/apiError';
import { exportAndShareLog, sendUnsentEntries } from '@/services/log/logExport';
import { exportSchema, type ExportFormValues } from '@/utils/log/exportSchema';

const UNSENT_MESSAGE =
  'Your latest entries haven’t synced yet. Check your connection and try again.';

const ERROR_MESSAGES = {
  export_limit_reached: 'You have no exports left this month.',
  nothing_to_export: 'There are no entries on those dates.',
  unexpected_error: 'The file couldn’t be made or shared, so it wasn’t counted. Try again.',
};

/** Submitting saves the name for a PDF, sends unsent entries, then shares the file. */
export function useExportForm(onClose: () => void) {
  const account = useAccount();
  const { fileSharing } = usePlatformServices();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const form = useZodForm({
    schema: exportSchema,
    initialValues: { format: 'pdf', range: null, fullName: account.fullName ?? '' },
    onSubmit: (values) =>
      runExport(values).catch((error) => setErrorMessage(getErrorMessage(error, ERROR_MESSAGES))),
  });

  async function runExport({ format, range, fullName }: ExportFormValues): Promise<void> {
    setErrorMessage(null);
    if (format === 'pdf' && fullName !== account.fullName) await saveAccountChanges({ fullName });
    if (!(await sendUnsentEntries())) return setErrorMessage(UNSENT_MESSAGE);
    await exportAndShareLog(fileSharing, account.id, { format, ...range });
    closeForm();
  }

  function closeForm(): void {
    // A retained range would leave later entries out of the next export.
    void form.setFieldValue('range', null);
    void form.setTouched({}, false);
    setErrorMessage(null);
    onClose();
  }

  return { form, errorMessage, closeForm };
}
