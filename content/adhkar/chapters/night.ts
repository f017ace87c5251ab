import type { ChapterDefinition } from '../definitions';
import { quoteRow } from '../passages';
import { ISTIADHAH } from './recurring';

export const NIGHT_CHAPTERS: ChapterDefinition[] = [
  {
    number: 29,
    groupId: 'sleep',
    title: {
      ar: 'الدعاء إذا تقلّب ليلًا',
      en: 'Turning over at night',
      ru: 'Когда ворочаешься ночью',
      tr: 'Gece yatakta dönerken',
      ur: 'رات کو کروٹ بدلتے وقت',
    },
    entries: [
      {
        number: 112,
        citations: ['hakim 1/540', 'ibnSunni 757'],
        parts: [
          {
            text: [quoteRow(28, 0)],
            meaning: {
              en: 'There is no god but Allah, the One, the All-Subduing, Lord of the heavens, the earth and what lies between them, the Almighty, the Ever-Forgiving.',
              ru: 'Нет божества, кроме Аллаха, Единого, Всепокоряющего, Господа небес, земли и всего, что между ними, Всемогущего, Всепрощающего.',
              tr: 'Allah’tan başka ilâh yoktur. O birdir, Kahhâr’dır; göklerin, yerin ve aralarındakilerin Rabbidir; mutlak güç sahibidir, çok bağışlayandır.',
              ur: 'اللہ کے سوا کوئی معبود نہیں، جو اکیلا اور سب پر غالب ہے، آسمانوں، زمین اور ان کے درمیان کی ہر چیز کا رب ہے، زبردست اور بہت بخشنے والا ہے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 30,
    groupId: 'sleep',
    title: {
      ar: 'دعاء الفزع في النوم ومن بُلي بالوحشة',
      en: 'Fright in sleep, or loneliness',
      ru: 'При испуге во сне и чувстве одиночества',
      tr: 'Uykuda korkunca ve yalnızlık çekince',
      ur: 'نیند میں گھبراہٹ اور وحشت کی دعا',
    },
    keywords: {
      ar: 'أرق',
      en: 'insomnia fear',
      ru: 'бессонница страх',
      tr: 'uykusuzluk korku',
      ur: 'بے خوابی ڈر',
    },
    entries: [
      {
        number: 113,
        citations: ['abuDawud 3893', 'tirmidhi 3528'],
        parts: [
          {
            text: [quoteRow(29, 0)],
            meaning: {
              en: 'I seek refuge in Allah’s perfect words from His wrath and His punishment, from the evil of His servants, and from the goading of the devils and their coming near me.',
              ru: 'Ищу защиты в совершенных словах Аллаха от Его гнева и кары, от зла Его рабов, от подстрекательств шайтанов и от их приближения ко мне.',
              tr: 'Allah’ın gazabından, cezasından, kullarının kötülüğünden, şeytanların kışkırtmalarından ve yanıma sokulmalarından O’nun eksiksiz kelimelerine sığınırım.',
              ur: 'میں اللہ کے کامل کلمات کی پناہ لیتا ہوں اس کے غضب اور سزا سے، اس کے بندوں کے شر سے، شیطانوں کے وسوسوں سے اور اس سے کہ وہ میرے پاس آئیں۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 31,
    groupId: 'sleep',
    title: {
      ar: 'ما يفعل من رأى الرؤيا أو الحلم',
      en: 'After a bad dream',
      ru: 'После дурного сна',
      tr: 'Kötü rüya görünce',
      ur: 'برا خواب دیکھنے پر',
    },
    keywords: {
      ar: 'كابوس',
      en: 'nightmare',
      ru: 'кошмар сон',
      tr: 'kâbus',
    },
    entries: [
      {
        number: 114,
        citations: ['muslim 2261'],
        narration: {
          text: [quoteRow(30, 0)],
          meaning: {
            en: 'Spit lightly to your left three times. Seek refuge in Allah, three times, from Satan and from the evil of what you saw. Tell no one about it. Turn over from the side you were lying on.',
            ru: 'Трижды слегка поплюйте влево. Трижды попросите у Аллаха защиты от шайтана и от зла увиденного. Никому не рассказывайте этот сон. Перевернитесь на другой бок.',
            tr: 'Sol yanınıza üç defa hafifçe tükürün. Şeytandan ve gördüğünüzün şerrinden üç defa Allah’a sığının. Rüyayı kimseye anlatmayın. Yattığınız yandan öbür yana dönün.',
            ur: 'بائیں طرف تین بار ہلکا سا تھتکاریں۔ شیطان سے اور جو دیکھا اس کے شر سے تین بار اللہ کی پناہ مانگیں۔ خواب کسی کو نہ بتائیں۔ جس کروٹ پر تھے اسے بدل لیں۔',
          },
        },
        parts: [{ ...ISTIADHAH, count: 3 }],
      },
      {
        number: 115,
        citations: ['muslim 2263'],
        narration: {
          text: [quoteRow(30, 1)],
          meaning: {
            en: 'Get up and pray, if you wish.',
            ru: 'При желании встаньте и совершите намаз.',
            tr: 'Dilerseniz kalkıp namaz kılın.',
            ur: 'چاہیں تو اٹھ کر نماز پڑھ لیں۔',
          },
        },
      },
    ],
  },
];
