import type { Coordinate } from '@ghatline/domain/common/geo';
import { Platform } from 'react-native';
import { openUrl } from './openUrl';

/** Shows a point in the phone's own maps app. */
export function openInMaps({ lat, lng, label }: Coordinate & { label: string }): Promise<void> {
  const position = `${lat},${lng}`;
  // Android ends the label at the first parenthesis, which encodeURIComponent does not escape.
  const name = encodeURIComponent(label.replace(/[()]/g, ''));
  return openUrl(
    Platform.select({
      android: `geo:${position}?q=${position}(${name})`,
      ios: `https://maps.apple.com/?ll=${position}&q=${name}`,
      default: `https://www.google.com/maps/search/?api=1&query=${position}`,
    }),
  );
}
