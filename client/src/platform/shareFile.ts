import type { DownloadedFile } from '@ghatline/domain/contract/apiClient';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const UNSAFE_FILE_NAME_PATTERN = /[^\p{L}\p{M}\p{N}._-]+/gu;

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/** Opens the share sheet with a file. A browser downloads it instead. */
export async function shareFile(fileName: string, content: DownloadedFile): Promise<void> {
  const file = new File(getShareDirectory(), fileName.replace(UNSAFE_FILE_NAME_PATTERN, '-'));
  file.create({ intermediates: true, overwrite: true });
  file.write(content.bytes);
  await shareAsync(file.uri, { mimeType: content.contentType.split(';')[0] });
}

/** The receiving app may read a file after the sheet has closed, so files stay until sign-out. */
export function deleteSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}
