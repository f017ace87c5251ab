import type { Annotation, ChapterDefinition } from '../definitions';
import { quoteAyat, quoteRow } from '../passages';
import {
  AL_FALAQ,
  AL_IKHLAS,
  AN_NAS,
  AYAT_AL_KURSI,
  BENEFICIAL_KNOWLEDGE,
  ISTIADHAH,
  PERFECT_WORDS,
  SAID_AFTER_FAJR,
  TAHLIL,
  TASBIH_WITH_PRAISE,
  TAUGHT_TO_ABU_BAKR,
} from './recurring';

const THREE_SURAHS_VIRTUE: Annotation = {
  ar: 'من قرأ السور الثلاث ثلاث مرات حين يصبح وحين يمسي كفته من كل شيء.',
  en: 'These three surahs, recited three times in the morning and evening, suffice you against everything.',
  ru: 'Эти три суры, прочитанные трижды утром и вечером, оградят от всего.',
  tr: 'Sabah ve akşam üçer defa okunan bu üç sûre her şeye karşı sana yeter.',
  ur: 'یہ تینوں سورتیں صبح و شام تین تین بار پڑھنا ہر چیز سے کافی ہو جاتا ہے۔',
};

const IN_THE_MORNING: Annotation = {
  ar: 'إذا أصبح.',
  en: 'In the morning.',
  ru: 'Утром.',
  tr: 'Sabah okunur.',
  ur: 'صبح کے وقت۔',
};

const SAID_MORNING_AND_EVENING: Annotation = {
  ar: 'كان النبي ﷺ يقوله إذا أصبح وإذا أمسى.',
  en: 'The Prophet ﷺ said this in the morning and in the evening.',
  ru: 'Пророк ﷺ произносил это утром и вечером.',
  tr: 'Peygamber ﷺ bunu sabah ve akşam söylerdi.',
  ur: 'نبی ﷺ صبح اور شام یہ پڑھتے تھے۔',
};

const TAUGHT_FOR_MORNING_AND_EVENING: Annotation = {
  ar: 'علّم النبي ﷺ أصحابه أن يقولوه إذا أصبحوا وإذا أمسوا.',
  en: 'The Prophet ﷺ taught his Companions to say this in the morning and in the evening.',
  ru: 'Пророк ﷺ учил сподвижников произносить это утром и вечером.',
  tr: 'Peygamber ﷺ ashabına bunu sabah ve akşam söylemeyi öğretti.',
  ur: 'نبی ﷺ نے صحابہ کو صبح اور شام یہ پڑھنا سکھایا۔',
};

const TESTIMONY_VIRTUE: Annotation = {
  ar: 'من قالها أربع مرات حين يصبح أو يمسي أعتقه الله من النار.',
  en: 'Allah frees from the Fire whoever says it four times in the morning or evening.',
  ru: 'Того, кто произнесёт это четырежды утром или вечером, Аллах освободит от Огня.',
  tr: 'Bunu sabah veya akşam dört defa söyleyeni Allah cehennemden âzat eder.',
  ur: 'جو صبح یا شام اسے چار بار پڑھے، اللہ اسے آگ سے آزاد کر دیتا ہے۔',
};

const GRATITUDE_VIRTUE: Annotation = {
  ar: 'من قالها حين يصبح فقد أدى شكر يومه، ومن قالها حين يمسي فقد أدى شكر ليلته.',
  en: 'Whoever says it in the morning has given the thanks due for that day, and whoever says it in the evening, for that night.',
  ru: 'Сказавший это утром воздал благодарность за свой день, а сказавший вечером — за свою ночь.',
  tr: 'Bunu sabah söyleyen o günün, akşam söyleyen de o gecenin şükrünü yerine getirmiş olur.',
  ur: 'جس نے صبح یہ پڑھا اس نے اس دن کا، اور جس نے شام کو پڑھا اس نے اس رات کا شکر ادا کر دیا۔',
};

