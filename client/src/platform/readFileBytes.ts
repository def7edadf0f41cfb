import { File } from 'expo-file-system';

/** Reads the file at a `uri` that the photo picker or the document picker returned. */
export function readFileBytes(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}
