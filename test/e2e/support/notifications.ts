import { expect } from '@playwright/test';
import { testProfile } from '../../support/profile';
import { getStandInState } from './stand-ins';

export async function countPushDevices(org, user) {
  return (await org.db.pushDevices.where('userId', '==', user.id).get()).size;
}

/** Waits for a push to the page's device whose title matches `titlePattern`, and returns the newest. */
export async function waitForPush(page, titlePattern) {
  let push;
  await expect(async () => {
    const deviceToken = await getStandInState(page, 'pushToken');
    const response = await fetch(
      `${testProfile.gatewayUrl}/dev-api/push?deviceToken=${deviceToken}`,
    );
    push = (await response.json()).find(({ title }) =>
      titlePattern.test(title),
    );
    expect(push).toBeDefined();
  }).toPass({ timeout: 30_000, intervals: [200] });
  return push;
}
