import type { ChapterDefinition } from '../definitions';
import { quoteAyat, quoteRow } from '../passages';
import { TAHLIL } from './recurring';

export const HAJJ_CHAPTERS: ChapterDefinition[] = [
  {
    number: 115,
    groupId: 'hajj',
    title: {
      ar: 'كيف يلبي المحرم في الحج أو العمرة',
      en: 'The talbiyah of Hajj and Umrah',
      ru: 'Тальбия в хадже и умре',
      tr: 'Hac ve umrede telbiye',
      ur: 'حج اور عمرے کا تلبیہ',
    },
    keywords: {
      ar: 'التلبية إحرام',
      en: 'ihram',
      ru: 'умра ихрам',
      tr: 'ihram',
      ur: 'عمرہ احرام',
    },
    entries: [
      {
        number: 233,
        citations: ['bukhari 1549', 'muslim 1184'],
        parts: [
          {
            text: [quoteRow(114, 0)],
            meaning: {
              en: 'Here I am at Your call, O Allah, here I am. Here I am at Your call; You have no partner; here I am. Praise and blessing are Yours, and so is the dominion. You have no partner.',
              ru: 'Вот я пред Тобой по Твоему зову, о Аллах, вот я. Вот я пред Тобой — нет у Тебя сотоварища — вот я. Тебе принадлежат хвала, блага и власть. Нет у Тебя сотоварища.',
              tr: 'Buyur Allah’ım, emrindeyim. Buyur; ortağın yoktur, emrindeyim. Hamd de nimet de hükümranlık da senindir. Ortağın yoktur.',
              ur: 'میں حاضر ہوں اے اللہ، میں حاضر ہوں۔ میں حاضر ہوں، تیرا کوئی شریک نہیں، میں حاضر ہوں۔ بے شک تعریف اور نعمت تیری ہے اور بادشاہی بھی۔ تیرا کوئی شریک نہیں۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 116,
    groupId: 'hajj',
    title: {
      ar: 'التكبير إذا أتى الركن الأسود',
      en: 'At the Black Stone',
      ru: 'У Чёрного камня',
      tr: 'Hacerülesved’e gelince',
      ur: 'حجرِ اسود کے پاس',
    },
    keywords: {
      ar: 'طواف الحجر',
      en: 'tawaf',
      ru: 'таваф',
      tr: 'tavaf',
      ur: 'طواف',
    },
    entries: [
      {
        number: 234,
        citations: ['bukhari 1613'],
        narration: {
          text: [quoteRow(115, 0)],
          meaning: {
            en: 'The Prophet ﷺ circled the Ka‘bah on a camel. Each time he came to the corner of the Black Stone, he pointed to it with something he had and said “Allahu akbar”.',
            ru: 'Пророк ﷺ обходил Каабу на верблюде. Каждый раз, поравнявшись с углом Чёрного камня, он указывал на него тем, что держал, и говорил: «Аллаху акбар».',
            tr: 'Peygamber ﷺ Kâbe’yi deve üstünde tavaf etti. Hacerülesved köşesine her varışında yanındaki bir şeyle onu işaret edip tekbir getirdi.',
            ur: 'نبی ﷺ نے اونٹ پر بیت اللہ کا طواف کیا۔ جب بھی حجرِ اسود کے پاس آتے، اپنے پاس موجود چیز سے اس کی طرف اشارہ کرتے اور اللہ اکبر کہتے۔',
          },
        },
      },
    ],
  },
  {
    number: 117,
    groupId: 'hajj',
    title: {
      ar: 'الدعاء بين الركن اليماني والحجر الأسود',
      en: 'Between the Yemeni Corner and the Black Stone',
      ru: 'Между Йеменским углом и Чёрным камнем',
      tr: 'Rükn-i Yemânî ile Hacerülesved arasında',
      ur: 'رکنِ یمانی اور حجرِ اسود کے درمیان',
    },
    keywords: {
      ar: 'طواف',
      en: 'tawaf',
      ru: 'таваф',
      tr: 'tavaf',
      ur: 'طواف',
    },
    entries: [
      {
        number: 235,
        citations: ['abuDawud 2/179', 'ahmad 15398'],
        parts: [
          {
            title: {
              ar: 'خير الدنيا والآخرة',
              en: 'Rabbana atina',
              ru: 'Раббана атина',
              tr: 'Rabbenâ âtinâ',
              ur: 'دنیا اور آخرت کی بھلائی',
            },
            text: [quoteAyat(2, 201, 201, [4, 14])],
            meaning: {
              en: 'Our Lord, give us good in this world and good in the next, and shield us from the torment of the Fire.',
              ru: 'Наш Господь, дай нам добро в этой жизни и добро в вечной и убереги нас от наказания в Огне.',
              tr: 'Rabbimiz! Bize bu dünyada iyilik, âhirette de iyilik ihsan et; bizi ateşin azabından koru.',
              ur: 'اے ہمارے رب! ہمیں دنیا میں بھلائی دے اور آخرت میں بھی بھلائی دے، اور ہمیں آگ کے عذاب سے بچا۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 118,
    groupId: 'hajj',
    title: {
      ar: 'دعاء الوقوف على الصفا والمروة',
      en: 'On Safa and Marwah',
      ru: 'На холмах Сафа и Марва',
      tr: 'Safâ ve Merve’de',
      ur: 'صفا اور مروہ پر',
    },
    keywords: {
      ar: 'السعي',
      en: 'sai',
      ru: 'саъй',
      tr: 'say',
      ur: 'سعی',
    },
    entries: [
      {
        number: 236,
        citations: ['muslim 1218'],
        parts: [
          {
            title: {
              ar: 'عند الدنو من الصفا',
              en: 'Approaching Safa',
              ru: 'Приближаясь к Сафе',
              tr: 'Safâ’ya yaklaşırken',
              ur: 'صفا کے قریب پہنچ کر',
            },
            text: [quoteAyat(2, 158, 158, [1, 6])],
            meaning: {
              en: 'Safa and Marwah are among the sacred symbols of Allah.',
              ru: 'Сафа и Марва — из обрядовых знамений Аллаха.',
              tr: 'Safâ ve Merve, Allah’ın belirlediği nişanelerdendir.',
              ur: 'بے شک صفا اور مروہ اللہ کی نشانیوں میں سے ہیں۔',
            },
            instruction: {
              ar: [quoteRow(117, 0, [1, 10])],
              en: 'As the Prophet ﷺ drew near to Safa, he recited:',
              ru: 'Приблизившись к Сафе, Пророк ﷺ прочитал:',
              tr: 'Peygamber ﷺ Safâ’ya yaklaşınca şunu okudu:',
              ur: 'نبی ﷺ صفا کے قریب پہنچے تو پڑھا:',
            },
          },
          {
            title: [1, 5],
            text: [quoteRow(117, 0, [17, 21])],
            meaning: {
              en: 'I start with what Allah named first.',
              ru: 'Начинаю с того же, с чего начал Аллах.',
              tr: 'Allah’ın önce andığından başlıyorum.',
              ur: 'میں اسی سے شروع کرتا ہوں جس سے اللہ نے شروع کیا۔',
            },
          },
          {
            text: [quoteRow(117, 0, [35, 63])],
            count: 3,
            meaning: {
              en: 'There is no god but Allah alone, who has no partner. His is the dominion and His is the praise, and He has power over everything. There is no god but Allah alone. He carried out His promise, gave His servant victory and alone routed the allied forces.',
              ru: 'Нет божества, кроме Аллаха, Единственного, не имеющего сотоварища. Власть — Его, и хвала — Ему, и Он властен над всякой вещью. Нет божества, кроме Аллаха, Единственного. Он исполнил обещанное, даровал победу Своему рабу и один разбил союзные полчища.',
              tr: 'Allah’tan başka ilâh yoktur; O birdir, ortağı yoktur. Hükümranlık O’nun, hamd O’nundur. O her şeye kadirdir. Allah’tan başka ilâh yoktur; O birdir. Sözünü gerçekleştirdi, kuluna zafer verdi ve birleşen orduları tek başına dağıttı.',
              ur: 'اللہ کے سوا کوئی معبود نہیں، وہ اکیلا ہے، اس کا کوئی شریک نہیں۔ اسی کی بادشاہی ہے اور اسی کے لیے تعریف ہے، اور وہ ہر چیز پر قادر ہے۔ اللہ کے سوا کوئی معبود نہیں، وہ اکیلا ہے۔ اس نے اپنا وعدہ پورا کیا، اپنے بندے کی مدد کی اور اکیلے ہی لشکروں کو شکست دی۔',
            },
            instruction: {
              ar: 'فبدأ بالصفا فرقي عليه حتى رأى البيت، فاستقبل القبلة، فوحّد الله وكبّره، وقال هذا الذكر، ثم دعا بين ذلك، قال مثل هذا ثلاث مرات… الحديث، وفيه: ففعل على المروة كما فعل على الصفا.',
              en: 'The Prophet ﷺ climbed Safa first, until he could see the Ka‘bah. He faced the Qibla, declared Allah’s oneness and greatness, and said this three times, supplicating in between. He did on Marwah as he had done on Safa.',
              ru: 'Пророк ﷺ сначала поднялся на Сафу, пока не увидел Каабу. Он повернулся к кибле, провозгласил единственность и величие Аллаха и трижды произнёс это, обращаясь в промежутках с мольбой. На Марве он сделал то же, что на Сафе.',
              tr: 'Peygamber ﷺ önce Kâbe’yi görene dek Safâ’ya çıktı. Kıbleye döndü, tevhid ve tekbir getirdi, aralarda dua ederek bunu üç defa söyledi. Merve’de de Safâ’daki gibi yaptı.',
              ur: 'نبی ﷺ پہلے صفا پر چڑھے یہاں تک کہ بیت اللہ نظر آیا۔ قبلہ رخ ہو کر اللہ کی توحید اور بڑائی بیان کی، اور تین بار یہ کلمات کہے اور درمیان میں دعا کی۔ مروہ پر بھی وہی کیا جو صفا پر کیا تھا۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 119,
    groupId: 'hajj',
    title: {
      ar: 'الدعاء يوم عرفة',
      en: 'On the Day of Arafah',
      ru: 'В день Арафа',
      tr: 'Arefe gününde',
      ur: 'یومِ عرفہ کی دعا',
    },
    keywords: {
      ar: 'عرفات',
      en: 'Arafat',
      ru: 'Арафат',
      tr: 'Arafat',
      ur: 'عرفات',
    },
    entries: [
      {
        number: 237,
        citations: ['tirmidhi 3585'],
        parts: [
          {
            ...TAHLIL,
            instruction: {
              ar: [quoteRow(118, 0, [1, 18])],
              en: 'The Prophet ﷺ said that the best supplication is that of the Day of Arafah, and that the best thing he and the prophets before him have said is:',
              ru: 'Пророк ﷺ сказал, что лучшая мольба — мольба в день Арафа, а лучшее из сказанного им и пророками до него:',
              tr: 'Peygamber ﷺ en hayırlı duanın arefe günü duası, kendisinin ve önceki peygamberlerin en hayırlı sözünün de şu olduğunu bildirdi:',
              ur: 'نبی ﷺ نے فرمایا کہ بہترین دعا عرفہ کے دن کی دعا ہے، اور سب سے بہتر کلمہ جو میں نے اور مجھ سے پہلے نبیوں نے کہا یہ ہے:',
            },
          },
        ],
      },
    ],
  },
  {
    number: 120,
    groupId: 'hajj',
    title: {
      ar: 'الذكر عند المشعر الحرام',
      en: 'At al-Mash‘ar al-Haram in Muzdalifah',
      ru: 'У аль-Машар аль-Харам в Муздалифе',
      tr: 'Müzdelife’de, Meş‘ar-i Harâm’da',
      ur: 'مزدلفہ میں مشعرِ حرام کے پاس',
    },
    keywords: {
      ar: 'مزدلفة',
    },
    entries: [
      {
        number: 238,
        citations: ['muslim 1218'],
        narration: {
          text: [quoteRow(119, 0)],
          meaning: {
            en: 'The Prophet ﷺ rode his camel al-Qaswa to al-Mash‘ar al-Haram. He faced the Qibla, called on Allah, and declared His greatness, that there is no god but He, and His oneness. He stayed standing until it was fully light, and set off before the sun rose.',
            ru: 'Пророк ﷺ доехал на верблюдице аль-Касве до аль-Машар аль-Харам. Повернувшись к кибле, он молил Аллаха, возвеличивал Его, повторял, что нет божества, кроме Него, и провозглашал Его единственность. Он стоял, пока совсем не рассвело, и тронулся в путь до восхода.',
            tr: 'Peygamber ﷺ devesi Kasvâ ile Meş‘ar-i Harâm’a vardı. Kıbleye döndü; Allah’a dua etti, tekbir ve tehlil getirdi, O’nun birliğini andı. Ortalık iyice ağarana dek vakfede kaldı ve güneş doğmadan yola koyuldu.',
            ur: 'نبی ﷺ اپنی اونٹنی قصواء پر سوار ہو کر مشعرِ حرام پہنچے۔ قبلہ رخ ہو کر اللہ سے دعا کی، تکبیر و تہلیل کہی اور اس کی توحید بیان کی۔ خوب روشنی ہونے تک ٹھہرے رہے، پھر سورج نکلنے سے پہلے روانہ ہو گئے۔',
          },
        },
      },
    ],
  },
  {
    number: 121,
    groupId: 'hajj',
    title: {
      ar: 'التكبير عند رمي الجمار مع كل حصاة',
      en: 'Stoning the Jamarat',
      ru: 'При бросании камешков',
      tr: 'Şeytan taşlarken',
      ur: 'جمرات کو کنکریاں مارتے وقت',
    },
    keywords: {
      ar: 'منى',
      en: 'Mina',
      ru: 'джамарат Мина',
      tr: 'cemre Mina',
      ur: 'رمی منیٰ',
    },
    entries: [
      {
        number: 239,
        citations: ['bukhari 1751', 'muslim 1218'],
        narration: {
          text: [quoteRow(120, 0)],
          meaning: {
            en: 'Say “Allahu akbar” with each pebble you throw at the three Jamarat. After the first and the second, move forward and stand facing the Qibla, supplicating with raised hands. At Jamrat al-Aqabah, throw and say “Allahu akbar” with each pebble, then leave without stopping there.',
            ru: 'Говорите «Аллаху акбар», бросая каждый камешек у трёх столбов. После первого и второго пройдите вперёд, встаньте лицом к кибле и молите Аллаха, подняв руки. У столба аль-Акаба бросайте камешки, говоря с каждым «Аллаху акбар», и уходите, не задерживаясь.',
            tr: 'Üç cemrede attığınız her taşla tekbir getirin. Birinci ve ikinci cemreden sonra ilerleyip kıbleye dönün ve ellerinizi kaldırarak dua edin. Akabe cemresinde ise her taşı tekbirle atın, orada beklemeden ayrılın.',
            ur: 'تینوں جمرات پر ہر کنکری مارتے وقت اللہ اکبر کہیں۔ پہلے اور دوسرے جمرے کے بعد آگے بڑھ کر قبلہ رخ کھڑے ہوں اور ہاتھ اٹھا کر دعا کریں۔ جمرۂ عقبہ کو ہر کنکری پر اللہ اکبر کہتے ہوئے ماریں اور وہاں رکے بغیر لوٹ جائیں۔',
          },
        },
      },
    ],
  },
];
