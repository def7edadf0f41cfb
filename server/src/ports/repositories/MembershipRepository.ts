export interface MembershipRepository {}
