// The adapters of the browser preview.

import type { DeviceAdapters, PickedFile } from '../../src/platform/types';
import { createSimulatedAdapters } from '../device/simulatedAdapters';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { BrowserMapView } from '../map/BrowserMapView';
import { createBrowserClips, createBrowserSpeech } from './browserAudio';
import { BrowserDatePicker } from './BrowserDatePicker';

async function saveFile(fileName: string, content: string): Promise<boolean> {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([content]));
  link.click();
  return true;
}

function pickFiles(kind: 'csv' | 'audio'): Promise<PickedFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = true;
  input.accept = kind === 'csv' ? '.csv,.txt' : 'audio/*';
  return new Promise(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        [...(input.files ?? [])].map(file => ({
          name: file.name,
          appendTo: (form, fieldName) => form.append(fieldName, file),
        }))
      );
    input.click();
  });
}

export function createBrowserAdapters(device: SimulatedDevice): DeviceAdapters {
  const standIns = createSimulatedAdapters(device, {
    get: key => localStorage.getItem(key),
    set: (key, value) => localStorage.setItem(key, value),
    delete: key => localStorage.removeItem(key),
  });
  return {
    ...standIns,
    MapView: BrowserMapView,
    DatePicker: BrowserDatePicker,
    speech: createBrowserSpeech(standIns.speech),
    clips: createBrowserClips(device),
    system: { ...standIns.system, saveFile, pickFiles },
  };
}
