import {
  listAllowedDecisions,
  type EntryDetail,
  type TimesheetEntry,
} from '@shiftlark/domain/timesheet';
import CircleX from 'lucide-react-native/icons/circle-x';
import FileClock from 'lucide-react-native/icons/file-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import {
  Button,
  Card,
  ListGroup,
  ListRow,
  QueryView,
  Row,
  ScrollScreen,
} from '@/components/common';
import { EntryCard } from '@/components/timesheet/EntryCard';
import { EntryDecisionButtons } from '@/components/timesheet/EntryDecisionButtons';
import { EntryHistory } from '@/components/timesheet/EntryHistory';
import { QueriedNotice } from '@/components/timesheet/QueriedNotice';
import { TimesComparison } from '@/components/timesheet/TimesComparison';
import { useDecideEntry } from '@/hooks/approvals/useTimesheetApprovals';
import { useSession } from '@/hooks/common';
import { useTimesheetEntry } from '@/hooks/timesheet/useTimesheet';
import {
  openScreen,
  requestConfirmation,
  type ScreenProps,
} from '@/services/common';

export function TimesheetEntryScreen({ route }: ScreenProps<'TimesheetEntry'>) {
  const { entryId } = route.params;
  const { user } = useSession();
  const query = useTimesheetEntry(entryId);
  const decisionProps = useDecideEntry();
  const isOwnEntry = query.data?.entry.userId === user.id;
  const editableDetail = query.data?.entry.isVoid ? undefined : query.data;
  const openForm = () => openScreen('ProposeEntry', { entryId });

  async function confirmVoid(entry: TimesheetEntry) {
    const confirmation = await requestConfirmation({
      title: 'Mark as not worked?',
      message: `These hours will no longer count, and ${entry.userName} will be told. The clock times stay in the history.`,
      confirmLabel: 'Mark as not worked',
      isDestructive: true,
      note: { label: 'Note', isRequired: true },
    });
    if (confirmation)
      decisionProps.decideEntry({
        entry,
        decision: 'void',
        note: confirmation.note,
      });
  }

  function renderFooter({ entry, canDecide }: EntryDetail) {
    if (canDecide) {
      return (
        listAllowedDecisions(entry).includes('approve') && (
          <Row wrap>
            <EntryDecisionButtons entry={entry} {...decisionProps} />
          </Row>
        )
      );
    }
    const label = entry.flags.includes('missing_clock_out')
      ? 'Add finish time'
      : 'Correct these hours';
    return (
      <Button
        icon={Pencil}
        label={label}
        variant={entry.status === 'queried' ? 'filled' : 'tonal'}
        onPress={openForm}
      />
    );
  }

  return (
    <ScrollScreen
      title="Hours"
      subtitle={isOwnEntry ? undefined : query.data?.entry.userName}
      actions={
        editableDetail?.canDecide && (
          <Button
            icon={Pencil}
            label="Edit"
            variant="text"
            size="small"
            onPress={openForm}
          />
        )
      }
      footer={editableDetail && renderFooter(editableDetail)}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {({ entry }) => (
          <>
            {isOwnEntry && entry.status === 'queried' && (
              <QueriedNotice entry={entry} />
            )}
            <EntryCard entry={entry} />
            <Card>
              <TimesComparison entry={entry} />
            </Card>
            <EntryHistory entry={entry} />
            {editableDetail?.canDecide && (
              <ListGroup>
                <ListRow
                  icon={FileClock}
                  title="See the whole week"
                  onPress={() =>
                    openScreen('Timesheet', {
                      userId: entry.userId,
                      date: entry.date,
                    })
                  }
                />
                <ListRow
                  icon={CircleX}
                  title="Mark as not worked"
                  isDestructive
                  onPress={() => confirmVoid(entry)}
                />
              </ListGroup>
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
