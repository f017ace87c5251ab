import type { ChapterDefinition, PartDefinition } from '../definitions';
import { quoteRow } from '../passages';
import { TAHMID } from './recurring';

const REPLY_AFTER_SNEEZING: PartDefinition = {
  title: [1, 2],
  text: [quoteRow(77, 0)],
  meaning: {
    en: 'May Allah guide you and put your affairs right.',
    ru: 'Пусть Аллах направит вас и устроит ваши дела.',
    tr: 'Allah sizi doğruya iletsin, hâlinizi düzeltsin.',
    ur: 'اللہ تمہیں ہدایت دے اور تمہارا حال درست کرے۔',
  },
};

export const SNEEZING_AND_MARRIAGE_CHAPTERS: ChapterDefinition[] = [
  {
    number: 77,
    groupId: 'manners',
    title: {
      ar: 'دعاء العطاس',
      en: 'Sneezing',
      ru: 'При чихании',
      tr: 'Aksırınca',
      ur: 'چھینک کی دعائیں',
    },
    keywords: {
      en: 'sneeze',
      ru: 'чихнуть чихание',
      tr: 'hapşırma',
    },
    entries: [
      {
        number: 188,
        citations: ['bukhari 7/125'],
        parts: [
          {
            ...TAHMID,
            instruction: {
              ar: [quoteRow(76, 0, [1, 4])],
              en: 'When you sneeze, say:',
              ru: 'Чихнув, скажите:',
              tr: 'Aksırınca şöyle deyin:',
              ur: 'چھینک آئے تو کہیں:',
            },
          },
          {
            title: [1, 2],
            text: [quoteRow(76, 0, [12, 13])],
            meaning: {
              en: 'May Allah show you mercy.',
              ru: 'Да смилуется над тобой Аллах.',
              tr: 'Allah sana rahmet etsin.',
              ur: 'اللہ تم پر رحم فرمائے۔',
            },
            instruction: {
              ar: [quoteRow(76, 0, [7, 11])],
              en: 'Your brother or companion answers:',
              ru: 'Брат или спутник отвечает:',
              tr: 'Kardeşiniz veya arkadaşınız şöyle der:',
              ur: 'بھائی یا ساتھی جواب میں کہے:',
            },
          },
          {
            ...REPLY_AFTER_SNEEZING,
            instruction: {
              ar: [quoteRow(76, 0, [14, 19])],
              en: 'When they have said that, reply:',
              ru: 'Услышав это, ответьте:',
              tr: 'O böyle deyince şu karşılığı verin:',
              ur: 'وہ یہ کہے تو جواب دیں:',
            },
          },
        ],
      },
    ],
  },
  {
    number: 78,
    groupId: 'manners',
    title: {
      ar: 'ما يقال للكافر إذا عطس فحمد الله',
      en: 'When a non-Muslim sneezes and praises Allah',
      ru: 'Если немусульманин чихнул и восхвалил Аллаха',
      tr: 'Aksırıp hamdeden gayrimüslime',
      ur: 'غیر مسلم چھینک کر الحمد للہ کہے تو',
    },
    entries: [
      {
        number: 189,
        citations: ['tirmidhi 5/82', 'abuDawud 4/308', 'ahmad 19586'],
        parts: [REPLY_AFTER_SNEEZING],
      },
    ],
  },
  {
    number: 79,
    groupId: 'family',
    title: {
      ar: 'الدعاء للمتزوج',
      en: 'For a newlywed',
      ru: 'За новобрачного',
      tr: 'Yeni evlenene',
      ur: 'شادی کرنے والے کے لیے دعا',
    },
    keywords: {
      ar: 'زواج نكاح عرس',
      en: 'marriage wedding nikah',
      ru: 'свадьба никах брак',
      tr: 'evlilik düğün nikâh',
      ur: 'نکاح',
    },
    entries: [
      {
        number: 190,
        citations: ['abuDawud 2130', 'tirmidhi 1091', 'ibnMajah 1905'],
        parts: [
          {
            text: [quoteRow(78, 0)],
            meaning: {
              en: 'May Allah bless you, send blessings down on you, and bring the two of you together in goodness.',
              ru: 'Пусть Аллах дарует тебе благодать, осенит тебя ею и свяжет вас двоих добром.',
              tr: 'Allah sana bereket versin, bereketini üzerinden eksik etmesin, ikinizi hayırda buluştursun.',
              ur: 'اللہ تمہیں برکت دے، تم پر برکت نازل کرے اور تم دونوں کو خیر کے ساتھ جمع رکھے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 80,
    groupId: 'family',
    title: {
      ar: 'دعاء المتزوج وشراء الدابة',
      en: 'On marrying, or buying a mount',
      ru: 'При женитьбе и покупке верхового животного',
      tr: 'Evlenince veya binek alınca',
      ur: 'شادی کرنے یا سواری خریدنے پر',
    },
    keywords: {
      ar: 'زواج',
      en: 'marriage wedding',
      ru: 'свадьба брак',
      tr: 'evlilik',
      ur: 'نکاح',
    },
    entries: [
      {
        number: 191,
        citations: ['abuDawud 2160', 'ibnMajah 1918'],
        parts: [
          {
            text: [quoteRow(79, 0, [10, 25])],
            meaning: {
              en: 'O Allah, I ask You for the good in her and the good of the nature You gave her, and I seek refuge in You from the evil in her and the evil of the nature You gave her.',
              ru: 'О Аллах, прошу у Тебя её добра и добра того нрава, с которым Ты её создал, и ищу у Тебя защиты от её зла и зла того нрава, с которым Ты её создал.',
              tr: 'Allah’ım! Onun hayrını ve ona verdiğin huyun hayrını senden ister; onun şerrinden ve ona verdiğin huyun şerrinden sana sığınırım.',
              ur: 'اے اللہ! میں تجھ سے اس کی بھلائی اور جس طبیعت پر تو نے اسے بنایا اس کی بھلائی مانگتا ہوں، اور اس کے شر اور جس طبیعت پر تو نے اسے بنایا اس کے شر سے تیری پناہ چاہتا ہوں۔',
            },
            instruction: {
              ar: 'إذا تزوج أحدكم امرأة، أو إذا اشترى خادمًا، فليقل هذا الدعاء. وإذا اشترى بعيرًا فليأخذ بذروة سنامه وليقل مثل ذلك.',
              en: 'A man says this on marrying a woman or acquiring a servant. On buying a camel, he holds the top of its hump and says the same.',
              ru: 'Это говорят, взяв жену или приобретя слугу. Купив верблюда, берутся за верх его горба и говорят то же.',
              tr: 'Bir kadınla evlenen veya hizmetçi edinen bunu söyler. Deve satın alan da hörgücünün tepesinden tutup aynısını söyler.',
              ur: 'آدمی نکاح کرے یا خادم خریدے تو یہ پڑھے۔ اونٹ خریدے تو اس کے کوہان کی چوٹی پکڑ کر یہی کہے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 81,
    groupId: 'family',
    title: {
      ar: 'الدعاء قبل إتيان الزوجة',
      en: 'Before marital intimacy',
      ru: 'Перед супружеской близостью',
      tr: 'Eşiyle birlikte olmadan önce',
      ur: 'بیوی کے پاس جانے سے پہلے',
    },
    entries: [
      {
        number: 192,
        citations: ['bukhari 141', 'muslim 1434'],
        parts: [
          {
            text: [quoteRow(80, 0)],
            meaning: {
              en: 'In Allah’s name. O Allah, keep Satan far from us, and keep Satan far from what You grant us.',
              ru: 'С именем Аллаха. О Аллах, отведи шайтана от нас и отведи шайтана от того, кого Ты нам даруешь.',
              tr: 'Allah’ın adıyla. Allah’ım! Şeytanı bizden de bize nasip edeceğinden de uzak tut.',
              ur: 'اللہ کے نام سے۔ اے اللہ! ہمیں شیطان سے دور رکھ، اور جو اولاد تو ہمیں دے اس سے بھی شیطان کو دور رکھ۔',
            },
            virtue: {
              ar: 'إن قُضي بينهما ولد لم يضره الشيطان.',
              en: 'If a child is decreed for them, Satan will not harm it.',
              ru: 'Если им суждён ребёнок, шайтан не повредит ему.',
              tr: 'Bir çocukları olması takdir edilmişse şeytan ona zarar veremez.',
              ur: 'اگر ان کے ہاں اولاد مقدر ہو تو شیطان اسے نقصان نہیں پہنچائے گا۔',
            },
          },
        ],
      },
    ],
  },
];
