import type { Bike, BikeInput } from '@ghatline/domain/profile/bikes';

export interface BikeRepository {
  /** Oldest first. */
  listBikes(userId: string): Promise<Bike[]>;
  insertBike(userId: string, bike: BikeInput, now: Date): Promise<Bike>;
}
