import type { Annotation, ChapterDefinition } from '../definitions';
import { quoteRow } from '../passages';
import { NAME_THE_PERSON } from './recurring';

const RECOMMENDED_BY_SCHOLARS: Annotation = {
  ar: 'وإن قال ذلك فحسن، وهو مما استحبه العلماء:',
  en: 'It is also good to say this, which scholars recommend:',
  ru: 'Хорошо также сказать, как советуют учёные:',
  tr: 'Âlimlerin tavsiye ettiği şu duayı okumak da güzeldir:',
  ur: 'علما کی بتائی ہوئی یہ دعا پڑھنا بھی اچھا ہے:',
};

export const FUNERALS_CHAPTERS: ChapterDefinition[] = [
  {
    number: 54,
    groupId: 'illness',
    title: {
      ar: 'الدعاء عند إغماض الميت',
      en: 'Closing the eyes of the deceased',
      ru: 'Закрывая глаза умершему',
      tr: 'Ölünün gözlerini kapatırken',
      ur: 'میت کی آنکھیں بند کرتے وقت',
    },
    entries: [
      {
        number: 155,
        citations: ['muslim 2/634'],
        parts: [
          {
            text: [quoteRow(53, 0, [1, 3]), quoteRow(53, 0, [5, 26])],
            meaning: {
              en: 'O Allah, forgive so-and-so, lift his rank among the guided, and take his place in caring for those he leaves behind. Forgive us and him, Lord of the worlds. Widen his grave for him and give him light in it.',
              ru: 'О Аллах, даруй прощение такому-то, подними его степень среди идущих верным путём и позаботься вместо него о тех, кого он оставил. Прости нас и его, Господь миров. Расширь для него могилу и дай ему в ней свет.',
              tr: 'Allah’ım! Falanı affet, doğru yolu bulanlar içinde derecesini yücelt, geride bıraktıklarına onun yerine sen sahip çık. Ey âlemlerin Rabbi! Bizi de onu da affet. Kabrini ona geniş ve aydınlık eyle.',
              ur: 'اے اللہ! فلاں کو بخش دے، ہدایت یافتہ لوگوں میں اس کا درجہ بلند فرما اور اس کے پیچھے رہ جانے والوں میں تو اس کا جانشین بن۔ اے رب العالمین! ہمیں اور اسے بخش دے، اس کی قبر کشادہ کر دے اور اس میں اس کے لیے روشنی کر دے۔',
            },
            instruction: NAME_THE_PERSON,
          },
        ],
      },
    ],
  },
  {
    number: 55,
    groupId: 'illness',
    title: {
      ar: 'الدعاء للميت في الصلاة عليه',
      en: 'In the funeral prayer',
      ru: 'В заупокойном намазе (джаназа)',
      tr: 'Cenaze namazında',
      ur: 'نمازِ جنازہ کی دعائیں',
    },
    keywords: {
      ar: 'جنازة',
      en: 'janazah death dead',
      ru: 'похороны умерший смерть',
      tr: 'ölüm',
      ur: 'میت',
    },
    entries: [
      {
        number: 156,
        citations: ['muslim 963'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(54, 0)],
            meaning: {
              en: 'O Allah, forgive him and show him mercy; keep him safe and pardon him. Receive him with honour and widen his entrance. Wash him with water, snow and hail, and cleanse him of sins as You cleanse white cloth of dirt. Grant him a finer home than the one he had, a finer family and a finer spouse. Bring him into Paradise, and shelter him from the torment of the grave and of the Fire.',
              ru: 'О Аллах, даруй ему прощение и милость, сохрани его и будь к нему снисходителен. Прими его с почётом и расширь место, куда он входит. Омой его водой, снегом и градом и сделай чистым от грехов, как Ты делаешь чистой от пятен белую ткань. Замени его дом лучшим домом, его семью — лучшей семьёй, его супругу — лучшей супругой. Впусти его в Рай и укрой от наказания в могиле и наказания в Огне.',
              tr: 'Allah’ım! Ona mağfiret ve rahmet et, onu esenliğe çıkar, kusurlarından geç. Onu güzel ağırla, gireceği yeri geniş eyle. Onu suyla, karla ve doluyla yıka; beyaz kumaşı kirden nasıl arındırdıysan onu da hatalardan öyle arındır. Ona yurdundan iyi bir yurt, ailesinden iyi bir aile, eşinden iyi bir eş nasip et. Onu cennete koy; kabrin ve ateşin azabından koru.',
              ur: 'اے اللہ! اسے بخش دے، اس پر رحم فرما، اسے عافیت دے اور اسے معاف کر دے۔ اس کی اچھی مہمانی فرما اور اس کا ٹھکانا کشادہ کر دے۔ اسے پانی، برف اور اولوں سے دھو دے اور خطاؤں سے ایسے صاف کر دے جیسے تو سفید کپڑے کو میل سے صاف کرتا ہے۔ اسے اس کے گھر سے بہتر گھر، گھر والوں سے بہتر گھر والے اور جوڑے سے بہتر جوڑا عطا فرما۔ اسے جنت میں داخل کر اور قبر کے عذاب اور آگ کے عذاب سے بچا۔',
            },
          },
        ],
      },
      {
        number: 157,
        citations: ['abuDawud 3201', 'tirmidhi 1024', 'ibnMajah 1498'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(54, 1)],
            meaning: {
              en: 'O Allah, forgive those of us who are alive and those who have died, the present and the absent, the young and the old, the men and the women. O Allah, whoever of us You let live, let them live in Islam, and whoever of us You take, take them in faith. O Allah, do not deny us the reward for him, and do not let us stray after him.',
              ru: 'О Аллах, даруй прощение живым и умершим из нас, тем, кто здесь, и тем, кого здесь нет, младшим и старшим, мужчинам и женщинам. О Аллах, кому из нас Ты продлишь жизнь, тому дай жить в исламе, а кого заберёшь, того забери с верой. О Аллах, не оставь нас без награды за него и не дай нам сбиться с пути после него.',
              tr: 'Allah’ım! Yaşayanlarımızı ve ölmüşlerimizi, burada olanlarımızı ve olmayanlarımızı, küçüklerimizi ve büyüklerimizi, erkeklerimizi ve kadınlarımızı affet. Allah’ım! İçimizden kime ömür verirsen İslâm üzere ver; kimin canını alırsan iman üzere al. Allah’ım! Bizi onun sevabından yoksun bırakma, onun ardından bizi yoldan çıkarma.',
              ur: 'اے اللہ! ہمارے زندوں اور مُردوں، حاضر اور غائب، چھوٹوں اور بڑوں، مَردوں اور عورتوں کو بخش دے۔ اے اللہ! ہم میں سے جسے زندہ رکھے اسلام پر زندہ رکھ، اور جسے وفات دے ایمان پر وفات دے۔ اے اللہ! ہمیں اس کے اجر سے محروم نہ کر اور اس کے بعد ہمیں گمراہ نہ کر۔',
            },
          },
        ],
      },
      {
        number: 158,
        citations: ['abuDawud 3202', 'ibnMajah 1499'],
        parts: [
          {
            title: [6, 9],
            text: [quoteRow(54, 2)],
            meaning: {
              en: 'O Allah, so-and-so, son of so-and-so, is in Your keeping and under the bond of Your protection. Shield him from the trial in the grave and the punishment of the Fire. You keep Your word and are true, so forgive him and show him mercy; You are the Forgiving, the Merciful.',
              ru: 'О Аллах, такой-то, сын такого-то, — на Твоём попечении и под Твоей охраной. Убереги его от испытания в могиле и наказания в Огне. Ты верен слову и истине, так даруй ему прощение и милость, ведь Ты — Прощающий, Милующий.',
              tr: 'Allah’ım! Falan oğlu falan sana emanettir, senin himayendedir. Onu kabrin imtihanından ve ateşin azabından koru. Sen sözünde duran ve hak olansın. Ona mağfiret ve rahmet et. Çok bağışlayan, çok merhamet eden sensin.',
              ur: 'اے اللہ! فلاں بن فلاں تیرے ذمے اور تیری پناہ میں ہے، سو اسے قبر کی آزمائش اور آگ کے عذاب سے بچا۔ تو وفا اور حق والا ہے، سو اسے بخش دے اور اس پر رحم فرما۔ بے شک تو ہی بخشنے والا، مہربان ہے۔',
            },
            instruction: NAME_THE_PERSON,
          },
        ],
      },
      {
        number: 159,
        citations: ['hakim 1/359'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(54, 3)],
            meaning: {
              en: 'O Allah, Your servant, the son of Your maidservant, needs Your mercy, and You have no need to punish him. If he did good, add to his good deeds; and if he did wrong, overlook it.',
              ru: 'О Аллах, Твой раб, сын Твоей рабыни, нуждается в Твоей милости, а Тебе нет нужды наказывать его. Если он творил добро, приумножь его благие дела, а если поступал дурно, будь к нему снисходителен.',
              tr: 'Allah’ım! Kadın kulunun oğlu olan bu kulun rahmetine muhtaç; senin ise ona azap etmeye ihtiyacın yok. İyi biri idiyse sevaplarını çoğalt, kötü biri idiyse kusurundan geç.',
              ur: 'اے اللہ! تیرا بندہ اور تیری بندی کا بیٹا تیری رحمت کا محتاج ہے، اور تو اسے عذاب دینے سے بے نیاز ہے۔ اگر یہ نیک تھا تو اس کی نیکیاں بڑھا دے، اور اگر گناہ گار تھا تو اس سے درگزر فرما۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 56,
    groupId: 'illness',
    title: {
      ar: 'الدعاء للفرط في الصلاة عليه',
      en: 'In the funeral prayer for a child',
      ru: 'В заупокойном намазе по ребёнку',
      tr: 'Çocuğun cenaze namazında',
      ur: 'بچے کی نمازِ جنازہ کی دعائیں',
    },
    keywords: {
      ar: 'جنازة طفل',
      en: 'janazah',
      ru: 'джаназа',
    },
    entries: [
      {
        number: 160,
        citations: ['malik', 'ibnQudamah 3/416'],
        parts: [
          {
            title: [1, 5],
            text: [quoteRow(55, 0, [1, 5])],
            citations: ['malik'],
            meaning: {
              en: 'O Allah, shelter him from the torment of the grave.',
              ru: 'О Аллах, укрой его от наказания в могиле.',
              tr: 'Allah’ım! Onu kabrin azabından koru.',
              ur: 'اے اللہ! اسے قبر کے عذاب سے بچا۔',
            },
            virtue: {
              ar: 'صلى أبو هريرة رضي الله عنه على صبي، فسأل الله أن يعيذه من عذاب القبر.',
              en: 'Praying over a child, Abu Hurayrah asked that he be spared the grave’s torment.',
              ru: 'В намазе по ребёнку Абу Хурайра просил укрыть его от наказания в могиле.',
              tr: 'Ebû Hüreyre bir çocuğun cenaze namazında onun kabir azabından korunmasını dilemiştir.',
              ur: 'ابو ہریرہ رضی اللہ عنہ نے ایک بچے کی نمازِ جنازہ میں اس کے لیے عذابِ قبر سے پناہ مانگی۔',
            },
          },
          {
            title: [1, 3],
            text: [quoteRow(55, 0, [8, 48])],
            citations: ['ibnQudamah 3/416'],
            meaning: {
              en: 'O Allah, make him one who goes ahead for his parents, a treasure stored for them and an intercessor who is heard. O Allah, through him weigh down their scales and enlarge their rewards. Join him to the righteous believers, put him in Ibrahim’s care, and in Your mercy shield him from the torment of the blazing Fire. Grant him a finer home than the one he had, and a finer family. O Allah, forgive our forebears, our children who went ahead, and those who believed before us.',
              ru: 'О Аллах, пусть он будет для родителей тем, кто ждёт их впереди, сбережённым сокровищем и заступником, которому внемлют. О Аллах, благодаря ему утяжели их весы и умножь их награду. Введи его в круг праведных верующих, отдай на попечение Ибрахиму и по Своей милости убереги от наказания в Аду. Замени его дом лучшим домом, а его семью — лучшей семьёй. О Аллах, прости наших предков, наших ушедших детей и тех, кто уверовал раньше нас.',
              tr: 'Allah’ım! Onu anne babası için önden giden bir karşılayıcı, saklanmış bir hazine ve sözü kabul gören bir şefaatçi eyle. Allah’ım! Onunla terazilerini ağırlaştır, sevaplarını büyüt. Onu sâlih müminlere kat, İbrâhim’in himayesine ver, rahmetinle cehennemin azabından koru. Ona yurdundan iyi bir yurt, ailesinden iyi bir aile nasip et. Allah’ım! Atalarımızı, önden giden yavrularımızı ve bizden önce iman edenleri affet.',
              ur: 'اے اللہ! اسے اس کے والدین کے لیے پیش رو، ذخیرہ اور ایسا سفارشی بنا جس کی سفارش قبول ہو۔ اے اللہ! اس کے ذریعے ان کے ترازو بھاری کر دے اور ان کا اجر بڑھا دے۔ اسے نیک مومنوں سے ملا دے، ابراہیم علیہ السلام کی کفالت میں دے اور اپنی رحمت سے جہنم کے عذاب سے بچا۔ اسے اس کے گھر سے بہتر گھر اور گھر والوں سے بہتر گھر والے عطا فرما۔ اے اللہ! ہمارے بزرگوں، ہمارے آگے جانے والے بچوں اور ہم سے پہلے ایمان لانے والوں کو بخش دے۔',
            },
            instruction: RECOMMENDED_BY_SCHOLARS,
          },
        ],
      },
      {
        number: 161,
        citations: ['abdurrazzaq 6588'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(55, 1)],
            meaning: {
              en: 'O Allah, make him one who goes ahead for us, a good sent in advance and a reward.',
              ru: 'О Аллах, пусть он будет для нас тем, кто ждёт впереди, посланным заранее благом и наградой.',
              tr: 'Allah’ım! Onu bize bir karşılayıcı, önden gönderilmiş bir hayır ve sevap eyle.',
              ur: 'اے اللہ! اسے ہمارے لیے پیش رو، آگے بھیجا ہوا سرمایہ اور اجر بنا دے۔',
            },
            virtue: {
              ar: 'كان الحسن البصري يقرأ على الطفل بفاتحة الكتاب ويقوله.',
              en: 'Over a child, al-Hasan al-Basri would recite al-Fatihah and say this.',
              ru: 'Над ребёнком аль-Хасан аль-Басри читал «Аль-Фатиху» и произносил это.',
              tr: 'Hasan-ı Basrî çocuğun cenazesinde Fâtiha’yı okur ve böyle dua ederdi.',
              ur: 'حسن بصری رحمہ اللہ بچے کے جنازے میں سورۃ الفاتحہ پڑھ کر یہ دعا کرتے تھے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 57,
    groupId: 'illness',
    title: {
      ar: 'دعاء التعزية',
      en: 'Offering condolences',
      ru: 'Соболезнование',
      tr: 'Tâziyede',
      ur: 'تعزیت کی دعا',
    },
    keywords: {
      ar: 'عزاء',
      tr: 'başsağlığı',
    },
    entries: [
      {
        number: 162,
        citations: ['bukhari 1284', 'muslim 923', 'nawawi'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(56, 0, [1, 14])],
            citations: ['bukhari 1284', 'muslim 923'],
            meaning: {
              en: 'What Allah takes is His, and what He gives is His, and with Him everything has a set term. So be patient, and hope for His reward.',
              ru: 'Аллаху принадлежит и взятое Им, и дарованное Им, и всему у Него назначен срок. Терпи же и надейся на награду.',
              tr: 'Aldığı da verdiği de Allah’ındır; O’nun katında her şeyin belirli bir süresi vardır. Sabret ve sevabını O’ndan bekle.',
              ur: 'اللہ ہی کا ہے جو اس نے لے لیا اور اسی کا ہے جو اس نے دیا، اور اس کے ہاں ہر چیز کا وقت مقرر ہے۔ سو صبر کرو اور ثواب کی امید رکھو۔',
            },
          },
          {
            title: [1, 3],
            text: [quoteRow(56, 0, [17, 23])],
            citations: ['nawawi'],
            meaning: {
              en: 'May Allah make your reward great, comfort you well and forgive the one you have lost.',
              ru: 'Пусть Аллах умножит твою награду, пошлёт тебе доброе утешение и простит твоего покойного.',
              tr: 'Allah sevabını büyük, tesellini güzel eylesin; vefat eden yakınını da affetsin.',
              ur: 'اللہ تمہارا اجر بڑھائے، تمہیں اچھی تسلی دے اور تمہارے مرحوم کو بخش دے۔',
            },
            instruction: RECOMMENDED_BY_SCHOLARS,
          },
        ],
      },
    ],
  },
  {
    number: 58,
    groupId: 'illness',
    title: {
      ar: 'الدعاء عند إدخال الميت القبر',
      en: 'Laying the deceased in the grave',
      ru: 'Опуская умершего в могилу',
      tr: 'Ölüyü kabre koyarken',
      ur: 'میت کو قبر میں اتارتے وقت',
    },
    entries: [
      {
        number: 163,
        citations: ['abuDawud', 'ahmad 5234'],
        parts: [
          {
            text: [quoteRow(57, 0)],
            meaning: {
              en: 'In Allah’s name, and following the way of Allah’s Messenger.',
              ru: 'С именем Аллаха и по Сунне Его Посланника.',
              tr: 'Allah’ın adıyla ve Resûlullah’ın sünnetine uyarak.',
              ur: 'اللہ کے نام سے اور رسول اللہ ﷺ کے طریقے پر۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 59,
    groupId: 'illness',
    title: {
      ar: 'الدعاء بعد دفن الميت',
      en: 'After the burial',
      ru: 'После погребения',
      tr: 'Definden sonra',
      ur: 'دفن کے بعد',
    },
    entries: [
      {
        number: 164,
        citations: ['abuDawud', 'hakim 1/370'],
        parts: [
          {
            text: [quoteRow(58, 0)],
            meaning: {
              en: 'O Allah, forgive him. O Allah, keep him steadfast.',
              ru: 'О Аллах, даруй ему прощение. О Аллах, даруй ему стойкость.',
              tr: 'Allah’ım! Onu affet. Allah’ım! Ona sebat ver.',
              ur: 'اے اللہ! اسے بخش دے۔ اے اللہ! اسے ثابت قدم رکھ۔',
            },
            virtue: {
              ar: 'كان النبي ﷺ إذا فرغ من دفن الميت وقف عليه، وأمر بالاستغفار له وسؤال التثبيت؛ فإنه الآن يُسأل.',
              en: 'After a burial the Prophet ﷺ would stand at the grave and tell those present to ask forgiveness and steadfastness for their brother, who was now being questioned.',
              ru: 'После погребения Пророк ﷺ стоял у могилы и велел просить для брата прощения и стойкости, ведь сейчас его спрашивают.',
              tr: 'Peygamber ﷺ definden sonra kabrin başında durur; o anda sorguya çekilen kardeşleri için af ve sebat dilemelerini isterdi.',
              ur: 'نبی ﷺ دفن کے بعد قبر پر ٹھہرتے اور فرماتے کہ اپنے بھائی کے لیے بخشش اور ثابت قدمی مانگو، اب اس سے سوال ہو رہا ہے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 60,
    groupId: 'illness',
    title: {
      ar: 'دعاء زيارة القبور',
      en: 'Visiting graves',
      ru: 'При посещении могил',
      tr: 'Kabir ziyaretinde',
      ur: 'قبروں کی زیارت کی دعا',
    },
    keywords: {
      ar: 'مقبرة',
      en: 'cemetery graveyard',
      ru: 'кладбище',
      tr: 'mezarlık',
      ur: 'قبرستان',
    },
    entries: [
      {
        number: 165,
        citations: ['muslim 975', 'ibnMajah 1547'],
        parts: [
          {
            text: [quoteRow(59, 0)],
            meaning: {
              en: 'Peace be on you, believers and Muslims who dwell here. We too, if Allah wills, shall join you. May Allah show mercy to those of us who went first and those who follow. I ask Allah for well-being for us and for you.',
              ru: 'Мир вам, верующие и мусульмане, обитающие здесь. Мы тоже, если пожелает Аллах, последуем за вами. Да смилуется Аллах над ушедшими из нас раньше и над теми, кто уйдёт позже. Прошу у Аллаха благополучия нам и вам.',
              tr: 'Selâm size, ey bu yurdun mümin ve Müslüman sakinleri! Allah dilerse biz de size katılacağız. Allah önce gidenlerimize de sonraya kalanlarımıza da rahmet etsin. Kendimiz ve sizin için Allah’tan afiyet isterim.',
              ur: 'اے ان گھروں میں رہنے والے مومنو اور مسلمانو! تم پر سلام ہو۔ اللہ نے چاہا تو ہم بھی تم سے آ ملیں گے۔ اللہ ہم میں سے پہلے جانے والوں اور بعد میں جانے والوں پر رحم فرمائے۔ میں اللہ سے اپنے اور تمہارے لیے عافیت مانگتا ہوں۔',
            },
          },
        ],
      },
    ],
  },
];
