// Builds the multipart body of an endpoint that takes `files`.

import type { PickedFile } from '../platform/types';

export function createUploadBody<Body extends { files: Blob[] }>(
  fields: Record<Exclude<keyof Body, 'files'>, string>,
  files: PickedFile[]
): Body {
  const form = new FormData();
  for (const [name, value] of Object.entries<string>(fields))
    form.append(name, value);
  for (const file of files) file.appendTo(form, 'files');
  // The generated endpoint types its body as an object, but sends it unchanged.
  return form as unknown as Body;
}
