import { Button, Text } from '@mantine/core';
import { PublishingError } from '@raseef/shared/publishing';
import { Send } from 'lucide-react';
import type { ReactElement } from 'react';
import { Dialog } from '../../components/Dialog';
import { ErrorCallout } from '../../components/ErrorCallout';
import { LoadingState } from '../../components/states';
import { useLocale } from '../../i18n/i18n';
import { PreviewView } from './PreviewView';
import type { Review } from './use-review';

interface ReviewDialogProps {
  review: Review;
  conflictHint?: string;
  /** Offered after a conflict: applies the editor's edits to the colleague's version. */
  onRebase?: () => void;
}

export function ReviewDialog({ review, conflictHint, onRebase }: ReviewDialogProps): ReactElement {
  const { t } = useLocale();
  const { reviewed, error } = review;
  const errorCode = error instanceof PublishingError ? error.code : undefined;
  const isRefused = errorCode !== undefined && errorCode !== 'databaseUnavailable';
  const preview = isRefused ? undefined : reviewed?.preview;

  const actions = (
    <>
      <Button variant="default" disabled={review.isPublishing} onClick={review.closeDialog}>
        {t('review.back')}
      </Button>
      {errorCode === 'conflict' && onRebase && (
        <Button onClick={onRebase}>{t('review.rebase')}</Button>
      )}
      {error && !isRefused && !preview && (
        <Button onClick={review.retryCheck}>{t('common.retry')}</Button>
      )}
      {preview && preview.differences.length > 0 && (
        <Button
          leftSection={<Send className="mirrored" />}
          loading={review.isPublishing}
          onClick={review.publishChange}
        >
          {t('review.publish')}
        </Button>
      )}
    </>
  );
  return (
    <Dialog
      isOpen={review.isOpen}
      title={t('review.title')}
      width="42rem"
      actions={actions}
      onClose={review.closeDialog}
    >
      {review.isChecking && <LoadingState label={t('review.checking')} />}
      {preview && <PreviewView preview={preview} />}
      {error && <ErrorCallout error={error} />}
      {errorCode === 'conflict' && conflictHint && <Text>{conflictHint}</Text>}
    </Dialog>
  );
}
