import { z } from 'zod';
import type { DigiLockerSettings } from '../adapters/digilocker/lockerClient';
import { type Environment, parseEnvironment } from './environment';
import { httpUrlSchema } from './settings';

const digiLockerSettingsSchema = z
  .object({
    digilockerUrl: httpUrlSchema.default('https://digilocker.meripehchaan.gov.in/public'),
    digilockerClientId: z.string(),
    digilockerClientSecret: z.string(),
  })
  .transform((settings) => ({
    baseUrl: settings.digilockerUrl,
    clientId: settings.digilockerClientId,
    clientSecret: settings.digilockerClientSecret,
  }));

/** Returns undefined without credentials. One of the two without the other is an error. */
export function parseDigiLockerSettings(environment: Environment): DigiLockerSettings | undefined {
  if (!environment.DIGILOCKER_CLIENT_ID && !environment.DIGILOCKER_CLIENT_SECRET) return undefined;
  return parseEnvironment(digiLockerSettingsSchema, environment);
}
