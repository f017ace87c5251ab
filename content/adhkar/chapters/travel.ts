import type { ChapterDefinition } from '../definitions';
import { quoteAyat, quoteRow } from '../passages';
import { BASMALA, PERFECT_WORDS } from './recurring';

export const TRAVEL_CHAPTERS: ChapterDefinition[] = [
  {
    number: 95,
    groupId: 'travel',
    title: {
      ar: 'دعاء الركوب',
      en: 'Boarding a vehicle or mount',
      ru: 'Садясь в транспорт или верхом',
      tr: 'Bineğe veya araca binerken',
      ur: 'سواری کی دعا',
    },
    keywords: {
      ar: 'سفر سيارة طائرة',
      en: 'travel car plane riding driving',
      ru: 'поездка машина самолёт',
      tr: 'yolculuk araba uçak',
      ur: 'سفر گاڑی جہاز',
    },
    entries: [
      {
        number: 206,
        citations: ['abuDawud 2602', 'tirmidhi 3446'],
        parts: [
          {
            text: [
              quoteRow(94, 0, [1, 4]),
              quoteAyat(43, 13, 14, [12, 24]),
              quoteRow(94, 0, [18, 42]),
            ],
            meaning: {
              en: 'In Allah’s name, and all praise belongs to Allah. Glory be to Him who has put this at our service, when we could never have mastered it; and to our Lord we shall surely return. Praise be to Allah, praise be to Allah, praise be to Allah. Allah is Greatest, Allah is Greatest, Allah is Greatest. Glory be to You, O Allah. I have done myself wrong, so forgive me, for no one forgives sins but You.',
              ru: 'С именем Аллаха, и хвала Аллаху. Пречист Тот, Кто поставил это нам на службу, тогда как сами мы не совладали бы с этим, и к нашему Господу мы непременно возвратимся. Аллаху хвала, Аллаху хвала, Аллаху хвала. Аллах превелик, Аллах превелик, Аллах превелик. Пречист Ты, о Аллах. Я был несправедлив к себе, так прости меня, ведь грехи прощаешь только Ты.',
              tr: 'Allah’ın adıyla; hamd Allah’a mahsustur. Bunu emrimize vereni tesbih ederiz; kendi başımıza ona hâkim olamazdık. Sonunda elbette Rabbimize varacağız. Allah’a hamdolsun, Allah’a hamdolsun, Allah’a hamdolsun. En büyük Allah’tır, en büyük Allah’tır, en büyük Allah’tır. Allah’ım, seni tesbih ederim. Kendime haksızlık ettim, beni affet; çünkü günahları senden başkası bağışlayamaz.',
              ur: 'اللہ کے نام سے، اور سب تعریف اللہ کے لیے ہے۔ پاک ہے وہ جس نے اسے ہمارے تابع کیا، ورنہ ہم اسے قابو میں نہ لا سکتے تھے، اور ہمیں اپنے رب ہی کی طرف لوٹنا ہے۔ سب تعریف اللہ کے لیے ہے، سب تعریف اللہ کے لیے ہے، سب تعریف اللہ کے لیے ہے۔ اللہ سب سے بڑا ہے، اللہ سب سے بڑا ہے، اللہ سب سے بڑا ہے۔ اے اللہ! تو پاک ہے، میں نے اپنی جان پر ظلم کیا، سو مجھے بخش دے، کیونکہ تیرے سوا کوئی گناہ نہیں بخشتا۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 96,
    groupId: 'travel',
    title: {
      ar: 'دعاء السفر',
      en: 'Setting out to travel',
      ru: 'Отправляясь в путешествие',
      tr: 'Yolculuk duası',
      ur: 'سفر کی دعا',
    },
    keywords: {
      en: 'journey trip safar',
      ru: 'поездка дорога путь сафар',
      tr: 'sefer seyahat',
    },
    entries: [
      {
        number: 207,
        citations: ['muslim 2/978'],
        parts: [
          {
            text: [
              quoteRow(95, 0, [1, 6]),
              quoteAyat(43, 13, 14, [12, 24]),
              quoteRow(95, 0, [20, 61]),
            ],
            meaning: {
              en: 'Allah is Greatest, Allah is Greatest, Allah is Greatest. Glory be to Him who has put this at our service, when we could never have mastered it; and to our Lord we shall surely return. O Allah, on this journey we ask You for goodness and piety, and for deeds You approve. O Allah, lighten this journey for us and fold up its distance. O Allah, You are the Companion on the road and the Guardian of the family left behind. O Allah, I seek refuge in You from the toil of travel, from sights that sadden, and from returning to find harm in property or family.',
              ru: 'Аллах превелик, Аллах превелик, Аллах превелик. Пречист Тот, Кто поставил это нам на службу, тогда как сами мы не совладали бы с этим, и к нашему Господу мы непременно возвратимся. О Аллах, в этой поездке мы просим у Тебя праведности, богобоязненности и угодных Тебе дел. О Аллах, сделай эту дорогу лёгкой для нас и сверни её даль. О Аллах, Ты — Спутник в дороге и Хранитель оставленной семьи. О Аллах, ищу у Тебя защиты от дорожных тягот, от горестных зрелищ и от того, чтобы, вернувшись, застать беду в имуществе и семье.',
              tr: 'En büyük Allah’tır, en büyük Allah’tır, en büyük Allah’tır. Bunu emrimize vereni tesbih ederiz; kendi başımıza ona hâkim olamazdık. Sonunda elbette Rabbimize varacağız. Allah’ım! Bu seferimizde senden iyilik, takvâ ve hoşnut olacağın ameller isteriz. Allah’ım! Bu seferi bize hafiflet, mesafesini bizim için dür. Allah’ım! Yolda yoldaş, geride kalan ailemize vekil sensin. Allah’ım! Yolun zahmetinden, üzücü manzaralardan, dönüşte malı ve aileyi kötü hâlde bulmaktan sana sığınırım.',
              ur: 'اللہ سب سے بڑا ہے، اللہ سب سے بڑا ہے، اللہ سب سے بڑا ہے۔ پاک ہے وہ جس نے اسے ہمارے تابع کیا، ورنہ ہم اسے قابو میں نہ لا سکتے تھے، اور ہمیں اپنے رب ہی کی طرف لوٹنا ہے۔ اے اللہ! ہم اپنے اس سفر میں تجھ سے نیکی، تقویٰ اور تیری پسند کا عمل مانگتے ہیں۔ اے اللہ! یہ سفر ہم پر آسان کر دے اور اس کی دوری سمیٹ دے۔ اے اللہ! تو ہی سفر میں ساتھی اور پیچھے گھر والوں کا نگہبان ہے۔ اے اللہ! میں سفر کی مشقت، غمگین کرنے والے منظر اور مال و اہل میں بری واپسی سے تیری پناہ مانگتا ہوں۔',
            },
          },
          {
            title: [1, 2],
            text: [quoteRow(95, 0, [67, 71])],
            meaning: {
              en: 'We are coming home, repenting, worshipping and praising our Lord.',
              ru: 'Мы возвращаемся с покаянием, поклонением и хвалой нашему Господу.',
              tr: 'Dönüyoruz; tövbe ediyor, kulluk ediyor, Rabbimize hamdediyoruz.',
              ur: 'ہم لوٹنے والے، توبہ کرنے والے، عبادت کرنے والے اور اپنے رب کی تعریف کرنے والے ہیں۔',
            },
            instruction: {
              ar: [quoteRow(95, 0, [62, 66])],
              en: 'On the way back, say the same and add:',
              ru: 'На обратном пути скажите то же и добавьте:',
              tr: 'Dönüşte aynısını söyleyip şunu ekleyin:',
              ur: 'واپسی پر یہی دعا پڑھیں اور یہ اضافہ کریں:',
            },
          },
        ],
      },
    ],
  },
  {
    number: 97,
    groupId: 'travel',
    title: {
      ar: 'دعاء دخول القرية أو البلدة',
      en: 'Entering a town',
      ru: 'Въезжая в селение или город',
      tr: 'Bir köye veya şehre girerken',
      ur: 'بستی یا شہر میں داخل ہونے کی دعا',
    },
    keywords: {
      ar: 'سفر',
      en: 'travel city village arrival',
      ru: 'путешествие',
      tr: 'yolculuk şehir',
      ur: 'سفر',
    },
    entries: [
      {
        number: 208,
        citations: ['hakim 2/100', 'ibnSunni 524'],
        parts: [
          {
            text: [quoteRow(96, 0)],
            meaning: {
              en: 'O Allah, Lord of the seven heavens and what they shade, Lord of the seven earths and what they bear, Lord of the devils and those they mislead, Lord of the winds and what they scatter: I ask You for this town’s good, the good of its people and the good it holds, and I seek refuge in You from its evil, the evil of its people and the evil it holds.',
              ru: 'О Аллах, Господь семи небес и всего под их сенью, Господь семи земель и всего, что на них, Господь шайтанов и всех, кого они ввели в заблуждение, Господь ветров и всего, что они разносят! Прошу у Тебя добра этого места, добра его жителей и добра всего, что в нём, и ищу у Тебя защиты от его зла, зла его жителей и зла всего, что в нём.',
              tr: 'Allah’ım! Ey yedi göğün ve altında kalanların Rabbi, yedi yerin ve taşıdıklarının Rabbi, şeytanların ve yoldan çıkardıklarının Rabbi, rüzgârların ve savurduklarının Rabbi! Bu beldenin, ahalisinin ve içinde ne varsa hepsinin hayrını senden ister; onun, ahalisinin ve içinde ne varsa hepsinin şerrinden sana sığınırım.',
              ur: 'اے اللہ! ساتوں آسمانوں اور جن پر ان کا سایہ ہے ان کے رب، ساتوں زمینوں اور جو وہ اٹھائے ہوئے ہیں ان کے رب، شیطانوں اور جنہیں انہوں نے گمراہ کیا ان کے رب، ہواؤں اور جو وہ اڑاتی ہیں ان کے رب! میں تجھ سے اس بستی کی، اس کے باشندوں کی اور جو کچھ اس میں ہے اس کی بھلائی مانگتا ہوں، اور اس کے، اس کے باشندوں کے اور جو کچھ اس میں ہے اس کے شر سے تیری پناہ چاہتا ہوں۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 98,
    groupId: 'travel',
    title: {
      ar: 'دعاء دخول السوق',
      en: 'Entering the market',
      ru: 'Входя на рынок',
      tr: 'Çarşıya girerken',
      ur: 'بازار میں داخل ہونے کی دعا',
    },
    keywords: {
      en: 'shopping',
      ru: 'базар магазин',
      tr: 'pazar alışveriş',
    },
    entries: [
      {
        number: 209,
        citations: ['tirmidhi 3428', 'hakim 1/538'],
        parts: [
          {
            text: [quoteRow(97, 0)],
            meaning: {
              en: 'There is no god but Allah alone, who has no partner. His is the dominion and His is the praise. He gives life and brings death, while He lives and never dies. All good is in His hand, and He has power over everything.',
              ru: 'Нет божества, кроме Аллаха, Единственного, не имеющего сотоварища. Власть — Его, и хвала — Ему. Он дарует жизнь и посылает смерть, а Сам жив и бессмертен. Всё добро — в Его руке, и Он властен над всякой вещью.',
              tr: 'Allah’tan başka ilâh yoktur; O birdir, ortağı yoktur. Hükümranlık O’nun, hamd O’nundur. Hayatı da ölümü de O verir; kendisi ise ölümsüz diridir. Bütün hayır elindedir. O her şeye kadirdir.',
              ur: 'اللہ کے سوا کوئی معبود نہیں، وہ اکیلا ہے، اس کا کوئی شریک نہیں۔ اسی کی بادشاہی ہے اور اسی کے لیے تعریف ہے۔ وہی زندگی اور موت دیتا ہے، اور وہ زندہ ہے، اسے موت نہیں۔ اسی کے ہاتھ میں بھلائی ہے اور وہ ہر چیز پر قادر ہے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 99,
    groupId: 'travel',
    title: {
      ar: 'الدعاء إذا تعس المركوب',
      en: 'When your mount stumbles',
      ru: 'Если споткнулось верховое животное',
      tr: 'Binek tökezleyince',
      ur: 'سواری کو ٹھوکر لگے تو',
    },
    entries: [
      {
        number: 210,
        citations: ['abuDawud 4982'],
        parts: [BASMALA],
      },
    ],
  },
  {
    number: 100,
    groupId: 'travel',
    title: {
      ar: 'دعاء المسافر للمقيم',
      en: 'The traveller’s farewell',
      ru: 'Мольба уезжающего за остающихся',
      tr: 'Yolcunun geride kalanlara duası',
      ur: 'مقیم کے لیے مسافر کی دعا',
    },
    keywords: {
      ar: 'سفر وداع',
      en: 'goodbye',
      ru: 'путешествие прощание',
      tr: 'yolculuk veda',
      ur: 'سفر الوداع',
    },
    entries: [
      {
        number: 211,
        citations: ['ahmad', 'ibnMajah'],
        parts: [
          {
            text: [quoteRow(99, 0)],
            meaning: {
              en: 'I entrust you to Allah, with whom nothing entrusted is ever lost.',
              ru: 'Вверяю вас Аллаху, у Которого вверенное не теряется.',
              tr: 'Sizi, kendisine bırakılan emanetler asla zayi olmayan Allah’a ısmarlıyorum.',
              ur: 'میں تمہیں اللہ کے سپرد کرتا ہوں، جس کے پاس رکھی امانتیں ضائع نہیں ہوتیں۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 101,
    groupId: 'travel',
    title: {
      ar: 'دعاء المقيم للمسافر',
      en: 'Seeing off a traveller',
      ru: 'Провожая путника',
      tr: 'Yolcuyu uğurlarken',
      ur: 'مسافر کے لیے مقیم کی دعا',
    },
    keywords: {
      ar: 'سفر وداع',
      en: 'goodbye farewell',
      ru: 'путешествие прощание',
      tr: 'yolculuk veda',
      ur: 'سفر الوداع',
    },
    entries: [
      {
        number: 212,
        citations: ['ahmad 4524', 'tirmidhi 3443'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(100, 0)],
            meaning: {
              en: 'I entrust to Allah your faith, what is in your keeping, and your final deeds.',
              ru: 'Вверяю Аллаху твою веру, доверенное тебе и итог твоих дел.',
              tr: 'Dinini, sana emanet olanı ve amellerinin sonunu Allah’a ısmarlıyorum.',
              ur: 'میں تمہارا دین، تمہاری امانت اور تمہارے آخری اعمال اللہ کے سپرد کرتا ہوں۔',
            },
          },
        ],
      },
      {
        number: 213,
        citations: ['tirmidhi 3444'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(100, 1)],
            meaning: {
              en: 'May Allah make piety your provision, forgive your sin, and make good easy for you wherever you are.',
              ru: 'Пусть Аллах даст тебе в дорогу богобоязненность, простит твой грех и сделает добро лёгким для тебя повсюду.',
              tr: 'Allah takvâyı sana azık etsin, günahını affetsin, bulunduğun her yerde hayrı sana kolay kılsın.',
              ur: 'اللہ تمہیں تقویٰ کا توشہ دے، تمہارے گناہ بخشے اور تم جہاں بھی ہو تمہارے لیے بھلائی آسان کرے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 102,
    groupId: 'travel',
    title: {
      ar: 'التكبير والتسبيح في سير السفر',
      en: 'Going uphill and downhill while travelling',
      ru: 'На подъёмах и спусках в пути',
      tr: 'Yolculukta yokuş çıkarken ve inerken',
      ur: 'سفر میں چڑھائی اور اترائی پر',
    },
    entries: [
      {
        number: 214,
        citations: ['bukhari 2993'],
        narration: {
          text: [quoteRow(101, 0)],
          meaning: {
            en: 'Jabir said: “Whenever we climbed we said ‘Allahu akbar’, and whenever we went down we said ‘Subhan Allah’.”',
            ru: 'Джабир сказал: «На подъёме мы говорили „Аллаху акбар“, а на спуске — „Субханаллах“».',
            tr: 'Câbir şöyle dedi: “Yokuş çıkarken ‘Allâhü ekber’, inerken ‘Sübhânallâh’ derdik.”',
            ur: 'جابر رضی اللہ عنہ کہتے ہیں: «ہم بلندی پر چڑھتے تو اللہ اکبر کہتے اور اترتے تو سبحان اللہ کہتے۔»',
          },
        },
      },
    ],
  },
  {
    number: 103,
    groupId: 'travel',
    title: {
      ar: 'دعاء المسافر إذا أسحر',
      en: 'The traveller’s prayer before dawn',
      ru: 'Мольба путника перед рассветом',
      tr: 'Yolcunun seher vakti duası',
      ur: 'سحر کے وقت مسافر کی دعا',
    },
    keywords: {
      ar: 'سفر',
      ru: 'путешествие',
      tr: 'yolculuk',
      ur: 'سفر',
    },
    entries: [
      {
        number: 215,
        citations: ['muslim 2718'],
        parts: [
          {
            text: [quoteRow(102, 0)],
            meaning: {
              en: 'Let whoever hears make known our praise of Allah and His goodness to us. Our Lord, be with us and be generous to us. I say this seeking refuge in Allah from the Fire.',
              ru: 'Пусть слышащий передаст, как мы восхваляем Аллаха и как Он добр к нам. Наш Господь, сопутствуй нам и одари нас. Говорю это, ища у Аллаха защиты от Огня.',
              tr: 'Duyan, Allah’a hamdimizi ve O’nun bize güzel ihsanını duyursun. Rabbimiz! Bize yoldaş ol, bize lütfet. Bunu ateşten Allah’a sığınarak söylüyorum.',
              ur: 'سننے والا دوسروں کو سنا دے کہ ہم اللہ کی حمد کرتے ہیں اور اس کے ہم پر اچھے انعامات ہیں۔ اے ہمارے رب! ہمارا ساتھی بن اور ہم پر فضل فرما۔ میں یہ آگ سے اللہ کی پناہ مانگتے ہوئے کہتا ہوں۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 104,
    groupId: 'travel',
    title: {
      ar: 'الدعاء إذا نزل منزلًا في سفر أو غيره',
      en: 'Stopping at a place, while travelling or not',
      ru: 'Остановившись где-либо',
      tr: 'Bir yerde konaklayınca',
      ur: 'سفر وغیرہ میں کسی جگہ ٹھہرنے پر',
    },
    keywords: {
      ar: 'فندق',
      en: 'hotel',
      ru: 'путешествие гостиница',
      tr: 'yolculuk otel',
      ur: 'ہوٹل',
    },
    entries: [
      {
        number: 216,
        citations: ['muslim 4/2080'],
        parts: [
          {
            ...PERFECT_WORDS,
            virtue: {
              ar: 'من قالها إذا نزل منزلًا لم يضره شيء حتى يرتحل منه.',
              en: 'Nothing will harm one who says it on stopping at a place, until they move on.',
              ru: 'Произнёсшему это на стоянке ничто не повредит, пока он её не покинет.',
              tr: 'Konakladığı yerde bunu söyleyene, oradan ayrılıncaya kadar hiçbir şey zarar vermez.',
              ur: 'جو کسی جگہ ٹھہر کر یہ پڑھے، وہاں سے روانہ ہونے تک اسے کوئی چیز نقصان نہیں پہنچاتی۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 105,
    groupId: 'travel',
    title: {
      ar: 'ذكر الرجوع من السفر',
      en: 'Returning from travel',
      ru: 'Возвращаясь из путешествия',
      tr: 'Yolculuktan dönerken',
      ur: 'سفر سے واپسی پر',
    },
    keywords: {
      en: 'journey trip',
      ru: 'путешествие поездка',
    },
    entries: [
      {
        number: 217,
        citations: ['bukhari 1797'],
        parts: [
          {
            text: [quoteRow(104, 0, [9, 38])],
            meaning: {
              en: 'There is no god but Allah alone, who has no partner. His is the dominion and His is the praise, and He has power over everything. We are coming home, repenting, worshipping and praising our Lord. Allah kept His promise, gave His servant victory and alone routed the allied forces.',
              ru: 'Нет божества, кроме Аллаха, Единственного, не имеющего сотоварища. Власть — Его, и хвала — Ему, и Он властен над всякой вещью. Мы возвращаемся с покаянием, поклонением и хвалой нашему Господу. Аллах сдержал обещание, даровал победу Своему рабу и один разбил союзные полчища.',
              tr: 'Allah’tan başka ilâh yoktur; O birdir, ortağı yoktur. Hükümranlık O’nun, hamd O’nundur. O her şeye kadirdir. Dönüyoruz; tövbe ediyor, kulluk ediyor, Rabbimize hamdediyoruz. Allah sözünü tuttu, kuluna zafer verdi ve birleşen orduları tek başına dağıttı.',
              ur: 'اللہ کے سوا کوئی معبود نہیں، وہ اکیلا ہے، اس کا کوئی شریک نہیں۔ اسی کی بادشاہی ہے اور اسی کے لیے تعریف ہے، اور وہ ہر چیز پر قادر ہے۔ ہم لوٹنے والے، توبہ کرنے والے، عبادت کرنے والے اور اپنے رب کی تعریف کرنے والے ہیں۔ اللہ نے اپنا وعدہ سچا کیا، اپنے بندے کی مدد کی اور اکیلے ہی لشکروں کو شکست دی۔',
            },
            instruction: {
              ar: [quoteRow(104, 0, [1, 8])],
              en: 'On every rise, say “Allahu akbar” three times, then:',
              ru: 'На каждой возвышенности трижды скажите «Аллаху акбар», а затем:',
              tr: 'Her tepede üç defa tekbir getirip şöyle deyin:',
              ur: 'ہر بلندی پر تین بار اللہ اکبر کہیں، پھر پڑھیں:',
            },
            virtue: {
              ar: 'كان النبي ﷺ يقوله إذا رجع من غزو أو حج.',
              en: 'The Prophet ﷺ said this when returning from an expedition or from Hajj.',
              ru: 'Пророк ﷺ произносил это, возвращаясь из похода или хаджа.',
              tr: 'Peygamber ﷺ gazveden veya hacdan dönerken bunu söylerdi.',
              ur: 'نبی ﷺ غزوے یا حج سے لوٹتے وقت یہ پڑھتے تھے۔',
            },
          },
        ],
      },
    ],
  },
];
