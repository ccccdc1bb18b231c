import { useForm, type UseFormReturnType } from '@mantine/form';
import type { Bundle } from '@raseef/shared';
import { isSameJson, type JsonRecord } from '@raseef/shared/publishing';
import { useState } from 'react';
import { fetchContent, reviewChange } from '../../api/client';
import { getServerTime } from '../../api/server-clock';
import { useLocale } from '../../i18n/i18n';
import { useReview, type Review } from '../review/use-review';
import type { FormCollection } from './collections';
import { checkForm, type EditBase } from './model/check-form';
import { readFormValues, type FormProblems, type FormValues } from './model/form-values';
import { rebaseForm } from './model/rebase-form';

export interface RecordEditor {
  collection: FormCollection;
  bundle: Bundle;
  form: UseFormReturnType<FormValues>;
  review: Review;
  isDirty: boolean;
  hasProblems: boolean;
  getProblem(inputName: string): string | undefined;
  submitForm(): void;
  rebaseEdits(): void;
}

export interface FieldsProps {
  editor: RecordEditor;
}

export function findRecord(
  bundle: Bundle,
  collection: FormCollection,
  recordId: unknown,
): JsonRecord | undefined {
  return bundle[collection].find(({ id }) => id === recordId);
}

function getInputState({ texts, attachments }: FormValues, inputName: string): unknown {
  return inputName === 'attachments' ? attachments : [texts[inputName], texts[`${inputName}Ar`]];
}

export function useRecordEditor(collection: FormCollection, initialBase: EditBase): RecordEditor {
  const { language } = useLocale();
  const [base, setBase] = useState(initialBase);
  const [lastCheck, setLastCheck] = useState<{ values: FormValues; problems: FormProblems }>();
  const baseValues = readFormValues(collection, base.record);
  const form = useForm({ initialValues: baseValues });
  const review = useReview(`/${collection}`);

  /** A problem disappears as soon as its input is edited. */
  function getProblem(inputName: string): string | undefined {
    if (!lastCheck) return undefined;
    const [checked, typed] = [lastCheck.values, form.values].map((values) =>
      getInputState(values, inputName),
    );
    return isSameJson(checked, typed) ? lastCheck.problems[inputName]?.[language] : undefined;
  }

  function submitForm(): void {
    const { change, problems } = checkForm(collection, form.values, base, getServerTime());
    setLastCheck({ values: form.values, problems });
    if (Object.keys(problems).length === 0) review.openChange(change);
  }

  function rebaseEdits(): void {
    review.openLoader(async () => {
      const bundle = await fetchContent();
      const record = findRecord(bundle, collection, base.record.id) ?? base.record;
      const latest = readFormValues(collection, record);
      const revisions = { initial: baseValues, edited: form.values, latest };
      const { values, warnings } = rebaseForm(collection, revisions, bundle);
      setBase({ bundle, record });
      form.setValues(values);
      const { change } = checkForm(collection, values, { bundle, record }, getServerTime());
      const { preview } = await reviewChange(change);
      return { change, preview: { ...preview, warnings: [...warnings, ...preview.warnings] } };
    });
  }

  return {
    collection,
    bundle: base.bundle,
    form,
    review,
    isDirty: !isSameJson(form.values, baseValues),
    hasProblems: Object.keys(lastCheck?.problems ?? {}).some(getProblem),
    getProblem,
    submitForm,
    rebaseEdits,
  };
}
