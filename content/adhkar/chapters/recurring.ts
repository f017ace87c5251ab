import type { Annotation, PartDefinition } from '../definitions';
import { quoteAyat, quoteRow } from '../passages';

// Texts that chapters in more than one file use.

export const TAHLIL: PartDefinition = {
  title: [1, 5],
  text: [quoteRow(25, 3, [9, 25])],
  meaning: {
    en: 'There is no god but Allah alone, who has no partner. His is the dominion and His is the praise, and He has power over everything.',
    ru: 'Нет божества, кроме Аллаха, Единственного, не имеющего сотоварища. Власть — Его, и хвала — Ему, и Он властен над всякой вещью.',
    tr: 'Allah’tan başka ilâh yoktur; O birdir, ortağı yoktur. Hükümranlık O’nun, hamd O’nundur. O her şeye kadirdir.',
    ur: 'اللہ کے سوا کوئی معبود نہیں، وہ اکیلا ہے، اس کا کوئی شریک نہیں۔ اسی کی بادشاہی ہے اور اسی کے لیے تعریف ہے، اور وہ ہر چیز پر قادر ہے۔',
  },
};

export const TASBIH: PartDefinition = {
  title: [1, 2],
  text: [quoteRow(25, 3, [1, 2])],
  meaning: {
    en: 'Glory be to Allah.',
    ru: 'Пречист Аллах.',
    tr: 'Allah her türlü noksanlıktan münezzehtir.',
    ur: 'اللہ پاک ہے۔',
  },
};

export const TAHMID: PartDefinition = {
  title: [1, 2],
  text: [quoteRow(76, 0, [5, 6])],
  meaning: {
    en: 'All praise belongs to Allah.',
    ru: 'Хвала Аллаху.',
    tr: 'Hamd Allah’a mahsustur.',
    ur: 'سب تعریف اللہ کے لیے ہے۔',
  },
};

export const TAKBIR: PartDefinition = {
  title: [1, 2],
  text: [quoteRow(121, 1)],
  meaning: {
    en: 'Allah is the Greatest.',
    ru: 'Аллах превелик.',
    tr: 'Allah en büyüktür.',
    ur: 'اللہ سب سے بڑا ہے۔',
  },
};

export const TASBIH_WITH_PRAISE: PartDefinition = {
  title: [1, 3],
  text: [quoteRow(129, 0, [8, 10])],
  meaning: {
    en: 'Glory be to Allah, and praise be to Him.',
    ru: 'Пречист Аллах, и хвала Ему.',
    tr: 'Allah’ı hamd ile tesbih ederim.',
    ur: 'اللہ پاک ہے اور اسی کی تعریف ہے۔',
  },
};

export const PERFECT_WORDS: PartDefinition = {
  title: [1, 3],
  text: [quoteRow(103, 0)],
  meaning: {
    en: 'I seek refuge in Allah’s perfect words from the evil of what He created.',
    ru: 'Ищу защиты в совершенных словах Аллаха от зла Его творений.',
    tr: 'Yarattıklarının şerrinden Allah’ın eksiksiz kelimelerine sığınırım.',
    ur: 'میں اللہ کے کامل کلمات کی پناہ لیتا ہوں اس کی مخلوق کے شر سے۔',
  },
};

export const BENEFICIAL_KNOWLEDGE: PartDefinition = {
  title: {
    ar: 'سؤال العلم النافع',
    en: 'For beneficial knowledge',
    ru: 'О полезном знании',
    tr: 'Faydalı ilim duası',
    ur: 'علمِ نافع کی دعا',
  },
  text: [quoteRow(0, 15)],
  meaning: {
    en: 'O Allah, I ask You for knowledge that benefits, wholesome provision and accepted deeds.',
    ru: 'О Аллах, я прошу у Тебя знания, приносящего пользу, чистого пропитания и принятых деяний.',
    tr: 'Allah’ım! Senden fayda veren ilim, temiz rızık ve kabul edilen amel dilerim.',
    ur: 'اے اللہ! میں تجھ سے نفع دینے والا علم، پاکیزہ رزق اور قبول ہونے والا عمل مانگتا ہوں۔',
  },
};

