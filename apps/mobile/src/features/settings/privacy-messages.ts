import { createTranslationHook } from '../../i18n/messages';

export const usePrivacyText = createTranslationHook('privacy', {
  summaryTitle: { en: 'Raseef collects no personal data', ar: 'لا يجمع رصيف أي بيانات شخصية' },
  summary: {
    en: 'There is no account, no advertising and no analytics.',
    ar: 'لا حسابات ولا إعلانات ولا أدوات لتحليل الاستخدام.',
  },
  phoneTitle: { en: 'What stays on your phone', ar: 'ما يبقى على هاتفك' },
  phone: {
    en: 'Your saved trips, favourites, zone history, complaint drafts, downloads, settings and the error log. None of it is sent to us.',
    ar: 'رحلاتك المحفوظة ومحطاتك المفضلة وحسابات المناطق ومسودات الشكاوى والملفات والإعدادات وسجل الأخطاء. لا يصلنا منها شيء.',
  },
  locationTitle: { en: 'Your location', ar: 'موقعك' },
  location: {
    en: 'It is used on your phone, only when you ask for the nearest station. Raseef never stores it or sends it to us.',
    ar: 'يُستخدم على هاتفك فقط عندما تطلب أقرب محطة، ولا يحفظه التطبيق ولا يرسله إلينا.',
  },
  serverTitle: { en: 'What our server sees', ar: 'ما يصل إلى خادمنا' },
  server: {
    en: 'Anonymous requests for public content, pictures and tender files. Its logs keep neither your internet address nor your phone’s details.',
    ar: 'طلبات بلا هوية لتحميل المحتوى العام والصور وملفات المناقصات. ولا تحفظ سجلاته عنوانك على الإنترنت ولا بيانات هاتفك.',
  },
  mapsTitle: { en: 'Outside service: maps', ar: 'خدمة خارجية: الخرائط' },
  maps: {
    en: 'Nearest station shows a map from Google (Android) or Apple (iPhone), which learns the area shown. “Open in map” and “Directions” pass the stations’ positions to Google Maps.',
    ar: 'تعرض شاشة «أقرب محطة» خريطة من جوجل على أندرويد أو من آبل على آيفون، فيعرف مزوّدها المنطقة المعروضة. ويرسل زرّا «تطبيق الخرائط» و«الاتجاهات» مواقع المحطات إلى خرائط جوجل.',
  },
  portalTitle: { en: 'Outside service: the complaints portal', ar: 'خدمة خارجية: بوابة الشكاوى' },
  portal: {
    en: 'The government’s portal opens only when you continue to it. What you enter there falls under its own privacy policy.',
    ar: 'لا تُفتح بوابة الشكاوى الحكومية إلا بطلبك، وما تكتبه فيها يخضع لسياسة الخصوصية الخاصة بها.',
  },
  videoTitle: { en: 'Outside service: the video player', ar: 'خدمة خارجية: مشغّل الفيديو' },
  video: {
    en: 'Videos play from YouTube or the site that hosts them. Nothing is requested from there, or from a social channel, until you tap it.',
    ar: 'تُعرض المقاطع من يوتيوب أو من الموقع الذي يستضيفها، ولا يتصل التطبيق بها ولا بقنوات التواصل إلا عندما تضغط عليها.',
  },
});
