import { useNavigation } from '@react-navigation/native';

import { getErrorMessage, toApiError } from '@/services/api/apiError';
import { showToast } from '@/store/toastStore';

/** Returns a handler for a failed action: a plan limit opens the paywall, the rest show a toast. */
export function useErrorHandler(
  messagesByCode?: Partial<Record<string, string>>,
): (error: unknown) => void {
  const navigation = useNavigation();

  return (error) => {
    const { status, code, resetAt } = toApiError(error);
    if (status === 402) navigation.navigate('Paywall', { limitCode: code, resetAt });
    else showToast({ message: getErrorMessage(error, messagesByCode), tone: 'danger' });
  };
}
