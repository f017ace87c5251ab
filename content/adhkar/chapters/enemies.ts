import type { ChapterDefinition } from '../definitions';
import { quoteRow } from '../passages';
import { NAME_THE_PERSON } from './recurring';

export const ENEMIES_CHAPTERS: ChapterDefinition[] = [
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
        citations: ['abuDawud 1537'],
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
              tr: 'Allah bize kâfidir; O ne güzel vekildir.',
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
            title: [1, 4],
            text: [quoteRow(36, 0)],
            meaning: {
              en: 'O Allah, Lord of the seven heavens and of the mighty Throne, be my protector against so-and-so, son of so-and-so, and his allies among Your creatures, so that none of them harms me or oversteps. One whom You protect is strong, Your praise is sublime, and there is no god but You.',
              ru: 'О Аллах, Господь семи небес и великого Трона, огради меня от такого-то, сына такого-то, и от его союзников среди Твоих творений, чтобы никто из них не напал на меня и не притеснил. Силён тот, кого Ты защищаешь, велика хвала Тебе, и нет божества, кроме Тебя.',
              tr: 'Allah’ım! Ey yedi göğün ve büyük arşın Rabbi! Falan oğlu falana ve yarattıkların içindeki yandaşlarına karşı beni himayene al ki hiçbiri bana saldırmasın, haddi aşmasın. Himaye ettiğin güçlüdür, övgün yücedir, senden başka ilâh yoktur.',
              ur: 'اے اللہ! ساتوں آسمانوں اور عرشِ عظیم کے رب! فلاں بن فلاں اور اپنی مخلوق میں سے اس کے جتھوں کے مقابلے میں میری پناہ بن جا، کہ ان میں سے کوئی مجھ پر زیادتی یا سرکشی نہ کرے۔ تیری پناہ میں آنے والا غالب ہے، تیری تعریف بلند ہے اور تیرے سوا کوئی معبود نہیں۔',
            },
            instruction: NAME_THE_PERSON,
            virtue: {
              ar: 'أوصى به عبد الله بن مسعود رضي الله عنه من خاف ظلم حاكمه.',
              en: 'Abdullah ibn Mas‘ud taught this for anyone who fears a ruler’s injustice.',
              ru: 'Абдуллах ибн Масуд учил этому тех, кто опасается притеснения правителя.',
              tr: 'Abdullah b. Mes‘ûd bunu, yöneticisinin zulmünden korkana tavsiye etmiştir.',
              ur: 'عبد اللہ بن مسعود رضی اللہ عنہ نے یہ دعا اس کے لیے سکھائی جسے حاکم کے ظلم کا ڈر ہو۔',
            },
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
              ru: 'Аллах превелик. Аллах могущественнее всего, что Он создал. Аллах могущественнее того, чего я страшусь и остерегаюсь. Ищу защиты у Аллаха, кроме Которого нет божества и Который не даёт семи небесам упасть на землю без Его дозволения, от зла Твоего раба такого-то, его войск, приверженцев и союзников из джиннов и людей. О Аллах, огради меня от их зла. Велика хвала Тебе, силён тот, кого Ты защищаешь, благословенно Твоё имя, и нет божества, кроме Тебя.',
              tr: 'Allah en büyüktür. Allah yarattıklarının hepsinden güçlüdür. Allah korkup çekindiğim şeyden güçlüdür. Kulun falanın, cinlerden ve insanlardan olan askerlerinin, adamlarının ve yandaşlarının şerrinden; kendisinden başka ilâh bulunmayan, izni olmadıkça yere düşmesin diye yedi göğü tutan Allah’a sığınırım. Allah’ım! Onların şerrine karşı beni himayene al. Övgün yücedir, himaye ettiğin güçlüdür, adın mübarektir, senden başka ilâh yoktur.',
              ur: 'اللہ سب سے بڑا ہے۔ اللہ اپنی ساری مخلوق سے زیادہ زبردست ہے۔ اللہ اس سے زیادہ زبردست ہے جس سے میں ڈرتا اور بچتا ہوں۔ میں اس اللہ کی پناہ مانگتا ہوں جس کے سوا کوئی معبود نہیں، جو ساتوں آسمانوں کو تھامے ہوئے ہے کہ اس کی اجازت کے بغیر زمین پر نہ گریں، تیرے فلاں بندے کے شر سے اور جنوں اور انسانوں میں سے اس کے لشکروں، پیروکاروں اور حامیوں کے شر سے۔ اے اللہ! ان کے شر سے میری پناہ بن جا۔ تیری تعریف بلند ہے، تیری پناہ میں آنے والا غالب ہے، تیرا نام بابرکت ہے اور تیرے سوا کوئی معبود نہیں۔',
            },
            instruction: NAME_THE_PERSON,
            virtue: {
              ar: 'أوصى به ابن عباس رضي الله عنهما من دخل على سلطان يخشى بطشه.',
              en: 'Ibn Abbas taught this for anyone going before a ruler who may harm them.',
              ru: 'Ибн Аббас учил этому тех, кто идёт к правителю и боится его расправы.',
              tr: 'İbn Abbas bunu, şerrinden korktuğu bir yöneticinin huzuruna çıkana tavsiye etmiştir.',
              ur: 'ابن عباس رضی اللہ عنہما نے یہ دعا اس کے لیے سکھائی جو ایسے حاکم کے پاس جائے جس کی سختی کا ڈر ہو۔',
            },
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
];
