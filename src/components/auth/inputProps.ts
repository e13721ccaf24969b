import type { TextFieldProps } from '@/components/common/TextField';
import { NEW_PASSWORD_HINT } from '@/utils/account/formSchemas';

const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_INPUT_PROPS = {
  ...VERBATIM_INPUT_PROPS,
  inputMode: 'email',
  autoComplete: 'email',
  // iOS saves and fills a password only together with a username field.
  textContentType: 'username',
} as const satisfies Partial<TextFieldProps>;

export const CURRENT_PASSWORD_INPUT_PROPS = {
  ...VERBATIM_INPUT_PROPS,
  secureTextEntry: true,
  autoComplete: 'current-password',
  returnKeyType: 'go',
} as const satisfies Partial<TextFieldProps>;

export const NEW_PASSWORD_INPUT_PROPS = {
  ...CURRENT_PASSWORD_INPUT_PROPS,
  autoComplete: 'new-password',
  hint: NEW_PASSWORD_HINT,
} as const satisfies Partial<TextFieldProps>;
