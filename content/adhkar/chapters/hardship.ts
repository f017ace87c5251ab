import type { ChapterDefinition, PartDefinition } from '../definitions';
import { quoteAyat, quoteRow } from '../passages';
import { NAME_THE_PERSON } from './recurring';

const REFUGE_FROM_WORRY: PartDefinition = {
  title: {
    ar: 'الاستعاذة من الهم والدَّين',
    en: 'Refuge from worry and debt',
    ru: 'Защита от тревоги и долгов',
    tr: 'Kaygı ve borçtan sığınma',
    ur: 'فکر اور قرض سے پناہ',
  },
  text: [quoteRow(33, 1)],
  meaning: {
    en: 'O Allah, I seek refuge in You from worry and grief, from helplessness and idleness, from stinginess and cowardice, from crushing debt and from being overpowered by others.',
    ru: 'О Аллах, ищу у Тебя защиты от тревоги и печали, от бессилия и лени, от скупости и трусости, от тяжести долга и людского гнёта.',
    tr: 'Allah’ım! Kaygıdan ve üzüntüden, çaresizlikten ve tembellikten, cimrilikten ve korkaklıktan, bel büken borçtan ve insanların baskısından sana sığınırım.',
    ur: 'اے اللہ! میں تیری پناہ مانگتا ہوں فکر اور غم سے، بے بسی اور سستی سے، بخل اور بزدلی سے، قرض کے بوجھ اور لوگوں کے غلبے سے۔',
  },
};

