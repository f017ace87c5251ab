import type { ChapterDefinition } from '../definitions';
import { quoteRow } from '../passages';

export const PRAYER_OPENING_CHAPTERS: ChapterDefinition[] = [
  {
    number: 16,
    groupId: 'prayer',
    title: {
      ar: 'دعاء الاستفتاح',
      en: 'Opening the prayer',
      ru: 'В начале намаза',
      tr: 'Namaza başlarken',
      ur: 'نماز شروع کرنے کی دعائیں',
    },
    keywords: {
      en: 'salah istiftah thana',
      ru: 'истифтах сана',
      tr: 'iftitah sübhaneke',
      ur: 'ثنا استفتاح',
    },
    entries: [
      {
        number: 27,
        citations: ['bukhari 744', 'muslim 598'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(16, 0)],
            meaning: {
              en: 'O Allah, set me as far from my sins as You set the east from the west. O Allah, cleanse me of my sins as white cloth is cleansed of dirt. O Allah, wash my sins from me with snow, water and hail.',
              ru: 'О Аллах, отдали меня от моих грехов так же, как Ты отдалил восток от запада. О Аллах, сделай меня чистым от грехов, как становится чистой от пятен белая ткань. О Аллах, смой с меня грехи снегом, водой и градом.',
              tr: 'Allah’ım! Doğuyu batıdan nasıl uzak kıldıysan beni de hatalarımdan öyle uzak kıl. Allah’ım! Beyaz kumaş kirden nasıl arındırılırsa beni de hatalarımdan öyle arındır. Allah’ım! Hatalarımı karla, suyla ve doluyla yıka.',
              ur: 'اے اللہ! میرے اور میری خطاؤں کے درمیان اتنی دوری کر دے جتنی تو نے مشرق اور مغرب میں رکھی ہے۔ اے اللہ! مجھے خطاؤں سے ایسے صاف کر دے جیسے سفید کپڑا میل سے صاف کیا جاتا ہے۔ اے اللہ! میری خطائیں برف، پانی اور اولوں سے دھو دے۔',
            },
          },
        ],
      },
      {
        number: 28,
        citations: ['muslim 399', 'abuDawud 775', 'tirmidhi 243'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(16, 1)],
            meaning: {
              en: 'Glory and praise be to You, O Allah. Your name is blessed, Your majesty is exalted, and there is no god other than You.',
              ru: 'Пречист Ты, о Аллах, и Тебе хвала. Благословенно Твоё имя, высоко Твоё величие, и нет божества, кроме Тебя.',
              tr: 'Allah’ım! Seni hamd ile tesbih ederim. Adın mübarek, şanın yücedir. Senden başka ilâh yoktur.',
              ur: 'اے اللہ! تو پاک ہے اور تیری ہی تعریف ہے۔ تیرا نام بابرکت ہے، تیری شان بلند ہے اور تیرے سوا کوئی معبود نہیں۔',
            },
          },
        ],
      },
      {
        number: 29,
        citations: ['muslim 771'],
        parts: [
          {
            title: [1, 2],
            text: [quoteRow(16, 2)],
            meaning: {
              en: 'I turn my face, upright in faith, to Him who originated the heavens and the earth, and I am not among those who ascribe partners to Him. My prayer and my rites, my living and my dying are for Allah, Lord of the worlds, who has no partner. So I am commanded, and I am one of those who submit. O Allah, You are the King; there is no god but You. You are my Lord, and I Your servant. I have done myself wrong and I confess my sin, so forgive every sin of mine, for no one forgives sins but You. Lead me to the best character, for no one leads to the best of it but You; and turn bad character away from me, for no one turns it away but You. I am at Your call, glad to obey You. All good is in Your hands, and evil is not ascribed to You. I exist through You and return to You. You are blessed and exalted. I ask Your forgiveness and repent to You.',
              ru: 'Я обращаю своё лицо, храня единобожие, к Создателю небес и земли, и я не из многобожников. Мой намаз и мои обряды, моя жизнь и моя смерть — ради Аллаха, Господа миров, не имеющего сотоварища. Так мне велено, и я — один из покорившихся. О Аллах, Ты — Владыка, нет божества, кроме Тебя. Ты — мой Господь, я — Твой раб. Я был несправедлив к себе и сознаюсь в своём грехе, так прости мне все грехи, ведь грехи прощаешь только Ты. Веди меня к лучшему нраву, ведь к нему ведёшь только Ты, и отврати от меня дурной нрав, ведь отвращаешь его только Ты. Я откликаюсь на Твой зов и рад служить Тебе. Всё добро — в Твоих руках, а зло к Тебе не относится. Я существую благодаря Тебе и к Тебе вернусь. Благословен Ты и возвышен. Прошу Твоего прощения и каюсь перед Тобой.',
              tr: 'Hanîf olarak yüzümü gökleri ve yeri yoktan var edene çevirdim; ben ortak koşanlardan değilim. Namazım ve ibadetlerim, yaşamam ve ölmem, âlemlerin Rabbi Allah’a aittir. O’nun ortağı yoktur. Bana böyle emredildi; ben teslim olanlardanım. Allah’ım! Hükümdar sensin, senden başka ilâh yoktur. Rabbim sensin, ben de kulunum. Kendime haksızlık ettim, günahımı kabul ediyorum. Günahlarımın hepsini bağışla; onları senden başkası bağışlayamaz. Beni en güzel ahlâka ulaştır; ona senden başkası ulaştıramaz. Kötü ahlâkı benden gider; onu senden başkası gideremez. Buyur, emrine seve seve geldim. Bütün hayır senin ellerindedir, şer ise sana nispet edilmez. Varlığım seninledir, dönüşüm sanadır. Sen mübareksin, yücesin. Bağışlamanı diler, sana tövbe ederim.',
              ur: 'میں نے یکسو ہو کر اپنا رخ اس ذات کی طرف کیا جس نے آسمانوں اور زمین کو پیدا کیا، اور میں مشرکوں میں سے نہیں۔ بے شک میری نماز، میری قربانی، میرا جینا اور میرا مرنا اللہ رب العالمین کے لیے ہے، جس کا کوئی شریک نہیں۔ مجھے اسی کا حکم ملا ہے اور میں فرماں برداروں میں سے ہوں۔ اے اللہ! تو بادشاہ ہے، تیرے سوا کوئی معبود نہیں۔ تو میرا رب ہے اور میں تیرا بندہ۔ میں نے اپنی جان پر ظلم کیا اور اپنے گناہ کا اعتراف کیا، سو میرے سب گناہ بخش دے، تیرے سوا کوئی گناہ نہیں بخشتا۔ مجھے بہترین اخلاق کی راہ دکھا، تیرے سوا کوئی ان کی راہ نہیں دکھاتا، اور برے اخلاق مجھ سے دور کر دے، تیرے سوا کوئی انہیں دور نہیں کرتا۔ میں حاضر ہوں اور تیری اطاعت میری سعادت ہے۔ ساری بھلائی تیرے ہاتھوں میں ہے اور برائی تیری طرف منسوب نہیں۔ میں تیرے ہی سہارے ہوں اور تیری ہی طرف لوٹنا ہے۔ تو بابرکت اور بلند ہے۔ میں تجھ سے بخشش مانگتا ہوں اور تیرے حضور توبہ کرتا ہوں۔',
            },
          },
        ],
      },
      {
        number: 30,
        citations: ['muslim 770'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(16, 3)],
            meaning: {
              en: 'O Allah, Lord of Jibril, Mika’il and Israfil, Originator of the heavens and the earth, Knower of the hidden and the visible: You judge between Your servants in all they differed over. By Your leave, guide me to the truth where it is disputed; You guide whoever You will to a straight path.',
              ru: 'О Аллах, Господь Джибриля, Микаиля и Исрафиля, Создатель небес и земли, Ведающий скрытое и видимое! Ты судишь между Своими рабами в их разногласиях. Направь меня по Своей воле к истине там, где о ней спорят, ведь Ты направляешь на прямой путь, кого хочешь.',
              tr: 'Allah’ım! Ey Cebrâil’in, Mîkâil’in ve İsrâfil’in Rabbi, gökleri ve yeri yoktan var eden, görüneni de görünmeyeni de bilen! Ayrılığa düştükleri konularda kulların arasında hükmü sen verirsin. Hakkında ayrılığa düşülen gerçeğe izninle beni ulaştır. Sen dilediğini dosdoğru yola ulaştırırsın.',
              ur: 'اے اللہ! جبرائیل، میکائیل اور اسرافیل کے رب، آسمانوں اور زمین کے پیدا کرنے والے، چھپے اور ظاہر کے جاننے والے! تو ہی اپنے بندوں کے اختلافات کا فیصلہ کرے گا۔ حق کی جن باتوں میں اختلاف کیا گیا ہے ان میں اپنے حکم سے میری رہنمائی فرما۔ بے شک تو جسے چاہے سیدھی راہ دکھاتا ہے۔',
            },
            virtue: {
              ar: 'كان النبي ﷺ يفتتح به صلاة الليل.',
              en: 'The Prophet ﷺ opened his night prayer with this.',
              ru: 'Этими словами Пророк ﷺ начинал ночной намаз.',
              tr: 'Peygamber ﷺ gece namazına bu duayla başlardı.',
              ur: 'نبی ﷺ رات کی نماز اس دعا سے شروع کرتے تھے۔',
            },
          },
        ],
      },
      {
        number: 31,
        citations: ['abuDawud 764', 'ibnMajah 807', 'ahmad 16739'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(16, 4, [1, 3])],
            count: 3,
            meaning: {
              en: 'Allah is the Greatest, great beyond measure.',
              ru: 'Аллах превелик, безмерно велик.',
              tr: 'Allah büyükler büyüğüdür.',
              ur: 'اللہ سب سے بڑا ہے، بہت بڑا۔',
            },
          },
          {
            title: [1, 3],
            text: [quoteRow(16, 4, [10, 12])],
            count: 3,
            meaning: {
              en: 'Abundant praise belongs to Allah.',
              ru: 'Многая хвала Аллаху.',
              tr: 'Allah’a çokça hamdolsun.',
              ur: 'اور اللہ کے لیے بہت زیادہ تعریف ہے۔',
            },
          },
          {
            title: [1, 4],
            text: [quoteRow(16, 4, [19, 22])],
            count: 3,
            meaning: {
              en: 'Glory be to Allah, morning and evening.',
              ru: 'Пречист Аллах утром и вечером.',
              tr: 'Allah’ı sabah akşam tesbih ederim.',
              ur: 'اور میں صبح و شام اللہ کی پاکی بیان کرتا ہوں۔',
            },
          },
          {
            title: [1, 4],
            text: [quoteRow(16, 4, [24, 31])],
            meaning: {
              en: 'I seek refuge in Allah from Satan: from the pride he puffs up, the verse he inspires and the madness he provokes.',
              ru: 'Ищу у Аллаха защиты от шайтана: от внушаемой им гордыни, от его нашёптанных стихов и от насылаемого им безумия.',
              tr: 'Şeytandan; onun üflediği kibirden, fısıldadığı şiirden ve verdiği cinnetten Allah’a sığınırım.',
              ur: 'میں شیطان سے اللہ کی پناہ مانگتا ہوں: اس کے پھونکے ہوئے تکبر سے، اس کے سجھائے ہوئے شعر سے اور اس کے ڈالے ہوئے جنون سے۔',
            },
          },
        ],
      },
      {
        number: 32,
        citations: ['bukhari 1120', 'muslim 769'],
        parts: [
          {
            title: {
              ar: 'دعاء التهجد',
              en: 'Opening the tahajjud prayer',
              ru: 'В начале тахаджуда',
              tr: 'Teheccüd duası',
              ur: 'تہجد کی دعا',
            },
            text: [quoteRow(16, 5)],
            meaning: {
              en: 'O Allah, Yours is the praise: You are the Light of the heavens, the earth and all who are in them. Yours is the praise: You sustain the heavens, the earth and all who are in them. Yours is the praise: You are Lord of the heavens, the earth and all who are in them. Yours is the praise: You hold dominion over the heavens, the earth and all who are in them. Yours is the praise: You are King of the heavens and the earth. Yours is the praise: You are the Truth, Your promise is the truth, Your word is the truth and the meeting with You is the truth. Paradise is real, the Fire is real, the prophets are true, Muhammad ﷺ is true and the Hour is real. O Allah, to You I submit, on You I rely, in You I believe, to You I turn back, with Your help I argue, and to You I refer judgement. So forgive what I have done, earlier and later, in secret and in the open, and what You know better than I. You bring forward and You put back; there is no god but You. You are my God; there is no god but You. There is no might or strength except through Allah.',
              ru: 'О Аллах, Тебе хвала: Ты — Свет небес, земли и всех, кто в них. Тебе хвала: Ты держишь небеса, землю и всех, кто в них. Тебе хвала: Ты — Господь небес, земли и всех, кто в них. Тебе хвала: Твоя власть над небесами, землёй и всеми, кто в них. Тебе хвала: Ты — Владыка небес и земли. Тебе хвала: Ты — Истина, истинно Твоё обещание, истинно Твоё слово, истинна встреча с Тобой, истинен Рай, истинен Огонь, истинны пророки, истинен Мухаммад ﷺ, истинен Час. О Аллах, Тебе я покорился, на Тебя положился, в Тебя уверовал, к Тебе обратился, с Твоей помощью вёл спор и на Твой суд вынес дело. Прости же мне совершённое раньше и позже, тайно и открыто, и то, что Ты знаешь лучше меня. Ты выдвигаешь вперёд, и Ты отодвигаешь назад; нет божества, кроме Тебя. Ты — мой Бог; нет божества, кроме Тебя. Сила и мощь — только от Аллаха.',
              tr: 'Allah’ım! Hamd sana aittir: göklerin, yerin ve oralarda bulunanların nuru sensin. Hamd sana aittir: gökleri, yeri ve oralarda bulunanları ayakta tutan sensin. Hamd sana aittir: göklerin, yerin ve oralarda bulunanların Rabbi sensin. Hamd sana aittir: göklerin, yerin ve oralarda bulunanların hükümranlığı senindir. Hamd sana aittir: göklerin ve yerin hükümdarı sensin. Hamd sana aittir: sen Hak’sın; vaadin hak, sözün hak, sana kavuşmak hak, cennet hak, cehennem hak, peygamberler hak, Muhammed ﷺ hak, kıyamet haktır. Allah’ım! Sana boyun eğdim, sana dayandım, sana inandım, sana yöneldim, senin yardımınla mücadele ettim, senin hükmüne başvurdum. Önce ve sonra, gizli ve açık yaptıklarımı, benden iyi bildiğin kusurlarımı bağışla. Öne alan da geri bırakan da sensin; senden başka ilâh yoktur. İlâhım sensin; senden başka ilâh yoktur. Güç de kuvvet de ancak Allah iledir.',
              ur: 'اے اللہ! تیرے ہی لیے تعریف ہے، تو آسمانوں، زمین اور ان میں بسنے والوں کا نور ہے۔ تیرے ہی لیے تعریف ہے، تو آسمانوں، زمین اور ان میں بسنے والوں کو قائم رکھنے والا ہے۔ تیرے ہی لیے تعریف ہے، تو آسمانوں، زمین اور ان میں بسنے والوں کا رب ہے۔ تیرے ہی لیے تعریف ہے، آسمانوں، زمین اور ان میں بسنے والوں کی بادشاہی تیری ہے۔ تیرے ہی لیے تعریف ہے، تو آسمانوں اور زمین کا بادشاہ ہے۔ تیرے ہی لیے تعریف ہے، تو حق ہے، تیرا وعدہ حق ہے، تیری بات حق ہے، تیری ملاقات حق ہے، جنت حق ہے، جہنم حق ہے، انبیا حق ہیں، محمد ﷺ حق ہیں اور قیامت حق ہے۔ اے اللہ! میں تیرا فرماں بردار ہوا، تجھ پر بھروسا کیا، تجھ پر ایمان لایا، تیری طرف رجوع کیا، تیری مدد سے مقابلہ کیا اور تیرے پاس فیصلہ لایا۔ سو میرے اگلے پچھلے، چھپے اور کھلے گناہ بخش دے، اور وہ بھی جنہیں تو مجھ سے زیادہ جانتا ہے۔ تو ہی آگے کرنے والا اور تو ہی پیچھے کرنے والا ہے، تیرے سوا کوئی معبود نہیں۔ تو میرا معبود ہے، تیرے سوا کوئی معبود نہیں۔ اور اللہ کی مدد کے بغیر نہ کوئی طاقت ہے نہ قوت۔',
            },
          },
        ],
      },
    ],
  },
];
