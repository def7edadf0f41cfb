import type { RequestInput } from '@ghatline/domain/contract/endpoints';
import type { DemoPlaceName } from './places';

export interface DemoRide extends Omit<RequestInput<'createRide'>, 'startAt' | 'waypoints'> {
  club: string;
  creator: string;
  sweep?: string;
  places: DemoPlaceName[];
  /** Days from the coming Sunday, and the hour in India. Without it, the ride is about to start. */
  schedule?: { dayOffset: number; hour: number };
  /** How many of the club's members ask to join, in the order of its catalogue entry. */
  memberCount: number;
  checkedInCount?: number;
  cancelReason?: string;
}

export const DEMO_RIDES: DemoRide[] = [
  {
    title: 'Coffee country run',
    club: 'Kaapi & Corners',
    visibility: 'club',
    creator: 'Meera Hegde',
    sweep: 'Kiran Shetty',
    places: ['Cubbon Park', 'Kunigal', 'Chikmagalur'],
    schedule: { dayOffset: 0, hour: 6 },
    capacity: 22,
    memberCount: 16,
    notes: 'Steady 80 to 90 on the highway. Thatte idli at Kunigal. Full gear, and a full tank.',
  },
  {
    title: 'Nandi Hills chai ride',
    club: 'Kaapi & Corners',
    visibility: 'club',
    creator: 'Kiran Shetty',
    sweep: 'Vikram Pai',
    places: ['Hebbal', 'Nandi Hills'],
    capacity: 16,
    memberCount: 16,
    checkedInCount: 12,
  },
  {
    title: 'Lepakshi breakfast ride',
    club: 'Kaapi & Corners',
    visibility: 'club',
    creator: 'Vikram Pai',
    sweep: 'Meera Hegde',
    places: ['Hebbal', 'Chikkaballapur', 'Lepakshi'],
    schedule: { dayOffset: 6, hour: 6 },
    capacity: 20,
    memberCount: 9,
    notes: 'An easy one, and pillions are welcome. Home by 1 pm.',
  },
  {
    title: 'Yercaud’s twenty hairpins',
    club: 'Kaapi & Corners',
    visibility: 'club',
    creator: 'Meera Hegde',
    sweep: 'Vikram Pai',
    places: ['Silk Board', 'Krishnagiri', 'Yercaud'],
    schedule: { dayOffset: 13, hour: 5 },
    capacity: 10,
    requiresApproval: true,
    memberCount: 3,
    notes: 'A long day with steep hairpins, for riders who have done a ghat with us before.',
  },
  {
    title: 'Maddur vada and Mysuru',
    club: 'Third Gear Sisters',
    visibility: 'public',
    creator: 'Ananya Iyer',
    sweep: 'Ritu Chengappa',
    places: ['Kengeri', 'Maddur', 'Mysuru'],
    schedule: { dayOffset: 7, hour: 6 },
    capacity: 10,
    memberCount: 10,
  },
  {
    title: 'Saturday sunrise to Kolar',
    club: 'Deccan Dawn Riders',
    visibility: 'public',
    creator: 'Arjun Reddy',
    places: ['Cubbon Park', 'Kolar'],
    schedule: { dayOffset: 6, hour: 5 },
    repeatCount: 4,
    memberCount: 2,
  },
  {
    title: 'Kolar dosa dash',
    club: 'Deccan Dawn Riders',
    visibility: 'club',
    creator: 'Harpreet Gill',
    places: ['Cubbon Park', 'Kolar'],
    schedule: { dayOffset: -15, hour: 6 },
    memberCount: 7,
    cancelReason: 'Thick fog is forecast.',
  },
  {
    title: 'Pasarni ghat and strawberries',
    club: 'Misal & Milestones',
    visibility: 'public',
    creator: 'Omkar Deshmukh',
    sweep: 'Sayali Patil',
    places: ['Chandni Chowk', 'Wai', 'Mahabaleshwar'],
    schedule: { dayOffset: 0, hour: 6 },
    capacity: 15,
    memberCount: 7,
  },
  {
    title: 'Murthal paratha run',
    club: 'Paratha Pitstop Riders',
    visibility: 'public',
    creator: 'Gurpreet Sandhu',
    sweep: 'Dorje Namgyal',
    places: ['India Gate', 'Murthal'],
    schedule: { dayOffset: 0, hour: 7 },
    memberCount: 9,
  },
  {
    title: 'Neemrana fort lunch',
    club: 'Paratha Pitstop Riders',
    visibility: 'public',
    creator: 'Aarti Malhotra',
    places: ['India Gate', 'Neemrana'],
    schedule: { dayOffset: 7, hour: 8 },
    capacity: 12,
    memberCount: 5,
  },
];
