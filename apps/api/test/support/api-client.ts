import { createStarterBundleJson } from '@raseef/shared/testing';

/** Calls the API as one editor. */
export function createApiClient(url, key) {
  async function request(path, init = {}) {
    const headers = { Authorization: `Bearer ${key}` };
    const response = await fetch(`${url}/publishing/${path}`, { headers, duplex: 'half', ...init });
    const isJson = response.headers.get('Content-Type').includes('json');
    const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, body };
  }
  const post = (path, body) => request(path, { method: 'POST', body });
  const publish = (change) => post('releases', JSON.stringify(change));
  const getBundle = async () => (await fetch(`${url}/bundle`)).json();

  return {
    request,
    post,
    publish,
    getBundle,
    publishStarter: (overrides = {}) =>
      publish({ kind: 'bundle', bundle: createStarterBundleJson(overrides) }),
    async putRecord(collection, record, baseVersion = undefined) {
      baseVersion ??= (await getBundle()).bundleVersion;
      return publish({ kind: 'record', baseVersion, collection, key: record.id, record });
    },
  };
}

/** The English lines of an error reply's details, or of a preview's warnings. */
export function formatFindings(findings) {
  return findings.map(({ location, text }) => (location ? `${location.en}: ${text.en}` : text.en));
}
