import { Button } from '@mantine/core';
import type { Language } from '@raseef/shared';
import { PUBLISHING_ERROR_TEXTS, PublishingError } from '@raseef/shared/publishing';
import { isAxiosError } from 'axios';
import type { TFunction } from 'i18next';
import { CircleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { useLocale } from '../i18n/i18n';
import { FindingList } from './FindingList';
import { Callout } from './tone';

interface ErrorCalloutProps {
  error: Error;
  /** What the error is about, such as a file's name. */
  subject?: string;
  onRetry?: () => void;
}

export function describeError(error: Error, t: TFunction, language: Language): string {
  if (error instanceof PublishingError) return PUBLISHING_ERROR_TEXTS[error.code][language];
  return isAxiosError(error) && !error.response ? t('common.unreachable') : t('common.failed');
}

export function ErrorCallout({ error, subject, onRetry }: ErrorCalloutProps): ReactElement {
  const { t, language } = useLocale();
  return (
    <Callout
      tone="danger"
      icon={CircleAlert}
      role="alert"
      title={describeError(error, t, language)}
    >
      {subject && <bdi>{subject}</bdi>}
      {error instanceof PublishingError && <FindingList findings={error.details} />}
      {onRetry && (
        <Button variant="default" mt={4} onClick={onRetry}>
          {t('common.retry')}
        </Button>
      )}
    </Callout>
  );
}
