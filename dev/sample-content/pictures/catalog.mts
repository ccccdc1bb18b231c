export const PICTURES = {
  bridge: {
    caption: 'A train crosses the Nile at sunset',
    captionAr: 'قطار يعبر النيل وقت الغروب',
  },
  platform: {
    caption: 'Passengers wait beside a new train',
    captionAr: 'ركاب على الرصيف بجوار قطار جديد',
  },
  night: {
    caption: 'A late train under Ramadan lanterns',
    captionAr: 'قطار ليلي تحت فوانيس رمضان',
  },
  escalator: { caption: 'Passengers ride a new escalator', captionAr: 'ركاب على سلم كهربائي جديد' },
  tunnel: {
    caption: 'A train on a trial run in the tunnel',
    captionAr: 'قطار في رحلة تجريبية داخل النفق',
  },
  elevator: {
    caption: 'A wheelchair user at a station elevator',
    captionAr: 'راكب على كرسي متحرك أمام مصعد المحطة',
  },
  gates: { caption: 'Ticket gates in a station hall', captionAr: 'بوابات التذاكر في صالة المحطة' },
};

export type PictureName = keyof typeof PICTURES;

export const PICTURE_NAMES = Object.keys(PICTURES) as PictureName[];

export function getPictureUrl(name: PictureName): string {
  return `media/${name}.jpg`;
}
