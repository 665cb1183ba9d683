import {
  listRefusalReasons,
  PRODUCT_CATEGORIES,
  PRODUCT_CATEGORY_LABELS,
  REFUSAL_REASON_LABELS,
  refusedSaleSchema,
} from '@shiftlark/domain/reports';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ChipsField, Column, FormScreen, TextField } from '@/components/common';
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
      <Column gap={spacing.screen} style={styles.choices}>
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
      </Column>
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

const styles = StyleSheet.create({ choices: { marginBottom: spacing.sm } });
