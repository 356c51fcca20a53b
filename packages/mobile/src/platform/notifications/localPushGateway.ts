// A push gateway without a vendor. Its only recipient is this installation,
// once registered, and it delivers each payload as a local notification.

import { nanoid } from '@reduxjs/toolkit';
import type { PushGateway } from '../../services/pushGateway';
import type { NotificationAdapter } from '../types';

export function createLocalPushGateway(
  notifications: NotificationAdapter
): PushGateway {
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
    },
    async send(_userId, payload) {
      if (isRegistered) await notifications.show(`push-${nanoid()}`, payload);
    },
  };
}