export const MORNING_EVENING_CHAPTERS: ChapterDefinition[] = [
  {
    number: 27,
    groupId: 'morningEvening',
    title: {
      ar: 'أذكار الصباح والمساء',
      en: 'Morning and evening adhkar',
      ru: 'Утренние и вечерние азкары',
      tr: 'Sabah ve akşam zikirleri',
      ur: 'صبح و شام کے اذکار',
    },
    keywords: {
      ru: 'утро вечер',
    },
    entries: [
      {
        number: 75,
        citations: ['hakim 1/562'],
        parts: [
          {
            title: AYAT_AL_KURSI.title,
            keywords: AYAT_AL_KURSI.keywords,
            text: [quoteRow(81, 0), quoteAyat(2, 255)],
            meaning: ISTIADHAH.meaning,
            virtue: {
              ar: 'من قرأها حين يصبح أُجير من الجن حتى يمسي، ومن قرأها حين يمسي أُجير منهم حتى يصبح.',
              en: 'Whoever recites it in the morning is protected from the jinn until evening, and whoever recites it in the evening, until morning.',
              ru: 'Прочитавший его утром защищён от джиннов до вечера, а прочитавший вечером — до утра.',
              tr: 'Onu sabah okuyan akşama kadar, akşam okuyan da sabaha kadar cinlerden korunur.',
              ur: 'جو اسے صبح پڑھے وہ شام تک، اور جو شام کو پڑھے وہ صبح تک جنات سے محفوظ رہتا ہے۔',
            },
          },
        ],
      },
      {
        number: 76,
        citations: ['abuDawud 5082', 'tirmidhi 3575'],
        parts: [
          { ...AL_IKHLAS, count: 3, virtue: THREE_SURAHS_VIRTUE },
          { ...AL_FALAQ, count: 3, virtue: THREE_SURAHS_VIRTUE },
          { ...AN_NAS, count: 3, virtue: THREE_SURAHS_VIRTUE },
        ],
      },
      {
        number: 77,
        citations: ['muslim 2723'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(0, 0)],
            meaning: {
              en: 'Morning has come to us, and this morning the dominion is Allah’s; all praise belongs to Allah. There is no god but Allah alone, who has no partner. His is the dominion and His is the praise, and He has power over everything. My Lord, I ask You for the good in this day and the good that comes after it, and I seek refuge in You from the evil in this day and the evil that comes after it. My Lord, I seek refuge in You from idleness and the misery of old age. My Lord, I seek refuge in You from any punishment in the Fire and any punishment in the grave.',
              ru: 'Мы встретили утро, и в это утро вся власть — у Аллаха; хвала Аллаху. Нет божества, кроме Аллаха, Единственного, не имеющего сотоварища. Власть — Его, и хвала — Ему, и Он властен над всякой вещью. Господи, прошу у Тебя добра этого дня и добра того, что после него, и ищу у Тебя защиты от зла этого дня и зла того, что после него. Господи, ищу у Тебя защиты от лени и тягот старости. Господи, ищу у Тебя защиты от наказания в Огне и наказания в могиле.',
              tr: 'Sabaha erdik; hükümranlık bu sabah da Allah’ındır. Hamd Allah’a mahsustur. Allah’tan başka ilâh yoktur; O birdir, ortağı yoktur. Hükümranlık O’nun, hamd O’nundur. O her şeye kadirdir. Rabbim! Bu günün ve sonrasının hayrını senden diler, bu günün ve sonrasının şerrinden sana sığınırım. Rabbim! Tembellikten ve ihtiyarlığın düşkünlüğünden sana sığınırım. Rabbim! Ateşteki azaptan da kabirdeki azaptan da sana sığınırım.',
              ur: 'ہم نے صبح کی اور اس صبح بھی بادشاہی اللہ ہی کی ہے، اور سب تعریف اللہ کے لیے ہے۔ اللہ کے سوا کوئی معبود نہیں، وہ اکیلا ہے، اس کا کوئی شریک نہیں۔ اسی کی بادشاہی ہے اور اسی کے لیے تعریف ہے، اور وہ ہر چیز پر قادر ہے۔ اے میرے رب! میں تجھ سے اس دن کی اور اس کے بعد کی بھلائی مانگتا ہوں، اور اس دن کے اور اس کے بعد کے شر سے تیری پناہ مانگتا ہوں۔ اے میرے رب! میں سستی اور بڑھاپے کی خرابی سے تیری پناہ مانگتا ہوں۔ اے میرے رب! میں آگ کے عذاب اور قبر کے عذاب سے تیری پناہ مانگتا ہوں۔',
            },
            virtue: SAID_MORNING_AND_EVENING,
          },
          {
            title: [1, 4],
            text: [quoteRow(1, 2)],
            meaning: {
              en: 'Evening has come to us, and this evening the dominion is Allah’s; all praise belongs to Allah. There is no god but Allah alone, who has no partner. His is the dominion and His is the praise, and He has power over everything. My Lord, I ask You for the good in this night and the good that comes after it, and I seek refuge in You from the evil in this night and the evil that comes after it. My Lord, I seek refuge in You from idleness and the misery of old age. My Lord, I seek refuge in You from any punishment in the Fire and any punishment in the grave.',
              ru: 'Мы встретили вечер, и в этот вечер вся власть — у Аллаха; хвала Аллаху. Нет божества, кроме Аллаха, Единственного, не имеющего сотоварища. Власть — Его, и хвала — Ему, и Он властен над всякой вещью. Господи, прошу у Тебя добра этой ночи и добра того, что после неё, и ищу у Тебя защиты от зла этой ночи и зла того, что после неё. Господи, ищу у Тебя защиты от лени и тягот старости. Господи, ищу у Тебя защиты от наказания в Огне и наказания в могиле.',
              tr: 'Akşama erdik; hükümranlık bu akşam da Allah’ındır. Hamd Allah’a mahsustur. Allah’tan başka ilâh yoktur; O birdir, ortağı yoktur. Hükümranlık O’nun, hamd O’nundur. O her şeye kadirdir. Rabbim! Bu gecenin ve sonrasının hayrını senden diler, bu gecenin ve sonrasının şerrinden sana sığınırım. Rabbim! Tembellikten ve ihtiyarlığın düşkünlüğünden sana sığınırım. Rabbim! Ateşteki azaptan da kabirdeki azaptan da sana sığınırım.',
              ur: 'ہم نے شام کی اور اس شام بھی بادشاہی اللہ ہی کی ہے، اور سب تعریف اللہ کے لیے ہے۔ اللہ کے سوا کوئی معبود نہیں، وہ اکیلا ہے، اس کا کوئی شریک نہیں۔ اسی کی بادشاہی ہے اور اسی کے لیے تعریف ہے، اور وہ ہر چیز پر قادر ہے۔ اے میرے رب! میں تجھ سے اس رات کی اور اس کے بعد کی بھلائی مانگتا ہوں، اور اس رات کے اور اس کے بعد کے شر سے تیری پناہ مانگتا ہوں۔ اے میرے رب! میں سستی اور بڑھاپے کی خرابی سے تیری پناہ مانگتا ہوں۔ اے میرے رب! میں آگ کے عذاب اور قبر کے عذاب سے تیری پناہ مانگتا ہوں۔',
            },
            virtue: SAID_MORNING_AND_EVENING,
          },
        ],
      },
      {
        number: 78,
        citations: ['tirmidhi 3391'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(0, 1)],
            meaning: {
              en: 'O Allah, through You we reach the morning and through You we reach the evening; through You we live and through You we die, and to You we shall be raised.',
              ru: 'О Аллах, по Твоей воле мы встретили утро и по Твоей воле встретили вечер, по Твоей воле живём и по Твоей воле умираем, и к Тебе — воскрешение.',
              tr: 'Allah’ım! Senin sayende sabaha erdik, senin sayende akşama erdik. Seninle yaşar, seninle ölürüz. Dirilince dönüş de sanadır.',
              ur: 'اے اللہ! تیرے ہی حکم سے ہم نے صبح کی اور تیرے ہی حکم سے شام کی، تیرے ہی حکم سے ہم جیتے اور مرتے ہیں، اور تیری ہی طرف اٹھ کر جانا ہے۔',
            },
            virtue: TAUGHT_FOR_MORNING_AND_EVENING,
          },
          {
            title: [1, 3],
            text: [quoteRow(1, 3)],
            meaning: {
              en: 'O Allah, through You we reach the evening and through You we reach the morning; through You we live and through You we die, and to You is the return.',
              ru: 'О Аллах, по Твоей воле мы встретили вечер и по Твоей воле встретили утро, по Твоей воле живём и по Твоей воле умираем, и к Тебе — возвращение.',
              tr: 'Allah’ım! Senin sayende akşama erdik, senin sayende sabaha erdik. Seninle yaşar, seninle ölürüz. Dönüş de sanadır.',
              ur: 'اے اللہ! تیرے ہی حکم سے ہم نے شام کی اور تیرے ہی حکم سے صبح کی، تیرے ہی حکم سے ہم جیتے اور مرتے ہیں، اور تیری ہی طرف لوٹنا ہے۔',
            },
            virtue: TAUGHT_FOR_MORNING_AND_EVENING,
          },
        ],
      },
      {
        number: 79,
        citations: ['bukhari 6306'],
        parts: [
          {
            title: {
              ar: 'سيد الاستغفار',
              en: 'Sayyid al-Istighfar',
              ru: 'Саййид аль-истигфар',
              tr: 'Seyyidü’l-istiğfâr',
              ur: 'سید الاستغفار',
            },
            keywords: {
              en: 'sayyidul syedul',
              ru: 'саййидуль сайидуль',
            },
            text: [quoteRow(0, 25)],
            meaning: {
              en: 'O Allah, You are my Lord; there is no god but You. You made me and I am Your servant, and I hold to Your covenant and Your promise as far as I am able. I seek refuge in You from the evil I have done. I admit before You Your blessings on me, and I admit my sin. So forgive me, for no one forgives sins but You.',
              ru: 'О Аллах, Ты — мой Господь, нет божества, кроме Тебя. Ты сотворил меня, я — Твой раб, и я держусь завета с Тобой и Твоего обещания, насколько могу. Ищу у Тебя защиты от зла содеянного мною. Признаю перед Тобой Твои благодеяния ко мне и сознаюсь в своём грехе. Прости же меня, ведь грехи прощаешь только Ты.',
              tr: 'Allah’ım! Rabbim sensin; senden başka ilâh yoktur. Beni sen yarattın, ben de senin kulunum. Elimden geldiğince ahdine ve vaadine bağlıyım. İşlediklerimin şerrinden sana sığınırım. Bana verdiğin nimetleri ikrar, günahımı da itiraf ederim. Beni bağışla; çünkü günahları senden başkası bağışlayamaz.',
              ur: 'اے اللہ! تو میرا رب ہے، تیرے سوا کوئی معبود نہیں۔ تو نے مجھے پیدا کیا اور میں تیرا بندہ ہوں، اور جہاں تک ہو سکے تیرے عہد اور وعدے پر قائم ہوں۔ میں اپنے کیے کے شر سے تیری پناہ مانگتا ہوں۔ میں اپنے اوپر تیری نعمت کا اقرار کرتا ہوں اور اپنے گناہ کا اعتراف کرتا ہوں، سو مجھے بخش دے، کیونکہ تیرے سوا کوئی گناہ نہیں بخشتا۔',
            },
            virtue: {
              ar: 'من قالها موقنًا بها حين يمسي فمات من ليلته دخل الجنة، وكذلك إذا أصبح.',
              en: 'Whoever says it with conviction in the morning or evening, and dies that day or night, enters Paradise.',
              ru: 'Кто с убеждённостью произнесёт это утром или вечером и умрёт в тот день или в ту ночь, войдёт в Рай.',
              tr: 'Bunu sabah veya akşam gönülden inanarak söyleyip o gün ya da o gece ölen cennete girer.',
              ur: 'جو یقین کے ساتھ صبح یا شام اسے پڑھے اور اسی دن یا رات فوت ہو جائے، وہ جنت میں داخل ہوگا۔',
            },
          },
        ],
      },
      {
        number: 80,
        citations: ['abuDawud 5069', 'adab 1201', 'nasaiAmal 9'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(0, 16)],
            count: 4,
            meaning: {
              en: 'O Allah, this morning I call You to witness, and I call to witness those who carry Your Throne, Your angels and all that You created, that You are Allah, there is no god but You alone, with no partner, and that Muhammad is Your servant and Your Messenger.',
              ru: 'О Аллах, встретив утро, я беру в свидетели Тебя, несущих Твой Трон, Твоих ангелов и все Твои творения в том, что Ты — Аллах, нет божества, кроме Тебя, Единственного, не имеющего сотоварища, и что Мухаммад — раб Твой и Посланник.',
              tr: 'Allah’ım! Bu sabah seni, arşının taşıyıcılarını, meleklerini ve cümle mahlûkatını şahit tutuyorum: Sen Allah’sın, senden başka ilâh yoktur; birsin, ortağın yoktur. Muhammed de senin kulun ve resulündür.',
              ur: 'اے اللہ! میں نے اس حال میں صبح کی کہ تجھے، تیرا عرش اٹھانے والوں، تیرے فرشتوں اور تیری ساری مخلوق کو گواہ بناتا ہوں کہ تو ہی اللہ ہے، تیرے سوا کوئی معبود نہیں، تو اکیلا ہے، تیرا کوئی شریک نہیں، اور محمد ﷺ تیرے بندے اور رسول ہیں۔',
            },
            virtue: TESTIMONY_VIRTUE,
          },
          {
            title: [1, 4],
            text: [quoteRow(1, 23)],
            count: 4,
            meaning: {
              en: 'O Allah, this evening I call You to witness, and I call to witness those who carry Your Throne, Your angels and all that You created, that You are Allah, there is no god but You alone, with no partner, and that Muhammad is Your servant and Your Messenger.',
              ru: 'О Аллах, встретив вечер, я беру в свидетели Тебя, несущих Твой Трон, Твоих ангелов и все Твои творения в том, что Ты — Аллах, нет божества, кроме Тебя, Единственного, не имеющего сотоварища, и что Мухаммад — раб Твой и Посланник.',
              tr: 'Allah’ım! Bu akşam seni, arşının taşıyıcılarını, meleklerini ve cümle mahlûkatını şahit tutuyorum: Sen Allah’sın, senden başka ilâh yoktur; birsin, ortağın yoktur. Muhammed de senin kulun ve resulündür.',
              ur: 'اے اللہ! میں نے اس حال میں شام کی کہ تجھے، تیرا عرش اٹھانے والوں، تیرے فرشتوں اور تیری ساری مخلوق کو گواہ بناتا ہوں کہ تو ہی اللہ ہے، تیرے سوا کوئی معبود نہیں، تو اکیلا ہے، تیرا کوئی شریک نہیں، اور محمد ﷺ تیرے بندے اور رسول ہیں۔',
            },
            virtue: TESTIMONY_VIRTUE,
          },
        ],
      },
      {
        number: 81,
        citations: ['abuDawud 5073', 'nasaiAmal 7'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(0, 21)],
            meaning: {
              en: 'O Allah, every blessing that I or any of Your creatures have this morning comes from You alone, with no partner. So Yours is the praise and Yours is the thanks.',
              ru: 'О Аллах, всякое благо, с которым встретил это утро я или любое из Твоих творений, — от Тебя одного, и нет у Тебя сотоварища. Тебе же хвала и Тебе благодарность.',
              tr: 'Allah’ım! Bu sabah bende veya yarattıklarından herhangi birinde hangi nimet varsa yalnız sendendir; ortağın yoktur. Hamd de şükür de sana aittir.',
              ur: 'اے اللہ! اس صبح مجھے یا تیری مخلوق میں سے کسی کو جو بھی نعمت حاصل ہے وہ صرف تیری طرف سے ہے، تیرا کوئی شریک نہیں۔ سو تیرے ہی لیے تعریف ہے اور تیرے ہی لیے شکر۔',
            },
            virtue: GRATITUDE_VIRTUE,
          },
          {
            title: [1, 4],
            text: [quoteRow(1, 26)],
            meaning: {
              en: 'O Allah, every blessing that I or any of Your creatures have this evening comes from You alone, with no partner. So Yours is the praise and Yours is the thanks.',
              ru: 'О Аллах, всякое благо, с которым встретил этот вечер я или любое из Твоих творений, — от Тебя одного, и нет у Тебя сотоварища. Тебе же хвала и Тебе благодарность.',
              tr: 'Allah’ım! Bu akşam bende veya yarattıklarından herhangi birinde hangi nimet varsa yalnız sendendir; ortağın yoktur. Hamd de şükür de sana aittir.',
              ur: 'اے اللہ! اس شام مجھے یا تیری مخلوق میں سے کسی کو جو بھی نعمت حاصل ہے وہ صرف تیری طرف سے ہے، تیرا کوئی شریک نہیں۔ سو تیرے ہی لیے تعریف ہے اور تیرے ہی لیے شکر۔',
            },
            virtue: GRATITUDE_VIRTUE,
          },
        ],
      },
      {
        number: 82,
        citations: ['abuDawud 5090', 'ahmad 20430', 'adab 701'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(0, 4), quoteRow(0, 5)],
            count: 3,
            meaning: {
              en: 'O Allah, keep my body well. O Allah, keep my hearing well. O Allah, keep my sight well. There is no god but You. O Allah, I seek refuge in You from unbelief and poverty, and I seek refuge in You from the torment of the grave. There is no god but You.',
              ru: 'О Аллах, сохрани здоровым моё тело. О Аллах, сохрани здоровым мой слух. О Аллах, сохрани здоровым моё зрение. Нет божества, кроме Тебя. О Аллах, ищу у Тебя защиты от неверия и нищеты, и ищу у Тебя защиты от наказания в могиле. Нет божества, кроме Тебя.',
              tr: 'Allah’ım! Bedenimi afiyette kıl. Allah’ım! Kulağımı afiyette kıl. Allah’ım! Gözümü afiyette kıl. Senden başka ilâh yoktur. Allah’ım! İnkârdan ve yoksulluktan sana sığınırım; kabir azabından da sana sığınırım. Senden başka ilâh yoktur.',
              ur: 'اے اللہ! میرے بدن میں عافیت دے۔ اے اللہ! میری سماعت میں عافیت دے۔ اے اللہ! میری بینائی میں عافیت دے۔ تیرے سوا کوئی معبود نہیں۔ اے اللہ! میں کفر اور محتاجی سے تیری پناہ مانگتا ہوں، اور قبر کے عذاب سے تیری پناہ مانگتا ہوں۔ تیرے سوا کوئی معبود نہیں۔',
            },
            virtue: {
              ar: 'كان أبو بكرة يقوله ثلاثًا صباحًا ومساءً؛ لأنه سمع النبي ﷺ يدعو به.',
              en: 'Abu Bakrah said this three times every morning and evening, because he had heard the Prophet ﷺ pray with it.',
              ru: 'Абу Бакра повторял это трижды утром и вечером, потому что слышал эту мольбу от Пророка ﷺ.',
              tr: 'Ebû Bekre, Peygamber’den ﷺ işittiği için bu duayı sabah akşam üçer defa okurdu.',
              ur: 'ابو بکرہ رضی اللہ عنہ اسے صبح و شام تین بار پڑھتے تھے، کیونکہ انہوں نے نبی ﷺ کو یہ دعا کرتے سنا تھا۔',
            },
          },
        ],
      },
      {
        number: 83,
        citations: ['ibnSunni 71', 'abuDawud 5081'],
        parts: [
          {
            title: [1, 2],
            text: [quoteRow(0, 18)],
            count: 7,
            meaning: {
              en: 'Allah is enough for me; there is no god but He. In Him I put my trust, and He is the Lord of the mighty Throne.',
              ru: 'Мне довольно Аллаха, нет божества, кроме Него. На Него я полагаюсь, и Он — Господь великого Трона.',
              tr: 'Allah bana kâfidir; O’ndan başka ilâh yoktur. Yalnız O’na güvenip dayandım. O, büyük arşın Rabbidir.',
              ur: 'مجھے اللہ کافی ہے، اس کے سوا کوئی معبود نہیں۔ میں نے اسی پر بھروسا کیا، اور وہ عرشِ عظیم کا رب ہے۔',
            },
            virtue: {
              ar: 'من قالها سبع مرات حين يصبح وحين يمسي كفاه الله ما أهمّه من أمر الدنيا والآخرة.',
              en: 'Whoever says it seven times in the morning and evening, Allah suffices them in their cares of this world and the next.',
              ru: 'Кто произносит это по семь раз утром и вечером, того Аллах избавит от забот этого мира и мира вечного.',
              tr: 'Bunu sabah ve akşam yedişer defa söyleyene, dünya ve âhiret kaygılarına karşı Allah yeter.',
              ur: 'جو صبح و شام اسے سات بار پڑھے، اللہ دنیا اور آخرت کی فکروں میں اس کے لیے کافی ہو جاتا ہے۔',
            },
          },
        ],
      },
      {
        number: 84,
        citations: ['abuDawud 5074', 'ibnMajah 3871'],
        parts: [
          {
            title: {
              ar: 'سؤال العفو والعافية',
              en: 'For pardon and well-being',
              ru: 'О прощении и благополучии',
              tr: 'Af ve afiyet duası',
              ur: 'معافی اور عافیت کی دعا',
            },
            text: [quoteRow(0, 6)],
            meaning: {
              en: 'O Allah, I ask You to grant me pardon and well-being in this world and the next. O Allah, I ask You to grant me pardon and well-being in my faith, my worldly life, my family and my property. O Allah, cover my faults and calm my fears. O Allah, guard me from before me and behind me, from my right and my left, and from above me; and I seek refuge in Your greatness from being seized unawares from beneath me.',
              ru: 'О Аллах, прошу у Тебя прощения и благополучия в этой жизни и в вечной. О Аллах, прошу у Тебя прощения и благополучия в моей вере, земной жизни, семье и имуществе. О Аллах, скрой мои изъяны и уйми мои страхи. О Аллах, храни меня спереди и сзади, справа, слева и сверху; и в Твоём величии я ищу защиты от внезапной гибели снизу.',
              tr: 'Allah’ım! Senden dünyada da âhirette de af ve afiyet isterim. Allah’ım! Dinimde, dünyamda, ailemde ve malımda senden af ve afiyet isterim. Allah’ım! Kusurlarımı ört, korkularımı gider. Allah’ım! Önümden ve arkamdan, sağımdan ve solumdan, bir de üstümden beni muhafaza et. Altımdan ansızın helâk edilmekten de azametine sığınırım.',
              ur: 'اے اللہ! میں تجھ سے دنیا اور آخرت میں معافی اور عافیت مانگتا ہوں۔ اے اللہ! میں تجھ سے اپنے دین، دنیا، گھر والوں اور مال میں معافی اور عافیت مانگتا ہوں۔ اے اللہ! میرے عیب ڈھانپ دے اور میرے خوف کو امن میں بدل دے۔ اے اللہ! میرے آگے، پیچھے، دائیں، بائیں اور اوپر سے میری حفاظت فرما، اور میں تیری عظمت کی پناہ مانگتا ہوں کہ اپنے نیچے سے اچانک ہلاک کر دیا جاؤں۔',
            },
            virtue: {
              ar: 'لم يكن النبي ﷺ يدع هذه الدعوات حين يمسي وحين يصبح.',
              en: 'The Prophet ﷺ never left out these supplications, evening or morning.',
              ru: 'Пророк ﷺ не оставлял эту мольбу ни вечером, ни утром.',
              tr: 'Peygamber ﷺ bu duaları akşam ve sabah hiç bırakmazdı.',
              ur: 'نبی ﷺ صبح و شام یہ دعائیں کبھی نہیں چھوڑتے تھے۔',
            },
          },
        ],
      },
      {
        number: 85,
        citations: ['tirmidhi 3392', 'abuDawud 5067'],
        parts: [
          {
            title: [1, 4],
            text: [
              quoteRow(27, 10, [1, 25]),
              quoteRow(0, 9, [26, 26]),
              quoteRow(27, 10, [27, 35]),
            ],
            meaning: {
              en: 'O Allah, Knower of the hidden and the visible, Originator of the heavens and the earth, Lord and Owner of everything: I testify that there is no god but You. I seek refuge in You from the evil of my own self, from the evil of Satan and his snares, and from doing evil to my own hurt or drawing it onto any Muslim.',
              ru: 'О Аллах, Ведающий скрытое и видимое, Создатель небес и земли, Господь всего сущего и его Властелин! Свидетельствую: нет божества, кроме Тебя. Ищу у Тебя защиты от зла моей души, от зла шайтана и его сетей и от того, чтобы совершить дурное себе во вред или причинить его другому мусульманину.',
              tr: 'Allah’ım! Ey görüneni de görünmeyeni de bilen, gökleri ve yeri yoktan var eden, her şeyin Rabbi ve mâliki! Şahitlik ederim ki senden başka ilâh yoktur. Nefsimin şerrinden, şeytanın şerrinden ve tuzaklarından, kendime kötülük etmekten yahut bir Müslümanı kötülüğe uğratmaktan sana sığınırım.',
              ur: 'اے اللہ! چھپے اور ظاہر کے جاننے والے، آسمانوں اور زمین کے پیدا کرنے والے، ہر چیز کے رب اور مالک! میں گواہی دیتا ہوں کہ تیرے سوا کوئی معبود نہیں۔ میں تیری پناہ مانگتا ہوں اپنے نفس کے شر سے، شیطان کے شر اور اس کے جال سے، اور اس سے کہ اپنے حق میں کوئی برائی کروں یا اسے کسی مسلمان تک پہنچاؤں۔',
            },
            virtue: TAUGHT_TO_ABU_BAKR,
          },
        ],
      },
      {
        number: 86,
        citations: ['abuDawud 5088', 'tirmidhi 3388', 'ibnMajah 3869'],
        parts: [
          {
            title: {
              ar: 'الحفظ من كل ضرر',
              en: 'Protection from all harm',
              ru: 'Защита от всякого вреда',
              tr: 'Her zarardan korunma duası',
              ur: 'ہر نقصان سے حفاظت کی دعا',
            },
            text: [quoteRow(0, 17)],
            count: 3,
            meaning: {
              en: 'In Allah’s name, with whose name nothing on earth or in heaven can do harm; and He is the All-Hearing, the All-Knowing.',
              ru: 'С именем Аллаха, при имени Которого не вредит ничто ни на земле, ни на небе. Он — Всеслышащий, Всеведущий.',
              tr: 'Allah’ın adıyla; O’nun adı anılınca ne yerde ne gökte bir şey zarar verebilir. O her şeyi işitir, her şeyi bilir.',
              ur: 'اللہ کے نام سے، جس کے نام کے ساتھ زمین اور آسمان میں کوئی چیز نقصان نہیں پہنچاتی، اور وہ سب کچھ سننے والا، جاننے والا ہے۔',
            },
            virtue: {
              ar: 'من قالها ثلاثًا إذا أصبح وثلاثًا إذا أمسى لم يضره شيء.',
              en: 'Nothing will harm one who says it three times in the morning and three times in the evening.',
              ru: 'Тому, кто произносит это трижды утром и трижды вечером, ничто не повредит.',
              tr: 'Bunu sabah ve akşam üçer defa söyleyene hiçbir şey zarar vermez.',
              ur: 'جو صبح و شام اسے تین تین بار پڑھے، اسے کوئی چیز نقصان نہیں پہنچاتی۔',
            },
          },
        ],
      },
      {
        number: 87,
        citations: ['ahmad 18967', 'tirmidhi 3389', 'nasaiAmal 4'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(0, 23)],
            count: 3,
            meaning: {
              en: 'I am content with Allah as my Lord, with Islam as my religion and with Muhammad ﷺ as my Prophet.',
              ru: 'Я доволен тем, что Аллах — мой Господь, ислам — моя религия, а Мухаммад ﷺ — мой Пророк.',
              tr: 'Rab olarak Allah’a, din olarak İslâm’a, peygamber olarak Muhammed’e ﷺ razıyım.',
              ur: 'میں اللہ کے رب ہونے، اسلام کے دین ہونے اور محمد ﷺ کے نبی ہونے پر راضی ہوں۔',
            },
            virtue: {
              ar: 'من قالها ثلاثًا حين يصبح وثلاثًا حين يمسي كان حقًا على الله أن يرضيه يوم القيامة.',
              en: 'Allah has promised to make content, on the Day of Resurrection, whoever says it three times in the morning and evening.',
              ru: 'Того, кто произносит это трижды утром и вечером, Аллах непременно сделает довольным в День воскресения.',
              tr: 'Bunu sabah ve akşam üçer defa söyleyeni Allah kıyamet günü mutlaka hoşnut eder.',
              ur: 'جو صبح و شام اسے تین تین بار پڑھے، اللہ کا وعدہ ہے کہ قیامت کے دن اسے راضی کرے گا۔',
            },
          },
        ],
      },
      {
        number: 88,
        citations: ['hakim 1/545'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(0, 7)],
            meaning: {
              en: 'O Ever-Living, O Sustainer of all, by Your mercy I call for help. Set all my affairs right, and do not leave me to myself for the blink of an eye.',
              ru: 'О Живой, о Вседержитель, взываю о помощи к Твоей милости. Устрой все мои дела и не предоставляй меня самому себе даже на мгновение ока.',
              tr: 'Ey Hay, ey Kayyûm! Rahmetine sığınarak yardım istiyorum. Her hâlimi düzelt; beni göz açıp yumacak kadar bile nefsime bırakma.',
              ur: 'اے ہمیشہ زندہ رہنے والے، اے سب کو قائم رکھنے والے! میں تیری رحمت کے وسیلے سے فریاد کرتا ہوں۔ میرے سب کام سنوار دے اور مجھے پلک جھپکنے کے برابر بھی میرے نفس کے حوالے نہ کر۔',
            },
            virtue: {
              ar: 'أوصى النبي ﷺ ابنته فاطمة أن تقوله إذا أصبحت وإذا أمست.',
              en: 'The Prophet ﷺ advised his daughter Fatimah to say this in the morning and evening.',
              ru: 'Пророк ﷺ наказал своей дочери Фатиме произносить это утром и вечером.',
              tr: 'Peygamber ﷺ kızı Hz. Fâtıma’ya bunu sabah akşam okumasını tavsiye etti.',
              ur: 'نبی ﷺ نے اپنی بیٹی فاطمہ رضی اللہ عنہا کو صبح و شام یہ پڑھنے کی تاکید فرمائی۔',
            },
          },
        ],
      },
      {
        number: 89,
        citations: ['abuDawud 5084'],
        parts: [
          {
            title: {
              ar: 'سؤال خير اليوم',
              en: 'For the good of this day',
              ru: 'О благе этого дня',
              tr: 'Günün hayrı için dua',
              ur: 'دن کی بھلائی کی دعا',
            },
            text: [quoteRow(0, 8)],
            meaning: {
              en: 'Morning has come to us, and this morning the dominion is Allah’s, Lord of the worlds. O Allah, I ask You for this day’s good: its success, its help, its light, its blessing and its guidance. And I seek refuge in You from the evil in it and the evil that comes after it.',
              ru: 'Мы встретили утро, и в это утро вся власть — у Аллаха, Господа миров. О Аллах, прошу у Тебя добра этого дня: его успеха, поддержки, света, благодати и верного пути. И ищу у Тебя защиты от зла, которое в нём, и зла, которое после него.',
              tr: 'Sabaha erdik; hükümranlık bu sabah da âlemlerin Rabbi Allah’ındır. Allah’ım! Bu günün hayrını; fethini, yardımını, nurunu, bereketini ve hidayetini senden isterim. İçindeki ve sonrasındaki şerden sana sığınırım.',
              ur: 'ہم نے صبح کی اور اس صبح بھی بادشاہی اللہ رب العالمین کی ہے۔ اے اللہ! میں تجھ سے اس دن کی بھلائی مانگتا ہوں: اس کی فتح، مدد، نور، برکت اور ہدایت۔ اور اس میں جو شر ہے اور اس کے بعد جو شر ہے اس سے تیری پناہ مانگتا ہوں۔',
            },
            virtue: TAUGHT_FOR_MORNING_AND_EVENING,
          },
          {
            title: {
              ar: 'سؤال خير الليلة',
              en: 'For the good of this night',
              ru: 'О благе этой ночи',
              tr: 'Gecenin hayrı için dua',
              ur: 'رات کی بھلائی کی دعا',
            },
            text: [quoteRow(1, 10)],
            meaning: {
              en: 'Evening has come to us, and this evening the dominion is Allah’s, Lord of the worlds. O Allah, I ask You for this night’s good: its success, its help, its light, its blessing and its guidance. And I seek refuge in You from the evil in it and the evil that comes after it.',
              ru: 'Мы встретили вечер, и в этот вечер вся власть — у Аллаха, Господа миров. О Аллах, прошу у Тебя добра этой ночи: её успеха, поддержки, света, благодати и верного пути. И ищу у Тебя защиты от зла, которое в ней, и зла, которое после неё.',
              tr: 'Akşama erdik; hükümranlık bu akşam da âlemlerin Rabbi Allah’ındır. Allah’ım! Bu gecenin hayrını; fethini, yardımını, nurunu, bereketini ve hidayetini senden isterim. İçindeki ve sonrasındaki şerden sana sığınırım.',
              ur: 'ہم نے شام کی اور اس شام بھی بادشاہی اللہ رب العالمین کی ہے۔ اے اللہ! میں تجھ سے اس رات کی بھلائی مانگتا ہوں: اس کی فتح، مدد، نور، برکت اور ہدایت۔ اور اس میں جو شر ہے اور اس کے بعد جو شر ہے اس سے تیری پناہ مانگتا ہوں۔',
            },
            virtue: TAUGHT_FOR_MORNING_AND_EVENING,
          },
        ],
      },
      {
        number: 90,
        citations: ['ahmad 15360', 'ibnSunni 34'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(0, 2)],
            meaning: {
              en: 'We begin the morning on the natural way of Islam, on the word of pure devotion, on the religion of our Prophet Muhammad ﷺ, and on the creed of our father Ibrahim, who was upright in faith, submitted to Allah and ascribed no partners to Him.',
              ru: 'Мы встретили утро, держась фитры ислама, слова искреннего единобожия, религии нашего Пророка Мухаммада ﷺ и веры нашего отца Ибрахима, который был ханифом, покорным Аллаху, и не был многобожником.',
              tr: 'İslâm fıtratına, ihlâs kelimesine, Peygamberimiz Muhammed’in ﷺ dinine ve hanîf bir Müslüman olup asla müşriklerden olmayan atamız İbrâhim’in yoluna bağlı olarak sabaha erdik.',
              ur: 'ہم نے صبح کی فطرتِ اسلام پر، کلمۂ اخلاص پر، اپنے نبی محمد ﷺ کے دین پر اور اپنے باپ ابراہیم علیہ السلام کی ملت پر، جو یکسو اور فرماں بردار تھے اور مشرکوں میں سے نہ تھے۔',
            },
            virtue: SAID_MORNING_AND_EVENING,
          },
          {
            title: [1, 4],
            text: [quoteRow(1, 4)],
            meaning: {
              en: 'We begin the evening on the natural way of Islam, on the word of pure devotion, on the religion of our Prophet Muhammad ﷺ, and on the creed of our father Ibrahim, who was upright in faith, submitted to Allah and ascribed no partners to Him.',
              ru: 'Мы встретили вечер, держась фитры ислама, слова искреннего единобожия, религии нашего Пророка Мухаммада ﷺ и веры нашего отца Ибрахима, который был ханифом, покорным Аллаху, и не был многобожником.',
              tr: 'İslâm fıtratına, ihlâs kelimesine, Peygamberimiz Muhammed’in ﷺ dinine ve hanîf bir Müslüman olup asla müşriklerden olmayan atamız İbrâhim’in yoluna bağlı olarak akşama erdik.',
              ur: 'ہم نے شام کی فطرتِ اسلام پر، کلمۂ اخلاص پر، اپنے نبی محمد ﷺ کے دین پر اور اپنے باپ ابراہیم علیہ السلام کی ملت پر، جو یکسو اور فرماں بردار تھے اور مشرکوں میں سے نہ تھے۔',
            },
            virtue: SAID_MORNING_AND_EVENING,
          },
        ],
      },
      {
        number: 91,
        citations: ['muslim 2692'],
        parts: [
          {
            ...TASBIH_WITH_PRAISE,
            count: 100,
            virtue: {
              ar: 'من قالها مائة مرة حين يصبح وحين يمسي لم يأت أحد يوم القيامة بأفضل مما جاء به، إلا من قال مثله أو زاد.',
              en: 'No one will bring anything better on the Day of Resurrection than one who says it a hundred times morning and evening, except one who said as much or more.',
              ru: 'В День воскресения никто не принесёт лучшего, чем произносивший это по сто раз утром и вечером, кроме сказавшего столько же или больше.',
              tr: 'Kıyamet günü hiç kimse, bunu sabah akşam yüzer defa söyleyenden daha üstün bir amel getiremez; onun kadar veya daha çok söyleyen müstesna.',
              ur: 'جو صبح و شام اسے سو بار پڑھے، قیامت کے دن کوئی اس سے بہتر عمل نہیں لائے گا، سوائے اس کے جس نے اتنا ہی یا اس سے زیادہ پڑھا ہو۔',
            },
          },
        ],
      },
      {
        number: 92,
        citations: ['nasaiAmal 24', 'muslim 2693', 'abuDawud 5077'],
        parts: [
          {
            ...TAHLIL,
            title: {
              ar: 'التهليل عشر مرات',
              en: 'Tahlil, ten times',
              ru: 'Тахлиль десять раз',
              tr: 'On defa kelime-i tevhid',
              ur: 'کلمۂ توحید دس بار',
            },
            count: 10,
            instruction: {
              ar: 'عشر مرات، أو مرة واحدة عند الكسل.',
              en: 'Ten times, or once when you lack the energy.',
              ru: 'Десять раз, а если нет сил — один раз.',
              tr: 'On defa; üşenildiğinde bir defa.',
              ur: 'دس بار، یا سستی ہو تو ایک بار۔',
            },
            virtue: {
              ar: 'من قالها عشر مرات كان كمن أعتق أربعة أنفس من ولد إسماعيل.',
              en: 'Saying it ten times is like freeing four of the descendants of Isma’il from slavery.',
              ru: 'Произнёсший это десять раз подобен тому, кто освободил из рабства четверых потомков Исмаила.',
              tr: 'Bunu on defa söyleyen, Hz. İsmâil’in soyundan dört kişiyi âzat etmiş gibi olur.',
              ur: 'اسے دس بار پڑھنے والا ایسا ہے جیسے اس نے اولادِ اسماعیل میں سے چار غلام آزاد کیے۔',
            },
          },
        ],
      },
      {
        number: 93,
        citations: ['bukhari 3293', 'muslim 2691'],
        parts: [
          {
            ...TAHLIL,
            title: {
              ar: 'التهليل مائة مرة',
              en: 'Tahlil, a hundred times',
              ru: 'Тахлиль сто раз',
              tr: 'Yüz defa kelime-i tevhid',
              ur: 'کلمۂ توحید سو بار',
            },
            count: 100,
            instruction: IN_THE_MORNING,
            virtue: {
              ar: 'من قالها مائة مرة في يوم كانت له عدل عشر رقاب، وكُتبت له مائة حسنة، ومُحيت عنه مائة سيئة، وكانت له حرزًا من الشيطان حتى يمسي، ولم يأت أحد بأفضل منه إلا من عمل أكثر.',
              en: 'Saying it a hundred times in a day equals freeing ten slaves. A hundred good deeds are recorded, a hundred sins are erased, and it is a shield from Satan until evening. No one does better, except one who does more.',
              ru: 'Произнести это сто раз за день — всё равно что освободить десять рабов. Записывается сто благих дел, стирается сто дурных, и до вечера это служит защитой от шайтана. Лучше поступит лишь тот, кто сделает больше.',
              tr: 'Bunu günde yüz defa söylemek on köle âzat etmeye denktir. Söyleyene yüz sevap yazılır, yüz günahı silinir ve akşama kadar şeytandan korunur. Daha fazlasını yapan dışında kimse ondan üstün bir amel getiremez.',
              ur: 'دن میں سو بار پڑھنا دس غلام آزاد کرنے کے برابر ہے۔ سو نیکیاں لکھی جاتی ہیں، سو گناہ مٹتے ہیں اور شام تک شیطان سے حفاظت رہتی ہے۔ اس سے بہتر عمل صرف اس کا ہے جو اس سے زیادہ کرے۔',
            },
          },
        ],
      },
      {
        number: 94,
        citations: ['muslim 2726'],
        parts: [
          {
            title: [1, 5],
            text: [quoteRow(0, 3)],
            count: 3,
            meaning: {
              en: 'Glory and praise be to Allah, as many times as He has creatures, as much as pleases Him, as heavy as His Throne and as vast as the ink of His words.',
              ru: 'Пречист Аллах, и хвала Ему — по числу Его творений, по мере Его довольства, по весу Его Трона и по обилию чернил для Его слов.',
              tr: 'Allah’ı, mahlûkatı adedince, zâtı hoşnut oluncaya dek, arşının ağırlığınca ve kelimelerinin mürekkebince hamd ile tesbih ederim.',
              ur: 'اللہ پاک ہے اور اسی کی تعریف ہے، اس کی مخلوق کی تعداد کے برابر، اس کی ذات کی رضا کے برابر، اس کے عرش کے وزن کے برابر اور اس کے کلمات کی روشنائی کے برابر۔',
            },
            instruction: IN_THE_MORNING,
            virtue: {
              ar: 'أخبر النبي ﷺ جويرية أن هذه الكلمات، ثلاث مرات، تزن ما ذكرت الله به منذ الصبح.',
              en: 'The Prophet ﷺ told Juwayriyah that these words, said three times, would outweigh all her remembrance since dawn.',
              ru: 'Пророк ﷺ сказал Джувайрии, что эти слова, произнесённые трижды, перевесят все её поминания с самого рассвета.',
              tr: 'Peygamber ﷺ Hz. Cüveyriye’ye, üç defa söylenen bu sözlerin onun sabahtan beri yaptığı zikirlerden ağır geleceğini bildirdi.',
              ur: 'نبی ﷺ نے جویریہ رضی اللہ عنہا سے فرمایا کہ تین بار کہے گئے یہ کلمات ان کے صبح سے اب تک کے سارے ذکر پر بھاری ہیں۔',
            },
          },
        ],
      },
      {
        number: 95,
        citations: ['ibnMajah 925', 'ibnSunni 54'],
        parts: [
          {
            ...BENEFICIAL_KNOWLEDGE,
            instruction: IN_THE_MORNING,
            virtue: SAID_AFTER_FAJR,
          },
        ],
      },
      {
        number: 96,
        citations: ['bukhari 6307', 'muslim 2702'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(0, 26)],
            count: 100,
            meaning: {
              en: 'I ask Allah’s forgiveness and turn to Him in repentance.',
              ru: 'Прошу у Аллаха прощения и каюсь перед Ним.',
              tr: 'Allah’tan bağışlanma diler, O’na tövbe ederim.',
              ur: 'میں اللہ سے بخشش مانگتا ہوں اور اس کے حضور توبہ کرتا ہوں۔',
            },
            instruction: {
              ar: 'مائة مرة في اليوم.',
              en: 'A hundred times a day.',
              ru: 'Сто раз в день.',
              tr: 'Günde yüz defa.',
              ur: 'دن میں سو بار۔',
            },
            virtue: {
              ar: 'كان النبي ﷺ يستغفر الله ويتوب إليه في اليوم مائة مرة.',
              en: 'The Prophet ﷺ asked Allah’s forgiveness and repented to Him a hundred times a day.',
              ru: 'Пророк ﷺ просил у Аллаха прощения и каялся перед Ним по сто раз в день.',
              tr: 'Peygamber ﷺ günde yüz defa Allah’a tövbe ve istiğfar ederdi.',
              ur: 'نبی ﷺ دن میں سو بار اللہ سے توبہ و استغفار کرتے تھے۔',
            },
          },
        ],
      },
      {
        number: 97,
        citations: ['ahmad 7898', 'nasaiAmal 590'],
        parts: [
          {
            ...PERFECT_WORDS,
            count: 3,
            instruction: {
              ar: 'إذا أمسى.',
              en: 'In the evening.',
              ru: 'Вечером.',
              tr: 'Akşam okunur.',
              ur: 'شام کے وقت۔',
            },
            virtue: {
              ar: 'من قالها ثلاث مرات حين يمسي لم تضره حُمة تلك الليلة.',
              en: 'Whoever says it three times in the evening is harmed by no venomous sting that night.',
              ru: 'Тому, кто трижды произнесёт это вечером, в ту ночь не повредит ядовитый укус.',
              tr: 'Bunu akşam üç defa söyleyene o gece zehirli hayvan sokması zarar vermez.',
              ur: 'جو شام کو اسے تین بار پڑھے، اس رات اسے کوئی زہریلا ڈنک نقصان نہیں دیتا۔',
            },
          },
        ],
      },
      {
        number: 98,
        citations: ['tabaraniMajma 10/120'],
        parts: [
          {
            title: {
              ar: 'الصلاة على النبي ﷺ',
              en: 'Blessings on the Prophet ﷺ',
              ru: 'Салават Пророку ﷺ',
              tr: 'Salavât-ı şerife',
              ur: 'درود شریف',
            },
            keywords: {
              en: 'salawat durood',
            },
            text: [quoteRow(0, 28, [1, 3]), quoteRow(0, 28, [5, 7])],
            count: 10,
            meaning: {
              en: 'O Allah, bless our Prophet Muhammad and grant him peace.',
              ru: 'О Аллах, ниспошли благословение и мир нашему Пророку Мухаммаду.',
              tr: 'Allah’ım! Peygamberimiz Muhammed’e salât ve selâm eyle.',
              ur: 'اے اللہ! ہمارے نبی محمد ﷺ پر درود و سلام بھیج۔',
            },
            virtue: {
              ar: 'من صلى على النبي ﷺ عشرًا حين يصبح وعشرًا حين يمسي أدركته شفاعته يوم القيامة.',
              en: 'Whoever invokes blessings on the Prophet ﷺ ten times in the morning and ten in the evening will receive his intercession on the Day of Resurrection.',
              ru: 'Кто призывает благословение на Пророка ﷺ по десять раз утром и вечером, удостоится его заступничества в День воскресения.',
              tr: 'Peygamber’e ﷺ sabah ve akşam onar defa salavat getiren, kıyamet günü onun şefaatine erişir.',
              ur: 'جو صبح و شام دس دس بار نبی ﷺ پر درود بھیجے، اسے قیامت کے دن آپ کی شفاعت نصیب ہوگی۔',
            },
          },
        ],
      },
    ],
  },
];
