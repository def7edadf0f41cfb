import { formatCount } from '@ghatline/domain/common/format';
import { formatAvailability } from '@ghatline/domain/rides/format';
import { listJoined } from '@ghatline/domain/rides/participants';
import { isRideOpen } from '@ghatline/domain/rides/policy';
import type { Participant, Ride } from '@ghatline/domain/rides/schemas';

export type ParticipantListRow = { key: string } & (
  | { type: 'heading'; title: string; detail: string }
  | { type: 'participant'; participant: Participant; indexInSection: number; isFirst: boolean }
);

interface ParticipantView {
  isCheckInOpen: boolean;
  showsCheckedIn: boolean;
  searchText: string;
}

interface Section {
  title: string;
  detail?: string;
  participants: Participant[];
}

function listSections(ride: Ride, view: ParticipantView): Section[] {
  const joined = listJoined(ride);
  if (!isRideOpen(ride)) {
    return [
      { title: 'Riders', participants: joined.filter(({ isAbsent }) => !isAbsent) },
      { title: 'Didn’t ride', participants: joined.filter(({ isAbsent }) => isAbsent) },
    ];
  }
  const waitlist = {
    title: 'Waitlist',
    detail: formatAvailability(ride),
    participants: ride.participants.filter(({ status }) => status === 'waitlisted'),
  };
  if (!view.isCheckInOpen) return [{ title: 'Going', participants: joined }, waitlist];

  const checkedIn = joined.filter(({ isCheckedIn }) => isCheckedIn);
  const missing = joined.filter(({ isCheckedIn }) => !isCheckedIn);
  const isExpanded = view.showsCheckedIn || view.searchText !== '' || missing.length === 0;
  return [
    { title: 'Not here yet', participants: missing },
    { title: 'Checked in', participants: isExpanded ? checkedIn : [] },
    waitlist,
  ];
}

export function listParticipantRows(ride: Ride, view: ParticipantView): ParticipantListRow[] {
  const searchWords = view.searchText.toLowerCase().split(/[\s'’]+/);
  const isMatch = ({ name, bikeName }: Participant): boolean =>
    searchWords.every((word) => `${name} ${bikeName ?? ''}`.toLowerCase().includes(word));

  return listSections(ride, view).flatMap(({ title, participants, detail }) => {
    const rows = participants.filter(isMatch).map((participant, index): ParticipantListRow => ({
      type: 'participant',
      key: participant.userId,
      participant,
      indexInSection: participants.indexOf(participant),
      isFirst: index === 0,
    }));
    const heading = { key: title, title, detail: detail ?? formatCount(rows.length, 'rider') };
    return rows.length === 0 ? [] : [{ type: 'heading', ...heading }, ...rows];
  });
}