export const AYAT_AL_KURSI: PartDefinition = {
  title: {
    ar: 'آية الكرسي',
    en: 'Ayat al-Kursi',
    ru: 'Аят аль-Курси',
    tr: 'Âyetü’l-Kürsî',
    ur: 'آیت الکرسی',
  },
  keywords: {
    en: 'ayatul throne verse',
    ru: 'аятуль аятул',
    tr: 'ayetel',
  },
  text: [quoteAyat(2, 255)],
};

export const AL_IKHLAS: PartDefinition = {
  title: {
    ar: 'سورة الإخلاص',
    en: 'Surah al-Ikhlas',
    ru: 'Сура «Аль-Ихляс»',
    tr: 'İhlâs sûresi',
    ur: 'سورۃ الاخلاص',
  },
  text: [quoteAyat(112, 1, 4)],
};

export const AL_FALAQ: PartDefinition = {
  title: {
    ar: 'سورة الفلق',
    en: 'Surah al-Falaq',
    ru: 'Сура «Аль-Фаляк»',
    tr: 'Felak sûresi',
    ur: 'سورۃ الفلق',
  },
  text: [quoteAyat(113, 1, 5)],
};

export const AN_NAS: PartDefinition = {
  title: {
    ar: 'سورة الناس',
    en: 'Surah an-Nas',
    ru: 'Сура «Ан-Нас»',
    tr: 'Nâs sûresi',
    ur: 'سورۃ الناس',
  },
  text: [quoteAyat(114, 1, 6)],
};

export const ISTIADHAH: PartDefinition = {
  title: [1, 5],
  text: [quoteRow(81, 0)],
  meaning: {
    en: 'I seek refuge in Allah from Satan, the outcast.',
    ru: 'Ищу у Аллаха защиты от проклятого шайтана.',
    tr: 'Kovulmuş şeytandan Allah’a sığınırım.',
    ur: 'میں شیطان مردود سے اللہ کی پناہ مانگتا ہوں۔',
  },
};

export const BASMALA: PartDefinition = {
  title: [1, 2],
  text: [quoteRow(5, 0)],
  meaning: {
    en: 'In the name of Allah.',
    ru: 'С именем Аллаха.',
    tr: 'Allah’ın adıyla.',
    ur: 'اللہ کے نام سے۔',
  },
};

export const HAWQALA: PartDefinition = {
  title: [1, 6],
  text: [quoteRow(15, 0, [15, 20])],
  meaning: {
    en: 'There is no might or strength except through Allah.',
    ru: 'Сила и мощь — только от Аллаха.',
    tr: 'Güç de kuvvet de ancak Allah iledir.',
    ur: 'اللہ کی مدد کے بغیر نہ کوئی طاقت ہے نہ قوت۔',
  },
};

export const SHORT_TAHLIL: PartDefinition = {
  title: [1, 4],
  text: [quoteRow(125, 0)],
  meaning: {
    en: 'There is no god but Allah.',
    ru: 'Нет божества, кроме Аллаха.',
    tr: 'Allah’tan başka ilâh yoktur.',
    ur: 'اللہ کے سوا کوئی معبود نہیں۔',
  },
};

export const EXPIATION: PartDefinition = {
  title: [1, 3],
  text: [quoteRow(84, 0)],
  meaning: {
    en: 'Glory and praise be to You, O Allah. I testify that there is no god but You. I ask Your forgiveness and repent to You.',
    ru: 'Пречист Ты, о Аллах, и Тебе хвала. Свидетельствую: нет божества, кроме Тебя. Прошу Твоего прощения и каюсь перед Тобой.',
    tr: 'Allah’ım! Seni hamd ile tesbih ederim. Şahitlik ederim ki senden başka ilâh yoktur. Bağışlamanı diler, sana tövbe ederim.',
    ur: 'اے اللہ! تو پاک ہے اور تیری ہی تعریف ہے۔ میں گواہی دیتا ہوں کہ تیرے سوا کوئی معبود نہیں۔ میں تجھ سے بخشش مانگتا ہوں اور تیرے حضور توبہ کرتا ہوں۔',
  },
};

