import type { Tender, TenderFile } from '@raseef/shared';
import { formatRelativeDate } from './dates.mjs';

const NOMINAL_SIZE_BYTES = 50_000;

function createFile(id: string, names: Pick<TenderFile, 'name' | 'nameAr'>): TenderFile {
  return { id, ...names, url: `media/${id}.pdf`, sizeBytes: NOMINAL_SIZE_BYTES };
}

export function createTenders(now: Date): Tender[] {
  return [
    {
      id: 'escalator-maintenance',
      reference: 'ECM-12/2027',
      title: 'Escalator maintenance on Line 2',
      titleAr: 'صيانة السلالم الكهربائية بالخط الثاني',
      description:
        'A three-year contract for the escalators at 12 underground stations. It covers:\n\n- monthly inspections\n- repairs within four hours\n- spare parts\n\nSubmit the technical and financial offers in separate envelopes.',
      descriptionAr:
        'عقد مدته ثلاث سنوات لصيانة السلالم الكهربائية في 12 محطة نفقية، ويشمل:\n\n- الفحص الشهري\n- إصلاح الأعطال خلال أربع ساعات\n- قطع الغيار\n\nيُقدَّم العرضان الفني والمالي في مظروفين منفصلين.',
      status: 'open',
      closingDate: `${formatRelativeDate(now, 12)}T12:00`,
      documentPriceEGP: 2500,
      files: [
        createFile('escalator-specification', {
          name: 'Technical specification.pdf',
          nameAr: 'المواصفات الفنية.pdf',
        }),
        createFile('escalator-terms', { name: 'كراسة الشروط.pdf' }),
      ],
    },
    {
      id: 'kiosk-auction',
      reference: 'ECM-15/2027',
      title: 'Auction of eight kiosks on Line 1',
      titleAr: 'مزايدة لتأجير ثمانية أكشاك بالخط الأول',
      description:
        'Two-year leases of kiosks from 6 to 12 square metres. You may bid for one kiosk or several.',
      descriptionAr:
        'تأجير أكشاك مساحتها من 6 إلى 12 مترًا مربعًا لمدة سنتين. يمكن التقدم لكشك واحد أو أكثر.',
      status: 'open',
      closingDate: formatRelativeDate(now, 25),
      documentPriceEGP: 299.5,
      files: [
        createFile('kiosk-terms', { name: 'Auction terms.pdf', nameAr: 'شروط المزايدة.pdf' }),
      ],
    },
    {
      // Stored as open although its deadline has passed.
      id: 'platform-lighting',
      reference: 'ECM-07/2027',
      title: 'Supply of platform lighting',
      titleAr: 'توريد كشافات إنارة للأرصفة',
      description: 'Supply of 4,000 energy-saving light fittings with a five-year warranty.',
      descriptionAr: 'توريد 4,000 كشاف موفر للطاقة بضمان خمس سنوات.',
      status: 'open',
      closingDate: `${formatRelativeDate(now, -2)}T12:00`,
      documentPriceEGP: 1200,
      files: [
        createFile('lighting-quantities', {
          name: 'Bill of quantities.pdf',
          nameAr: 'جدول الكميات.pdf',
        }),
      ],
    },
    {
      id: 'station-cleaning',
      reference: 'ECM-88/2026',
      title: 'Station cleaning services',
      titleAr: 'خدمات نظافة المحطات',
      description: 'Daily cleaning of the stations of Line 1. The offers are being evaluated.',
      descriptionAr: 'النظافة اليومية لمحطات الخط الأول. العروض قيد التقييم.',
      status: 'closed',
      closingDate: formatRelativeDate(now, -20),
      documentPriceEGP: 1800,
      files: [],
    },
    {
      id: 'ticket-gates',
      reference: 'ECM-61/2026',
      title: 'Renewal of ticket gates',
      titleAr: 'تجديد بوابات التذاكر',
      description: 'Supply and installation of 120 gates, with a wide gate at every entrance.',
      descriptionAr: 'توريد وتركيب 120 بوابة، منها بوابة عريضة عند كل مدخل.',
      status: 'awarded',
      closingDate: formatRelativeDate(now, -75),
      documentPriceEGP: 5000,
      files: [createFile('gates-award', { name: 'Award notice.pdf', nameAr: 'إخطار الترسية.pdf' })],
    },
  ];
}
