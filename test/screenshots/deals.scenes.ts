import { chooseCity } from '../e2e/support/places';
import { defineScene, defineScreen } from './support/scenes';

defineScreen('deals', { path: '/deals' });
defineScene('deals-empty', {
  path: '/deals',
  prepare: ({ page }) => chooseCity(page, 'Thiruvananthapuram'),
});
