import type { ReactElement } from 'react';
import { NotFoundScreen } from '../components/ui/NotFoundScreen';
import { useShellText } from './messages';

export function UnknownRouteScreen(): ReactElement {
  const t = useShellText();
  return <NotFoundScreen title={t('pageNotFound')} />;
}
