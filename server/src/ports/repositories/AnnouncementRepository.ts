export interface AnnouncementRepository {}
