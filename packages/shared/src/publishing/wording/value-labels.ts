import type {
  ArticleSection,
  ChannelAudience,
  ChannelKind,
  FeatureType,
  GalleryItem,
  GuideTopic,
  LabelSide,
  Language,
  NoticeKind,
  PlanPeriod,
  TenderStatus,
} from '../../bundle';
import type { LocalizedText } from './localized-text';

type EnumValue =
  | ArticleSection
  | ChannelAudience
  | ChannelKind
  | FeatureType
  | GalleryItem['type']
  | GuideTopic
  | LabelSide
  | NoticeKind
  | PlanPeriod
  | TenderStatus;

const VALUE_LABELS: Record<EnumValue, LocalizedText> = {
  info: { en: 'Information', ar: 'معلومات' },
  safety: { en: 'Safety', ar: 'السلامة' },
  accessibility: { en: 'Accessibility', ar: 'الإتاحة' },
  project: { en: 'Projects', ar: 'المشروعات' },
  press: { en: 'Press', ar: 'الصحافة' },
  passengers: { en: 'Passengers', ar: 'الركاب' },
  marketing: { en: 'Marketing', ar: 'التسويق' },
  complaints: { en: 'Complaints', ar: 'الشكاوى' },
  photo: { en: 'Photo', ar: 'صورة' },
  video: { en: 'Video', ar: 'فيديو' },
  social: { en: 'Social media', ar: 'تواصل اجتماعي' },
  messaging: { en: 'Messaging', ar: 'مراسلة' },
  phone: { en: 'Phone', ar: 'هاتف' },
  email: { en: 'Email', ar: 'بريد إلكتروني' },
  wheelchair: { en: 'Wheelchair', ar: 'كرسي متحرك' },
  elevator: { en: 'Elevator', ar: 'مصعد' },
  ticketOutlet: { en: 'Ticket outlet', ar: 'منفذ تذاكر' },
  reservedSeats: { en: 'Reserved seats', ar: 'مقاعد مخصصة' },
  lightAlarm: { en: 'Light alarm', ar: 'إنذار ضوئي' },
  audioAlarm: { en: 'Audio alarm', ar: 'إنذار صوتي' },
  smartCard: { en: 'Smart card', ar: 'الكارت الذكي' },
  wallet: { en: 'Wallet', ar: 'المحفظة' },
  commercial: { en: 'Commercial spaces', ar: 'المساحات التجارية' },
  advertising: { en: 'Advertising', ar: 'الإعلانات' },
  left: { en: 'Left', ar: 'يسار' },
  right: { en: 'Right', ar: 'يمين' },
  top: { en: 'Top', ar: 'أعلى' },
  bottom: { en: 'Bottom', ar: 'أسفل' },
  topLeft: { en: 'Top left', ar: 'أعلى اليسار' },
  topRight: { en: 'Top right', ar: 'أعلى اليمين' },
  bottomLeft: { en: 'Bottom left', ar: 'أسفل اليسار' },
  bottomRight: { en: 'Bottom right', ar: 'أسفل اليمين' },
  delay: { en: 'Delay', ar: 'تأخير' },
  stationClosed: { en: 'Station closed', ar: 'محطة مغلقة' },
  sectionClosed: { en: 'Section closed', ar: 'توقف جزء من خط' },
  elevatorOut: { en: 'Elevator out', ar: 'مصعد معطّل' },
  month: { en: 'Monthly', ar: 'شهري' },
  quarter: { en: 'Quarterly', ar: 'ربع سنوي' },
  open: { en: 'Open', ar: 'مفتوحة' },
  closed: { en: 'Closed', ar: 'مغلقة' },
  awarded: { en: 'Awarded', ar: 'تمت الترسية' },
};

/** The label of one of an enum field's declared values. */
export function getValueLabel(value: string, language: Language): string {
  return VALUE_LABELS[value as EnumValue][language];
}
