import type { z } from 'zod';
import { authEndpoints } from '../auth/endpoints';
import { clubEndpoints } from '../clubs/endpoints';
import { dealEndpoints } from '../deals/endpoints';
import { documentEndpoints } from '../documents/endpoints';
import { expenseEndpoints } from '../expenses/endpoints';
import { inviteEndpoints } from '../invites/endpoints';
import { mapEndpoints } from '../maps/endpoints';
import { notificationEndpoints } from '../notifications/endpoints';
import { privacyEndpoints } from '../privacy/endpoints';
import { profileEndpoints } from '../profile/endpoints';
import { rideEndpoints } from '../rides/endpoints';
import { roadsideEndpoints } from '../roadside/endpoints';
import { sosEndpoints } from '../sos/endpoints';
import { systemEndpoints } from '../system/endpoints';
import { trackingEndpoints } from '../tracking/endpoints';

export const endpoints = {
  ...authEndpoints,
  ...clubEndpoints,
  ...dealEndpoints,
  ...documentEndpoints,
  ...expenseEndpoints,
  ...inviteEndpoints,
  ...mapEndpoints,
  ...notificationEndpoints,
  ...privacyEndpoints,
  ...profileEndpoints,
  ...rideEndpoints,
  ...roadsideEndpoints,
  ...sosEndpoints,
  ...systemEndpoints,
  ...trackingEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

/** What a caller sends. */
export type RequestInput<Name extends EndpointName> = z.input<Endpoints[Name]['input']>;
/** What a use case receives: validated, normalised, and with defaults applied. */
export type Input<Name extends EndpointName> = z.output<Endpoints[Name]['input']>;
export type Output<Name extends EndpointName> = z.output<Endpoints[Name]['output']>;
