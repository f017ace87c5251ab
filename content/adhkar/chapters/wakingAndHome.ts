import type { ChapterDefinition } from '../definitions';
import { quoteAyat, quoteRow } from '../passages';
import { BASMALA, EXPIATION } from './recurring';

export const WAKING_AND_HOME_CHAPTERS: ChapterDefinition[] = [
  {
    number: 1,
    groupId: 'sleep',
    title: {
      ar: 'أذكار الاستيقاظ من النوم',
      en: 'On waking up',
      ru: 'При пробуждении',
      tr: 'Uykudan uyanınca',
      ur: 'نیند سے جاگنے کے اذکار',
    },
    keywords: {
      en: 'wake sleep',
      ru: 'сон проснуться',
      tr: 'uyanmak',
      ur: 'بیدار',
    },
    entries: [
      {
        number: 1,
        citations: ['bukhari 6314', 'muslim 2711'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(2, 0)],
            meaning: {
              en: 'All praise belongs to Allah, who has brought us to life after causing us to die; to Him we shall be raised.',
              ru: 'Хвала Аллаху, вернувшему нас к жизни после того, как Он упокоил нас. К Нему — воскрешение.',
              tr: 'Canımızı aldıktan sonra bize yeniden hayat veren Allah’a hamdolsun. Diriliş de O’nadır.',
              ur: 'سب تعریف اللہ کے لیے ہے جس نے ہمیں موت دینے کے بعد زندہ کیا، اور اسی کی طرف اٹھ کر جانا ہے۔',
            },
          },
        ],
      },
      {
        number: 2,
        citations: ['bukhari 1154', 'ibnMajah'],
        parts: [
          {
            title: {
              ar: 'لمن استيقظ من الليل',
              en: 'On waking in the night',
              ru: 'Проснувшись ночью',
              tr: 'Gece uyanınca',
              ur: 'رات کو آنکھ کھلنے پر',
            },
            text: [quoteRow(2, 1)],
            meaning: {
              en: 'There is no god but Allah alone, who has no partner. His is the dominion and His is the praise, and He has power over everything. Glory be to Allah, all praise belongs to Allah, there is no god but Allah, and Allah is the Greatest. There is no might or strength except through Allah, the Most High, the Magnificent. My Lord, forgive me.',
              ru: 'Нет божества, кроме Аллаха, Единственного, не имеющего сотоварища. Власть — Его, и хвала — Ему, и Он властен над всякой вещью. Пречист Аллах, хвала Аллаху, нет божества, кроме Аллаха, и Аллах превелик. Сила и мощь — только от Аллаха, Всевышнего, Великого. Господи, прости меня.',
              tr: 'Allah’tan başka ilâh yoktur; O birdir, ortağı yoktur. Hükümranlık O’nun, hamd O’nundur. O her şeye kadirdir. Allah noksanlıklardan münezzehtir, hamd Allah’a mahsustur, Allah’tan başka ilâh yoktur, Allah en büyüktür. Güç de kuvvet de ancak yüce ve azamet sahibi Allah iledir. Rabbim, beni bağışla.',
              ur: 'اللہ کے سوا کوئی معبود نہیں، وہ اکیلا ہے، اس کا کوئی شریک نہیں۔ اسی کی بادشاہی ہے اور اسی کے لیے تعریف ہے، اور وہ ہر چیز پر قادر ہے۔ اللہ پاک ہے، سب تعریف اللہ کے لیے ہے، اللہ کے سوا کوئی معبود نہیں اور اللہ سب سے بڑا ہے۔ بلند اور عظمت والے اللہ کی مدد کے بغیر نہ کوئی طاقت ہے نہ قوت۔ اے میرے رب! مجھے بخش دے۔',
            },
            virtue: {
              ar: 'من قاله حين يستيقظ من الليل غُفر له، فإن دعا استُجيب له، فإن توضأ وصلى قُبلت صلاته.',
              en: 'Whoever wakes at night and says it is forgiven. If they supplicate they are answered, and if they make wudu and pray, their prayer is accepted.',
              ru: 'Кто произнесёт это, проснувшись ночью, будет прощён. Если он обратится с мольбой, получит ответ, а если совершит омовение и намаз, намаз будет принят.',
              tr: 'Gece uyanıp bunu söyleyen bağışlanır; dua ederse karşılık bulur, abdest alıp namaz kılarsa namazı kabul edilir.',
              ur: 'جو رات کو جاگ کر یہ پڑھے اسے بخش دیا جاتا ہے۔ دعا کرے تو قبول ہوتی ہے، اور وضو کر کے نماز پڑھے تو نماز قبول ہوتی ہے۔',
            },
          },
        ],
      },
      {
        number: 3,
        citations: ['tirmidhi 3401'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(2, 2)],
            meaning: {
              en: 'All praise belongs to Allah, who has kept my body well, given me back my soul and allowed me to remember Him.',
              ru: 'Хвала Аллаху, Который сохранил моё тело здоровым, возвратил мне душу и разрешил мне поминать Его.',
              tr: 'Bedenimi afiyette kılan, ruhumu bana iade eden ve kendisini anmama müsaade eden Allah’a hamdolsun.',
              ur: 'سب تعریف اللہ کے لیے ہے جس نے میرے جسم کو عافیت دی، میری روح مجھے لوٹائی اور مجھے اپنے ذکر کی اجازت دی۔',
            },
          },
        ],
      },
      {
        number: 4,
        citations: ['bukhari 4569', 'muslim 256'],
        parts: [
          {
            title: {
              ar: 'خواتيم سورة آل عمران',
              en: 'The last ayat of Al Imran',
              ru: 'Последние аяты суры «Али Имран»',
              tr: 'Âl-i İmrân sûresinin son âyetleri',
              ur: 'سورۃ آل عمران کی آخری آیات',
            },
            text: [quoteAyat(3, 190, 200)],
            virtue: {
              ar: 'قرأها النبي ﷺ حين استيقظ لصلاة الليل.',
              en: 'The Prophet ﷺ recited these ayat on waking for the night prayer.',
              ru: 'Пророк ﷺ читал эти аяты, проснувшись для ночного намаза.',
              tr: 'Peygamber ﷺ gece namazına kalktığında bu âyetleri okudu.',
              ur: 'نبی ﷺ نے تہجد کے لیے بیدار ہو کر یہ آیات پڑھیں۔',
            },
          },
        ],
      },
    ],
  },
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
        citations: ['abuDawud 4023', 'tirmidhi 3458', 'ibnMajah 3285'],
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
              ru: 'Свидетельствую, что нет божества, кроме Аллаха, Единственного, не имеющего сотоварища, и свидетельствую, что Мухаммад — Его раб и Его Посланник.',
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
            title: [3, 6],
            text: [quoteRow(10, 1)],
            meaning: {
              en: 'O Allah, I seek refuge in You from straying or being led astray, from slipping or being made to slip, from doing wrong or being wronged, and from acting foolishly or being treated foolishly.',
              ru: 'О Аллах, ищу у Тебя защиты от того, чтобы заблудиться или быть введённым в заблуждение, оступиться или быть подтолкнутым к ошибке, обидеть или быть обиженным, поступить невежественно или пострадать от чужого невежества.',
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
        citations: ['abuDawud 5096', 'muslim 2018'],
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
