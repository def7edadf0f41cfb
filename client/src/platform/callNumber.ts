import { openUrl } from './openUrl';

export function callNumber(phone: string): void {
  void openUrl(`tel:${phone.replace(/[ -]/g, '')}`, `Dial ${phone} from a phone.`);
}
