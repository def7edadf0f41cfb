import type { DocumentPages } from '@ghatline/domain/documents/schemas';
import type { LockerFile } from './LockerClient';

/** Converts a PDF or an image to page images in memory, or throws DOCUMENT_UNREADABLE. */
export type DocumentRenderer = (file: LockerFile) => Promise<DocumentPages>;
