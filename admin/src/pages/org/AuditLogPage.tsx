import { yupResolver } from '@hookform/resolvers/yup';
import { Group } from '@mantine/core';
import { dateRangeSchema } from '@shiftlark/domain/common';
import { addDays } from '@shiftlark/domain/time';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { DateField } from '../../components/common/FormFields';
import { Page } from '../../components/common/Page';
import { UserSelect } from '../../components/common/UserSelect';
import { AuditTable } from '../../components/org/AuditTable';
import { useSession } from '../../contexts/session-context';

export function AuditLogPage() {
  const { today } = useSession();
  const [userId, setUserId] = useState<string | null>(null);
  const { control, trigger } = useForm({
    resolver: yupResolver(dateRangeSchema),
    defaultValues: { startDate: addDays(today, -30), endDate: today },
  });
  const range = useWatch({ control });

  return (
    <Page
      title="Audit log"
      description="Who changed what, and when. Entries can’t be edited or deleted."
    >
      <Group align="flex-start" gap="sm" onChange={() => void trigger()}>
        <UserSelect
          includesDeactivated
          w={300}
          label="Person"
          placeholder="Everyone"
          value={userId}
          onChange={setUserId}
        />
        <DateField control={control} name="startDate" label="First day" />
        <DateField control={control} name="endDate" label="Last day" />
      </Group>
      {dateRangeSchema.isValidSync(range) && (
        <AuditTable {...range} userId={userId ?? undefined} />
      )}
    </Page>
  );
}
