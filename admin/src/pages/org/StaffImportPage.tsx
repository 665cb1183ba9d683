import { Anchor, Button, DownloadTrigger } from '@mantine/core';
import { Download } from 'lucide-react';
import { Link } from 'react-router';
import { ErrorAlert } from '../../components/common/ErrorAlert';
import { FileDropzone } from '../../components/common/FileDropzone';
import { Page } from '../../components/common/Page';
import { WarningAlert } from '../../components/common/WarningAlert';
import { ImportColumnGuide } from '../../components/staff/ImportColumnGuide';
import { ImportReview } from '../../components/staff/ImportReview';
import { useSites } from '../../hooks/org/useOrg';
import { useImportPreview } from '../../hooks/org/useStaffImport';
import { STAFF_TEMPLATE_CSV } from '../../services/staff-import/template';

export function StaffImportPage() {
  const preview = useImportPreview();
  const { data: sites } = useSites();
  const templateButton = (
    <DownloadTrigger
      data={STAFF_TEMPLATE_CSV}
      fileName="Shiftlark staff.csv"
      mimeType="text/csv"
    >
      {({ download }) => (
        <Button
          variant="default"
          leftSection={<Download size={16} />}
          onClick={download}
        >
          Download template
        </Button>
      )}
    </DownloadTrigger>
  );

  return (
    <Page
      title="Import staff"
      description="You check every row before anyone is added or emailed."
      actions={templateButton}
    >
      {sites?.length === 0 && (
        <WarningAlert>
          Everyone needs a site.{' '}
          <Anchor
            component={Link}
            to="/sites"
            c="inherit"
            underline="always"
            inherit
          >
            Add a site
          </Anchor>{' '}
          before you import.
        </WarningAlert>
      )}
      {preview.data && 'rows' in preview.data ? (
        <ImportReview
          fileName={preview.variables.name}
          preview={preview.data}
          onReset={preview.reset}
        />
      ) : (
        <>
          <FileDropzone
            title={
              preview.isPending
                ? 'Checking your file…'
                : 'Drop your staff list here, or choose a file'
            }
            hint="Excel (.xlsx) or CSV, up to 5,000 rows"
            accept=".csv,.tsv,.txt,.xlsx,.xlsm"
            onSelect={([file]) => preview.mutate(file)}
          />
          <ErrorAlert
            error={
              preview.data && 'problem' in preview.data
                ? preview.data.problem
                : preview.error
            }
          />
          <ImportColumnGuide />
        </>
      )}
    </Page>
  );
}
