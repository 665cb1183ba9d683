import {
  requiresEmployeeAction,
  type UserCompliance,
} from '@shiftlark/domain/compliance';
import {
  CHECK_KINDS,
  isPersonalKind,
  selectCurrentDocuments,
} from '@shiftlark/domain/documents';
import { formatDateTime, toLocalDate } from '@shiftlark/domain/time';
import {
  Avatar,
  Button,
  Card,
  Notice,
  QueryView,
  Row,
  ScrollScreen,
  Section,
  Text,
} from '@/components/common';
import { FindingLines } from '@/components/compliance/ComplianceCard';
import { FINDING_APPEARANCES } from '@/components/compliance/finding-appearances';
import { DocumentCard } from '@/components/documents/DocumentCard';
import { useSession, useToday } from '@/hooks/common';
import {
  useSendComplianceReminder,
  useUserCompliance,
} from '@/hooks/compliance/useCompliance';
import { openScreen, type ScreenProps } from '@/services/common';

function FindingsCard({ user, findings, remindedAt }: UserCompliance) {
  const { org } = useSession();
  if (!findings[0])
    return (
      <Notice
        tone="success"
        title="Up to date"
        message="Nothing is missing, expiring or waiting for a signature."
      />
    );
  return (
    <Card
      tone={FINDING_APPEARANCES[findings[0].type].tone}
      footer={
        findings.some(({ type }) => type === 'excess_hours') && (
          <Button
            fill
            label="View timesheet"
            variant="outlined"
            size="small"
            onPress={() => openScreen('Timesheet', { userId: user.id })}
          />
        )
      }
    >
      <Text variant="heading">Needs attention</Text>
      <FindingLines findings={findings} />
      {remindedAt !== null && (
        <Text variant="caption" color="secondary">
          Last reminded {formatDateTime(remindedAt, org.timezone)}
        </Text>
      )}
    </Card>
  );
}

function DocumentSections({ user, documents }: UserCompliance) {
  const { user: viewer } = useSession();
  const currentDocuments = new Set(selectCurrentDocuments(documents));
  return [true, false].map((isPersonal) => {
    const title = isPersonal
      ? 'Documents and checks'
      : 'Contracts and policies';
    const cards = documents
      .filter(({ kind }) => isPersonalKind(kind) === isPersonal)
      .map((document) => (
        <DocumentCard
          key={document.id}
          document={document}
          isReplaced={!currentDocuments.has(document)}
          canOpen={isPersonal || viewer.isAdmin || viewer.id === user.id}
        />
      ));
    return (
      cards.length > 0 && (
        <Section key={title} title={title}>
          {cards}
        </Section>
      )
    );
  });
}

function ComplianceActions({ user, findings, remindedAt }: UserCompliance) {
  const { user: viewer, org } = useSession();
  const today = useToday();
  const sendReminder = useSendComplianceReminder();
  const outstandingKind = CHECK_KINDS.find((kind) =>
    findings.some((finding) => 'kind' in finding && finding.kind === kind),
  );
  const isRemindedToday =
    remindedAt !== null && toLocalDate(remindedAt, org.timezone) === today;
  return (
    <Row wrap>
      {findings.some(requiresEmployeeAction) && viewer.id !== user.id && (
        <Button
          fill
          variant="outlined"
          label={isRemindedToday ? 'Reminded' : 'Send reminder'}
          isDisabled={isRemindedToday}
          isLoading={sendReminder.isPending}
          onPress={() => sendReminder.mutate({ userId: user.id })}
        />
      )}
      <Button
        fill
        label="Record check"
        onPress={() =>
          openScreen('RecordCheck', {
            userId: user.id,
            userName: user.name,
            kind: outstandingKind,
          })
        }
      />
    </Row>
  );
}

export function UserComplianceScreen({ route }: ScreenProps<'UserCompliance'>) {
  const query = useUserCompliance(route.params.userId);
  const { data } = query;
  return (
    <ScrollScreen
      title={data?.user.name ?? 'Compliance'}
      leading={data && <Avatar name={data.user.name} size={40} />}
      onRefresh={query.refetch}
      footer={data && <ComplianceActions {...data} />}
    >
      <QueryView query={query}>
        {(compliance) => (
          <>
            <FindingsCard {...compliance} />
            <DocumentSections {...compliance} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
