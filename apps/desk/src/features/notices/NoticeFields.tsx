import { NativeSelect } from '@mantine/core';
import { getLocalized, type Bundle, type NoticeKind } from '@raseef/shared';
import { getFieldLabel, getValueLabel, suggestNoticeTitle } from '@raseef/shared/publishing';
import type { ReactElement } from 'react';
import { useLocale } from '../../i18n/i18n';
import { FieldInput } from '../records/inputs/FieldInput';
import { splitLines, type FormValues } from '../records/model/form-values';
import type { FieldsProps } from '../records/use-record-editor';
import { NOTICE_STYLES } from './notice-styles';
import { StationsInput } from './StationsInput';

type Texts = FormValues['texts'];

/** What the desk fills in for a scope: both titles, and a closed section's line if it is clear. */
function suggestTexts(texts: Texts, bundle: Bundle): Texts {
  const kind = texts.kind as NoticeKind;
  const stationIds = splitLines(texts.stationIds);
  const title = suggestNoticeTitle({ kind, stationIds, lineId: texts.lineId }, bundle);
  const [line, otherLine] = bundle.lines.filter((candidate) =>
    stationIds.every((id) => candidate.stationIds.includes(id)),
  );
  const lineId = kind === 'sectionClosed' && line && !otherLine ? line.id : '';
  return { title: title?.en ?? '', titleAr: title?.ar ?? '', lineId };
}

/** Applies `scope`, and updates each suggestion that the editor has not replaced. */
function changeScope(texts: Texts, scope: Texts, bundle: Bundle): Texts {
  const previous = suggestTexts(texts, bundle);
  const suggestions = Object.entries(suggestTexts({ ...texts, ...scope }, bundle)).filter(
    ([name]) => texts[name] === '' || texts[name] === previous[name],
  );
  return { ...texts, ...Object.fromEntries(suggestions), ...scope };
}

export function NoticeFields({ editor }: FieldsProps): ReactElement {
  const { t, language } = useLocale();
  const { bundle, form } = editor;
  const { texts } = form.values;
  const isSection = texts.kind === 'sectionClosed';
  const isAboutStations = texts.kind === 'stationClosed' || texts.kind === 'elevatorOut';
  const lineStationsHint = isSection ? t('notices.sectionHint') : t('notices.optionalStationsHint');
  const setScope = (scope: Texts): void =>
    form.setFieldValue('texts', changeScope(texts, scope, bundle));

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
          onChange={(event) => setScope({ kind: event.target.value })}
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
            onChange={(event) => setScope({ lineId: event.target.value })}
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
        onChange={(stationIds) => setScope({ stationIds: stationIds.join('\n') })}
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
