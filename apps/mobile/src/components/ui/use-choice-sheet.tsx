import { useState, type ReactNode } from 'react';
import { RowGroup } from './Card';
import type { Choice, ChoiceProps } from './ChipGroup';
import { RadioRow } from './RadioRow';
import { Sheet } from './Sheet';

interface ChoiceSheet {
  currentLabel: string;
  openSheet: () => void;
  /** Render it beside the control that opens it. */
  sheet: ReactNode;
}

/** A list of choices in a sheet, for more of them than chips can show. */
export function useChoiceSheet<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ChoiceSheet {
  const [isOpen, setIsOpen] = useState(false);

  function selectChoice(choice: Choice<Value>): void {
    setIsOpen(false);
    onChange(choice.value);
  }

  return {
    currentLabel: choices.find((choice) => choice.value === value)?.label ?? '',
    openSheet: () => setIsOpen(true),
    sheet: isOpen && (
      <Sheet title={label} onClose={() => setIsOpen(false)}>
        <RowGroup role="radiogroup" aria-label={label}>
          {choices.map((choice) => (
            <RadioRow
              key={String(choice.value)}
              title={choice.label}
              icon={choice.icon}
              isSelected={choice.value === value}
              onPress={() => selectChoice(choice)}
            />
          ))}
        </RowGroup>
      </Sheet>
    ),
  };
}
