import { yupResolver } from '@hookform/resolvers/yup';
import { policySchema } from '@shiftlark/domain/documents';
import type { Site } from '@shiftlark/domain/org';
import { useForm } from 'react-hook-form';
import { useIssuePolicy } from '../../hooks/documents/useDocuments';
import { FormDrawer } from '../common/FormDrawer';
import { SelectField } from '../common/FormFields';
import { toSiteOptions } from '../org/labels';
import { DocumentFields, documentFormSchema } from './DocumentFields';

const policyFormSchema = documentFormSchema.concat(
  policySchema.pick(['siteId']),
);

export function PolicyDrawer({
  sites,
  onClose,
}: {
  sites: Site[];
  onClose: () => void;
}) {
  const issuePolicy = useIssuePolicy();
  const form = useForm({
    resolver: yupResolver(policyFormSchema),
    defaultValues: {
      id: crypto.randomUUID(),
      title: '',
      file: undefined,
      siteId: null,
      requiresSignature: true,
    },
  });

  return (
    <FormDrawer
      title="Issue a policy"
      submitLabel="Issue policy"
      form={form}
      action={issuePolicy}
      onClose={onClose}
      onSubmit={(values) => issuePolicy.mutate(values, { onSuccess: onClose })}
    >
      <DocumentFields>
        <SelectField
          control={form.control}
          name="siteId"
          label="Who gets it"
          data={[{ value: '', label: 'Everyone' }, ...toSiteOptions(sites)]}
          description="People who start later get it too."
        />
      </DocumentFields>
    </FormDrawer>
  );
}
