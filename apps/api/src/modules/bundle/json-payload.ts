import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

/** A response body that is encoded and compressed once, and then sent many times. */
export interface JsonPayload {
  identity: Buffer;
  gzip: Buffer;
}

export async function createJsonPayload(jsonText: string): Promise<JsonPayload> {
  const identity = Buffer.from(jsonText);
  return {
    identity,
    gzip: await promisify(gzip)(identity, { level: constants.Z_BEST_COMPRESSION }),
  };
}
