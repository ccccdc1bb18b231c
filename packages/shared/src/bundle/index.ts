export {
  COLLECTION_NAMES,
  applyBundleDefaults,
  bundleFields,
  collectionFields,
  type Bundle,
  type CollectionName,
  type CollectionRecord,
} from './bundle';
export { getBundleIndex, getLine, getStation, memoizeByBundle } from './bundle-index';
export type * from './editorial-records';
export {
  ARTICLE_SECTIONS,
  FEATURE_TYPES,
  NOTICE_KINDS,
  PLAN_PERIODS,
  TENDER_STATUSES,
  type ArticleSection,
  type ChannelAudience,
  type ChannelKind,
  type FeatureType,
  type GuideTopic,
  type LabelSide,
  type NoticeKind,
  type PlanPeriod,
  type TenantKind,
  type TenderStatus,
} from './enums';
export { field, type Field, type InferRecord, type RecordFields } from './fields';
export { getLinkAddress, getUrlHost, isAllowedLink, isHttpsUrl, isRelativeMediaUrl } from './links';
export { LANGUAGES, getLocalized, type Language } from './localize';
export { getAdjacentPairs, getLineRuns, getSegmentKey } from './network';
export type * from './network-records';
export { parseBundle } from './parse-bundle';
export { STANDARD_RIDER_CATEGORY } from './price-records';
export type { Fine, Office, SubscriptionPlan, TicketTier } from './price-records';
export type { Problem } from './problem';
export { getRecordKey } from './record-key';
export { isPlainRecord, matchesFields } from './validate-fields';
