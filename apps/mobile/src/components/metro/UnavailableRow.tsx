import type { ReactElement } from 'react';
import { useCommonText } from '../../i18n/common-messages';
import { Badge } from '../ui/Badge';
import { DeleteButton } from '../ui/DeleteButton';
import { ListRow } from '../ui/ListRow';

/** A record of the rider's whose station has gone from the bundle. It can only be deleted. */
export function UnavailableRow({
  name,
  onDelete,
}: {
  name: string;
  onDelete: () => Promise<boolean>;
}): ReactElement {
  const t = useCommonText();
  return (
    <ListRow title={name} actions={<DeleteButton name={name} onDelete={onDelete} />}>
      <Badge tone="neutral" label={t('unavailable')} />
    </ListRow>
  );
}
