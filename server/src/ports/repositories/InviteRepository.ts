export interface InviteRepository {}
