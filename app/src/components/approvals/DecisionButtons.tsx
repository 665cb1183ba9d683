import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { Button, IconButton } from '@/components/common';
import { requestConfirmation } from '@/services/common';

export const NOTHING_TO_APPROVE_STATE = {
  icon: CircleCheck,
  tone: 'success',
  title: 'Nothing to approve',
} as const;

type Decision = 'approved' | 'rejected';

interface DecisionButtonsProps {
  /** Completes the dialog titles, such as `Amy Lee’s hours`. */
  subject: string;
  onDecide: (decision: Decision, note: string) => void;
  /** The decision on this item whose request is in flight. */
  pendingDecision: Decision | false;
  /** Says what a rejection does. */
  rejectionMessage?: string;
  isRejectionNoteRequired?: boolean;
  canReject?: boolean;
}

/** The children of a row: Reject asks for a note, Approve is one tap, and a third button approves with a note. */
export function DecisionButtons({
  subject,
  onDecide,
  pendingDecision,
  rejectionMessage,
  isRejectionNoteRequired,
  canReject = true,
}: DecisionButtonsProps) {
  async function confirmDecision(decision: Decision, verb: string) {
    const isRejection = decision === 'rejected';
    const confirmation = await requestConfirmation({
      title: `${verb} ${subject}?`,
      message: isRejection ? rejectionMessage : undefined,
      confirmLabel: verb,
      isDestructive: isRejection,
      note: {
        label: 'Note',
        isRequired: isRejection && isRejectionNoteRequired,
      },
    });
    if (confirmation) onDecide(decision, confirmation.note);
  }

  return (
    <>
      {canReject && (
        <Button
          fill
          size="small"
          variant="outlined"
          tone="danger"
          label="Reject"
          isLoading={pendingDecision === 'rejected'}
          isDisabled={pendingDecision === 'approved'}
          onPress={() => confirmDecision('rejected', 'Reject')}
        />
      )}
      <Button
        fill
        size="small"
        label="Approve"
        isLoading={pendingDecision === 'approved'}
        isDisabled={pendingDecision === 'rejected'}
        onPress={() => onDecide('approved', '')}
      />
      <IconButton
        icon={MessageSquare}
        label="Add a note"
        color="secondary"
        isDisabled={pendingDecision !== false}
        onPress={() => confirmDecision('approved', 'Approve')}
      />
    </>
  );
}
