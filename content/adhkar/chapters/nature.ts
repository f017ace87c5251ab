import type { ChapterDefinition } from '../definitions';
import { quoteRow } from '../passages';

export const NATURE_CHAPTERS: ChapterDefinition[] = [
  {
    number: 61,
    groupId: 'nature',
    title: {
      ar: 'دعاء الريح',
      en: 'When the wind blows',
      ru: 'Когда дует ветер',
      tr: 'Rüzgâr esince',
      ur: 'آندھی کی دعائیں',
    },
    keywords: {
      ar: 'عاصفة',
      en: 'storm',
      ru: 'буря',
      tr: 'fırtına',
      ur: 'ہوا طوفان',
    },
    entries: [
      {
        number: 166,
        citations: ['abuDawud 4/326', 'ibnMajah 3727'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(60, 0)],
            meaning: {
              en: 'O Allah, I ask You for its good and seek refuge in You from its evil.',
              ru: 'О Аллах, прошу у Тебя его добра и ищу у Тебя защиты от его зла.',
              tr: 'Allah’ım! Onun hayrını senden ister, şerrinden sana sığınırım.',
              ur: 'اے اللہ! میں تجھ سے اس کی بھلائی مانگتا ہوں اور اس کے شر سے تیری پناہ چاہتا ہوں۔',
            },
          },
        ],
      },
      {
        number: 167,
        citations: ['muslim 899', 'bukhari 3206'],
        parts: [
          {
            title: {
              ar: 'إذا عصفت الريح',
              en: 'In a strong wind',
              ru: 'При сильном ветре',
              tr: 'Şiddetli rüzgârda',
              ur: 'تیز ہوا چلنے پر',
            },
            text: [quoteRow(60, 1)],
            meaning: {
              en: 'O Allah, I ask You for its good, the good it holds and the good it was sent to bring; and I seek refuge in You from its evil, the evil it holds and the evil it was sent to bring.',
              ru: 'О Аллах, прошу у Тебя его добра, добра, которое в нём, и добра, с которым он послан, и ищу у Тебя защиты от его зла, зла, которое в нём, и зла, с которым он послан.',
              tr: 'Allah’ım! Onun hayrını, taşıdığının hayrını ve getirmek üzere gönderildiği şeyin hayrını senden isterim. Onun şerrinden, taşıdığının şerrinden ve getirmek üzere gönderildiği şeyin şerrinden sana sığınırım.',
              ur: 'اے اللہ! میں تجھ سے اس کی بھلائی، جو اس میں ہے اس کی بھلائی اور جس چیز کے ساتھ یہ بھیجی گئی اس کی بھلائی مانگتا ہوں، اور اس کے شر، جو اس میں ہے اس کے شر اور جس چیز کے ساتھ یہ بھیجی گئی اس کے شر سے تیری پناہ چاہتا ہوں۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 62,
    groupId: 'nature',
    title: {
      ar: 'دعاء الرعد',
      en: 'On hearing thunder',
      ru: 'Услышав гром',
      tr: 'Gök gürleyince',
      ur: 'بادل گرجنے کی دعا',
    },
    keywords: {
      ar: 'برق',
      en: 'storm lightning',
      ru: 'гроза молния',
      tr: 'şimşek',
      ur: 'بجلی',
    },
    entries: [
      {
        number: 168,
        citations: ['malik 2/992'],
        parts: [
          {
            text: [quoteRow(61, 0)],
            meaning: {
              en: 'Glory be to Him whom the thunder glorifies with praise, and the angels too, in awe of Him.',
              ru: 'Пречист Тот, Кого с хвалой славит гром, а ангелы — в трепете перед Ним.',
              tr: 'Gök gürlemesinin hamd ile, meleklerin de heybetinden ötürü tesbih ettiği Allah’ı tesbih ederim.',
              ur: 'پاک ہے وہ جس کی حمد کے ساتھ گرج تسبیح کرتی ہے، اور فرشتے بھی اس کے خوف سے۔',
            },
            virtue: {
              ar: 'كان عبد الله بن الزبير إذا سمع الرعد ترك الحديث وقاله.',
              en: 'On hearing thunder, Abdullah ibn az-Zubayr would stop talking and say this.',
              ru: 'Услышав гром, Абдуллах ибн аз-Зубайр прерывал разговор и произносил это.',
              tr: 'Abdullah b. Zübeyr gök gürleyince konuşmayı bırakır ve bunu söylerdi.',
              ur: 'عبد اللہ بن زبیر رضی اللہ عنہما گرج سنتے تو بات چھوڑ کر یہ پڑھتے تھے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 63,
    groupId: 'nature',
    title: {
      ar: 'من أدعية الاستسقاء',
      en: 'Asking for rain',
      ru: 'Мольба о дожде',
      tr: 'Yağmur duası',
      ur: 'بارش مانگنے کی دعائیں',
    },
    keywords: {
      ar: 'المطر',
      en: 'istisqa drought',
      ru: 'дождь засуха истиска',
      tr: 'istiska kuraklık',
      ur: 'استسقاء',
    },
    entries: [
      {
        number: 169,
        citations: ['abuDawud 1/303'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(62, 0)],
            meaning: {
              en: 'O Allah, give us rain that brings relief, wholesome and fruitful, helpful and not harmful, soon and not late.',
              ru: 'О Аллах, пошли нам дождь спасительный, благотворный и плодородный, на пользу, а не во вред, вскоре, а не потом.',
              tr: 'Allah’ım! Bize imdada yetişen, içe sinen, bolluk getiren, zarar değil fayda veren bir yağmuru gecikmeden, hemen ihsan et.',
              ur: 'اے اللہ! ہمیں ایسی بارش دے جو فریاد رسی کرے، خوش گوار اور شادابی لانے والی ہو، نفع دے نقصان نہ دے، جلد آئے دیر نہ کرے۔',
            },
          },
        ],
      },
      {
        number: 170,
        citations: ['bukhari 1014', 'muslim 897'],
        parts: [
          {
            title: [1, 2],
            text: [quoteRow(62, 1)],
            meaning: {
              en: 'O Allah, send us rain. O Allah, send us rain. O Allah, send us rain.',
              ru: 'О Аллах, дай нам дождя. О Аллах, дай нам дождя. О Аллах, дай нам дождя.',
              tr: 'Allah’ım, yağmurla imdadımıza yetiş! Allah’ım, yağmurla imdadımıza yetiş! Allah’ım, yağmurla imdadımıza yetiş!',
              ur: 'اے اللہ! ہمیں بارش دے۔ اے اللہ! ہمیں بارش دے۔ اے اللہ! ہمیں بارش دے۔',
            },
          },
        ],
      },
      {
        number: 171,
        citations: ['abuDawud 1/305'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(62, 2)],
            meaning: {
              en: 'O Allah, give water to Your servants and Your animals, spread Your mercy, and bring Your dead land to life.',
              ru: 'О Аллах, дай воды Твоим рабам и Твоим животным, простри Свою милость и верни к жизни Твою мёртвую землю.',
              tr: 'Allah’ım! Kullarına ve hayvanlarına su ver, rahmetini her yana ulaştır, ölü toprağına can ver.',
              ur: 'اے اللہ! اپنے بندوں اور اپنے جانوروں کو سیراب کر، اپنی رحمت پھیلا دے اور اپنی مردہ زمین کو زندہ کر دے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 64,
    groupId: 'nature',
    title: {
      ar: 'الدعاء إذا نزل المطر',
      en: 'When it rains',
      ru: 'Когда идёт дождь',
      tr: 'Yağmur yağarken',
      ur: 'بارش برستے وقت',
    },
    entries: [
      {
        number: 172,
        citations: ['fathBari 2/518'],
        parts: [
          {
            text: [quoteRow(63, 0)],
            meaning: {
              en: 'O Allah, make it a downpour that does good.',
              ru: 'О Аллах, пусть этот ливень будет на пользу.',
              tr: 'Allah’ım! Onu faydalı bir yağmur eyle.',
              ur: 'اے اللہ! اسے نفع دینے والی بارش بنا۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 65,
    groupId: 'nature',
    title: {
      ar: 'الذكر بعد نزول المطر',
      en: 'After rain',
      ru: 'После дождя',
      tr: 'Yağmurdan sonra',
      ur: 'بارش کے بعد',
    },
    keywords: {
      ru: 'дождь',
    },
    entries: [
      {
        number: 173,
        citations: ['bukhari 1/205', 'muslim 1/83'],
        parts: [
          {
            text: [quoteRow(64, 0)],
            meaning: {
              en: 'Rain has come to us through Allah’s bounty and mercy.',
              ru: 'Дождь выпал нам по щедрости Аллаха и Его милости.',
              tr: 'Allah’ın lütfu ve rahmeti sayesinde yağmura kavuştuk.',
              ur: 'ہم پر اللہ کے فضل اور اس کی رحمت سے بارش ہوئی۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 66,
    groupId: 'nature',
    title: {
      ar: 'من أدعية الاستصحاء',
      en: 'Asking for the rain to stop',
      ru: 'Чтобы дождь прекратился',
      tr: 'Yağmurun dinmesi için',
      ur: 'بارش تھمنے کی دعا',
    },
    keywords: {
      ar: 'المطر',
      en: 'flood',
      ru: 'наводнение',
      tr: 'sel',
      ur: 'سیلاب',
    },
    entries: [
      {
        number: 174,
        citations: ['bukhari 933', 'muslim 897'],
        parts: [
          {
            text: [quoteRow(65, 0)],
            meaning: {
              en: 'O Allah, around us and not on us. O Allah, on the mounds and hills, the valley floors and the places where trees grow.',
              ru: 'О Аллах, пусть он идёт вокруг, а не над нами. О Аллах, направь его на пригорки и холмы, на дно долин и в рощи.',
              tr: 'Allah’ım! Üstümüze değil, etrafımıza yağdır. Allah’ım! Tepelere, bayırlara, vadi içlerine ve ağaçlıklara yağdır.',
              ur: 'اے اللہ! ہمارے اردگرد برسا، ہم پر نہیں۔ اے اللہ! ٹیلوں، پہاڑیوں، وادیوں اور درخت اگنے کی جگہوں پر برسا۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 67,
    groupId: 'nature',
    title: {
      ar: 'دعاء رؤية الهلال',
      en: 'On seeing the new moon',
      ru: 'Увидев молодой месяц',
      tr: 'Hilâli görünce',
      ur: 'نیا چاند دیکھنے کی دعا',
    },
    keywords: {
      ar: 'رمضان',
      en: 'crescent Ramadan',
      ru: 'луна Рамадан',
      tr: 'ay Ramazan',
      ur: 'ہلال رمضان',
    },
    entries: [
      {
        number: 175,
        citations: ['tirmidhi 3451', 'darimi 1/336'],
        parts: [
          {
            text: [quoteRow(66, 0)],
            meaning: {
              en: 'Allah is the Greatest. O Allah, bring this moon over us with security and faith, with safety and Islam, and with success in what You love and approve, our Lord. O moon, Allah is our Lord and yours.',
              ru: 'Аллах превелик. О Аллах, пусть этот месяц взойдёт над нами с безопасностью и верой, благополучием и исламом, с успехом в том, что любимо Тобой, наш Господь, и угодно Тебе. О месяц, Аллах — Господь и наш, и твой.',
              tr: 'Allah en büyüktür. Allah’ım! Bu hilâli üzerimize güven ve imanla, esenlik ve İslâm’la, ey Rabbimiz, sevip hoşnut olduğun işlerde başarıyla doğdur. Ey hilâl! Bizim Rabbimiz de senin Rabbin de Allah’tır.',
              ur: 'اللہ سب سے بڑا ہے۔ اے اللہ! اسے ہم پر امن اور ایمان، سلامتی اور اسلام کے ساتھ طلوع فرما، اور اے ہمارے رب، ان کاموں کی توفیق کے ساتھ جو تجھے محبوب اور پسند ہیں۔ اے چاند! ہمارا اور تیرا رب اللہ ہے۔',
            },
          },
        ],
      },
    ],
  },
];
