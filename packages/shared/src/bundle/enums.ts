export const FEATURE_TYPES = [
  'wheelchair',
  'elevator',
  'ticketOutlet',
  'reservedSeats',
  'lightAlarm',
  'audioAlarm',
] as const;
export type FeatureType = (typeof FEATURE_TYPES)[number];

export const LABEL_SIDES = [
  'left',
  'right',
  'top',
  'bottom',
  'topLeft',
  'topRight',
  'bottomLeft',
  'bottomRight',
] as const;
export type LabelSide = (typeof LABEL_SIDES)[number];

export const ARTICLE_SECTIONS = ['info', 'safety', 'accessibility', 'project', 'press'] as const;
export type ArticleSection = (typeof ARTICLE_SECTIONS)[number];

export const PLAN_PERIODS = ['month', 'quarter'] as const;
export type PlanPeriod = (typeof PLAN_PERIODS)[number];

export const TENDER_STATUSES = ['open', 'closed', 'awarded'] as const;
export type TenderStatus = (typeof TENDER_STATUSES)[number];

export const TENANT_KINDS = ['commercial', 'advertising'] as const;
export type TenantKind = (typeof TENANT_KINDS)[number];

export const GALLERY_ITEM_TYPES = ['photo', 'video'] as const;

export const CHANNEL_KINDS = [
  'video',
  'social',
  'messaging',
  'complaints',
  'phone',
  'email',
] as const;
export type ChannelKind = (typeof CHANNEL_KINDS)[number];

export const CHANNEL_AUDIENCES = ['passengers', 'marketing', 'press', 'complaints'] as const;
export type ChannelAudience = (typeof CHANNEL_AUDIENCES)[number];

export const GUIDE_TOPICS = ['smartCard', 'wallet', 'commercial', 'advertising'] as const;
export type GuideTopic = (typeof GUIDE_TOPICS)[number];

export const NOTICE_KINDS = [
  'info',
  'delay',
  'stationClosed',
  'sectionClosed',
  'elevatorOut',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];
