import {
  ARTICLE_SECTIONS,
  CHANNEL_AUDIENCES,
  CHANNEL_KINDS,
  FEATURE_TYPES,
  GALLERY_ITEM_TYPES,
  GUIDE_TOPICS,
  TENANT_KINDS,
  TENDER_STATUSES,
} from './enums';
import { defineBilingual, field, type InferRecord } from './fields';

const optionalTextList = field.optional(field.list(field.text));

export const articleFields = {
  id: field.id,
  section: field.enum(ARTICLE_SECTIONS),
  ...defineBilingual('title', field.text),
  ...defineBilingual('body', field.markdown),
  date: field.dateTime,
  imageUrls: field.list(field.mediaUrl),
  /** Indexed like `imageUrls`. */
  ...defineBilingual('imageDescriptions', optionalTextList),
  features: field.optional(field.list(field.enum(FEATURE_TYPES))),
  ...defineBilingual('dos', optionalTextList),
  ...defineBilingual('donts', optionalTextList),
};
export type Article = InferRecord<typeof articleFields>;

export const guideFields = {
  id: field.id,
  topic: field.enum(GUIDE_TOPICS),
  ...defineBilingual('title', field.text),
  ...defineBilingual('steps', optionalTextList),
  ...defineBilingual('body', field.optional(field.markdown)),
};

const tenderFileFields = {
  id: field.id,
  ...defineBilingual('name', field.text),
  url: field.mediaUrl,
  sizeBytes: field.integer({ min: 0, max: Number.MAX_SAFE_INTEGER }),
};
export type TenderFile = InferRecord<typeof tenderFileFields>;

export const tenderFields = {
  id: field.id,
  reference: field.text,
  ...defineBilingual('title', field.text),
  ...defineBilingual('description', field.markdown),
  status: field.enum(TENDER_STATUSES),
  closingDate: field.dateTime,
  documentPriceEGP: field.money,
  files: field.list(field.record(tenderFileFields)),
};
export type Tender = InferRecord<typeof tenderFields>;

export const tenantFields = {
  id: field.id,
  ...defineBilingual('company', field.text),
  ...defineBilingual('activity', field.text),
  stationId: field.reference('stations'),
  /** Absent means that the tenant is listed under both kinds. */
  kind: field.optional(field.enum(TENANT_KINDS)),
};
export type Tenant = InferRecord<typeof tenantFields>;

export const galleryItemFields = {
  id: field.id,
  type: field.enum(GALLERY_ITEM_TYPES),
  url: field.mediaUrl,
  ...defineBilingual('caption', field.text),
  date: field.dateTime,
};
export type GalleryItem = InferRecord<typeof galleryItemFields>;

export const channelFields = {
  id: field.id,
  kind: field.enum(CHANNEL_KINDS),
  ...defineBilingual('label', field.text),
  url: field.link,
  /** Absent means `passengers`. */
  audience: field.optional(field.enum(CHANNEL_AUDIENCES)),
};
export type Channel = InferRecord<typeof channelFields>;
