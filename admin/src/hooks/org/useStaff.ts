import { notifications } from '@mantine/notifications';
import { ApiError, type ApiClient, type RouteInput } from '@shiftlark/api';
import { sortByName } from '@shiftlark/domain/common';
import type { StaffMember, User, UserProfile } from '@shiftlark/domain/org';
import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useSession } from '../../contexts/session-context';
import { AUTH_QUERY_KEY } from '../../services/query-client';
import { showSuccess } from '../common/useAction';

function sortStaff(staff: StaffMember[]): StaffMember[] {
  return sortByName(staff, ({ name }) => name);
}

export function getStaffQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: ['org', 'staff'],
    refetchOnWindowFocus: false,
    async queryFn() {
      const staff: StaffMember[] = [];
      let cursor: string | undefined;
      do {
        const page = await api.listUsers({ cursor });
        staff.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return sortStaff(staff);
    },
  });
}

/** Returns every user of the organisation, which search, the import and payslip matching all need. */
export function useStaff() {
  return useQuery(getStaffQueryOptions(useSession().api));
}

/** Writes the returned user into the cached list, so that one change does not read every user again. */
function useUserMutation<Input>(
  changeUser: (api: ApiClient, input: Input) => Promise<User>,
  describeResult: (user: User) => string,
) {
  const { api, user: admin } = useSession();
  const queryClient = useQueryClient();
  const { queryKey } = getStaffQueryOptions(api);
  return useMutation({
    mutationFn: (input: Input) => changeUser(api, input),
    onError: () => void queryClient.invalidateQueries({ queryKey }),
    onSuccess(user) {
      queryClient.setQueryData(queryKey, (staff = []) => {
        const hasJoined = staff.some(
          (member) =>
            member.id === user.id &&
            member.email === user.email &&
            member.hasJoined,
        );
        return sortStaff([
          ...staff.filter(({ id }) => id !== user.id),
          { ...user, hasJoined },
        ]);
      });
      if (user.id === admin.id)
        void queryClient.invalidateQueries({ queryKey: AUTH_QUERY_KEY });
      if (user.status === 'active' && user.invitedAt === null) {
        notifications.show({
          color: 'yellow',
          autoClose: false,
          message: `${user.name} is saved, but we couldn’t email their invitation. Send it from the staff list in a few minutes.`,
        });
      } else {
        showSuccess(describeResult(user));
      }
    },
  });
}

const describeInvitation = ({ email }: User) => `Invitation sent to ${email}`;

export function useInviteUser() {
  return useUserMutation(async (api, invitee: UserProfile & { id: string }) => {
    const [result] = await api.inviteUsers({ users: [invitee] });
    if (result?.user) return result.user;
    throw new ApiError(
      result?.error.code ?? 'internal',
      `inviteUsers refused user ${invitee.id}`,
      result?.error.details,
    );
  }, describeInvitation);
}

export function useReinviteUser() {
  return useUserMutation(
    (api, userId: string) => api.reinviteUser({ userId }),
    describeInvitation,
  );
}

export function useUpdateUser() {
  return useUserMutation(
    (api, input: RouteInput<'updateUser'>) => api.updateUser(input),
    ({ name }) => `${name} saved`,
  );
}

export function useDeactivateUser() {
  return useUserMutation(
    (api, userId: string) => api.deactivateUser({ userId }),
    ({ name }) => `${name} deactivated`,
  );
}

export function useReactivateUser() {
  return useUserMutation(
    (api, userId: string) => api.reactivateUser({ userId }),
    ({ name }) => `${name} reactivated`,
  );
}
