import type { ChapterDefinition } from '../definitions';
import { quoteRow } from '../passages';

export const CHILDREN_CHAPTERS: ChapterDefinition[] = [
  {
    number: 47,
    groupId: 'family',
    title: {
      ar: 'تهنئة المولود له وجوابه',
      en: 'Congratulating a new parent, and the reply',
      ru: 'Поздравление с рождением ребёнка и ответ',
      tr: 'Çocuğu olanı tebrik ve cevabı',
      ur: 'بچے کی مبارک باد اور اس کا جواب',
    },
    keywords: {
      ar: 'ولادة',
      en: 'baby birth newborn child',
      ru: 'новорождённый ребёнок',
      tr: 'bebek doğum çocuk',
      ur: 'پیدائش بچہ',
    },
    entries: [
      {
        number: 145,
        citations: ['nawawi'],
        parts: [
          {
            title: {
              ar: 'تهنئة المولود له',
              en: 'Congratulating a new parent',
              ru: 'Поздравление с рождением ребёнка',
              tr: 'Çocuğu olanı tebrik',
              ur: 'بچے کی مبارک باد',
            },
            text: [quoteRow(46, 0, [1, 12])],
            meaning: {
              en: 'May Allah bless you in the child given to you. May you thank the Giver, may the child reach full strength, and may the child be dutiful to you.',
              ru: 'Пусть Аллах сделает благодатным для тебя дарованное дитя. Будь благодарен Дарителю; пусть ребёнок достигнет зрелости и будет добр к тебе.',
              tr: 'Sana bağışlanan yavruyu Allah mübarek etsin. Bağışlayana şükredesin; çocuğun olgunluk çağına ersin, sen de onun iyiliğini göresin.',
              ur: 'اللہ تمہیں اس عطا کیے ہوئے بچے میں برکت دے، تم دینے والے کا شکر ادا کرو، یہ اپنی جوانی کو پہنچے اور تمہیں اس کا حسنِ سلوک نصیب ہو۔',
            },
          },
          {
            title: {
              ar: 'جواب التهنئة',
              en: 'The parent’s reply',
              ru: 'Ответ на поздравление',
              tr: 'Tebrike cevap',
              ur: 'مبارک باد کا جواب',
            },
            text: [quoteRow(46, 0, [17, 29])],
            meaning: {
              en: 'May Allah bless you and send blessings down on you. May Allah repay you with good, grant you the same, and make your reward abundant.',
              ru: 'Пусть Аллах дарует тебе благодать и осенит тебя ею, отплатит тебе добром, пошлёт тебе такой же дар и умножит твою награду.',
              tr: 'Allah sana bereket versin, bereketini üzerinden eksik etmesin. Allah seni hayırla ödüllendirsin, sana da aynısını nasip etsin, sevabını bol eylesin.',
              ur: 'اللہ تمہیں برکت دے اور تم پر برکت نازل کرے، اللہ تمہیں جزائے خیر دے، تمہیں بھی ایسا ہی عطا کرے اور تمہارا ثواب بڑھائے۔',
            },
            instruction: {
              ar: [quoteRow(46, 0, [13, 16])],
              en: 'The one congratulated replies:',
              ru: 'Тот, кого поздравили, отвечает:',
              tr: 'Tebrik edilen şöyle karşılık verir:',
              ur: 'جسے مبارک باد دی جائے وہ جواب میں کہے:',
            },
          },
        ],
      },
    ],
  },
  {
    number: 48,
    groupId: 'family',
    title: {
      ar: 'ما يعوَّذ به الأولاد',
      en: 'Protection for children',
      ru: 'Защита для детей',
      tr: 'Çocukları korumak için',
      ur: 'بچوں کی حفاظت کی دعا',
    },
    keywords: {
      ar: 'رقية أطفال عين',
      en: 'ruqyah evil eye kids',
      ru: 'рукъя сглаз дети ребёнок',
      tr: 'nazar rukye',
      ur: 'نظر دم بچے',
    },
    entries: [
      {
        number: 146,
        citations: ['bukhari 3371'],
        parts: [
          {
            text: [quoteRow(47, 0, [14, 25])],
            meaning: {
              en: 'I place you both under the protection of Allah’s perfect words, from every devil and venomous creature, and from every harmful eye.',
              ru: 'Вверяю вас обоих защите совершенных слов Аллаха от любого шайтана, любой ядовитой твари и любого вредящего взгляда.',
              tr: 'İkinizi de bütün şeytanlara, zehirli hayvanlara ve kem gözlere karşı Allah’ın eksiksiz kelimelerine emanet ederim.',
              ur: 'میں تم دونوں کو اللہ کے کامل کلمات کی پناہ میں دیتا ہوں، ہر شیطان اور زہریلے جانور سے اور ہر لگنے والی نظر سے۔',
            },
            virtue: {
              ar: [quoteRow(47, 0, [1, 13])],
              en: 'The Prophet ﷺ sought protection for al-Hasan and al-Husayn with these words.',
              ru: 'Этими словами Пророк ﷺ просил защиты для аль-Хасана и аль-Хусейна.',
              tr: 'Peygamber ﷺ, Hz. Hasan ile Hz. Hüseyin’in korunması için böyle dua ederdi.',
              ur: 'نبی ﷺ حسن اور حسین رضی اللہ عنہما کو ان کلمات سے اللہ کی پناہ میں دیتے تھے۔',
            },
          },
        ],
      },
    ],
  },
];
