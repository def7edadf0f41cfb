import type { DocumentType } from '@ghatline/domain/documents/schemas';
import { z } from 'zod';
import type { LockerDocument, LockerTokens } from '../../ports/LockerClient';

const DOCUMENT_TYPES = new Map<string, DocumentType>([
  ['DRVLC', 'licence'],
  ['RVCER', 'rc'],
  ['TWIPC', 'insurance'],
]);

const mediaTypeSchema = z.enum(['application/pdf', 'image/jpeg', 'image/jpg', 'image/png']);

/** DigiLocker also labels a JPEG with the unregistered type `image/jpg`. */
export const contentTypeSchema = mediaTypeSchema.transform((mediaType) =>
  mediaType === 'image/jpg' ? 'image/jpeg' : mediaType,
);

export const tokenResponseSchema = z
  .object({
    access_token: z.string().min(1),
    refresh_token: z.string().nullish(),
    expires_in: z.coerce.number().positive().default(3600),
  })
  .transform((response): LockerTokens => ({
    accessToken: response.access_token,
    refreshToken: response.refresh_token || undefined,
    lifetimeSeconds: response.expires_in,
  }));

const issuedItemSchema = z.object({
  name: z.string(),
  uri: z.string(),
  doctype: z.string(),
  issuer: z.string().catch(''),
  /** Optional. A string or an array, of which the published examples differ in shape. */
  mime: z
    .json()
    .default('application/pdf')
    .transform((mime) => JSON.stringify(mime)),
});

/** Skips the locker's other documents, and those that exist only as XML. */
function toLockerDocuments(item: unknown): LockerDocument[] {
  const { data } = issuedItemSchema.safeParse(item);
  const type = data && DOCUMENT_TYPES.get(data.doctype);
  if (!type || !mediaTypeSchema.options.some((option) => data.mime.includes(option))) return [];
  return [{ type, name: data.name, issuer: data.issuer, issuerUri: data.uri }];
}

export const issuedListSchema = z
  .object({ items: z.array(z.unknown()) })
  .transform(({ items }) => items.flatMap(toLockerDocuments));
