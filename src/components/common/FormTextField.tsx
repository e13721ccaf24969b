import type { FormikProps } from 'formik';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'onChangeText' | 'onBlur'
> {
  form: FormikProps<Values>;
  name: keyof Values & string;
}

/** Shows the field's error after a submit, or after the user edits and leaves the field. */
export function FormTextField<Values>({ form, name, ...fieldProps }: FormTextFieldProps<Values>) {
  const { value, initialValue, touched, error } = form.getFieldMeta<string>(name);

  function markTouchedIfEdited() {
    if (value !== initialValue && !touched) form.setFieldTouched(name);
  }

  return (
    <TextField
      {...fieldProps}
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => form.setFieldValue(name, text)}
      onBlur={markTouchedIfEdited}
    />
  );
}
