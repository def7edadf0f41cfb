import { LRUCache } from 'lru-cache';
import type { Dependencies } from '../common/Dependencies';
import type { UseCase } from '../common/UseCase';
import { resolveCity } from '../maps/places/resolveCity';
import { splitWords } from '../maps/places/searchKeys';

/** A map dataset is immutable, so an entry never becomes stale. */
const cityKeyCache = new LRUCache<string, string>({ max: 20_000 });

/** The same key for every name and spelling of a city: "bangalore" gives that of "Bengaluru". */
async function getCityKey({ database, mapData }: Dependencies, name: string): Promise<string> {
  const cacheKey = `${mapData.getActiveMap().dataset.id}:${name}`;
  let cityKey = cityKeyCache.get(cacheKey);
  if (cityKey === undefined) {
    const city = await resolveCity(database.places, name);
    cityKey = splitWords(city?.label ?? name).join('');
    cityKeyCache.set(cacheKey, cityKey);
  }
  return cityKey;
}

export const listDeals: UseCase<'listDeals'> = async (dependencies, input, caller) => {
  const { deals, users } = dependencies.database;
  const now = dependencies.timeSource.getCurrentTime();
  const cityName = input.city || (await users.getUser(caller.userId)).city;
  const cityKey = await getCityKey(dependencies, cityName);

  const cities: string[] = [];
  for (const city of await deals.listCities(now)) {
    if ((await getCityKey(dependencies, city)) === cityKey) cities.push(city);
  }
  return deals.listUnexpiredDeals({ cities, category: input.category || undefined, now }, input);
};
