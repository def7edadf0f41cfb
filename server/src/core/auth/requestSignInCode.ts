import { SIGN_IN_CODE_LIFETIME_MS } from '@ghatline/domain/auth/signInCode';
import { addMilliseconds } from '@ghatline/domain/common/time';
import { ApiError } from '@ghatline/domain/contract/errors';
import { renderSms } from '@ghatline/domain/notifications/smsTemplates';
import type { RateLimit } from '../../ports/RateLimiter';
import { getIpRateLimit } from '../common/ipRateLimit';
import type { Job } from '../common/Job';
import type { UseCase } from '../common/UseCase';
import { hashSignInCode } from './secrets';

export const RESEND_AFTER_SECONDS = 30;

const PHONE_RATE_LIMITS: RateLimit[] = [
  { name: 'code_requests_per_phone', maxCount: 5, windowSeconds: 600 },
  { name: 'daily_code_requests_per_phone', maxCount: 20, windowSeconds: 86_400 },
];

function assertCountryAllowed(phone: string, allowedCountryCodes: string[]): void {
  if (allowedCountryCodes.some((countryCode) => phone.startsWith(countryCode))) return;
  const countryCodes = allowedCountryCodes.join(' or ');
  throw new ApiError('INVALID_INPUT', `phone must have country code ${countryCodes}`, {
    fields: { phone: `Use a mobile number that starts with ${countryCodes}` },
  });
}

export const requestSignInCode: UseCase<'requestSignInCode'> = async (
  dependencies,
  { phone },
  { ipAddress },
) => {
  const { settings, database, rateLimiter, smsSender, timeSource } = dependencies;
  assertCountryAllowed(phone, settings.allowedCountryCodes);
  await rateLimiter.consumeAttempt(getIpRateLimit(dependencies, 'code_requests'), ipAddress);
  for (const limit of PHONE_RATE_LIMITS) await rateLimiter.consumeAttempt(limit, phone);

  const code = dependencies.generateSignInCode(phone);
  try {
    // Sent directly, so that no job row holds a code.
    await smsSender.send(phone, renderSms('signInCode', { code }));
  } catch (cause) {
    // A gateway outage must not use up the rider's attempts.
    for (const limit of PHONE_RATE_LIMITS) await rateLimiter.refundAttempt(limit, phone);
    throw new ApiError('SMS_UNAVAILABLE', 'SMS gateway did not accept the message', { cause });
  }
  // Stored after sending, so that a refunded attempt never yields a code to guess.
  await database.signInCodes.replaceCode(
    phone,
    hashSignInCode(settings.secretKey, phone, code),
    addMilliseconds(timeSource.getCurrentTime(), SIGN_IN_CODE_LIFETIME_MS),
  );
  return { phone, resendAfterSeconds: RESEND_AFTER_SECONDS };
};

export const deleteExpiredCodesJob: Job = {
  name: 'deleteExpiredCodes',
  cron: '17 * * * *',
  run: ({ database, timeSource }) =>
    database.signInCodes.deleteExpiredCodes(timeSource.getCurrentTime()),
};
