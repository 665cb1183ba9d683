import { Title } from '@mantine/core';
import { useState } from 'react';
import { FileDropzone } from '../../components/common/FileDropzone';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { IssuedDocumentList } from '../../components/documents/IssuedDocumentList';
import { PayRunReview } from '../../components/documents/PayRunReview';
import { useSession } from '../../contexts/session-context';
import { useStaff } from '../../hooks/org/useStaff';
import {
  createPayslipRows,
  type PayslipRow,
} from '../../services/documents/pay-run';

export function PayslipsPage() {
  const { org } = useSession();
  const [rows, setRows] = useState<PayslipRow[] | null>(null);
  return (
    <Page
      title="Payslips"
      description="Each person sees only their own. Managers can’t see their team’s."
    >
      <QueryView query={useStaff()}>
        {(staff) =>
          rows ? (
            <PayRunReview
              initialRows={rows}
              staff={staff}
              onClose={() => setRows(null)}
            />
          ) : (
            <>
              <FileDropzone
                title="Drop a pay run here, or choose the files"
                hint="One PDF for each person, with their payroll number or name in the file name"
                accept=".pdf"
                allowsMultiple
                onSelect={(files) =>
                  setRows(createPayslipRows(files, staff, org.name))
                }
              />
              <Title order={2} mt="xs" mb="-xs">
                Issued payslips
              </Title>
              <IssuedDocumentList kind="payslip" />
            </>
          )
        }
      </QueryView>
    </Page>
  );
}
