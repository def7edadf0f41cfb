import type { DownloadedFile } from '@ghatline/domain/contract/apiClient';

const objectUrls: string[] = [];

export function shareFile(fileName: string, { bytes, contentType }: DownloadedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: contentType }));
  link.download = fileName;
  link.click();
  objectUrls.push(link.href);
  return Promise.resolve();
}

export function deleteSharedFiles(): void {
  for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
}
