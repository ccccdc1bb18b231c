import { Text } from '@mantine/core';
import { describeTripImpact, type Preview } from '@raseef/shared/publishing';
import { Route, TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { FindingList } from '../../components/FindingList';
import { Callout } from '../../components/tone';
import { useLocale } from '../../i18n/i18n';
import { DifferenceList } from './DifferenceList';

export function PreviewView({ preview }: { preview: Preview }): ReactElement {
  const { t, language } = useLocale();
  const { differences, tripImpact, warnings } = preview;
  return (
    <>
      {differences.length > 0 ? (
        <DifferenceList summary={preview} />
      ) : (
        <Text>{t('review.noChanges')}</Text>
      )}
      {tripImpact && (
        <Callout tone="accent" icon={Route} title={t('review.trips')}>
          <Text size="sm">{describeTripImpact(tripImpact)[language]}</Text>
        </Callout>
      )}
      {warnings.length > 0 && (
        <Callout tone="warning" icon={TriangleAlert} title={t('review.warnings')}>
          <FindingList findings={warnings} />
        </Callout>
      )}
    </>
  );
}
