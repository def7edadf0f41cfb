import { z } from 'zod';
import { emptySchema, type EndpointMap } from '../contract/endpoint';
import { userSchema } from '../profile/schemas';
import { phoneSchema } from './phone';
import { signInCodeSchema } from './signInCode';

export const authEndpoints = {
  requestSignInCode: {
    method: 'POST',
    path: '/auth/request-code',
    summary: 'Send a one-time code by SMS. It replaces any earlier code.',
    isPublic: true,
    input: z.object({ phone: phoneSchema }),
    output: z.object({ phone: z.string(), resendAfterSeconds: z.number() }),
  },
  verifySignInCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a one-time code for a session token, creating the account if needed.',
    isPublic: true,
    input: z.object({ phone: phoneSchema, code: signInCodeSchema }),
    output: z.object({ token: z.string(), user: userSchema }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke the session token and close its sockets.',
    input: emptySchema,
    output: emptySchema,
  },
} satisfies EndpointMap;
