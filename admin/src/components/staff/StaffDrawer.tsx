import { yupResolver } from '@hookform/resolvers/yup';
import { MultiSelect, SimpleGrid, Title } from '@mantine/core';
import { sortBy } from '@shiftlark/domain/common';
import { getLeaveYear } from '@shiftlark/domain/leave';
import {
  DEFAULT_USER_PROFILE,
  findProfileViolations,
  pickChangedFields,
  userProfileSchema,
  type Site,
  type User,
  type UserProfile,
} from '@shiftlark/domain/org';
import { getErrorText } from '@shiftlark/api';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '../../contexts/session-context';
import { useInviteUser, useUpdateUser } from '../../hooks/org/useStaff';
import { FormDrawer } from '../common/FormDrawer';
import {
  DateField,
  Field,
  SelectField,
  SwitchField,
  TextField,
} from '../common/FormFields';
import { ROLE_LABELS, toOptions, toSiteOptions } from '../org/labels';
import { HolidayFields } from './HolidayFields';
import { WorkingPatternFields } from './WorkingPatternFields';

interface StaffDrawerProps {
  /** `null` invites a user. */
  user: User | null;
  sites: Site[];
  onClose: () => void;
}

function createFormValues(
  user: User | null,
  sites: Site[],
  leaveYear: number,
): UserProfile {
  const profile = user
    ? userProfileSchema.cast(user, { stripUnknown: true })
    : {
        ...DEFAULT_USER_PROFILE,
        name: '',
        email: '',
        siteIds: sites.length === 1 ? sites.map(({ id }) => id) : [],
      };
  const editableAdjustments = [leaveYear, leaveYear + 1].map(
    (year) =>
      profile.leaveAdjustments.find(
        (adjustment) => adjustment.year === year,
      ) ?? { year, carryOverDays: 0, takenDays: 0 },
  );
  return {
    ...profile,
    leaveAdjustments: [
      ...new Set([...editableAdjustments, ...profile.leaveAdjustments]),
    ],
  };
}

export function StaffDrawer({ user, sites, onClose }: StaffDrawerProps) {
  const { org, today, user: admin } = useSession();
  const [newUserId] = useState(() => crypto.randomUUID());
  const inviteUser = useInviteUser();
  const updateUser = useUpdateUser();
  const form = useForm<UserProfile>({
    resolver: yupResolver(userProfileSchema),
    defaultValues: createFormValues(user, sites, getLeaveYear(today, org)),
  });
  const { control } = form;
  const isOwnRecord = user?.id === admin.id;

  function submitProfile(values: UserProfile): void {
    const leaveAdjustments = values.leaveAdjustments.filter(
      ({ carryOverDays, takenDays }) => carryOverDays || takenDays,
    );
    const profile = {
      ...values,
      leaveAdjustments: sortBy(leaveAdjustments, ({ year }) => year),
    };
    const [violation] = findProfileViolations(profile, today);
    if (violation)
      form.setError(
        violation.field,
        { message: getErrorText(violation) },
        { shouldFocus: true },
      );
    // Sending only the changed fields keeps another admin's concurrent edit.
    else if (user)
      updateUser.mutate(
        { ...pickChangedFields<UserProfile>(user, profile), userId: user.id },
        { onSuccess: onClose },
      );
    else
      inviteUser.mutate({ ...profile, id: newUserId }, { onSuccess: onClose });
  }

  return (
    <FormDrawer
      title={user ? `Edit ${user.name}` : 'Invite someone'}
      submitLabel={user ? 'Save changes' : 'Send invitation'}
      form={form}
      action={user ? updateUser : inviteUser}
      onSubmit={submitProfile}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextField
          control={control}
          name="name"
          label="Full name"
          autoComplete="off"
          data-autofocus
        />
        <TextField
          control={control}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="off"
          readOnly={isOwnRecord}
          description={
            user &&
            (isOwnRecord
              ? 'Only another admin can change yours.'
              : 'A new address gets a new invitation.')
          }
        />
        <SelectField
          control={control}
          name="role"
          label="Role"
          data={toOptions(ROLE_LABELS)}
          description="Managers look after everyone at their sites."
        />
        <Field control={control} name="siteIds">
          {(field) => (
            <MultiSelect
              {...field}
              label="Sites"
              data={toSiteOptions(sites)}
              searchable
              hidePickedOptions
              nothingFoundMessage={sites.length === 0 && 'Add a site first'}
            />
          )}
        </Field>
      </SimpleGrid>
      <SwitchField
        control={control}
        name="isAdmin"
        label="Admin"
        description="Can use this console, including everyone’s payslips."
      />

      <Title order={3} mt="sm">
        Employment
      </Title>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextField
          control={control}
          name="payrollNumber"
          label="Payroll number"
          isNullable
          description="Used to match payslips."
        />
        <DateField
          control={control}
          name="dateOfBirth"
          label="Date of birth"
          description="For the under-18 rules."
        />
        <DateField
          control={control}
          name="employmentStartDate"
          label="Start date"
        />
        <DateField
          control={control}
          name="employmentEndDate"
          label="Leaving date"
          description="After it, they can only read their documents."
        />
      </SimpleGrid>

      <Title order={3} mt="sm">
        Working pattern
      </Title>
      <WorkingPatternFields control={control} />

      <Title order={3} mt="sm">
        Holiday
      </Title>
      <HolidayFields control={control} />
    </FormDrawer>
  );
}
