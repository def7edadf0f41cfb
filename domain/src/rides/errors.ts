import type { ErrorDefinitionMap } from '../contract/errorDefinition';

export const rideErrors = {
  START_WINDOW_NOT_OPEN: {
    status: 409,
    displayText: 'You can start the ride from 2 hours before its time.',
  },
  CHECK_IN_NOT_OPEN: { status: 409, displayText: 'Check-in opens 2 hours before the start.' },
  INVALID_RIDE_STATE: {
    status: 409,
    displayText: 'This ride has started, ended or been cancelled in the meantime.',
  },
  RIDE_CODE_REQUIRED: {
    status: 403,
    displayText: 'This ride is under way. Ask one of its riders for the code.',
  },
  NOT_A_PARTICIPANT: { status: 409, displayText: 'That rider is no longer on this ride.' },
  CAPACITY_BELOW_JOINED: { status: 409, displayText: 'More riders than that have joined.' },
  WAITLIST_FULL: { status: 409, displayText: 'Too many riders are already waiting for this ride.' },
  HANDOVER_REQUIRED: {
    status: 409,
    displayText: 'A ride needs its organiser. Hand it over or cancel it first.',
  },
  LEAD_REQUIRED: { status: 409, displayText: 'Make someone else the lead first.' },
  CLUB_MEMBER_REQUIRED: {
    status: 409,
    displayText: 'Only a member of the club can take charge of its ride.',
  },
} satisfies ErrorDefinitionMap;
