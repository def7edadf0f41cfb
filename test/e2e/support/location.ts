import type { Coordinate } from '@ghatline/domain/common/geo';
import type { Page } from '@playwright/test';

/** The context options of a phone that is at `coordinate` and allows the app to know it. */
export function createLocationOptions({ lat, lng }: Coordinate) {
  return { permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } };
}

export function moveTo(page: Page, coordinate: Coordinate) {
  return page.context().setGeolocation(createLocationOptions(coordinate).geolocation);
}
