import { z } from 'zod';

/** In the order in which documents are listed. */
export const documentTypeSchema = z.enum(['licence', 'rc', 'insurance']);

export type DocumentType = z.infer<typeof documentTypeSchema>;

export const documentSchema = z.object({
  id: z.string(),
  type: documentTypeSchema,
  name: z.string(),
  issuer: z.string(),
  /** The end of the licence, registration or policy number. The rest needs device authentication. */
  numberSuffix: z.string(),
  fetchedAt: z.string(),
});

export type DocumentSummary = z.infer<typeof documentSchema>;

export const documentPagesSchema = z.object({
  pages: z.array(z.object({ dataUrl: z.string(), width: z.number(), height: z.number() })),
  /** Exceeds the length of `pages` when the document has more pages than are rendered. */
  pageCount: z.number(),
});

export type DocumentPages = z.infer<typeof documentPagesSchema>;

/** Not a URL: the caller must not choose who receives the authorization code. */
export const returnTargetSchema = z.enum(['browser', 'phone']);

export type ReturnTarget = z.infer<typeof returnTargetSchema>;

export const PHONE_RETURN_URL = 'ghatline://documents';
