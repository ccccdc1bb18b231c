import { parseBundle, type Bundle } from '../bundle';
import type { Finding, JsonRecord } from './contracts';
import { PublishingError } from './publishing-error';
import { describeProblem } from './wording/describe-problem';

/**
 * Runs `parseBundle` on content that has no release header yet. Throws with every problem at once,
 * including `knownProblems`, which take precedence at their own paths.
 */
export function validateContent(content: JsonRecord, knownProblems: Finding[] = []): Bundle {
  const result = parseBundle({ ...content, bundleVersion: 0, publishedAt: '2000-01-01' });
  if (result.ok && knownProblems.length === 0) return result.bundle;

  const knownPaths = new Set(knownProblems.map(({ path }) => path));
  const problems = (result.ok ? [] : result.problems)
    .filter(({ path }) => !knownPaths.has(path))
    .map((problem) => describeProblem(problem, content));
  throw new PublishingError('invalidContent', [...knownProblems, ...problems]);
}
