import { formatClubFacts } from '@ghatline/domain/clubs/format';
import { buildCoverSvg, buildLogoSvg } from '@ghatline/domain/common/artwork';
import { getIdentityColor, getInitials } from '@ghatline/domain/common/identity';
import { ApiError, type ErrorCode } from '@ghatline/domain/contract/errors';
import { formatInviteCode } from '@ghatline/domain/invites/inviteCode';
import type { InvitePreview } from '@ghatline/domain/invites/schemas';
import { formatRouteDistance } from '@ghatline/domain/maps/routeFormat';
import { formatAvailability, formatRidePlan } from '@ghatline/domain/rides/format';
import { isRideOpen } from '@ghatline/domain/rides/policy';
import { renderPage } from '../common/htmlPage';
import { renderMessagePage } from '../common/messagePage';
import type { UseCase } from '../common/UseCase';
import { INVITE_TEMPLATES } from './invitePageTemplates';
import { buildInvite } from './issueInvite';
import { resolveInvite } from './resolveInvite';

const IMAGE_SIZE = { width: 1200, height: 630 };

const FAILURE_VIEWS: Partial<Record<ErrorCode, { title: string; message: string }>> = {
  INVITE_NOT_FOUND: {
    title: 'This invitation no longer works',
    message: 'It may have been reset. Ask whoever sent it for a new one.',
  },
  RATE_LIMITED: {
    title: 'Too many tries',
    message: 'Too many wrong codes came from your network. Try again in an hour.',
  },
};

/** There is one picture for each identity colour, so this holds at most eight. */
const imagesByColor = new Map<string, Uint8Array>();

interface InviteSubject {
  id: string;
  introduction: string;
  title: string;
  summary: string;
  description: string;
  /** A ride has none, and shows an icon instead. */
  emblem?: { initials: string; photoUrl: string | null };
}

function describeSubject(preview: InvitePreview): InviteSubject {
  if (preview.kind === 'club') {
    const { club, isForRide } = preview;
    return {
      id: club.id,
      introduction: isForRide
        ? 'You’re invited to a ride for members of'
        : 'You’re invited to join',
      title: club.name,
      summary: `${club.city} · ${formatClubFacts(club)}`,
      description: club.description,
      emblem: { initials: getInitials(club.name), photoUrl: club.emblemUrl },
    };
  }
  const { ride } = preview;
  const status = isRideOpen(ride) ? formatAvailability(ride) : `This ride was ${ride.state}`;
  return {
    id: ride.clubId ?? ride.id,
    introduction: 'You’re invited to ride',
    title: ride.title,
    summary: `${formatRouteDistance(ride)} · ${status}`,
    description: formatRidePlan(ride),
  };
}

export const getInvitePage: UseCase<'getInvitePage'> = async (dependencies, { code }, caller) => {
  const { publicUrl, appUrl } = dependencies.settings;
  try {
    const preview = await resolveInvite(dependencies, code, caller);
    const subject = describeSubject(preview);
    return renderPage(INVITE_TEMPLATES, {
      ...subject,
      ...buildInvite(publicUrl, preview.code),
      appUrl,
      formattedCode: formatInviteCode(preview.code),
      color: getIdentityColor(subject.id),
      coverSvg: buildCoverSvg(subject.id),
      imageSize: IMAGE_SIZE,
    });
  } catch (error) {
    const view = error instanceof ApiError && FAILURE_VIEWS[error.code];
    if (!view) throw error;
    return renderMessagePage({ ...view, appLink: `${appUrl}/` }, error.status);
  }
};

export const getInviteImage: UseCase<'getInviteImage'> = async (dependencies, { code }, caller) => {
  const { id } = describeSubject(await resolveInvite(dependencies, code, caller));
  const color = getIdentityColor(id);
  // The logo is centred, because some chat apps crop the picture to a square.
  const content =
    imagesByColor.get(color) ??
    (await dependencies.imageProcessor.convertSvgToPng(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE.width}" height="${IMAGE_SIZE.height}">
        ${buildCoverSvg(id)}<svg x="470" y="170" width="260" height="260">${buildLogoSvg()}</svg>
      </svg>`,
    ));
  imagesByColor.set(color, content);
  return {
    contentType: 'image/png',
    content,
    headers: { 'Cache-Control': 'public, max-age=86400' },
  };
};
