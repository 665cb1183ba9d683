import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import type { Dependencies } from './context';
import { createHttpApps } from './http-apps';
import { deliverPush } from './notifications/deliver-push';
import { runDueTasks } from './scheduler/run-due-tasks';
import { taskDefinitions } from './task-definitions';

export const FUNCTIONS_REGION = 'europe-west2';

/** `createDependencies` runs on an instance's first invocation, because secrets are unavailable during deployment. */
export function createFunctions(
  createDependencies: () => Dependencies,
  { secrets }: Pick<GlobalOptions, 'secrets'> = {},
) {
  let dependencies: Dependencies | undefined;
  const getDependencies = () => (dependencies ??= createDependencies());
  const options = {
    region: FUNCTIONS_REGION,
    memory: '512MiB',
    ...(secrets && { secrets }),
  } as const;
  const apps = createHttpApps(getDependencies);

  return {
    // The default of 60 s is shorter than the app's timeout for an upload.
    api: onRequest({ ...options, timeoutSeconds: 180 }, apps.api),
    sendManagerCode: onRequest(options, apps.sendManagerCode),
    verifyManagerCode: onRequest(options, apps.verifyManagerCode),
    deliverPush: onDocumentCreated(
      { ...options, document: 'orgs/{orgId}/notifications/{notificationId}' },
      ({ params }) => deliverPush(getDependencies(), params),
    ),
    runDueTasks: onSchedule(
      { ...options, schedule: 'every 1 minutes', timeoutSeconds: 300 },
      async () => {
        await runDueTasks(getDependencies(), taskDefinitions);
      },
    ),
  };
}
