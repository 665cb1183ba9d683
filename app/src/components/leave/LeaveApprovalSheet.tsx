import { formatCount, noteSchema } from '@shiftlark/domain/common';
import {
  countChargedDays,
  coversWholeShift,
  formatDays,
  formatLeavePeriod,
  type LeaveRequestDetail,
} from '@shiftlark/domain/leave';
import { formatShift } from '@shiftlark/domain/rota';
import { useState } from 'react';
import { boolean, object } from 'yup';
import {
  Card,
  FormSheet,
  SwitchField,
  SwitchRow,
  TextField,
} from '@/components/common';
import { useSchemaForm, useSession, useToday } from '@/hooks/common';
import { useDecideLeave } from '@/hooks/leave/useLeaveRequests';
import { spacing } from '@/theme';
import { BalanceFacts, ZeroDaysFact } from './LeaveFacts';
import { WorkDatesField } from './WorkDatesField';

const approvalSchema = object({ note: noteSchema, opensShifts: boolean() });

/** `shifts` contains only those at the manager's sites. */
export interface LeaveApproval extends LeaveRequestDetail {
  note: string;
}

interface LeaveApprovalSheetProps {
  approval: LeaveApproval;
  onClose: () => void;
}

function toggleItem(items: string[], item: string): string[] {
  return items.includes(item)
    ? items.filter((other) => other !== item)
    : [...items, item];
}

export function LeaveApprovalSheet({
  approval,
  onClose,
}: LeaveApprovalSheetProps) {
  const { request, balances, hasVariablePattern, shifts } = approval;
  const { features, timezone } = useSession().org;
  const today = useToday();
  const decideLeave = useDecideLeave();
  const form = useSchemaForm(approvalSchema, {
    note: approval.note,
    opensShifts: true,
  });
  const [chargedDates, setChargedDates] = useState(request.chargedDates);
  const [partialShiftIds, setPartialShiftIds] = useState<string[]>([]);
  const coveredShifts = shifts.filter((shift) =>
    coversWholeShift(request, shift, timezone),
  );
  const days = countChargedDays(request, chargedDates);

  return (
    <FormSheet
      title={request.userName}
      subtitle={formatLeavePeriod(request, today)}
      form={form}
      submitLabel={`Approve ${formatDays(days)}`}
      onClose={onClose}
      onSubmit={({ note, opensShifts }) =>
        decideLeave.mutateAsync({
          requestId: request.id,
          decision: 'approved',
          note,
          workDates: chargedDates,
          openShiftIds: [
            ...(opensShifts ? coveredShifts.map(({ id }) => id) : []),
            ...partialShiftIds,
          ],
        })
      }
    >
      <Card gap={spacing.md}>
        {hasVariablePattern && (
          <WorkDatesField
            label="Days they would have worked"
            range={request}
            workDates={chargedDates}
            onChange={(date) => setChargedDates(toggleItem(chargedDates, date))}
          />
        )}
        <ZeroDaysFact days={days} />
        <BalanceFacts
          request={{ ...request, chargedDates }}
          balances={balances}
        />
        {coveredShifts.length > 0 && (
          <SwitchField
            control={form.control}
            name="opensShifts"
            label={`Open ${formatCount(coveredShifts.length, 'shift')}`}
            description={
              features.openShifts
                ? 'For colleagues to pick up'
                : 'For you to fill in Rota Editor'
            }
          />
        )}
        {shifts
          .filter((shift) => !coveredShifts.includes(shift))
          .map((shift) => (
            <SwitchRow
              key={shift.id}
              isInline
              label={`Open ${formatShift(shift, timezone)}`}
              description="The leave covers only part of it"
              value={partialShiftIds.includes(shift.id)}
              onChange={() =>
                setPartialShiftIds(toggleItem(partialShiftIds, shift.id))
              }
            />
          ))}
      </Card>
      <TextField control={form.control} name="note" label="Note" isOptional />
    </FormSheet>
  );
}
