import { endpoints } from '@ghatline/domain/contract/endpoints';
import { blockApi, getButton, goToRoute } from '../e2e/support/app';
import { getCodeField, submitPhone } from '../e2e/support/signIn';
import { defineScene, defineScreen } from './support/scenes';
import { scrollToText, tapButtons } from './support/steps';

const PHONE = '9845012345';

defineScene('auth-sign-in', { login: null, path: '/' });
defineScene('auth-sign-in-invited', { login: null, path: '/invite/A3A3A3A3' });
defineScene('auth-sign-in-invalid', {
  login: null,
  path: '/',
  prepare: ({ page }) => submitPhone(page, '011 2345 6789'),
});
defineScene('auth-sign-in-retry', {
  login: null,
  path: '/',
  async prepare({ page }) {
    await blockApi(page);
    await submitPhone(page, PHONE);
  },
});
for (const [name, code] of Object.entries({ 'auth-code': '4827', 'auth-code-wrong': '482713' })) {
  defineScene(name, {
    expectsHttpError: true,
    login: null,
    path: '/',
    async prepare({ page }) {
      await submitPhone(page, PHONE);
      await getCodeField(page).fill(code);
    },
  });
}

defineScreen('profile-setup', { login: 'newRider', path: '/' }, ['offline']);
defineScene('profile-setup-invalid', {
  login: 'newRider',
  path: '/',
  prepare: tapButtons('Continue'),
});

defineScreen('home', { path: '/' });
defineScene('home-member', { login: 'member', path: '/' });
defineScreen('home-clubs', { path: '/', prepare: scrollToText('My clubs') }, ['long-content']);
defineScene('home-empty', { login: 'emptyRider', path: '/' });

defineScreen('inbox', { path: '/notifications' });
defineScene('inbox-empty', { login: 'emptyRider', path: '/notifications' });

defineScene('not-found', { path: '/no/such/route' });

defineScene('crash', {
  path: '/privacy',
  expectedError: /TypeError: Cannot .+ null/,
  async prepare({ page }) {
    // A response that breaks the contract makes the inbox throw while it renders.
    await page.route(
      (url) => url.pathname === endpoints.listNotifications.path,
      (route) => route.fulfill({ json: { items: [null], nextCursor: null, unreadCount: 0 } }),
    );
    await goToRoute(page, '/notifications');
    await getButton(page, 'Try again').waitFor();
  },
});
