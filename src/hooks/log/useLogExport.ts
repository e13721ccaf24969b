import { useRef, useState } from 'react';
import type { TextInputInstance } from 'react-native';

import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useAccount } from '@/hooks/useAccount';
import { saveAccountChanges } from '@/services/accountService';
import { getErrorMessage } from '@/services/api/apiError';
import { zAccountChanges } from '@/services/api/generated/zod.gen';
import { exportAndShareLog, sendUnsentEntries, type ExportOptions } from '@/services/log/logExport';

const UNSENT_MESSAGE =
  'Your latest entries haven’t synced yet. Check your connection and try again.';

const ERROR_MESSAGES = {
  export_limit_reached: 'You have no exports left this month.',
  nothing_to_export: 'There are no entries on those dates.',
  unexpected_error: 'The file couldn’t be made or shared, so it wasn’t counted. Try again.',
};

function getNameError(name: string): string | undefined {
  const issue = zAccountChanges.shape.fullName.safeParse(name).error?.issues[0];
  if (issue?.code === 'too_big') return `Use ${issue.maximum} characters or fewer.`;
  return issue && 'Enter your name for the record.';
}

/** Runs an export: saves the name for a PDF, sends unsent entries, then shares the file. */
export function useLogExport(options: ExportOptions, onClose: () => void) {
  const account = useAccount();
  const { fileSharing } = usePlatformServices();
  const nameInputRef = useRef<TextInputInstance>(null);
  const [typedName, setTypedName] = useState<string | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isExporting, setIsExporting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const name = typedName ?? account.fullName ?? '';
  const needsName = options.format === 'pdf';
  const nameError = needsName ? getNameError(name.trim()) : undefined;

  async function runExportSteps() {
    const fullName = name.trim();
    if (needsName && fullName !== account.fullName) await saveAccountChanges({ fullName });
    if (!(await sendUnsentEntries())) return setErrorMessage(UNSENT_MESSAGE);
    await exportAndShareLog(fileSharing, account.id, options);
    closeExport();
  }

  async function startExport() {
    setHasSubmitted(true);
    if (nameError) return nameInputRef.current?.focus();
    setErrorMessage(null);
    setIsExporting(true);
    await runExportSteps().catch((error) =>
      setErrorMessage(getErrorMessage(error, ERROR_MESSAGES)),
    );
    setIsExporting(false);
  }

  function closeExport() {
    setTypedName(null);
    setHasSubmitted(false);
    setErrorMessage(null);
    onClose();
  }

  return {
    nameField: {
      value: name,
      error: hasSubmitted ? nameError : undefined,
      onChangeText: setTypedName,
    },
    nameInputRef,
    isExporting,
    errorMessage,
    startExport,
    closeExport,
  };
}
