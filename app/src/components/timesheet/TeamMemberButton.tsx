import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Button } from '@/components/common';
import { TeamMemberSheet } from '@/components/leave/TeamMemberSheet';

export function TeamMemberButton({
  onSelect,
}: {
  onSelect: (userId: string) => void;
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        icon={Users}
        label="Team"
        variant="text"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TeamMemberSheet
          title="Whose timesheet?"
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
