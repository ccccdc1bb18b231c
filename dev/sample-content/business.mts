import type { Channel, Tenant, TenantKind } from '@raseef/shared';

type Translations = [english: string, arabic: string];

function createTenant(
  kind: TenantKind,
  stationId: string,
  [company, companyAr]: Translations,
  [activity, activityAr]: Translations,
): Tenant {
  return { id: `${stationId}-${kind}`, company, companyAr, activity, activityAr, stationId, kind };
}

export function createTenants(): Tenant[] {
  return [
    createTenant(
      'commercial',
      'sadat',
      ['Platform Coffee', 'قهوة الرصيف'],
      ['Hot drinks and snacks', 'مشروبات ساخنة ووجبات خفيفة'],
    ),
    createTenant(
      'commercial',
      'attaba',
      ['Next Stop Books', 'مكتبة المحطة القادمة'],
      ['Books and stationery', 'كتب وأدوات مكتبية'],
    ),
    createTenant(
      'commercial',
      'al-shohadaa',
      ['First Train Bakery', 'مخبز أول قطار'],
      ['Bread and pastries', 'مخبوزات ومعجنات'],
    ),
    createTenant(
      'commercial',
      'cairo-university',
      ['Copy and Go', 'صوّر وامشِ'],
      ['Printing and copying', 'طباعة وتصوير مستندات'],
    ),
    createTenant(
      'commercial',
      'adly-mansour',
      ['Full Charge', 'شحن كامل'],
      ['Phone accessories', 'مستلزمات الهواتف'],
    ),
    createTenant(
      'advertising',
      'nasser',
      ['Tunnel Light Media', 'ضوء النفق للإعلان'],
      ['Digital screens', 'شاشات رقمية'],
    ),
    createTenant(
      'advertising',
      'heliopolis',
      ['Wide Wall Advertising', 'الجدار العريض للدعاية'],
      ['Platform posters', 'لوحات الأرصفة'],
    ),
    createTenant(
      'advertising',
      'giza',
      ['Moving Colour', 'ألوان متحركة'],
      ['Train wraps', 'إعلانات على القطارات'],
    ),
  ];
}

export function createChannels(): Channel[] {
  return [
    {
      id: 'video-channel',
      kind: 'video',
      label: 'Metro video channel',
      labelAr: 'قناة المترو للفيديو',
      url: 'https://video.example.org/metro',
    },
    {
      id: 'marketing-phone',
      kind: 'phone',
      audience: 'marketing',
      label: 'Call marketing',
      labelAr: 'هاتف إدارة التسويق',
      url: 'tel:+20200000001',
    },
    {
      id: 'marketing-email',
      kind: 'email',
      audience: 'marketing',
      label: 'Email marketing',
      labelAr: 'بريد إدارة التسويق',
      url: 'mailto:marketing@example.org',
    },
    {
      id: 'press-phone',
      kind: 'phone',
      audience: 'press',
      label: 'Call the press office',
      labelAr: 'هاتف المكتب الإعلامي',
      url: 'tel:+20200000002',
    },
    {
      id: 'press-email',
      kind: 'email',
      audience: 'press',
      label: 'Email the press office',
      labelAr: 'بريد المكتب الإعلامي',
      url: 'mailto:press@example.org',
    },
  ];
}
