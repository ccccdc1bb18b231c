import { Box, Input, Progress, Stack, Text } from '@mantine/core';
import { isolateText, MEGABYTE, SIZE_LIMITS, type MediaRole } from '@raseef/shared/publishing';
import type { ReactElement } from 'react';
import { ErrorCallout } from '../../../components/ErrorCallout';
import { FilePicker } from '../../../components/FilePicker';
import { useLocale } from '../../../i18n/i18n';
import { createAttachment, createId } from '../model/attachments';
import type { FieldsProps } from '../use-record-editor';
import { AttachmentRow } from './AttachmentRow';
import { useIsUploading, useUploads } from './use-uploads';

interface AttachmentsInputProps extends FieldsProps {
  label: string;
  mediaRole: MediaRole;
  isMultiple?: boolean;
}

const ACCEPTED_TYPES: Record<MediaRole, string> = {
  image: '.jpg,.jpeg,.png,.webp,.gif,.avif,.tif,.tiff',
  file: '.pdf,.docx,.xlsx,.pptx,.zip',
};

export function AttachmentsInput(props: AttachmentsInputProps): ReactElement {
  const { editor, label, mediaRole, isMultiple = false } = props;
  const { t, language } = useLocale();
  const { attachments } = editor.form.values;
  const isUploading = useIsUploading();
  const { statesByFile, uploadFile } = useUploads(mediaRole, (media, file) => {
    const text = mediaRole === 'file' ? file.name : '';
    editor.form.insertListItem('attachments', createAttachment({ id: createId(), ...media }, text));
  });
  const megabytes = SIZE_LIMITS[mediaRole] / MEGABYTE;

  return (
    <Input.Wrapper
      role="group"
      aria-label={label}
      label={label}
      labelElement="div"
      description={t(`attachments.hint.${mediaRole}`, { megabytes })}
      error={editor.getProblem('attachments')}
    >
      <Stack gap="xs" mb={6}>
        <Box component="ul" m={0} p={0} hidden={attachments.length === 0}>
          {attachments.map((attachment, index) => (
            <AttachmentRow
              key={attachment.id}
              editor={editor}
              attachment={attachment}
              index={index}
            />
          ))}
        </Box>
        {[...statesByFile].map(([file, state], index) => {
          if (state instanceof Error) {
            return <ErrorCallout key={index} error={state} subject={file.name} />;
          }
          const status = t('attachments.uploading', { name: isolateText(file.name, language) });
          return (
            <div key={index}>
              <Text size="sm" role="status">
                {status}
              </Text>
              <Progress value={state * 100} aria-label={status} color="var(--accent)" />
            </div>
          );
        })}
        {(isMultiple || (attachments.length === 0 && !isUploading)) && (
          <div>
            <FilePicker
              variant="light"
              accept={ACCEPTED_TYPES[mediaRole]}
              isMultiple={isMultiple}
              onPick={uploadFile}
            >
              {t(`attachments.add.${mediaRole}`)}
            </FilePicker>
          </div>
        )}
      </Stack>
    </Input.Wrapper>
  );
}
