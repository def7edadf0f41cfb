import type { EndpointName, Endpoints, Input, Output } from '@ghatline/domain/contract/endpoints';
import type { Session } from '../../ports/repositories/SessionRepository';
import type { Dependencies } from './Dependencies';

export interface AnonymousCaller {
  ipAddress: string;
}

export interface Caller extends AnonymousCaller, Session {}

/** The implementation of the endpoint that has the same name. */
export type UseCase<Name extends EndpointName> = (
  dependencies: Dependencies,
  input: Input<Name>,
  caller: Endpoints[Name] extends { isPublic: true } ? AnonymousCaller : Caller,
) => Promise<Output<Name>>;
