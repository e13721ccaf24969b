import type { ComponentProps, RefObject } from 'react';
import { ScrollView, StyleSheet, View, type TextInputInstance } from 'react-native';

import { FormTextField, ValueChip } from '@/components/common';
import { spacing } from '@/styles';
import type { EntryFormValues } from '@/utils/log/entrySchema';

interface SuggestionFieldProps extends ComponentProps<typeof FormTextField<EntryFormValues>> {
  suggestions?: string[];
  /** The field that the return key focuses. */
  nextFieldRef: RefObject<TextInputInstance | null>;
}

/** A field of the entry form, with optional chips that fill it in one tap. */
export function SuggestionField({
  suggestions = [],
  nextFieldRef,
  ...fieldProps
}: SuggestionFieldProps) {
  const { form, name } = fieldProps;

  return (
    <View>
      <FormTextField
        {...fieldProps}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => nextFieldRef.current?.focus()}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.fullBleed}
          contentContainerStyle={styles.chips}
        >
          {suggestions.map((suggestion) => (
            <ValueChip
              key={suggestion}
              label={suggestion}
              aria-label={`Use ${suggestion}`}
              onPress={() => form.setFieldValue(name, suggestion)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
