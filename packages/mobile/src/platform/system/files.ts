// Picks and saves files through the system's document picker.

import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { PickedFile } from '../types';

const FILE_TYPES = {
  csv: [types.csv, types.plainText].flat(),
  audio: [types.audio],
};

const isCancellation = (error: unknown): boolean =>
  isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;

function toPickedFile({ uri, name, type }: DocumentPickerResponse): PickedFile {
  const part = {
    uri,
    name: name ?? 'file',
    type: type ?? 'application/octet-stream',
  };
  return {
    name: part.name,
    // React Native's FormData takes this object in place of a Blob.
    appendTo: (form, fieldName) =>
      form.append(fieldName, part as unknown as Blob),
  };
}

export async function pickFiles(
  kind: keyof typeof FILE_TYPES
): Promise<PickedFile[]> {
  try {
    const files = await pick({
      type: FILE_TYPES[kind],
      allowMultiSelection: true,
    });
    return files.map(toPickedFile);
  } catch (error) {
    if (isCancellation(error)) return [];
    throw error;
  }
}

export async function saveFile(
  fileName: string,
  content: string
): Promise<boolean> {
  const temporaryPath = `${Dirs.CacheDir}/${fileName}`;
  await FileSystem.writeFile(temporaryPath, content);
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [encodeURI(`file://${temporaryPath}`)],
      fileName,
      copy: true,
    });
    if (error) throw new Error(`Cannot save ${fileName}: ${error}`);
    return true;
  } catch (error) {
    if (isCancellation(error)) return false;
    throw error;
  } finally {
    await FileSystem.unlink(temporaryPath);
  }
}
