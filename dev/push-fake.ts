import type {
  PushMessage,
  PushSender,
} from '@shiftlark/functions/adapters/push-sender';
import { json, Router } from 'express';
import type { Profile } from './runner/profile';

// The device end of this fake is preview/stand-ins/notifications.ts.

const MAX_LISTED_COUNT = 30;

/** Function workers are separate processes, so the gateway holds the recorded messages. */
export function createFakePushSender({ gatewayUrl }: Profile): PushSender {
  return {
    async sendPush(message) {
      await fetch(`${gatewayUrl}/dev-api/push`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(message),
      });
      return 'sent';
    },
  };
}

/** Mounted at `/dev-api/push`. `GET` lists the newest messages first, optionally of one `deviceToken`. */
export function createPushRouter(): Router {
  const messages: PushMessage[] = [];
  return Router()
    .get('/', ({ query }, response) => {
      response.json(
        messages
          .filter(
            ({ deviceToken }) =>
              deviceToken === (query.deviceToken ?? deviceToken),
          )
          .slice(0, MAX_LISTED_COUNT),
      );
    })
    .post('/', json(), (request, response) => {
      messages.unshift(request.body as PushMessage);
      response.end();
    });
}
