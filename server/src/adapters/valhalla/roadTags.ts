import type { OsmTags } from '../osm/OsmCollector';
import type { OsmElement } from '../osm/osmElements';

const EXPRESSWAY_NAME_PATTERN = /\b(express\s?way|freeway)\b/i;
const SERVICE_ROAD_NAME_PATTERN = /\bservice\b/i;
const MAJOR_ROAD_PATTERN = /^(trunk|primary)$/;
const PATH_PATTERN = /^(footway|path|pedestrian|steps|cycleway|bridleway|corridor|platform)$/;

function isAccessGranted(accessValue: string | undefined): boolean {
  return accessValue === 'yes' || accessValue === 'designated';
}

/** A ferry or a path must be tagged for vehicles. Valhalla assumes that every boat takes them. */
function isRoutable(tags: OsmTags): boolean {
  if (tags.route === 'ferry' || PATH_PATTERN.test(tags.highway ?? '')) {
    return isAccessGranted(tags.motorcycle ?? tags.motor_vehicle ?? tags.motorcar);
  }
  return tags.highway !== undefined;
}

/**
 * Most Indian expressways ban two-wheelers, and few are tagged so. `expressway=yes` does not count:
 * it also marks city arterials that are open to all.
 */
function isExpressway({ highway = '', motorroad, name = '' }: OsmTags): boolean {
  if (highway.startsWith('motorway') || motorroad === 'yes') return true;
  return (
    MAJOR_ROAD_PATTERN.test(highway) &&
    EXPRESSWAY_NAME_PATTERN.test(name) &&
    !SERVICE_ROAD_NAME_PATTERN.test(name)
  );
}

function prepareRoadTags(osmTags: OsmTags): OsmTags {
  // Steps are in English, and Valhalla would list each translation as another name of the road.
  const tags = Object.fromEntries(
    Object.entries(osmTags).filter(([key]) => !key.startsWith('name:')),
  );
  tags.name = osmTags['name:en'] ?? osmTags.name;
  tags.driving_side = 'left';
  if (isExpressway(tags) && !isAccessGranted(tags.motorcycle)) tags.motorcycle = 'no';
  return tags;
}

/** The elements that routing needs, with India's road rules written into their tags. */
export function prepareRoadElements(elements: OsmElement[]): OsmElement[] {
  return elements.flatMap((element) => {
    if (element.type === 'node') return element;
    const { tags = {} } = element;
    if (element.type === 'way') {
      return isRoutable(tags) ? { ...element, tags: prepareRoadTags(tags) } : [];
    }
    if (!tags.type?.startsWith('restriction')) return [];
    // Valhalla does not read restrictions that name only motorcycles.
    const restriction = tags['restriction:motorcycle'];
    return restriction ? { ...element, tags: { type: 'restriction', restriction } } : element;
  });
}
