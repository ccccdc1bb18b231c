import { createTranslationHook } from './messages';

/** The name of each section, as its tile, its tab and its screen title show it. */
export const useSectionText = createTranslationHook('sections', {
  home: { en: 'Home', ar: 'الرئيسية' },
  trip: { en: 'My trip', ar: 'رحلتي' },
  map: { en: 'Map', ar: 'الخريطة' },
  settings: { en: 'Settings', ar: 'الإعدادات' },
  nearest: { en: 'Nearest station', ar: 'أقرب محطة' },
  landmarks: { en: 'Landmarks', ar: 'المعالم' },
  info: { en: 'Info', ar: 'معلومات تهمك' },
  fines: { en: 'Fines', ar: 'الغرامات' },
  accessibility: { en: 'Accessibility', ar: 'ذوو الهمم' },
  safety: { en: 'Safety', ar: 'السلامة' },
  subscriptions: { en: 'Subscriptions', ar: 'الاشتراكات' },
  zones: { en: 'Zones', ar: 'المناطق' },
  projects: { en: 'Projects', ar: 'المشروعات' },
  tenders: { en: 'Tenders', ar: 'المناقصات' },
  commercial: { en: 'Commercial', ar: 'المحال التجارية' },
  advertising: { en: 'Advertising', ar: 'الإعلانات' },
  media: { en: 'Media', ar: 'المركز الإعلامي' },
  contact: { en: 'Contact', ar: 'تواصل معنا' },
  complaints: { en: 'Complaints', ar: 'الشكاوى' },
});
