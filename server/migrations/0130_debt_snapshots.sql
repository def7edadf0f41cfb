-- Up Migration

-- On a recorded payment, the ride's debts just before it, which undoing the payment restores.
ALTER TABLE settlements ADD COLUMN debt_snapshot json;
