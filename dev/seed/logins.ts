import type { TestLogin } from '../gateway-contract';
import { CARE_ORG, getStaffEmail, SHOP_ORG } from './organisations';

export const TEST_PASSWORD = 'early-lark-0600';

export const TEST_LOGINS: TestLogin[] = [CARE_ORG, SHOP_ORG].flatMap(
  ({ code, staff }) =>
    staff.flatMap(({ name, loginDescription }) =>
      loginDescription
        ? {
            name,
            description: loginDescription,
            orgCode: code,
            email: getStaffEmail(name, code),
            password: TEST_PASSWORD,
          }
        : [],
    ),
);
