import { formatCount, noteSchema } from '@shiftlark/domain/common';
import {
  countChargedDays,
  formatDays,
  formatLeavePeriod,
  type LeaveRequestDetail,
} from '@shiftlark/domain/leave';
import { useState } from 'react';
import { boolean, object } from 'yup';
import { Card, SwitchField, TextField } from '@/components/common';
import { useSchemaForm, useSession, useToday } from '@/hooks/common';
import { useDecideLeave } from '@/hooks/leave/useLeaveRequests';
import { spacing } from '@/theme';
import { FormSheet } from './FormSheet';
import { BalanceFacts, ZeroDaysFact } from './LeaveFacts';
import { WorkDatesField } from './WorkDatesField';

const approvalSchema = object({ note: noteSchema, opensShifts: boolean() });

export interface LeaveApproval extends LeaveRequestDetail {
  note: string;
  /** The affected shifts at the manager's sites. */
  shiftIds: string[];
}

interface LeaveApprovalSheetProps {
  approval: LeaveApproval;
  onClose: () => void;
}

export function LeaveApprovalSheet({
  approval,
  onClose,
}: LeaveApprovalSheetProps) {
  const { request, balances, hasVariablePattern, shiftIds } = approval;
  const { features } = useSession().org;
  const today = useToday();
  const decideLeave = useDecideLeave();
  const form = useSchemaForm(approvalSchema, {
    note: approval.note,
    opensShifts: true,
  });
  const [chargedDates, setChargedDates] = useState(request.chargedDates);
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
          openShiftIds: opensShifts ? shiftIds : [],
        })
      }
    >
      <Card gap={spacing.md}>
        {hasVariablePattern && (
          <WorkDatesField
            label="Days they would have worked"
            range={request}
            workDates={chargedDates}
            onChange={(date, isWorked) =>
              setChargedDates((dates) =>
                isWorked
                  ? [...dates, date]
                  : dates.filter((other) => other !== date),
              )
            }
          />
        )}
        <ZeroDaysFact days={days} />
        <BalanceFacts
          request={{ ...request, chargedDates }}
          balances={balances}
        />
        {shiftIds.length > 0 && (
          <SwitchField
            control={form.control}
            name="opensShifts"
            label={`Open ${formatCount(shiftIds.length, 'affected shift')}`}
            description={
              features.openShifts
                ? 'For colleagues to pick up'
                : 'For you to fill in Rota Editor'
            }
          />
        )}
      </Card>
      <TextField control={form.control} name="note" label="Note" isOptional />
    </FormSheet>
  );
}
