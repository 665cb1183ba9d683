import { formatDate } from '@shiftlark/domain/time';
import type { TimesheetEntry } from '@shiftlark/domain/timesheet';
import type { ReactNode } from 'react';
import { Card, PersonHeading, Text } from '@/components/common';
import { openScreen } from '@/services/common';
import { spacing, type Tone } from '@/theme';
import { EntryFlags } from './EntryFlags';
import { TimesComparison } from './TimesComparison';

interface TeamEntryCardProps {
  entry: TimesheetEntry;
  tone?: Tone;
  footer?: ReactNode;
}

export function TeamEntryCard({ entry, ...cardProps }: TeamEntryCardProps) {
  const lastChange = entry.history.at(-1);
  return (
    <Card
      {...cardProps}
      testID="timesheet-approval"
      gap={spacing.md}
      onPress={() => openScreen('TimesheetEntry', { entryId: entry.id })}
    >
      <PersonHeading
        name={entry.userName}
        detail={`${formatDate(entry.date)} · ${entry.siteName}`}
      />
      <TimesComparison entry={entry} />
      <EntryFlags entry={entry} />
      {lastChange?.note ? (
        <Text variant="small">
          {lastChange.actor.id === entry.userId
            ? ''
            : `${lastChange.actor.name}: `}
          “{lastChange.note}”
        </Text>
      ) : null}
    </Card>
  );
}
