import type { ErrorDefinitionMap } from '../contract/errorDefinition';

export const mapErrors = {
  POINT_AT_SEA: { status: 400, displayText: 'This point is in the sea. Move it onto land.' },
  POINT_NOT_COVERED: {
    status: 400,
    displayText: 'This point is outside the area that our map covers. Choose another.',
  },
  ROUTE_NOT_COVERED: {
    status: 400,
    displayText: 'This route is outside India, the area that our map covers.',
  },
  ROUTE_TOO_SHORT: {
    status: 400,
    displayText: 'The start and the end are the same place. Add a stop to make it a loop.',
  },
  ROUTE_TOO_LONG: {
    status: 400,
    displayText: 'A ride can be at most 5,000 km. Split this tour into several rides.',
  },
  NOT_GPX: {
    status: 400,
    displayText: 'That isn’t a GPX file. Export the route as GPX and try again.',
  },
  GPX_DAMAGED: {
    status: 400,
    displayText: 'That GPX file is damaged or incomplete. Export or download it again.',
  },
  GPX_NO_POINTS: {
    status: 400,
    displayText: 'That GPX file has no route in it. It needs at least two points.',
  },
  GPX_SEPARATE_TRACKS: {
    status: 400,
    displayText: 'That GPX file holds tracks that don’t join up. Export one ride per file.',
  },
} satisfies ErrorDefinitionMap;
