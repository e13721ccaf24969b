import type { TextInputProps } from 'react-native';

const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_INPUT_PROPS = {
  ...VERBATIM_INPUT_PROPS,
  inputMode: 'email',
  autoComplete: 'email',
  // iOS saves and fills a password only together with a username field.
  textContentType: 'username',
} as const satisfies TextInputProps;

export const CURRENT_PASSWORD_INPUT_PROPS = {
  ...VERBATIM_INPUT_PROPS,
  secureTextEntry: true,
  autoComplete: 'current-password',
  returnKeyType: 'go',
} as const satisfies TextInputProps;

export const NEW_PASSWORD_INPUT_PROPS = {
  ...CURRENT_PASSWORD_INPUT_PROPS,
  autoComplete: 'new-password',
} as const satisfies TextInputProps;
