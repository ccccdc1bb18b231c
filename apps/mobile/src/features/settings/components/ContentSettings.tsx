import LayersIcon from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { CheckNowRow } from '../../../components/content/CheckNowRow';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { useCommonText } from '../../../i18n/common-messages';
import { useFormatters } from '../../../i18n/format';
import { useBundle, useContentAgeMs } from '../../../stores/hooks';
import { useSettingsText } from '../messages';

export function ContentSettings(): ReactElement {
  const t = useSettingsText();
  const tCommon = useCommonText();
  const { bundleVersion, publishedAt } = useBundle();
  const { formatAge, formatIsoDate } = useFormatters();
  const ageMs = useContentAgeMs();
  return (
    <Section title={t('content')}>
      <RowGroup>
        <ListRow
          icon={LayersIcon}
          title={t('contentVersion', { version: bundleVersion })}
          subtitle={t('published', { date: formatIsoDate(publishedAt) })}
        />
        <CheckNowRow subtitle={tCommon('lastChecked', { age: formatAge(ageMs) })} />
      </RowGroup>
    </Section>
  );
}
