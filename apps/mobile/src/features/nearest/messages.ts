import { createTranslationHook } from '../../i18n/messages';

export const useNearestText = createTranslationHook('nearest', {
  asking: {
    en: 'Allow location to find stations near you',
    ar: 'اسمح بتحديد موقعك لنعرض المحطات القريبة',
  },
  askingHint: {
    en: 'Your position is used on this phone only. It is never stored or sent to us.',
    ar: 'يُستخدم موقعك على هاتفك فقط، ولا يُحفظ ولا يُرسل إلينا.',
  },
  denied: { en: 'Location permission is off', ar: 'إذن الموقع غير مفعّل' },
  deniedHint: {
    en: 'Allow it for Raseef in your phone’s settings, or search for a station.',
    ar: 'فعّله لتطبيق رصيف من إعدادات الهاتف، أو ابحث عن المحطة باسمها.',
  },
  servicesOff: { en: 'Location is turned off', ar: 'خدمة تحديد الموقع متوقفة' },
  servicesOffHint: {
    en: 'Turn it on and try again, or search for a station.',
    ar: 'شغّلها ثم حاول مرة أخرى، أو ابحث عن المحطة باسمها.',
  },
  noFix: { en: 'We could not find your location', ar: 'تعذّر تحديد موقعك' },
  noFixHint: {
    en: 'There is no signal underground. Try again outdoors, or search for a station.',
    ar: 'الإشارة لا تصل تحت الأرض. حاول في مكان مفتوح، أو ابحث عن المحطة باسمها.',
  },
  allow: { en: 'Allow location', ar: 'السماح بتحديد الموقع' },
  openSettings: { en: 'Open settings', ar: 'فتح الإعدادات' },
  settingsFailed: {
    en: 'Could not open settings. Open them yourself and allow location.',
    ar: 'تعذّر فتح الإعدادات. افتحها بنفسك واسمح بتحديد الموقع.',
  },
  approximate: { en: 'Your location is approximate', ar: 'موقعك تقريبي' },
  approximateHint: {
    en: 'It may be kilometres off. Turn on precise location for an exact list.',
    ar: 'قد يبعد عن مكانك كيلومترات. فعّل الموقع الدقيق لتحصل على نتائج أدق.',
  },
  far: { en: 'You are far from the Cairo Metro', ar: 'أنت بعيد عن مترو القاهرة' },
  farHint: {
    en: 'The closest station is {{distance}} away.',
    ar: 'أقرب محطة على بعد {{distance}}.',
  },
  you: { en: 'Your position', ar: 'موقعك' },
  locateAgain: { en: 'Update my location', ar: 'تحديث موقعي' },
  stepFreeOnly: { en: 'Step-free only', ar: 'بدون سلالم فقط' },
  straightLine: { en: 'Straight-line distances', ar: 'المسافات في خط مستقيم' },
  noStepFree: { en: 'No station is confirmed step-free', ar: 'لا توجد محطة مؤكد خلوّها من السلالم' },
  startFrom: { en: 'Start a trip from {{station}}', ar: 'ابدأ رحلة من {{station}}' },
});
