// Speech and recorded clips through the browser, recorded like their stand-ins.

import type { ClipAdapter, SpeechAdapter } from '../../src/platform/types';
import type { SimulatedDevice } from '../device/SimulatedDevice';

// Remote voices would send the spoken text to the browser's vendor.
const listLocalVoices = () =>
  speechSynthesis.getVoices().filter(voice => voice.localService);

/** A headless browser has no voices; `standIn` then does all the work. */
export function createBrowserSpeech(standIn: SpeechAdapter): SpeechAdapter {
  return {
    async listVoices() {
      const voices = listLocalVoices();
      if (voices.length === 0) return standIn.listVoices();
      return voices.map(({ voiceURI, name, lang }) => ({
        id: voiceURI,
        name,
        language: lang,
      }));
    },
    async speak(text, options) {
      await standIn.speak(text, options);
      const voices = listLocalVoices();
      const voice =
        voices.find(({ voiceURI }) => voiceURI === options.voiceId) ??
        voices.find(({ lang }) => lang === options.language);
      if (!voice) return;
      await new Promise(resolve => {
        const { rate, pitch } = options;
        speechSynthesis.speak(
          Object.assign(new SpeechSynthesisUtterance(text), {
            voice,
            rate,
            pitch,
            onend: resolve,
            onerror: resolve,
          })
        );
      });
    },
    stop: () => speechSynthesis.cancel(),
  };
}

export function createBrowserClips(device: SimulatedDevice): ClipAdapter {
  const audio = new Audio();
  return {
    async download(url, directory, fileName) {
      const response = await fetch(url);
      if (!response.ok)
        throw new Error(`GET ${url} returned ${response.status}`);
      await (await caches.open(directory)).put(fileName, response);
    },
    removeDirectory: async directory => void (await caches.delete(directory)),
    async play(directory, fileName) {
      const response = await caches.match(fileName, { cacheName: directory });
      if (!response) throw new Error(`Clip ${fileName} is not downloaded`);
      device.playedClips.push(`${directory}/${fileName}`);
      audio.src = URL.createObjectURL(await response.blob());
      await audio.play();
      await new Promise(resolve =>
        audio.addEventListener('pause', resolve, { once: true })
      );
      URL.revokeObjectURL(audio.src);
    },
    stop: () => audio.pause(),
  };
}
