import {
  applyProfileEnvironment,
  createProfile,
  type Profile,
} from '../../dev/runner/profile';

/** A parent process that started the stack passes its profile in the environment. */
export const testProfile: Profile = process.env.SHIFTLARK_PROFILE
  ? JSON.parse(process.env.SHIFTLARK_PROFILE)
  : createProfile('test', 4600);

applyProfileEnvironment(testProfile);
