import { Button, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Dialog } from '../../components/Dialog';
import { PUBLISHED_STATE } from '../../components/Page';
import { useLocale } from '../../i18n/i18n';

/** Asks before unpublished text is lost to a link, the back button or a closed tab. */
export function LeaveGuard({ isDirty }: { isDirty: boolean }): ReactElement {
  const { t } = useLocale();
  const blocker = useBlocker(
    ({ nextLocation, historyAction }) =>
      isDirty && !(historyAction === 'REPLACE' && nextLocation.state === PUBLISHED_STATE),
  );
  useBeforeUnload((event) => {
    if (isDirty) event.preventDefault();
  });
  const cancelNavigation = (): void => blocker.reset?.();
  return (
    <Dialog
      isOpen={blocker.state === 'blocked'}
      title={t('form.discardTitle')}
      width="28rem"
      onClose={cancelNavigation}
      actions={
        <>
          <Button variant="default" onClick={() => blocker.proceed?.()}>
            {t('form.discard')}
          </Button>
          <Button onClick={cancelNavigation}>{t('form.keepEditing')}</Button>
        </>
      }
    >
      <Text>{t('form.discardBody')}</Text>
    </Dialog>
  );
}
