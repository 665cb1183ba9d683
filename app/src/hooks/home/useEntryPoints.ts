import { sortBy } from '@shiftlark/domain/common';
import { navigateToLink } from '@/services/common';
import { useAvailableScreens } from '../common';

/** Screens that are not listed follow these. */
const SCREEN_ORDER = [
  'Approvals',
  'WhosIn',
  'RotaEditor',
  'TeamAbsence',
  'Compliance',
  'ReportsRun',
  'Assistant',
  'Timesheet',
  'TimeOff',
  'Documents',
  'Reports',
];

/** The available screens' More rows and Home quick actions, in display order. */
export function useEntryPoints() {
  const entries = sortBy([...useAvailableScreens()], ([name]) =>
    SCREEN_ORDER.includes(name)
      ? SCREEN_ORDER.indexOf(name)
      : SCREEN_ORDER.length,
  ).map(([screen, { menu, quickAction }]) => ({ menu, quickAction, screen }));
  return {
    menuRows: entries.flatMap(({ menu, screen }) =>
      menu ? [{ ...menu, onPress: () => navigateToLink({ screen }) }] : [],
    ),
    quickActions: entries.flatMap(({ quickAction, screen }) =>
      quickAction
        ? [
            {
              ...quickAction,
              onPress: () =>
                navigateToLink({ screen, params: quickAction.params }),
            },
          ]
        : [],
    ),
  };
}
