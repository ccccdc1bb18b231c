import { isIsoDateTime } from '../time/iso-date';
import type {
  Field,
  InferRecord,
  NumberRange,
  RecordFields,
  ReferencedCollection,
  StringFieldType,
} from './fields';
import { isAllowedLink, isMediaUrl } from './links';
import { createProblem, type Problem } from './problem';

export type KnownIds = Record<ReferencedCollection, ReadonlySet<unknown>>;

interface ValidationContext {
  knownIds: KnownIds;
  problems: Problem[];
}

interface StringFormat {
  expectation: string;
  isValid: (value: string) => boolean;
}

const STRING_FORMATS: Record<StringFieldType, StringFormat> = {
  id: {
    expectation: 'an id of at most 100 letters, digits, "-", "_", "." or ":"',
    isValid: (value) => /^[\p{L}\p{N}_][\p{L}\p{N}_.:-]{0,99}$/u.test(value),
  },
  text: { expectation: 'a non-blank string', isValid: (value) => /\S/.test(value) },
  markdown: { expectation: 'a string', isValid: () => true },
  colour: {
    expectation: 'a hex colour such as #1E63B8',
    isValid: (value) => /^#(?:[\da-f]{3}){1,2}$/i.test(value),
  },
  dateTime: {
    expectation: 'an ISO 8601 date such as 2027-03-01 or 2027-03-01T12:00:00+02:00',
    isValid: isIsoDateTime,
  },
  clockTime: {
    expectation: 'a time from 00:00 to 23:59',
    isValid: (value) => /^(?:[01]\d|2[0-3]):[0-5]\d$/.test(value),
  },
  link: { expectation: 'an https, tel or mailto URL', isValid: isAllowedLink },
  mediaUrl: { expectation: 'a backend path or an http(s) URL', isValid: isMediaUrl },
};

export function isPlainRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function hasWholePiastres(amount: number): boolean {
  return Math.round(amount * 100) / 100 === amount;
}

function findNumberProblem(
  { type, min, max }: { type: 'number' | 'integer' | 'money' } & NumberRange,
  value: unknown,
  path: string,
): Problem | undefined {
  if (typeof value !== 'number' || !Number.isFinite(value)) {
    return createProblem('invalidType', path, 'a number', value);
  }
  if (value < min || value > max) {
    return createProblem('outOfRange', path, `a number from ${min} to ${max}`, value);
  }
  if (type === 'integer' && !Number.isInteger(value)) {
    return createProblem('invalidFormat', path, 'an integer', value);
  }
  if (type === 'money' && !hasWholePiastres(value)) {
    return createProblem('invalidFormat', path, 'an amount with at most 2 decimals', value);
  }
  return undefined;
}

function findStringProblem(
  type: StringFieldType,
  value: unknown,
  path: string,
): Problem | undefined {
  const { expectation, isValid } = STRING_FORMATS[type];
  if (typeof value !== 'string') return createProblem('invalidType', path, expectation, value);
  return isValid(value) ? undefined : createProblem('invalidFormat', path, expectation, value);
}

/** Checks `value` itself, not the items or fields that it contains. */
function findProblem(
  definition: Field,
  value: unknown,
  path: string,
  knownIds: KnownIds,
): Problem | undefined {
  switch (definition.type) {
    case 'boolean':
      if (typeof value === 'boolean') return undefined;
      return createProblem('invalidType', path, 'true or false', value);
    case 'number':
    case 'integer':
    case 'money':
      return findNumberProblem(definition, value, path);
    case 'enum':
      if (typeof value === 'string' && definition.values.includes(value)) return undefined;
      return createProblem('unknownValue', path, `one of ${definition.values.join(', ')}`, value);
    case 'reference':
      if (typeof value === 'string' && knownIds[definition.collection].has(value)) return undefined;
      return createProblem('unknownReference', path, `an id from ${definition.collection}`, value);
    case 'list':
      if (!Array.isArray(value)) return createProblem('invalidType', path, 'an array', value);
      if (value.length >= definition.minLength) return undefined;
      return createProblem('tooFewItems', path, `at least ${definition.minLength} item(s)`, value);
    case 'record':
      if (isPlainRecord(value)) return undefined;
      return createProblem('invalidType', path, 'an object', value);
    default:
      return findStringProblem(definition.type, value, path);
  }
}

function validateValue(
  definition: Field,
  value: unknown,
  path: string,
  context: ValidationContext,
): void {
  if (value === undefined) {
    if (!definition.isOptional)
      context.problems.push(createProblem('missing', path, 'a value', value));
    return;
  }
  const problem = findProblem(definition, value, path, context.knownIds);
  if (problem) {
    context.problems.push(problem);
  } else if (definition.type === 'list') {
    for (const [index, item] of (value as unknown[]).entries()) {
      validateValue(definition.item, item, `${path}[${index}]`, context);
    }
  } else if (definition.type === 'record') {
    const record = value as Record<string, unknown>;
    for (const [name, child] of Object.entries(definition.fields)) {
      validateValue(child, record[name], path === '' ? name : `${path}.${name}`, context);
    }
  }
}

/** Checks the type, format, range and references of every declared field of `value`. */
export function validateFields(
  fields: RecordFields,
  value: unknown,
  knownIds: KnownIds,
): Problem[] {
  const problems: Problem[] = [];
  validateValue({ type: 'record', fields, isOptional: false }, value, '', { knownIds, problems });
  return problems;
}

/** A type guard for a record whose `fields` contain no references. */
export function matchesFields<Fields extends RecordFields>(
  fields: Fields,
  value: unknown,
): value is InferRecord<Fields> {
  return validateFields(fields, value, { stations: new Set(), lines: new Set() }).length === 0;
}
