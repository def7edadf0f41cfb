import { addMilliseconds, DAY_MS } from '@ghatline/domain/common/time';
import type { Dependencies } from '@ghatline/server/core/common/Dependencies';
import { splitNames } from './clubCatalog';
import { createUseCaseClient, type DemoContext, type DemoRider } from './demoContext';
import { DEMO_LOGINS } from './logins';

export const DEMO_CITIES = {
  Bengaluru: { lat: 12.9716, lng: 77.5946 },
  Pune: { lat: 18.5204, lng: 73.8567 },
  Delhi: { lat: 28.6315, lng: 77.2167 },
};

/** Every name is invented. */
const RIDER_NAMES_BY_CITY = {
  Bengaluru: `Meera Hegde, Farhan Ali, Kiran Shetty, Vikram Pai, Divya Menon, Rohan D’Souza,
    Tenzin Norbu, Sneha Kulkarni, Harpreet Gill, Naveen Gowda, Ishita Bose, Joseph Thomas,
    Aditya Rao, Pooja Nair, Sameer Joshi, Ananya Iyer, Arjun Reddy, Kavya Murthy, Imran Sait,
    Nandini Bhat, Prakash Naik, Shruti Acharya, Deepak Urs, Ritu Chengappa, Manoj Pillai,
    Zoya Mirza, Suresh Kamath, Lalremruati Ralte, Gautam Shenoy, Bhavana Prasad, Yusuf Baig,
    Tara Mathew`,
  Pune: `Omkar Deshmukh, Sayali Patil, Nikhil Gokhale, Rutuja More, Cyrus Irani, Tanvi Sathe,
    Abhijit Pawar, Mrunal Jadhav, Sahil Shaikh, Gauri Apte, Pranav Bhosale, Neha Lele,
    Yash Kadam, Aditi Ranade`,
  Delhi: `Gurpreet Sandhu, Aarti Malhotra, Kabir Sethi, Sana Qureshi, Rahul Rawat, Simran Kohli,
    Dorje Namgyal, Mohit Dahiya, Priya Saxena, Varun Tyagi, Nisha Bisht, Aman Chawla,
    Rhea Kapadia, Jatin Negi`,
};

const LOGIN_PHONES = [DEMO_LOGINS.admin.phone, DEMO_LOGINS.member.phone];
const ACCOUNT_AGE_MS = 700 * DAY_MS;

/** Returns the demo riders, creating the accounts that do not exist. */
export async function loadDemoRiders(dependencies: Dependencies): Promise<DemoRider[]> {
  const createdAt = addMilliseconds(dependencies.timeSource.getCurrentTime(), -ACCOUNT_AGE_MS);
  const profiles = Object.entries(RIDER_NAMES_BY_CITY).flatMap(([city, names]) =>
    splitNames(names).map((name) => ({ name, city })),
  );
  return Promise.all(
    profiles.map(async (profile, index) => {
      const phone = LOGIN_PHONES[index] ?? `+91${9000000100 + index}`;
      const { id } = await dependencies.database.users.findOrCreateUser(phone, createdAt);
      return { id, ...profile, api: createUseCaseClient(dependencies, id) };
    }),
  );
}

export async function createDemoProfiles({ riders }: DemoContext): Promise<void> {
  await Promise.all(
    riders.map(({ api, name, city }, index) => {
      const { lat: cityLat, lng: cityLng } = DEMO_CITIES[city as keyof typeof DEMO_CITIES];
      const visibility = index % 3 === 0 ? 'public' : 'clubs';
      return api.updateProfile({ name, city, cityLat, cityLng, visibility, locationSharing: true });
    }),
  );
}
