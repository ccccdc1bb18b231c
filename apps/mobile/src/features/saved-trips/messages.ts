import { createTranslationHook } from '../../i18n/messages';

export const useSavedTripText = createTranslationHook('savedTrips', {
  title: { en: 'Saved trips', ar: 'الرحلات المحفوظة' },
  empty: { en: 'No saved trips yet', ar: 'لم تحفظ أي رحلة بعد' },
  emptyHint: {
    en: 'Plan a trip and save it to open it with one tap.',
    ar: 'اعرض رحلة واحفظها لتفتحها بعد ذلك بلمسة واحدة.',
  },
  saveTrip: { en: 'Save trip', ar: 'حفظ الرحلة' },
  saved: { en: 'Saved', ar: 'محفوظة' },
  tripSaved: { en: 'Trip saved', ar: 'تم حفظ الرحلة' },
  rename: { en: 'Rename trip', ar: 'تغيير اسم الرحلة' },
  renameNamed: { en: 'Rename {{name}}', ar: 'تغيير اسم {{name}}' },
  name: { en: 'Trip name', ar: 'اسم الرحلة' },
  nameLength: { en: 'Use 1 to {{max}} characters.', ar: 'اكتب من حرف واحد إلى {{max}} حرفًا.' },
  reorder: { en: 'Reorder', ar: 'ترتيب' },
  reorderTitle: { en: 'Reorder saved trips', ar: 'ترتيب الرحلات المحفوظة' },
  moveUp: { en: 'Move {{name}} up', ar: 'نقل {{name}} إلى أعلى' },
  moveDown: { en: 'Move {{name}} down', ar: 'نقل {{name}} إلى أسفل' },
  moved: { en: '{{name}} is now number {{position}}', ar: 'أصبح ترتيب {{name}} رقم {{position}}' },
  affected: { en: 'Affected by a notice', ar: 'متأثرة بتنبيه' },
  rerouted: { en: 'Affected: route changed', ar: 'متأثرة: تغيّر المسار' },
  noRoute: { en: 'Affected: no route now', ar: 'متأثرة: لا يوجد مسار الآن' },
});
