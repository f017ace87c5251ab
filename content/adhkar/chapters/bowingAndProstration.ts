import type { ChapterDefinition, PartDefinition } from '../definitions';
import { quoteAyat, quoteRow } from '../passages';
import { REFUGE_IN_HIS_PLEASURE } from './recurring';

const GLORY_AND_FORGIVENESS: PartDefinition = {
  title: [1, 3],
  text: [quoteRow(17, 1)],
  meaning: {
    en: 'Glory and praise be to You, O Allah, our Lord. O Allah, forgive me.',
    ru: 'Пречист Ты, о Аллах, наш Господь, и Тебе хвала. О Аллах, прости меня.',
    tr: 'Allah’ım, Rabbimiz! Seni hamd ile tesbih ederim. Allah’ım, beni bağışla.',
    ur: 'اے اللہ، ہمارے رب! تو پاک ہے اور تیری ہی تعریف ہے۔ اے اللہ! مجھے بخش دے۔',
  },
};

const LORD_OF_THE_ANGELS: PartDefinition = {
  title: [1, 2],
  text: [quoteRow(17, 2)],
  meaning: {
    en: 'All-Glorious, All-Holy, Lord of the angels and the Spirit.',
    ru: 'Пречистый, Пресвятой, Господь ангелов и Духа.',
    tr: 'O her noksanlıktan münezzeh ve mukaddestir; meleklerin ve Rûh’un Rabbidir.',
    ur: 'نہایت پاک، نہایت مقدس، فرشتوں اور روح کا رب۔',
  },
};

const OWNER_OF_MIGHT: PartDefinition = {
  title: [1, 3],
  text: [quoteRow(17, 4)],
  meaning: {
    en: 'Glory be to Him who holds all might, sovereignty, grandeur and greatness.',
    ru: 'Пречист Тот, Кому принадлежат мощь, владычество, величавость и величие.',
    tr: 'Mutlak kudretin, hükümranlığın, ululuğun ve azametin sahibini tesbih ederim.',
    ur: 'پاک ہے وہ جو غلبے، بادشاہی، بڑائی اور عظمت کا مالک ہے۔',
  },
};

