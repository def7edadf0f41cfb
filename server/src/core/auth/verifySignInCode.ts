import { MAX_FAILED_CODE_ATTEMPTS } from '@ghatline/domain/auth/signInCode';
import { ApiError } from '@ghatline/domain/contract/errors';
import type { Transaction } from '../../ports/Database';
import { getIpRateLimit } from '../common/ipRateLimit';
import type { UseCase } from '../common/UseCase';
import { RESEND_AFTER_SECONDS } from './requestSignInCode';
import { hashSignInCode } from './secrets';
import { startSession } from './sessions';

/** Returns a refusal instead of throwing it, so that a failed attempt is still committed. */
async function consumeCode(
  { signInCodes, now }: Transaction,
  phone: string,
  codeHash: string,
): Promise<ApiError | null> {
  const storedCode = await signInCodes.lockUnexpiredCode(phone, now);
  if (!storedCode) return new ApiError('CODE_EXPIRED', 'phone has no unexpired code');

  const exhaustedMessage = `code is void after ${MAX_FAILED_CODE_ATTEMPTS} failed attempts`;
  if (storedCode.failedAttemptCount >= MAX_FAILED_CODE_ATTEMPTS) {
    return new ApiError('TOO_MANY_ATTEMPTS', exhaustedMessage, {
      retryAfterSeconds: RESEND_AFTER_SECONDS,
    });
  }
  if (storedCode.codeHash !== codeHash) {
    await signInCodes.recordFailedAttempt(phone);
    return storedCode.failedAttemptCount + 1 < MAX_FAILED_CODE_ATTEMPTS
      ? new ApiError('INVALID_CODE', 'code does not match')
      : new ApiError('CODE_EXPIRED', exhaustedMessage);
  }
  await signInCodes.deleteCode(phone);
  return null;
}

export const verifySignInCode: UseCase<'verifySignInCode'> = async (
  dependencies,
  { phone, code },
  { ipAddress },
) => {
  const { settings, database, rateLimiter } = dependencies;
  await rateLimiter.consumeAttempt(getIpRateLimit(dependencies, 'code_attempts'), ipAddress);

  const codeHash = hashSignInCode(settings.secretKey, phone, code);
  const result = await database.runInTransaction(
    async (transaction) =>
      (await consumeCode(transaction, phone, codeHash)) ?? startSession(transaction, phone),
  );
  if (result instanceof ApiError) throw result;
  return result;
};
