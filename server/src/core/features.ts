import type { EndpointName } from '@ghatline/domain/contract/endpoints';
import type { Feature } from './common/Feature';
import type { UseCase } from './common/UseCase';
import { authFeature } from './auth/feature';
import { clubFeature } from './clubs/feature';
import { dealFeature } from './deals/feature';
import { documentFeature } from './documents/feature';
import { expenseFeature } from './expenses/feature';
import { inviteFeature } from './invites/feature';
import { mapFeature } from './maps/feature';
import { notificationFeature } from './notifications/feature';
import { privacyFeature } from './privacy/feature';
import { profileFeature } from './profile/feature';
import { rideFeature } from './rides/feature';
import { roadsideFeature } from './roadside/feature';
import { sosFeature } from './sos/feature';
import { systemFeature } from './system/feature';
import { trackingFeature } from './tracking/feature';

export const features: Feature[] = [
  authFeature,
  clubFeature,
  dealFeature,
  documentFeature,
  expenseFeature,
  inviteFeature,
  mapFeature,
  notificationFeature,
  privacyFeature,
  profileFeature,
  rideFeature,
  roadsideFeature,
  sosFeature,
  systemFeature,
  trackingFeature,
];

/** The type of each feature guarantees a use case for every endpoint that the feature declares. */
export const useCases = Object.fromEntries(
  features.flatMap((feature) => Object.entries(feature.useCases)),
) as { [Name in EndpointName]: UseCase<Name> };
