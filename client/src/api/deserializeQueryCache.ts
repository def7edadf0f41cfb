import type { EndpointMap } from '@ghatline/domain/contract/endpoint';
import { endpoints } from '@ghatline/domain/contract/endpoints';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { isInfiniteData } from './serializeQueryCache';

/** Returns undefined unless `data` fits the output schema of the endpoint that `queryName` names. */
function parseData(queryName: string, data: unknown): unknown {
  const schema = (endpoints as EndpointMap)[queryName]?.output;
  if (!schema) return data;
  if (!isInfiniteData(data)) return schema.safeParse(data).data;
  const pages = data.pages.map((page) => schema.safeParse(page).data);
  return pages.includes(undefined) ? undefined : { ...data, pages };
}

/**
 * An earlier release may have stored the cache, so each response is parsed with today's output
 * schema. That fills in the `default` of a new field, and discards only the responses that no longer
 * fit, which would crash a screen.
 */
export function deserializeQueryCache(text: string): PersistedClient {
  const client = JSON.parse(text) as PersistedClient;
  const queries = client.clientState.queries.flatMap((query) => {
    const data = parseData(String(query.queryKey[0]), query.state.data);
    return data === undefined ? [] : { ...query, state: { ...query.state, data } };
  });
  return { ...client, clientState: { ...client.clientState, queries } };
}
