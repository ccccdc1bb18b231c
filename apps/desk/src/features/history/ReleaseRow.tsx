import { Button, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { formatReadableDate, isolateText, type ReleaseEntry } from '@raseef/shared/publishing';
import { Package, PenLine, RotateCcw, Table2, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { IconTile, Tag } from '../../components/tone';
import { useLocale } from '../../i18n/i18n';
import { DifferenceList } from '../review/DifferenceList';

interface ReleaseRowProps {
  release: ReleaseEntry;
  isCurrent: boolean;
  onRestore: () => void;
}

const COLLAPSED_DIFFERENCE_COUNT = 3;
const KIND_ICONS: Record<ReleaseEntry['kind'], LucideIcon> = {
  record: PenLine,
  tables: Table2,
  restore: RotateCcw,
  bundle: Package,
};

export function ReleaseRow({ release, isCurrent, onRestore }: ReleaseRowProps): ReactElement {
  const { t, language } = useLocale();
  const [isExpanded, { toggle }] = useDisclosure();
  const { counts, differences } = release.summary;
  const shown = isExpanded ? differences : differences.slice(0, COLLAPSED_DIFFERENCE_COUNT);
  return (
    <Row
      leading={<IconTile icon={KIND_ICONS[release.kind]} tone={isCurrent ? 'accent' : 'neutral'} />}
      title={t(`history.kind.${release.kind}`, { name: isolateText(release.publisher, language) })}
      details={
        <>
          {formatReadableDate(release.publishedAt, language)}
          <Tag tone="neutral">{t('history.version', { version: release.version })}</Tag>
        </>
      }
      actions={
        isCurrent ? (
          <Tag tone="accent">{t('history.current')}</Tag>
        ) : (
          <Button variant="light" onClick={onRestore}>
            {t('history.restore')}
          </Button>
        )
      }
    >
      <Stack w="100%" gap={4} ps={{ sm: '58px' }}>
        <DifferenceList summary={{ counts, differences: shown }} />
        {differences.length > COLLAPSED_DIFFERENCE_COUNT && (
          <Button variant="subtle" me="auto" px="xs" aria-expanded={isExpanded} onClick={toggle}>
            {isExpanded ? t('history.showLess') : t('history.showMore')}
          </Button>
        )}
      </Stack>
    </Row>
  );
}
