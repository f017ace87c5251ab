import type { Annotation, ChapterDefinition } from '../definitions';
import { quoteRow } from '../passages';
import {
  AL_FALAQ,
  AL_IKHLAS,
  AN_NAS,
  AYAT_AL_KURSI,
  BENEFICIAL_KNOWLEDGE,
  SAID_AFTER_FAJR,
  TAHLIL,
  TAHMID,
  TAKBIR,
  TASBIH,
} from './recurring';

const SAID_AFTER_EVERY_PRAYER: Annotation = {
  ar: 'كان النبي ﷺ يقوله دبر كل صلاة.',
  en: 'The Prophet ﷺ said this after every prayer.',
  ru: 'Пророк ﷺ произносил это после каждого намаза.',
  tr: 'Peygamber ﷺ bunu her namazın ardından söylerdi.',
  ur: 'نبی ﷺ ہر نماز کے بعد یہ پڑھتے تھے۔',
};

const TASBIH_VIRTUE: Annotation = {
  ar: 'من سبّح وحمد وكبّر دبر كل صلاة ثلاثًا وثلاثين، وأتمّ المائة بالتهليل، غُفرت خطاياه وإن كانت مثل زبد البحر.',
  en: 'Whoever glorifies, praises and magnifies Allah 33 times each after every prayer, and completes the hundred by declaring His oneness, is forgiven their sins, even if they are like the foam of the sea.',
  ru: 'Кто после каждого намаза по 33 раза прославит, восхвалит и возвеличит Аллаха и дополнит до ста словами единобожия, тому простятся грехи, даже если они подобны морской пене.',
  tr: 'Her namazın ardından otuz üçer defa tesbih, tahmid ve tekbir getirip yüzü kelime-i tevhidle tamamlayanın günahları, deniz köpüğü kadar da olsa bağışlanır.',
  ur: 'جو ہر نماز کے بعد تینتیس تینتیس بار تسبیح، تحمید اور تکبیر کہے اور کلمۂ توحید سے سو پورے کرے، اس کے گناہ بخش دیے جاتے ہیں، چاہے سمندر کے جھاگ کے برابر ہوں۔',
};

const SURAHS_AFTER_PRAYER_INSTRUCTION: Annotation = {
  ar: 'بعد كل صلاة مرة، وبعد الفجر والمغرب ثلاث مرات.',
  en: 'Once after each prayer; three times after Fajr and Maghrib.',
  ru: 'По одному разу после каждого намаза, после фаджра и магриба — трижды.',
  tr: 'Her namazdan sonra bir, sabah ve akşam namazlarından sonra üç defa okunur.',
  ur: 'ہر نماز کے بعد ایک بار، اور فجر اور مغرب کے بعد تین بار۔',
};

const SURAHS_AFTER_PRAYER_VIRTUE: Annotation = {
  ar: 'أمر النبي ﷺ عقبة بن عامر أن يقرأ المعوذات دبر كل صلاة.',
  en: 'The Prophet ﷺ told Uqbah ibn Amir to recite the surahs of refuge after every prayer.',
  ru: 'Пророк ﷺ велел Укбе ибн Амиру читать защитные суры после каждого намаза.',
  tr: 'Peygamber ﷺ, Ukbe b. Âmir’e her namazın ardından Muavvizât sûrelerini okumasını emretti.',
  ur: 'نبی ﷺ نے عقبہ بن عامر رضی اللہ عنہ کو ہر نماز کے بعد معوذات پڑھنے کا حکم دیا۔',
};

