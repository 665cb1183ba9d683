import {
  findStandingDecision,
  type TimesheetEntry,
} from '@shiftlark/domain/timesheet';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { Button, Notice } from '@/components/common';
import { useReplyToQuery } from '@/hooks/timesheet/useEntryMutations';
import { requestConfirmation } from '@/services/common';

/** Tells the user why their own entry is queried, and takes their reply. */
export function QueriedNotice({ entry }: { entry: TimesheetEntry }) {
  const reply = useReplyToQuery(entry);
  const decision = findStandingDecision(entry);

  async function requestReply() {
    const confirmation = await requestConfirmation({
      title: `Reply to ${decision?.actor.name ?? 'your manager'}`,
      message: decision && `“${decision.note}”`,
      confirmLabel: 'Send reply',
      note: {
        label: 'Your reply',
        isRequired: true,
        initialValue: reply.isError ? reply.variables : '',
      },
    });
    if (confirmation) reply.mutate(confirmation.note);
  }

  return (
    <Notice
      tone="warning"
      icon={MessageSquare}
      title={
        decision
          ? `${decision.actor.name} has a question`
          : 'What time did you finish?'
      }
      message={
        decision?.note ??
        'You didn’t clock out. Add your finish time so that these hours count, or reply if you didn’t work.'
      }
    >
      <Button
        label="Reply"
        size="small"
        variant="outlined"
        isLoading={reply.isPending}
        onPress={requestReply}
      />
    </Notice>
  );
}
