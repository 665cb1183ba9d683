import type { SignOutContext } from '../auth/sign-out-steps';
import { createVersionedStorage } from '../common/versioned-storage';

const registrationStorage = createVersionedStorage<{
  userId: string;
  deviceToken: string;
}>({ key: 'push-registration', version: 1 });

/** Returns whether push is permitted. It calls the server only if the token or the user has changed. */
export async function registerPush({
  session,
  api,
  adapters,
}: SignOutContext): Promise<boolean> {
  const registration = await adapters.pushGateway.register();
  if (!registration) return false;
  const { deviceToken } = registration;
  const stored = await registrationStorage.readValue();
  if (
    stored?.deviceToken !== deviceToken ||
    stored.userId !== session.user.id
  ) {
    await api.registerPushDevice(registration);
    await registrationStorage.writeValue({
      userId: session.user.id,
      deviceToken,
    });
  }
  return true;
}

/** Either the server or the platform is enough to stop pushes, so neither waits for the other. */
export async function unregisterPush({
  api,
  adapters,
}: SignOutContext): Promise<void> {
  const stored = await registrationStorage.readValue();
  await Promise.allSettled([
    registrationStorage.removeValue(),
    adapters.pushGateway.unregister(),
    stored && api.unregisterPushDevice({ deviceToken: stored.deviceToken }),
  ]);
}
