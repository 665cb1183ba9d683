import {
  formatShift,
  getScheduledMinutes,
  getSwapSides,
  getSwapState,
  SWAP_REJECT_TEXTS,
  type ShiftAssessment,
  type ShiftSummary,
  type SwapRow,
} from '@shiftlark/domain/rota';
import { formatDuration } from '@shiftlark/domain/time';
import type { ReactNode } from 'react';
import { Card, Column, Row, StatusPill, Text } from '@/components/common';
import { useNow, useSession, useSiteName, useTimezone } from '@/hooks/common';
import { spacing, type Tone } from '@/theme';
import { WarningList } from './WarningList';

const STATE_PILLS: Record<
  ReturnType<typeof getSwapState>,
  { label: string; tone: Tone }
> = {
  proposed: { label: 'Waiting for a reply', tone: 'warning' },
  accepted: { label: 'Waiting for approval', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  rejected: { label: 'Rejected', tone: 'danger' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
};

interface SwapShiftProps extends Partial<ShiftAssessment> {
  label?: string;
  shift: ShiftSummary;
}

export function SwapShift({ label, shift, blocker, warnings }: SwapShiftProps) {
  return (
    <Column gap={2}>
      {label ? (
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      ) : null}
      <Text weight="medium">{formatShift(shift, useTimezone())}</Text>
      <Text variant="small" color="secondary">
        {useSiteName(shift.siteId)} ·{' '}
        {formatDuration(getScheduledMinutes(shift))}
      </Text>
      <WarningList blocker={blocker} warnings={warnings} />
    </Column>
  );
}

/** Describes `swap` from the caller's side if they are one of its users, and by name otherwise. */
export function SwapCard({
  swap,
  footer,
}: {
  swap: SwapRow;
  footer: ReactNode;
}) {
  const { user } = useSession();
  const state = getSwapState(swap, useNow());
  const isProposer = swap.fromUserId === user.id;
  const isColleague = swap.toUserId === user.id;
  const pill =
    state === 'proposed' && isColleague
      ? ({ label: 'Needs your reply', tone: 'primary' } as const)
      : STATE_PILLS[state];
  const otherName = isProposer ? swap.toUserName : swap.fromUserName;
  const isOwnSwap = isProposer || isColleague;
  const [givenLabel, receivedLabel] = [
    'proposed',
    'accepted',
    'approved',
  ].includes(state)
    ? ['You give', 'You take']
    : ['Your shift', 'Their shift'];

  function renderReceivedShift(userId: string) {
    const userName =
      userId === swap.fromUserId ? swap.fromUserName : swap.toUserName;
    const ownLabel = userId === user.id ? receivedLabel : givenLabel;
    return (
      <SwapShift
        key={userId}
        {...swap.assessments.find((assessment) => assessment.userId === userId)}
        label={isOwnSwap ? ownLabel : `${userName} takes`}
        shift={getSwapSides(swap, userId).receivedShift}
      />
    );
  }

  return (
    <Card testID="swap-card" tone={pill.tone} gap={spacing.md} footer={footer}>
      <Row justify="space-between" wrap>
        <Text variant="heading">
          {isOwnSwap
            ? otherName
            : `${swap.fromUserName} and ${swap.toUserName}`}
        </Text>
        {isOwnSwap && <StatusPill {...pill} />}
      </Row>
      {(isProposer ? [swap.toUserId, swap.fromUserId] : swap.userIds).map(
        renderReceivedShift,
      )}
      {swap.rejectReason && (
        <Text variant="small">{SWAP_REJECT_TEXTS[swap.rejectReason]}</Text>
      )}
      {swap.deciderName ? (
        <Text variant="small">
          {pill.label} by {swap.deciderName}
          {swap.decisionNote ? `: “${swap.decisionNote}”` : ''}
        </Text>
      ) : null}
    </Card>
  );
}
