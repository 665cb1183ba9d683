import type { CHECK_KINDS } from '@shiftlark/domain/documents';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ComplianceScreen } from '@/screens/compliance/ComplianceScreen';
import { RecordCheckScreen } from '@/screens/compliance/RecordCheckScreen';
import { UserComplianceScreen } from '@/screens/compliance/UserComplianceScreen';
import type { AreaDefinition } from '../area-definition';

declare global {
  interface AppScreenParams {
    RecordCheck: {
      userId: string;
      userName: string;
      kind?: (typeof CHECK_KINDS)[number];
    };
  }
}

export const complianceArea: AreaDefinition = {
  screens: {
    Compliance: {
      component: ComplianceScreen,
      path: 'compliance',
      role: 'manager',
      menu: {
        group: 'team',
        title: 'Compliance',
        description: 'Checks, signatures, hours',
        icon: ShieldCheck,
        tone: 'warning',
      },
    },
    UserCompliance: {
      component: UserComplianceScreen,
      path: 'compliance/:userId',
      role: 'manager',
    },
    RecordCheck: { component: RecordCheckScreen, role: 'manager' },
  },
};
