import { useMutation } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

interface AuthRequest<Input> {
  sendRequest: (input: Input) => void;
  clearError: () => void;
  isPending: boolean;
  error: Error | null;
}

/** Tracks a request that carries credentials, and ignores a second submit while it is pending. */
export function useAuthRequest<Input = void>(
  mutationFn: (input: Input) => Promise<void>,
): AuthRequest<Input> {
  // `gcTime: 0` removes the credentials from the mutation cache when the form unmounts.
  const { mutate, reset, isPending, error } = useMutation({ mutationFn, gcTime: 0 });

  function sendRequest(input: Input) {
    if (isPending) return;
    // On a small phone, the keyboard leaves no room for an error banner.
    Keyboard.dismiss();
    mutate(input);
  }

  return { sendRequest, clearError: reset, isPending, error };
}
