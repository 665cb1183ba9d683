import './disable-metadata-detection';
import { createFunctions } from '@shiftlark/functions/create-functions';
import type { Profile } from '../runner/profile';
import { createDevDependencies } from './dependencies';

export const {
  api,
  sendManagerCode,
  verifyManagerCode,
  deliverPush,
  runDueTasks,
} = createFunctions(() =>
  createDevDependencies(
    JSON.parse(String(process.env.SHIFTLARK_PROFILE)) as Profile,
  ),
);
