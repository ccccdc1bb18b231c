export const SADAT_CLOSURE = {
  id: 'sadat-closed',
  kind: 'stationClosed',
  title: 'Sadat is closed',
  titleAr: 'محطة السادات مغلقة',
  stationIds: ['sadat'],
  startsAt: '2020-01-01T08:00',
};

export const ARTICLE = {
  id: 'new-trains',
  section: 'project',
  title: 'New trains',
  body: 'They have arrived.',
  date: '2027-01-05',
  imageUrls: [],
};

export const TENDER = {
  id: 'rails',
  reference: '7/2027',
  title: 'Rails',
  description: 'Supply of rails.',
  status: 'open',
  closingDate: '2027-03-01',
  documentPriceEGP: 500,
  files: [],
};

export function createPdf(text = 'terms') {
  return Buffer.from(`%PDF-1.7\n${text}\n%%EOF\n`);
}
