import { Keyboard, TextInput, useWindowDimensions } from 'react-native';

import { IconButton, Row } from '@/components/common';
import { useTheme } from '@/contexts/ThemeContext';
import { zMessageRequest } from '@/services/api/generated/zod.gen';
import { makeStyles, MAX_FONT_SCALE, sizes, spacing, typography } from '@/styles';
import { playHaptic } from '@/utils/haptics';

interface ComposerProps {
  draft: string;
  onChangeDraft: (draft: string) => void;
  placeholder: string;
  isEditable: boolean;
  canSend: boolean;
  onSend: (text: string) => void;
}

const MAX_MESSAGE_LENGTH = zMessageRequest.shape.text.maxLength ?? undefined;
const MAX_INPUT_HEIGHT = 132;

export function Composer({
  draft,
  onChangeDraft,
  placeholder,
  isEditable,
  canSend,
  onSend,
}: ComposerProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  // Not the `rows` prop: once it has been set, Android resets it to one visible line.
  const maxHeight = draft ? MAX_INPUT_HEIGHT : sizes.button * Math.max(fontScale, 1);
  const text = draft.trim();

  function sendDraft() {
    playHaptic('selection');
    // The keyboard would cover most of the reply.
    Keyboard.dismiss();
    onChangeDraft('');
    onSend(text);
  }

  return (
    <Row align="flex-end">
      <TextInput
        aria-label="Message"
        aria-disabled={!isEditable}
        value={draft}
        onChangeText={onChangeDraft}
        editable={isEditable}
        multiline
        maxLength={MAX_MESSAGE_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholder={placeholder}
        placeholderTextColor={isEditable ? colors.textSecondary : colors.textDisabled}
        cursorColor={colors.primary}
        keyboardAppearance={colorScheme}
        style={[styles.input, { maxHeight }, !isEditable && styles.disabledInput]}
      />
      <IconButton
        icon="arrow-up"
        label="Send"
        variant="primary"
        size="large"
        disabled={!canSend || text === ''}
        onPress={sendDraft}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg - 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: sizes.button / 2,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    outlineColor: colors.primary,
  },
  disabledInput: { backgroundColor: colors.surfaceMuted },
}));
