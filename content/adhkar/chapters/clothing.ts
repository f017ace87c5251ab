import type { ChapterDefinition } from '../definitions';
import { quoteRow } from '../passages';
import { BASMALA } from './recurring';

export const CLOTHING_CHAPTERS: ChapterDefinition[] = [
  {
    number: 2,
    groupId: 'home',
    title: {
      ar: 'دعاء لبس الثوب',
      en: 'Getting dressed',
      ru: 'Надевая одежду',
      tr: 'Elbise giyerken',
      ur: 'لباس پہننے کی دعا',
    },
    keywords: {
      ar: 'ملابس',
      en: 'clothes garment',
      ru: 'одежда',
      tr: 'kıyafet',
      ur: 'کپڑے',
    },
    entries: [
      {
        number: 5,
        citations: ['abuDawud 4023'],
        parts: [
          {
            text: [quoteRow(3, 0, [1, 6]), quoteRow(3, 0, [7, 13])],
            meaning: {
              en: 'All praise belongs to Allah, who has dressed me in this garment and given it to me through no might or strength of my own.',
              ru: 'Хвала Аллаху, Который облачил меня в эту одежду и наделил меня ею без моих сил и стараний.',
              tr: 'Benim gücüm ve kuvvetim olmadan bana bu elbiseyi giydirip nasip eden Allah’a hamdolsun.',
              ur: 'سب تعریف اللہ کے لیے ہے جس نے مجھے یہ لباس پہنایا اور میری کسی طاقت اور قوت کے بغیر مجھے عطا کیا۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 3,
    groupId: 'home',
    title: {
      ar: 'دعاء لبس الثوب الجديد',
      en: 'Putting on new clothes',
      ru: 'Надевая новую одежду',
      tr: 'Yeni elbise giyerken',
      ur: 'نیا لباس پہننے کی دعا',
    },
    entries: [
      {
        number: 6,
        citations: ['abuDawud 4020', 'tirmidhi 1767'],
        parts: [
          {
            text: [quoteRow(4, 0)],
            meaning: {
              en: 'O Allah, Yours is the praise; it is You who dressed me in it. I ask You for its good and the good it was made for, and I seek refuge in You from its evil and the evil it was made for.',
              ru: 'О Аллах, Тебе хвала: это Ты облачил меня в неё. Прошу у Тебя добра этой одежды и добра, ради которого она сделана, и ищу у Тебя защиты от её зла и зла, ради которого она сделана.',
              tr: 'Allah’ım, hamd sana aittir; onu bana giydiren sensin. Kendisinin ve yapılış amacının hayrını senden ister, kendisinin ve yapılış amacının şerrinden sana sığınırım.',
              ur: 'اے اللہ! تیرے ہی لیے تعریف ہے، تو نے ہی مجھے یہ پہنایا۔ میں تجھ سے اس کی بھلائی اور جس مقصد کے لیے یہ بنا اس کی بھلائی مانگتا ہوں، اور اس کے شر اور جس مقصد کے لیے یہ بنا اس کے شر سے تیری پناہ مانگتا ہوں۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 4,
    groupId: 'home',
    title: {
      ar: 'الدعاء لمن لبس ثوبًا جديدًا',
      en: 'For someone wearing new clothes',
      ru: 'Тому, кто надел новую одежду',
      tr: 'Yeni elbise giyene',
      ur: 'نیا لباس پہننے والے کے لیے دعا',
    },
    entries: [
      {
        number: 7,
        citations: ['abuDawud 4020'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(4, 1)],
            meaning: {
              en: 'May you live to wear it out, and may Allah Most High give you another.',
              ru: 'Носи её до износа, и пусть Всевышний Аллах даст тебе новую.',
              tr: 'Üzerinde eskisin, yüce Allah da yenisini versin.',
              ur: 'تم اسے پہن کر پرانا کرو اور اللہ تعالیٰ اس کی جگہ اور دے۔',
            },
          },
        ],
      },
      {
        number: 8,
        citations: ['ibnMajah 3558'],
        parts: [
          {
            title: [1, 2],
            text: [quoteRow(4, 2)],
            meaning: {
              en: 'May you dress in new clothes, live a praiseworthy life and die a martyr.',
              ru: 'Одевайся в новое, проживи похвальную жизнь и умри шахидом.',
              tr: 'Yeniler giy, övülen bir ömür sür, şehit olarak öl.',
              ur: 'نیا پہنو، قابلِ تعریف زندگی گزارو اور شہادت کی موت پاؤ۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 5,
    groupId: 'home',
    title: {
      ar: 'ما يقول إذا وضع ثوبه',
      en: 'Undressing',
      ru: 'Снимая одежду',
      tr: 'Elbise çıkarırken',
      ur: 'لباس اتارتے وقت',
    },
    entries: [
      {
        number: 9,
        citations: ['tirmidhi 606'],
        parts: [BASMALA],
      },
    ],
  },
];
