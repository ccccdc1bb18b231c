import { getFieldLabel } from '@raseef/shared/publishing';
import type { ReactElement } from 'react';
import { useLocale } from '../../i18n/i18n';
import { AttachmentsInput } from './inputs/AttachmentsInput';
import { FieldInput } from './inputs/FieldInput';
import { listFormFields, type FormField, type FormValues } from './model/form-values';
import type { FieldsProps } from './use-record-editor';

/** Article fields that only one section of the app shows. */
const SECTIONS_BY_FIELD_NAME: Record<string, string> = {
  features: 'accessibility',
  dos: 'safety',
  donts: 'safety',
};

function isRelevant({ name }: FormField, { texts }: FormValues): boolean {
  if (name === 'url') return texts.type === 'video';
  const section = SECTIONS_BY_FIELD_NAME[name];
  const hasText = Boolean(texts[name] || texts[`${name}Ar`]);
  return section === undefined || section === texts.section || hasText;
}

function isNarrow({ field, isBilingual }: FormField): boolean {
  return !isBilingual && field.type !== 'list';
}

/** The inputs of an article, tender, gallery item or guide, drawn from its declared fields. */
export function EditorialFields({ editor }: FieldsProps): ReactElement {
  const { t, language } = useLocale();
  const { collection, form } = editor;
  const fields = listFormFields(collection).filter((field) => isRelevant(field, form.values));
  const renderField = ({ name }: FormField): ReactElement => (
    <FieldInput
      key={name}
      editor={editor}
      name={name}
      description={name === 'url' ? t('form.videoHint') : undefined}
    />
  );
  return (
    <>
      <div className="columns">{fields.filter(isNarrow).map(renderField)}</div>
      {fields.filter((field) => !isNarrow(field)).map(renderField)}
      {collection === 'articles' && (
        <AttachmentsInput
          editor={editor}
          label={getFieldLabel('imageUrls', language)}
          mediaRole="image"
          isMultiple
        />
      )}
      {collection === 'tenders' && (
        <AttachmentsInput
          editor={editor}
          label={getFieldLabel('files', language)}
          mediaRole="file"
          isMultiple
        />
      )}
      {form.values.texts.type === 'photo' && (
        <AttachmentsInput editor={editor} label={t('attachments.picture')} mediaRole="image" />
      )}
    </>
  );
}
