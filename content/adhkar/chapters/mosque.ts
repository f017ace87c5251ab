import type { ChapterDefinition } from '../definitions';
import { quoteRow } from '../passages';
import { HAWQALA } from './recurring';

export const MOSQUE_CHAPTERS: ChapterDefinition[] = [
  {
    number: 12,
    groupId: 'mosque',
    title: {
      ar: 'دعاء الذهاب إلى المسجد',
      en: 'Going to the mosque',
      ru: 'По пути в мечеть',
      tr: 'Camiye giderken',
      ur: 'مسجد جانے کی دعا',
    },
    keywords: {
      en: 'masjid',
      tr: 'mescit',
    },
    entries: [
      {
        number: 19,
        citations: ['bukhari 6316', 'muslim 763', 'tirmidhi 3419', 'adab 695'],
        parts: [
          {
            text: [quoteRow(12, 0)],
            meaning: {
              en: 'O Allah, put light in my heart, light on my tongue, light in my hearing and light in my sight; light above me and light beneath me, light on my right and light on my left, light ahead of me and light behind me. Put light in my soul. Make my light great, and make it greater still. Give me a light, and make me a light. O Allah, grant me light, and put light in my sinews, light in my flesh, light in my blood, light in my hair, light in my skin. O Allah, give me light in my grave and light in my bones. Give me more light, give me more light, give me more light, and bestow on me light upon light.',
              ru: 'О Аллах, вложи свет в моё сердце, свет в мой язык, свет в мой слух и свет в моё зрение. Пусть будет свет надо мной и свет подо мной, свет справа и свет слева, свет впереди и свет позади. Вложи свет в мою душу. Сделай мой свет великим и возвеличь его ещё. Дай мне свет и сделай меня светом. О Аллах, надели меня светом и вложи свет в мои жилы, свет в мою плоть, свет в мою кровь, свет в мои волосы и свет в мою кожу. О Аллах, дай мне свет в моей могиле и свет в моих костях. Умножь мой свет, умножь мой свет, умножь мой свет и одари меня светом поверх света.',
              tr: 'Allah’ım! Kalbime nur, dilime nur, kulağıma nur, gözüme nur ver. Üstüme nur, altıma nur, sağıma nur, soluma nur, önüme nur, arkama nur ver. Nefsime nur ver. Nurumu büyüt, nurumu daha da yücelt. Bana bir nur ver, beni nur eyle. Allah’ım! Bana nur ihsan et; sinirlerime nur, etime nur, kanıma nur, saçıma nur, tenime nur ver. Allah’ım! Kabrime nur, kemiklerime nur ver. Nurumu çoğalt, nurumu çoğalt, nurumu çoğalt. Bana nur üstüne nur lütfet.',
              ur: 'اے اللہ! میرے دل میں نور، میری زبان میں نور، میری سماعت میں نور اور میری نگاہ میں نور پیدا فرما۔ میرے اوپر نور، میرے نیچے نور، میرے دائیں نور، میرے بائیں نور، میرے آگے نور اور میرے پیچھے نور کر دے۔ میرے نفس میں نور رکھ دے، میرا نور بڑا کر اور اسے خوب بڑھا۔ میرے لیے نور بنا اور مجھے نور بنا دے۔ اے اللہ! مجھے نور عطا فرما، اور میرے پٹھوں میں نور، میرے گوشت میں نور، میرے خون میں نور، میرے بالوں میں نور اور میری جلد میں نور رکھ دے۔ اے اللہ! میری قبر میں نور اور میری ہڈیوں میں نور کر دے۔ میرا نور زیادہ کر، میرا نور زیادہ کر، میرا نور زیادہ کر، اور مجھے نور پر نور عطا فرما۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 13,
    groupId: 'mosque',
    title: {
      ar: 'دعاء دخول المسجد',
      en: 'Entering the mosque',
      ru: 'Входя в мечеть',
      tr: 'Camiye girerken',
      ur: 'مسجد میں داخل ہونے کی دعا',
    },
    keywords: {
      en: 'masjid',
      tr: 'mescit',
    },
    entries: [
      {
        number: 20,
        citations: ['abuDawud 466', 'ibnSunni', 'muslim'],
        parts: [
          {
            text: [quoteRow(13, 0, [5, 17]), quoteRow(13, 0, [18, 26])],
            meaning: {
              en: 'I seek refuge in Allah the Magnificent, in His noble Face and in His eternal authority, from Satan, the outcast. In Allah’s name; blessings and peace be on Allah’s Messenger. O Allah, open to me the doors of Your mercy.',
              ru: 'Ищу защиты у Великого Аллаха, у Его благородного Лика и Его извечной власти от проклятого шайтана. С именем Аллаха; да будут благословение и мир Его Посланнику. О Аллах, отвори мне двери Твоей милости.',
              tr: 'Kovulmuş şeytandan azamet sahibi Allah’a, O’nun kerîm vechine ve ezelî saltanatına sığınırım. Allah’ın adıyla; Resûlullah’a salât ve selâm olsun. Allah’ım! Rahmet kapılarını bana aç.',
              ur: 'میں عظمت والے اللہ کی، اس کے کریم چہرے کی اور اس کی ازلی سلطنت کی پناہ مانگتا ہوں شیطان مردود سے۔ اللہ کے نام سے، اور درود و سلام ہو رسول اللہ پر۔ اے اللہ! میرے لیے اپنی رحمت کے دروازے کھول دے۔',
            },
            instruction: {
              ar: [quoteRow(13, 0, [1, 4])],
              en: 'Step in with your right foot and say:',
              ru: 'Войдите с правой ноги и скажите:',
              tr: 'Sağ ayağınızla girin ve şöyle deyin:',
              ur: 'دایاں پاؤں پہلے رکھیں اور پڑھیں:',
            },
          },
        ],
      },
    ],
  },
  {
    number: 14,
    groupId: 'mosque',
    title: {
      ar: 'دعاء الخروج من المسجد',
      en: 'Leaving the mosque',
      ru: 'Выходя из мечети',
      tr: 'Camiden çıkarken',
      ur: 'مسجد سے نکلنے کی دعا',
    },
    keywords: {
      en: 'masjid',
      ru: 'мечеть',
      tr: 'mescit',
    },
    entries: [
      {
        number: 21,
        citations: ['muslim', 'abuDawud', 'ibnMajah'],
        parts: [
          {
            text: [quoteRow(14, 0, [5, 21])],
            meaning: {
              en: 'In Allah’s name; blessings and peace be on Allah’s Messenger. O Allah, I ask You for Your bounty. O Allah, keep me safe from Satan, the outcast.',
              ru: 'С именем Аллаха; да будут благословение и мир Его Посланнику. О Аллах, прошу у Тебя Твоих щедрот. О Аллах, огради меня от проклятого шайтана.',
              tr: 'Allah’ın adıyla; Resûlullah’a salât ve selâm olsun. Allah’ım! Senden lütfunu isterim. Allah’ım! Kovulmuş şeytana karşı beni muhafaza et.',
              ur: 'اللہ کے نام سے، اور درود و سلام ہو رسول اللہ پر۔ اے اللہ! میں تجھ سے تیرا فضل مانگتا ہوں۔ اے اللہ! مجھے شیطان مردود سے بچا۔',
            },
            instruction: {
              ar: [quoteRow(14, 0, [1, 4])],
              en: 'Step out with your left foot and say:',
              ru: 'Выйдите с левой ноги и скажите:',
              tr: 'Sol ayağınızla çıkın ve şöyle deyin:',
              ur: 'بایاں پاؤں پہلے نکالیں اور پڑھیں:',
            },
          },
        ],
      },
    ],
  },
  {
    number: 15,
    groupId: 'mosque',
    title: {
      ar: 'أذكار الأذان',
      en: 'Hearing the Athan',
      ru: 'Услышав азан',
      tr: 'Ezan okunurken ve sonrasında',
      ur: 'اذان کے اذکار',
    },
    keywords: {
      en: 'adhan azan call to prayer',
    },
    entries: [
      {
        number: 22,
        citations: ['bukhari', 'muslim'],
        parts: [
          {
            ...HAWQALA,
            instruction: {
              ar: [quoteRow(15, 0, [1, 14])],
              en: 'Repeat each phrase after the muezzin, but at “Come to prayer” and “Come to success” say:',
              ru: 'Повторяйте за муэдзином, а после слов «Спешите на намаз» и «Спешите к спасению» говорите:',
              tr: 'Müezzinin sözlerini tekrarlayın; yalnız “Hayye ale’s-salâh” ve “Hayye ale’l-felâh”ta şöyle deyin:',
              ur: 'مؤذن کے کلمات دہرائیں، مگر «حی علی الصلاۃ» اور «حی علی الفلاح» پر کہیں:',
            },
          },
        ],
      },
      {
        number: 23,
        citations: ['muslim 386', 'ibnKhuzaymah 1/220'],
        parts: [
          {
            title: {
              ar: 'التشهد مع المؤذن',
              en: 'Testifying with the muezzin',
              ru: 'Свидетельство вслед за муэдзином',
              tr: 'Müezzinle birlikte şehâdet',
              ur: 'مؤذن کے ساتھ شہادت',
            },
            text: [quoteRow(15, 1, [2, 23])],
            meaning: {
              en: 'I too testify that there is no god but Allah alone, who has no partner, and that Muhammad is His servant and His Messenger. I am content with Allah as my Lord, with Muhammad as Messenger and with Islam as my religion.',
              ru: 'Я тоже свидетельствую, что нет божества, кроме Аллаха, Единственного, не имеющего сотоварища, и что Мухаммад — раб Его и Посланник. Я доволен тем, что Аллах — мой Господь, Мухаммад — Посланник, а ислам — моя религия.',
              tr: 'Ben de şahitlik ederim ki Allah’tan başka ilâh yoktur; O birdir, ortağı yoktur; Muhammed de O’nun kulu ve resulüdür. Rab olarak Allah’a, resul olarak Muhammed’e, din olarak İslâm’a razıyım.',
              ur: 'اور میں بھی گواہی دیتا ہوں کہ اللہ کے سوا کوئی معبود نہیں، وہ اکیلا ہے، اس کا کوئی شریک نہیں، اور محمد ﷺ اس کے بندے اور رسول ہیں۔ میں اللہ کے رب ہونے، محمد ﷺ کے رسول ہونے اور اسلام کے دین ہونے پر راضی ہوں۔',
            },
            instruction: {
              ar: [quoteRow(15, 1, [24, 28])],
              en: 'Say this after the muezzin’s words of testimony.',
              ru: 'Произнесите это после слов свидетельства муэдзина.',
              tr: 'Müezzinin şehâdet cümlelerinden sonra söyleyin.',
              ur: 'مؤذن کے کلماتِ شہادت کے بعد یہ پڑھیں۔',
            },
            virtue: {
              ar: 'من قاله حين يسمع المؤذن غُفر له ذنبه.',
              en: 'Whoever says it on hearing the muezzin is forgiven their sins.',
              ru: 'Кто произнесёт это, услышав муэдзина, тому простятся грехи.',
              tr: 'Müezzini duyunca bunu söyleyenin günahı bağışlanır.',
              ur: 'جو مؤذن کو سن کر یہ پڑھے، اس کے گناہ بخش دیے جاتے ہیں۔',
            },
          },
        ],
      },
      {
        number: 24,
        citations: ['muslim 384'],
        narration: {
          text: [quoteRow(15, 2)],
          meaning: {
            en: 'When you have finished answering the muezzin, invoke blessings on the Prophet ﷺ.',
            ru: 'Закончив повторять за муэдзином, произнесите салават Пророку ﷺ.',
            tr: 'Müezzine icabeti bitirince Peygamber’e ﷺ salavat getirin.',
            ur: 'اذان کا جواب دے چکیں تو نبی ﷺ پر درود بھیجیں۔',
          },
        },
      },
      {
        number: 25,
        citations: ['bukhari 614', 'bayhaqi 1/410'],
        parts: [
          {
            title: {
              ar: 'الدعاء بعد الأذان',
              en: 'After the Athan',
              ru: 'Дуа после азана',
              tr: 'Ezan duası',
              ur: 'اذان کے بعد کی دعا',
            },
            text: [quoteRow(15, 3, [2, 21])],
            meaning: {
              en: 'O Allah, Lord of this complete call and of the prayer about to begin, give Muhammad the Wasilah, the highest place in Paradise, and pre-eminence, and raise him to the praised station that You promised him. You never break a promise.',
              ru: 'О Аллах, Господь этого совершенного призыва и наступающего намаза! Даруй Мухаммаду высшую степень в Раю (аль-василя) и превосходство и возведи его на достохвальное место, обещанное ему Тобой. Ты ведь не отступаешь от обещанного.',
              tr: 'Allah’ım! Ey bu eksiksiz çağrının ve kılınacak namazın Rabbi! Muhammed’e vesîle makamını ve üstünlüğü ihsan et; onu, kendisine söz verdiğin Makâm-ı Mahmûd’a ulaştır. Sen asla sözünden caymazsın.',
              ur: 'اے اللہ! اس کامل پکار اور قائم ہونے والی نماز کے رب! محمد ﷺ کو وسیلہ اور فضیلت عطا فرما، اور انہیں اس مقامِ محمود پر فائز فرما جس کا تو نے ان سے وعدہ کیا ہے۔ بے شک تو وعدہ خلافی نہیں کرتا۔',
            },
            virtue: {
              ar: 'من قاله حين يسمع النداء حلّت له شفاعة النبي ﷺ يوم القيامة.',
              en: 'Whoever says it on hearing the call will have the intercession of the Prophet ﷺ on the Day of Resurrection.',
              ru: 'Кто произнесёт это, услышав призыв, удостоится заступничества Пророка ﷺ в День воскресения.',
              tr: 'Ezanı duyunca bunu okuyan, kıyamet günü Peygamber’in ﷺ şefaatine hak kazanır.',
              ur: 'جو اذان سن کر یہ پڑھے، قیامت کے دن اسے نبی ﷺ کی شفاعت حاصل ہوگی۔',
            },
          },
        ],
      },
      {
        number: 26,
        citations: ['tirmidhi 3594', 'ahmad 12200'],
        narration: {
          text: [quoteRow(15, 4)],
          meaning: {
            en: 'Pray for yourself between the Athan and the iqamah, for a supplication made then is not turned away.',
            ru: 'Просите за себя между азаном и икаматом: мольба в это время не остаётся без ответа.',
            tr: 'Ezanla kâmet arasında kendiniz için dua edin; o vakitte edilen dua reddedilmez.',
            ur: 'اذان اور اقامت کے درمیان اپنے لیے دعا کریں، کیونکہ اس وقت دعا رد نہیں ہوتی۔',
          },
        },
      },
    ],
  },
];
