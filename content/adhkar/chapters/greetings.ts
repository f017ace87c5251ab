import type { ChapterDefinition } from '../definitions';
import { quoteRow } from '../passages';

export const GREETINGS_CHAPTERS: ChapterDefinition[] = [
  {
    number: 106,
    groupId: 'manners',
    title: {
      ar: 'ما يقول من أتاه أمر يسره أو يكرهه',
      en: 'On good or bad news',
      ru: 'При радостной или неприятной вести',
      tr: 'Sevindirici veya üzücü bir haber alınca',
      ur: 'خوشی یا ناگواری کی خبر ملنے پر',
    },
    entries: [
      {
        number: 218,
        citations: ['ibnSunni 377', 'hakim 1/499'],
        parts: [
          {
            title: {
              ar: 'عند الأمر السار',
              en: 'On good news',
              ru: 'При радостной вести',
              tr: 'Sevindirici haberde',
              ur: 'خوشی کی خبر پر',
            },
            text: [quoteRow(105, 0, [12, 17])],
            meaning: {
              en: 'All praise belongs to Allah, through whose blessing good things are completed.',
              ru: 'Хвала Аллаху, по Чьей милости свершается всё доброе.',
              tr: 'Nimetiyle güzel işleri tamama erdiren Allah’a hamdolsun.',
              ur: 'سب تعریف اللہ کے لیے ہے جس کی نعمت سے اچھے کام پورے ہوتے ہیں۔',
            },
            instruction: {
              ar: [quoteRow(105, 0, [1, 11])],
              en: 'When something pleased him, the Prophet ﷺ would say:',
              ru: 'Когда случалось радостное, Пророк ﷺ говорил:',
              tr: 'Peygamber ﷺ sevindirici bir şey olunca şöyle derdi:',
              ur: 'نبی ﷺ کو خوشی کی بات پیش آتی تو فرماتے:',
            },
          },
          {
            title: [1, 5],
            text: [quoteRow(105, 0, [23, 27])],
            meaning: {
              en: 'All praise belongs to Allah, whatever the circumstances.',
              ru: 'Хвала Аллаху в любом положении.',
              tr: 'Her durumda Allah’a hamdolsun.',
              ur: 'ہر حال میں سب تعریف اللہ کے لیے ہے۔',
            },
            instruction: {
              ar: [quoteRow(105, 0, [18, 22])],
              en: 'When something displeased him, he would say:',
              ru: 'Когда случалось неприятное, он говорил:',
              tr: 'Hoşlanmadığı bir şey olunca da şöyle derdi:',
              ur: 'اور ناگوار بات پیش آتی تو فرماتے:',
            },
          },
        ],
      },
    ],
  },
  {
    number: 107,
    groupId: 'praise',
    title: {
      ar: 'فضل الصلاة على النبي ﷺ',
      en: 'The reward for blessings on the Prophet ﷺ',
      ru: 'Достоинство салавата Пророку ﷺ',
      tr: 'Peygamber’e ﷺ salavatın fazileti',
      ur: 'نبی ﷺ پر درود کی فضیلت',
    },
    keywords: {
      en: 'salawat durood',
    },
    entries: [
      {
        number: 219,
        citations: ['muslim 384'],
        narration: {
          text: [quoteRow(106, 0)],
          meaning: {
            en: 'The Prophet ﷺ said: “Whoever invokes one blessing on me, Allah blesses him ten times for it.”',
            ru: 'Пророк ﷺ сказал: «Кто один раз призовёт на меня благословение, того Аллах благословит за это десять раз».',
            tr: 'Peygamber ﷺ şöyle buyurdu: “Bana bir salavat getirene Allah buna karşılık on defa rahmet eder.”',
            ur: 'نبی ﷺ نے فرمایا: «جو مجھ پر ایک بار درود بھیجے، اللہ اس کے بدلے اس پر دس رحمتیں بھیجتا ہے۔»',
          },
        },
      },
      {
        number: 220,
        citations: ['abuDawud 2/218', 'ahmad 8804'],
        narration: {
          text: [quoteRow(106, 1)],
          meaning: {
            en: 'The Prophet ﷺ said: “Do not turn my grave into a place of festival. Invoke blessings on me, for they reach me wherever you may be.”',
            ru: 'Пророк ﷺ сказал: «Не устраивайте из моей могилы места празднеств. Произносите салават мне: он доходит до меня отовсюду, где вы находитесь».',
            tr: 'Peygamber ﷺ şöyle buyurdu: “Kabrimi bayram yeri edinmeyin. Bana salavat getirin; nerede bulunursanız bulunun salavatınız bana erişir.”',
            ur: 'نبی ﷺ نے فرمایا: «میری قبر کو میلہ گاہ نہ بناؤ، اور مجھ پر درود بھیجو، کیونکہ تم جہاں بھی ہو تمہارا درود مجھے پہنچتا ہے۔»',
          },
        },
      },
      {
        number: 221,
        citations: ['tirmidhi 3546'],
        narration: {
          text: [quoteRow(106, 2)],
          meaning: {
            en: 'The Prophet ﷺ said: “The miser is one who hears me mentioned and invokes no blessing on me.”',
            ru: 'Пророк ﷺ сказал: «Скупец — тот, при ком меня упомянули, а он не произнёс салават».',
            tr: 'Peygamber ﷺ şöyle buyurdu: “Asıl cimri, yanında adım geçip de bana salavat getirmeyendir.”',
            ur: 'نبی ﷺ نے فرمایا: «بخیل وہ ہے جس کے سامنے میرا ذکر ہو اور وہ مجھ پر درود نہ بھیجے۔»',
          },
        },
      },
      {
        number: 222,
        citations: ['nasai 1282'],
        narration: {
          text: [quoteRow(106, 3)],
          meaning: {
            en: 'The Prophet ﷺ said: “Allah has angels who travel about the earth, bringing me the greetings of my community.”',
            ru: 'Пророк ﷺ сказал: «По земле странствуют ангелы Аллаха, которые доносят до меня приветствия моей общины».',
            tr: 'Peygamber ﷺ şöyle buyurdu: “Allah’ın yeryüzünde gezen melekleri vardır; ümmetimin selâmını bana getirirler.”',
            ur: 'نبی ﷺ نے فرمایا: «اللہ کے کچھ فرشتے زمین میں گھومتے رہتے ہیں اور میری امت کا سلام مجھے پہنچاتے ہیں۔»',
          },
        },
      },
      {
        number: 223,
        citations: ['abuDawud 2041'],
        narration: {
          text: [quoteRow(106, 4)],
          meaning: {
            en: 'The Prophet ﷺ said: “Whenever anyone greets me, Allah restores my soul to me so that I return the greeting.”',
            ru: 'Пророк ﷺ сказал: «Всякий раз, когда кто-то приветствует меня, Аллах возвращает мне душу, чтобы я ответил на приветствие».',
            tr: 'Peygamber ﷺ şöyle buyurdu: “Bana her selâm verildiğinde Allah, karşılık vereyim diye ruhumu mutlaka geri verir.”',
            ur: 'نبی ﷺ نے فرمایا: «جو بھی مجھے سلام کرتا ہے، اللہ میری روح مجھے لوٹا دیتا ہے تاکہ میں اس کے سلام کا جواب دوں۔»',
          },
        },
      },
    ],
  },
  {
    number: 108,
    groupId: 'manners',
    title: {
      ar: 'إفشاء السلام',
      en: 'Spreading the greeting of salam',
      ru: 'Распространение приветствия (салям)',
      tr: 'Selâmı yaymak',
      ur: 'سلام کو عام کرنا',
    },
    entries: [
      {
        number: 224,
        citations: ['muslim 54', 'ahmad 1430'],
        narration: {
          text: [quoteRow(107, 0)],
          meaning: {
            en: 'Allah’s Messenger ﷺ said: “You will not enter Paradise until you have faith, and you will not have faith until you love each other. Shall I show you something that will make you love each other if you do it? Spread the salam among you.”',
            ru: 'Посланник Аллаха ﷺ сказал: «Вам не войти в Рай без веры, и не обрести веры без любви друг к другу. Подсказать ли вам дело, от которого между вами возникнет любовь? Распространяйте между собой салям».',
            tr: 'Resûlullah ﷺ şöyle buyurdu: “İman etmeden cennete giremez, birbirinizi sevmeden de iman etmiş olamazsınız. Yapınca birbirinizi seveceğiniz bir işi size göstereyim mi? Selâmı aranızda yaygınlaştırın.”',
            ur: 'رسول اللہ ﷺ نے فرمایا: «تم جنت میں نہیں جاؤ گے جب تک ایمان نہ لاؤ، اور مومن نہیں ہو گے جب تک آپس میں محبت نہ کرو۔ کیا میں تمہیں ایسی چیز نہ بتاؤں جسے کرو تو آپس میں محبت ہو جائے؟ آپس میں سلام کو عام کرو۔»',
          },
        },
      },
      {
        number: 225,
        citations: ['ammarFathBari 1/82'],
        narration: {
          text: [quoteRow(107, 1)],
          meaning: {
            en: 'Ammar ibn Yasir said: “Whoever brings three things together has the whole of faith: being fair even against yourself, offering salam to everyone, and giving when you have little.”',
            ru: 'Аммар ибн Ясир сказал: «Кто соединил три качества, тот обрёл веру сполна: справедливость даже в ущерб себе, приветствие каждому и щедрость в нужде».',
            tr: 'Ammâr b. Yâsir şöyle dedi: “Üç şeyi kendinde toplayan imanı bütünüyle elde etmiştir: kendi aleyhine de olsa insaflı davranmak, herkese selâm vermek ve darlıkta infak etmek.”',
            ur: 'عمار بن یاسر رضی اللہ عنہما نے فرمایا: «جس نے تین باتیں جمع کر لیں اس نے ایمان جمع کر لیا: اپنے مقابلے میں بھی انصاف کرنا، سب کو سلام کرنا اور تنگی میں خرچ کرنا۔»',
          },
        },
      },
      {
        number: 226,
        citations: ['bukhari 12', 'muslim 39'],
        narration: {
          text: [quoteRow(107, 2)],
          meaning: {
            en: 'Abdullah ibn Amr reported that a man asked the Prophet ﷺ what is best in Islam. He said: “That you give food, and greet with salam both those you know and those you do not.”',
            ru: 'Абдуллах ибн Амр передал, что некто спросил Пророка ﷺ, что в исламе лучше всего. Он сказал: «Кормить других и приветствовать и знакомых, и незнакомых».',
            tr: 'Abdullah b. Amr’ın naklettiğine göre bir adam Peygamber’e ﷺ İslâm’da neyin daha hayırlı olduğunu sordu. O da “Yemek ikram etmen, tanıdığına da tanımadığına da selâm vermen” buyurdu.',
            ur: 'عبد اللہ بن عمرو رضی اللہ عنہما سے روایت ہے کہ ایک شخص نے نبی ﷺ سے پوچھا: اسلام میں کون سا عمل بہتر ہے؟ فرمایا: «کھانا کھلاؤ، اور جسے جانتے ہو اور جسے نہیں جانتے سب کو سلام کرو۔»',
          },
        },
      },
    ],
  },
  {
    number: 109,
    groupId: 'manners',
    title: {
      ar: 'كيف يرد السلام على الكافر إذا سلّم',
      en: 'Returning a non-Muslim’s greeting',
      ru: 'Ответ на приветствие немусульманина',
      tr: 'Gayrimüslimin selâmına karşılık',
      ur: 'غیر مسلم کے سلام کا جواب',
    },
    entries: [
      {
        number: 227,
        citations: ['bukhari 6258', 'muslim 2163'],
        parts: [
          {
            text: [quoteRow(108, 0, [7, 7])],
            meaning: {
              en: 'And on you.',
              ru: 'И вам.',
              tr: 'Size de.',
              ur: 'اور تم پر بھی۔',
            },
            instruction: {
              ar: [quoteRow(108, 0, [1, 6])],
              en: 'When the People of the Book greet you, say:',
              ru: 'Когда вас приветствуют люди Писания, говорите:',
              tr: 'Ehl-i kitap size selâm verince şöyle deyin:',
              ur: 'اہلِ کتاب سلام کریں تو کہیں:',
            },
          },
        ],
      },
    ],
  },
  {
    number: 110,
    groupId: 'nature',
    title: {
      ar: 'الدعاء عند سماع صياح الديك ونهيق الحمار',
      en: 'On hearing a rooster or a donkey',
      ru: 'Услышав петуха или осла',
      tr: 'Horoz ötünce, eşek anırınca',
      ur: 'مرغ یا گدھے کی آواز سن کر',
    },
    entries: [
      {
        number: 228,
        citations: ['bukhari 3303', 'muslim 2729'],
        narration: {
          text: [quoteRow(109, 0)],
          meaning: {
            en: 'When you hear roosters crow, ask Allah for His bounty, because they have seen an angel. When you hear a donkey bray, seek refuge in Allah from Satan, because it has seen a devil.',
            ru: 'Услышав пение петухов, просите у Аллаха Его щедрот: они увидели ангела. А услышав крик осла, ищите у Аллаха защиты от шайтана: он увидел шайтана.',
            tr: 'Horozların öttüğünü duyunca Allah’tan lütfunu isteyin; çünkü onlar bir melek görmüştür. Eşeğin anırdığını duyunca şeytandan Allah’a sığının; zira o bir şeytan görmüştür.',
            ur: 'مرغ کی بانگ سنو تو اللہ سے اس کا فضل مانگو، کیونکہ اس نے فرشتہ دیکھا ہے۔ اور گدھے کی آواز سنو تو شیطان سے اللہ کی پناہ مانگو، کیونکہ اس نے شیطان دیکھا ہے۔',
          },
        },
      },
    ],
  },
  {
    number: 111,
    groupId: 'nature',
    title: {
      ar: 'دعاء نباح الكلاب بالليل',
      en: 'On hearing dogs bark at night',
      ru: 'Услышав ночью лай собак',
      tr: 'Gece köpek havlayınca',
      ur: 'رات کو کتوں کے بھونکنے پر',
    },
    entries: [
      {
        number: 229,
        citations: ['abuDawud 4/327', 'ahmad 14283'],
        narration: {
          text: [quoteRow(110, 0)],
          meaning: {
            en: 'When you hear dogs bark or donkeys bray at night, seek refuge in Allah from them, because they see what you cannot.',
            ru: 'Услышав ночью собачий лай или ослиный крик, ищите у Аллаха защиты от них: им видно то, что не видно вам.',
            tr: 'Gece köpeklerin havladığını, eşeklerin anırdığını duyunca onlardan Allah’a sığının; zira size görünmeyen onlara görünür.',
            ur: 'رات کو کتوں کا بھونکنا اور گدھوں کا رینکنا سنو تو ان سے اللہ کی پناہ مانگو، کیونکہ وہ ایسی چیزیں دیکھتے ہیں جو تم نہیں دیکھتے۔',
          },
        },
      },
    ],
  },
  {
    number: 112,
    groupId: 'manners',
    title: {
      ar: 'الدعاء لمن سببته',
      en: 'For someone you have insulted',
      ru: 'За того, кого вы обругали',
      tr: 'Kötü söz söylediğiniz kişi için',
      ur: 'جسے برا بھلا کہا ہو اس کے لیے دعا',
    },
    entries: [
      {
        number: 230,
        citations: ['bukhari 6361'],
        parts: [
          {
            text: [quoteRow(111, 0, [7, 17])],
            meaning: {
              en: 'O Allah, for any believer I have insulted, make that a way of drawing near to You on the Day of Resurrection.',
              ru: 'О Аллах, какого бы верующего я ни обругал, обрати это для него в близость к Тебе в День воскресения.',
              tr: 'Allah’ım! Hangi mümine ağır söz söylediysem bunu kıyamet gününde onun sana yaklaşmasına vesile eyle.',
              ur: 'اے اللہ! میں نے جس مومن کو بھی برا بھلا کہا ہو، اس بات کو قیامت کے دن اس کے لیے اپنے قرب کا ذریعہ بنا دے۔',
            },
            instruction: {
              ar: [quoteRow(111, 0, [1, 6])],
              en: 'The Prophet ﷺ said:',
              ru: 'Пророк ﷺ сказал:',
              tr: 'Peygamber ﷺ şöyle dua etti:',
              ur: 'نبی ﷺ نے فرمایا:',
            },
          },
        ],
      },
    ],
  },
  {
    number: 113,
    groupId: 'manners',
    title: {
      ar: 'ما يقول المسلم إذا مدح المسلم',
      en: 'When praising someone',
      ru: 'Когда хвалите другого',
      tr: 'Birini överken',
      ur: 'کسی کی تعریف کرتے وقت',
    },
    entries: [
      {
        number: 231,
        citations: ['muslim 3000'],
        narration: {
          text: [quoteRow(112, 0)],
          meaning: {
            en: 'The Prophet ﷺ said: “If one of you must praise his companion, let him say, ‘I think so-and-so is such and such, though Allah is his judge and I vouch for no one before Allah’, and only if he knows that of him.”',
            ru: 'Пророк ﷺ сказал: «Если кому-то из вас непременно нужно похвалить товарища, пусть скажет: „Думаю, что такой-то таков, но судья ему — Аллах, и перед Аллахом я ни за кого не ручаюсь“, — и лишь если знает это за ним».',
            tr: 'Peygamber ﷺ şöyle buyurdu: “Biriniz arkadaşını ille de övecekse ve onu öyle biliyorsa, ‘Falanı şöyle şöyle sanıyorum; hesabını görecek olan Allah’tır, Allah’a karşı kimseyi aklayamam’ desin.”',
            ur: 'نبی ﷺ نے فرمایا: «تم میں سے کسی کو اپنے ساتھی کی تعریف کرنی ہی ہو تو یوں کہے: میں فلاں کو ایسا ایسا سمجھتا ہوں، اس کا حساب لینے والا اللہ ہے اور میں اللہ کے سامنے کسی کو پاک نہیں ٹھہراتا؛ بشرطیکہ وہ یہ بات جانتا ہو۔»',
          },
        },
      },
    ],
  },
  {
    number: 114,
    groupId: 'manners',
    title: {
      ar: 'ما يقول المسلم إذا زُكّي',
      en: 'When you are praised',
      ru: 'Когда хвалят вас',
      tr: 'Övülünce',
      ur: 'اپنی تعریف سن کر',
    },
    entries: [
      {
        number: 232,
        citations: ['adab 761', 'bayhaqiShuab 4/228'],
        parts: [
          {
            text: [quoteRow(113, 0)],
            meaning: {
              en: 'O Allah, do not hold what they say against me, forgive me what they do not know, and make me better than they think.',
              ru: 'О Аллах, не спрашивай с меня за их слова, прости мне то, что им неведомо, и сделай меня лучше их мнения обо мне.',
              tr: 'Allah’ım! Onların sözleri yüzünden beni sorumlu tutma, bilmedikleri kusurlarımı affet, beni sandıklarından daha iyi eyle.',
              ur: 'اے اللہ! جو یہ کہتے ہیں اس پر میری گرفت نہ فرما، جو یہ نہیں جانتے وہ مجھے بخش دے، اور مجھے ان کے گمان سے بہتر بنا دے۔',
            },
          },
        ],
      },
    ],
  },
];
