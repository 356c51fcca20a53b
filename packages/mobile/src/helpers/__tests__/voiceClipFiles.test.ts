import { classifyRefusedClip } from '../voiceClipFiles';

const FILE_NAMES = [
  'hello.mp3',
  'speeding.mp3',
  'speeding.wav',
  'rerouting.mp3',
];

test.each([
  ['hello.mp3', 'unknownName'],
  ['speeding.wav', 'duplicate'],
  ['rerouting.mp3', 'unreadable'],
])('the refused clip %s is classified as %s', (fileName, expected) => {
  expect(classifyRefusedClip(fileName, FILE_NAMES)).toBe(expected);
});
