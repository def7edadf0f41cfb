export { ExpenseFormScreen as default } from '../../../src/features/expenses/screens/ExpenseFormScreen';