export const AFTER_PRAYER_CHAPTERS: ChapterDefinition[] = [
  {
    number: 25,
    groupId: 'prayer',
    title: {
      ar: 'الأذكار بعد السلام من الصلاة',
      en: 'After the prayer',
      ru: 'После намаза',
      tr: 'Namazdan sonra',
      ur: 'نماز کے بعد کے اذکار',
    },
    keywords: {
      ar: 'تسبيح',
      en: 'salah tasbih adhkar',
      ru: 'молитва тасбих азкары',
      tr: 'tesbihat zikir',
      ur: 'تسبیح',
    },
    entries: [
      {
        number: 66,
        citations: ['muslim 591'],
        parts: [
          {
            title: [1, 2],
            text: [quoteRow(25, 0, [1, 2])],
            count: 3,
            meaning: {
              en: 'I ask Allah’s forgiveness.',
              ru: 'Прошу у Аллаха прощения.',
              tr: 'Allah’tan bağışlanma dilerim.',
              ur: 'میں اللہ سے بخشش مانگتا ہوں۔',
            },
            virtue: {
              ar: 'كان النبي ﷺ إذا انصرف من صلاته استغفر ثلاثًا.',
              en: 'On finishing his prayer, the Prophet ﷺ asked forgiveness three times.',
              ru: 'Завершив намаз, Пророк ﷺ трижды просил прощения.',
              tr: 'Peygamber ﷺ namazını bitirince üç defa istiğfar ederdi.',
              ur: 'نبی ﷺ نماز سے فارغ ہو کر تین بار استغفار کرتے تھے۔',
            },
          },
          {
            title: [1, 3],
            text: [quoteRow(25, 0, [4, 13])],
            meaning: {
              en: 'O Allah, You are Peace, and peace comes from You. Blessed are You, Lord of majesty and honour.',
              ru: 'О Аллах, Ты — Мир, и мир исходит от Тебя. Благословен Ты, Обладатель величия и щедрости.',
              tr: 'Allah’ım! Selâm sensin, esenlik sendendir. Ey celâl ve ikram sahibi, sen ne yücesin!',
              ur: 'اے اللہ! تو ہی سلام ہے اور سلامتی تیری ہی طرف سے ہے۔ تو بڑی برکت والا ہے، اے جلال اور اکرام والے!',
            },
            virtue: {
              ar: 'كان النبي ﷺ يقوله بعد الاستغفار إذا انصرف من صلاته.',
              en: 'The Prophet ﷺ said this after his prayer, once he had asked forgiveness.',
              ru: 'Пророк ﷺ произносил это после намаза вслед за просьбой о прощении.',
              tr: 'Peygamber ﷺ namazdan sonra, istiğfarın ardından bunu söylerdi.',
              ur: 'نبی ﷺ نماز کے بعد استغفار کر کے یہ پڑھتے تھے۔',
            },
          },
        ],
      },
      {
        number: 67,
        citations: ['bukhari 844', 'bukhari 6473', 'muslim 593'],
        parts: [
          { ...TAHLIL, count: 3, virtue: SAID_AFTER_EVERY_PRAYER },
          {
            title: [1, 5],
            text: [quoteRow(25, 1, [19, 33])],
            meaning: {
              en: 'O Allah, none can withhold what You give, none can give what You withhold, and no one’s fortune can avail them against You.',
              ru: 'О Аллах, никому не удержать того, что Ты дал, и никому не дать того, что Ты удержал, и богатство не поможет перед Тобой его обладателю.',
              tr: 'Allah’ım! Verdiğini kimse engelleyemez, vermediğini kimse veremez. Varlık sahibine varlığı senin katında yarar sağlamaz.',
              ur: 'اے اللہ! جو تو دے اسے کوئی روکنے والا نہیں، جو تو روک لے اسے کوئی دینے والا نہیں، اور کسی دولت والے کو اس کی دولت تیرے مقابلے میں کام نہیں آتی۔',
            },
            virtue: SAID_AFTER_EVERY_PRAYER,
          },
        ],
      },
      {
        number: 68,
        citations: ['muslim 594'],
        parts: [
          {
            title: [24, 31],
            text: [quoteRow(25, 2)],
            meaning: {
              en: 'There is no god but Allah alone, who has no partner. His is the dominion and His is the praise, and He has power over everything. There is no might or strength except through Allah. There is no god but Allah, and we worship Him only. His is every blessing, His is all grace, and His is the finest praise. There is no god but Allah; we devote our religion wholly to Him, though the disbelievers may hate it.',
              ru: 'Нет божества, кроме Аллаха, Единственного, не имеющего сотоварища. Власть — Его, и хвала — Ему, и Он властен над всякой вещью. Сила и мощь — только от Аллаха. Нет божества, кроме Аллаха, и Ему одному мы поклоняемся. От Него блага, от Него милость, и Ему — прекрасная хвала. Нет божества, кроме Аллаха; Ему одному мы искренне посвящаем религию, как бы это ни претило неверующим.',
              tr: 'Allah’tan başka ilâh yoktur; O birdir, ortağı yoktur. Hükümranlık O’nun, hamd O’nundur. O her şeye kadirdir. Güç de kuvvet de ancak Allah iledir. Allah’tan başka ilâh yoktur; yalnız O’na kulluk ederiz. Nimet O’nun, lütuf O’nun, güzel övgü O’nundur. Allah’tan başka ilâh yoktur; inkârcılar hoşlanmasa da dini yalnız O’na has kılarız.',
              ur: 'اللہ کے سوا کوئی معبود نہیں، وہ اکیلا ہے، اس کا کوئی شریک نہیں۔ اسی کی بادشاہی ہے اور اسی کے لیے تعریف ہے، اور وہ ہر چیز پر قادر ہے۔ اللہ کی مدد کے بغیر نہ کوئی طاقت ہے نہ قوت۔ اللہ کے سوا کوئی معبود نہیں اور ہم صرف اسی کی عبادت کرتے ہیں۔ نعمت اسی کی ہے، فضل اسی کا ہے اور اچھی تعریف اسی کے لیے ہے۔ اللہ کے سوا کوئی معبود نہیں، ہم دین کو اسی کے لیے خالص کرتے ہیں، چاہے کافروں کو ناگوار ہو۔',
            },
            virtue: SAID_AFTER_EVERY_PRAYER,
          },
        ],
      },
      {
        number: 69,
        citations: ['muslim 597'],
        parts: [
          { ...TASBIH, count: 33, virtue: TASBIH_VIRTUE },
          { ...TAHMID, count: 33, virtue: TASBIH_VIRTUE },
          { ...TAKBIR, count: 33, virtue: TASBIH_VIRTUE },
          { ...TAHLIL, virtue: TASBIH_VIRTUE },
        ],
      },
      {
        number: 70,
        citations: ['abuDawud 1523', 'tirmidhi 2903', 'nasai 3/68'],
        parts: [
          {
            ...AL_IKHLAS,
            instruction: SURAHS_AFTER_PRAYER_INSTRUCTION,
            virtue: SURAHS_AFTER_PRAYER_VIRTUE,
          },
          {
            ...AL_FALAQ,
            instruction: SURAHS_AFTER_PRAYER_INSTRUCTION,
            virtue: SURAHS_AFTER_PRAYER_VIRTUE,
          },
          {
            ...AN_NAS,
            instruction: SURAHS_AFTER_PRAYER_INSTRUCTION,
            virtue: SURAHS_AFTER_PRAYER_VIRTUE,
          },
        ],
      },
      {
        number: 71,
        citations: ['nasaiAmal 100', 'ibnSunni 121'],
        parts: [
          {
            ...AYAT_AL_KURSI,
            virtue: {
              ar: 'من قرأها عقب كل صلاة لم يمنعه من دخول الجنة إلا الموت.',
              en: 'Only death stands between Paradise and one who recites it after every prayer.',
              ru: 'Того, кто читает его после каждого намаза, отделяет от Рая только смерть.',
              tr: 'Onu her namazın ardından okuyanla cennet arasında yalnızca ölüm vardır.',
              ur: 'جو ہر نماز کے بعد اسے پڑھے، اس کے اور جنت کے درمیان صرف موت حائل ہے۔',
            },
          },
        ],
      },
      {
        number: 72,
        citations: ['tirmidhi 3474', 'ahmad 17990'],
        parts: [
          {
            title: {
              ar: 'التهليل بعد الفجر والمغرب',
              en: 'Tahlil after Fajr and Maghrib',
              ru: 'Тахлиль после фаджра и магриба',
              tr: 'Sabah ve akşam namazı tehlili',
              ur: 'فجر اور مغرب کے بعد کلمۂ توحید',
            },
            text: [quoteRow(25, 6, [1, 19])],
            count: 10,
            meaning: {
              en: 'There is no god but Allah alone, who has no partner. His is the dominion and His is the praise. He gives life and brings death, and He has power over everything.',
              ru: 'Нет божества, кроме Аллаха, Единственного, не имеющего сотоварища. Власть — Его, и хвала — Ему. Он дарует жизнь и посылает смерть, и Он властен над всякой вещью.',
              tr: 'Allah’tan başka ilâh yoktur; O birdir, ortağı yoktur. Hükümranlık O’nun, hamd O’nundur. Hayatı da ölümü de O verir. O her şeye kadirdir.',
              ur: 'اللہ کے سوا کوئی معبود نہیں، وہ اکیلا ہے، اس کا کوئی شریک نہیں۔ اسی کی بادشاہی ہے اور اسی کے لیے تعریف ہے۔ وہی زندگی اور موت دیتا ہے، اور وہ ہر چیز پر قادر ہے۔',
            },
            instruction: {
              ar: [quoteRow(25, 6, [20, 25])],
              en: 'Ten times after the Maghrib and Fajr prayers.',
              ru: 'Десять раз после магриба и фаджра.',
              tr: 'Akşam ve sabah namazlarından sonra on defa.',
              ur: 'مغرب اور فجر کی نماز کے بعد دس بار۔',
            },
            virtue: {
              ar: 'من قالها عشرًا بعد الفجر وهو في جلسته قبل أن يتكلم كُتبت له عشر حسنات، ومُحيت عنه عشر سيئات، ورُفع عشر درجات، وكان يومه ذلك في حرز من كل مكروه ومن الشيطان.',
              en: 'Whoever says it ten times after Fajr, still seated and before speaking, has ten good deeds recorded and ten sins erased, is raised ten degrees, and is guarded that day from all harm and from Satan.',
              ru: 'Кто произнесёт это десять раз после фаджра, ещё не изменив позы и не заговорив, тому запишут десять благих дел и сотрут десять дурных; он будет возвышен на десять степеней и в тот день защищён от всякой беды и от шайтана.',
              tr: 'Sabah namazından sonra, oturuşunu bozmadan ve konuşmadan bunu on defa söyleyene on sevap yazılır, on günahı silinir, derecesi on basamak yükseltilir; o gün her kötülükten ve şeytandan korunur.',
              ur: 'جو فجر کے بعد اسی حالت میں بیٹھے ہوئے، بات کرنے سے پہلے اسے دس بار پڑھے، اس کی دس نیکیاں لکھی جاتی ہیں، دس گناہ مٹتے ہیں، دس درجے بلند ہوتے ہیں، اور وہ اس دن ہر ناگوار چیز اور شیطان سے محفوظ رہتا ہے۔',
            },
          },
        ],
      },
      {
        number: 73,
        citations: ['ibnMajah 925', 'nasaiAmal 102'],
        parts: [
          {
            ...BENEFICIAL_KNOWLEDGE,
            instruction: {
              ar: [quoteRow(25, 7, [10, 14])],
              en: 'After the salam of the Fajr prayer.',
              ru: 'После таслима в утреннем намазе.',
              tr: 'Sabah namazının selâmından sonra.',
              ur: 'فجر کی نماز کا سلام پھیرنے کے بعد۔',
            },
            virtue: SAID_AFTER_FAJR,
          },
        ],
      },
    ],
  },
];
