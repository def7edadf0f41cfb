import assert from 'node:assert/strict';
import { ApiError, type ErrorCode } from '@ghatline/domain/contract/errors';

/** Asserts that a request is refused with `expectedCode`, and returns the error. */
export async function assertRefused(
  request: Promise<unknown>,
  expectedCode: ErrorCode,
  expectedField?: string,
) {
  const error = await request.then(
    () => assert.fail(`expected ${expectedCode}, but the request succeeded`),
    (rejection: unknown) => rejection,
  );
  if (!(error instanceof ApiError)) throw error;
  assert.equal(
    error.code,
    expectedCode,
    `expected ${expectedCode}, got ${error.code}: ${error.message}`,
  );
  if (expectedField)
    assert.ok(error.fields?.[expectedField], `no error for field ${expectedField}`);
  return error;
}
