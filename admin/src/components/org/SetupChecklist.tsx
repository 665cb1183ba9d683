import {
  Box,
  Button,
  Card,
  Divider,
  Group,
  Progress,
  Text,
  ThemeIcon,
  Title,
} from '@mantine/core';
import {
  DEFAULT_ORG_SETTINGS,
  pickChangedFields,
  type User,
} from '@shiftlark/domain/org';
import { Check } from 'lucide-react';
import { Fragment } from 'react';
import { Link } from 'react-router';
import { useSession } from '../../contexts/session-context';
import {
  useIssuedDocuments,
  usePolicies,
} from '../../hooks/documents/useDocuments';
import { useSites } from '../../hooks/org/useOrg';
import { CaptionedText } from '../common/CaptionedText';
import { QueryView } from '../common/QueryView';

function useSetupSteps(staff: User[]) {
  const { org } = useSession();
  const queries = [
    useSites(),
    usePolicies(),
    useIssuedDocuments({ kind: 'payslip' }),
  ];
  const [hasSite, hasPolicy, hasPayslip] = queries.map(({ data }) =>
    Boolean(data?.length),
  );
  const managedSiteIds = new Set(
    staff.flatMap(({ role, siteIds }) => (role === 'manager' ? siteIds : [])),
  );
  const hasManagers =
    managedSiteIds.size > 0 &&
    staff.every(({ siteIds }) => siteIds.every((id) => managedSiteIds.has(id)));
  const hasReviewedSettings =
    org.updatedAt > org.createdAt ||
    Object.keys(pickChangedFields(org, DEFAULT_ORG_SETTINGS)).length > 0;
  const steps = [
    {
      isDone: hasReviewedSettings,
      title: 'Check your settings',
      hint: 'Your leave year, bank holidays and the features staff get.',
      path: '/organisation',
      linkLabel: 'Check settings',
    },
    {
      isDone: hasSite,
      title: 'Add a site',
      hint: 'Where staff work and clock in.',
      path: '/sites',
      linkLabel: 'Go to sites',
    },
    {
      isDone: staff.length > 1,
      title: 'Invite your staff',
      hint: 'Import the spreadsheet you already have.',
      path: '/staff/import',
      linkLabel: 'Import staff',
    },
    {
      isDone: hasManagers,
      title: 'Give each site a manager',
      hint: 'They plan the rota and approve hours in the app. It can be you.',
      path: '/staff',
      linkLabel: 'Go to staff',
    },
    {
      isDone: hasPolicy,
      title: 'Issue a policy',
      hint: 'Such as your staff handbook, for everyone to sign.',
      path: '/policies',
      linkLabel: 'Go to policies',
    },
    {
      isDone: hasPayslip,
      title: 'Issue payslips',
      hint: 'Drop in the PDFs from your payroll software.',
      path: '/payslips',
      linkLabel: 'Go to payslips',
    },
  ];
  return {
    data: queries.every(({ data }) => data) ? steps : undefined,
    error: queries.find(({ error }) => error)?.error,
    refetch: () => queries.map(({ refetch }) => refetch()),
  };
}

export function SetupChecklist({ staff }: { staff: User[] }) {
  return (
    <QueryView query={useSetupSteps(staff)}>
      {(steps) => {
        const doneCount = steps.filter(({ isDone }) => isDone).length;
        const nextIndex = steps.findIndex(({ isDone }) => !isDone);
        return (
          <Card padding={0}>
            <Group p="lg">
              <Title order={2} flex={1}>
                {nextIndex < 0 ? 'You’re all set up' : 'Get set up'}
              </Title>
              <Text size="sm" c="dimmed">
                {doneCount} of {steps.length} done
              </Text>
              <Progress
                w={140}
                value={(100 * doneCount) / steps.length}
                aria-label="Set-up progress"
                visibleFrom="xs"
              />
            </Group>
            {steps.map(({ isDone, title, hint, path, linkLabel }, index) => (
              <Fragment key={title}>
                <Divider />
                <Group px="lg" py="sm">
                  <ThemeIcon
                    variant="light"
                    color={isDone ? 'green' : 'gray'}
                    size={32}
                    radius="xl"
                    fz="sm"
                    fw={600}
                  >
                    {isDone ? (
                      <Check size={16} role="img" aria-label="Done" />
                    ) : (
                      index + 1
                    )}
                  </ThemeIcon>
                  <Box flex="1 1 200px">
                    <CaptionedText caption={hint}>{title}</CaptionedText>
                  </Box>
                  <Button
                    component={Link}
                    to={path}
                    variant={index === nextIndex ? 'filled' : 'default'}
                    ml="auto"
                    px={0}
                    flex="0 0 132px"
                  >
                    {linkLabel}
                  </Button>
                </Group>
              </Fragment>
            ))}
          </Card>
        );
      }}
    </QueryView>
  );
}
