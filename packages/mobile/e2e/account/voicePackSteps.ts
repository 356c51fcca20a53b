// Steps on the moderator's voice pack form.

import type { Page } from '@playwright/test';

/** On the voice pack form. Each file holds only a WAV header. */
export async function chooseClips(
  page: Page,
  fileNames: string[]
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page
    .getByRole('button', { name: /Choose files|Add more files/ })
    .click();
  await (
    await chooser
  ).setFiles(
    fileNames.map(name => ({
      name,
      mimeType: 'audio/wav',
      buffer: Buffer.from('RIFF\x04\0\0\0WAVE'),
    }))
  );
}
