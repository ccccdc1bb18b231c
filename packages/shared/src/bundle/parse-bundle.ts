import { bundleFields, type Bundle } from './bundle';
import { createProblem, type Problem } from './problem';
import { transformBundle } from './transform';
import { isPlainRecord, validateFields } from './validate-fields';
import { validateRelations } from './validate-relations';

export type ParseBundleResult = { ok: true; bundle: Bundle } | { ok: false; problems: Problem[] };

function collectIds(records: unknown): Set<unknown> {
  return new Set(Array.isArray(records) ? records.filter(isPlainRecord).map(({ id }) => id) : []);
}

/** Validates parsed JSON as a content bundle. The server and the app both call it. Never throws. */
export function parseBundle(json: unknown): ParseBundleResult {
  if (!isPlainRecord(json)) {
    return { ok: false, problems: [createProblem('invalidType', '', 'an object', json)] };
  }
  const knownIds = { stations: collectIds(json.stations), lines: collectIds(json.lines) };
  const fieldProblems = validateFields(bundleFields, json, knownIds);
  const problems = [...fieldProblems, ...validateRelations(json, fieldProblems)];
  return problems.length > 0
    ? { ok: false, problems }
    : { ok: true, bundle: transformBundle(json) };
}
