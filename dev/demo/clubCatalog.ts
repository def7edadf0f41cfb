import type { RequestInput } from '@ghatline/domain/contract/endpoints';

export interface DemoClub extends RequestInput<'createClub'> {
  id: string;
  ageDays: number;
  founder: string;
  admins: string[];
  leads: string[];
  members: string[];
}

export function splitNames(names: string): string[] {
  return names.split(/,\s+/);
}

/** Every club is invented. The ids are fixed because a club's colours derive from its id. */
export const DEMO_CLUBS: DemoClub[] = [
  {
    id: 'c1ab0001-0000-4000-8000-000000000000',
    name: 'Kaapi & Corners',
    city: 'Bengaluru',
    lat: 12.9763,
    lng: 77.5929,
    privacy: 'approval',
    description:
      'Early starts, steady pace and filter coffee at the top of every ghat. All bikes welcome.',
    rules:
      'Full gear on every ride, pillions too.\nNever overtake the lead or fall behind the sweep.\nTank up the night before. We roll on time.',
    joinQuestions: ['Why do you want to join?', 'Have you ridden in a group before?'],
    ageDays: 660,
    founder: 'Meera Hegde',
    admins: ['Vikram Pai'],
    leads: ['Kiran Shetty'],
    members: splitNames(`Divya Menon, Farhan Ali, Rohan D’Souza, Tenzin Norbu, Sneha Kulkarni,
      Harpreet Gill, Naveen Gowda, Ishita Bose, Joseph Thomas, Ananya Iyer, Arjun Reddy,
      Kavya Murthy, Imran Sait, Nandini Bhat, Prakash Naik, Shruti Acharya, Deepak Urs,
      Ritu Chengappa, Manoj Pillai, Zoya Mirza, Suresh Kamath, Lalremruati Ralte, Gautam Shenoy,
      Bhavana Prasad, Yusuf Baig`),
  },
  {
    id: 'c1ab0002-0000-4000-8000-000000000000',
    name: 'Deccan Dawn Riders',
    city: 'Bengaluru',
    lat: 13.0358,
    lng: 77.597,
    privacy: 'open',
    description:
      'Out before sunrise, home by lunch. Breakfast runs north of the city most Saturdays.',
    ageDays: 540,
    founder: 'Arjun Reddy',
    admins: [],
    leads: ['Harpreet Gill'],
    members: splitNames(`Naveen Gowda, Imran Sait, Meera Hegde, Deepak Urs, Farhan Ali, Tara Mathew,
      Prakash Naik, Aditya Rao, Zoya Mirza, Yusuf Baig, Sameer Joshi, Kiran Shetty, Gautam Shenoy,
      Manoj Pillai, Divya Menon`),
  },
  {
    id: 'c1ab0003-0000-4000-8000-000000000001',
    name: 'Third Gear Sisters',
    city: 'Bengaluru',
    lat: 12.9719,
    lng: 77.6168,
    privacy: 'open',
    description:
      'Women who ride, from a first highway to a first Himalayan pass. Nobody is left behind.',
    ageDays: 420,
    founder: 'Ananya Iyer',
    admins: [],
    leads: ['Ritu Chengappa'],
    members: splitNames(`Kavya Murthy, Nandini Bhat, Sneha Kulkarni, Pooja Nair, Shruti Acharya,
      Zoya Mirza, Ishita Bose, Bhavana Prasad, Tara Mathew, Lalremruati Ralte`),
  },
  {
    id: 'c1ab0004-0000-4000-8000-000000000001',
    name: 'Monsoon Mile Tourers',
    city: 'Bengaluru',
    lat: 12.9279,
    lng: 77.5804,
    privacy: 'approval',
    description: 'Three-day tours through the Western Ghats, best when it pours.',
    rules: 'Carry rain gear and a puncture kit.\nNo riding after dark.',
    joinQuestions: ['What is the longest day that you have ridden?'],
    ageDays: 600,
    founder: 'Suresh Kamath',
    admins: ['Nandini Bhat'],
    leads: ['Tenzin Norbu'],
    members: splitNames(`Joseph Thomas, Rohan D’Souza, Vikram Pai, Manoj Pillai, Gautam Shenoy,
      Prakash Naik, Ritu Chengappa, Deepak Urs, Imran Sait, Sameer Joshi, Harpreet Gill`),
  },
  {
    id: 'c1ab0005-0000-4000-8000-000000000003',
    name: 'Tamarind Trail Riders',
    city: 'Bengaluru',
    lat: 12.9116,
    lng: 77.6461,
    privacy: 'open',
    description: 'Gravel, lake beds and village roads. Expect to drop the bike and laugh about it.',
    ageDays: 150,
    founder: 'Naveen Gowda',
    admins: [],
    leads: [],
    members: splitNames(
      'Yusuf Baig, Kavya Murthy, Rohan D’Souza, Tara Mathew, Aditya Rao, Deepak Urs',
    ),
  },
  {
    id: 'c1ab0006-0000-4000-8000-000000000001',
    name: 'Misal & Milestones',
    city: 'Pune',
    lat: 18.5167,
    lng: 73.8412,
    privacy: 'open',
    description: 'A different ghat and a different misal every Sunday.',
    ageDays: 480,
    founder: 'Omkar Deshmukh',
    admins: [],
    leads: ['Sayali Patil'],
    members: splitNames(`Nikhil Gokhale, Rutuja More, Cyrus Irani, Tanvi Sathe, Abhijit Pawar,
      Mrunal Jadhav, Sahil Shaikh, Gauri Apte, Pranav Bhosale, Neha Lele`),
  },
  {
    id: 'c1ab0007-0000-4000-8000-000000000007',
    name: 'Basalt Bend Collective',
    city: 'Pune',
    lat: 18.559,
    lng: 73.7868,
    privacy: 'approval',
    description: 'Old motorcycles, kept running and ridden to the hill forts.',
    joinQuestions: ['What do you ride, and how old is it?'],
    ageDays: 260,
    founder: 'Cyrus Irani',
    admins: [],
    leads: [],
    members: splitNames('Yash Kadam, Aditi Ranade, Nikhil Gokhale, Gauri Apte, Sahil Shaikh'),
  },
  {
    id: 'c1ab0008-0000-4000-8000-000000000003',
    name: 'Paratha Pitstop Riders',
    city: 'Delhi',
    lat: 28.6129,
    lng: 77.2295,
    privacy: 'open',
    description: 'Dhaba breakfasts all winter, and the high passes when the snow clears.',
    ageDays: 510,
    founder: 'Gurpreet Sandhu',
    admins: ['Aarti Malhotra'],
    leads: ['Dorje Namgyal'],
    members: splitNames(`Kabir Sethi, Sana Qureshi, Rahul Rawat, Simran Kohli, Mohit Dahiya,
      Priya Saxena, Varun Tyagi, Nisha Bisht, Aman Chawla, Rhea Kapadia, Jatin Negi`),
  },
];

export function getDemoClub(name: string): DemoClub {
  const club = DEMO_CLUBS.find((candidate) => candidate.name === name);
  if (!club) throw new Error(`no demo club has name ${name}`);
  return club;
}
