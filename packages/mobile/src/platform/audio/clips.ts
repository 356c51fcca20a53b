// Recorded voice clips: stored in the app's documents, played by react-native-sound.

import { Dirs, FileSystem } from 'react-native-file-access';
import Sound from 'react-native-sound';
import type { ClipAdapter } from '../types';
import { createDuckedPlayer } from './duckedPlayer';

const resolvePath = (...segments: string[]): string =>
  [Dirs.DocumentDir, ...segments].join('/');

function loadSound(path: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const sound = new Sound(path, '', cause => {
      if (cause) reject(new Error(`Cannot load clip ${path}`, { cause }));
      else resolve(sound);
    });
  });
}

function playToEnd(sound: Sound, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    // A stopped sound never calls its `play` callback.
    signal.addEventListener('abort', () => sound.stop(resolve));
    sound.play(isSuccess =>
      isSuccess ? resolve() : reject(new Error('Clip playback failed'))
    );
  });
}

export function createClips(): ClipAdapter {
  const player = createDuckedPlayer();
  return {
    async download(url, directory, fileName) {
      const directoryPath = resolvePath(directory);
      if (!(await FileSystem.exists(directoryPath))) {
        await FileSystem.mkdir(directoryPath);
      }
      const { ok, status } = await FileSystem.fetch(url, {
        path: resolvePath(directory, fileName),
      });
      if (!ok) throw new Error(`GET ${url} returned status ${status}`);
    },

    async removeDirectory(directory) {
      const path = resolvePath(directory);
      if (await FileSystem.exists(path)) await FileSystem.unlink(path);
    },

    play: (directory, fileName) =>
      player.play(async signal => {
        const sound = await loadSound(resolvePath(directory, fileName));
        try {
          if (!signal.aborted) await playToEnd(sound, signal);
        } finally {
          sound.release();
        }
      }),

    stop: player.stop,
  };
}
