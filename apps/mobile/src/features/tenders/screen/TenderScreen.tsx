import type { ReactElement } from 'react';
import { MarkdownBody } from '../../../components/content/MarkdownBody';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { NotFoundScreen } from '../../../components/ui/NotFoundScreen';
import { Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { useFormatters } from '../../../i18n/format';
import { useRouteParam } from '../../../navigation/navigation';
import { useBundle } from '../../../stores/hooks';
import { AddToCalendarButton } from '../components/AddToCalendarButton';
import { TenderFacts } from '../components/TenderFacts';
import { TenderFileCard } from '../components/TenderFileCard';
import { useVerifiedDownloads } from '../hooks/use-verified-downloads';
import { useTenderText } from '../messages';

export function TenderScreen(): ReactElement {
  const t = useTenderText();
  const { localize } = useFormatters();
  const downloads = useVerifiedDownloads();
  const tenderId = useRouteParam('id');
  const tender = useBundle().tenders.find(({ id }) => id === tenderId);
  if (!tender) return <NotFoundScreen title={t('notFound')} />;

  return (
    <Screen title={t('tender')}>
      <Card isRaised>
        <TenderFacts tender={tender} isHeading />
        <AddToCalendarButton tender={tender} />
      </Card>
      <MarkdownBody markdown={localize(tender, 'description')} />
      <Section title={t('files')}>
        {tender.files.length === 0 && <Callout tone="neutral" title={t('noFiles')} />}
        {tender.files.map((file) => (
          <TenderFileCard
            key={file.id}
            tender={tender}
            file={file}
            download={downloads.find(
              (download) => download.tenderId === tender.id && download.fileId === file.id,
            )}
          />
        ))}
      </Section>
    </Screen>
  );
}
