import type { DownloadedFile } from '@ghatline/domain/contract/apiClient';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const UNSAFE_FILE_NAME_PATTERN = /[^\p{L}\p{M}\p{N}._-]+/gu;
const FLAG_GRANT_READ_URI_PERMISSION = 1;

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function writeSharedFile(
  fileName: string,
  content: DownloadedFile,
): { file: File; mimeType?: string } {
  const file = new File(getShareDirectory(), fileName.replace(UNSAFE_FILE_NAME_PATTERN, '-'));
  file.create({ intermediates: true, overwrite: true });
  file.write(content.bytes);
  return { file, mimeType: content.contentType.split(';')[0] };
}

/** Opens the share sheet with a file. A browser downloads it instead. */
export async function shareFile(fileName: string, content: DownloadedFile): Promise<void> {
  const { file, mimeType } = writeSharedFile(fileName, content);
  await shareAsync(file.uri, { mimeType });
}

/**
 * Opens a file in the app for its type, since Android's calendars are not on the share sheet. On
 * iOS, or if no app handles the type, it shares the file.
 */
export async function openFile(fileName: string, content: DownloadedFile): Promise<void> {
  if (Platform.OS !== 'android') return shareFile(fileName, content);
  const { file, mimeType } = writeSharedFile(fileName, content);
  await startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    type: mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch(() => shareAsync(file.uri, { mimeType }));
}

/** The receiving app may read a file after the sheet has closed, so files stay until sign-out. */
export function deleteSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}
