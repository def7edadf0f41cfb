import type { TestUser } from './testInstance';

/** Connects the fake locker, and returns its documents. */
export async function connectTestLocker({ api }: Pick<TestUser, 'api'>) {
  const { authorizationUrl } = await api.startLockerConnection({});
  await (await fetch(authorizationUrl)).text();
  return (await api.listDocuments({})).items;
}
