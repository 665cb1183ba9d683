import { BottomSheet, QueryFallback, SelectSheet } from '@/components/common';
import { useLeaveUsers } from '@/hooks/leave/useTeamAbsences';

interface TeamMemberSheetProps {
  title: string;
  onSelect: (userId: string) => void;
  onClose: () => void;
}

export function TeamMemberSheet({
  onSelect,
  ...sheetProps
}: TeamMemberSheetProps) {
  const query = useLeaveUsers();
  if (!query.data)
    return (
      <BottomSheet {...sheetProps}>
        <QueryFallback query={query} />
      </BottomSheet>
    );
  return (
    <SelectSheet
      {...sheetProps}
      hasAvatars
      options={query.data.map(({ id, name }) => ({ value: id, label: name }))}
      onSelect={onSelect}
    />
  );
}
