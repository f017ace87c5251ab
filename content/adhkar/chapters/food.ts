import type { ChapterDefinition } from '../definitions';
import { quoteRow } from '../passages';
import { BASMALA } from './recurring';

export const FOOD_CHAPTERS: ChapterDefinition[] = [
  {
    number: 68,
    groupId: 'food',
    title: {
      ar: 'الدعاء عند إفطار الصائم',
      en: 'Breaking the fast',
      ru: 'При разговении (ифтар)',
      tr: 'İftar ederken',
      ur: 'روزہ افطار کرنے کی دعائیں',
    },
    keywords: {
      ar: 'رمضان صيام صوم',
      en: 'iftar Ramadan fasting',
      ru: 'пост Рамадан ураза',
      tr: 'oruç Ramazan',
      ur: 'رمضان',
    },
    entries: [
      {
        number: 176,
        citations: ['abuDawud 2/306'],
        parts: [
          {
            title: [1, 2],
            text: [quoteRow(67, 0)],
            meaning: {
              en: 'Thirst is gone, the veins are moist, and the reward is assured, if Allah wills.',
              ru: 'Жажда прошла, жилы увлажнились, и награда закреплена, если пожелает Аллах.',
              tr: 'Susuzluk geçti, damarlar suya kandı; Allah dilerse sevap da kesinleşti.',
              ur: 'پیاس جاتی رہی، رگیں تر ہو گئیں اور اللہ نے چاہا تو اجر پکا ہو گیا۔',
            },
          },
        ],
      },
      {
        number: 177,
        citations: ['ibnMajah 1753'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(67, 1)],
            meaning: {
              en: 'O Allah, by Your mercy that embraces everything, I ask You to forgive me.',
              ru: 'О Аллах, ради Твоей всеобъемлющей милости прошу Тебя простить меня.',
              tr: 'Allah’ım! Her şeyi içine alan rahmetin hürmetine beni affetmeni isterim.',
              ur: 'اے اللہ! میں تیری اس رحمت کے واسطے سے جو ہر چیز پر چھائی ہوئی ہے سوال کرتا ہوں کہ مجھے بخش دے۔',
            },
            virtue: {
              ar: 'كان عبد الله بن عمرو يقوله إذا أفطر.',
              en: 'Abdullah ibn Amr said this when he broke his fast.',
              ru: 'Абдуллах ибн Амр произносил это при разговении.',
              tr: 'Abdullah b. Amr iftar ederken böyle dua ederdi.',
              ur: 'عبد اللہ بن عمرو رضی اللہ عنہما افطار کے وقت یہ دعا کرتے تھے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 69,
    groupId: 'food',
    title: {
      ar: 'الدعاء قبل الطعام',
      en: 'Before eating',
      ru: 'Перед едой',
      tr: 'Yemekten önce',
      ur: 'کھانے سے پہلے',
    },
    keywords: {
      ar: 'أكل',
      en: 'food meal milk',
      ru: 'еда пища молоко',
      tr: 'sofra süt',
      ur: 'کھانا دودھ',
    },
    entries: [
      {
        number: 178,
        citations: ['abuDawud 3767', 'tirmidhi 1858'],
        parts: [
          {
            ...BASMALA,
            instruction: {
              ar: [quoteRow(68, 0, [1, 5])],
              en: 'When you eat, say:',
              ru: 'Приступая к еде, скажите:',
              tr: 'Yemeğe başlarken şöyle deyin:',
              ur: 'کھانا شروع کرتے وقت کہیں:',
            },
          },
          {
            title: [1, 5],
            text: [quoteRow(68, 0, [13, 17])],
            meaning: {
              en: 'In Allah’s name, at its start and at its finish.',
              ru: 'С именем Аллаха — и в начале еды, и в её конце.',
              tr: 'Başı için de sonu için de Allah’ın adıyla.',
              ur: 'اللہ کے نام سے، اس کے شروع میں بھی اور آخر میں بھی۔',
            },
            instruction: {
              ar: [quoteRow(68, 0, [8, 12])],
              en: 'If you forget at the start, say:',
              ru: 'Если забыли в начале, скажите:',
              tr: 'Başta unutursanız şöyle deyin:',
              ur: 'شروع میں بھول جائیں تو کہیں:',
            },
          },
        ],
      },
      {
        number: 179,
        citations: ['tirmidhi 3455'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(68, 1, [6, 12])],
            meaning: {
              en: 'O Allah, bless us in it and give us better than it to eat.',
              ru: 'О Аллах, сделай это благодатным для нас и дай нам пищу ещё лучше.',
              tr: 'Allah’ım! Onu bize bereketli eyle ve bize daha iyisini yedir.',
              ur: 'اے اللہ! ہمیں اس میں برکت دے اور ہمیں اس سے بہتر کھلا۔',
            },
            instruction: {
              ar: [quoteRow(68, 1, [1, 5])],
              en: 'When Allah gives you food, say:',
              ru: 'Когда Аллах даёт вам пищу, скажите:',
              tr: 'Allah size yemek nasip edince şöyle deyin:',
              ur: 'اللہ کھانا کھلائے تو کہیں:',
            },
          },
          {
            title: {
              ar: 'عند شرب اللبن',
              en: 'On drinking milk',
              ru: 'Когда пьёте молоко',
              tr: 'Süt içerken',
              ur: 'دودھ پیتے وقت',
            },
            text: [quoteRow(68, 1, [18, 23])],
            meaning: {
              en: 'O Allah, bless us in it and give us more of it.',
              ru: 'О Аллах, сделай это благодатным для нас и дай нам его ещё.',
              tr: 'Allah’ım! Onu bize bereketli eyle ve ondan daha çok ver.',
              ur: 'اے اللہ! ہمیں اس میں برکت دے اور ہمیں یہ اور زیادہ دے۔',
            },
            instruction: {
              ar: [quoteRow(68, 1, [13, 17])],
              en: 'When Allah gives you milk to drink, say:',
              ru: 'Когда Аллах поит вас молоком, скажите:',
              tr: 'Allah size süt nasip edince şöyle deyin:',
              ur: 'اللہ دودھ پلائے تو کہیں:',
            },
          },
        ],
      },
    ],
  },
  {
    number: 70,
    groupId: 'food',
    title: {
      ar: 'الدعاء عند الفراغ من الطعام',
      en: 'After eating',
      ru: 'После еды',
      tr: 'Yemekten sonra',
      ur: 'کھانے کے بعد',
    },
    keywords: {
      ar: 'أكل',
      en: 'food meal',
      ru: 'еда пища',
      tr: 'sofra',
      ur: 'کھانا',
    },
    entries: [
      {
        number: 180,
        citations: ['tirmidhi 3458', 'ibnMajah 3285'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(69, 0)],
            meaning: {
              en: 'All praise belongs to Allah, who has given me this to eat and supplied it through no might or strength of my own.',
              ru: 'Хвала Аллаху, Который дал мне эту пищу и наделил меня ею без моих сил и стараний.',
              tr: 'Benim gücüm ve kuvvetim olmadan bunu bana yedirip nasip eden Allah’a hamdolsun.',
              ur: 'سب تعریف اللہ کے لیے ہے جس نے مجھے یہ کھلایا اور میری کسی طاقت اور قوت کے بغیر مجھے عطا کیا۔',
            },
            virtue: {
              ar: 'من قاله بعد طعامه غُفر له ما تقدم من ذنبه.',
              en: 'Whoever says it after eating is forgiven their past sins.',
              ru: 'Кто произнесёт это после еды, тому простятся прежние грехи.',
              tr: 'Yemekten sonra bunu söyleyenin geçmiş günahları bağışlanır.',
              ur: 'جو کھانے کے بعد یہ پڑھے، اس کے پچھلے گناہ بخش دیے جاتے ہیں۔',
            },
          },
        ],
      },
      {
        number: 181,
        citations: ['bukhari 5458', 'tirmidhi 3456'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(69, 1, [1, 10]), quoteRow(69, 1, [11, 15])],
            meaning: {
              en: 'All praise belongs to Allah: plentiful, pure and blessed praise, which is never enough, never given up and never dispensed with, our Lord.',
              ru: 'Хвала Аллаху — обильная, чистая и благодатная, хвала, которой не бывает довольно, которую не оставляют и без которой не обойтись, о наш Господь.',
              tr: 'Allah’a bol, temiz ve bereketli; yeterli görülmeyen, bırakılmayan ve vazgeçilemeyen bir hamd ile hamdolsun, ey Rabbimiz!',
              ur: 'سب تعریف اللہ کے لیے ہے، بہت زیادہ، پاکیزہ اور بابرکت تعریف، جو نہ کبھی کافی ہو، نہ چھوڑی جائے اور نہ اس سے بے نیازی ہو، اے ہمارے رب!',
            },
          },
        ],
      },
    ],
  },
  {
    number: 71,
    groupId: 'food',
    title: {
      ar: 'دعاء الضيف لصاحب الطعام',
      en: 'A guest’s prayer for the host',
      ru: 'Мольба гостя за хозяина',
      tr: 'Misafirin ev sahibine duası',
      ur: 'میزبان کے لیے مہمان کی دعا',
    },
    entries: [
      {
        number: 182,
        citations: ['muslim 2042'],
        parts: [
          {
            text: [quoteRow(70, 0)],
            meaning: {
              en: 'O Allah, bless the provision You have given them, forgive them and show them mercy.',
              ru: 'О Аллах, сделай благодатным данное им пропитание, прости их и смилуйся над ними.',
              tr: 'Allah’ım! Verdiğin rızkı onlara bereketli eyle, onları affet, onlara merhamet et.',
              ur: 'اے اللہ! جو رزق تو نے انہیں دیا اس میں برکت دے، انہیں بخش دے اور ان پر رحم فرما۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 72,
    groupId: 'food',
    title: {
      ar: 'التعريض بالدعاء لطلب الطعام أو الشراب',
      en: 'For whoever will give you food or drink',
      ru: 'За того, кто накормит или напоит',
      tr: 'Yedirip içirecek olana dua',
      ur: 'کھلانے پلانے والے کے لیے دعا',
    },
    entries: [
      {
        number: 183,
        citations: ['muslim 2055'],
        parts: [
          {
            text: [quoteRow(71, 0)],
            meaning: {
              en: 'O Allah, feed whoever feeds me, and give drink to whoever gives me drink.',
              ru: 'О Аллах, дай пищу накормившему меня и дай питьё напоившему меня.',
              tr: 'Allah’ım! Beni doyuranı doyur, bana su verene su ver.',
              ur: 'اے اللہ! جو مجھے کھلائے تو اسے کھلا، اور جو مجھے پلائے تو اسے پلا۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 73,
    groupId: 'food',
    title: {
      ar: 'الدعاء إذا أفطر عند أهل بيت',
      en: 'Breaking the fast as a guest',
      ru: 'Разговляясь в гостях',
      tr: 'Misafirlikte iftar edince',
      ur: 'کسی کے ہاں افطار کرنے کی دعا',
    },
    keywords: {
      ar: 'رمضان',
      en: 'iftar Ramadan',
      ru: 'ифтар Рамадан',
      tr: 'Ramazan',
      ur: 'رمضان',
    },
    entries: [
      {
        number: 184,
        citations: ['abuDawud 3/367', 'ibnMajah 1747'],
        parts: [
          {
            text: [quoteRow(72, 0)],
            meaning: {
              en: 'May those who fast break their fast with you, may the righteous eat your food, and may the angels pray for you.',
              ru: 'Пусть постящиеся разговляются за вашим столом, праведные вкушают ваше угощение, а ангелы молятся за вас.',
              tr: 'Sofranızda oruçlular oruç açsın, yemeğinizi iyi kimseler yesin, melekler de sizin için dua etsin.',
              ur: 'روزہ دار تمہارے ہاں افطار کریں، نیک لوگ تمہارا کھانا کھائیں اور فرشتے تمہارے لیے دعا کریں۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 74,
    groupId: 'food',
    title: {
      ar: 'دعاء الصائم إذا حضر الطعام ولم يفطر',
      en: 'Invited to eat while fasting',
      ru: 'Если постящегося пригласили к столу',
      tr: 'Oruçluyken yemeğe davet edilince',
      ur: 'روزے میں کھانے کی دعوت ملے تو',
    },
    entries: [
      {
        number: 185,
        citations: ['muslim 2/1054'],
        narration: {
          text: [quoteRow(73, 0)],
          meaning: {
            en: 'When one of you is invited, let him accept. If he is fasting, let him pray, that is, supplicate for the host; and if he is not fasting, let him eat.',
            ru: 'Если кого-то из вас пригласят, пусть придёт. Если он держит пост, пусть помолится, то есть попросит за хозяев, а если не держит, пусть ест.',
            tr: 'Biriniz davet edilince gitsin. Oruçluysa salât etsin, yani ev sahibine dua etsin; oruçlu değilse yesin.',
            ur: 'جب تم میں سے کسی کو دعوت دی جائے تو قبول کرے۔ روزے سے ہو تو «صلاۃ» کرے، یعنی میزبان کے لیے دعا کرے، اور روزے سے نہ ہو تو کھا لے۔',
          },
        },
      },
    ],
  },
  {
    number: 75,
    groupId: 'food',
    title: {
      ar: 'ما يقول الصائم إذا سابّه أحد',
      en: 'Insulted while fasting',
      ru: 'Если постящегося оскорбили',
      tr: 'Oruçluya sövülünce',
      ur: 'روزہ دار کو کوئی گالی دے تو',
    },
    entries: [
      {
        number: 186,
        citations: ['bukhari 1894', 'muslim 1151'],
        parts: [
          {
            text: [quoteRow(74, 0)],
            meaning: {
              en: 'I am fasting, I am fasting.',
              ru: 'Я держу пост, я держу пост.',
              tr: 'Ben oruçluyum, ben oruçluyum.',
              ur: 'میں روزے سے ہوں، میں روزے سے ہوں۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 76,
    groupId: 'food',
    title: {
      ar: 'الدعاء عند رؤية باكورة الثمر',
      en: 'On seeing the first fruit of the season',
      ru: 'Увидев первые плоды',
      tr: 'Turfanda meyveyi görünce',
      ur: 'موسم کا پہلا پھل دیکھنے پر',
    },
    entries: [
      {
        number: 187,
        citations: ['muslim 1373'],
        parts: [
          {
            text: [quoteRow(75, 0)],
            meaning: {
              en: 'O Allah, bless us in our fruit, bless us in our city, and bless us in our measures, the sa‘ and the mudd.',
              ru: 'О Аллах, ниспошли нам благодать в наших плодах, благодать в нашем городе и благодать в наших мерах — са и мудде.',
              tr: 'Allah’ım! Meyvemize bereket ver, şehrimize bereket ver, sâ‘ ve müd ölçeklerimize bereket ver.',
              ur: 'اے اللہ! ہمارے پھلوں میں برکت دے، ہمارے شہر میں برکت دے، ہمارے صاع میں برکت دے اور ہمارے مُد میں برکت دے۔',
            },
          },
        ],
      },
    ],
  },
];
