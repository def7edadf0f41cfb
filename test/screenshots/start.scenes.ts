import { blockApi } from '../e2e/support/app';
import { getCodeField, submitPhone } from '../e2e/support/signIn';
import { defineScene, defineStateScenes } from './support/scenes';

const PHONE = '98450 12345';
const LONG_NAME = 'Venkatanarasimharajuvaripeta Lakshminarayanan Subrahmanyam';

defineScene('auth-sign-in', { login: null, path: '/' });
defineScene('auth-sign-in-large-text', { login: null, path: '/', state: 'large-text' });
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
    login: null,
    path: '/',
    async prepare({ page }) {
      await submitPhone(page, PHONE);
      await getCodeField(page).fill(code);
    },
  });
}

defineScene('profile-setup', { login: 'newRider', path: '/' });
defineScene('profile-setup-large-text', { login: 'newRider', path: '/', state: 'large-text' });
defineScene('profile', { path: '/profile' });
defineScene('profile-edit', { path: '/edit-profile' });
defineScene('profile-long-name', {
  login: 'emptyRider',
  path: ({ api }) => api.updateProfile({ name: LONG_NAME }).then(() => '/profile'),
});

defineScene('home', { path: '/' });
defineScene('home-empty', { login: 'emptyRider', path: '/' });
defineStateScenes('home', { path: '/' });

defineScene('inbox', { path: '/notifications' });
defineScene('inbox-empty', { login: 'emptyRider', path: '/notifications' });
defineStateScenes('inbox', { path: '/notifications' });

defineScene('not-found', { path: '/no/such/route' });
