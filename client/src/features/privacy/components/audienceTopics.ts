import IdCard from 'lucide-react-native/icons/id-card';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Route from 'lucide-react-native/icons/route';
import Siren from 'lucide-react-native/icons/siren';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';

/** The domain's policies in riders' words. A change to a `policy.ts` must be reflected here. */
export const AUDIENCE_TOPICS = [
  {
    icon: MapPin,
    title: 'Your location',
    paragraphs: [
      'Riders who have joined your ride see it, only while the ride is on and you’re sharing.',
      'Ghatline keeps your last position and your distance, never your trail. The position is erased when you stop sharing or the ride ends.',
      'If you leave the route, Ghatline uses your position to find a way back, even with sharing off. It isn’t stored, and nobody sees it.',
      'Other riders find you by your city, never by where your phone is. Finding clubs and rides near you uses your rough position, which isn’t stored.',
    ],
  },
  {
    icon: Siren,
    title: 'When you ask for help',
    paragraphs: [
      'An SOS shares your live location even when sharing is off, until you end it or 24 hours pass.',
      'It goes to your emergency contacts and the riders on your ride, or to your clubs if you’re riding alone. Anyone who has its link can follow it.',
      'A roadside request gives the roadside team your name, number and location.',
    ],
  },
  {
    icon: UserRound,
    title: 'Your profile',
    paragraphs: [
      'You choose who sees it: everyone, your clubs, or only you.',
      'It shows your name, photo, city, bikes, totals, achievements and upcoming public rides. It never shows a private or club ride.',
    ],
  },
  {
    icon: Phone,
    title: 'Your phone number',
    paragraphs: [
      'No rider sees it unless you choose to show it.',
      'You can show it to a club’s admins, who can export it with the member list. You can show it to a ride’s lead and sweep until the ride is over, or to the whole ride if you’re one of them.',
    ],
  },
  {
    icon: Users,
    title: 'In a club',
    paragraphs: [
      'Members see your name, photo and role, when you joined, and how often and when you last rode with the club.',
      'When you ask to join, the admins also see your city, bikes and answers, whatever your profile setting.',
    ],
  },
  {
    icon: Route,
    title: 'On a ride',
    paragraphs: [
      'Its riders see your name, photo, bike, check-in and distance. So does its club, unless the ride is private.',
      'When you ask to join, those who can approve you also see your city and bikes.',
      'Any rider can see a public ride’s route and time. A club ride is for members, and a private ride needs an invitation.',
    ],
  },
  {
    icon: IndianRupee,
    title: 'Expenses',
    paragraphs: ['Only the ride’s riders see them, including anyone who has left but has a share.'],
  },
  {
    icon: IdCard,
    title: 'Only you',
    paragraphs: [
      'No other rider sees your documents, emergency contacts, registration numbers or bike photos.',
      'Your documents stay in your locker. Ghatline never stores the files.',
    ],
  },
];
