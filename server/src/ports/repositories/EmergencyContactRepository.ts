export interface EmergencyContactRepository {}
