import type { ChapterDefinition } from '../definitions';
import { quoteRow } from '../passages';
import { BASMALA, SHORT_TAHLIL, TAKBIR, TASBIH } from './recurring';

export const JOY_AND_FEAR_CHAPTERS: ChapterDefinition[] = [
  {
    number: 122,
    groupId: 'manners',
    title: {
      ar: 'دعاء التعجب والأمر السار',
      en: 'In wonder or delight',
      ru: 'При удивлении и радости',
      tr: 'Şaşırınca ve sevinince',
      ur: 'تعجب اور خوشی کے وقت',
    },
    entries: [
      {
        number: 240,
        citations: ['bukhari 115'],
        parts: [TASBIH],
      },
      {
        number: 241,
        citations: ['bukhari 4741', 'tirmidhi 2180'],
        parts: [TAKBIR],
      },
    ],
  },
  {
    number: 123,
    groupId: 'praise',
    title: {
      ar: 'ما يفعل من أتاه أمر يسره',
      en: 'The prostration of thanks',
      ru: 'Земной поклон благодарности',
      tr: 'Şükür secdesi',
      ur: 'سجدۂ شکر',
    },
    keywords: {
      ar: 'سجود الشكر',
      en: 'sujud shukr gratitude',
    },
    entries: [
      {
        number: 242,
        citations: ['abuDawud 2774', 'tirmidhi 1578', 'ibnMajah 1394'],
        narration: {
          text: [quoteRow(122, 0)],
          meaning: {
            en: 'Whenever something came that pleased or gladdened him, the Prophet ﷺ fell down in prostration to thank Allah, the Blessed and Exalted.',
            ru: 'Когда к Пророку ﷺ приходило то, что его радовало, он падал ниц, благодаря Всеблагого и Всевышнего Аллаха.',
            tr: 'Peygamber ﷺ kendisini sevindiren bir durumla karşılaşınca, yüce Allah’a şükretmek için secdeye kapanırdı.',
            ur: 'نبی ﷺ کو کوئی خوشی کی بات پیش آتی تو اللہ تبارک و تعالیٰ کے شکر میں سجدے میں گر جاتے۔',
          },
        },
      },
    ],
  },
  {
    number: 124,
    groupId: 'illness',
    title: {
      ar: 'ما يقول من أحس وجعًا في جسده',
      en: 'When you feel pain',
      ru: 'При боли в теле',
      tr: 'Vücutta ağrı hissedince',
      ur: 'جسم میں درد ہو تو',
    },
    keywords: {
      ar: 'ألم رقية شفاء',
      en: 'ruqyah ache healing sick',
      ru: 'боль рукъя исцеление',
      tr: 'şifa rukye',
      ur: 'دم شفا',
    },
    entries: [
      {
        number: 243,
        citations: ['muslim 2202'],
        parts: [
          {
            ...BASMALA,
            count: 3,
            instruction: {
              ar: [quoteRow(123, 0, [1, 8])],
              en: 'Put your hand on the part of your body that hurts and say:',
              ru: 'Положите руку на больное место и скажите:',
              tr: 'Elinizi vücudunuzun ağrıyan yerine koyup şöyle deyin:',
              ur: 'جسم میں جہاں درد ہو وہاں ہاتھ رکھیں اور کہیں:',
            },
          },
          {
            title: [1, 3],
            text: [quoteRow(123, 0, [15, 22])],
            count: 7,
            meaning: {
              en: 'I seek refuge in Allah and His power from the evil of what I feel and what I fear.',
              ru: 'Ищу защиты у Аллаха и Его могущества от зла того, что я чувствую и чего боюсь.',
              tr: 'Duyduğum ve çekindiğim acının şerrinden Allah’a ve kudretine sığınırım.',
              ur: 'میں اللہ اور اس کی قدرت کی پناہ مانگتا ہوں اس تکلیف کے شر سے جو مجھے ہے اور جس کا مجھے ڈر ہے۔',
            },
            instruction: {
              ar: [quoteRow(123, 0, [12, 14])],
              en: 'Then say seven times:',
              ru: 'Затем скажите семь раз:',
              tr: 'Ardından yedi defa şöyle deyin:',
              ur: 'پھر سات بار کہیں:',
            },
          },
        ],
      },
    ],
  },
  {
    number: 125,
    groupId: 'protection',
    title: {
      ar: 'دعاء من خشي أن يصيب شيئًا بعينه',
      en: 'Fearing to give the evil eye',
      ru: 'Опасаясь сглазить',
      tr: 'Nazar değdirmekten korkunca',
      ur: 'اپنی نظر لگ جانے کا ڈر ہو تو',
    },
    keywords: {
      ar: 'حسد العين',
      en: 'envy nazar',
      ru: 'зависть',
    },
    entries: [
      {
        number: 244,
        citations: ['ahmad 15700', 'ibnMajah'],
        narration: {
          text: [quoteRow(124, 0)],
          meaning: {
            en: 'If one of you sees something he admires in his brother, in himself or in his property, let him pray for it to be blessed, because the evil eye is real.',
            ru: 'Если кому-то из вас понравится что-либо в его брате, в нём самом или в его имуществе, пусть попросит для этого благодати, потому что сглаз действительно существует.',
            tr: 'Biriniz kardeşinde, kendinde ya da malında beğendiği bir şey görünce ona bereket dilesin; çünkü nazar gerçektir.',
            ur: 'تم میں سے کوئی اپنے بھائی میں، اپنے آپ میں یا اپنے مال میں کوئی پسندیدہ چیز دیکھے تو اس کے لیے برکت کی دعا کرے، کیونکہ نظر حق ہے۔',
          },
        },
      },
    ],
  },
  {
    number: 126,
    groupId: 'protection',
    title: {
      ar: 'ما يقال عند الفزع',
      en: 'When startled',
      ru: 'При испуге',
      tr: 'Ansızın korkunca',
      ur: 'گھبراہٹ کے وقت',
    },
    keywords: {
      ar: 'خوف',
      en: 'fear fright panic',
      ru: 'страх',
      ur: 'ڈر خوف',
    },
    entries: [
      {
        number: 245,
        citations: ['bukhari 3346', 'muslim 2880'],
        parts: [SHORT_TAHLIL],
      },
    ],
  },
  {
    number: 127,
    groupId: 'hajj',
    title: {
      ar: 'ما يقول عند الذبح أو النحر',
      en: 'When slaughtering a sacrifice',
      ru: 'При заклании жертвенного животного',
      tr: 'Kurban keserken',
      ur: 'جانور ذبح کرتے وقت',
    },
    keywords: {
      ar: 'أضحية',
      en: 'qurbani udhiyah Eid',
      ru: 'курбан жертвоприношение',
      ur: 'قربانی',
    },
    entries: [
      {
        number: 246,
        citations: ['muslim 1967', 'bayhaqi 9/287'],
        parts: [
          {
            text: [quoteRow(126, 0)],
            meaning: {
              en: 'In Allah’s name, and Allah is the Greatest. O Allah, this is from You and for You. O Allah, accept it from me.',
              ru: 'С именем Аллаха, и Аллах превелик. О Аллах, это Твой дар, и это ради Тебя. О Аллах, прими это от меня.',
              tr: 'Allah’ın adıyla; en büyük Allah’tır. Allah’ım! Bu senden geldi, senin içindir. Allah’ım! Onu benden kabul buyur.',
              ur: 'اللہ کے نام سے، اور اللہ سب سے بڑا ہے۔ اے اللہ! یہ تیری طرف سے ہے اور تیرے ہی لیے ہے۔ اے اللہ! مجھ سے قبول فرما۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 128,
    groupId: 'protection',
    title: {
      ar: 'ما يقول لرد كيد مردة الشياطين',
      en: 'Against the schemes of rebellious devils',
      ru: 'Против козней мятежных шайтанов',
      tr: 'Azgın şeytanların tuzağına karşı',
      ur: 'سرکش شیطانوں کی چال سے بچاؤ',
    },
    keywords: {
      ar: 'جن رقية',
      en: 'jinn ruqyah',
      ru: 'джинны рукъя',
      tr: 'cin rukye',
      ur: 'جنات',
    },
    entries: [
      {
        number: 247,
        citations: ['ahmad 15461', 'ibnSunni 637'],
        parts: [
          {
            text: [quoteRow(127, 0)],
            meaning: {
              en: 'I seek refuge in Allah’s perfect words, which neither the good nor the wicked can overstep: from the evil of what He created, brought into being and spread abroad; from the evil that comes down from the sky and the evil that rises into it; from the evil of what He spread in the earth and the evil that comes out of it; from the evil of the trials of night and day; and from the evil of all that comes by night, except what comes with good, O Most Merciful.',
              ru: 'Ищу защиты в совершенных словах Аллаха, которых не обойти ни праведнику, ни нечестивцу, от зла всего, что Он создал, вызвал к бытию и расселил; от зла, которое спускается с неба, и зла, которое поднимается туда; от зла того, что Он расселил на земле, и зла, которое выходит из неё; от зла смут ночи и дня и от зла всякого, кто является ночью, кроме приходящего с добром, о Милостивый.',
              tr: 'Allah’ın, ne iyinin ne de kötünün aşabildiği eksiksiz kelimelerine sığınırım: yarattığı, var ettiği ve çoğalttığı şeylerin şerrinden; gökten inenin ve oraya çıkanın şerrinden; yeryüzüne yaydığının ve yerden çıkanın şerrinden; gecenin ve gündüzün fitnelerinin şerrinden; hayır getiren hariç, gece kapıyı çalan her şeyin şerrinden, ey Rahmân!',
              ur: 'میں اللہ کے ان کامل کلمات کی پناہ لیتا ہوں جن سے نہ کوئی نیک آگے بڑھ سکتا ہے نہ بد، ہر اس چیز کے شر سے جو اس نے پیدا کی، بنائی اور پھیلائی، جو آسمان سے اترتی ہے اور جو اس میں چڑھتی ہے، جو اس نے زمین میں پھیلائی اور جو اس سے نکلتی ہے، رات اور دن کے فتنوں کے شر سے، اور رات کو آنے والے ہر ایک کے شر سے، سوائے اس کے جو خیر لے کر آئے، اے رحمٰن!',
            },
          },
        ],
      },
    ],
  },
];
