export interface ParticipantRepository {}
