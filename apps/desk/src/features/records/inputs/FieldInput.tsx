import { Checkbox, Group, NativeSelect, Textarea, TextInput } from '@mantine/core';
import type { Field, Language } from '@raseef/shared';
import { getFieldLabel, getValueLabel } from '@raseef/shared/publishing';
import type { ReactElement } from 'react';
import { useLocale } from '../../../i18n/i18n';
import { listFormFields, splitLines } from '../model/form-values';
import type { FieldsProps } from '../use-record-editor';
import { DateTimeInput } from './DateTimeInput';
import { getInputName, getLanguageProps, listInputLanguages } from './input-languages';

interface FieldInputProps extends FieldsProps {
  name: string;
  description?: string;
}

interface SingleInputProps extends FieldInputProps {
  field: Field;
  /** Set for one side of a bilingual field. */
  textLanguage?: Language;
}

function SingleInput(props: SingleInputProps): ReactElement {
  const { editor, name, field, description, textLanguage } = props;
  const { t, language } = useLocale();
  const { value, onChange } = editor.form.getInputProps(
    `texts.${getInputName(name, textLanguage)}`,
  );
  // Either language satisfies a bilingual field, so its problem goes on the input shown first.
  const isSecondInput = textLanguage !== undefined && textLanguage !== language;
  const inputProps = {
    label: getFieldLabel(name, language),
    description,
    error: isSecondInput ? undefined : editor.getProblem(name),
    value,
    onChange,
  };

  if (field.type === 'dateTime') {
    return <DateTimeInput {...inputProps} description={description ?? t('form.cairoTime')} />;
  }
  if (field.type === 'enum') {
    const options = field.values.map((item) => ({
      value: item,
      label: getValueLabel(item, language),
    }));
    const prompt = value === '' ? [{ value: '', label: t('form.choose') }] : [];
    return <NativeSelect {...inputProps} data={[...prompt, ...options]} />;
  }
  if (field.type === 'list' && field.item.type === 'enum') {
    return (
      <Checkbox.Group
        {...inputProps}
        value={splitLines(value)}
        onChange={(items) => onChange(items.join('\n'))}
      >
        <Group gap="0 24px">
          {field.item.values.map((item) => (
            <Checkbox key={item} value={item} label={getValueLabel(item, language)} />
          ))}
        </Group>
      </Checkbox.Group>
    );
  }

  const languageProps = textLanguage && getLanguageProps(name, textLanguage, { t, language });
  const textProps = { ...inputProps, dir: 'auto', ...languageProps };
  if (field.type === 'list') {
    return <Textarea {...textProps} description={t('form.onePerLine')} autosize minRows={3} />;
  }
  if (field.type === 'markdown') {
    return <Textarea {...textProps} description={t('form.markdownHint')} autosize minRows={5} />;
  }
  if (name === 'body') return <Textarea {...textProps} autosize minRows={2} />;
  return <TextInput {...textProps} inputMode={field.type === 'money' ? 'decimal' : undefined} />;
}

/** The input for a declared field. A bilingual field has two, the editor's language first. */
export function FieldInput(props: FieldInputProps): ReactElement | null {
  const { language } = useLocale();
  const formField = listFormFields(props.editor.collection).find(({ name }) => name === props.name);
  if (!formField) return null;
  if (!formField.isBilingual) return <SingleInput {...props} field={formField.field} />;

  return (
    <div className="columns">
      {listInputLanguages(language).map((textLanguage) => (
        <SingleInput
          key={textLanguage}
          {...props}

          field={formField.field}
          textLanguage={textLanguage}
        />
      ))}
    </div>
  );
}
