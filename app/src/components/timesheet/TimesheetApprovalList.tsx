import { formatDate } from '@shiftlark/domain/time';
import { isBulkApprovable } from '@shiftlark/domain/timesheet';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  Avatar,
  Button,
  Card,
  Column,
  QueryList,
  Row,
  Text,
} from '@/components/common';
import {
  useApproveAllWithoutFlags,
  useDecideEntry,
  useTimesheetApprovals,
} from '@/hooks/approvals/useTimesheetApprovals';
import { openScreen } from '@/services/common';
import { spacing } from '@/theme';
import { EntryDecisionButtons } from './EntryDecisionButtons';
import { EntryFlags } from './EntryFlags';
import { TimesComparison } from './TimesComparison';

export function TimesheetApprovalList() {
  const query = useTimesheetApprovals();
  const decisionProps = useDecideEntry();
  const approveAll = useApproveAllWithoutFlags();
  return (
    <QueryList
      query={query}
      items={query.data}
      empty={{
        icon: CircleCheck,
        tone: 'success',
        title: 'Nothing to approve',
        message: 'Hours appear here when your team clocks out.',
      }}
      header={
        (query.hasNextPage || query.data?.some(isBulkApprovable)) && (
          <Button
            icon={CheckCheck}
            variant="tonal"
            label="Approve all without flags"
            isLoading={approveAll.isPending}
            onPress={() => approveAll.mutate()}
          />
        )
      }
      renderItem={(entry) => {
        const lastChange = entry.history.at(-1);
        return (
          <Card
            testID="timesheet-approval"
            tone={entry.flags.length > 0 ? 'warning' : undefined}
            gap={spacing.md}
            onPress={() => openScreen('TimesheetEntry', { entryId: entry.id })}
            footer={<EntryDecisionButtons entry={entry} {...decisionProps} />}
          >
            <Row gap={spacing.md}>
              <Avatar name={entry.userName} size={40} />
              <Column gap={0} fill>
                <Text variant="heading">{entry.userName}</Text>
                <Text variant="small" color="secondary">
                  {formatDate(entry.date)} · {entry.siteName}
                </Text>
              </Column>
            </Row>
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
      }}
    />
  );
}
