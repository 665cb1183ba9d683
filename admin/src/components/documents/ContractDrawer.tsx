import { yupResolver } from '@hookform/resolvers/yup';
import { issuedDocumentSchema } from '@shiftlark/domain/documents';
import { useForm } from 'react-hook-form';
import { useSession } from '../../contexts/session-context';
import { useIssueContract } from '../../hooks/documents/useDocuments';
import { FormDrawer } from '../common/FormDrawer';
import { DateField, Field } from '../common/FormFields';
import { UserSelect } from '../common/UserSelect';
import { DocumentFields, documentFormSchema } from './DocumentFields';

const contractFormSchema = documentFormSchema.concat(
  issuedDocumentSchema.pick(['userId', 'expiresAt']),
);

export function ContractDrawer({ onClose }: { onClose: () => void }) {
  const { today } = useSession();
  const issueContract = useIssueContract();
  const form = useForm({
    resolver: yupResolver(contractFormSchema),
    defaultValues: {
      id: crypto.randomUUID(),
      title: '',
      file: undefined,
      userId: undefined,
      expiresAt: null,
      requiresSignature: true,
    },
  });

  return (
    <FormDrawer
      title="Issue a contract"
      submitLabel="Issue contract"
      form={form}
      action={issueContract}
      onClose={onClose}
      onSubmit={(values) =>
        issueContract.mutate(
          { ...values, kind: 'contract', issuedAt: today },
          { onSuccess: onClose },
        )
      }
    >
      <DocumentFields>
        <Field control={form.control} name="userId">
          {(field) => (
            <UserSelect {...field} value={field.value ?? null} label="Person" />
          )}
        </Field>
        <DateField
          control={form.control}
          name="expiresAt"
          label="End date"
          description="Only for a fixed-term contract."
        />
      </DocumentFields>
    </FormDrawer>
  );
}
