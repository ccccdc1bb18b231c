import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { radii } from '../../theme/tokens';
import { AppText } from './AppText';
import type { ChoiceProps } from './ChipGroup';
import { Touchable } from './Touchable';

/** Tabs inside a screen. With large text they stand two to a row. */
export function SegmentedTabs<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.tab, isLargeText && styles.half, isSelected && styles.selected]}
          >
            <AppText
              variant="captionStrong"
              colour={isSelected ? 'onPrimary' : 'text'}
              align="center"
            >
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  tab: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 6, borderRadius: radii.md },
  half: { minWidth: '40%' },
  selected: { backgroundColor: colours.primary },
}));
