import { hasErrorCode } from '@shiftlark/api';
import { formatCount } from '@shiftlark/domain/common';
import {
  formatShift,
  shiftCheckSchema,
  shiftFormSchema,
  toShiftPattern,
  type Shift,
  type ShiftFormValues,
  type ShiftPattern,
} from '@shiftlark/domain/rota';
import { getWeekStart } from '@shiftlark/domain/time';
import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';
import { Button, FormScreen, IconButton, Notice } from '@/components/common';
import { ShiftFields } from '@/components/rota/ShiftFields';
import { WarningList } from '@/components/rota/WarningList';
import {
  useSchemaForm,
  useSiteName,
  useTimezone,
  useUuid,
} from '@/hooks/common';
import {
  useCreateShifts,
  useDeleteShift,
  useShiftCheck,
  useUpdateShift,
} from '@/hooks/rota/useRotaEditor';
import {
  replaceScreen,
  requestConfirmation,
  type ScreenProps,
} from '@/services/common';

const DEFAULT_PATTERN: ShiftPattern = {
  startTime: '09:00',
  endTime: '17:00',
  breakMin: 30,
};

export function ShiftFormScreen({
  route,
  navigation,
}: ScreenProps<'ShiftForm'>) {
  const { siteId, date, user, shift } = route.params;
  const timezone = useTimezone();
  const id = useUuid();
  const form = useSchemaForm(shiftFormSchema, {
    ...(shift ? toShiftPattern(shift, timezone) : DEFAULT_PATTERN),
    userId: user?.id,
    dates: [date],
    note: shift?.note ?? '',
  });
  const values = useWatch({ control: form.control });
  const creation = useCreateShifts();
  const update = useUpdateShift();
  const deletion = useDeleteShift();

  // Once created, the shifts would be reported as overlapping themselves.
  const isCheckable =
    shiftCheckSchema.isValidSync(values) &&
    !creation.isPending &&
    !creation.isSuccess;
  const check = useShiftCheck(
    isCheckable
      ? {
          ...shiftCheckSchema.cast(values, { stripUnknown: true }),
          siteId,
          shiftId: shift?.id,
        }
      : null,
  );
  const isPublished = shift !== undefined && shift.status !== 'draft';
  const dayCount = values.dates?.length ?? 0;
  const actionLabel = shift
    ? 'Save'
    : `Add ${dayCount > 1 ? formatCount(dayCount, 'shift') : 'shift'}`;

  function saveShift({ dates, ...fields }: ShiftFormValues): Promise<unknown> {
    return shift
      ? update.mutateAsync({
          ...fields,
          shiftId: shift.id,
          version: shift.version,
          date: dates[0] ?? date,
        })
      : creation.mutateAsync({ ...fields, id, siteId, dates });
  }

  async function confirmDeletion(deletedShift: Shift) {
    const confirmation = await requestConfirmation({
      title: isPublished ? 'Cancel this shift?' : 'Delete this draft?',
      message:
        formatShift(deletedShift, timezone) +
        (deletedShift.status === 'published'
          ? `\n\nWe’ll tell ${user?.name} straight away.`
          : ''),
      confirmLabel: isPublished ? 'Cancel shift' : 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (confirmation)
      deletion.mutate(
        { shiftId: deletedShift.id, version: deletedShift.version },
        { onSuccess: () => navigation.goBack() },
      );
  }

  return (
    <FormScreen
      title={shift ? 'Edit shift' : 'New shift'}
      subtitle={useSiteName(siteId)}
      form={form}
      submitLabel={
        check.data?.warnings.length ? `${actionLabel} anyway` : actionLabel
      }
      // Saving a published shift overrides its warnings at once, so they must be on screen first.
      isSubmitDisabled={
        check.isFetching
          ? isPublished
          : isCheckable && Boolean(check.data?.blocker)
      }
      hasUnsavedChanges={
        deletion.isPending || deletion.isSuccess ? false : undefined
      }
      onSubmit={saveShift}
      actions={
        shift && (
          <>
            <Button
              variant="text"
              size="small"
              label="Find cover"
              onPress={() => replaceScreen('FindCover', { shiftId: shift.id })}
            />
            <IconButton
              icon={Trash}
              color="danger"
              label="Delete shift"
              isDisabled={deletion.isPending}
              onPress={() => confirmDeletion(shift)}
            />
          </>
        )
      }
      footer={
        shift &&
        hasErrorCode(
          update.error,
          'shift_version_conflict',
          'shift_cancelled',
        ) ? (
          <Button
            variant="outlined"
            label="See the latest details"
            onPress={() => replaceScreen('ShiftDetail', { shiftId: shift.id })}
          />
        ) : (
          isCheckable && <WarningList {...check.data} />
        )
      }
    >
      {isPublished && (
        <Notice message="Already published: staff see changes as soon as you save." />
      )}
      <ShiftFields
        form={form}
        siteId={siteId}
        weekStart={getWeekStart(date)}
        initialUser={user}
        allowsMultipleDays={!shift}
      />
    </FormScreen>
  );
}
