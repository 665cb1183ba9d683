import {
  listRefusalReasons,
  PRODUCT_CATEGORIES,
  PRODUCT_CATEGORY_LABELS,
  REFUSAL_REASON_LABELS,
  refusedSaleSchema,
} from '@shiftlark/domain/reports';
import { useWatch } from 'react-hook-form';
import { Card, ChipsField, FormScreen, TextField } from '@/components/common';
import { OccurrenceCard } from '@/components/reports/OccurrenceCard';
import { useSchemaForm } from '@/hooks/common';
import { occurrenceFields, useOccurrence } from '@/hooks/reports/useOccurrence';
import { useSubmitRefusedSale } from '@/hooks/reports/useReports';
import { spacing } from '@/theme';

const formSchema = refusedSaleSchema.shape(occurrenceFields);
const PRODUCT_OPTIONS = PRODUCT_CATEGORIES.map((value) => ({
  value,
  label: PRODUCT_CATEGORY_LABELS[value],
}));

export function NewRefusedSaleScreen() {
  const { defaultValues, toSubmission } = useOccurrence();
  const form = useSchemaForm(formSchema, {
    ...defaultValues,
    productCategory: undefined,
    refusalReason: undefined,
    customerDescription: '',
  });
  const submitRefusedSale = useSubmitRefusedSale();
  const { control } = form;
  const reasons = listRefusalReasons(
    useWatch({ control, name: 'productCategory' }),
  );

  return (
    <FormScreen
      title="New refused sale"
      form={form}
      submitLabel="Record refusal"
      onSubmit={(values) => submitRefusedSale.mutateAsync(toSubmission(values))}
    >
      <Card gap={spacing.card}>
        <ChipsField
          control={control}
          name="productCategory"
          label="Product"
          options={PRODUCT_OPTIONS}
        />
        <ChipsField
          control={control}
          name="refusalReason"
          label="Reason"
          options={reasons.map((value) => ({
            value,
            label: REFUSAL_REASON_LABELS[value],
          }))}
        />
      </Card>
      <OccurrenceCard control={control}>
        <TextField
          control={control}
          name="customerDescription"
          label="Customer description"
          placeholder="About 17, red jacket…"
          isOptional
        />
      </OccurrenceCard>
    </FormScreen>
  );
}
