import { toIndiaTime } from '@ghatline/domain/common/time';
import type { LockerDocument } from '@ghatline/server/ports/LockerClient';

export interface SampleDocument extends LockerDocument {
  /** Red, green and blue, from 0 to 1. */
  color: [number, number, number];
  /** The labelled values of each page. */
  pages: Record<string, string>[];
}

function formatDateIn(monthCount: number): string {
  return toIndiaTime(Date.now()).add(monthCount, 'month').date(14).format('DD-MM-YYYY');
}

/** Every issuer, name and number is invented. No office has the code KA00. */
export const SAMPLE_DOCUMENTS: SampleDocument[] = [
  {
    type: 'licence',
    name: 'Driving Licence',
    issuer: 'Sample Transport Department',
    issuerUri: 'in.example.transport-DRVLC-KA0020160004821',
    color: [0.07, 0.37, 0.35],
    pages: [
      {
        'Licence number': 'KA00 20160004821',
        Name: 'Sample Rider',
        'Date of issue': formatDateIn(-130),
        'Valid until': formatDateIn(110),
        'Date of birth': '02-06-1994',
        'Blood group': 'O+',
      },
      {
        'Class of vehicle': 'MCWG, LMV',
        Category: 'Non-transport',
        Address: '1 Sample Road, Bengaluru',
        'Organ donor': 'Yes',
        'Licensing authority': 'KA00 Sample RTO',
        Endorsements: 'None',
      },
    ],
  },
  {
    type: 'rc',
    name: 'Certificate of Registration',
    issuer: 'Sample Transport Department',
    issuerUri: 'in.example.transport-RVCER-KA00MX7316',
    color: [0.22, 0.19, 0.64],
    pages: [
      {
        'Registration number': 'KA 00 MX 7316',
        Owner: 'Sample Rider',
        'Date of registration': formatDateIn(-36),
        'Valid until': formatDateIn(144),
        'Chassis number': 'SAMPLE00000012345',
        'Engine number': 'SAMPLE067890',
      },
      {
        'Class of vehicle': 'Motorcycle (2WN)',
        Fuel: 'Petrol, BS VI',
        'Cubic capacity': '452 cc',
        'Unladen weight': '196 kg',
        'Seating capacity': '2',
        'Registering authority': 'KA00 Sample RTO',
      },
    ],
  },
  {
    type: 'insurance',
    name: 'Two Wheeler Insurance Certificate',
    issuer: 'Sample General Insurance',
    issuerUri: 'in.example.insurer-TWIPC-300512345902',
    color: [0.03, 0.35, 0.52],
    pages: [
      {
        'Policy number': '3005 1234 5902',
        Insured: 'Sample Rider',
        'Cover starts': formatDateIn(-8),
        'Cover ends': formatDateIn(4),
        Vehicle: 'KA 00 MX 7316',
        Cover: 'Comprehensive',
        'Insured declared value': 'Rs 2,35,000',
        'Personal accident cover': 'Rs 15,00,000',
        'Own damage premium': 'Rs 3,120',
        'Third party premium': 'Rs 2,804',
        'No claim bonus': '25%',
        'Geographical area': 'India',
      },
    ],
  },
];
