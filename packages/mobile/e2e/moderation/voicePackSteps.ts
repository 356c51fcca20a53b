// Steps on the moderator's voice pack form.

import type { Page } from '@playwright/test';
import { chooseFiles } from '../support/screenSteps';

/** On the voice pack form. Each file holds only a WAV header. */
export async function chooseClips(
  page: Page,
  fileNames: string[]
): Promise<void> {
  await chooseFiles(
    page,
    /Choose files|Add more files/,
    fileNames.map(name => ({
      name,
      mimeType: 'audio/wav',
      buffer: Buffer.from('RIFF\x04\0\0\0WAVE'),
    }))
  );
}