export const HARDSHIP_CHAPTERS: ChapterDefinition[] = [
  {
    number: 34,
    groupId: 'hardship',
    title: {
      ar: 'دعاء الهم والحزن',
      en: 'Worry and grief',
      ru: 'В тревоге и печали',
      tr: 'Kaygı ve üzüntü anında',
      ur: 'فکر اور غم کی دعائیں',
    },
    keywords: {
      ar: 'قلق ضيق',
      en: 'anxiety sadness stress depression',
      ru: 'тревога печаль грусть',
      tr: 'keder hüzün stres',
      ur: 'پریشانی',
    },
    entries: [
      {
        number: 120,
        citations: ['ahmad 3712'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(33, 0)],
            meaning: {
              en: 'O Allah, I am Your servant, born of Your servant and Your maidservant. You hold my forelock; Your judgement of me takes effect, and Your decree for me is just. I ask You by each name that is Yours, whether You gave it to Yourself, sent it down in Your Book, taught it to one of Your creatures or kept it to Yourself in Your knowledge of the unseen: make the Qur’an the springtime of my heart, the light within my chest, the lifting of my grief and the end of my worry.',
              ru: 'О Аллах, я — Твой раб, рождённый Твоим рабом и Твоей рабыней. Мой хохол — в Твоей руке, Твоё решение обо мне исполняется, и Твой суд надо мной справедлив. Прошу Тебя каждым Твоим именем — тем, которым Ты нарёк Себя, или которое ниспослал в Своём Писании, или которому научил кого-то из творений, или которое сохранил у Себя в сокровенном знании: сделай Коран весной для моего сердца, светом для моей груди, избавлением от моей печали и концом моей тревоги.',
              tr: 'Allah’ım! Ben senin kulunum; babam da annem de senin kulundur. Perçemim elindedir; hakkımdaki hükmün yürür, hakkımdaki takdirin adaletin ta kendisidir. Kendine verdiğin, kitabında indirdiğin, yarattıklarından birine öğrettiğin yahut katındaki gayb ilminde kendine sakladığın her ismin hürmetine senden istiyorum: Kur’an’ı gönlümün baharı, sinemin nuru eyle; onunla üzüntümü dağıt, kaygımı gider.',
              ur: 'اے اللہ! میں تیرا بندہ ہوں، تیرے بندے اور تیری بندی کا بیٹا ہوں۔ میری پیشانی تیرے ہاتھ میں ہے، مجھ پر تیرا حکم جاری ہے اور میرے بارے میں تیرا فیصلہ عین انصاف ہے۔ میں تجھ سے تیرے ہر اس نام کے واسطے سے مانگتا ہوں جو تو نے خود اپنا رکھا، یا اپنی کتاب میں اتارا، یا اپنی کسی مخلوق کو سکھایا، یا اپنے پاس علمِ غیب میں محفوظ رکھا، کہ قرآن کو میرے دل کی بہار، میرے سینے کا نور، میرے غم کا مداوا اور میری فکر کا خاتمہ بنا دے۔',
            },
            virtue: {
              ar: 'ما قاله مهموم أو محزون إلا أذهب الله همه وحزنه، وأبدله مكانه فرجًا.',
              en: 'When anyone in worry or grief says it, Allah takes the worry and grief away and puts relief in their place.',
              ru: 'Кто произнесёт это в тревоге или печали, того Аллах избавит от них и даст взамен облегчение.',
              tr: 'Kaygılı veya üzgün biri bunu söylerse Allah kaygısını ve üzüntüsünü giderir, yerine ferahlık verir.',
              ur: 'جو فکر یا غم میں یہ پڑھے، اللہ اس کی فکر اور غم دور کر کے اس کی جگہ کشادگی دیتا ہے۔',
            },
          },
        ],
      },
      {
        number: 121,
        citations: ['bukhari 2893'],
        parts: [
          {
            ...REFUGE_FROM_WORRY,
            virtue: {
              ar: 'كان النبي ﷺ يكثر من هذا الدعاء.',
              en: 'The Prophet ﷺ made this supplication often.',
              ru: 'Пророк ﷺ часто обращался с этой мольбой.',
              tr: 'Peygamber ﷺ bu duayı çok okurdu.',
              ur: 'نبی ﷺ یہ دعا کثرت سے کرتے تھے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 35,
    groupId: 'hardship',
    title: {
      ar: 'دعاء الكرب',
      en: 'In distress',
      ru: 'В беде',
      tr: 'Sıkıntı anında',
      ur: 'مصیبت اور بے چینی کی دعائیں',
    },
    entries: [
      {
        number: 122,
        citations: ['bukhari 6345', 'muslim 2730'],
        parts: [
          {
            title: [1, 6],
            text: [quoteRow(34, 0)],
            meaning: {
              en: 'There is no god but Allah, the Magnificent, the Forbearing. There is no god but Allah, Lord of the mighty Throne. There is no god but Allah, who is Lord of the heavens and of the earth, and Lord of the noble Throne.',
              ru: 'Нет божества, кроме Аллаха, Великого, Долготерпеливого. Нет божества, кроме Аллаха, Владыки великого Трона. Нет божества, кроме Аллаха, Владыки небес, Владыки земли и Владыки благородного Трона.',
              tr: 'Allah’tan başka ilâh yoktur; O azamet ve hilim sahibidir. Allah’tan başka ilâh yoktur; O büyük arşın Rabbidir. Allah’tan başka ilâh yoktur; O göklerin Rabbi, yerin Rabbi ve şerefli arşın Rabbidir.',
              ur: 'اللہ کے سوا کوئی معبود نہیں، جو عظمت والا اور بردبار ہے۔ اللہ کے سوا کوئی معبود نہیں، جو عرشِ عظیم کا رب ہے۔ اللہ کے سوا کوئی معبود نہیں، جو آسمانوں کا رب، زمین کا رب اور عرشِ کریم کا رب ہے۔',
            },
          },
        ],
      },
      {
        number: 123,
        citations: ['abuDawud 5090', 'ahmad 20430'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(34, 1)],
            meaning: {
              en: 'O Allah, my hope is in Your mercy. Do not leave me to myself for the blink of an eye, and set all my affairs right. There is no god but You.',
              ru: 'О Аллах, вся моя надежда — на Твою милость. Не оставляй меня наедине с собой даже на мгновение ока и устрой все мои дела. Нет божества, кроме Тебя.',
              tr: 'Allah’ım! Umudum senin rahmetindir. Beni bir an bile nefsime bırakma; her hâlimi düzelt. Senden başka ilâh yoktur.',
              ur: 'اے اللہ! میں تیری ہی رحمت کا امیدوار ہوں، سو مجھے پلک جھپکنے کے برابر بھی میرے نفس کے حوالے نہ کر اور میرے سب کام سنوار دے۔ تیرے سوا کوئی معبود نہیں۔',
            },
          },
        ],
      },
      {
        number: 124,
        citations: ['tirmidhi 3505', 'hakim'],
        parts: [
          {
            title: {
              ar: 'دعاء ذي النون',
              en: 'The prayer of Yunus',
              ru: 'Мольба Юнуса',
              tr: 'Hz. Yûnus’un duası',
              ur: 'آیتِ کریمہ',
            },
            text: [quoteAyat(21, 87, 87, [15, 23])],
            meaning: {
              en: 'There is no god but You. Glory be to You; I have been one of the wrongdoers.',
              ru: 'Нет божества, кроме Тебя. Пречист Ты, а я был одним из несправедливых.',
              tr: 'Senden başka ilâh yoktur. Seni tesbih ederim; ben haksızlık edenlerden oldum.',
              ur: 'تیرے سوا کوئی معبود نہیں، تو پاک ہے، بے شک میں ہی قصورواروں میں سے تھا۔',
            },
            virtue: {
              ar: 'ما دعا بها مسلم في شيء قط إلا استجاب الله له.',
              en: 'No Muslim ever prays with it for anything without Allah answering.',
              ru: 'О чём бы ни просил мусульманин с этими словами, Аллах непременно ответит ему.',
              tr: 'Bir Müslüman hangi konuda bununla dua ederse Allah ona mutlaka karşılık verir.',
              ur: 'جو مسلمان کسی بھی معاملے میں اس کے ذریعے دعا کرے، اللہ اس کی دعا قبول فرماتا ہے۔',
            },
          },
        ],
      },
      {
        number: 125,
        citations: ['abuDawud 1525', 'ibnMajah 3882'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(34, 3)],
            meaning: {
              en: 'Allah, Allah is my Lord; I set up nothing beside Him.',
              ru: 'Аллах, Аллах — мой Господь, и я ничего не приобщаю к Нему.',
              tr: 'Rabbim Allah’tır, Allah! Hiçbir şeyi O’na ortak tutmam.',
              ur: 'اللہ، اللہ ہی میرا رب ہے، میں اس کے ساتھ کسی کو شریک نہیں کرتا۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 36,
    groupId: 'protection',
    title: {
      ar: 'دعاء لقاء العدو وذي السلطان',
      en: 'Facing an enemy or someone in power',
      ru: 'При встрече с врагом или властителем',
      tr: 'Düşmanla veya güç sahibiyle karşılaşınca',
      ur: 'دشمن یا حاکم کا سامنا ہونے پر',
    },
    entries: [
      {
        number: 126,
        citations: ['abuDawud 1537', 'hakim'],
        parts: [
          {
            title: [1, 5],
            text: [quoteRow(35, 0)],
            meaning: {
              en: 'O Allah, we ask You to confront them for us, and we seek refuge in You from their evils.',
              ru: 'О Аллах, мы просим Тебя встать против них и ищем у Тебя защиты от их злодеяний.',
              tr: 'Allah’ım! Onları sana havale eder, kötülüklerinden sana sığınırız.',
              ur: 'اے اللہ! ہم تجھے ان کے مقابلے میں کرتے ہیں اور ان کی شرارتوں سے تیری پناہ مانگتے ہیں۔',
            },
          },
        ],
      },
      {
        number: 127,
        citations: ['abuDawud 2632', 'tirmidhi 3584'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(35, 1)],
            meaning: {
              en: 'O Allah, You are my strength and my defender. With Your help I manoeuvre, with Your help I advance and with Your help I fight.',
              ru: 'О Аллах, Ты — моя опора и мой заступник. С Твоей помощью я действую, с Твоей помощью наступаю и с Твоей помощью сражаюсь.',
              tr: 'Allah’ım! Dayanağım da yardımcım da sensin. Seninle hareket eder, seninle hamle yapar, seninle savaşırım.',
              ur: 'اے اللہ! تو میرا بازو اور میرا مددگار ہے۔ تیری ہی مدد سے میں تدبیر کرتا ہوں، تیری ہی مدد سے حملہ کرتا ہوں اور تیری ہی مدد سے لڑتا ہوں۔',
            },
          },
        ],
      },
      {
        number: 128,
        citations: ['bukhari 4563'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(35, 2)],
            meaning: {
              en: 'Allah is enough for us, and He is the best to rely on.',
              ru: 'Нам довольно Аллаха, и нет лучше Него попечителя.',
              tr: 'Allah bize kâfidir; O ne iyi vekildir.',
              ur: 'ہمیں اللہ کافی ہے اور وہ بہترین کارساز ہے۔',
            },
            virtue: {
              ar: 'قالها إبراهيم عليه السلام حين أُلقي في النار، وقالها محمد ﷺ حين قيل له إن الناس قد جمعوا لكم.',
              en: 'Ibrahim said it when he was thrown into the fire, and Muhammad ﷺ said it when told that an army had gathered against them.',
              ru: 'Это сказал Ибрахим, когда его бросили в огонь, и Мухаммад ﷺ, когда ему сообщили, что против них собралось войско.',
              tr: 'Hz. İbrâhim bunu ateşe atılırken, Hz. Muhammed ﷺ de kendilerine karşı ordu toplandığı söylenince demiştir.',
              ur: 'ابراہیم علیہ السلام نے یہ آگ میں ڈالے جاتے وقت کہا، اور محمد ﷺ نے اس وقت جب بتایا گیا کہ لوگ مقابلے کے لیے جمع ہو گئے ہیں۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 37,
    groupId: 'protection',
    title: {
      ar: 'دعاء من خاف ظلم السلطان',
      en: 'Fearing a ruler’s injustice',
      ru: 'Опасаясь притеснения правителя',
      tr: 'Yöneticinin zulmünden korkunca',
      ur: 'حاکم کے ظلم کا خوف ہو تو',
    },
    entries: [
      {
        number: 129,
        citations: ['adab 707'],
        parts: [
          {
            title: [8, 10],
            text: [quoteRow(36, 0)],
            meaning: {
              en: 'O Allah, Lord of the seven heavens and of the mighty Throne, be my protector against so-and-so, son of so-and-so, and his allies among Your creatures, so that none of them harms me or oversteps. One whom You protect is strong, Your praise is sublime, and there is no god but You.',
              ru: 'О Аллах, Владыка семи небес и Владыка великого Трона, огради меня от такого-то, сына такого-то, и от его союзников среди Твоих творений, чтобы никто из них не напал на меня и не притеснил. Силён тот, кого Ты защищаешь, велика хвала Тебе, и нет божества, кроме Тебя.',
              tr: 'Allah’ım! Ey yedi göğün ve büyük arşın Rabbi! Falan oğlu falana ve yarattıkların içindeki yandaşlarına karşı beni himayene al ki hiçbiri bana saldırmasın, haddi aşmasın. Himaye ettiğin güçlüdür, övgün yücedir, senden başka ilâh yoktur.',
              ur: 'اے اللہ! ساتوں آسمانوں اور عرشِ عظیم کے رب! فلاں بن فلاں اور اپنی مخلوق میں سے اس کے جتھوں کے مقابلے میں میری پناہ بن جا، کہ ان میں سے کوئی مجھ پر زیادتی یا سرکشی نہ کرے۔ تیری پناہ میں آنے والا غالب ہے، تیری تعریف بلند ہے اور تیرے سوا کوئی معبود نہیں۔',
            },
            instruction: NAME_THE_PERSON,
          },
        ],
      },
      {
        number: 130,
        citations: ['adab 708'],
        parts: [
          {
            title: [3, 6],
            text: [quoteRow(36, 1, [1, 53])],
            count: 3,
            meaning: {
              en: 'Allah is the Greatest. Allah is mightier than everything He created. Allah is mightier than what I fear and guard against. I seek refuge in Allah, besides whom there is no god, who keeps the seven heavens from falling to the earth unless He permits it, from the evil of Your servant so-and-so and of his troops, followers and allies among jinn and humans. O Allah, be my protector against their evil. Your praise is sublime, one whom You protect is strong, Your name is blessed, and there is no god other than You.',
              ru: 'Аллах превелик. Аллах могущественнее всего, что Он создал. Аллах могущественнее того, чего я страшусь и остерегаюсь. Ищу защиты у Аллаха, кроме Которого нет божества и Который не даёт семи небесам упасть на землю без Его дозволения, от зла Твоего раба такого-то, его войск, приверженцев и союзников из джиннов и людей. О Аллах, огради меня от их зла. Велика хвала Тебе, силён тот, кого Ты защищаешь, благодатно Твоё имя, и нет божества, кроме Тебя.',
              tr: 'Allah en büyüktür. Allah yarattıklarının hepsinden güçlüdür. Allah korkup çekindiğim şeyden güçlüdür. Kulun falanın, cinlerden ve insanlardan olan askerlerinin, adamlarının ve yandaşlarının şerrinden; kendisinden başka ilâh bulunmayan, izni olmadıkça yere düşmesin diye yedi göğü tutan Allah’a sığınırım. Allah’ım! Onların şerrine karşı beni himayene al. Övgün yücedir, himaye ettiğin güçlüdür, adın mübarektir, senden başka ilâh yoktur.',
              ur: 'اللہ سب سے بڑا ہے۔ اللہ اپنی ساری مخلوق سے زیادہ زبردست ہے۔ اللہ اس سے زیادہ زبردست ہے جس سے میں ڈرتا اور بچتا ہوں۔ میں اس اللہ کی پناہ مانگتا ہوں جس کے سوا کوئی معبود نہیں، جو ساتوں آسمانوں کو تھامے ہوئے ہے کہ اس کی اجازت کے بغیر زمین پر نہ گریں، تیرے فلاں بندے کے شر سے اور جنوں اور انسانوں میں سے اس کے لشکروں، پیروکاروں اور حامیوں کے شر سے۔ اے اللہ! ان کے شر سے میری پناہ بن جا۔ تیری تعریف بلند ہے، تیری پناہ میں آنے والا غالب ہے، تیرا نام بابرکت ہے اور تیرے سوا کوئی معبود نہیں۔',
            },
            instruction: NAME_THE_PERSON,
          },
        ],
      },
    ],
  },
  {
    number: 38,
    groupId: 'protection',
    title: {
      ar: 'الدعاء على العدو',
      en: 'Against an enemy',
      ru: 'Мольба против врага',
      tr: 'Düşmana karşı',
      ur: 'دشمن کے خلاف دعا',
    },
    entries: [
      {
        number: 131,
        citations: ['muslim 1742'],
        parts: [
          {
            text: [quoteRow(37, 0)],
            meaning: {
              en: 'O Allah, who sent down the Book and is swift to take account, rout the allied forces. O Allah, rout them and shake them.',
              ru: 'О Аллах, Ниспославший Писание, Скорый в расчёте, разбей союзные полчища. О Аллах, разбей их и приведи в смятение.',
              tr: 'Allah’ım! Ey kitabı indiren, hesabı tez gören! Birleşen orduları dağıt. Allah’ım! Onları dağıt ve sars.',
              ur: 'اے اللہ! کتاب اتارنے والے، جلد حساب لینے والے! ان لشکروں کو شکست دے۔ اے اللہ! انہیں شکست دے اور ان کے قدم اکھاڑ دے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 39,
    groupId: 'protection',
    title: {
      ar: 'ما يقول من خاف قومًا',
      en: 'When afraid of people',
      ru: 'Опасаясь людей',
      tr: 'Bir topluluktan korkunca',
      ur: 'لوگوں سے خوف ہو تو',
    },
    keywords: {
      ar: 'خوف',
      en: 'fear',
      ru: 'страх',
      ur: 'ڈر',
    },
    entries: [
      {
        number: 132,
        citations: ['muslim 3005'],
        parts: [
          {
            text: [quoteRow(38, 0)],
            meaning: {
              en: 'O Allah, spare me from them in whatever way You will.',
              ru: 'О Аллах, огради меня от них так, как Тебе угодно.',
              tr: 'Allah’ım! Nasıl dilersen beni onlardan öyle kurtar.',
              ur: 'اے اللہ! تو جس طرح چاہے ان کے مقابلے میں میرے لیے کافی ہو جا۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 40,
    groupId: 'protection',
    title: {
      ar: 'دعاء من أصابه وسوسة في الإيمان',
      en: 'Doubts about faith',
      ru: 'При сомнениях в вере',
      tr: 'İmanda vesveseye düşünce',
      ur: 'ایمان میں وسوسہ آنے پر',
    },
    keywords: {
      ar: 'شك',
      en: 'waswas whispers',
      ru: 'васвас наущения',
      tr: 'şüphe',
      ur: 'شک',
    },
    entries: [
      {
        number: 133,
        citations: ['bukhari 3276', 'muslim 134'],
        narration: {
          text: [quoteRow(39, 0, [1, 2]), quoteRow(39, 0, [4, 7])],
          meaning: {
            en: 'Seek refuge in Allah, and stop dwelling on the doubt.',
            ru: 'Попросите у Аллаха защиты и оставьте мысли, вызвавшие сомнение.',
            tr: 'Allah’a sığının ve şüphe veren düşünceyi bırakın.',
            ur: 'اللہ کی پناہ مانگیں اور جس بات میں شک ہوا اس کا خیال چھوڑ دیں۔',
          },
        },
      },
      {
        number: 134,
        citations: ['muslim 134'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(39, 1, [2, 4])],
            meaning: {
              en: 'I believe in Allah and His messengers.',
              ru: 'Я верую в Аллаха и Его посланников.',
              tr: 'Allah’a ve peygamberlerine inandım.',
              ur: 'میں اللہ اور اس کے رسولوں پر ایمان لایا۔',
            },
          },
        ],
      },
      {
        number: 135,
        citations: ['abuDawud 5110'],
        parts: [
          {
            title: {
              ar: 'الأول والآخر',
              en: 'The First and the Last',
              ru: 'Первый и Последний',
              tr: 'Evvel ve Âhir',
              ur: 'اول و آخر',
            },
            text: [quoteAyat(57, 3)],
          },
        ],
      },
    ],
  },
  {
    number: 41,
    groupId: 'hardship',
    title: {
      ar: 'دعاء قضاء الدين',
      en: 'Paying off debt',
      ru: 'Об уплате долга',
      tr: 'Borçtan kurtulmak için',
      ur: 'قرض کی ادائیگی کی دعائیں',
    },
    keywords: {
      ar: 'رزق',
      en: 'money loan provision rizq',
      ru: 'деньги долги ризк',
      tr: 'rızık para',
      ur: 'رزق',
    },
    entries: [
      {
        number: 136,
        citations: ['tirmidhi 3563'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(40, 0)],
            meaning: {
              en: 'O Allah, let what You allow be enough for me, so that I avoid what You forbid, and by Your bounty free me from needing anyone but You.',
              ru: 'О Аллах, дай мне довольно дозволенного, чтобы я обходился без запретного, и Своими щедротами избавь меня от нужды в ком-либо, кроме Тебя.',
              tr: 'Allah’ım! Helâlini bana yeterli kıl da haramına düşmeyeyim; lütfunla beni senden başkasına muhtaç bırakma.',
              ur: 'اے اللہ! اپنا حلال مجھے کافی کر کے اپنے حرام سے بچا، اور اپنے فضل سے مجھے اپنے سوا ہر ایک سے بے نیاز کر دے۔',
            },
            virtue: {
              ar: 'علّمه عليّ رجلًا عن النبي ﷺ، وقال: لو كان عليك مثل الجبل دَينًا أدّاه الله عنك.',
              en: 'Ali passed this on from the Prophet ﷺ, saying that even a debt the size of a mountain would be settled for you by Allah.',
              ru: 'Али передал это от Пророка ﷺ и сказал: будь твой долг величиной с гору, Аллах погасит его за тебя.',
              tr: 'Hz. Ali bunu Peygamber’den ﷺ nakledip, “Dağ kadar borcun olsa Allah onu ödetir” demiştir.',
              ur: 'علی رضی اللہ عنہ نے یہ دعا نبی ﷺ سے نقل کر کے فرمایا: پہاڑ جتنا قرض بھی ہو تو اللہ ادا کرا دے گا۔',
            },
          },
        ],
      },
      {
        number: 137,
        citations: ['bukhari 2893'],
        parts: [REFUGE_FROM_WORRY],
      },
    ],
  },
];
