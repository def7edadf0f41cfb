import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import type { LabelledAction } from '../Button';
import { DividedList } from '../DividedList';
import { ListRow } from '../ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { useSheetPresentation } from './useSheetPresentation';

export interface SheetAction extends LabelledAction {
  icon: LucideIcon;
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'subtitle' | 'leading'
> {
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, isOpen, ...sheetProps }: ActionSheetProps): ReactNode {
  // iOS presents one view controller at a time, so an action that opens another sheet, a picker or
  // the share dialog has to wait until this sheet is dismissed.
  const mustDefer = useSheetPresentation() === 'viewController';
  const [deferredAction, setDeferredAction] = useState<SheetAction | null>(null);

  function runAction(action: SheetAction): void {
    setDeferredAction(null);
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet
      {...sheetProps}
      isOpen={isOpen && !deferredAction}
      onDismissed={() => deferredAction && runAction(deferredAction)}
    >
      <DividedList>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => (mustDefer ? setDeferredAction(action) : runAction(action))}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
