import type { Bike, BikeInput } from '@ghatline/domain/profile/bikes';

export interface BikeRecord extends Bike {
  photoId: string | null;
}

export interface BikeRepository {
  /** Oldest first. */
  listBikes(userId: string): Promise<BikeRecord[]>;
  /** Returns null, and changes nothing, if a bike has this id. */
  insertBike(userId: string, bike: BikeInput & { id?: string }, now: Date): Promise<Bike | null>;
  /** Returns null unless the bike belongs to the rider. */
  lockBike(userId: string, bikeId: string): Promise<BikeRecord | null>;
  updateBike(
    bikeId: string,
    changes: Partial<BikeInput & Pick<BikeRecord, 'photoId'>>,
  ): Promise<Bike>;
  deleteBike(bikeId: string): Promise<void>;
}
