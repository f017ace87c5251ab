import type { ChapterDefinition } from '../definitions';
import { quoteRow } from '../passages';
import { BASMALA, EXPIATION } from './recurring';

export const PURIFICATION_AND_HOME_CHAPTERS: ChapterDefinition[] = [
  {
    number: 6,
    groupId: 'home',
    title: {
      ar: 'دعاء دخول الخلاء',
      en: 'Entering the toilet',
      ru: 'Перед входом в туалет',
      tr: 'Tuvalete girerken',
      ur: 'بیت الخلا میں جانے کی دعا',
    },
    keywords: {
      ar: 'الحمام',
      en: 'bathroom restroom',
      ru: 'уборная',
      tr: 'helâ banyo',
    },
    entries: [
      {
        number: 10,
        citations: ['bukhari 142', 'muslim 375'],
        parts: [
          {
            text: [quoteRow(6, 0)],
            meaning: {
              en: 'In the name of Allah. O Allah, I seek refuge in You from devils, male and female.',
              ru: 'С именем Аллаха. О Аллах, ищу у Тебя защиты от нечистых шайтанов, мужского и женского пола.',
              tr: 'Allah’ın adıyla. Allah’ım! Şeytanların erkeğinden de dişisinden de sana sığınırım.',
              ur: 'اللہ کے نام سے۔ اے اللہ! میں ناپاک جنوں اور ناپاک جنیوں سے تیری پناہ مانگتا ہوں۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 7,
    groupId: 'home',
    title: {
      ar: 'دعاء الخروج من الخلاء',
      en: 'Leaving the toilet',
      ru: 'После выхода из туалета',
      tr: 'Tuvaletten çıkınca',
      ur: 'بیت الخلا سے نکلنے کی دعا',
    },
    keywords: {
      ar: 'الحمام',
      en: 'bathroom restroom',
      ru: 'уборная',
      tr: 'helâ banyo',
    },
    entries: [
      {
        number: 11,
        citations: ['abuDawud 30', 'tirmidhi 7', 'ibnMajah 300'],
        parts: [
          {
            text: [quoteRow(7, 0)],
            meaning: {
              en: 'I ask Your forgiveness.',
              ru: 'Прошу Твоего прощения.',
              tr: 'Bağışlamanı dilerim.',
              ur: 'میں تیری بخشش چاہتا ہوں۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 8,
    groupId: 'mosque',
    title: {
      ar: 'الذكر قبل الوضوء',
      en: 'Before wudu',
      ru: 'Перед омовением',
      tr: 'Abdestten önce',
      ur: 'وضو سے پہلے',
    },
    keywords: {
      en: 'ablution',
      ru: 'вуду тахарат',
    },
    entries: [
      {
        number: 12,
        citations: ['abuDawud 101', 'ibnMajah 397', 'ahmad 9418'],
        parts: [BASMALA],
      },
    ],
  },
  {
    number: 9,
    groupId: 'mosque',
    title: {
      ar: 'الذكر بعد الفراغ من الوضوء',
      en: 'After wudu',
      ru: 'После омовения',
      tr: 'Abdestten sonra',
      ur: 'وضو کے بعد',
    },
    keywords: {
      en: 'ablution',
      ru: 'омовение вуду тахарат',
    },
    entries: [
      {
        number: 13,
        citations: ['muslim 234'],
        parts: [
          {
            title: {
              ar: 'الشهادتان',
              en: 'The shahadah',
              ru: 'Шахада',
              tr: 'Kelime-i şehâdet',
              ur: 'کلمۂ شہادت',
            },
            text: [quoteRow(9, 0)],
            meaning: {
              en: 'I testify that there is no god but Allah alone, who has no partner, and I testify that Muhammad is His servant and His Messenger.',
              ru: 'Свидетельствую, что нет божества, кроме Аллаха, Единственного, не имеющего сотоварища, и свидетельствую, что Мухаммад — раб Его и Посланник.',
              tr: 'Şahitlik ederim ki Allah’tan başka ilâh yoktur; O birdir, ortağı yoktur. Yine şahitlik ederim ki Muhammed O’nun kulu ve resulüdür.',
              ur: 'میں گواہی دیتا ہوں کہ اللہ کے سوا کوئی معبود نہیں، وہ اکیلا ہے، اس کا کوئی شریک نہیں، اور میں گواہی دیتا ہوں کہ محمد ﷺ اس کے بندے اور رسول ہیں۔',
            },
            virtue: {
              ar: 'من أحسن الوضوء ثم قالها فُتحت له أبواب الجنة الثمانية يدخل من أيها شاء.',
              en: 'For one who makes wudu well and then says it, the eight gates of Paradise are opened, to enter by whichever they wish.',
              ru: 'Кто тщательно совершит омовение и произнесёт это, тому откроются восемь врат Рая, и он войдёт в какие пожелает.',
              tr: 'Güzelce abdest alıp bunu söyleyene cennetin sekiz kapısı açılır; dilediğinden girer.',
              ur: 'جو اچھی طرح وضو کر کے یہ پڑھے، اس کے لیے جنت کے آٹھوں دروازے کھول دیے جاتے ہیں، جس سے چاہے داخل ہو۔',
            },
          },
        ],
      },
      {
        number: 14,
        citations: ['tirmidhi 55'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(9, 1)],
            meaning: {
              en: 'O Allah, make me one of those who repent often, and make me one of those who purify themselves.',
              ru: 'О Аллах, сделай меня одним из часто кающихся и сделай меня одним из очищающихся.',
              tr: 'Allah’ım! Beni çok tövbe eden kullarından eyle, beni arınıp temizlenen kullarından eyle.',
              ur: 'اے اللہ! مجھے بہت توبہ کرنے والوں میں شامل فرما اور مجھے پاک رہنے والوں میں شامل فرما۔',
            },
          },
        ],
      },
      {
        number: 15,
        citations: ['nasaiAmal'],
        parts: [EXPIATION],
      },
    ],
  },
  {
    number: 10,
    groupId: 'home',
    title: {
      ar: 'الذكر عند الخروج من المنزل',
      en: 'Leaving home',
      ru: 'Выходя из дома',
      tr: 'Evden çıkarken',
      ur: 'گھر سے نکلتے وقت',
    },
    keywords: {
      ar: 'البيت',
      en: 'house',
    },
    entries: [
      {
        number: 16,
        citations: ['abuDawud 5095', 'tirmidhi 3426'],
        parts: [
          {
            title: [1, 5],
            text: [quoteRow(10, 0)],
            meaning: {
              en: 'In Allah’s name. I rely on Allah. There is no might or strength except through Allah.',
              ru: 'С именем Аллаха. Полагаюсь на Аллаха. Сила и мощь — только от Аллаха.',
              tr: 'Allah’ın adıyla. Allah’a güvenip dayandım. Güç de kuvvet de ancak Allah iledir.',
              ur: 'اللہ کے نام سے، میں نے اللہ پر بھروسا کیا، اور اللہ کی مدد کے بغیر نہ کوئی طاقت ہے نہ قوت۔',
            },
            virtue: {
              ar: 'يقال لقائله: هُديت وكُفيت ووُقيت، ويتنحى عنه الشيطان.',
              en: 'One who says it is told, “You are guided, provided for and protected,” and Satan keeps away.',
              ru: 'Произнёсшему это говорится: «Ты направлен, обеспечен и защищён», и шайтан отступает от него.',
              tr: 'Bunu söyleyene “Doğruya iletildin, ihtiyacın karşılandı, korundun” denir ve şeytan ondan uzaklaşır.',
              ur: 'یہ پڑھنے والے سے کہا جاتا ہے: تجھے ہدایت، کفایت اور حفاظت مل گئی، اور شیطان اس سے دور ہو جاتا ہے۔',
            },
          },
        ],
      },
      {
        number: 17,
        citations: ['abuDawud 5094', 'tirmidhi 3427', 'ibnMajah 3884'],
        parts: [
          {
            title: {
              ar: 'الاستعاذة من الضلال والظلم',
              en: 'Refuge from error and wrongdoing',
              ru: 'Защита от заблуждения и несправедливости',
              tr: 'Sapmaktan ve zulümden sığınma',
              ur: 'گمراہی اور ظلم سے پناہ',
            },
            text: [quoteRow(10, 1)],
            meaning: {
              en: 'O Allah, I seek refuge in You from straying or being led astray, from slipping or being made to slip, from doing wrong or being wronged, and from acting foolishly or being treated foolishly.',
              ru: 'О Аллах, ищу у Тебя защиты от того, чтобы впасть в заблуждение или быть введённым в него, оступиться или быть подтолкнутым к ошибке, притеснить или подвергнуться притеснению, поступить невежественно или пострадать от чужого невежества.',
              tr: 'Allah’ım! Yolumu şaşırmaktan ve şaşırtılmaktan, sürçmekten ve sürçtürülmekten, haksızlık etmekten ve haksızlığa uğramaktan, cahillik etmekten ve bana cahillik edilmesinden sana sığınırım.',
              ur: 'اے اللہ! میں تیری پناہ مانگتا ہوں کہ گمراہ ہوں یا گمراہ کیا جاؤں، پھسلوں یا پھسلایا جاؤں، ظلم کروں یا مجھ پر ظلم ہو، جہالت برتوں یا میرے ساتھ جہالت برتی جائے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 11,
    groupId: 'home',
    title: {
      ar: 'الذكر عند دخول المنزل',
      en: 'Entering home',
      ru: 'Входя в дом',
      tr: 'Eve girerken',
      ur: 'گھر میں داخل ہوتے وقت',
    },
    keywords: {
      ar: 'البيت',
      en: 'house',
    },
    entries: [
      {
        number: 18,
        citations: ['abuDawud 5096', 'muslim'],
        parts: [
          {
            text: [quoteRow(11, 0, [1, 10])],
            meaning: {
              en: 'In Allah’s name we come in, in Allah’s name we go out, and on Allah, our Lord, we rely.',
              ru: 'С именем Аллаха мы входим, с именем Аллаха выходим и на Аллаха, нашего Господа, полагаемся.',
              tr: 'Allah’ın ismiyle girer, Allah’ın ismiyle çıkarız; Rabbimiz Allah’a güvenip dayanırız.',
              ur: 'اللہ کے نام سے ہم داخل ہوئے، اللہ کے نام سے ہم نکلے، اور اپنے رب اللہ ہی پر ہم نے بھروسا کیا۔',
            },
            instruction: {
              ar: [quoteRow(11, 0, [11, 14])],
              en: 'Say this, then greet your household with salam.',
              ru: 'Произнесите это, а затем поприветствуйте домочадцев.',
              tr: 'Bunu söyleyin, ardından ev halkına selâm verin.',
              ur: 'یہ پڑھ کر گھر والوں کو سلام کریں۔',
            },
            virtue: {
              ar: 'إذا ذكر الرجل الله عند دخوله وعند طعامه قال الشيطان: لا مبيت لكم ولا عشاء.',
              en: 'When someone mentions Allah on entering and on eating, Satan tells his fellows, “You have no lodging here and no supper.”',
              ru: 'Когда человек поминает Аллаха при входе и за едой, шайтан говорит своим: «Здесь вам ни ночлега, ни ужина».',
              tr: 'Kişi evine girerken ve yemek yerken Allah’ı anarsa şeytan, “Burada ne yatacak yeriniz var ne de akşam yemeğiniz” der.',
              ur: 'جب آدمی گھر میں داخل ہوتے اور کھاتے وقت اللہ کا نام لیتا ہے تو شیطان کہتا ہے: یہاں نہ تمہارے لیے ٹھکانا ہے نہ کھانا۔',
            },
          },
        ],
      },
    ],
  },
];
