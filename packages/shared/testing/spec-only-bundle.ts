function createStation(id: string, name: string, lat: number, lng: number, lineIds: string[]) {
  const isInterchange = lineIds.length > 1;
  return {
    id,
    name,
    lat,
    lng,
    lineIds,
    zone: isInterchange ? 1 : 2,
    isInterchange,
    accessibility: isInterchange ? ['elevator'] : [],
  };
}

/** Two crossing lines, with every list outside the network empty. */
export function createEmptyListsBundleJson() {
  return {
    bundleVersion: 4,
    publishedAt: '2027-01-01T08:00:00Z',
    config: { transferMinutes: 5 },
    lines: [
      { id: 'l1', number: 1, name: 'Line 1', colour: '#1E63B8', stationIds: ['s1', 's2', 's3'] },
      { id: 'l2', number: 2, name: 'Line 2', colour: '#D01F2F', stationIds: ['s4', 's2', 's5'] },
    ],
    stations: [
      createStation('s1', 'North', 30.1, 31.24, ['l1']),
      createStation('s2', 'Central', 30.05, 31.24, ['l1', 'l2']),
      createStation('s3', 'South', 30, 31.24, ['l1']),
      createStation('s4', 'West', 30.05, 31.2, ['l2']),
      createStation('s5', 'East', 30.05, 31.28, ['l2']),
    ],
    segments: [
      { fromId: 's1', toId: 's2', lineId: 'l1', minutes: 2 },
      { fromId: 's2', toId: 's3', lineId: 'l1', minutes: 3 },
      { fromId: 's4', toId: 's2', lineId: 'l2', minutes: 4 },
      { fromId: 's2', toId: 's5', lineId: 'l2', minutes: 2.5 },
    ],
    landmarks: [],
    articles: [],
    fines: [],
    offices: [],
    ticketTiers: [],
    subscriptionPlans: [],
    tenders: [],
    tenants: [],
    galleryItems: [],
    channels: [],
  };
}

/** One record in each collection, with no optional field anywhere. */
export function createSpecOnlyBundleJson() {
  const date = '2027-01-01';
  return {
    ...createEmptyListsBundleJson(),
    landmarks: [
      {
        id: 'k1',
        name: 'City Museum',
        category: 'museum',
        stationId: 's2',
        lat: 30.051,
        lng: 31.24,
      },
    ],
    articles: ['info', 'safety', 'accessibility', 'project', 'press'].map((section) => ({
      id: section,
      section,
      title: `Article on ${section}`,
      body: 'Article body.',
      date,
      imageUrls: ['/missing.jpg'],
    })),
    fines: [{ id: 'f1', violation: 'Smoking', amountEGP: 250 }],
    offices: [{ id: 'o1', name: 'Main office', stationId: 's2', hours: '07:00–20:00' }],
    ticketTiers: [{ id: 't1', maxStations: 8, priceEGP: 7.5 }],
    subscriptionPlans: [{ id: 'p1', zones: 2, period: 'month', category: 'Public', priceEGP: 300 }],
    tenders: [
      {
        id: 'n1',
        reference: 'T-1/2027',
        title: 'Rail supply',
        description: 'Tender description.',
        status: 'open',
        closingDate: '2099-01-01',
        documentPriceEGP: 299,
        files: [{ id: 'd1', name: 'Terms.pdf', url: '/terms.pdf', sizeBytes: 1000 }],
      },
    ],
    tenants: [{ id: 'c1', company: 'Kiosk Co', activity: 'Newspapers', stationId: 's2' }],
    galleryItems: [{ id: 'g1', type: 'photo', url: '/missing.jpg', caption: 'A train', date }],
    channels: [{ id: 'h1', kind: 'phone', label: 'Hotline', url: 'tel:16048' }],
  };
}
