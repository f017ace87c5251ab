import type { ChapterDefinition } from '../definitions';
import { quoteAyat, quoteRow } from '../passages';

export const WAKING_CHAPTERS: ChapterDefinition[] = [
  {
    number: 1,
    groupId: 'sleep',
    title: {
      ar: 'أذكار الاستيقاظ من النوم',
      en: 'On waking up',
      ru: 'При пробуждении',
      tr: 'Uykudan uyanınca',
      ur: 'نیند سے جاگنے کے اذکار',
    },
    keywords: {
      en: 'wake sleep',
      ru: 'сон проснуться',
      tr: 'uyanmak',
      ur: 'بیدار',
    },
    entries: [
      {
        number: 1,
        citations: ['bukhari 6314', 'muslim 2711'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(2, 0)],
            meaning: {
              en: 'All praise belongs to Allah, who has brought us to life after causing us to die; to Him we shall be raised.',
              ru: 'Хвала Аллаху, вернувшему нас к жизни после того, как Он упокоил нас. К Нему — воскрешение.',
              tr: 'Canımızı aldıktan sonra bize yeniden hayat veren Allah’a hamdolsun. Dirilince dönüş de O’nadır.',
              ur: 'سب تعریف اللہ کے لیے ہے جس نے ہمیں موت دینے کے بعد زندہ کیا، اور اسی کی طرف اٹھ کر جانا ہے۔',
            },
          },
        ],
      },
      {
        number: 2,
        citations: ['bukhari 1154', 'ibnMajah'],
        parts: [
          {
            title: {
              ar: 'لمن استيقظ من الليل',
              en: 'On waking in the night',
              ru: 'Проснувшись ночью',
              tr: 'Gece uyanınca',
              ur: 'رات کو آنکھ کھلنے پر',
            },
            text: [quoteRow(2, 1)],
            meaning: {
              en: 'There is no god but Allah alone, who has no partner. His is the dominion and His is the praise, and He has power over everything. Glory be to Allah, all praise belongs to Allah, there is no god but Allah, and Allah is the Greatest. There is no might or strength except through Allah, the Most High, the Magnificent. My Lord, forgive me.',
              ru: 'Нет божества, кроме Аллаха, Единственного, не имеющего сотоварища. Власть — Его, и хвала — Ему, и Он властен над всякой вещью. Пречист Аллах, хвала Аллаху, нет божества, кроме Аллаха, и Аллах превелик. Сила и мощь — только от Аллаха, Всевышнего, Великого. Господи, прости меня.',
              tr: 'Allah’tan başka ilâh yoktur; O birdir, ortağı yoktur. Hükümranlık O’nun, hamd O’nundur. O her şeye kadirdir. Allah noksanlıklardan münezzehtir, hamd Allah’a mahsustur, Allah’tan başka ilâh yoktur, Allah en büyüktür. Güç de kuvvet de ancak yüce ve azamet sahibi Allah iledir. Rabbim, beni bağışla.',
              ur: 'اللہ کے سوا کوئی معبود نہیں، وہ اکیلا ہے، اس کا کوئی شریک نہیں۔ اسی کی بادشاہی ہے اور اسی کے لیے تعریف ہے، اور وہ ہر چیز پر قادر ہے۔ اللہ پاک ہے، سب تعریف اللہ کے لیے ہے، اللہ کے سوا کوئی معبود نہیں اور اللہ سب سے بڑا ہے۔ بلند اور عظمت والے اللہ کی مدد کے بغیر نہ کوئی طاقت ہے نہ قوت۔ اے میرے رب! مجھے بخش دے۔',
            },
            virtue: {
              ar: 'من قاله حين يستيقظ من الليل غُفر له، فإن دعا استُجيب له، فإن توضأ وصلى قُبلت صلاته.',
              en: 'Whoever wakes at night and says it is forgiven. If they supplicate they are answered, and if they make wudu and pray, their prayer is accepted.',
              ru: 'Кто произнесёт это, проснувшись ночью, будет прощён. Если он обратится с мольбой, получит ответ, а если совершит омовение и намаз, намаз будет принят.',
              tr: 'Gece uyanıp bunu söyleyen bağışlanır; dua ederse karşılık bulur, abdest alıp namaz kılarsa namazı kabul edilir.',
              ur: 'جو رات کو جاگ کر یہ پڑھے اسے بخش دیا جاتا ہے۔ دعا کرے تو قبول ہوتی ہے، اور وضو کر کے نماز پڑھے تو نماز قبول ہوتی ہے۔',
            },
          },
        ],
      },
      {
        number: 3,
        citations: ['tirmidhi 3401'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(2, 2)],
            meaning: {
              en: 'All praise belongs to Allah, who has kept my body well, given me back my soul and allowed me to remember Him.',
              ru: 'Хвала Аллаху, Который сохранил моё тело здоровым, возвратил мне душу и разрешил мне поминать Его.',
              tr: 'Bedenimi afiyette kılan, ruhumu bana iade eden ve kendisini anmama müsaade eden Allah’a hamdolsun.',
              ur: 'سب تعریف اللہ کے لیے ہے جس نے میرے جسم کو عافیت دی، میری روح مجھے لوٹائی اور مجھے اپنے ذکر کی اجازت دی۔',
            },
          },
        ],
      },
      {
        number: 4,
        citations: ['bukhari 4569', 'muslim 256'],
        parts: [
          {
            title: {
              ar: 'خواتيم سورة آل عمران',
              en: 'The last ayat of Al Imran',
              ru: 'Последние аяты суры «Али Имран»',
              tr: 'Âl-i İmrân sûresinin son âyetleri',
              ur: 'سورۃ آل عمران کی آخری آیات',
            },
            text: [quoteAyat(3, 190, 200)],
            virtue: {
              ar: 'قرأها النبي ﷺ حين استيقظ لصلاة الليل.',
              en: 'The Prophet ﷺ recited these ayat on waking for the night prayer.',
              ru: 'Пророк ﷺ читал эти аяты, проснувшись для ночного намаза.',
              tr: 'Peygamber ﷺ gece namazına kalktığında bu âyetleri okudu.',
              ur: 'نبی ﷺ نے تہجد کے لیے بیدار ہو کر یہ آیات پڑھیں۔',
            },
          },
        ],
      },
    ],
  },
];
