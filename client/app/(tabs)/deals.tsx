export { DealsScreen as default } from '../../src/features/deals/screens/DealsScreen';
