import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Chip } from './Chip';
import { Row } from './Layout';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** Radio chips that share the width and wrap, so none is hidden off screen. */
export function ChipGroup<Value>({
  label,
  choices,
  value,
  onChange,
  chipStyle,
}: ChoiceProps<Value> & { chipStyle?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Row wraps role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          role="radio"
          label={choice.label}
          icon={choice.icon}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={[styles.chip, chipStyle]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { columnGap: 6, rowGap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
