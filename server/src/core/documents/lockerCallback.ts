import { PHONE_RETURN_URL } from '@ghatline/domain/documents/schemas';
import { renderMessagePage } from '../common/messagePage';
import type { UseCase } from '../common/UseCase';

/** The locker omits `code` when the rider declines, and the app then says so. */
export const handleLockerCallback: UseCase<'handleLockerCallback'> = async (
  { database, settings, timeSource },
  { state = '', code },
) => {
  const now = timeSource.getCurrentTime();
  const authorization = await database.documents.findUnexpiredAuthorization(state, now);
  if (!authorization) {
    return renderMessagePage({
      title: 'This link has expired',
      message: 'Open Documents in Ghatline and connect your locker again.',
      appLink: `${settings.appUrl}/documents`,
    });
  }

  const screenUrl =
    authorization.returnTo === 'phone' ? PHONE_RETURN_URL : `${settings.appUrl}/documents`;
  const query = new URLSearchParams(code ? { state, code } : { state });
  const appLink = `${screenUrl}?${query.toString()}`;
  const view = {
    title: 'Almost done',
    message: 'Go back to the app to finish.',
    isSuccess: true,
    appLink,
  };
  return { ...renderMessagePage(view, 302), headers: { Location: appLink } };
};
