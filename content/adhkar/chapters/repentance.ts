import type { ChapterDefinition } from '../definitions';
import { quoteRow } from '../passages';

export const REPENTANCE_CHAPTERS: ChapterDefinition[] = [
  {
    number: 129,
    groupId: 'praise',
    title: {
      ar: 'الاستغفار والتوبة',
      en: 'Seeking forgiveness and repenting',
      ru: 'Просьба о прощении и покаяние',
      tr: 'İstiğfar ve tövbe',
      ur: 'استغفار اور توبہ',
    },
    keywords: {
      en: 'istighfar tawbah repentance',
      ru: 'истигфар тауба прощение',
      tr: 'tevbe',
    },
    entries: [
      {
        number: 248,
        citations: ['bukhari 6307'],
        narration: {
          text: [quoteRow(128, 0)],
          meaning: {
            en: 'Allah’s Messenger ﷺ said: “By Allah, I ask Allah’s forgiveness and turn to Him in repentance over seventy times each day.”',
            ru: 'Посланник Аллаха ﷺ сказал: «Клянусь Аллахом, за день я больше семидесяти раз прошу у Него прощения и каюсь перед Ним».',
            tr: 'Resûlullah ﷺ şöyle buyurdu: “Vallahi ben her gün yetmiş defadan çok Allah’tan af diler, O’na tövbe ederim.”',
            ur: 'رسول اللہ ﷺ نے فرمایا: «اللہ کی قسم! میں دن میں ستر بار سے زیادہ اللہ سے بخشش مانگتا اور اس کے حضور توبہ کرتا ہوں۔»',
          },
        },
      },
      {
        number: 249,
        citations: ['muslim 2702'],
        narration: {
          text: [quoteRow(128, 1)],
          meaning: {
            en: 'The Prophet ﷺ said: “People, turn to Allah in repentance, for I turn to Him a hundred times each day.”',
            ru: 'Пророк ﷺ сказал: «Люди, кайтесь перед Аллахом, ведь и я каюсь перед Ним по сто раз за день».',
            tr: 'Peygamber ﷺ şöyle buyurdu: “İnsanlar! Allah’a tövbe edin; ben de O’na her gün yüz kere tövbe ediyorum.”',
            ur: 'نبی ﷺ نے فرمایا: «لوگو! اللہ کے حضور توبہ کرو، میں خود دن میں سو بار اس کے حضور توبہ کرتا ہوں۔»',
          },
        },
      },
      {
        number: 250,
        citations: ['abuDawud 1517', 'tirmidhi 3577'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(128, 2, [8, 19])],
            meaning: {
              en: 'I ask forgiveness of Allah the Magnificent, besides whom there is no god, the Ever-Living, the Sustainer of all, and I turn to Him in repentance.',
              ru: 'Прошу прощения у Великого Аллаха, кроме Которого нет божества, Живого, Вседержителя, и каюсь перед Ним.',
              tr: 'Kendisinden başka ilâh bulunmayan, Hay ve Kayyûm, azamet sahibi Allah’tan af diler, O’na tövbe ederim.',
              ur: 'میں عظمت والے اللہ سے بخشش مانگتا ہوں جس کے سوا کوئی معبود نہیں، جو زندہ اور سب کو قائم رکھنے والا ہے، اور اس کے حضور توبہ کرتا ہوں۔',
            },
            virtue: {
              ar: [quoteRow(128, 2)],
              en: 'The Prophet ﷺ said that Allah forgives whoever says it, even one who had fled from battle.',
              ru: 'Пророк ﷺ сказал, что произнёсшего это Аллах простит, даже если тот бежал с поля боя.',
              tr: 'Peygamber ﷺ bunu söyleyeni, savaştan kaçmış bile olsa Allah’ın bağışlayacağını bildirdi.',
              ur: 'نبی ﷺ نے فرمایا کہ جو یہ پڑھے اللہ اسے بخش دیتا ہے، چاہے وہ میدانِ جنگ سے بھاگا ہو۔',
            },
          },
        ],
      },
      {
        number: 251,
        citations: ['tirmidhi 3579', 'nasai 572'],
        narration: {
          text: [quoteRow(128, 3)],
          meaning: {
            en: 'The Prophet ﷺ said: “The Lord is closest to His servant in the last part of the night. If you can be one of those who remember Allah at that hour, do.”',
            ru: 'Пророк ﷺ сказал: «Господь ближе всего к рабу в последней части ночи. Если можешь быть среди поминающих Аллаха в этот час, будь среди них».',
            tr: 'Peygamber ﷺ şöyle buyurdu: “Rab, kuluna en çok gecenin son bölümünde yakındır. O vakitte Allah’ı ananlar arasında bulunabilirsen bulun.”',
            ur: 'نبی ﷺ نے فرمایا: «رب بندے کے سب سے زیادہ قریب رات کے آخری حصے میں ہوتا ہے۔ اگر تم اس گھڑی اللہ کا ذکر کرنے والوں میں ہو سکو تو ضرور ہو جاؤ۔»',
          },
        },
      },
      {
        number: 252,
        citations: ['muslim 482'],
        narration: {
          text: [quoteRow(128, 4)],
          meaning: {
            en: 'The Prophet ﷺ said: “A servant is closest to his Lord in prostration, so supplicate much.”',
            ru: 'Пророк ﷺ сказал: «Раб ближе всего к своему Господу в земном поклоне, поэтому больше просите в нём».',
            tr: 'Peygamber ﷺ şöyle buyurdu: “Kul, Rabbine en çok secdedeyken yakındır; öyleyse bol bol dua edin.”',
            ur: 'نبی ﷺ نے فرمایا: «بندہ اپنے رب کے سب سے زیادہ قریب سجدے میں ہوتا ہے، سو کثرت سے دعا کرو۔»',
          },
        },
      },
      {
        number: 253,
        citations: ['muslim 2702'],
        narration: {
          text: [quoteRow(128, 5)],
          meaning: {
            en: 'The Prophet ﷺ said: “At times a veil passes over my heart, and I ask Allah’s forgiveness a hundred times each day.”',
            ru: 'Пророк ﷺ сказал: «Порой на моё сердце находит пелена, и я прошу у Аллаха прощения по сто раз за день».',
            tr: 'Peygamber ﷺ şöyle buyurdu: “Bazen kalbim perdelenir; ben de her gün yüz kere Allah’tan af dilerim.”',
            ur: 'نبی ﷺ نے فرمایا: «میرے دل پر بھی کبھی پردہ سا آ جاتا ہے، اور میں دن میں سو بار اللہ سے بخشش مانگتا ہوں۔»',
          },
        },
      },
    ],
  },
];
