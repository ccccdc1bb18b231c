import type { Article, GalleryItem } from '@raseef/shared';
import { formatRelativeDate } from './dates.mjs';
import { getPictureUrl, PICTURE_NAMES, PICTURES, type PictureName } from './pictures/catalog.mjs';

type ArticleImages = Pick<Article, 'imageUrls' | 'imageDescriptions' | 'imageDescriptionsAr'>;

const STARTER_ARTICLE_PICTURES: Record<string, PictureName> = {
  'choosing-a-ticket': 'gates',
  'changing-lines': 'tunnel',
  'first-and-last-trains': 'night',
  'on-the-platform': 'platform',
  'on-the-train': 'bridge',
  'on-escalators': 'escalator',
  'wheelchairs-and-elevators': 'elevator',
  'accessible-tickets': 'gates',
  'light-and-audio-alarms': 'platform',
};

function createImages(...names: PictureName[]): ArticleImages {
  return {
    imageUrls: names.map(getPictureUrl),
    imageDescriptions: names.map((name) => PICTURES[name].caption),
    imageDescriptionsAr: names.map((name) => PICTURES[name].captionAr),
  };
}

export function illustrateArticle(article: Article): Article {
  const name = STARTER_ARTICLE_PICTURES[article.id];
  return name ? { ...article, ...createImages(name) } : article;
}

export function createNewsArticles(now: Date): Article[] {
  const tunnelUrl = getPictureUrl('tunnel');
  return [
    {
      id: 'new-trains',
      section: 'project',
      title: 'New air-conditioned trains enter service',
      titleAr: 'قطارات مكيفة جديدة تدخل الخدمة',
      body: `Four new trains have finished their trials and now carry passengers on Line 1.\n\n## What is new\n\n- Open gangways between the cars\n- Screens that show the next station\n- Wheelchair spaces and reserved seats\n\n![${PICTURES.tunnel.caption}](${tunnelUrl})\n\nTwo more arrive each month. See the [delivery schedule](https://example.org/new-trains).`,
      bodyAr: `أنهت أربعة قطارات جديدة تجارب التشغيل وبدأت نقل الركاب على الخط الأول.\n\n## ما الجديد\n\n- ممرات مفتوحة بين العربات\n- شاشات تعرض المحطة التالية\n- أماكن للكراسي المتحركة ومقاعد مخصصة\n\n![${PICTURES.tunnel.captionAr}](${tunnelUrl})\n\nويصل قطاران آخران كل شهر. اطّلع على [جدول التوريد](https://example.org/new-trains).`,
      date: formatRelativeDate(now, -2),
      ...createImages('platform', 'bridge'),
    },
    {
      id: 'new-escalators',
      section: 'project',
      title: 'Six new escalators at Al-Shohadaa',
      titleAr: 'ستة سلالم كهربائية جديدة في محطة الشهداء',
      body: 'The escalators between Lines 1 and 2 have been replaced. The work was done at night, so the station stayed open.\n\nThe new escalators slow down when nobody is on them, which saves energy.',
      bodyAr:
        'اكتمل استبدال السلالم الكهربائية بين الخطين الأول والثاني. وجرت الأعمال ليلًا فلم تُغلق المحطة.\n\nتبطئ السلالم الجديدة حركتها عند خلوّها من الركاب لتوفير الطاقة.',
      date: formatRelativeDate(now, -11),
      ...createImages('escalator'),
    },
    {
      id: 'maadi-elevators',
      section: 'project',
      title: 'Maadi is now step-free',
      titleAr: 'محطة المعادي أصبحت بلا سلالم',
      body: 'Two elevators now link the street with both platforms. They have raised buttons and spoken announcements, and tactile paving leads to their doors.',
      bodyAr:
        'يربط مصعدان جديدان الشارع بالرصيفين. وفيهما أزرار بارزة وتنبيهات صوتية، ويقود إليهما مسار أرضي للمكفوفين.',
      date: formatRelativeDate(now, -26),
      ...createImages('elevator'),
    },
    {
      id: 'ramadan-hours',
      section: 'press',
      title: 'Trains will run later in Ramadan',
      titleAr: 'مد ساعات التشغيل في رمضان',
      body: 'Throughout Ramadan, the last train will leave each terminus at **01:00**. The first trains keep their usual times.',
      bodyAr:
        'يتحرك آخر قطار من نهاية كل خط في الساعة **01:00** طوال شهر رمضان، ولا تغيير في مواعيد أول قطار.',
      date: formatRelativeDate(now, -1),
      ...createImages('night'),
    },
    {
      id: 'gates-contract',
      section: 'press',
      title: 'Contract signed for 120 ticket gates',
      titleAr: 'توقيع عقد لتوريد 120 بوابة تذاكر',
      body: 'Installation starts at the busiest stations. Every entrance will have a wide gate for wheelchairs, prams and luggage.',
      bodyAr:
        'يبدأ التركيب في المحطات الأكثر ازدحامًا، وسيكون عند كل مدخل بوابة عريضة للكراسي المتحركة وعربات الأطفال والحقائب.',
      date: formatRelativeDate(now, -18),
      ...createImages('gates'),
    },
  ];
}

export function createGalleryItems(now: Date): GalleryItem[] {
  const photos = PICTURE_NAMES.map((name, index): GalleryItem => ({
    id: name,
    type: 'photo',
    url: getPictureUrl(name),
    caption: PICTURES[name].caption,
    captionAr: PICTURES[name].captionAr,
    date: formatRelativeDate(now, -3 - index * 5),
  }));
  return [
    ...photos,
    {
      id: 'new-train-tour',
      type: 'video',
      url: 'https://video.example.org/metro/new-train-tour',
      caption: 'A tour of the new trains',
      captionAr: 'جولة داخل القطارات الجديدة',
      date: formatRelativeDate(now, -4),
    },
  ];
}
