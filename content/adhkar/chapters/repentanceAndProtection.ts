import type { ChapterDefinition } from '../definitions';
import { quoteRow } from '../passages';
import { ISTIADHAH } from './recurring';

export const REPENTANCE_AND_PROTECTION_CHAPTERS: ChapterDefinition[] = [
  {
    number: 42,
    groupId: 'prayer',
    title: {
      ar: 'دعاء الوسوسة في الصلاة والقراءة',
      en: 'Distracting whispers in prayer and recitation',
      ru: 'При наущениях в намазе и чтении Корана',
      tr: 'Namazda ve kıraatte vesvese gelince',
      ur: 'نماز اور قراءت میں وسوسہ آنے پر',
    },
    entries: [
      {
        number: 138,
        citations: ['muslim 2203'],
        parts: [
          {
            ...ISTIADHAH,
            count: 3,
            instruction: {
              ar: 'قله، واتفل على يسارك ثلاثًا.',
              en: 'Say this, and spit lightly to your left three times.',
              ru: 'Произнесите это и трижды слегка поплюйте влево.',
              tr: 'Bunu söyleyin ve sol yanınıza üç defa hafifçe tükürün.',
              ur: 'یہ پڑھیں اور بائیں طرف تین بار ہلکا سا تھتکاریں۔',
            },
            virtue: {
              ar: 'قال عثمان بن أبي العاص: ففعلت ذلك فأذهبه الله عني.',
              en: 'Uthman ibn Abi al-As did this, and Allah rid him of the whispers.',
              ru: 'Усман ибн Абу аль-Ас поступил так, и Аллах избавил его от наущений.',
              tr: 'Osman b. Ebü’l-Âs böyle yaptı, Allah da vesveseyi ondan giderdi.',
              ur: 'عثمان بن ابی العاص رضی اللہ عنہ نے ایسا کیا تو اللہ نے ان سے وسوسہ دور کر دیا۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 43,
    groupId: 'hardship',
    title: {
      ar: 'دعاء من استصعب عليه أمر',
      en: 'When something is difficult',
      ru: 'В трудном деле',
      tr: 'Bir iş zor gelince',
      ur: 'کوئی کام مشکل ہو جائے تو',
    },
    keywords: {
      ar: 'تيسير امتحان',
      en: 'ease exam difficulty',
      ru: 'экзамен облегчение трудность',
      tr: 'sınav kolaylık',
      ur: 'آسانی امتحان',
    },
    entries: [
      {
        number: 139,
        citations: ['ibnHibban 2427', 'ibnSunni 351'],
        parts: [
          {
            text: [quoteRow(42, 0)],
            meaning: {
              en: 'O Allah, nothing is easy unless You make it so, and when You will, You make the hard way easy.',
              ru: 'О Аллах, легко лишь то, что облегчил Ты, и по Своей воле Ты делаешь трудное лёгким.',
              tr: 'Allah’ım! Sen kolaylaştırmadıkça hiçbir şey kolay değildir. Dilediğinde sarp olanı da kolay edersin.',
              ur: 'اے اللہ! آسان وہی ہے جسے تو آسان کر دے، اور تو جب چاہے مشکل کو آسان کر دیتا ہے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 44,
    groupId: 'praise',
    title: {
      ar: 'ما يقول ويفعل من أذنب ذنبًا',
      en: 'After committing a sin',
      ru: 'Совершив грех',
      tr: 'Günah işleyince',
      ur: 'گناہ ہو جانے پر',
    },
    keywords: {
      ar: 'توبة',
      en: 'repentance tawbah',
      ru: 'покаяние тауба',
      tr: 'tövbe',
      ur: 'توبہ',
    },
    entries: [
      {
        number: 140,
        citations: ['abuDawud 1521', 'tirmidhi 406'],
        narration: {
          text: [quoteRow(43, 0)],
          meaning: {
            en: 'Whenever a servant sins, then purifies themselves well, stands to pray two rak‘ahs and asks Allah’s forgiveness, Allah forgives them.',
            ru: 'Если раб согрешит, а затем тщательно очистится, встанет, совершит два ракаата и попросит у Аллаха прощения, Аллах непременно простит его.',
            tr: 'Bir kul günah işler, ardından güzelce temizlenir, kalkıp iki rekât kılar ve Allah’tan af dilerse Allah onu mutlaka affeder.',
            ur: 'جو بندہ گناہ کر بیٹھے، پھر اچھی طرح وضو کرے، کھڑے ہو کر دو رکعت پڑھے اور اللہ سے بخشش مانگے، اللہ اسے ضرور بخش دیتا ہے۔',
          },
        },
      },
    ],
  },
  {
    number: 45,
    groupId: 'protection',
    title: {
      ar: 'دعاء طرد الشيطان ووساوسه',
      en: 'Driving away Satan and his whispers',
      ru: 'Чтобы отогнать шайтана и его наущения',
      tr: 'Şeytanı ve vesvesesini kovmak için',
      ur: 'شیطان اور اس کے وسوسے دور کرنے کے لیے',
    },
    keywords: {
      en: 'shaytan devil waswas',
      ru: 'васвас',
    },
    entries: [
      {
        number: 141,
        citations: ['abuDawud', 'ibnMajah 807'],
        narration: {
          text: [quoteRow(44, 0)],
          meaning: {
            en: 'Seek refuge in Allah from him.',
            ru: 'Просите у Аллаха защиты от него.',
            tr: 'Ondan Allah’a sığının.',
            ur: 'اس سے اللہ کی پناہ مانگیں۔',
          },
        },
      },
      {
        number: 142,
        citations: ['bukhari 608', 'muslim 389'],
        narration: {
          text: [quoteRow(44, 1)],
          meaning: {
            en: 'Call the Athan.',
            ru: 'Произносите азан.',
            tr: 'Ezan okuyun.',
            ur: 'اذان دیں۔',
          },
        },
      },
      {
        number: 143,
        citations: ['muslim 780'],
        narration: {
          text: [quoteRow(44, 2)],
          meaning: {
            en: 'Say the adhkar and recite the Qur’an.',
            ru: 'Поминайте Аллаха и читайте Коран.',
            tr: 'Zikredin ve Kur’an okuyun.',
            ur: 'اذکار پڑھیں اور قرآن کی تلاوت کریں۔',
          },
        },
      },
    ],
  },
  {
    number: 46,
    groupId: 'hardship',
    title: {
      ar: 'الدعاء حينما يقع ما لا يرضاه أو غُلب على أمره',
      en: 'After a setback',
      ru: 'Когда случилось нежеланное',
      tr: 'İstenmeyen bir şey olunca',
      ur: 'ناپسندیدہ بات یا بے بسی پیش آنے پر',
    },
    entries: [
      {
        number: 144,
        citations: ['muslim 2664'],
        parts: [
          {
            text: [quoteRow(45, 0)],
            meaning: {
              en: 'This is Allah’s decree, and He does what He wills.',
              ru: 'Так предопределил Аллах, и Он делает, что Ему угодно.',
              tr: 'Bu Allah’ın takdiridir; O ne dilerse onu yapar.',
              ur: 'یہ اللہ کی تقدیر ہے، اور اس نے جو چاہا کیا۔',
            },
            virtue: {
              ar: 'أمر النبي ﷺ أن يقال هذا بدل «لو أني فعلت»؛ فإن «لو» تفتح عمل الشيطان.',
              en: 'The Prophet ﷺ said to say this instead of “If only I had…”, because “if only” opens the way for Satan.',
              ru: 'Пророк ﷺ велел говорить это вместо «Если бы я…», потому что «если бы» открывает путь шайтану.',
              tr: 'Peygamber ﷺ “Keşke şöyle yapsaydım” yerine bunu söylemeyi emretti; çünkü “keşke” şeytana kapı açar.',
              ur: 'نبی ﷺ نے «اگر میں یوں کرتا» کی جگہ یہ کہنے کا حکم دیا، کیونکہ «اگر» شیطان کے لیے دروازہ کھولتا ہے۔',
            },
          },
        ],
      },
    ],
  },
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
              en: 'May Allah bless you in the child given to you. May you thank the Giver, may the child reach full strength, and may you enjoy their devotion.',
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
