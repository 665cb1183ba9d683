import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';

/** A form that validates with `schema` on submit, and on each change after that. */
export function useSchemaForm<Values extends FieldValues>(
  schema: { __outputType: Values; type: string },
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values> {
  return useForm<Values>({
    resolver: yupResolver(schema as AnyObjectSchema) as Resolver<Values>,
    defaultValues,
  });
}
