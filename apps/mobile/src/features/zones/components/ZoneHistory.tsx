import type { ReactElement } from 'react';
import { UnavailableRow } from '../../../components/metro/UnavailableRow';
import { useNetwork } from '../../../components/metro/use-network';
import { RowGroup } from '../../../components/ui/Card';
import { DeleteButton } from '../../../components/ui/DeleteButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { useFormatters } from '../../../i18n/format';
import { useUnitText } from '../../../i18n/unit-messages';
import { useRecords } from '../../../stores/hooks';
import type { ZoneCalc } from '../../../stores/records';
import { useZoneText } from '../messages';

/** Renders nothing until a calculation has been saved. */
export function ZoneHistory({
  onReopen,
}: {
  onReopen: (calculation: ZoneCalc) => void;
}): ReactElement | null {
  const t = useZoneText();
  const tUnit = useUnitText();
  const { formatDate } = useFormatters();
  const { hasStations, formatTripEnds } = useNetwork();
  const { items: history, remove } = useRecords('zoneCalcs');
  if (history.length === 0) return null;

  function renderEntry(entry: ZoneCalc): ReactElement {
    const deletion = { name: formatTripEnds(entry), onDelete: () => remove(entry) };
    if (!hasStations(entry.originId, entry.destId))
      return <UnavailableRow key={entry.id} {...deletion} />;
    return (
      <ListRow
        key={entry.id}
        title={deletion.name}
        subtitle={`${tUnit('zones', { count: entry.zones })} · ${formatDate(new Date(entry.createdAt))}`}
        onPress={() => onReopen(entry)}
        actions={<DeleteButton {...deletion} />}
      />
    );
  }

  return (
    <Section title={t('history')}>
      <RowGroup>{history.map(renderEntry)}</RowGroup>
    </Section>
  );
}
