import type { ReactNode } from 'react';
import { Card } from './Card';
import { DividedList } from './DividedList';

export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card padding="rows">
      <DividedList>{children}</DividedList>
    </Card>
  );
}
