import { chooseCity } from '../e2e/support/places';
import { defineScene, defineScreen } from './support/scenes';
import { tapButtons } from './support/steps';

defineScreen('deals', { path: '/deals' });
defineScene('deals-copied', { path: '/deals', prepare: tapButtons('Copy code TIFFIN20') });
defineScene('deals-empty', {
  path: '/deals',
  prepare: ({ page }) => chooseCity(page, 'Thiruvananthapuram'),
});
