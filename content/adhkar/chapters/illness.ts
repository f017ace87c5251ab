import type { ChapterDefinition } from '../definitions';
import { quoteRow } from '../passages';
import { SHORT_TAHLIL } from './recurring';

export const ILLNESS_CHAPTERS: ChapterDefinition[] = [
  {
    number: 49,
    groupId: 'illness',
    title: {
      ar: 'الدعاء للمريض في عيادته',
      en: 'Visiting the sick',
      ru: 'Навещая больного',
      tr: 'Hasta ziyaretinde',
      ur: 'عیادت کے وقت مریض کے لیے دعا',
    },
    keywords: {
      ar: 'شفاء مرض',
      en: 'illness healing cure shifa',
      ru: 'болезнь больной исцеление',
      tr: 'şifa hastalık',
      ur: 'شفا بیماری',
    },
    entries: [
      {
        number: 147,
        citations: ['bukhari 3616'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(48, 0)],
            meaning: {
              en: 'No harm; it is a purification, if Allah wills.',
              ru: 'Не страшно: это очищение, если пожелает Аллах.',
              tr: 'Zararı yok; Allah dilerse günahlardan arınmadır.',
              ur: 'کوئی بات نہیں، اللہ نے چاہا تو یہ بیماری پاک کرنے والی ہے۔',
            },
          },
        ],
      },
      {
        number: 148,
        citations: ['tirmidhi 2083', 'abuDawud 3106'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(48, 1)],
            count: 7,
            meaning: {
              en: 'I ask Allah the Magnificent, Lord of the mighty Throne, to heal you.',
              ru: 'Молю Великого Аллаха, Господа великого Трона, дать тебе исцеление.',
              tr: 'Büyük arşın Rabbi, azamet sahibi Allah’tan seni iyileştirmesini isterim.',
              ur: 'میں عظمت والے اللہ، عرشِ عظیم کے رب سے سوال کرتا ہوں کہ وہ تمہیں شفا دے۔',
            },
            virtue: {
              ar: 'ما قاله مسلم سبع مرات عند مريض لم يحضر أجله إلا عوفي.',
              en: 'When a Muslim says it seven times beside a sick person whose time has not come, that person recovers.',
              ru: 'Если мусульманин семь раз произнесёт это у больного, чей срок ещё не настал, тот выздоровеет.',
              tr: 'Bir Müslüman, eceli gelmemiş hastanın yanında bunu yedi defa söylerse hasta şifa bulur.',
              ur: 'جس مریض کی موت کا وقت نہ آیا ہو، اس کے پاس کوئی مسلمان سات بار یہ پڑھے تو اسے شفا ملتی ہے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 50,
    groupId: 'illness',
    title: {
      ar: 'فضل عيادة المريض',
      en: 'The reward for visiting the sick',
      ru: 'Награда за посещение больного',
      tr: 'Hasta ziyaretinin fazileti',
      ur: 'عیادت کی فضیلت',
    },
    entries: [
      {
        number: 149,
        citations: ['tirmidhi 969', 'ibnMajah 1442', 'ahmad 975'],
        narration: {
          text: [quoteRow(49, 0)],
          meaning: {
            en: 'The Prophet ﷺ said: “A man who goes to see his sick Muslim brother walks among the fruits of Paradise until he sits, and once he sits, mercy covers him. If it is morning, seventy thousand angels pray for him until evening; and if it is evening, seventy thousand angels pray for him until morning.”',
            ru: 'Пророк ﷺ сказал: «Идущий навестить больного брата-мусульманина шагает среди райских плодов, пока не сядет, а когда сядет, его окутывает милость. Если дело было утром, семьдесят тысяч ангелов молятся за него до вечера, а если вечером, семьдесят тысяч ангелов молятся за него до утра».',
            tr: 'Peygamber ﷺ şöyle buyurdu: “Hasta Müslüman kardeşini ziyarete giden kişi, oturana dek cennet meyveleri arasında yürür; oturunca da onu rahmet bürür. Vakit sabahsa yetmiş bin melek akşama dek, akşamsa yetmiş bin melek sabaha dek onun için dua eder.”',
            ur: 'نبی ﷺ نے فرمایا: «آدمی جب اپنے مسلمان بھائی کی عیادت کو جاتا ہے تو بیٹھنے تک جنت کے میووں میں چلتا ہے، اور جب بیٹھتا ہے تو رحمت اسے ڈھانپ لیتی ہے۔ اگر صبح ہو تو شام تک ستر ہزار فرشتے اس کے لیے دعا کرتے ہیں، اور اگر شام ہو تو صبح تک ستر ہزار فرشتے اس کے لیے دعا کرتے ہیں۔»',
          },
        },
      },
    ],
  },
  {
    number: 51,
    groupId: 'illness',
    title: {
      ar: 'دعاء المريض الذي يئس من حياته',
      en: 'When near death',
      ru: 'Мольба безнадёжно больного',
      tr: 'Hayattan ümidini kesen hastanın duası',
      ur: 'زندگی سے ناامید مریض کی دعا',
    },
    entries: [
      {
        number: 150,
        citations: ['muslim 2444'],
        parts: [
          {
            title: [5, 7],
            text: [quoteRow(50, 0)],
            meaning: {
              en: 'O Allah, forgive me, show me mercy and unite me with the highest company.',
              ru: 'О Аллах, прости меня, смилуйся надо мной и введи меня в высшее собрание.',
              tr: 'Allah’ım! Beni affet, bana merhamet et ve beni Refîk-i A‘lâ’ya ulaştır.',
              ur: 'اے اللہ! مجھے بخش دے، مجھ پر رحم فرما اور مجھے رفیقِ اعلیٰ سے ملا دے۔',
            },
          },
        ],
      },
      {
        number: 151,
        citations: ['bukhari 4449'],
        parts: [
          {
            title: [5, 7],
            text: [quoteRow(50, 1, [17, 23])],
            meaning: {
              en: 'There is no god but Allah. Truly, death has its agonies.',
              ru: 'Нет божества, кроме Аллаха. Воистину, у смерти есть муки.',
              tr: 'Allah’tan başka ilâh yoktur. Ölümün gerçekten sekerâtı vardır.',
              ur: 'اللہ کے سوا کوئی معبود نہیں، بے شک موت کی سختیاں ہیں۔',
            },
            virtue: {
              ar: [quoteRow(50, 1)],
              en: 'As he was dying, the Prophet ﷺ kept dipping his hands in water, wiping his face with them and saying this.',
              ru: 'Перед смертью Пророк ﷺ окунал руки в воду, проводил ими по лицу и произносил это.',
              tr: 'Peygamber ﷺ vefatı sırasında ellerini suya daldırıp yüzüne sürüyor ve bunu söylüyordu.',
              ur: 'وفات کے وقت نبی ﷺ ہاتھ پانی میں ڈال کر چہرے پر پھیرتے اور یہ فرماتے تھے۔',
            },
          },
        ],
      },
      {
        number: 152,
        citations: ['tirmidhi 3430', 'ibnMajah 3794'],
        parts: [
          {
            title: [1, 6],
            text: [quoteRow(50, 2)],
            meaning: {
              en: 'There is no god but Allah, and Allah is the Greatest. There is no god but Allah alone. There is no god but Allah alone, who has no partner. There is no god but Allah; His is the dominion and His is the praise. There is no god but Allah, and there is no might or strength except through Allah.',
              ru: 'Нет божества, кроме Аллаха, и Аллах превелик. Нет божества, кроме Аллаха, Единственного. Нет божества, кроме Аллаха, Единственного, не имеющего сотоварища. Нет божества, кроме Аллаха; власть — Его, и хвала — Ему. Нет божества, кроме Аллаха, а сила и мощь — только от Аллаха.',
              tr: 'Allah’tan başka ilâh yoktur, Allah en büyüktür. Allah’tan başka ilâh yoktur; O birdir. Allah’tan başka ilâh yoktur; O birdir, ortağı yoktur. Allah’tan başka ilâh yoktur; hükümranlık O’nun, hamd O’nundur. Allah’tan başka ilâh yoktur; güç de kuvvet de ancak Allah iledir.',
              ur: 'اللہ کے سوا کوئی معبود نہیں اور اللہ سب سے بڑا ہے۔ اللہ کے سوا کوئی معبود نہیں، وہ اکیلا ہے۔ اللہ کے سوا کوئی معبود نہیں، وہ اکیلا ہے، اس کا کوئی شریک نہیں۔ اللہ کے سوا کوئی معبود نہیں، اسی کی بادشاہی ہے اور اسی کے لیے تعریف ہے۔ اللہ کے سوا کوئی معبود نہیں، اور اللہ کی مدد کے بغیر نہ کوئی طاقت ہے نہ قوت۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 52,
    groupId: 'illness',
    title: {
      ar: 'تلقين المحتضر',
      en: 'Prompting the dying',
      ru: 'Что подсказать умирающему',
      tr: 'Ölmek üzere olana telkin',
      ur: 'مرنے والے کو تلقین',
    },
    entries: [
      {
        number: 153,
        citations: ['abuDawud 3116'],
        parts: [
          {
            ...SHORT_TAHLIL,
            virtue: {
              ar: [quoteRow(51, 0)],
              en: 'Anyone whose last words are “La ilaha illallah” enters Paradise.',
              ru: 'Чьими последними словами станут «Ля иляха илляллах», тот войдёт в Рай.',
              tr: 'Son sözü “Lâ ilâhe illallâh” olan cennete girer.',
              ur: 'جس کا آخری کلام «لا الٰہ الا اللہ» ہو، وہ جنت میں داخل ہوگا۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 53,
    groupId: 'hardship',
    title: {
      ar: 'دعاء من أصيب بمصيبة',
      en: 'When calamity strikes',
      ru: 'Когда постигло несчастье',
      tr: 'Musibete uğrayınca',
      ur: 'مصیبت پہنچنے پر',
    },
    keywords: {
      ar: 'استرجاع',
      en: 'loss death',
      ru: 'утрата смерть беда',
      tr: 'kayıp ölüm',
      ur: 'وفات نقصان',
    },
    entries: [
      {
        number: 154,
        citations: ['muslim 918'],
        parts: [
          {
            text: [quoteRow(52, 0)],
            meaning: {
              en: 'We are Allah’s, and to Him we are returning. O Allah, reward me in my calamity and give me something better in its place.',
              ru: 'Мы принадлежим Аллаху, и к Нему наше возвращение. О Аллах, вознагради меня в моей беде и дай мне взамен лучшее.',
              tr: 'Biz Allah’a aitiz ve O’na döneceğiz. Allah’ım! Başıma gelen musibetin sevabını ver, yerine daha iyisini nasip et.',
              ur: 'ہم اللہ ہی کے ہیں اور اسی کی طرف لوٹنے والے ہیں۔ اے اللہ! مجھے میری مصیبت میں اجر دے اور اس کے بدلے اس سے بہتر عطا فرما۔',
            },
            virtue: {
              ar: 'ما قاله مسلم أصابته مصيبة إلا أخلف الله له خيرًا منها.',
              en: 'When a Muslim struck by calamity says it, Allah gives them something better in its place.',
              ru: 'Мусульманину, сказавшему это в несчастье, Аллах даст взамен лучшее.',
              tr: 'Musibete uğrayan bir Müslüman bunu söylerse Allah ona daha hayırlısını verir.',
              ur: 'جو مسلمان مصیبت میں یہ پڑھے، اللہ اسے اس سے بہتر بدل عطا فرماتا ہے۔',
            },
          },
        ],
      },
    ],
  },
];
