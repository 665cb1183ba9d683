import type { HomeSummary } from '@shiftlark/domain/home';
import type { LucideIcon } from 'lucide-react-native';
import type { ScreenName } from '@/services/common/navigation';
import type { Tone } from '@/theme';
import { createRequiredContext } from './required-context';

export interface QuickAction {
  title: string;
  icon: LucideIcon;
  tone: Tone;
}

export interface MenuRow extends QuickAction {
  group: 'team' | 'work' | 'app';
  /** One line: about 30 characters. */
  description: string;
  getBadgeCount?: (home: HomeSummary) => number;
}

export interface ScreenEntryPoints {
  /** A row in More. */
  menu?: MenuRow;
  /** A card in Home's quick actions. */
  quickAction?: QuickAction & { params?: object };
}

/** The registered screens that the user's role, the feature flags and the employment dates allow. */
export const [AvailableScreensContext, useAvailableScreens] =
  createRequiredContext<ReadonlyMap<ScreenName, ScreenEntryPoints>>(
    'AvailableScreensContext',
  );
