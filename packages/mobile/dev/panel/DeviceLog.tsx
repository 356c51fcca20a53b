// What the app last made the phone say, notify and share.

import { useCallback } from 'react';
import type { NotificationText } from '../../src/platform/types';
import type { PreviewHandle } from '../browser/previewHandle';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { usePolledValue } from './usePolledValue';

const formatNotification = (text?: NotificationText | null) =>
  text && `${text.title}: ${text.body}`;

function listLatestOutputs(device: SimulatedDevice) {
  return Object.entries({
    Voice: device.spokenTexts.at(-1),
    'Lock screen': formatNotification(device.driveNotification),
    Notification: formatNotification(device.notifications.at(-1)),
    Reminder: formatNotification(
      [...device.scheduledNotifications.values()].at(-1)
    ),
    Push: formatNotification(device.pushes.at(-1)?.payload),
    Shared: device.sharedTexts.at(-1),
  }).filter(([, text]) => text);
}

export function DeviceLog({ device }: PreviewHandle) {
  const outputs = usePolledValue(
    useCallback(async () => listLatestOutputs(device), [device])
  );
  return (
    <section>
      <h2>Voice and notifications</h2>
      {!outputs?.length && <p>Nothing yet.</p>}
      <ul>
        {outputs?.map(([kind, text]) => (
          <li key={kind}>
            <strong>{kind}</strong> {text}
          </li>
        ))}
      </ul>
    </section>
  );
}
