import {
  formatDays,
  getAbsentDayPart,
  leaveRequestSchema,
  type UserLeave,
} from '@shiftlark/domain/leave';
import { useWatch } from 'react-hook-form';
import {
  Card,
  ChipsField,
  Column,
  DateField,
  FormScreen,
  Notice,
  Row,
  SegmentedTabs,
  SwitchField,
  TextField,
} from '@/components/common';
import { useSchemaForm, useSession, useToday, useUuid } from '@/hooks/common';
import { useLeavePreview } from '@/hooks/leave/useLeavePreview';
import { useCreateLeave } from '@/hooks/leave/useLeaveRequests';
import { replaceScreen } from '@/services/common';
import { spacing } from '@/theme';
import { BalanceCard } from './BalanceCard';
import { LeavePreviewCard } from './LeavePreviewCard';
import { WorkDatesField } from './WorkDatesField';

const TYPE_OPTIONS = [
  { value: 'holiday', label: 'Holiday' },
  { value: 'unpaid', label: 'Unpaid' },
  { value: 'other', label: 'Other' },
];

const DAY_PART_OPTIONS = [
  { value: 'full', label: 'All day' },
  { value: 'morning', label: 'Morning' },
  { value: 'afternoon', label: 'Afternoon' },
] as const;

interface LeaveFormProps {
  title: string;
  leave: UserLeave;
  /** A manager records approved leave for `leave.profile`. */
  isRecording: boolean;
}

export function LeaveForm({
  title,
  leave: { profile, requests, balances },
  isRecording,
}: LeaveFormProps) {
  const { org } = useSession();
  const today = useToday();
  const id = useUuid();
  const createLeave = useCreateLeave(isRecording ? profile.id : undefined);
  const form = useSchemaForm(leaveRequestSchema, {
    type: 'holiday',
    halfStart: false,
    halfEnd: false,
    note: '',
  });
  const { control } = form;
  const [type, startDate, endDate, halfStart, halfEnd] = useWatch({
    control,
    name: ['type', 'startDate', 'endDate', 'halfStart', 'halfEnd'],
  });
  const draft = { type, startDate, endDate, halfStart, halfEnd };
  // A saved attempt of this form must not block its own retry as an overlap.
  const account = {
    profile,
    policy: org,
    today,
    requests: requests.filter((request) => request.id !== id),
  };
  const { preview, errorText } = useLeavePreview(draft, account, isRecording);
  const actionLabel = isRecording ? 'Record leave' : 'Send request';

  function setDayPart(part: string | null) {
    form.setValue('halfStart', part === 'afternoon');
    form.setValue('halfEnd', part === 'morning');
  }

  function handleDatesChange(nextStartDate: string, nextEndDate: string) {
    form.setValue('endDate', nextEndDate, {
      shouldValidate: form.formState.isSubmitted,
    });
    if ((nextStartDate === nextEndDate) !== (startDate === endDate))
      setDayPart('full');
  }

  return (
    <FormScreen
      title={title}
      subtitle={isRecording ? profile.name : undefined}
      form={form}
      submitLabel={
        preview ? `${actionLabel} · ${formatDays(preview.days)}` : actionLabel
      }
      isSubmitDisabled={Boolean(errorText) || preview?.isLoading}
      footer={errorText ? <Notice tone="danger" message={errorText} /> : null}
      onSubmit={(values) =>
        createLeave.mutateAsync({
          ...values,
          id,
          workDates: profile.hasVariablePattern
            ? preview?.chargedDates
            : undefined,
        })
      }
      onSuccess={
        isRecording
          ? (request) =>
              replaceScreen('LeaveRequest', { requestId: request.id })
          : undefined
      }
    >
      <Card gap={spacing.md}>
        <ChipsField
          control={control}
          name="type"
          label="Type of leave"
          options={TYPE_OPTIONS}
        />
        <Row align="flex-start">
          <DateField
            fill
            control={control}
            name="startDate"
            label="First day"
            minDate={isRecording ? undefined : today}
            onChange={(date) =>
              handleDatesChange(
                date,
                endDate > date && endDate !== startDate ? endDate : date,
              )
            }
          />
          <DateField
            fill
            control={control}
            name="endDate"
            label="Last day"
            minDate={startDate}
            onChange={(date) => handleDatesChange(startDate, date)}
          />
        </Row>
        {preview && startDate === endDate && (
          <SegmentedTabs
            label="Part of the day"
            options={DAY_PART_OPTIONS}
            value={getAbsentDayPart(draft, startDate)}
            onChange={setDayPart}
          />
        )}
        {preview && startDate !== endDate && (
          <Column gap={spacing.xs}>
            <SwitchField
              control={control}
              name="halfStart"
              label="First day: afternoon only"
            />
            <SwitchField
              control={control}
              name="halfEnd"
              label="Last day: morning only"
            />
          </Column>
        )}
      </Card>
      {preview && profile.hasVariablePattern && (
        <Card>
          <WorkDatesField
            label={`Days ${isRecording ? 'they' : 'you'} would have worked`}
            hint={
              preview.hasShiftsError
                ? 'The rota didn’t load, so tick each day yourself.'
                : 'Days on the rota are ticked. Add any others.'
            }
            range={draft}
            workDates={preview.chargedDates}
            onChange={preview.setWorkDate}
          />
        </Card>
      )}
      <Card>
        <TextField control={control} name="note" label="Note" isOptional />
      </Card>
      {preview ? (
        <LeavePreviewCard preview={preview} isBlocked={Boolean(errorText)} />
      ) : (
        <BalanceCard balance={balances[0]} />
      )}
    </FormScreen>
  );
}
