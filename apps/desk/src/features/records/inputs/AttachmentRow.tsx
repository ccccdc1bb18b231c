import { Box, Stack, Text, TextInput } from '@mantine/core';
import { getThumbnailUrl } from '@raseef/shared';
import { MEGABYTE } from '@raseef/shared/publishing';
import type { TFunction } from 'i18next';
import { FileText } from 'lucide-react';
import type { ReactElement } from 'react';
import { RemoveButton } from '../../../components/Row';
import { IconTile } from '../../../components/tone';
import { useLocale } from '../../../i18n/i18n';
import type { Attachment } from '../model/attachments';
import type { FieldsProps } from '../use-record-editor';
import { getInputName, getLanguageProps, listInputLanguages } from './input-languages';

interface AttachmentRowProps extends FieldsProps {
  attachment: Attachment;
  index: number;
}

function formatSize(sizeBytes: number, t: TFunction): string {
  return sizeBytes < MEGABYTE
    ? t('attachments.kilobytes', { size: Math.ceil(sizeBytes / 1024) })
    : t('attachments.megabytes', { size: (sizeBytes / MEGABYTE).toFixed(1) });
}

export function AttachmentRow({ editor, attachment, index }: AttachmentRowProps): ReactElement {
  const locale = useLocale();
  const { t, language } = locale;
  const { collection, form } = editor;
  const textFieldName = collection === 'tenders' ? 'name' : 'imageDescriptions';
  return (
    <li className="row">
      {collection === 'tenders' ? (
        <Stack gap={2} align="center" miw="72px">
          <IconTile tone="accent" icon={FileText} />
          <Text size="sm" c="dimmed">
            {formatSize(attachment.sizeBytes ?? 0, t)}
          </Text>
        </Stack>
      ) : (
        <img
          className="thumbnail"
          src={getThumbnailUrl(attachment.url)}
          alt={t('attachments.picture')}
        />
      )}
      {collection !== 'galleryItems' && (
        <Box className="columns" flex="1 1 13rem" miw={0} style={{ '--column-width': '13rem' }}>
          {listInputLanguages(language).map((textLanguage) => (
            <TextInput
              key={textLanguage}
              {...getLanguageProps(textFieldName, textLanguage, locale)}
              {...form.getInputProps(`attachments.${index}.${getInputName('text', textLanguage)}`)}
            />
          ))}
        </Box>
      )}
      <RemoveButton onClick={() => form.removeListItem('attachments', index)} />
    </li>
  );
}
