import { createSpeechQueue } from '../speechQueue';

test('clearing the queue drops its pending requests', async () => {
  const queue = createSpeechQueue();
  const playPending = jest.fn(async () => {});
  queue.enqueue({ isUrgent: false, play: async () => {} });
  queue.enqueue({ isUrgent: false, play: playPending });

  queue.clear();
  await new Promise<void>(resolve =>
    queue.enqueue({ isUrgent: false, play: async () => resolve() })
  );

  expect(playPending).not.toHaveBeenCalled();
});
