import { expect, test } from 'vitest';

import { createChannel, MAX_FRAME_LENGTH } from './channel';

function transmitMessage(message: object) {
  const frames: string[] = [];
  const receivedMessages: unknown[] = [];
  const receiver = createChannel(() => {});
  receiver.on((received) => receivedMessages.push(received));
  createChannel((frame) => frames.push(frame)).post(message);
  frames.forEach(receiver.receiveFrame);
  return { frames, receivedMessages };
}

test('a message longer than one frame arrives whole', () => {
  const message = { r: 'a'.repeat(2.5 * MAX_FRAME_LENGTH) };

  const { frames, receivedMessages } = transmitMessage(message);

  expect(frames).toHaveLength(3);
  expect(receivedMessages).toEqual([message]);
});

test.each(['', 'a'])('no frame splits a surrogate pair after the prefix "%s"', (prefix) => {
  const { frames } = transmitMessage({ r: prefix + '🔩'.repeat(MAX_FRAME_LENGTH) });

  expect(frames.every((frame) => frame.isWellFormed())).toBe(true);
});
