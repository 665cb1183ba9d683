import { Button, Card, Stack, Text, Title } from '@mantine/core';
import { formatCount } from '@shiftlark/domain/common';
import { Link } from 'react-router';
import { useImportRun } from '../../hooks/org/useStaffImport';
import type {
  ImportPreview,
  ImportRow,
} from '../../services/staff-import/create-import-preview';
import { BatchControls } from '../common/BatchControls';
import { NavigationGuard } from '../common/NavigationGuard';
import { WarningAlert } from '../common/WarningAlert';
import { ImportTable } from './ImportTable';

interface ImportReviewProps {
  fileName: string;
  preview: ImportPreview;
  onReset: () => void;
}

export function ImportReview({
  fileName,
  preview,
  onReset,
}: ImportReviewProps) {
  const batch = useImportRun(preview.rows);
  const { rows, pendingRows, run } = batch;
  const countRows = (status: ImportRow['status']) =>
    rows.filter((row) => row.status === status).length;
  const [invitedCount, existingCount, invalidCount] = [
    countRows('invited'),
    countRows('existing'),
    countRows('invalid'),
  ];
  const summary = [
    invitedCount && `${invitedCount} invited`,
    pendingRows.length && `${pendingRows.length} ready`,
    existingCount && `${existingCount} already added`,
    invalidCount && `${invalidCount} with problems`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <>
      <Card>
        <Stack>
          <div>
            <Title order={2}>{summary}</Title>
            <Text c="dimmed" size="sm" mt={4}>
              {fileName}
              {run.isIdle && ' · Nothing has been saved yet'}
            </Text>
          </div>
          {invalidCount > 0 && (
            <WarningAlert>
              Rows with problems are left out. Fix them in your file and import
              it again: nobody is added twice.
            </WarningAlert>
          )}
          {preview.ignoredHeadings.length > 0 && (
            <WarningAlert>
              These columns aren’t imported:{' '}
              {preview.ignoredHeadings.join(', ')}. To use one, give it a
              heading from the template.
            </WarningAlert>
          )}
          <BatchControls progressLabel="Inviting" batch={batch}>
            {pendingRows.length > 0 ? (
              <Button onClick={() => run.mutate()}>
                Import and invite{' '}
                {formatCount(pendingRows.length, 'person', 'people')}
              </Button>
            ) : (
              <Button component={Link} to="/staff">
                Go to staff
              </Button>
            )}
            <Button variant="default" onClick={onReset}>
              Choose another file
            </Button>
          </BatchControls>
        </Stack>
      </Card>
      <ImportTable rows={rows} />
      {run.isPending && (
        <NavigationGuard message="The import will stop. Import the same file again to finish it." />
      )}
    </>
  );
}
