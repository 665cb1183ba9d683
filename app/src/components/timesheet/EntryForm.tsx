import { getErrorText } from '@shiftlark/api';
import {
  formatDate,
  formatDuration,
  toLocalDate,
} from '@shiftlark/domain/time';
import {
  calculateMinutes,
  entryFormSchema,
  findTimesViolation,
  finishedEntryFormSchema,
  fromLocalWorkTimes,
  getInitialLocalTimes,
  type EntryPrefill,
  type Timesheet,
  type TimesheetEntry,
  type WorkTimes,
} from '@shiftlark/domain/timesheet';
import { randomUUID } from 'expo-crypto';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Card,
  DateField,
  DetailRow,
  FormScreen,
  Notice,
  Row,
  SelectField,
  SwitchField,
  Text,
  TextField,
  TimeField,
} from '@/components/common';
import { useNow, useSchemaForm, useSession } from '@/hooks/common';
import {
  toEntryTarget,
  useSaveEntryTimes,
} from '@/hooks/timesheet/useEntryMutations';
import { spacing } from '@/theme';
import { BreakFields } from './BreakFields';
import { TimesComparison } from './TimesComparison';

/** Below this duration, a finish time could also mean the end of a 24-hour shift. */
const MAX_AMBIGUOUS_MIN = 4 * 60;

interface EntryFormProps extends Pick<Timesheet, 'user' | 'canDecide'> {
  /** The entry to correct. Without it, the form adds one. */
  entry: TimesheetEntry | undefined;
  prefill: EntryPrefill;
}

function createRequestFields(entry: TimesheetEntry | undefined) {
  return { id: randomUUID(), target: entry ? toEntryTarget(entry) : null };
}

function TimesSummary({ times }: { times: WorkTimes }) {
  const { workedMin, breakMin } = calculateMinutes(times);
  const label =
    breakMin > 0 ? `Worked, after ${formatDuration(breakMin)} break` : 'Worked';
  return (
    times.end && (
      <DetailRow
        label={label}
        value={<Text weight="bold">{formatDuration(workedMin)}</Text>}
      />
    )
  );
}

export function EntryForm({ user, canDecide, entry, prefill }: EntryFormProps) {
  const {
    org: { timezone },
    sites,
  } = useSession();
  const now = useNow();
  // The form overwrites the version that it was filled from, never a later clock event.
  const [request, setRequest] = useState(() => createRequestFields(entry));
  const saveTimes = useSaveEntryTimes(canDecide);
  const siteOptions = sites
    .filter(
      (site) => user.siteIds.includes(site.id) && site.id !== entry?.siteId,
    )
    .map((site) => ({ value: site.id, label: site.name }));
  if (entry)
    siteOptions.unshift({ value: entry.siteId, label: entry.siteName });

  // A manager can clear the finish time to undo an accidental clock-out.
  const canBeRunning =
    !entry ||
    entry.status === 'running' ||
    (canDecide && now < entry.expiresAt);
  const form = useSchemaForm(
    canBeRunning ? entryFormSchema : finishedEntryFormSchema,
    {
      ...getInitialLocalTimes(entry, prefill, timezone),
      siteId: entry?.siteId ?? prefill.siteId ?? siteOptions[0]?.value,
      note: '',
      isApproved: true,
    },
  );
  const { control } = form;
  const [date, startTime, endTime, isOver24Hours, breaks] = useWatch({
    control,
    name: ['date', 'startTime', 'endTime', 'isOver24Hours', 'breaks'],
  });
  const times =
    date && startTime
      ? fromLocalWorkTimes(
          { date, startTime, endTime, isOver24Hours, breaks },
          timezone,
          entry,
        )
      : null;
  const violation = times && findTimesViolation(times, now);
  const endDate = times?.end && toLocalDate(times.end, timezone);
  const isAmbiguous =
    times?.end &&
    calculateMinutes({ ...times, breaks: [] }).workedMin < MAX_AMBIGUOUS_MIN;

  function reloadTimes() {
    setRequest(createRequestFields(entry));
    form.reset(
      {
        ...form.getValues(),
        ...getInitialLocalTimes(entry, prefill, timezone),
      },
      { keepDefaultValues: true },
    );
  }

  function renderFooter() {
    if (entry?.version !== request.target?.version && !saveTimes.isSuccess) {
      return (
        <Notice
          tone="warning"
          message="There’s a newer version of these hours."
          action={{ label: 'Load it', onPress: reloadTimes }}
        />
      );
    }
    return violation ? (
      <Notice tone="danger" message={getErrorText(violation)} />
    ) : (
      times && <TimesSummary times={times} />
    );
  }

  return (
    <FormScreen
      title={entry ? `${canDecide ? 'Edit' : 'Correct'} hours` : 'Add hours'}
      subtitle={canDecide ? user.name : 'Your manager will check this'}
      form={form}
      submitLabel={canDecide ? 'Save hours' : 'Send to manager'}
      isSubmitDisabled={violation !== null}
      footer={renderFooter()}
      onSubmit={({ siteId, note, isApproved, ...localTimes }) =>
        saveTimes.mutateAsync({
          ...request,
          userId: user.id,
          times: fromLocalWorkTimes(localTimes, timezone, entry),
          siteId,
          note,
          isApproved,
        })
      }
    >
      {entry && (
        <Card>
          <TimesComparison entry={entry} />
        </Card>
      )}
      <Card gap={spacing.card}>
        <DateField
          control={control}
          name="date"
          label="Date"
          maxDate={toLocalDate(now, timezone)}
        />
        <Row align="flex-start">
          <TimeField fill control={control} name="startTime" label="Start" />
          <TimeField
            fill
            control={control}
            name="endTime"
            label="Finish"
            isOptional={canBeRunning}
            hint={endDate && endDate !== date ? formatDate(endDate) : undefined}
          />
        </Row>
        {canBeRunning && !endTime && (
          <Text variant="small" color="secondary">
            Still working? Leave the finish empty, and{' '}
            {canDecide ? 'they' : 'you'} can clock out as usual.
          </Text>
        )}
        {isOver24Hours || isAmbiguous ? (
          <SwitchField
            control={control}
            name="isOver24Hours"
            label="24 hours or longer"
          />
        ) : null}
        <BreakFields control={control} times={times} />
      </Card>
      <Card gap={spacing.card}>
        {siteOptions.length !== 1 && (canDecide || !entry) && (
          <SelectField
            control={control}
            name="siteId"
            label="Site"
            icon={MapPin}
            options={siteOptions}
          />
        )}
        <TextField
          control={control}
          name="note"
          label="Note"
          placeholder="What happened?"
          multiline
        />
        {canDecide && endTime ? (
          <SwitchField
            control={control}
            name="isApproved"
            label="Approve these hours"
          />
        ) : null}
      </Card>
    </FormScreen>
  );
}
