import {
  describeFinding,
  type ComplianceFinding,
  type ComplianceRow,
} from '@shiftlark/domain/compliance';
import {
  Card,
  IconText,
  PersonHeading,
  StatusPill,
  Text,
} from '@/components/common';
import { openScreen } from '@/services/common';
import { FINDING_APPEARANCES } from './finding-appearances';

const MAX_LISTED_FINDING_COUNT = 3;

export function FindingLines({ findings }: { findings: ComplianceFinding[] }) {
  return findings.map((finding, index) => {
    const { icon, tone } = FINDING_APPEARANCES[finding.type];
    return (
      <IconText
        key={index}
        icon={icon}
        color={tone === 'danger' ? tone : 'neutral'}
      >
        {describeFinding(finding)}
      </IconText>
    );
  });
}

export function ComplianceCard({ user, findings }: ComplianceRow) {
  const { label, tone } = findings[0]
    ? FINDING_APPEARANCES[findings[0].type]
    : ({ label: 'Up to date', tone: 'success' } as const);
  const omittedCount = findings.length - MAX_LISTED_FINDING_COUNT;
  return (
    <Card
      tone={tone}
      onPress={() => openScreen('UserCompliance', { userId: user.id })}
    >
      <PersonHeading
        name={user.name}
        trailing={<StatusPill label={label} tone={tone} />}
      />
      <FindingLines findings={findings.slice(0, MAX_LISTED_FINDING_COUNT)} />
      {omittedCount > 0 && (
        <Text variant="small" color="secondary">
          and {omittedCount} more
        </Text>
      )}
    </Card>
  );
}
