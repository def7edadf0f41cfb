import type { DemoContext } from './demoContext';

/** In the order of the demo riders, and then again from the top. */
const BIKES = [
  { make: 'Royal Enfield', model: 'Himalayan 450', year: 2024, regNumber: 'KA 00 MH 7316' },
  { make: 'KTM', model: '390 Adventure', year: 2022 },
  { make: 'Royal Enfield', model: 'Interceptor 650', year: 2021 },
  { make: 'Kawasaki', model: 'Versys 650', year: 2019 },
  { make: 'Triumph', model: 'Speed 400', year: 2024 },
  { make: 'Hero', model: 'XPulse 200', year: 2022 },
  { make: 'Yezdi', model: 'Adventure', year: 2023 },
  { make: 'TVS', model: 'Ronin', year: 2023 },
  { make: 'Jawa', model: '42', year: 2021 },
  { make: 'Yamaha', model: 'MT-15', year: 2022 },
  { make: 'Honda', model: 'CB300R', year: 2023 },
  { make: 'Bajaj', model: 'Pulsar N250', year: 2022 },
  { make: 'KTM', model: '390 Duke', year: 2024 },
  { make: 'Royal Enfield', model: 'Hunter 350', year: 2023 },
  { make: 'Bajaj', model: 'Dominar 400', year: 2020 },
  { make: 'Suzuki', model: 'V-Strom SX', year: 2023 },
  { make: 'Honda', model: 'H’ness CB350', year: 2021 },
];

const SECOND_BIKE = { make: 'Yamaha', model: 'RX 100', year: 1994, regNumber: 'KA 00 E 4417' };

export async function createDemoBikes({ riders }: DemoContext): Promise<void> {
  await Promise.all(
    riders.map(async ({ api }, index) => {
      await api.addBike(BIKES[index % BIKES.length] ?? SECOND_BIKE);
      if (index % 9 === 0) await api.addBike(SECOND_BIKE);
    }),
  );
}
