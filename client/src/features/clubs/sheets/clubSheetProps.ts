import type { Club } from '@ghatline/domain/clubs/schemas';

export type ClubSheetName = 'options' | 'invite' | 'join' | 'leave' | 'delete';

export interface ClubSheetProps {
  club: Club;
  onClose: () => void;
}
