import { PHONE_RETURN_URL } from '@ghatline/domain/documents/schemas';
import { renderPage } from '../common/htmlPage';
import type { UseCase } from '../common/UseCase';

const PAGE_TEMPLATE = `
<h1>{{title}}</h1>
<p>{{message}}</p>
{{#returnUrl}}<a class="button primary" href="{{returnUrl}}">Open Ghatline</a>{{/returnUrl}}`;

/** The locker omits `code` when the rider declines, and the app then says so. */
export const handleLockerCallback: UseCase<'handleLockerCallback'> = async (
  { database, settings, timeSource },
  { state = '', code },
) => {
  const now = timeSource.getCurrentTime();
  const authorization = await database.documents.findUnexpiredAuthorization(state, now);
  if (!authorization) {
    const view = {
      title: 'This link has expired',
      message: 'Open Documents in Ghatline and connect your locker again.',
    };
    return renderPage({ main: PAGE_TEMPLATE }, view);
  }

  const screenUrl =
    authorization.returnTo === 'phone' ? PHONE_RETURN_URL : `${settings.appUrl}/documents`;
  const query = new URLSearchParams(code ? { state, code } : { state });
  const returnUrl = `${screenUrl}?${query.toString()}`;
  const view = { title: 'Almost done', message: 'Go back to the app to finish.', returnUrl };
  return {
    ...renderPage({ main: PAGE_TEMPLATE }, view),
    status: 302,
    headers: { Location: returnUrl },
  };
};
