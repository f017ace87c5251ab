import type { ChapterDefinition } from '../definitions';
import { quoteRow } from '../passages';
import { REFUGE_FROM_WORRY } from './recurring';

export const DISTRESS_CHAPTERS: ChapterDefinition[] = [
  {
    number: 34,
    groupId: 'hardship',
    title: {
      ar: 'دعاء الهم والحزن',
      en: 'Worry and grief',
      ru: 'В тревоге и печали',
      tr: 'Kaygı ve üzüntü anında',
      ur: 'فکر اور غم کی دعائیں',
    },
    keywords: {
      ar: 'قلق ضيق',
      en: 'anxiety sadness stress depression',
      ru: 'тревога печаль грусть',
      tr: 'keder hüzün stres',
      ur: 'پریشانی',
    },
    entries: [
      {
        number: 120,
        citations: ['ahmad 3712'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(33, 0)],
            meaning: {
              en: 'O Allah, I am Your servant, born of Your servant and Your maidservant. You hold my forelock; Your judgement of me takes effect, and Your decree for me is just. I ask You by each name that is Yours, whether You gave it to Yourself, sent it down in Your Book, taught it to one of Your creatures or kept it to Yourself in Your knowledge of the unseen: make the Qur’an the springtime of my heart, the light within my chest, the lifting of my grief and the end of my worry.',
              ru: 'О Аллах, я — Твой раб, рождённый Твоим рабом и Твоей рабыней. Я весь — в Твоей руке, Твоё решение обо мне исполняется, и Твой суд надо мной справедлив. Прошу Тебя каждым Твоим именем — тем, которым Ты нарёк Себя, или которое ниспослал в Своём Писании, или которому научил кого-то из творений, или которое сохранил у Себя в сокровенном знании: сделай Коран весной для моего сердца, светом для моей груди, избавлением от моей печали и концом моей тревоги.',
              tr: 'Allah’ım! Ben senin kulunum; babam da annem de senin kulundur. Perçemim elindedir; hakkımdaki hükmün yürür, hakkımdaki takdirin adaletin ta kendisidir. Kendine verdiğin, kitabında indirdiğin, yarattıklarından birine öğrettiğin yahut katındaki gayb ilminde kendine sakladığın her ismin hürmetine senden istiyorum: Kur’an’ı gönlümün baharı, sinemin nuru eyle; onunla üzüntümü dağıt, kaygımı gider.',
              ur: 'اے اللہ! میں تیرا بندہ ہوں، تیرے بندے اور تیری بندی کا بیٹا ہوں۔ میری پیشانی تیرے ہاتھ میں ہے، مجھ پر تیرا حکم جاری ہے اور میرے بارے میں تیرا فیصلہ عین انصاف ہے۔ میں تجھ سے تیرے ہر اس نام کے واسطے سے مانگتا ہوں جو تو نے خود اپنا رکھا، یا اپنی کتاب میں اتارا، یا اپنی کسی مخلوق کو سکھایا، یا اپنے پاس علمِ غیب میں محفوظ رکھا، کہ قرآن کو میرے دل کی بہار، میرے سینے کا نور، میرے غم کا مداوا اور میری فکر کا خاتمہ بنا دے۔',
            },
            virtue: {
              ar: 'ما قاله مهموم أو محزون إلا أذهب الله همه وحزنه، وأبدله مكانه فرجًا.',
              en: 'When anyone in worry or grief says it, Allah takes the worry and grief away and puts relief in their place.',
              ru: 'Кто произнесёт это в тревоге или печали, того Аллах избавит от них и даст взамен облегчение.',
              tr: 'Kaygılı veya üzgün biri bunu söylerse Allah kaygısını ve üzüntüsünü giderir, yerine ferahlık verir.',
              ur: 'جو فکر یا غم میں یہ پڑھے، اللہ اس کی فکر اور غم دور کر کے اس کی جگہ کشادگی دیتا ہے۔',
            },
          },
        ],
      },
      {
        number: 121,
        citations: ['bukhari 2893'],
        parts: [
          {
            ...REFUGE_FROM_WORRY,
            virtue: {
              ar: 'كان النبي ﷺ يكثر من هذا الدعاء.',
              en: 'The Prophet ﷺ made this supplication often.',
              ru: 'Пророк ﷺ часто обращался с этой мольбой.',
              tr: 'Peygamber ﷺ bu duayı çok okurdu.',
              ur: 'نبی ﷺ یہ دعا کثرت سے کرتے تھے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 35,
    groupId: 'hardship',
    title: {
      ar: 'دعاء الكرب',
      en: 'In distress',
      ru: 'В беде',
      tr: 'Sıkıntı anında',
      ur: 'مصیبت اور بے چینی کی دعائیں',
    },
    entries: [
      {
        number: 122,
        citations: ['bukhari 6345', 'muslim 2730'],
        parts: [
          {
            title: [1, 6],
            text: [quoteRow(34, 0)],
            meaning: {
              en: 'There is no god but Allah, the Magnificent, the Forbearing. There is no god but Allah, Lord of the mighty Throne. There is no god but Allah, who is Lord of the heavens and of the earth, and Lord of the noble Throne.',
              ru: 'Нет божества, кроме Аллаха, Великого, Долготерпеливого. Нет божества, кроме Аллаха, Господа великого Трона. Нет божества, кроме Аллаха, Господа небес, Господа земли и Господа благородного Трона.',
              tr: 'Allah’tan başka ilâh yoktur; O azamet ve hilim sahibidir. Allah’tan başka ilâh yoktur; O büyük arşın Rabbidir. Allah’tan başka ilâh yoktur; O göklerin Rabbi, yerin Rabbi ve şerefli arşın Rabbidir.',
              ur: 'اللہ کے سوا کوئی معبود نہیں، جو عظمت والا اور بردبار ہے۔ اللہ کے سوا کوئی معبود نہیں، جو عرشِ عظیم کا رب ہے۔ اللہ کے سوا کوئی معبود نہیں، جو آسمانوں کا رب، زمین کا رب اور عرشِ کریم کا رب ہے۔',
            },
          },
        ],
      },
      {
        number: 123,
        citations: ['abuDawud 5090', 'ahmad 20430'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(34, 1)],
            meaning: {
              en: 'O Allah, my hope is in Your mercy. Do not leave me to myself for the blink of an eye, and set all my affairs right. There is no god but You.',
              ru: 'О Аллах, вся моя надежда — на Твою милость. Не предоставляй меня самому себе даже на мгновение ока и устрой все мои дела. Нет божества, кроме Тебя.',
              tr: 'Allah’ım! Umudum senin rahmetindir. Beni göz açıp yumacak kadar bile nefsime bırakma; her hâlimi düzelt. Senden başka ilâh yoktur.',
              ur: 'اے اللہ! میں تیری ہی رحمت کا امیدوار ہوں، سو مجھے پلک جھپکنے کے برابر بھی میرے نفس کے حوالے نہ کر اور میرے سب کام سنوار دے۔ تیرے سوا کوئی معبود نہیں۔',
            },
          },
        ],
      },
      {
        number: 124,
        citations: ['tirmidhi 3505'],
        parts: [
          {
            title: {
              ar: 'دعاء ذي النون',
              en: 'The prayer of Yunus',
              ru: 'Мольба Юнуса',
              tr: 'Hz. Yûnus’un duası',
              ur: 'آیتِ کریمہ',
            },
            keywords: {
              ar: 'يونس',
              en: 'Jonah',
              ur: 'یونس',
            },
            text: [quoteRow(34, 2)],
            meaning: {
              en: 'There is no god but You. Glory be to You; I have been one of the wrongdoers.',
              ru: 'Нет божества, кроме Тебя. Пречист Ты! Воистину, я был одним из несправедливых.',
              tr: 'Senden başka ilâh yoktur. Seni tesbih ederim; doğrusu ben zalimlerden oldum.',
              ur: 'تیرے سوا کوئی معبود نہیں، تو پاک ہے، بے شک میں ہی قصورواروں میں سے تھا۔',
            },
            virtue: {
              ar: 'ما دعا بها مسلم في شيء قط إلا استجاب الله له.',
              en: 'No Muslim ever prays with it for anything without Allah answering.',
              ru: 'О чём бы ни просил мусульманин с этими словами, Аллах непременно ответит ему.',
              tr: 'Bir Müslüman hangi konuda bununla dua ederse Allah ona mutlaka karşılık verir.',
              ur: 'جو مسلمان کسی بھی معاملے میں اس کے ذریعے دعا کرے، اللہ اس کی دعا قبول فرماتا ہے۔',
            },
          },
        ],
      },
      {
        number: 125,
        citations: ['abuDawud 1525', 'ibnMajah 3882'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(34, 3)],
            meaning: {
              en: 'Allah, Allah is my Lord; I ascribe no partner to Him.',
              ru: 'Аллах, Аллах — мой Господь, и я не приобщаю к Нему никаких сотоварищей.',
              tr: 'Rabbim Allah’tır, Allah! Hiçbir şeyi O’na ortak tutmam.',
              ur: 'اللہ، اللہ ہی میرا رب ہے، میں اس کے ساتھ کسی کو شریک نہیں کرتا۔',
            },
          },
        ],
      },
    ],
  },
];
