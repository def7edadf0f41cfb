import { chooseCity } from '../e2e/support/places';
import { defineScene, defineStateScenes } from './support/scenes';

defineScene('deals', { path: '/deals' });
defineScene('deals-empty', {
  path: '/deals',
  prepare: ({ page }) => chooseCity(page, 'Thiruvananthapuram'),
});
defineStateScenes('deals', { path: '/deals' });
