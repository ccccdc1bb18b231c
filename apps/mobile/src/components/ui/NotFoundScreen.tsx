import CompassIcon from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useCommonText } from '../../i18n/common-messages';
import { openTab } from '../../navigation/navigation';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function NotFoundScreen({ title }: { title: string }): ReactElement {
  const t = useCommonText();
  return (
    <Screen title={title}>
      <EmptyState icon={CompassIcon} title={t('notFound')} body={t('notFoundHint')}>
        <Button label={t('goHome')} onPress={() => openTab('/')} />
      </EmptyState>
    </Screen>
  );
}
