import { NativeSelect } from '@mantine/core';
import { getLocalized, type NoticeKind } from '@raseef/shared';
import { getFieldLabel, getValueLabel } from '@raseef/shared/publishing';
import type { ReactElement } from 'react';
import { useLocale } from '../../i18n/i18n';
import { FieldInput } from '../records/inputs/FieldInput';
import { splitLines } from '../records/model/form-values';
import { applyNoticeScope, type NoticeScope } from '../records/model/notice-texts';
import type { FieldsProps } from '../records/use-record-editor';
import { NOTICE_STYLES } from './notice-styles';
import { StationsInput } from './StationsInput';

export function NoticeFields({ editor }: FieldsProps): ReactElement {
  const { t, language } = useLocale();
  const { bundle, form } = editor;
  const { texts } = form.values;
  const isSection = texts.kind === 'sectionClosed';
  const isAboutStations = texts.kind === 'stationClosed' || texts.kind === 'elevatorOut';
  const lineStationsHint = isSection ? t('notices.sectionHint') : t('notices.optionalStationsHint');
  const setScope = (scope: NoticeScope): void =>
    form.setFieldValue('texts', applyNoticeScope(texts, scope, bundle));

  return (
    <>
      <div className="columns">
        <NativeSelect
          label={getFieldLabel('kind', language)}
          data={Object.keys(NOTICE_STYLES).map((value) => ({
            value,
            label: getValueLabel(value, language),
          }))}
          value={texts.kind}
          onChange={(event) => setScope({ kind: event.target.value as NoticeKind })}
        />
        {(!isAboutStations || texts.lineId !== '') && (
          <NativeSelect
            label={getFieldLabel('lineId', language)}
            data={[
              { value: '', label: isSection ? t('form.choose') : t('notices.allLines') },
              ...bundle.lines.map((line) => ({
                value: line.id,
                label: getLocalized(line, 'name', language),
              })),
            ]}
            error={editor.getProblem('lineId')}
            value={texts.lineId}
            onChange={(event) => setScope({ lineId: event.target.value || undefined })}
          />
        )}
      </div>
      <StationsInput
        bundle={bundle}
        description={isAboutStations ? undefined : lineStationsHint}
        error={editor.getProblem('stationIds')}
        autoFocus={(isAboutStations || isSection) && texts.stationIds === ''}
        maxValues={isSection ? 2 : undefined}
        value={splitLines(texts.stationIds)}
        onChange={(stationIds) => setScope({ stationIds })}
      />
      <FieldInput editor={editor} name="title" />
      <FieldInput editor={editor} name="body" />
      <div className="columns">
        <FieldInput editor={editor} name="startsAt" description={t('notices.startHint')} />
        <FieldInput editor={editor} name="endsAt" description={t('notices.endHint')} />
      </div>
    </>
  );
}
