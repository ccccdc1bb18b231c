import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useCommonText } from '../../i18n/common-messages';
import { useStores } from '../../stores/hooks';
import { useTheme } from '../../theme/theme';
import { useToast } from './Toast';

/** A refresh that the rider asked for, which reports its outcome. */
export function useManualRefresh(): { isRefreshing: boolean; refresh: () => Promise<void> } {
  const t = useCommonText();
  const showToast = useToast();
  const { content } = useStores();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    const outcome = await content.getState().refresh();
    setIsRefreshing(false);
    showToast(t(outcome), outcome === 'updated' || outcome === 'unchanged' ? 'success' : 'error');
  }
  return { isRefreshing, refresh };
}

/** On Android a scroll view passes itself to its refresh control as `children`, with a `style`. */
export function ContentRefreshControl(props: Partial<RefreshControlProps>): ReactElement {
  const { colours } = useTheme();
  const { isRefreshing, refresh } = useManualRefresh();
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colours.primary}
      colors={[colours.primary]}
      progressBackgroundColor={colours.surface}
    />
  );
}
