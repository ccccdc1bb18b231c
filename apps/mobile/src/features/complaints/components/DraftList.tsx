import type { ReactElement } from 'react';
import { Badge } from '../../../components/ui/Badge';
import { RowGroup } from '../../../components/ui/Card';
import { DeleteButton } from '../../../components/ui/DeleteButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { useFormatters } from '../../../i18n/format';
import { useRecords } from '../../../stores/hooks';
import type { ComplaintDraft } from '../../../stores/records';
import { useComplaintText } from '../messages';

interface DraftListProps {
  onOpen: (draft: ComplaintDraft) => void;
  onDeleted: (draft: ComplaintDraft) => void;
}

/** Renders nothing when there are no drafts. */
export function DraftList({ onOpen, onDeleted }: DraftListProps): ReactElement | null {
  const t = useComplaintText();
  const { formatIsoDate } = useFormatters();
  const { items: drafts, remove } = useRecords('complaintDrafts');
  if (drafts.length === 0) return null;

  async function deleteDraft(draft: ComplaintDraft): Promise<boolean> {
    const isDeleted = await remove(draft);
    if (isDeleted) onDeleted(draft);
    return isDeleted;
  }

  return (
    <Section title={t('drafts')}>
      <RowGroup>
        {drafts.map((draft) => {
          const title = draft.subject.trim() || t('untitled');
          return (
            <ListRow
              key={draft.id}
              title={title}
              subtitle={`${t(draft.type)} · ${formatIsoDate(draft.updatedAt)}`}
              onPress={() => onOpen(draft)}
              actions={<DeleteButton name={title} onDelete={() => deleteDraft(draft)} />}
            >
              <Badge tone={draft.status === 'draft' ? 'neutral' : 'info'} label={t(draft.status)} />
            </ListRow>
          );
        })}
      </RowGroup>
    </Section>
  );
}
