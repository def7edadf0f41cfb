import { ApiError } from '@ghatline/domain/contract/errors';
import type { UseCase } from '../common/UseCase';

export const getBaseMap: UseCase<'getBaseMap'> = ({ mapData }) => {
  const { dataset, baseMap } = mapData.getActiveMap();
  return Promise.resolve({
    version: dataset.id,
    attribution: baseMap.attribution,
    hasStreets: dataset.isImported,
  });
};

export const getMapTile: UseCase<'getMapTile'> = async ({ mapData }, { z, x, y }) => ({
  contentType: 'application/vnd.mapbox-vector-tile',
  content: await mapData.getActiveMap().baseMap.getTile({ z, x, y }),
  headers: { 'Content-Encoding': 'gzip', 'Cache-Control': 'public, max-age=604800' },
});

export const getRouteThumbnail: UseCase<'getRouteThumbnail'> = async (
  { database, mapData },
  input,
) => {
  // Read before the cache, so that the URL of a deleted or changed route stops working at once.
  const ride = await database.rides.findRouteByThumbnailId(input.thumbnailId);
  if (!ride) throw new ApiError('NOT_FOUND', `thumbnail ${input.thumbnailId} does not exist`);
  return {
    contentType: 'image/webp',
    content: await mapData.getActiveMap().baseMap.getThumbnail({ ...input, ...ride }),
    headers: { 'Cache-Control': 'private, max-age=604800' },
  };
};