export const REFUGE_IN_HIS_PLEASURE: PartDefinition = {
  title: [1, 4],
  text: [quoteRow(31, 1)],
  meaning: {
    en: 'O Allah, I seek refuge in Your pleasure from Your anger, and in Your pardon from Your punishment; I seek refuge in You from You. I cannot praise You enough: You are just as You have praised Yourself.',
    ru: 'О Аллах, ищу защиты в Твоём довольстве от Твоего гнева, в Твоём помиловании — от Твоей кары, и у Тебя — от Тебя. Мне не воздать Тебе всей хвалы: Ты таков, каким Сам восхвалил Себя.',
    tr: 'Allah’ım! Gazabından hoşnutluğuna, cezalandırmandan affına, senden yine sana sığınırım. Seni lâyıkıyla övemem; sen kendini nasıl övdüysen öylesin.',
    ur: 'اے اللہ! میں تیری ناراضی سے تیری رضا کی، تیری سزا سے تیری معافی کی، اور تجھ سے تیری ہی پناہ مانگتا ہوں۔ میں تیری تعریف کا حق ادا نہیں کر سکتا، تو ویسا ہی ہے جیسی تو نے خود اپنی تعریف کی۔',
  },
};

export const REFUGE_FROM_WORRY: PartDefinition = {
  title: {
    ar: 'الاستعاذة من الهم والدَّين',
    en: 'Refuge from worry and debt',
    ru: 'Защита от тревоги и долгов',
    tr: 'Kaygı ve borçtan sığınma',
    ur: 'فکر اور قرض سے پناہ',
  },
  text: [quoteRow(33, 1)],
  meaning: {
    en: 'O Allah, I seek refuge in You from worry and grief, from helplessness and idleness, from stinginess and cowardice, from crushing debt and from being overpowered by others.',
    ru: 'О Аллах, ищу у Тебя защиты от тревоги и печали, от бессилия и лени, от скупости и трусости, от тяжести долга и людского гнёта.',
    tr: 'Allah’ım! Kaygıdan ve üzüntüden, çaresizlikten ve tembellikten, cimrilikten ve korkaklıktan, bel büken borçtan ve insanların baskısından sana sığınırım.',
    ur: 'اے اللہ! میں تیری پناہ مانگتا ہوں فکر اور غم سے، بے بسی اور سستی سے، بخل اور بزدلی سے، قرض کے بوجھ اور لوگوں کے غلبے سے۔',
  },
};

export const SAID_AFTER_FAJR: Annotation = {
  ar: 'كان النبي ﷺ يقوله إذا سلّم من صلاة الصبح.',
  en: 'The Prophet ﷺ said this when he finished the Fajr prayer.',
  ru: 'Пророк ﷺ произносил это, завершив утренний намаз.',
  tr: 'Peygamber ﷺ sabah namazında selâm verince bu duayı okurdu.',
  ur: 'نبی ﷺ فجر کی نماز کا سلام پھیر کر یہ دعا پڑھتے تھے۔',
};

export const TAUGHT_TO_ABU_BAKR: Annotation = {
  ar: 'علّمه النبي ﷺ أبا بكر ليقوله إذا أصبح وإذا أمسى وإذا أخذ مضجعه.',
  en: 'The Prophet ﷺ taught Abu Bakr to say this in the morning, in the evening and on going to bed.',
  ru: 'Пророк ﷺ научил Абу Бакра произносить это утром, вечером и перед сном.',
  tr: 'Peygamber ﷺ bunu Hz. Ebû Bekir’e sabah, akşam ve yatarken okuması için öğretti.',
  ur: 'نبی ﷺ نے ابو بکر رضی اللہ عنہ کو یہ دعا صبح، شام اور سوتے وقت پڑھنے کے لیے سکھائی۔',
};

export const NAME_THE_PERSON: Annotation = {
  ar: 'يسمّي الشخص باسمه مكان «فلان».',
  en: 'Say the person’s name in place of “fulan” (so-and-so).',
  ru: 'Вместо «фулян» (такой-то) назовите имя человека.',
  tr: '“Fülân” yerine kişinin adını söyleyin.',
  ur: '«فلان» کی جگہ اس شخص کا نام لیں۔',
};
