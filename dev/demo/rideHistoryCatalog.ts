import type { DemoPlaceName } from './places';

export interface PastDemoRide {
  title: string;
  club: string;
  /** The lead first. Further riders come from the club, up to `riderCount`. */
  riders: [string, ...string[]];
  riderCount: number;
  places: DemoPlaceName[];
  /** Sundays before the last one. Without it, the ride was on the last 2 January. */
  weeksAgo?: number;
}

export const PAST_DEMO_RIDES: PastDemoRide[] = [
  {
    title: 'New Year in Coorg',
    club: 'Kaapi & Corners',
    riders: ['Meera Hegde', 'Farhan Ali', 'Divya Menon', 'Kiran Shetty', 'Rohan D’Souza'],
    riderCount: 5,
    places: ['Cubbon Park', 'Maddur', 'Mysuru', 'Madikeri'],
  },
  {
    title: 'Chitradurga fort run',
    club: 'Kaapi & Corners',
    riders: ['Vikram Pai', 'Meera Hegde', 'Farhan Ali'],
    riderCount: 12,
    places: ['Hebbal', 'Tumakuru', 'Chitradurga'],
    weeksAgo: 2,
  },
  {
    title: 'Lepakshi before the crowds',
    club: 'Deccan Dawn Riders',
    riders: ['Arjun Reddy', 'Meera Hegde', 'Farhan Ali'],
    riderCount: 8,
    places: ['Hebbal', 'Chikkaballapur', 'Lepakshi'],
    weeksAgo: 4,
  },
  {
    title: 'Hoysala temple trail',
    club: 'Kaapi & Corners',
    riders: ['Meera Hegde', 'Kiran Shetty'],
    riderCount: 14,
    places: ['Cubbon Park', 'Kunigal', 'Hassan'],
    weeksAgo: 7,
  },
  {
    title: 'Dasara lights in Mysuru',
    club: 'Kaapi & Corners',
    riders: ['Kiran Shetty', 'Meera Hegde', 'Vikram Pai'],
    riderCount: 10,
    places: ['Cubbon Park', 'Maddur', 'Mysuru'],
    weeksAgo: 11,
  },
  {
    title: 'Thatte idli at Tumakuru',
    club: 'Deccan Dawn Riders',
    riders: ['Harpreet Gill', 'Meera Hegde'],
    riderCount: 5,
    places: ['Hebbal', 'Tumakuru'],
    weeksAgo: 13,
  },
  {
    title: 'Kolar and Nandi loop',
    club: 'Kaapi & Corners',
    riders: ['Meera Hegde', 'Vikram Pai'],
    riderCount: 9,
    places: ['Cubbon Park', 'Kolar', 'Nandi Hills'],
    weeksAgo: 16,
  },
  {
    title: 'Sugarcane country ride',
    club: 'Kaapi & Corners',
    riders: ['Meera Hegde', 'Kiran Shetty'],
    riderCount: 7,
    places: ['Cubbon Park', 'Mandya'],
    weeksAgo: 20,
  },
  {
    title: 'First highway: Krishnagiri',
    club: 'Third Gear Sisters',
    riders: ['Ananya Iyer', 'Ritu Chengappa'],
    riderCount: 6,
    places: ['Silk Board', 'Krishnagiri'],
    weeksAgo: 5,
  },
  {
    title: 'Sakleshpur in the rain',
    club: 'Monsoon Mile Tourers',
    riders: ['Suresh Kamath', 'Tenzin Norbu'],
    riderCount: 5,
    places: ['Cubbon Park', 'Hassan', 'Sakleshpur'],
    weeksAgo: 18,
  },
  {
    title: 'Old highway to Lonavala',
    club: 'Misal & Milestones',
    riders: ['Omkar Deshmukh', 'Sayali Patil'],
    riderCount: 5,
    places: ['Chandni Chowk', 'Lonavala'],
    weeksAgo: 3,
  },
  {
    title: 'Neemrana stepwell morning',
    club: 'Paratha Pitstop Riders',
    riders: ['Gurpreet Sandhu', 'Dorje Namgyal'],
    riderCount: 5,
    places: ['India Gate', 'Neemrana'],
    weeksAgo: 6,
  },
];
