// An audio app with a short playlist.

import type { MediaControlAdapter } from '../../src/platform/types';
import type { SimulatedDevice } from './SimulatedDevice';

const PLAYLIST = [
  { title: 'Evening news', artist: 'Episode 214' },
  { title: 'Songs for the coast road', artist: 'Playlist' },
  { title: 'A short history of maps', artist: 'Chapter 3' },
];
const INDEX_STEPS = {
  play: 0,
  pause: 0,
  next: 1,
  previous: PLAYLIST.length - 1,
};

export function createSimulatedMediaControl({
  nowPlaying,
}: SimulatedDevice): MediaControlAdapter {
  let trackIndex = 0;
  const publishTrack = (isPlaying: boolean) =>
    nowPlaying.set({ ...PLAYLIST[trackIndex]!, isPlaying });
  publishTrack(true);
  return {
    scope: 'anyApp',
    hasAccess: async () => true,
    requestAccess: async () => true,
    watchNowPlaying: nowPlaying.watch,
    sendCommand(command) {
      trackIndex = (trackIndex + INDEX_STEPS[command]) % PLAYLIST.length;
      publishTrack(command !== 'pause');
    },
  };
}
