import type { Bundle } from '@raseef/shared';
import { createText, getFieldLabel, isSameJson, type Finding } from '@raseef/shared/publishing';
import type { FormCollection } from '../collections';
import { splitLines, type FormValues } from './form-values';
import { applyNoticeScope } from './notice-texts';

/** What the editor began from, what they made of it, and what a colleague made of it. */
interface Revisions<Value> {
  initial: Value;
  edited: Value;
  latest: Value;
}

const REPLACED_EDIT_TEXT = {
  en: 'Your colleague changed this too. Publishing replaces their version with yours.',
  ar: 'عدّل زميلك هذا الحقل أيضًا، وعند النشر يحل تعديلك محل تعديله.',
};

function mapRevisions<Value>(
  { initial, edited, latest }: Revisions<FormValues>,
  getValue: (values: FormValues) => Value,
): Revisions<Value> {
  return { initial: getValue(initial), edited: getValue(edited), latest: getValue(latest) };
}

function mergeValue<Value>({ initial, edited, latest }: Revisions<Value>): Value {
  return isSameJson(edited, initial) ? latest : edited;
}

function hasConflict({ initial, edited, latest }: Revisions<unknown>): boolean {
  return (
    !isSameJson(edited, initial) && !isSameJson(latest, initial) && !isSameJson(edited, latest)
  );
}

/** Merges item by item, so that the additions and removals of both editors are kept. */
function mergeItems<Item>(
  { initial, edited, latest }: Revisions<Item[]>,
  getKey: (item: Item) => string,
): Item[] {
  return [...new Set([...latest, ...edited].map(getKey))].flatMap((key) => {
    const findItem = (items: Item[]): Item | undefined =>
      items.find((item) => getKey(item) === key);
    return (
      mergeValue({
        initial: findItem(initial),
        edited: findItem(edited),
        latest: findItem(latest),
      }) ?? []
    );
  });
}

/** Gives every revision the merged stations, so that suggested titles name them all. */
function mergeStations(revisions: Revisions<FormValues>, bundle: Bundle): Revisions<FormValues> {
  const stationIds = mergeItems(
    mapRevisions(revisions, ({ texts }) => splitLines(texts.stationIds)),
    (id) => id,
  );
  return mapRevisions(revisions, (values) => ({
    ...values,
    texts: applyNoticeScope(values.texts, { stationIds }, bundle),
  }));
}

/** Adds the editor's edits to a colleague's, with a warning for each input that both changed. */
export function rebaseForm(
  collection: FormCollection,
  formRevisions: Revisions<FormValues>,
  bundle: Bundle,
): { values: FormValues; warnings: Finding[] } {
  const revisions = collection === 'notices' ? mergeStations(formRevisions, bundle) : formRevisions;
  const warnings: Finding[] = [];

  function mergeInput<Value>(name: string, inputRevisions: Revisions<Value>): Value {
    if (hasConflict(inputRevisions)) {
      const location = createText((language) => getFieldLabel(name, language));
      warnings.push({ location, text: REPLACED_EDIT_TEXT });
    }
    return mergeValue(inputRevisions);
  }

  const texts: FormValues['texts'] = {};
  for (const name of Object.keys(revisions.latest.texts)) {
    texts[name] = mergeInput(
      name,
      mapRevisions(revisions, (values) => values.texts[name] ?? ''),
    );
  }
  const attachmentRevisions = mapRevisions(revisions, (values) => values.attachments);
  const attachments =
    collection === 'galleryItems'
      ? mergeInput('imageUrls', attachmentRevisions)
      : mergeItems(attachmentRevisions, ({ id, url }) => (collection === 'tenders' ? id : url));
  return { values: { texts, attachments }, warnings };
}
