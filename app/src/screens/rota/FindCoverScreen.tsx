import {
  describeCoverCandidate,
  describeWarning,
  formatShift,
  type CoverCandidate,
} from '@shiftlark/domain/rota';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import {
  Button,
  Card,
  IconText,
  PersonHeading,
  QueryList,
  Screen,
} from '@/components/common';
import { WarningList } from '@/components/rota/WarningList';
import { getCurrentTime, useSession, useSiteName } from '@/hooks/common';
import { useAssignShift, useCoverCandidates } from '@/hooks/rota/useRotaEditor';
import { useShiftDetail } from '@/hooks/rota/useShifts';
import { requestConfirmation, type ScreenProps } from '@/services/common';
import { spacing } from '@/theme';

export function FindCoverScreen({
  route,
  navigation,
}: ScreenProps<'FindCover'>) {
  const { shiftId } = route.params;
  const { org } = useSession();
  const { shift, query: shiftQuery } = useShiftDetail(shiftId);
  const siteName = useSiteName(shift?.siteId);
  const query = useCoverCandidates(shiftId);
  const assignment = useAssignShift();
  const shiftText = shift && formatShift(shift, org.timezone);

  async function confirmAssignment(candidate: CoverCandidate | null) {
    if (!shift) return;
    const confirmation = await requestConfirmation({
      title: candidate
        ? `Give this shift to ${candidate.user.name}?`
        : 'Leave this shift open?',
      message: [
        shiftText,
        ...(candidate?.warnings ?? []).map(describeWarning),
        candidate &&
          shift.start < getCurrentTime() &&
          'It has already started. Change its start time afterwards, or they’ll show as late.',
        shift.status === 'draft'
          ? 'It stays a draft until you publish.'
          : 'We’ll tell everyone affected straight away.',
      ]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: candidate ? 'Assign' : 'Leave open',
    });
    if (confirmation) {
      assignment.mutate(
        { shiftId, version: shift.version, userId: candidate?.user.id ?? null },
        { onSuccess: () => navigation.goBack() },
      );
    }
  }

  function renderCandidate(candidate: CoverCandidate) {
    const { user, blocker, warnings } = candidate;
    const availableTone = warnings.length > 0 ? 'warning' : 'success';
    return (
      <Card testID="cover-candidate" tone={blocker ? 'neutral' : availableTone}>
        <PersonHeading
          name={user.name}
          detail={describeCoverCandidate({ ...candidate, warnings: [] })}
          trailing={
            !blocker && (
              <Button
                size="small"
                variant="tonal"
                label="Assign"
                accessibilityLabel={`Assign ${user.name}`}
                isDisabled={!shift}
                isLoading={
                  assignment.isPending &&
                  assignment.variables?.userId === user.id
                }
                onPress={() => confirmAssignment(candidate)}
              />
            )
          }
        />
        <WarningList warnings={warnings} />
      </Card>
    );
  }

  return (
    <Screen
      title="Find cover"
      subtitle={shiftText}
      footer={
        org.features.openShifts &&
        Boolean(shift?.userId) && (
          <Button
            variant="outlined"
            label="Leave open for anyone"
            isDisabled={assignment.isPending}
            onPress={() => confirmAssignment(null)}
          />
        )
      }
    >
      <QueryList
        query={query}
        items={query.data}
        header={
          shiftQuery.data && (
            <IconText icon={MapPin}>
              {siteName},{' '}
              {shiftQuery.data.userName
                ? `in place of ${shiftQuery.data.userName}`
                : 'open shift'}
            </IconText>
          )
        }
        gap={spacing.sm}
        getKey={({ user }) => user.id}
        initialRowCount={8}
        renderItem={renderCandidate}
        empty={{
          icon: Users,
          title: 'Nobody else works at this site',
          message: 'Your admin can add staff in the employer console.',
        }}
      />
    </Screen>
  );
}
