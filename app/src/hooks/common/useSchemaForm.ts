import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { createSchemaResolver } from '@/services/common/schema-resolver';

/** A form that validates with `schema` on submit, and on each change after that. */
export function useSchemaForm<Values extends FieldValues>(
  schema: { __outputType: Values; type: string },
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values> {
  return useForm<Values>({
    resolver: createSchemaResolver<Values>(schema as AnyObjectSchema),
    defaultValues,
  });
}
