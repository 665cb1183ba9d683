import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Card, Group, Stack, Text, Title } from '@mantine/core';
import { formatCount } from '@shiftlark/domain/common';
import { issuedDocumentSchema } from '@shiftlark/domain/documents';
import type { User } from '@shiftlark/domain/org';
import { formatDateWithYear, formatMonth } from '@shiftlark/domain/time';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '../../contexts/session-context';
import { usePayRun } from '../../hooks/documents/useDocuments';
import type {
  PayRunDetails,
  PayslipRow,
} from '../../services/documents/pay-run';
import { BatchControls } from '../common/BatchControls';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { DateField, TextField } from '../common/FormFields';
import { NavigationGuard } from '../common/NavigationGuard';
import { PayRunTable } from './PayRunTable';

interface PayRunReviewProps {
  initialRows: PayslipRow[];
  staff: User[];
  onClose: () => void;
}

export function PayRunReview({
  initialRows,
  staff,
  onClose,
}: PayRunReviewProps) {
  const { today } = useSession();
  const batch = usePayRun(initialRows);
  const { rows, pendingRows, run } = batch;
  const [unconfirmedDetails, setUnconfirmedDetails] =
    useState<PayRunDetails | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(issuedDocumentSchema.pick(['title', 'issuedAt'])),
    defaultValues: { title: `${formatMonth(today)} payslip`, issuedAt: today },
  });
  const issuedCount = rows.filter(({ status }) => status === 'issued').length;
  const omittedCount = rows.length - issuedCount - pendingRows.length;
  const issueLabel = `Issue ${formatCount(pendingRows.length, 'payslip')}`;

  return (
    <>
      <Card>
        <Stack
          component="form"
          onSubmit={(event) =>
            void handleSubmit((details) => setUnconfirmedDetails(details))(
              event,
            )
          }
        >
          <div>
            <Title order={2}>
              {issuedCount > 0
                ? `${issuedCount} of ${rows.length} issued`
                : `${pendingRows.length} of ${formatCount(rows.length, 'file')} matched`}
            </Title>
            <Text c="dimmed" size="sm" mt={4}>
              Check who each payslip goes to. A file with nobody chosen is left
              out.
            </Text>
          </div>
          <Group align="flex-start">
            <TextField
              control={control}
              name="title"
              label="Name that staff see"
              w={320}
              readOnly={run.isPending}
            />
            <DateField
              control={control}
              name="issuedAt"
              label="Pay date"
              readOnly={run.isPending}
            />
          </Group>
          <BatchControls progressLabel="Issuing" batch={batch}>
            {pendingRows.length > 0 && (
              <Button type="submit">{issueLabel}</Button>
            )}
            <Button variant="default" onClick={onClose}>
              {issuedCount > 0 ? 'Done' : 'Cancel'}
            </Button>
          </BatchControls>
        </Stack>
      </Card>
      <PayRunTable
        rows={rows}
        staff={staff}
        isLocked={run.isPending}
        onChange={(row) => batch.updateRows([row])}
      />
      {pendingRows.length > 0 && (
        <NavigationGuard message="Some of these payslips haven’t been issued yet." />
      )}
      {unconfirmedDetails && (
        <ConfirmDialog
          title={`${issueLabel}?`}
          confirmLabel="Confirm and issue"
          isDestructive={false}
          onClose={() => setUnconfirmedDetails(null)}
          onConfirm={() => {
            setUnconfirmedDetails(null);
            run.mutate(unconfirmedDetails);
          }}
        >
          Each person can read “{unconfirmedDetails.title}”, dated{' '}
          {formatDateWithYear(unconfirmedDetails.issuedAt)}, straight away.
          {omittedCount > 0 &&
            ` ${formatCount(omittedCount, 'file')} will be left out.`}
        </ConfirmDialog>
      )}
    </>
  );
}
