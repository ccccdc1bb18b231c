import type { Bundle } from '@raseef/shared';
import { createStarterBundleJson } from '@raseef/shared/testing';
import { addAccessibility } from './accessibility.mjs';
import { createChannels, createTenants } from './business.mjs';
import { createGalleryItems, createNewsArticles, illustrateArticle } from './news.mjs';
import { createNotices, createRamadanHours } from './service.mjs';
import { createTenders } from './tenders.mjs';

type SampleCollections = Omit<Bundle, 'bundleVersion' | 'publishedAt'>;

/** The starter content plus invented samples dated relative to `now`. File sizes are nominal. */
export function createSampleCollections(now: Date): SampleCollections {
  const { bundleVersion, publishedAt, ...starter } = createStarterBundleJson() as Bundle;
  return {
    ...starter,
    stations: starter.stations.map(addAccessibility),
    articles: [...createNewsArticles(now), ...starter.articles.map(illustrateArticle)],
    galleryItems: createGalleryItems(now),
    channels: [...starter.channels, ...createChannels()],
    tenants: createTenants(),
    tenders: createTenders(now),
    notices: createNotices(now),
    serviceHours: [...starter.serviceHours, ...createRamadanHours(starter.serviceHours, now)],
  };
}
