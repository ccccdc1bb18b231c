import { Button, Group, Stack } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import type { ComponentType, ReactElement, SubmitEvent } from 'react';
import { flushSync } from 'react-dom';
import { Link } from 'react-router';
import { Callout } from '../../components/tone';
import { useLocale } from '../../i18n/i18n';
import { ReviewDialog } from '../review/ReviewDialog';
import type { FormCollection } from './collections';
import { useIsUploading } from './inputs/use-uploads';
import { LeaveGuard } from './LeaveGuard';
import type { EditBase } from './model/check-form';
import { useRecordEditor, type FieldsProps } from './use-record-editor';

export interface RecordFormProps {
  collection: FormCollection;
  Fields: ComponentType<FieldsProps>;
  /** Read once: later releases must not replace what the editor is typing. */
  initialBase: EditBase;
}

export function RecordForm({ collection, Fields, initialBase }: RecordFormProps): ReactElement {
  const { t } = useLocale();
  const editor = useRecordEditor(collection, initialBase);
  const isUploading = useIsUploading();

  function handleSubmit(event: SubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    flushSync(editor.submitForm);
    event.currentTarget.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus();
  }

  return (
    <>
      <form onSubmit={handleSubmit}>
        <Stack className="card" gap="lg">
          <Fields editor={editor} />
          {editor.hasProblems && (
            <Callout tone="danger" icon={CircleAlert} role="alert" title={t('form.invalid')} />
          )}
          <Group justify="flex-end" gap="sm">
            <Button component={Link} to={`/${collection}`} variant="default" mih="52px">
              {t('common.cancel')}
            </Button>
            <Button type="submit" mih="52px" miw="160px" disabled={isUploading}>
              {t('form.review')}
            </Button>
          </Group>
        </Stack>
      </form>
      <ReviewDialog review={editor.review} onRebase={editor.rebaseEdits} />
      <LeaveGuard isDirty={editor.isDirty || isUploading} />
    </>
  );
}
