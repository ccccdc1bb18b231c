export type ProblemCode =
  | 'missing'
  | 'invalidType'
  | 'invalidFormat'
  | 'outOfRange'
  | 'unknownValue'
  | 'tooFewItems'
  | 'duplicate'
  | 'unknownReference'
  | 'missingSegment'
  | 'inconsistent';

export interface Problem {
  /** For example `stations[3].lat`. Empty for the bundle as a whole. */
  path: string;
  message: string;
  /** Lets a user interface describe the problem in the user's language. */
  code: ProblemCode;
  /** The offending value as shortened JSON. */
  value: string;
}

const MAX_VALUE_LENGTH = 80;

function describeValue(value: unknown): string {
  if (Array.isArray(value)) return `an array of length ${value.length}`;
  if (typeof value === 'object' && value !== null) return 'an object';
  if (typeof value !== 'string') return String(value);
  return JSON.stringify(
    value.length > MAX_VALUE_LENGTH ? `${value.slice(0, MAX_VALUE_LENGTH)}…` : value,
  );
}

export function createProblem(
  code: ProblemCode,
  path: string,
  expectation: string,
  actualValue: unknown,
): Problem {
  const value = describeValue(actualValue);
  return { code, path, value, message: `expected ${expectation}, received ${value}` };
}
