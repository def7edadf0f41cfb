export interface ExpenseRepository {}
