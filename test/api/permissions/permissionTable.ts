import { readdirSync } from 'node:fs';
import type { EndpointName, RequestInput } from '@ghatline/domain/contract/endpoints';
import type { TestInstance, TestUser } from '../../support/testInstance';

interface Scenario {
  /** One rider for each kind of caller. The runner adds `anonymous`. */
  callers: Record<string, TestUser>;
}

interface PermissionRow<State extends Scenario, Name extends EndpointName> {
  /** May also prepare further state that the request needs. */
  getInput?: (scenario: State) => RequestInput<Name> | Promise<RequestInput<Name>>;
  /** The status for each kind of caller. `anonymous` defaults to 401 unless the endpoint is public. */
  expected: Partial<Record<keyof State['callers'] | 'anonymous', number>> & { others: number };
}

interface PermissionTable<State extends Scenario> {
  name: string;
  /** Runs again after each request that changed something. */
  createScenario: (server: TestInstance) => Promise<State>;
  rows: { [Name in EndpointName]?: PermissionRow<State, Name> };
}

export function definePermissionTable<State extends Scenario>(table: PermissionTable<State>) {
  return table;
}

export async function loadPermissionTables(): Promise<PermissionTable<Scenario>[]> {
  const featureNames = readdirSync(import.meta.dirname).flatMap(
    (fileName) => fileName.match(/^\w+(?=\.table\.ts$)/) ?? [],
  );
  const tableModules = await Promise.all(featureNames.map((name) => import(`./${name}.table.ts`)));
  return tableModules.flatMap((tableModule) => Object.values(tableModule));
}
