import type { ChapterDefinition } from '../definitions';
import { quoteAyat, quoteRow } from '../passages';
import { ISTIADHAH, REFUGE_FROM_WORRY } from './recurring';

export const DOUBTS_AND_SETBACKS_CHAPTERS: ChapterDefinition[] = [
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
            virtue: {
              ar: 'أوصى بها ابن عباس رضي الله عنهما رجلًا وجد في نفسه شكًّا.',
              en: 'Ibn Abbas advised a man troubled by doubt to recite this.',
              ru: 'Ибн Аббас посоветовал читать это человеку, которого тревожили сомнения.',
              tr: 'İbn Abbas, içine şüphe düşen birine bunu okumasını tavsiye etmiştir.',
              ur: 'ابن عباس رضی اللہ عنہما نے شک میں مبتلا ایک شخص کو یہ پڑھنے کی نصیحت کی۔',
            },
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
              ur: 'اے اللہ! اپنا حلال میرے لیے کافی کر کے مجھے اپنے حرام سے بچا، اور اپنے فضل سے مجھے اپنے سوا ہر ایک سے بے نیاز کر دے۔',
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
  {
    number: 42,
    groupId: 'prayer',
    title: {
      ar: 'دعاء الوسوسة في الصلاة والقراءة',
      en: 'Distracting whispers in prayer and recitation',
      ru: 'При наущениях в намазе и чтении Корана',
      tr: 'Namazda ve kıraatte vesvese gelince',
      ur: 'نماز اور قراءت میں وسوسہ آنے پر',
    },
    entries: [
      {
        number: 138,
        citations: ['muslim 2203'],
        parts: [
          {
            ...ISTIADHAH,
            count: 3,
            instruction: {
              ar: 'قله، واتفل على يسارك ثلاثًا.',
              en: 'Say this, and spit lightly to your left three times.',
              ru: 'Произнесите это и трижды слегка поплюйте влево.',
              tr: 'Bunu söyleyin ve sol yanınıza üç defa hafifçe tükürün.',
              ur: 'یہ پڑھیں اور بائیں طرف تین بار ہلکا سا تھتکاریں۔',
            },
            virtue: {
              ar: 'قال عثمان بن أبي العاص: ففعلت ذلك فأذهبه الله عني.',
              en: 'Uthman ibn Abi al-As did this, and Allah rid him of the whispers.',
              ru: 'Усман ибн Абу аль-Ас поступил так, и Аллах избавил его от наущений.',
              tr: 'Osman b. Ebü’l-Âs böyle yaptı, Allah da vesveseyi ondan giderdi.',
              ur: 'عثمان بن ابی العاص رضی اللہ عنہ نے ایسا کیا تو اللہ نے ان سے وسوسہ دور کر دیا۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 43,
    groupId: 'hardship',
    title: {
      ar: 'دعاء من استصعب عليه أمر',
      en: 'When something is difficult',
      ru: 'В трудном деле',
      tr: 'Bir iş zor gelince',
      ur: 'کوئی کام مشکل ہو جائے تو',
    },
    keywords: {
      ar: 'تيسير امتحان',
      en: 'ease exam difficulty',
      ru: 'экзамен облегчение трудность',
      tr: 'sınav kolaylık',
      ur: 'آسانی امتحان',
    },
    entries: [
      {
        number: 139,
        citations: ['ibnHibbanMawarid 2427', 'ibnSunni 351'],
        parts: [
          {
            text: [quoteRow(42, 0)],
            meaning: {
              en: 'O Allah, nothing is easy unless You make it so, and when You will, You make the hard way easy.',
              ru: 'О Аллах, легко лишь то, что облегчил Ты, и по Своей воле Ты делаешь трудное лёгким.',
              tr: 'Allah’ım! Sen kolaylaştırmadıkça hiçbir şey kolay değildir. Dilediğinde sarp olanı da kolay edersin.',
              ur: 'اے اللہ! آسان وہی ہے جسے تو آسان کر دے، اور تو جب چاہے مشکل کو آسان کر دیتا ہے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 44,
    groupId: 'praise',
    title: {
      ar: 'ما يقول ويفعل من أذنب ذنبًا',
      en: 'After committing a sin',
      ru: 'Совершив грех',
      tr: 'Günah işleyince',
      ur: 'گناہ ہو جانے پر',
    },
    keywords: {
      ar: 'توبة',
      en: 'repentance tawbah',
      ru: 'покаяние тауба',
      tr: 'tövbe',
      ur: 'توبہ',
    },
    entries: [
      {
        number: 140,
        citations: ['abuDawud 1521', 'tirmidhi 406'],
        narration: {
          text: [quoteRow(43, 0)],
          meaning: {
            en: 'Whenever a servant sins, then purifies themselves well, stands to pray two rak‘ahs and asks Allah’s forgiveness, Allah forgives them.',
            ru: 'Если раб согрешит, а затем тщательно очистится, встанет, совершит два ракаата и попросит у Аллаха прощения, Аллах непременно простит его.',
            tr: 'Bir kul günah işler, ardından güzelce abdest alır, kalkıp iki rekât kılar ve Allah’tan af dilerse Allah onu mutlaka affeder.',
            ur: 'جو بندہ گناہ کر بیٹھے، پھر اچھی طرح وضو کرے، کھڑے ہو کر دو رکعت پڑھے اور اللہ سے بخشش مانگے، اللہ اسے ضرور بخش دیتا ہے۔',
          },
        },
      },
    ],
  },
  {
    number: 45,
    groupId: 'protection',
    title: {
      ar: 'دعاء طرد الشيطان ووساوسه',
      en: 'Driving away Satan and his whispers',
      ru: 'Чтобы отогнать шайтана и его наущения',
      tr: 'Şeytanı ve vesvesesini kovmak için',
      ur: 'شیطان اور اس کے وسوسے دور کرنے کے لیے',
    },
    keywords: {
      en: 'shaytan devil waswas',
      ru: 'васвас',
    },
    entries: [
      {
        number: 141,
        citations: ['ibnMajah 807'],
        narration: {
          text: [quoteRow(44, 0)],
          meaning: {
            en: 'Seek refuge in Allah from him.',
            ru: 'Просите у Аллаха защиты от него.',
            tr: 'Ondan Allah’a sığının.',
            ur: 'اس سے اللہ کی پناہ مانگیں۔',
          },
        },
      },
      {
        number: 142,
        citations: ['bukhari 608', 'muslim 389'],
        narration: {
          text: [quoteRow(44, 1)],
          meaning: {
            en: 'Call the Athan.',
            ru: 'Произносите азан.',
            tr: 'Ezan okuyun.',
            ur: 'اذان دیں۔',
          },
        },
      },
      {
        number: 143,
        citations: ['muslim 780'],
        narration: {
          text: [quoteRow(44, 2)],
          meaning: {
            en: 'Say the adhkar and recite the Qur’an.',
            ru: 'Поминайте Аллаха и читайте Коран.',
            tr: 'Zikredin ve Kur’an okuyun.',
            ur: 'اذکار پڑھیں اور قرآن کی تلاوت کریں۔',
          },
        },
      },
    ],
  },
  {
    number: 46,
    groupId: 'hardship',
    title: {
      ar: 'الدعاء حينما يقع ما لا يرضاه أو غُلب على أمره',
      en: 'After a setback',
      ru: 'Когда случилось нежеланное',
      tr: 'İstenmeyen bir şey olunca',
      ur: 'ناپسندیدہ بات یا بے بسی پیش آنے پر',
    },
    entries: [
      {
        number: 144,
        citations: ['muslim 2664'],
        parts: [
          {
            text: [quoteRow(45, 0)],
            meaning: {
              en: 'This is Allah’s decree, and what He willed, He has done.',
              ru: 'Так предопределил Аллах, и Он совершил то, что Ему было угодно.',
              tr: 'Bu Allah’ın takdiridir; O ne dilerse onu yapar.',
              ur: 'یہ اللہ کی تقدیر ہے، اور اس نے جو چاہا کیا۔',
            },
            virtue: {
              ar: 'أمر النبي ﷺ أن يقال هذا بدل «لو أني فعلت»؛ فإن «لو» تفتح عمل الشيطان.',
              en: 'The Prophet ﷺ said to say this instead of “If only I had…”, because “if only” opens the way for Satan.',
              ru: 'Пророк ﷺ велел говорить это вместо «Если бы я…», потому что «если бы» открывает путь шайтану.',
              tr: 'Peygamber ﷺ “Keşke şöyle yapsaydım” yerine bunu söylemeyi emretti; çünkü “keşke” şeytana kapı açar.',
              ur: 'نبی ﷺ نے «اگر میں یوں کرتا» کی جگہ یہ کہنے کا حکم دیا، کیونکہ «اگر» شیطان کے لیے دروازہ کھولتا ہے۔',
            },
          },
        ],
      },
    ],
  },
];
