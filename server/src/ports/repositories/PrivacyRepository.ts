export interface PrivacyRepository {}
