import { dateSchema } from '@shiftlark/domain/common';
import {
  getExpectedReturnRange,
  getReturnRange,
  sicknessReportSchema,
  type SicknessReport,
} from '@shiftlark/domain/leave';
import { addDays } from '@shiftlark/domain/time';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { object } from 'yup';
import { Button, DateField, FormSheet } from '@/components/common';
import { useSchemaForm, useSession, useToday } from '@/hooks/common';
import {
  useCloseSickness,
  useUpdateExpectedReturn,
} from '@/hooks/leave/useSickness';

interface SheetProps {
  report: SicknessReport;
  onClose: () => void;
}

const returnSchema = object({
  returnDate: dateSchema.required('Choose the first day back'),
});
const expectedReturnSchema = sicknessReportSchema.pick(['expectedReturn']);

function ReturnSheet({ report, onClose }: SheetProps) {
  const today = useToday();
  const closeSickness = useCloseSickness();
  const { startDate, endDate } = getReturnRange(report.startDate, today);
  const defaultDate = startDate < today ? today : endDate;
  const form = useSchemaForm(returnSchema, {
    returnDate: report.endDate ? addDays(report.endDate, 1) : defaultDate,
  });
  const returnDate = useWatch({ control: form.control, name: 'returnDate' });
  return (
    <FormSheet
      title="Back at work"
      form={form}
      submitLabel="Confirm return"
      onClose={onClose}
      onSubmit={(values) =>
        closeSickness.mutateAsync({ reportId: report.id, ...values })
      }
    >
      <DateField
        control={form.control}
        name="returnDate"
        label="First day back"
        minDate={startDate}
        maxDate={endDate}
        hint={
          returnDate === startDate
            ? 'That’s the first day off, so no sick days will be recorded.'
            : 'The first day fit for work, even if it’s a day off.'
        }
      />
    </FormSheet>
  );
}

function ExpectedReturnSheet({ report, onClose }: SheetProps) {
  const updateExpectedReturn = useUpdateExpectedReturn();
  const { startDate, endDate } = getExpectedReturnRange(
    report.startDate,
    useToday(),
  );
  const form = useSchemaForm(expectedReturnSchema, {
    expectedReturn: report.expectedReturn,
  });
  return (
    <FormSheet
      title="Change date"
      form={form}
      submitLabel="Save"
      onClose={onClose}
      onSubmit={(values) =>
        updateExpectedReturn.mutateAsync({ reportId: report.id, ...values })
      }
    >
      <DateField
        control={form.control}
        name="expectedReturn"
        label="Expected return"
        isOptional
        minDate={startDate}
        maxDate={endDate}
      />
    </FormSheet>
  );
}

/** The children of a row. Only a manager can correct a closed report. */
export function SicknessActions({ report }: { report: SicknessReport }) {
  const isOwnReport = useSession().user.id === report.userId;
  const [openSheet, setOpenSheet] = useState<
    'return' | 'expectedReturn' | null
  >(null);
  const isOpen = report.status === 'open';
  const Sheet = openSheet === 'return' ? ReturnSheet : ExpectedReturnSheet;
  return (
    <>
      <Button
        fill
        size="small"
        variant="outlined"
        label="Change date"
        onPress={() => setOpenSheet(isOpen ? 'expectedReturn' : 'return')}
      />
      {isOpen && (
        <Button
          fill
          size="small"
          label={isOwnReport ? 'I’m back' : 'Record return'}
          onPress={() => setOpenSheet('return')}
        />
      )}
      {openSheet && (
        <Sheet report={report} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
