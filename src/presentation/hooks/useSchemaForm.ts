import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import * as v from 'valibot';

/** A flat form checked by `schema`. `@hookform/resolvers` would bundle both libraries a second time. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver(values) {
      const parsed = v.safeParse(schema, values, { abortPipeEarly: true });
      if (parsed.success) return { values: parsed.output, errors: {} };
      const errors = parsed.issues.map(issue => [
        v.getDotPath(issue),
        { type: issue.type, message: issue.message },
      ]);
      return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Input> };
    },
  });
}
