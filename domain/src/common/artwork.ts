// Pictures that the app and the server's pages share. A gradient's id must be unique in a document.
import { getIdentityColor } from './identity';

const SUN_COLOR = '#fef3c7';
const SHADOW_COLOR = '#0f172a';

/** From far to near. Each ridge is the club's colour under a translucent tint. */
const RIDGES = [
  {
    tint: SUN_COLOR,
    opacity: 0.22,
    path: 'M0 201L82 174Q97 169 108 173L160 189Q172 193 178 189L208 172Q214 169 232 175L315 206Q333 212 342 204L383 165Q391 157 403 163L458 194Q470 200 483 192L545 154Q558 146 568 154L611 189Q620 196 635 191L703 165Q717 159 727 165L780 196V320H0Z',
  },
  {
    tint: SHADOW_COLOR,
    opacity: 0,
    path: 'M0 207L92 236Q108 242 121 236L177 210Q189 204 207 207L295 220Q314 222 325 218L377 201Q388 197 400 200L458 218Q470 222 488 217L572 193Q590 188 601 195L653 228Q664 235 682 228L780 184V320H0Z',
  },
  {
    tint: SHADOW_COLOR,
    opacity: 0.35,
    path: 'M0 263L98 243Q115 239 130 244L200 264Q215 268 234 264L324 244Q344 240 357 246L418 271Q431 276 450 271L543 244Q563 239 582 243L671 263Q690 268 704 264L780 243V320H0Z',
  },
  {
    tint: SHADOW_COLOR,
    opacity: 0.62,
    path: 'M0 281L148 301Q175 305 195 302L291 285Q312 282 335 284L442 296Q465 298 486 294L582 277Q602 273 629 278L780 308V320H0Z',
  },
];

const LOGO_ROAD_PATH = 'M67 22H47a26 26 0 0 0 0 52H62a13 13 0 0 0 0-26H52';

/** Ridge lines in the colour of `id`. The picture is cropped from the top to fill its viewport. */
export function buildCoverSvg(id: string, { gradientId = 'sky', hasSun = true } = {}): string {
  const color = getIdentityColor(id);
  const ridges = RIDGES.map(
    ({ path, tint, opacity }) =>
      `<path d="${path}" fill="${color}"/><path d="${path}" fill="${tint}" fill-opacity="${opacity}"/>`,
  );
  return `<svg viewBox="0 0 780 320" preserveAspectRatio="xMidYMax slice">
    <defs>
      <linearGradient id="${gradientId}" x1="0" y1="0" x2="0" y2="1">
        <stop offset="0.18" stop-color="${SHADOW_COLOR}" stop-opacity="0.5"/>
        <stop offset="0.72" stop-color="${SUN_COLOR}" stop-opacity="0.62"/>
      </linearGradient>
    </defs>
    <rect width="780" height="320" fill="${color}"/>
    <rect width="780" height="320" fill="url(#${gradientId})"/>
    ${hasSun ? `<circle cx="404" cy="150" r="36" fill="${SUN_COLOR}"/>` : ''}
    ${ridges.join('')}
  </svg>`;
}

export function buildLogoSvg(gradientId = 'tile'): string {
  return `<svg viewBox="0 0 96 96">
    <defs>
      <linearGradient id="${gradientId}" x1="0" y1="0" x2="0" y2="1">
        <stop offset="0" stop-color="#4ade80"/>
        <stop offset="1" stop-color="#16a34a"/>
      </linearGradient>
    </defs>
    <rect width="96" height="96" rx="24" fill="url(#${gradientId})"/>
    <g fill="none" stroke-linecap="round">
      <path d="${LOGO_ROAD_PATH}" stroke="#0f172a" stroke-width="15"/>
      <path d="${LOGO_ROAD_PATH}" stroke="#f8fafc" stroke-width="2.5" stroke-dasharray="6 7.4"/>
    </g>
  </svg>`;
}
