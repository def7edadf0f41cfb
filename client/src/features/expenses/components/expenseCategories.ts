import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Coffee from 'lucide-react-native/icons/coffee';
import Fuel from 'lucide-react-native/icons/fuel';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Ticket from 'lucide-react-native/icons/ticket';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';

const ICON_PATTERNS: [LucideIcon, RegExp][] = [
  [Fuel, /\b(fuel|petrol|diesel)\b/i],
  [Utensils, /\b(breakfast|lunch|dinner|food|meals?|tiffin|dhaba|snacks?)\b/i],
  [BedDouble, /\b((home)?stay|rooms?|hotel|lodge|resort|hostel|camp|tents?)\b/i],
  [Coffee, /\b(chai|tea|coffee|kaapi|juice|water)\b/i],
  [Wrench, /\b(repairs?|puncture|mechanic|spares?|service|tyres?|oil)\b/i],
  [Ticket, /\b(tolls?|parking|permits?|tickets?|entry|ferry)\b/i],
];

export function getExpenseIcon(description: string): LucideIcon {
  return ICON_PATTERNS.find(([, pattern]) => pattern.test(description))?.[0] ?? ReceiptIndianRupee;
}

export const QUICK_DESCRIPTIONS = [
  'Fuel',
  'Breakfast',
  'Chai',
  'Lunch',
  'Dinner',
  'Rooms',
  'Parking',
  'Repair',
].map((label) => ({ label, value: label, icon: getExpenseIcon(label) }));
