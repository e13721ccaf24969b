import { useFormik, type FormikHelpers, type FormikProps, type FormikValues } from 'formik';
import type { ZodType } from 'zod';
import { toFormikValidate } from 'zod-formik-adapter';

interface ZodFormOptions<Values, ParsedValues> {
  schema: ZodType<ParsedValues, Values>;
  initialValues: NoInfer<Values>;
  enableReinitialize?: boolean;
  onSubmit: (values: ParsedValues, helpers: FormikHelpers<Values>) => unknown;
}

/** A Formik form that `schema` validates. `onSubmit` receives the schema's parsed output. */
export function useZodForm<Values extends FormikValues, ParsedValues>({
  schema,
  onSubmit,
  ...formikConfig
}: ZodFormOptions<Values, ParsedValues>): FormikProps<Values> {
  return useFormik<Values>({
    ...formikConfig,
    validate: toFormikValidate<unknown>(schema),
    onSubmit: async (values, helpers) => onSubmit(schema.parse(values), helpers),
  });
}
