import type { ChapterDefinition } from '../definitions';
import { quoteRow } from '../passages';
import { REFUGE_IN_HIS_PLEASURE } from './recurring';

export const WITR_CHAPTERS: ChapterDefinition[] = [
  {
    number: 32,
    groupId: 'prayer',
    title: {
      ar: 'دعاء قنوت الوتر',
      en: 'Qunut in the witr prayer',
      ru: 'Кунут в намазе витр',
      tr: 'Vitirde kunut duaları',
      ur: 'وتر میں دعائے قنوت',
    },
    entries: [
      {
        number: 116,
        citations: ['abuDawud 1425', 'tirmidhi 464', 'bayhaqi 2/209'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(31, 0)],
            meaning: {
              en: 'O Allah, guide me among those You have guided, keep me well among those You have kept well, and take me into Your care among those You have cared for. Bless me in what You have given, and shield me from the evil of what You have ordained, for You ordain and nothing is ordained over You. One whom You befriend is never humbled, and one whom You oppose is never honoured. Blessed are You, our Lord, and exalted.',
              ru: 'О Аллах, направь меня вместе с теми, кого Ты направил, дай мне благополучие вместе с теми, кому Ты его дал, и возьми меня под Свою опеку вместе с теми, кого Ты опекаешь. Сделай благодатным для меня Твой дар и убереги меня от зла того, что Ты предопределил, ведь решение выносишь Ты, а над Тобой его не выносит никто. Не унизится тот, кому Ты друг, и не возвысится тот, кому Ты враг. Благословен Ты, наш Господь, и возвышен.',
              tr: 'Allah’ım! Doğruya ilettiklerinle birlikte beni de ilet, afiyete erdirdiklerinle birlikte beni de erdir, himayene aldıklarınla birlikte beni de al. İhsan ettiklerini bana bereketli kıl, takdir ettiklerinin şerrinden beni koru. Hükmü sen verirsin, sana karşı hüküm verilemez. Senin dost olduğun alçalmaz, düşman olduğun yücelmez. Rabbimiz, sen mübareksin, yücesin.',
              ur: 'اے اللہ! جنہیں تو نے ہدایت دی ان کے ساتھ مجھے بھی ہدایت دے، جنہیں عافیت دی ان کے ساتھ مجھے بھی عافیت دے، اور جن کا تو کارساز بنا ان کے ساتھ میرا بھی کارساز بن۔ جو تو نے دیا اس میں مجھے برکت دے اور جو تو نے مقدر کیا اس کے شر سے مجھے بچا، کیونکہ تو ہی فیصلہ کرتا ہے اور تیرے خلاف فیصلہ نہیں ہوتا۔ جس کا تو دوست ہو وہ ذلیل نہیں ہوتا اور جس کا تو دشمن ہو وہ عزت نہیں پاتا۔ اے ہمارے رب! تو بابرکت اور بلند ہے۔',
            },
          },
        ],
      },
      {
        number: 117,
        citations: ['abuDawud 1427', 'tirmidhi 3566', 'ibnMajah 1179'],
        parts: [REFUGE_IN_HIS_PLEASURE],
      },
      {
        number: 118,
        citations: ['bayhaqi 2/211'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(31, 2)],
            meaning: {
              en: 'O Allah, You alone we worship; for You we pray and prostrate; towards You we strive and hurry to serve. We hope in Your mercy and dread Your punishment, for Your punishment will overtake the disbelievers. O Allah, we ask Your help and Your forgiveness, we praise You for all good and are not ungrateful to You. We believe in You and yield to You, and we renounce whoever denies You.',
              ru: 'О Аллах, Тебе одному мы поклоняемся, ради Тебя совершаем намаз и падаем ниц, к Тебе стремимся и спешим служить Тебе. Мы надеемся на Твою милость и боимся Твоей кары, ведь Твоя кара настигнет неверующих. О Аллах, мы просим у Тебя помощи и прощения, восхваляем Тебя за всё благое и не проявляем к Тебе неблагодарности. Мы верим в Тебя, покоряемся Тебе и отстраняемся от тех, кто Тебя отвергает.',
              tr: 'Allah’ım! Kulluğumuz yalnız sanadır; namazımız ve secdemiz senin içindir. Sana koşar, hizmetine can atarız. Rahmetini umar, azabından çekiniriz; azabın inkârcılara mutlaka erişir. Allah’ım! Senden yardım ve mağfiret isteriz, seni hayırla överiz, sana nankörlük etmeyiz. Sana inanır, sana boyun eğer, seni inkâr edenden uzaklaşırız.',
              ur: 'اے اللہ! ہم تیری ہی عبادت کرتے ہیں، تیرے ہی لیے نماز پڑھتے اور سجدہ کرتے ہیں، تیری ہی طرف دوڑتے اور خدمت کو لپکتے ہیں۔ ہم تیری رحمت کے امیدوار ہیں اور تیرے عذاب سے ڈرتے ہیں، بے شک تیرا عذاب کافروں کو پہنچ کر رہے گا۔ اے اللہ! ہم تجھ سے مدد اور بخشش مانگتے ہیں، تیری اچھی تعریف کرتے ہیں اور تیری ناشکری نہیں کرتے۔ ہم تجھ پر ایمان رکھتے ہیں، تیرے آگے جھکتے ہیں اور جو تیرا انکار کرے اس سے الگ ہوتے ہیں۔',
            },
            virtue: {
              ar: 'من قنوت عمر بن الخطاب رضي الله عنه.',
              en: 'This was the qunut of Umar ibn al-Khattab.',
              ru: 'Это кунут Умара ибн аль-Хаттаба.',
              tr: 'Hz. Ömer’in okuduğu kunuttur.',
              ur: 'یہ عمر بن خطاب رضی اللہ عنہ کی دعائے قنوت ہے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 33,
    groupId: 'prayer',
    title: {
      ar: 'الذكر عقب السلام من الوتر',
      en: 'After the witr prayer',
      ru: 'После намаза витр',
      tr: 'Vitir namazından sonra',
      ur: 'وتر کے سلام کے بعد',
    },
    entries: [
      {
        number: 119,
        citations: ['nasai 1734', 'daraqutni 2/31'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(32, 0, [1, 3])],
            count: 3,
            meaning: {
              en: 'Glory be to the King, the All-Holy.',
              ru: 'Пречист Владыка, Пресвятой.',
              tr: 'Mukaddes olan Melik’i tesbih ederim.',
              ur: 'پاک ہے بادشاہ، نہایت مقدس۔',
            },
            instruction: {
              ar: [quoteRow(32, 0, [4, 11])],
              en: 'Three times; the third time, raise your voice and draw it out.',
              ru: 'Трижды; в третий раз — громко и протяжно.',
              tr: 'Üç defa; üçüncüsünde sesinizi yükseltip uzatın.',
              ur: 'تین بار؛ تیسری بار بلند آواز سے اور کھینچ کر۔',
            },
          },
          {
            title: [1, 3],
            text: [quoteRow(32, 0, [13, 15])],
            citations: ['daraqutni 2/31'],
            meaning: {
              en: 'Lord of the angels and the Spirit.',
              ru: 'Господь ангелов и Духа.',
              tr: 'Meleklerin ve Rûh’un Rabbi.',
              ur: 'فرشتوں اور روح کا رب۔',
            },
            instruction: {
              ar: 'بعد المرة الثالثة.',
              en: 'After the third time.',
              ru: 'После третьего раза.',
              tr: 'Üçüncüsünün ardından.',
              ur: 'تیسری بار کے بعد۔',
            },
          },
        ],
      },
    ],
  },
];
