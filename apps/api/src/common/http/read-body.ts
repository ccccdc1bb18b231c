import { assertWithinLimit, type SizeLimitName } from '@raseef/shared/publishing';
import type { Request } from 'express';

/** Streams the body of `request`, and throws as soon as it is known to exceed the limit. */
export async function* readBody(request: Request, limitName: SizeLimitName): AsyncIterable<Buffer> {
  assertWithinLimit(limitName, Number(request.headers['content-length'] ?? 0));
  let sizeBytes = 0;
  // The socket must survive a refusal, so that the client can read it.
  for await (const chunk of request.iterator({ destroyOnReturn: false })) {
    sizeBytes += chunk.length;
    assertWithinLimit(limitName, sizeBytes);
    yield chunk;
  }
}
