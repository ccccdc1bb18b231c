import {
  getTenderStatus,
  getThumbnailUrl,
  isRelativeMediaUrl,
  type CollectionRecord,
} from '@raseef/shared';
import { findRecordTitle, formatReadableDate, getValueLabel } from '@raseef/shared/publishing';
import type { ReactElement } from 'react';
import { EditLink, RemoveButton, Row } from '../../components/Row';
import { IconTile, Tag } from '../../components/tone';
import { useLocale } from '../../i18n/i18n';
import { COLLECTION_ICONS, type EditorialCollection } from './collections';

export type EditorialRecord = CollectionRecord<EditorialCollection>;

interface RecordSummary {
  /** One of the record's enum values. */
  category: string;
  date?: string;
  reference?: string;
  imageUrl?: string;
}

interface RecordRowProps {
  collection: EditorialCollection;
  record: EditorialRecord;
  onRemove: () => void;
}

function summarizeRecord(record: EditorialRecord): RecordSummary {
  if ('topic' in record) return { category: record.topic };
  if ('section' in record) {
    return { category: record.section, date: record.date, imageUrl: record.imageUrls[0] };
  }
  if ('status' in record) {
    const category = getTenderStatus(record, new Date());
    return { category, date: record.closingDate, reference: record.reference };
  }
  const imageUrl = record.type === 'photo' ? record.url : undefined;
  return { category: record.type, date: record.date, imageUrl };
}

export function RecordRow({ collection, record, onRemove }: RecordRowProps): ReactElement {
  const { language } = useLocale();
  const { category, date, reference, imageUrl } = summarizeRecord(record);
  return (
    <Row
      leading={
        imageUrl && isRelativeMediaUrl(imageUrl) ? (
          <img className="icon-tile" src={getThumbnailUrl(imageUrl)} alt="" loading="lazy" />
        ) : (
          <IconTile tone="accent" icon={COLLECTION_ICONS[collection]} />
        )
      }
      title={findRecordTitle(record, language) ?? record.id}
      details={
        <>
          <Tag tone={category === 'open' ? 'accent' : 'neutral'}>
            {getValueLabel(category, language)}
          </Tag>
          {reference && (
            <Tag tone="neutral">
              <bdi>{reference}</bdi>
            </Tag>
          )}
          {date && formatReadableDate(date, language)}
        </>
      }
      actions={
        <>
          <EditLink recordId={record.id} />
          <RemoveButton onClick={onRemove} />
        </>
      }
    />
  );
}
