import { ApiError } from '@ghatline/domain/contract/errors';
import { documentTypeSchema } from '@ghatline/domain/documents/schemas';
import type { LockerDocument, LockerFile } from '../../ports/LockerClient';
import type { Dependencies } from '../common/Dependencies';
import { calculateKeyedHash } from '../common/keyedHash';
import type { Caller, UseCase } from '../common/UseCase';
import { decryptText, encryptText } from './encryption';
import { acquireAccessToken, requireLockerClient } from './lockerAccess';

const NUMBER_SUFFIX_LENGTH = 4;

function sortByType(documents: LockerDocument[]): LockerDocument[] {
  return documentTypeSchema.options.flatMap((type) =>
    documents.filter((document) => document.type === type),
  );
}

export const listDocuments: UseCase<'listDocuments'> = async (dependencies, _input, { userId }) => {
  const { secretKey } = dependencies.settings;
  const lockerClient = requireLockerClient(dependencies);
  const documents = await lockerClient.list(await acquireAccessToken(dependencies, userId));
  const documentsByHash = new Map(
    sortByType(documents).map((document) => [
      calculateKeyedHash(secretKey, 'issuer-uri', userId, document.issuerUri),
      document,
    ]),
  );
  const refs = [...documentsByHash].map(([issuerUriHash, document]) => ({
    ...document,
    issuerUriHash,
    encryptedIssuerUri: encryptText(secretKey, document.issuerUri),
  }));

  return dependencies.database.runInTransaction(async (transaction) => {
    const idsByHash = await transaction.documents.replaceRefs(userId, refs, transaction.now);
    const fetchedAt = transaction.now.toISOString();
    const items = refs.map(({ type, name, issuer, issuerUri, issuerUriHash }) => {
      const id = idsByHash.get(issuerUriHash);
      if (!id) throw new ApiError('LOCKER_RECONNECT', 'connection was deleted during the request');
      const numberSuffix = issuerUri.replace(/[^a-z\d]/gi, '').slice(-NUMBER_SUFFIX_LENGTH);
      return { id, type, name, issuer, numberSuffix, fetchedAt };
    });
    return { items, nextCursor: null, fetchedAt };
  });
};

export async function getDocumentFile(
  dependencies: Dependencies,
  { documentId }: { documentId: string },
  { userId }: Caller,
): Promise<LockerFile> {
  const { database, settings } = dependencies;
  const lockerClient = requireLockerClient(dependencies);
  const accessToken = await acquireAccessToken(dependencies, userId);
  const encryptedUri = await database.documents.findEncryptedIssuerUri(userId, documentId);
  if (!encryptedUri) throw new ApiError('NOT_FOUND', `caller has no document ${documentId}`);
  return lockerClient.fetch(accessToken, decryptText(settings.secretKey, encryptedUri));
}

export const getDocumentPages: UseCase<'getDocumentPages'> = async (dependencies, input, caller) =>
  dependencies.fileProcessor.renderDocument(await getDocumentFile(dependencies, input, caller));
