import type { LucideIcon } from 'lucide-react-native';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import type { ChoiceProps } from './ChipGroup';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { useChoiceSheet } from './use-choice-sheet';

/** A row that shows the current choice and opens the others in a sheet. */
export function SelectRow<Value>({
  icon,
  ...choiceProps
}: ChoiceProps<Value> & { icon: LucideIcon }): ReactElement {
  const { currentLabel, openSheet, sheet } = useChoiceSheet(choiceProps);
  return (
    <>
      <ListRow
        icon={icon}
        title={choiceProps.label}
        subtitle={currentLabel}
        indicator={<Icon icon={ChevronDownIcon} colour="textMuted" />}
        onPress={openSheet}
      />
      {sheet}
    </>
  );
}
