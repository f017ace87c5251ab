import type { ChapterDefinition } from '../definitions';
import { quoteRow } from '../passages';
import { EXPIATION, ISTIADHAH } from './recurring';

export const MANNERS_CHAPTERS: ChapterDefinition[] = [
  {
    number: 82,
    groupId: 'hardship',
    title: {
      ar: 'دعاء الغضب',
      en: 'When angry',
      ru: 'В гневе',
      tr: 'Öfkelenince',
      ur: 'غصے کے وقت',
    },
    keywords: {
      en: 'anger',
      ur: 'غصہ',
    },
    entries: [
      {
        number: 193,
        citations: ['bukhari 3282', 'muslim 2610'],
        parts: [
          {
            ...ISTIADHAH,
            virtue: {
              ar: 'أخبر النبي ﷺ أن الغاضب لو قالها لذهب عنه ما يجد.',
              en: 'The Prophet ﷺ said of an angry man that these words would take away what he felt.',
              ru: 'Пророк ﷺ сказал о разгневанном человеке, что от этих слов его гнев прошёл бы.',
              tr: 'Peygamber ﷺ öfkeli bir adam için, bunu söylese öfkesinin geçeceğini bildirdi.',
              ur: 'نبی ﷺ نے غصے میں بھرے ایک شخص کے بارے میں فرمایا کہ یہ کہہ لے تو اس کا غصہ جاتا رہے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 83,
    groupId: 'illness',
    title: {
      ar: 'دعاء من رأى مبتلى',
      en: 'On seeing someone afflicted',
      ru: 'Увидев человека в беде',
      tr: 'Derde uğramış birini görünce',
      ur: 'مصیبت زدہ کو دیکھ کر',
    },
    entries: [
      {
        number: 194,
        citations: ['tirmidhi 3432'],
        parts: [
          {
            text: [quoteRow(82, 0)],
            meaning: {
              en: 'All praise belongs to Allah, who has spared me what He has tried you with, and has favoured me greatly above many He created.',
              ru: 'Хвала Аллаху, Который уберёг меня от посланного тебе испытания и щедро одарил меня по сравнению со многими Своими творениями.',
              tr: 'Seni sınadığı dertten beni esirgeyen ve beni yarattıklarının birçoğuna üstün tutan Allah’a hamdolsun.',
              ur: 'سب تعریف اللہ کے لیے ہے جس نے مجھے اس آزمائش سے بچایا جس میں تمہیں ڈالا، اور مجھے اپنی بہت سی مخلوق پر بڑی فضیلت دی۔',
            },
            instruction: {
              ar: 'يقوله في نفسه، ولا يُسمع المبتلى.',
              en: 'Say it to yourself, so that the person does not hear.',
              ru: 'Произнесите это про себя, чтобы человек не услышал.',
              tr: 'O kişiye duyurmadan, içinizden söyleyin.',
              ur: 'آہستہ پڑھیں، تاکہ وہ شخص نہ سنے۔',
            },
            virtue: {
              ar: 'من قاله لم يصبه ذلك البلاء.',
              en: 'That affliction will not strike one who says it.',
              ru: 'Произнёсшего это такая беда не коснётся.',
              tr: 'Bunu söyleyene o dert dokunmaz.',
              ur: 'یہ پڑھنے والے کو وہ مصیبت نہیں پہنچتی۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 84,
    groupId: 'manners',
    title: {
      ar: 'ما يقال في المجلس',
      en: 'In a gathering',
      ru: 'В собрании',
      tr: 'Mecliste',
      ur: 'مجلس میں',
    },
    entries: [
      {
        number: 195,
        citations: ['tirmidhi 3434', 'ibnMajah 3814'],
        parts: [
          {
            title: [1, 5],
            text: [quoteRow(83, 0, [25, 33])],
            count: 100,
            meaning: {
              en: 'My Lord, forgive me and accept my repentance; You are the Accepter of repentance, the Forgiving.',
              ru: 'Господи, даруй мне прощение и прими моё раскаяние, ведь Ты — Принимающий раскаяние, Прощающий.',
              tr: 'Rabbim! Beni affet, tövbemi kabul buyur. Tövbeleri kabul eden, çok bağışlayan sensin.',
              ur: 'اے میرے رب! مجھے بخش دے اور میری توبہ قبول فرما۔ بے شک تو ہی توبہ قبول کرنے والا، بخشنے والا ہے۔',
            },
            virtue: {
              ar: [quoteRow(83, 0)],
              en: 'Ibn Umar said that in one sitting, before he rose, the Prophet ﷺ could be counted saying this a hundred times.',
              ru: 'Ибн Умар рассказывал, что за одно собрание, прежде чем Пророк ﷺ вставал, насчитывали сто таких его просьб.',
              tr: 'İbn Ömer, Peygamber’in ﷺ tek bir mecliste, kalkmadan önce bunu yüz defa söylediğinin sayıldığını anlatır.',
              ur: 'ابن عمر رضی اللہ عنہما کہتے ہیں کہ ایک ہی مجلس میں اٹھنے سے پہلے نبی ﷺ سے یہ کلمات سو بار گنے جاتے تھے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 85,
    groupId: 'manners',
    title: {
      ar: 'كفارة المجلس',
      en: 'On leaving a gathering',
      ru: 'Покидая собрание',
      tr: 'Meclisten kalkarken',
      ur: 'مجلس کا کفارہ',
    },
    keywords: {
      en: 'kaffarat majlis expiation',
      ru: 'искупление',
      tr: 'kefaret',
    },
    entries: [
      {
        number: 196,
        citations: ['abuDawud 4858', 'tirmidhi 3433', 'nasai 1344'],
        parts: [
          {
            ...EXPIATION,
            title: {
              ar: 'كفارة المجلس',
              en: 'Expiation for a gathering',
              ru: 'Искупление собрания',
              tr: 'Meclis kefâreti',
              ur: 'مجلس کا کفارہ',
            },
            virtue: {
              ar: 'من قاله قبل أن يقوم من مجلسه غُفر له ما كان في مجلسه ذلك.',
              en: 'Whoever says it before rising from a gathering is forgiven for what happened in it.',
              ru: 'Кто произнесёт это, прежде чем покинуть собрание, тому простится то, что было в нём.',
              tr: 'Meclisten kalkmadan önce bunu söyleyenin oradaki kusurları bağışlanır.',
              ur: 'جو مجلس سے اٹھنے سے پہلے یہ پڑھے، اس مجلس میں ہونے والی اس کی لغزشیں بخش دی جاتی ہیں۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 86,
    groupId: 'manners',
    title: {
      ar: 'الدعاء لمن قال: غفر الله لك',
      en: 'Replying to “May Allah forgive you”',
      ru: 'Ответ на «Да простит тебя Аллах»',
      tr: '“Allah seni bağışlasın” diyene',
      ur: '«اللہ تمہیں بخشے» کہنے والے کو جواب',
    },
    entries: [
      {
        number: 197,
        citations: ['ahmad 20778', 'nasaiAmal 421'],
        parts: [
          {
            text: [quoteRow(85, 0)],
            meaning: {
              en: 'And you too.',
              ru: 'И тебя тоже.',
              tr: 'Seni de.',
              ur: 'اور تمہیں بھی۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 87,
    groupId: 'manners',
    title: {
      ar: 'الدعاء لمن صنع إليك معروفًا',
      en: 'For someone who does you a kindness',
      ru: 'За того, кто сделал вам добро',
      tr: 'İyilik yapana',
      ur: 'احسان کرنے والے کے لیے دعا',
    },
    keywords: {
      ar: 'شكر',
      en: 'thanks',
      ru: 'спасибо благодарность',
      tr: 'teşekkür',
      ur: 'شکریہ',
    },
    entries: [
      {
        number: 198,
        citations: ['tirmidhi 2035'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(86, 0)],
            meaning: {
              en: 'May Allah repay you with good.',
              ru: 'Пусть Аллах отплатит тебе добром.',
              tr: 'Allah seni hayırla ödüllendirsin.',
              ur: 'اللہ تمہیں جزائے خیر دے۔',
            },
            virtue: {
              ar: 'من قالها لمن أحسن إليه فقد أبلغ في الثناء.',
              en: 'Whoever says it to a benefactor has given the fullest thanks.',
              ru: 'Сказавший это своему благодетелю отблагодарил его сполна.',
              tr: 'Kendisine iyilik edene bunu söyleyen, en güzel teşekkürü etmiş olur.',
              ur: 'جس نے اپنے محسن سے یہ کہا، اس نے تعریف کا حق ادا کر دیا۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 88,
    groupId: 'protection',
    title: {
      ar: 'ما يعصم الله به من الدجال',
      en: 'Protection from the Dajjal',
      ru: 'Защита от Даджжаля',
      tr: 'Deccâl’den korunmak için',
      ur: 'دجال سے حفاظت',
    },
    entries: [
      {
        number: 199,
        citations: ['muslim 809'],
        narration: {
          text: [quoteRow(87, 0)],
          meaning: {
            en: 'Whoever memorises ten ayat from the start of Surah al-Kahf is kept safe from the Dajjal. Also seek refuge in Allah from his trial after the final tashahhud of each prayer.',
            ru: 'Кто выучит десять аятов из начала суры «Аль-Кахф», будет ограждён от Даджжаля. Просите также у Аллаха защиты от его смуты после заключительного ташаххуда каждого намаза.',
            tr: 'Kehf sûresinin ilk on âyetini ezberleyen Deccâl’den korunmuş olur. Ayrıca her namazda son teşehhüdün ardından onun fitnesinden Allah’a sığının.',
            ur: 'جو سورۃ الکہف کی ابتدائی دس آیات یاد کر لے وہ دجال سے محفوظ رہے گا۔ نیز ہر نماز کے آخری تشہد کے بعد اس کے فتنے سے اللہ کی پناہ مانگیں۔',
          },
        },
      },
    ],
  },
  {
    number: 89,
    groupId: 'manners',
    title: {
      ar: 'الدعاء لمن قال: إني أحبك في الله',
      en: 'Replying to “I love you for Allah’s sake”',
      ru: 'Ответ на «Я люблю тебя ради Аллаха»',
      tr: '“Seni Allah için seviyorum” diyene',
      ur: '«مجھے تم سے اللہ کے لیے محبت ہے» کا جواب',
    },
    entries: [
      {
        number: 200,
        citations: ['abuDawud 5125'],
        parts: [
          {
            text: [quoteRow(88, 0)],
            meaning: {
              en: 'May you be loved by the One for whose sake you love me.',
              ru: 'Пусть тебя любит Тот, ради Кого ты любишь меня.',
              tr: 'Uğruna beni sevdiğin Allah da seni sevsin.',
              ur: 'وہ ذات تم سے محبت کرے جس کی خاطر تم نے مجھ سے محبت کی۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 90,
    groupId: 'manners',
    title: {
      ar: 'الدعاء لمن عرض عليك ماله',
      en: 'For someone who offers you their wealth',
      ru: 'За того, кто предложил вам своё имущество',
      tr: 'Malını teklif edene',
      ur: 'اپنا مال پیش کرنے والے کے لیے دعا',
    },
    entries: [
      {
        number: 201,
        citations: ['bukhari 2049'],
        parts: [
          {
            text: [quoteRow(89, 0)],
            meaning: {
              en: 'May Allah bless you in your family and your property.',
              ru: 'Пусть Аллах ниспошлёт благодать твоей семье и твоему имуществу.',
              tr: 'Allah ailene ve malına bereket versin.',
              ur: 'اللہ تمہارے اہل اور مال میں برکت دے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 91,
    groupId: 'manners',
    title: {
      ar: 'الدعاء لمن أقرض عند القضاء',
      en: 'For a lender, when you repay',
      ru: 'За заимодавца при возврате долга',
      tr: 'Borcu öderken alacaklıya',
      ur: 'قرض لوٹاتے وقت قرض دینے والے کے لیے',
    },
    entries: [
      {
        number: 202,
        citations: ['ibnMajah 2424'],
        parts: [
          {
            text: [quoteRow(90, 0)],
            meaning: {
              en: 'May Allah bless you in your family and your property. The only return for a loan is thanks and repayment.',
              ru: 'Пусть Аллах ниспошлёт благодать твоей семье и твоему имуществу. За заём отплачивают лишь благодарностью и возвратом.',
              tr: 'Allah ailene ve malına bereket versin. Ödüncün karşılığı ancak teşekkür etmek ve geri ödemektir.',
              ur: 'اللہ تمہارے اہل اور مال میں برکت دے۔ قرض کا بدلہ تو بس شکریہ اور ادائیگی ہے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 92,
    groupId: 'protection',
    title: {
      ar: 'دعاء الخوف من الشرك',
      en: 'Fearing shirk',
      ru: 'Опасаясь многобожия (ширка)',
      tr: 'Şirkten korkunca',
      ur: 'شرک سے بچنے کی دعا',
    },
    entries: [
      {
        number: 203,
        citations: ['ahmad 19606', 'adab 716'],
        parts: [
          {
            text: [quoteRow(91, 0)],
            meaning: {
              en: 'O Allah, I seek refuge in You from knowingly ascribing partners to You, and I ask Your forgiveness for what I do not know.',
              ru: 'О Аллах, ищу у Тебя защиты от того, чтобы сознательно приобщать к Тебе сотоварищей, и прошу Твоего прощения за то, чего не сознаю.',
              tr: 'Allah’ım! Bile bile sana ortak koşmaktan sana sığınır, farkında olmadıklarım için affını isterim.',
              ur: 'اے اللہ! میں تیری پناہ مانگتا ہوں کہ جانتے ہوئے تیرے ساتھ شرک کروں، اور جو میں نہیں جانتا اس کی تجھ سے بخشش مانگتا ہوں۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 93,
    groupId: 'manners',
    title: {
      ar: 'الدعاء لمن قال: بارك الله فيك',
      en: 'Replying to “May Allah bless you”',
      ru: 'Ответ на «Да благословит тебя Аллах»',
      tr: '“Allah seni mübarek kılsın” diyene',
      ur: '«اللہ تمہیں برکت دے» کہنے والے کو جواب',
    },
    entries: [
      {
        number: 204,
        citations: ['ibnSunni 278'],
        parts: [
          {
            text: [quoteRow(92, 0)],
            meaning: {
              en: 'And may Allah bless you too.',
              ru: 'Пусть Аллах благословит и тебя.',
              tr: 'Allah sana da bereket versin.',
              ur: 'اور اللہ تمہیں بھی برکت دے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 94,
    groupId: 'protection',
    title: {
      ar: 'دعاء كراهية الطيرة',
      en: 'Against belief in bad omens',
      ru: 'Против веры в дурные приметы',
      tr: 'Uğursuzluk düşüncesine karşı',
      ur: 'بدشگونی سے بچنے کی دعا',
    },
    keywords: {
      ar: 'تشاؤم',
      en: 'superstition',
      ru: 'суеверие',
    },
    entries: [
      {
        number: 205,
        citations: ['ahmad 7045', 'ibnSunni 292'],
        parts: [
          {
            text: [quoteRow(93, 0)],
            meaning: {
              en: 'O Allah, no omen counts but Your decree, no good comes but from You, and there is no god other than You.',
              ru: 'О Аллах, приметы ничего не решают, решаешь только Ты; нет добра, кроме Твоего, и нет божества, кроме Тебя.',
              tr: 'Allah’ım! Senin takdirinden başka uğur, senin hayrından başka hayır, senden başka da ilâh yoktur.',
              ur: 'اے اللہ! تیری تقدیر کے سوا کوئی شگون نہیں، تیری بھلائی کے سوا کوئی بھلائی نہیں، اور تیرے سوا کوئی معبود نہیں۔',
            },
          },
        ],
      },
    ],
  },
];
