import type { Endpoint } from '@ghatline/domain/contract/endpoint';
import {
  type EndpointName,
  endpoints,
  type Output,
  type RequestInput,
} from '@ghatline/domain/contract/endpoints';
import { parseInput } from '@ghatline/domain/contract/parseInput';
import type { QueryRunner } from '@ghatline/server/adapters/postgres/queryRunner';
import type { Dependencies } from '@ghatline/server/core/common/Dependencies';
import { useCases } from '@ghatline/server/core/features';
import type { AdjustableTimeSource } from '../fakes/timeSource';

type UseCaseClient = {
  [Name in EndpointName]: (input: RequestInput<Name>) => Promise<Output<Name>>;
};

export interface DemoRider {
  id: string;
  name: string;
  city: string;
  /** Runs each use case as this rider, with the validation that HTTP requests get. */
  api: UseCaseClient;
}

export interface DemoContext {
  dependencies: Dependencies;
  /** Set it back before a call to give the demo data a history. */
  timeSource: AdjustableTimeSource;
  riders: DemoRider[];
  /** Direct SQL, as the operator has it. */
  db: QueryRunner;
}

export function createUseCaseClient(dependencies: Dependencies, userId: string): UseCaseClient {
  const caller = { userId, sessionId: userId, ipAddress: '127.0.0.1' };
  const entries = Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => [
    name,
    (input: unknown) =>
      useCases[name as EndpointName](
        dependencies,
        parseInput(endpoint.input, input) as never,
        caller,
      ),
  ]);
  return Object.fromEntries(entries) as UseCaseClient;
}

export function getDemoRider({ riders }: Pick<DemoContext, 'riders'>, name: string): DemoRider {
  const rider = riders.find((candidate) => candidate.name === name);
  if (!rider) throw new Error(`no demo rider has name ${name}`);
  return rider;
}