export const BOWING_AND_PROSTRATION_CHAPTERS: ChapterDefinition[] = [
  {
    number: 17,
    groupId: 'prayer',
    title: {
      ar: 'دعاء الركوع',
      en: 'While bowing (ruku)',
      ru: 'В поясном поклоне (руку)',
      tr: 'Rükûda',
      ur: 'رکوع کی دعائیں',
    },
    entries: [
      {
        number: 33,
        citations: ['abuDawud 870', 'tirmidhi 262'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(17, 0, [1, 3])],
            count: 3,
            meaning: {
              en: 'Glory be to my Lord, the Magnificent.',
              ru: 'Пречист мой Великий Господь.',
              tr: 'Azamet sahibi Rabbimi tesbih ederim.',
              ur: 'پاک ہے میرا رب، عظمت والا۔',
            },
          },
        ],
      },
      {
        number: 34,
        citations: ['bukhari 794', 'muslim 484'],
        parts: [GLORY_AND_FORGIVENESS],
      },
      {
        number: 35,
        citations: ['muslim 487', 'abuDawud 872'],
        parts: [LORD_OF_THE_ANGELS],
      },
      {
        number: 36,
        citations: ['muslim 771', 'abuDawud 760', 'ibnKhuzaymah 607'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(17, 3)],
            meaning: {
              en: 'O Allah, to You I bow, in You I believe and to You I submit. Humbled before You are my hearing and my sight, my marrow, my bones and my sinews, and all that my feet carry.',
              ru: 'О Аллах, перед Тобой я склонился, в Тебя уверовал и Тебе покорился. Тебе покорны мои слух и зрение, мозг, кости и жилы и всё, что держат мои стопы.',
              tr: 'Allah’ım! Senin için rükûa vardım, sana inandım, sana boyun eğdim. Kulağım ve gözüm, iliğim, kemiğim, sinirim ve ayaklarımın taşıdığı her şey senin huzurunda huşû içindedir.',
              ur: 'اے اللہ! میں تیرے ہی لیے جھکا، تجھ پر ایمان لایا اور تیرا فرماں بردار ہوا۔ میرے کان، میری آنکھیں، میرا مغز، میری ہڈیاں، میرے پٹھے اور جو کچھ میرے قدم اٹھائے ہوئے ہیں، سب تیرے آگے عاجز ہیں۔',
            },
          },
        ],
      },
      {
        number: 37,
        citations: ['abuDawud 873', 'ahmad 23980'],
        parts: [OWNER_OF_MIGHT],
      },
    ],
  },
  {
    number: 18,
    groupId: 'prayer',
    title: {
      ar: 'دعاء الرفع من الركوع',
      en: 'Rising from ruku',
      ru: 'Выпрямляясь после поясного поклона',
      tr: 'Rükûdan doğrulurken',
      ur: 'رکوع سے اٹھنے کی دعائیں',
    },
    entries: [
      {
        number: 38,
        citations: ['bukhari 796'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(18, 0)],
            meaning: {
              en: 'Allah hears whoever praises Him.',
              ru: 'Аллах слышит того, кто Его восхваляет.',
              tr: 'Allah kendisine hamdedeni işitir.',
              ur: 'اللہ نے اس کی سن لی جس نے اس کی تعریف کی۔',
            },
          },
        ],
      },
      {
        number: 39,
        citations: ['fathBari 2/284'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(18, 1)],
            meaning: {
              en: 'Our Lord, Yours is the praise: plentiful, pure and blessed praise.',
              ru: 'Наш Господь, Тебе хвала — обильная, чистая и благодатная.',
              tr: 'Rabbimiz! Bol, temiz ve bereketli hamd sana aittir.',
              ur: 'اے ہمارے رب! تیرے ہی لیے تعریف ہے، بہت زیادہ، پاکیزہ اور بابرکت تعریف۔',
            },
          },
        ],
      },
      {
        number: 40,
        citations: ['muslim 477'],
        parts: [
          {
            title: [1, 2],
            text: [quoteRow(18, 2)],
            meaning: {
              en: 'Praise that fills the heavens, fills the earth and what lies between them, and fills whatever else You will. You deserve all praise and glory. The truest thing a servant has said, and each of us is Your servant, is this: O Allah, none can withhold what You give, none can give what You withhold, and no one’s fortune can avail them against You.',
              ru: 'Хвала, наполняющая небеса, наполняющая землю и всё между ними и наполняющая всё иное, что Тебе угодно. Ты достоин хвалы и славы. Самое верное, что сказал раб, — а каждый из нас Твой раб: о Аллах, никому не удержать того, что Ты дал, и никому не дать того, что Ты удержал, и богатство не поможет перед Тобой его обладателю.',
              tr: 'Gökleri, yeri, aralarını ve bunların ötesinde dilediğin her şeyi dolduracak kadar hamd sana aittir. Ey övgünün ve şanın sahibi! Hepimiz senin kulunuz; kulun söyleyeceği en doğru söz şudur: Allah’ım! Verdiğini kimse engelleyemez, vermediğini kimse veremez. Varlık sahibine varlığı senin katında yarar sağlamaz.',
              ur: 'اتنی تعریف جس سے آسمان بھر جائیں، زمین اور ان کے درمیان کا خلا بھر جائے، اور اس کے بعد جو چیز تو چاہے بھر جائے۔ اے تعریف اور بزرگی کے لائق! بندے کی کہی ہوئی سب سے سچی بات یہ ہے، اور ہم سب تیرے بندے ہیں: اے اللہ! جو تو دے اسے کوئی روکنے والا نہیں، جو تو روک لے اسے کوئی دینے والا نہیں، اور کسی دولت والے کو اس کی دولت تیرے مقابلے میں کام نہیں آتی۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 19,
    groupId: 'prayer',
    title: {
      ar: 'دعاء السجود',
      en: 'While prostrating (sujud)',
      ru: 'В земном поклоне (суджуд)',
      tr: 'Secdede',
      ur: 'سجدے کی دعائیں',
    },
    keywords: {
      en: 'prostration sajdah',
      ru: 'саджда',
      ur: 'سجدہ',
    },
    entries: [
      {
        number: 41,
        citations: ['abuDawud 870', 'tirmidhi 262'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(19, 0, [1, 3])],
            count: 3,
            meaning: {
              en: 'Glory be to my Lord, the Most High.',
              ru: 'Пречист мой Всевышний Господь.',
              tr: 'Yüceler yücesi Rabbimi tesbih ederim.',
              ur: 'پاک ہے میرا رب، سب سے بلند۔',
            },
          },
        ],
      },
      {
        number: 42,
        citations: ['bukhari 794', 'muslim 484'],
        parts: [GLORY_AND_FORGIVENESS],
      },
      {
        number: 43,
        citations: ['muslim 487', 'abuDawud 872'],
        parts: [LORD_OF_THE_ANGELS],
      },
      {
        number: 44,
        citations: ['muslim 771'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(19, 3)],
            meaning: {
              en: 'O Allah, to You I prostrate, in You I believe and to You I submit. My face prostrates to Him who created it, shaped it and opened its hearing and its sight. Blessed is Allah, the finest of creators.',
              ru: 'О Аллах, перед Тобой я пал ниц, в Тебя уверовал и Тебе покорился. Моё лицо склонилось перед Тем, Кто создал его, дал ему облик и открыл ему слух и зрение. Благословен Аллах, наилучший Творец.',
              tr: 'Allah’ım! Senin için secdeye vardım, sana inandım, sana boyun eğdim. Yüzüm; onu yaratıp biçim verene, kulağını ve gözünü açana secde etti. Yaratanların en güzeli Allah ne yücedir!',
              ur: 'اے اللہ! میں نے تیرے ہی لیے سجدہ کیا، تجھ پر ایمان لایا اور تیرا فرماں بردار ہوا۔ میرے چہرے نے اس ذات کو سجدہ کیا جس نے اسے پیدا کیا، صورت دی اور اس کے کان اور آنکھیں کھولیں۔ بڑی برکت والا ہے اللہ، سب سے بہتر بنانے والا۔',
            },
          },
        ],
      },
      {
        number: 45,
        citations: ['abuDawud 873', 'ahmad 23980'],
        parts: [OWNER_OF_MIGHT],
      },
      {
        number: 46,
        citations: ['muslim 483'],
        parts: [
          {
            title: [1, 5],
            text: [quoteRow(19, 5)],
            meaning: {
              en: 'O Allah, forgive my every sin, slight or serious, first or last, open or secret.',
              ru: 'О Аллах, прости каждый мой грех: мелкий и тяжкий, первый и последний, открытый и скрытый.',
              tr: 'Allah’ım! Küçük büyük, ilk son, açık gizli bütün günahlarımı bağışla.',
              ur: 'اے اللہ! میرے سب گناہ بخش دے: چھوٹے اور بڑے، پہلے اور پچھلے، کھلے اور چھپے۔',
            },
          },
        ],
      },
      {
        number: 47,
        citations: ['muslim 486'],
        parts: [REFUGE_IN_HIS_PLEASURE],
      },
    ],
  },
  {
    number: 20,
    groupId: 'prayer',
    title: {
      ar: 'دعاء الجلسة بين السجدتين',
      en: 'Between the two prostrations',
      ru: 'Между двумя земными поклонами',
      tr: 'İki secde arasında',
      ur: 'دو سجدوں کے درمیان',
    },
    entries: [
      {
        number: 48,
        citations: ['abuDawud 874', 'ibnMajah 897'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(20, 0)],
            meaning: {
              en: 'Forgive me, my Lord. Forgive me, my Lord.',
              ru: 'Господи, прости меня. Господи, прости меня.',
              tr: 'Bağışla beni Rabbim, bağışla beni Rabbim.',
              ur: 'اے میرے رب! مجھے بخش دے۔ اے میرے رب! مجھے بخش دے۔',
            },
          },
        ],
      },
      {
        number: 49,
        citations: ['abuDawud 850', 'tirmidhi 284', 'ibnMajah 898'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(20, 1)],
            meaning: {
              en: 'O Allah, forgive me, show me mercy, guide me, mend me, keep me well, provide for me and raise me up.',
              ru: 'О Аллах, прости меня, смилуйся надо мной, направь меня, восполни мои нужды, дай мне благополучие, дай мне пропитание и возвысь меня.',
              tr: 'Allah’ım! Beni affet, bana merhamet et, beni doğruya ilet, eksiğimi gider, bana afiyet ve rızık ver, derecemi yükselt.',
              ur: 'اے اللہ! مجھے بخش دے، مجھ پر رحم فرما، مجھے ہدایت دے، میری کمی پوری کر، مجھے عافیت دے، مجھے رزق دے اور مجھے بلندی عطا فرما۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 21,
    groupId: 'prayer',
    title: {
      ar: 'دعاء سجود التلاوة',
      en: 'Prostration of recitation',
      ru: 'Земной поклон при чтении Корана',
      tr: 'Tilâvet secdesinde',
      ur: 'سجدۂ تلاوت کی دعائیں',
    },
    keywords: {
      en: 'sajdah tilawah',
      ru: 'саджда тиляват',
    },
    entries: [
      {
        number: 50,
        citations: ['tirmidhi 3425', 'ahmad 24022', 'hakim 1/220'],
        parts: [
          {
            title: [1, 2],
            text: [quoteRow(21, 0, [1, 9]), quoteAyat(23, 14, 14, [18, 21])],
            meaning: {
              en: 'My face prostrates to Him who created it and opened its hearing and its sight by His might and strength. So blessed is Allah, the finest of creators.',
              ru: 'Моё лицо склонилось перед Тем, Кто создал его и Своей мощью и силой открыл ему слух и зрение. Благословен же Аллах, наилучший Творец.',
              tr: 'Yüzüm; onu yaratana, kudreti ve kuvvetiyle kulağını ve gözünü açana secde etti. Yaratanların en güzeli Allah ne yücedir!',
              ur: 'میرے چہرے نے اس ذات کو سجدہ کیا جس نے اسے پیدا کیا اور اپنی طاقت اور قوت سے اس کے کان اور آنکھیں کھولیں۔ سو بڑی برکت والا ہے اللہ، سب سے بہتر بنانے والا۔',
            },
          },
        ],
      },
      {
        number: 51,
        citations: ['tirmidhi 579'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(21, 1)],
            meaning: {
              en: 'O Allah, for this prostration write me a reward with You and lift a burden from me. Keep it in store for me with You, and accept it from me as You accepted it from Your servant Dawud.',
              ru: 'О Аллах, назначь мне у Себя награду за этот поклон, сними с меня за него бремя греха, сбереги его для меня у Себя и прими его, как Ты принял его от Твоего раба Дауда.',
              tr: 'Allah’ım! Bu secde sebebiyle bana katında sevap yaz, üzerimden bir günah yükünü kaldır, onu katında benim için sakla ve kulun Dâvûd’un secdesi gibi kabul buyur.',
              ur: 'اے اللہ! اس سجدے کے بدلے اپنے ہاں میرا اجر لکھ لے، اس کے ذریعے مجھ سے گناہ کا بوجھ اتار دے، اسے اپنے پاس میرا ذخیرہ بنا دے، اور اسے مجھ سے ایسے قبول فرما جیسے اپنے بندے داود سے قبول فرمایا۔',
            },
          },
        ],
      },
    ],
  },
];
