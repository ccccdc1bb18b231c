import { isPlainRecord, type Bundle, type Language } from '@raseef/shared';
import {
  assertWithinLimit,
  PUBLISHING_ERROR_TEXTS,
  PublishingError,
  type ContentChange,
  type Finding,
  type HistoryPage,
  type MediaRole,
  type Preview,
  type PublishingErrorCode,
  type ReviewedChange,
  type StoredMedia,
} from '@raseef/shared/publishing';
import axios, { type AxiosError } from 'axios';
import { synchronizeClock } from './server-clock';
import { readSession, type Session } from './session';

const UPLOAD_OPTIONS = { timeout: 0, headers: { 'Content-Type': 'application/octet-stream' } };

const client = axios.create({ baseURL: '/publishing', timeout: 60_000 });

client.interceptors.request.use((request) => {
  request.headers.Authorization ??= `Bearer ${readSession()?.key}`;
  return request;
});

client.interceptors.response.use((response) => {
  synchronizeClock(String(response.headers.date));
  return response;
});

client.interceptors.response.use(undefined, (error: AxiosError) => {
  const body = error.response?.data;
  if (!isPlainRecord(body) || !(String(body.code) in PUBLISHING_ERROR_TEXTS)) throw error;
  throw new PublishingError(body.code as PublishingErrorCode, body.details as Finding[]);
});

export async function createSession(key: string): Promise<Session> {
  // A header cannot carry other characters, such as those typed on an Arabic keyboard layout.
  if (!/^[!-~]+$/.test(key)) throw new PublishingError('invalidKey');
  const headers = { Authorization: `Bearer ${key}` };
  const { data } = await client.get<{ name: string }>('/publisher', { headers });
  return { key, publisherName: data.name };
}

export async function fetchContent(): Promise<Bundle> {
  return (await client.get<Bundle>('/content')).data;
}

export async function fetchHistory(before: number | undefined): Promise<HistoryPage> {
  return (await client.get<HistoryPage>('/releases', { params: { before } })).data;
}

export async function reviewChange(change: ContentChange): Promise<ReviewedChange> {
  return { change, preview: (await client.post<Preview>('/preview', change)).data };
}

export async function publishChange(change: ContentChange): Promise<void> {
  await client.post('/releases', change);
}

export async function reviewTablesFile(file: File): Promise<ReviewedChange> {
  assertWithinLimit('workbook', file.size);
  const options = { ...UPLOAD_OPTIONS, params: { fileName: file.name } };
  return (await client.post<ReviewedChange>('/tables', file, options)).data;
}

export async function fetchWorkbook(language: Language): Promise<File> {
  const response = await client.get<Blob>('/tables', {
    params: { language },
    responseType: 'blob',
  });
  const [, fileName = ''] = String(response.headers['content-disposition']).split('"');
  return new File([response.data], fileName);
}

export async function uploadMedia(
  file: File,
  role: MediaRole,
  signal: AbortSignal | undefined,
  onProgress: (fraction: number) => void,
): Promise<StoredMedia> {
  assertWithinLimit(role, file.size);
  const response = await client.post<StoredMedia>('/media', file, {
    ...UPLOAD_OPTIONS,
    params: { role },
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return response.data;
}
