import { applyBundlePatch, isRelativeMediaUrl } from '@raseef/shared';
import { create as createHttpClient, isCancel, type AxiosResponse } from 'axios';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/** The JSON text of a bundle, exactly as the server serves it. */
export interface BundleSource {
  text: string;
  etag: string | undefined;
}

export interface CachedBundleSource extends BundleSource {
  bundleVersion: number;
}

export type BundleResponse =
  { kind: 'notModified' } | ({ kind: 'full' | 'patched' } & BundleSource);

export interface ContentApi {
  /** With `cached`, transfers only what has changed. Rejects when the server cannot be reached. */
  getBundle(cached?: CachedBundleSource): Promise<BundleResponse>;
  /** Resolves a media URL that may be relative to the backend. */
  downloadUrl(url: string): string;
}

const IDLE_TIMEOUT_MS = 15_000;
const NOT_MODIFIED = 304;

/** axios's own timeout limits the whole transfer on Android, which cuts off a slow download. */
async function getText(url: string, etag: string | undefined): Promise<AxiosResponse<string>> {
  const controller = new AbortController();
  let timer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  try {
    return await createHttpClient({ responseType: 'text', withCredentials: false }).get<string>(
      url,
      {
        headers: etag === undefined ? {} : { 'If-None-Match': etag },
        validateStatus: (status) =>
          status === 200 || (status === NOT_MODIFIED && etag !== undefined),
        signal: controller.signal,
        onDownloadProgress: () => {
          clearTimeout(timer);
          timer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
        },
      },
    );
  } finally {
    clearTimeout(timer);
  }
}

function getEtag({ headers }: AxiosResponse): string | undefined {
  return typeof headers.etag === 'string' ? headers.etag : undefined;
}

export function createContentApi(apiUrl: string): ContentApi {
  const baseUrl = apiUrl.replace(/\/+$/, '');

  async function getFullBundle(etag: string | undefined): Promise<BundleResponse> {
    const response = await getText(`${baseUrl}/bundle`, etag);
    if (response.status === NOT_MODIFIED) return { kind: 'notModified' };
    return { kind: 'full', text: response.data, etag: getEtag(response) };
  }

  async function getPatchedBundle(cached: CachedBundleSource): Promise<BundleResponse> {
    const response = await getText(`${baseUrl}/bundle/patch/${cached.bundleVersion}`, cached.etag);
    if (response.status === NOT_MODIFIED) return { kind: 'notModified' };
    const { text, expectedSha256 } = applyBundlePatch(cached.text, response.data);
    const actualSha256 = await digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
    if (actualSha256 !== expectedSha256) {
      throw new Error(`Patched bundle has SHA-256 ${actualSha256}, expected ${expectedSha256}`);
    }
    return { kind: 'patched', text, etag: getEtag(response) };
  }

  return {
    async getBundle(cached) {
      if (!cached) return getFullBundle(undefined);
      try {
        return await getPatchedBundle(cached);
      } catch (error) {
        // A second request after a timeout would only double the wait.
        if (isCancel(error)) throw error;
        return getFullBundle(cached.etag);
      }
    },

    downloadUrl: (url) => (isRelativeMediaUrl(url) ? `${baseUrl}/${url.replace(/^\//, '')}` : url),
  };
}

/** The absolute form of `url`, or undefined when it points to any host but the backend. */
export function resolveBackendUrl(contentApi: ContentApi, url: string): string | undefined {
  const absoluteUrl = contentApi.downloadUrl(url);
  return absoluteUrl.startsWith(contentApi.downloadUrl('/')) ? absoluteUrl : undefined;
}
