import { yupResolver } from '@hookform/resolvers/yup';
import {
  Button,
  Checkbox,
  Group,
  SimpleGrid,
  Stack,
  Text,
  TextInput,
} from '@mantine/core';
import { removeDuplicates } from '@shiftlark/domain/common';
import { DOCUMENT_KIND_LABELS } from '@shiftlark/domain/documents';
import {
  orgSettingsSchema,
  pickChangedFields,
  REQUIRABLE_DOCUMENT_KINDS,
  type FeatureName,
  type Org,
  type OrgSettings,
} from '@shiftlark/domain/org';
import { useForm } from 'react-hook-form';
import { ErrorAlert } from '../../components/common/ErrorAlert';
import {
  Field,
  SelectField,
  SwitchField,
  TextField,
} from '../../components/common/FormFields';
import { NavigationGuard } from '../../components/common/NavigationGuard';
import { Page } from '../../components/common/Page';
import { Section } from '../../components/common/Section';
import { HolidaySettings } from '../../components/org/HolidaySettings';
import {
  FEATURE_TEXTS,
  REGION_LABELS,
  toOptions,
} from '../../components/org/labels';
import { useSession } from '../../contexts/session-context';
import { useUpdateOrg } from '../../hooks/org/useOrg';

function pickSettings(org: Org): OrgSettings {
  return orgSettingsSchema.cast(org, { stripUnknown: true });
}

export function OrgSettingsPage() {
  const { org } = useSession();
  const updateOrg = useUpdateOrg();
  const { control, handleSubmit, reset, formState } = useForm<OrgSettings>({
    resolver: yupResolver(orgSettingsSchema),
    defaultValues: pickSettings(org),
  });

  const submitSettings = handleSubmit((settings) =>
    updateOrg.mutate(
      pickChangedFields(formState.defaultValues as OrgSettings, settings),
      { onSuccess: (savedOrg) => reset(pickSettings(savedOrg)) },
    ),
  );

  return (
    <Page
      title="Organisation"
      description="Changes reach everyone’s app without a new sign-in."
    >
      <Stack component="form" onSubmit={(event) => void submitSettings(event)}>
        <Section
          title="Details"
          description="Every shift and clock time is shown in your time zone."
        >
          <SimpleGrid cols={{ base: 1, sm: 2 }}>
            <TextField
              control={control}
              name="name"
              label="Organisation name"
            />
            <TextInput
              label="Organisation code"
              variant="filled"
              value={org.id}
              readOnly
            />
            <SelectField
              control={control}
              name="timezone"
              label="Time zone"
              data={removeDuplicates([
                org.timezone,
                ...Intl.supportedValuesOf('timeZone'),
              ])}
            />
            <SelectField
              control={control}
              name="region"
              label="Bank holiday region"
              data={toOptions(REGION_LABELS)}
            />
          </SimpleGrid>
        </Section>
        <Section
          title="Holiday"
          description="The default for everyone. You can set a different figure on a person’s record."
        >
          <HolidaySettings control={control} />
        </Section>
        <Section
          title="Features"
          description="Staff only see what you switch on."
        >
          <SimpleGrid cols={{ base: 1, sm: 2 }}>
            {Object.entries(FEATURE_TEXTS).map(([name, texts]) => (
              <SwitchField
                key={name}
                control={control}
                name={`features.${name as FeatureName}`}
                {...texts}
              />
            ))}
          </SimpleGrid>
        </Section>
        <Section
          title="Compliance"
          description="Managers see who is missing a document."
        >
          <Field control={control} name="requiredDocumentKinds">
            {(field) => (
              <Checkbox.Group {...field} label="Documents that everyone needs">
                <Group gap="xl" mt={4}>
                  {REQUIRABLE_DOCUMENT_KINDS.map((kind) => (
                    <Checkbox
                      key={kind}
                      value={kind}
                      label={DOCUMENT_KIND_LABELS[kind]}
                    />
                  ))}
                </Group>
              </Checkbox.Group>
            )}
          </Field>
        </Section>
        <Stack
          className="sticky-actions"
          bg="var(--page-background)"
          gap="sm"
          py="md"
        >
          <ErrorAlert error={updateOrg.error} />
          <Group justify="flex-end">
            {formState.isDirty && (
              <Text size="sm" c="dimmed">
                Unsaved changes
              </Text>
            )}
            <Button type="submit" loading={updateOrg.isPending}>
              Save settings
            </Button>
          </Group>
        </Stack>
      </Stack>
      {formState.isDirty && <NavigationGuard />}
    </Page>
  );
}
