import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Chip } from './Chip';
import type { ChoiceProps } from './ChipGroup';
import { Row } from './Layout';
import { useChoiceSheet } from './use-choice-sheet';

/** A filter chip that shows the current choice and opens the others in a sheet. */
export function SelectChip<Value>({
  icon,
  ...choiceProps
}: ChoiceProps<Value> & { icon: LucideIcon }): ReactElement {
  const { currentLabel, openSheet, sheet } = useChoiceSheet(choiceProps);
  return (
    <Row>
      <Chip
        icon={icon}
        label={`${choiceProps.label}: ${currentLabel}`}
        isSelected={choiceProps.value !== undefined}
        onPress={openSheet}
      />
      {sheet}
    </Row>
  );
}
