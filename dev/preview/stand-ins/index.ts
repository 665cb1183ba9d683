import type { Adapters } from '@/adapters/types';
import { authStandIns } from './auth';
import { clockStandIns } from './clock';
import { commonStandIns } from './common';
import { documentsStandIns } from './documents';
import { notificationsStandIns } from './notifications';

export const standInAdapters: Adapters = {
  ...authStandIns,
  ...clockStandIns,
  ...commonStandIns,
  ...documentsStandIns,
  ...notificationsStandIns,
};
