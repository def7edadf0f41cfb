import { NodeIndex } from './nodeIndex';
import type { OsmCollector } from './OsmCollector';
import type { OsmElement } from './osmElements';

/** Returns a function that takes a file's elements in order, and feeds them to `collectors`. */
export function createCollectorFeed(collectors: OsmCollector[]): (element: OsmElement) => void {
  const nodeIndex = new NodeIndex();
  return (element) => {
    if (element.type === 'node') nodeIndex.addNode(element);
    const { id, tags } = element;
    if (!tags) return;

    if (element.type === 'node') {
      const node = { id, tags, lat: element.lat, lng: element.lon };
      for (const collector of collectors) collector.addNode?.(node);
    } else if (element.type === 'way') {
      const coordinates = element.refs
        .map((nodeId) => nodeIndex.findCoordinate(nodeId))
        .filter((coordinate) => coordinate !== undefined);
      if (coordinates.length < 2) return;
      for (const collector of collectors) collector.addWay?.({ id, tags, coordinates });
    }
  };
}
