import { openURL } from 'expo-linking';
import { useDependencies } from '@/contexts/AdaptersProvider';
import { useSession } from '@/hooks/common';
import { showError } from '@/services/common';
import { Button, Notice } from '../common';

export function NoSiteNotice() {
  const { consoleUrl } = useDependencies();
  const { user } = useSession();
  if (!user.isAdmin)
    return (
      <Notice
        title="You aren’t at a site yet"
        message="Ask your employer to add you to one, so you can see shifts and clock in."
      />
    );
  return (
    <Notice
      title="Set up in the employer console"
      message="Sites, staff and payslips are managed on the web. To use the rota and the clock here, add yourself to a site."
    >
      <Button
        label="Open the console"
        size="small"
        onPress={() => openURL(consoleUrl).catch(showError)}
      />
    </Notice>
  );
}
