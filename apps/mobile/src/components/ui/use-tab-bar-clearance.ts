import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, TAB_BAR } from '../../theme/tokens';

/** The height at the bottom of a tab screen that the floating tab bar covers, plus a gap. */
export function useTabBarClearance(): number {
  return useSafeAreaInsets().bottom + TAB_BAR.bottomMargin + TAB_BAR.height + spacing.md;
}
