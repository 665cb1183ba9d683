import type { UserSummary } from '@shiftlark/domain/common';
import type { Shift } from '@shiftlark/domain/rota';
import type { LocalDate } from '@shiftlark/domain/time';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { FindCoverScreen } from '@/screens/rota/FindCoverScreen';
import { OfferSwapScreen } from '@/screens/rota/OfferSwapScreen';
import { RotaEditorScreen } from '@/screens/rota/RotaEditorScreen';
import { RotaScreen } from '@/screens/rota/RotaScreen';
import { ShiftDetailScreen } from '@/screens/rota/ShiftDetailScreen';
import { ShiftFormScreen } from '@/screens/rota/ShiftFormScreen';
import { SwapColleagueScreen } from '@/screens/rota/SwapColleagueScreen';
import type { AreaDefinition } from '../area-definition';

declare global {
  interface AppScreenParams {
    SwapColleague: { shift: Shift };
    OfferSwap: { shift: Shift; colleague: UserSummary };
    /** With `shift`, edits that version of it; otherwise creates shifts in the week of `date`. */
    ShiftForm: {
      siteId: string;
      date: LocalDate;
      user?: { id: string | null; name: string };
      shift?: Shift;
    };
  }
}

export const rotaArea: AreaDefinition = {
  screens: {
    Rota: { component: RotaScreen, path: 'rota' },
    ShiftDetail: { component: ShiftDetailScreen, path: 'shifts/:shiftId' },
    SwapColleague: { component: SwapColleagueScreen, features: ['swaps'] },
    OfferSwap: { component: OfferSwapScreen, features: ['swaps'] },
    RotaEditor: {
      component: RotaEditorScreen,
      path: 'rota-editor',
      role: 'manager',
      menu: {
        group: 'team',
        title: 'Rota Editor',
        description: 'Plan and publish shifts',
        icon: CalendarPlus,
        tone: 'violet',
      },
    },
    ShiftForm: { component: ShiftFormScreen, role: 'manager' },
    FindCover: { component: FindCoverScreen, role: 'manager' },
  },
};
