import { useState, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputInstance,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { usePendingText } from '@/hooks/usePendingText';
import { makeStyles, MAX_FONT_SCALE, radii, sizes, spacing, typography } from '@/styles';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only, as in a search field. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  hideLabel = false,
  error,
  hint,
  icon,
  style,
  value,
  secureTextEntry,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const [pendingText, setPendingText] = usePendingText();

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          Boolean(error) && styles.invalidFrame,
          inputProps.editable === false && styles.readOnlyFrame,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} tone="secondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          {...inputProps}
          value={value === undefined ? undefined : (pendingText ?? value)}
          secureTextEntry={secureTextEntry && !isRevealed}
          onChangeText={(text) => {
            setPendingText(text);
            onChangeText?.(text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            tone="secondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="secondary" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const BORDER_WIDTH = 1.5;

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.dangerFill },
  readOnlyFrame: { backgroundColor: colors.surfaceMuted },
  icon: { paddingLeft: spacing.md },
  // No lineHeight: iOS misaligns single-line input text that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2 * BORDER_WIDTH,
    padding: spacing.md,
    color: colors.text,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    // The frame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 96, maxHeight: 160, textAlignVertical: 'top' },
}));
