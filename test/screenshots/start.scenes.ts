import { blockApi } from '../e2e/support/app';
import { getCodeField, submitPhone } from '../e2e/support/signIn';
import { defineScene, defineScreen } from './support/scenes';
import { tapButtons } from './support/steps';

const PHONE = '98450 12345';

defineScene('auth-sign-in', { login: null, path: '/' });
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
defineScene('home-empty', { login: 'emptyRider', path: '/' });

defineScreen('inbox', { path: '/notifications' });
defineScene('inbox-empty', { login: 'emptyRider', path: '/notifications' });

defineScene('not-found', { path: '/no/such/route' });
