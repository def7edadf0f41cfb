export interface ClubRepository {}
