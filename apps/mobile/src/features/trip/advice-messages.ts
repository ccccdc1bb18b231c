import { createTranslationHook } from '../../i18n/messages';

export const useAdviceText = createTranslationHook('tripAdvice', {
  rerouted: { en: 'Route changed by a closure', ar: 'تغيّر المسار بسبب إغلاق' },
  reroutedChange: { en: 'Change at {{stations}} instead.', ar: 'التبديل الآن في {{stations}}.' },
  durationComparison: {
    en: 'It takes {{duration}}; usually {{usualDuration}}.',
    ar: 'مدة الرحلة {{duration}}، والمعتاد {{usualDuration}}.',
  },
  unknownStation: { en: 'Station not found', ar: 'المحطة غير موجودة' },
  unknownStationHint: {
    en: 'One of these stations is not in the network. Choose another.',
    ar: 'إحدى المحطتين ليست ضمن الشبكة. اختر محطة أخرى.',
  },
  stationClosed: { en: 'A station on this trip is closed', ar: 'إحدى محطتي رحلتك مغلقة' },
  stationClosedHint: {
    en: 'You cannot board or leave there for now.',
    ar: 'لا يمكن الركوب منها أو النزول فيها حاليًا.',
  },
  disrupted: { en: 'No route during this closure', ar: 'لا يوجد مسار خلال هذا الإغلاق' },
  disruptedHint: {
    en: 'The closure cuts every metro route between these stations.',
    ar: 'يقطع الإغلاق كل مسارات المترو بين المحطتين.',
  },
  disconnected: { en: 'No route', ar: 'لا يوجد مسار' },
  disconnectedHint: {
    en: 'No line connects these stations.',
    ar: 'لا تربط خطوط المترو بين هاتين المحطتين.',
  },
  startInstead: { en: 'Start nearby instead', ar: 'اركب من محطة قريبة' },
  endInstead: { en: 'Get off nearby instead', ar: 'انزل في محطة قريبة' },
  startStepFree: { en: 'Nearest step-free starts', ar: 'أقرب محطات ركوب بدون سلالم' },
  endStepFree: { en: 'Nearest step-free destinations', ar: 'أقرب محطات نزول بدون سلالم' },

  stepFreeRoute: { en: 'Step-free route', ar: 'مسار بدون سلالم' },
  stepFreeDetour: { en: 'Step-free route, by another way', ar: 'مسار بديل بدون سلالم' },
  notStepFree: { en: 'Not confirmed step-free', ar: 'لا نضمن خلوّه من السلالم' },
  noStepFreeRoute: { en: 'No step-free route', ar: 'لا يوجد مسار بدون سلالم' },
  ordinaryRouteShown: { en: 'The ordinary route is shown below.', ar: 'نعرض أدناه المسار العادي.' },
  hasStepsAtEntry: {
    en: '{{station}} has steps between the street and the platform.',
    ar: 'في محطة {{station}} سلالم بين الشارع والرصيف.',
  },
  hasStepsAtChange: {
    en: 'Changing at {{station}} involves steps.',
    ar: 'التبديل في محطة {{station}} يتطلب استخدام السلالم.',
  },
  notSurveyed: {
    en: 'We have no step-free information for {{station}}.',
    ar: 'لا تتوفر لدينا معلومات عن السلالم في محطة {{station}}.',
  },
  elevatorOut: {
    en: 'The elevator at {{station}} is out of service.',
    ar: 'مصعد محطة {{station}} خارج الخدمة.',
  },
  notRunning: { en: 'The metro is shut at this time', ar: 'هذا الوقت خارج مواعيد تشغيل المترو' },
  notRunningHint: {
    en: 'The first train leaves {{station}} at about {{time}}.',
    ar: 'يتحرك أول قطار من {{station}} حوالي الساعة {{time}}.',
  },
  missedConnection: {
    en: 'You would miss the last connecting train',
    ar: 'لن تلحق بآخر قطار عند التبديل',
  },
  missedConnectionHint: {
    en: 'The last train on {{line}} leaves {{station}} at about {{time}}, before you get there.',
    ar: 'يتحرك آخر قطار على {{line}} من {{station}} حوالي الساعة {{time}}، أي قبل وصولك.',
  },
});
