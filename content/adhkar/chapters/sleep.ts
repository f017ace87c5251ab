import type { Annotation, ChapterDefinition } from '../definitions';
import { quoteAyat, quoteRow } from '../passages';
import {
  AL_FALAQ,
  AL_IKHLAS,
  AN_NAS,
  AYAT_AL_KURSI,
  TAHMID,
  TAKBIR,
  TASBIH,
  TAUGHT_TO_ABU_BAKR,
} from './recurring';

const SURAHS_AT_BEDTIME_INSTRUCTION: Annotation = {
  ar: 'يجمع كفيه ثم ينفث فيهما فيقرأ فيهما السور الثلاث، ثم يمسح بهما ما استطاع من جسده، يبدأ بهما على رأسه ووجهه وما أقبل من جسده. يفعل ذلك ثلاث مرات.',
  en: 'Cup your hands, blow lightly into them and recite the three surahs. Then pass them over as much of your body as you can, starting with your head, face and front. Do this three times.',
  ru: 'Сложите ладони, слегка подуйте в них и прочитайте три суры. Затем проведите ими по телу, докуда достанете, начав с головы, лица и передней стороны. Повторите трижды.',
  tr: 'Avuçlarınızı birleştirip içine üfleyin ve üç sûreyi okuyun. Sonra baş, yüz ve ön taraftan başlayarak ellerinizi vücudunuzun ulaşabildiğiniz yerlerine sürün. Bunu üç defa yapın.',
  ur: 'دونوں ہتھیلیاں ملا کر ان میں پھونکیں اور تینوں سورتیں پڑھیں، پھر سر، چہرے اور سامنے کے حصے سے شروع کر کے جہاں تک ہو سکے جسم پر ہاتھ پھیریں۔ ایسا تین بار کریں۔',
};

const DONE_EVERY_NIGHT: Annotation = {
  ar: 'كان النبي ﷺ يفعل ذلك كل ليلة إذا أوى إلى فراشه.',
  en: 'The Prophet ﷺ did this every night when he went to bed.',
  ru: 'Пророк ﷺ делал это каждую ночь, ложась в постель.',
  tr: 'Peygamber ﷺ her gece yatağına girdiğinde böyle yapardı.',
  ur: 'نبی ﷺ ہر رات بستر پر جاتے وقت ایسا کرتے تھے۔',
};

const SAID_AT_BEDTIME: Annotation = {
  ar: 'كان النبي ﷺ يقوله إذا أوى إلى فراشه.',
  en: 'The Prophet ﷺ said this when he went to bed.',
  ru: 'Пророк ﷺ произносил это, ложась в постель.',
  tr: 'Peygamber ﷺ yatağına girdiğinde bunu söylerdi.',
  ur: 'نبی ﷺ بستر پر جاتے وقت یہ پڑھتے تھے۔',
};

const TAUGHT_FOR_BEDTIME: Annotation = {
  ar: 'علّم النبي ﷺ أصحابه أن يقولوه إذا أخذوا مضاجعهم.',
  en: 'The Prophet ﷺ taught his Companions to say this on lying down to sleep.',
  ru: 'Пророк ﷺ учил сподвижников произносить это перед сном.',
  tr: 'Peygamber ﷺ ashabına yatarken bunu söylemeyi öğretti.',
  ur: 'نبی ﷺ نے صحابہ کو سوتے وقت یہ پڑھنا سکھایا۔',
};

const BEDTIME_TASBIH_VIRTUE: Annotation = {
  ar: 'أخبر النبي ﷺ عليًا وفاطمة أن هذا الذكر عند النوم خير لهما من خادم.',
  en: 'The Prophet ﷺ told Ali and Fatimah that this remembrance at bedtime was better for them than a servant.',
  ru: 'Пророк ﷺ сказал Али и Фатиме, что это поминание перед сном лучше для них, чем слуга.',
  tr: 'Peygamber ﷺ, Hz. Ali ile Hz. Fâtıma’ya yatarken yapılan bu zikrin onlar için hizmetçiden daha hayırlı olduğunu söyledi.',
  ur: 'نبی ﷺ نے علی اور فاطمہ رضی اللہ عنہما سے فرمایا کہ سوتے وقت یہ ذکر ان کے لیے خادم سے بہتر ہے۔',
};

const TWO_SURAHS_VIRTUE: Annotation = {
  ar: 'كان النبي ﷺ لا ينام حتى يقرأ «الم تنزيل» السجدة، و«تبارك الذي بيده الملك».',
  en: 'The Prophet ﷺ would not sleep until he had recited Surah as-Sajdah and Surah al-Mulk.',
  ru: 'Пророк ﷺ не засыпал, не прочитав суры «Ас-Саджда» и «Аль-Мульк».',
  tr: 'Peygamber ﷺ Secde ve Mülk sûrelerini okumadan uyumazdı.',
  ur: 'نبی ﷺ سورۃ السجدہ اور سورۃ الملک پڑھے بغیر نہیں سوتے تھے۔',
};

export const SLEEP_CHAPTERS: ChapterDefinition[] = [
  {
    number: 28,
    groupId: 'sleep',
    title: {
      ar: 'أذكار النوم',
      en: 'Before sleep',
      ru: 'Перед сном',
      tr: 'Uyumadan önce',
      ur: 'سونے کے اذکار',
    },
    keywords: {
      en: 'bed bedtime night sleeping',
      ru: 'сон ночь',
      tr: 'uyku yatarken gece',
      ur: 'نیند رات',
    },
    entries: [
      {
        number: 99,
        citations: ['bukhari 5017'],
        parts: [
          {
            ...AL_IKHLAS,
            count: 3,
            instruction: SURAHS_AT_BEDTIME_INSTRUCTION,
            virtue: DONE_EVERY_NIGHT,
          },
          {
            ...AL_FALAQ,
            count: 3,
            instruction: SURAHS_AT_BEDTIME_INSTRUCTION,
            virtue: DONE_EVERY_NIGHT,
          },
          {
            ...AN_NAS,
            count: 3,
            instruction: SURAHS_AT_BEDTIME_INSTRUCTION,
            virtue: DONE_EVERY_NIGHT,
          },
        ],
      },
      {
        number: 100,
        citations: ['bukhari 2311'],
        parts: [
          {
            ...AYAT_AL_KURSI,
            virtue: {
              ar: 'من قرأها إذا أوى إلى فراشه لم يزل عليه من الله حافظ، ولا يقربه شيطان حتى يصبح.',
              en: 'Whoever recites it on going to bed has a guardian from Allah, and no devil comes near until morning.',
              ru: 'При том, кто прочтёт его перед сном, будет хранитель от Аллаха, и шайтан не приблизится к нему до утра.',
              tr: 'Onu yatarken okuyanın yanında Allah tarafından bir koruyucu bulunur; sabaha kadar şeytan ona yaklaşamaz.',
              ur: 'جو بستر پر جاتے وقت اسے پڑھے، اس پر اللہ کی طرف سے ایک محافظ رہتا ہے اور صبح تک شیطان اس کے قریب نہیں آتا۔',
            },
          },
        ],
      },
      {
        number: 101,
        citations: ['bukhari 4008', 'muslim 807'],
        parts: [
          {
            title: {
              ar: 'خواتيم سورة البقرة',
              en: 'The last two ayat of al-Baqarah',
              ru: 'Последние аяты суры «Аль-Бакара»',
              tr: 'Âmenerresûlü',
              ur: 'سورۃ البقرہ کی آخری دو آیات',
            },
            keywords: {
              en: 'amana rasul rasool',
              ru: 'амана расулю',
              tr: 'amenerrasulü bakara',
            },
            text: [quoteAyat(2, 285, 286)],
            virtue: {
              ar: 'من قرأ هاتين الآيتين في ليلة كفتاه.',
              en: 'These two ayat suffice whoever recites them at night.',
              ru: 'Тому, кто прочтёт эти два аята ночью, их будет достаточно.',
              tr: 'Bu iki âyet, onları geceleyin okuyana yeter.',
              ur: 'جو رات کو یہ دو آیتیں پڑھ لے، وہ اس کے لیے کافی ہو جاتی ہیں۔',
            },
          },
        ],
      },
      {
        number: 102,
        citations: ['bukhari 6320', 'muslim 2714'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(27, 3)],
            meaning: {
              en: 'In Your name, my Lord, I lay down my side, and by You I raise it. If You keep my soul, have mercy on it; and if You send it back, guard it as You guard Your righteous servants.',
              ru: 'С Твоим именем, Господи, я ложусь на бок и с Твоей помощью встаю. Если Ты удержишь мою душу, смилуйся над ней, а если вернёшь, то храни её так, как хранишь Своих праведных рабов.',
              tr: 'Rabbim! Senin adınla yanımı yatağa koydum, senin yardımınla kaldırırım. Canımı alıkoyarsan ona rahmet et; geri gönderirsen sâlih kullarını nasıl koruyorsan onu da öyle koru.',
              ur: 'اے میرے رب! تیرے نام سے میں نے اپنا پہلو رکھا اور تیری ہی مدد سے اسے اٹھاؤں گا۔ اگر تو میری جان روک لے تو اس پر رحم فرما، اور اگر لوٹا دے تو اس کی ویسے حفاظت فرما جیسے اپنے نیک بندوں کی حفاظت فرماتا ہے۔',
            },
            instruction: {
              ar: 'ينفض فراشه بطرف إزاره ثلاث مرات ويسمّي الله، ثم يقوله إذا اضطجع.',
              en: 'Dust off your bed three times with the edge of your garment, say Allah’s name, then say this as you lie down.',
              ru: 'Трижды отряхните постель краем одежды, помяните имя Аллаха и, ложась, произнесите это.',
              tr: 'Yatağınızı elbisenizin ucuyla üç defa silkeleyin, besmele çekin ve yatarken bunu okuyun.',
              ur: 'اپنے کپڑے کے کنارے سے بستر تین بار جھاڑیں، بسم اللہ کہیں، پھر لیٹ کر یہ پڑھیں۔',
            },
            virtue: TAUGHT_FOR_BEDTIME,
          },
        ],
      },
      {
        number: 103,
        citations: ['muslim 2712', 'ahmad 5502'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(27, 4)],
            meaning: {
              en: 'O Allah, You created my soul and You take it back; its death and its life are Yours. If You let it live, guard it, and if You cause it to die, forgive it. O Allah, I ask You for well-being.',
              ru: 'О Аллах, Ты сотворил мою душу, и Ты забираешь её; её смерть и её жизнь принадлежат Тебе. Если оставишь её в живых, храни её, а если пошлёшь ей смерть, прости её. О Аллах, прошу у Тебя благополучия.',
              tr: 'Allah’ım! Canımı sen yarattın, onu alacak olan da sensin. Ölümü de hayatı da senin elindedir. Yaşatırsan onu koru, öldürürsen bağışla. Allah’ım! Senden afiyet isterim.',
              ur: 'اے اللہ! تو نے میری جان پیدا کی اور تو ہی اسے قبض کرے گا، اس کی موت اور زندگی تیرے ہی اختیار میں ہے۔ اگر تو اسے زندہ رکھے تو اس کی حفاظت فرما، اور اگر موت دے تو اسے بخش دے۔ اے اللہ! میں تجھ سے عافیت مانگتا ہوں۔',
            },
            virtue: {
              ar: 'أمر ابن عمر رجلًا أن يقوله إذا أخذ مضجعه، وأخبر أنه سمعه من النبي ﷺ.',
              en: 'Ibn Umar told a man to say this at bedtime, and said that he had heard it from the Prophet ﷺ.',
              ru: 'Ибн Умар велел одному человеку произносить это перед сном и сказал, что слышал это от Пророка ﷺ.',
              tr: 'İbn Ömer bir adama yatarken bunu okumasını söylemiş ve onu Peygamber’den ﷺ işittiğini bildirmiştir.',
              ur: 'ابن عمر رضی اللہ عنہما نے ایک شخص کو سوتے وقت یہ پڑھنے کو کہا اور بتایا کہ انہوں نے اسے نبی ﷺ سے سنا ہے۔',
            },
          },
        ],
      },
      {
        number: 104,
        citations: ['abuDawud 5045', 'tirmidhi 3398'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(27, 5)],
            count: 3,
            meaning: {
              en: 'O Allah, shield me from Your punishment on the Day You raise Your servants.',
              ru: 'О Аллах, убереги меня от Твоего наказания в День, когда Ты воскресишь Своих рабов.',
              tr: 'Allah’ım! Kullarını yeniden dirilteceğin gün azabından beni koru.',
              ur: 'اے اللہ! جس دن تو اپنے بندوں کو اٹھائے گا، مجھے اپنے عذاب سے بچانا۔',
            },
            virtue: {
              ar: 'كان النبي ﷺ إذا أراد أن يرقد وضع يده اليمنى تحت خده ثم قاله.',
              en: 'When he wanted to sleep, the Prophet ﷺ put his right hand under his cheek and said this.',
              ru: 'Собираясь уснуть, Пророк ﷺ клал правую руку под щёку и произносил это.',
              tr: 'Peygamber ﷺ uyuyacağı zaman sağ elini yanağının altına koyar ve bunu söylerdi.',
              ur: 'نبی ﷺ سونے لگتے تو دایاں ہاتھ رخسار کے نیچے رکھ کر یہ پڑھتے تھے۔',
            },
          },
        ],
      },
      {
        number: 105,
        citations: ['bukhari 6324', 'muslim 2711'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(27, 6)],
            meaning: {
              en: 'In Your name, O Allah, I die and I live.',
              ru: 'С Твоим именем, о Аллах, умираю и оживаю.',
              tr: 'Allah’ım! Senin isminle ölür, senin isminle dirilirim.',
              ur: 'اے اللہ! میں تیرے ہی نام سے مرتا اور جیتا ہوں۔',
            },
            virtue: SAID_AT_BEDTIME,
          },
        ],
      },
      {
        number: 106,
        citations: ['bukhari 3705'],
        parts: [
          { ...TASBIH, count: 33, virtue: BEDTIME_TASBIH_VIRTUE },
          { ...TAHMID, count: 33, virtue: BEDTIME_TASBIH_VIRTUE },
          { ...TAKBIR, count: 34, virtue: BEDTIME_TASBIH_VIRTUE },
        ],
      },
      {
        number: 107,
        citations: ['muslim 2713'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(27, 8)],
            meaning: {
              en: 'O Allah, Lord of the seven heavens, Lord of the earth and Lord of the mighty Throne, our Lord and the Lord of everything, who splits the grain and the date stone, who sent down the Torah, the Gospel and the Criterion: I seek refuge in You from the evil of everything that You hold by its forelock. O Allah, You are the First, and nothing is before You. You are the Last, and nothing is after You. You are the Manifest, and nothing is above You. You are the Hidden, and nothing is nearer than You. Settle our debts and free us from poverty.',
              ru: 'О Аллах, Господь семи небес, Господь земли и Господь великого Трона, наш Господь и Господь всего сущего, Раскалывающий зерно и косточку, Ниспославший Тору, Евангелие и Различение! Ищу у Тебя защиты от зла всего, что всецело в Твоей власти. О Аллах, Ты — Первый, и до Тебя нет ничего. Ты — Последний, и после Тебя нет ничего. Ты — Явный, и выше Тебя нет ничего. Ты — Сокровенный, и ближе Тебя нет ничего. Погаси наши долги и избавь нас от нужды.',
              tr: 'Allah’ım! Ey yedi göğün Rabbi, yerin Rabbi, büyük arşın Rabbi; bizim ve her şeyin Rabbi; taneyi ve çekirdeği çatlatan; Tevrat’ı, İncil’i ve Furkan’ı indiren! Perçemi elinde olan her varlığın şerrinden sana sığınırım. Allah’ım! Evvel sensin, senden önce bir şey yok. Âhir sensin, senden sonra bir şey yok. Zâhir sensin, senin üstünde bir şey yok. Bâtın sensin, senden yakın bir şey yok. Borcumuzu ödemeyi nasip et, bizi yoksulluktan kurtar.',
              ur: 'اے اللہ! ساتوں آسمانوں کے رب، زمین کے رب اور عرشِ عظیم کے رب، ہمارے اور ہر چیز کے رب، دانے اور گٹھلی کو پھاڑنے والے، تورات، انجیل اور فرقان نازل کرنے والے! میں ہر اس چیز کے شر سے تیری پناہ مانگتا ہوں جس کی پیشانی تیرے قبضے میں ہے۔ اے اللہ! تو اول ہے، تجھ سے پہلے کچھ نہیں۔ تو آخر ہے، تیرے بعد کچھ نہیں۔ تو ظاہر ہے، تجھ سے اوپر کچھ نہیں۔ تو باطن ہے، تجھ سے قریب تر کچھ نہیں۔ ہمارا قرض ادا کر دے اور ہمیں محتاجی سے بے نیاز کر دے۔',
            },
            virtue: TAUGHT_FOR_BEDTIME,
          },
        ],
      },
      {
        number: 108,
        citations: ['muslim 2715'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(27, 9)],
            meaning: {
              en: 'All praise belongs to Allah, who has given us food and drink, met our needs and sheltered us. How many have no one to meet their needs or shelter them!',
              ru: 'Хвала Аллаху, Который дал нам пищу и питьё, обеспечил нас и дал нам кров. А сколько тех, кого некому обеспечить и некому приютить!',
              tr: 'Bize yiyecek ve içecek veren, ihtiyaçlarımızı karşılayan, bizi barındıran Allah’a hamdolsun. İhtiyacını karşılayanı da barındıranı da olmayan niceleri var!',
              ur: 'سب تعریف اللہ کے لیے ہے جس نے ہمیں کھلایا، پلایا، ہماری ضرورتیں پوری کیں اور ہمیں ٹھکانا دیا۔ کتنے ہی ایسے ہیں جن کا نہ کوئی کفایت کرنے والا ہے نہ ٹھکانا دینے والا۔',
            },
            virtue: SAID_AT_BEDTIME,
          },
        ],
      },
      {
        number: 109,
        citations: ['abuDawud 5067'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(27, 10)],
            meaning: {
              en: 'O Allah, Knower of the hidden and the visible, Originator of the heavens and the earth, Lord and Owner of everything: I testify that there is no god but You. I seek refuge in You from the evil of my own self, from the evil of Satan and his call to shirk, and from doing evil to my own hurt or drawing it onto any Muslim.',
              ru: 'О Аллах, Ведающий скрытое и видимое, Создатель небес и земли, Господь всего сущего и его Властелин! Свидетельствую: нет божества, кроме Тебя. Ищу у Тебя защиты от зла моей души, от зла шайтана и его призыва к многобожию и от того, чтобы совершить дурное себе во вред или причинить его другому мусульманину.',
              tr: 'Allah’ım! Ey görüneni de görünmeyeni de bilen, gökleri ve yeri yoktan var eden, her şeyin Rabbi ve mâliki! Şahitlik ederim ki senden başka ilâh yoktur. Nefsimin şerrinden, şeytanın şerrinden ve şirke çağırmasından, kendime kötülük etmekten yahut bir Müslümanı kötülüğe uğratmaktan sana sığınırım.',
              ur: 'اے اللہ! چھپے اور ظاہر کے جاننے والے، آسمانوں اور زمین کے پیدا کرنے والے، ہر چیز کے رب اور مالک! میں گواہی دیتا ہوں کہ تیرے سوا کوئی معبود نہیں۔ میں تیری پناہ مانگتا ہوں اپنے نفس کے شر سے، شیطان کے شر اور اس کے شرک سے، اور اس سے کہ اپنے حق میں کوئی برائی کروں یا اسے کسی مسلمان تک پہنچاؤں۔',
            },
            virtue: TAUGHT_TO_ABU_BAKR,
          },
        ],
      },
      {
        number: 110,
        citations: ['tirmidhi 3404', 'nasaiAmal 707'],
        parts: [
          {
            title: {
              ar: 'سورة السجدة',
              en: 'Surah as-Sajdah',
              ru: 'Сура «Ас-Саджда»',
              tr: 'Secde sûresi',
              ur: 'سورۃ السجدہ',
            },
            text: [quoteAyat(32, 1, 30)],
            virtue: TWO_SURAHS_VIRTUE,
          },
          {
            title: {
              ar: 'سورة الملك',
              en: 'Surah al-Mulk',
              ru: 'Сура «Аль-Мульк»',
              tr: 'Mülk sûresi',
              ur: 'سورۃ الملک',
            },
            text: [quoteAyat(67, 1, 30)],
            virtue: TWO_SURAHS_VIRTUE,
          },
        ],
      },
      {
        number: 111,
        citations: ['bukhari 6313', 'muslim 2710'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(27, 12)],
            meaning: {
              en: 'O Allah, I surrender myself to You, hand my affairs over to You, turn my face towards You and lean my back on You, in hope and in awe of You. There is no shelter or escape from You but with You. I believe in Your Book, which You sent down, and in Your Prophet, whom You sent.',
              ru: 'О Аллах, я покорился Тебе, вверил Тебе своё дело, обратил к Тебе своё лицо и нашёл в Тебе опору, с надеждой на Тебя и страхом перед Тобой. Негде укрыться и спастись от Тебя, кроме как у Тебя. Я верую в ниспосланное Тобой Писание и в посланного Тобой Пророка.',
              tr: 'Allah’ım! Seni umarak ve senden korkarak kendimi sana teslim ettim, işimi sana bıraktım, yüzümü sana yönelttim, sırtımı sana yasladım. Senden kaçıp sığınacak, kurtulacak yer yine ancak sensin. İndirdiğin kitabına ve gönderdiğin peygamberine inandım.',
              ur: 'اے اللہ! میں نے اپنی جان تیرے سپرد کی، اپنا معاملہ تیرے حوالے کیا، اپنا رخ تیری طرف کیا اور تیرا سہارا لیا، تیری رغبت اور تیرے خوف سے۔ تجھ سے بچ کر پناہ اور نجات کی جگہ تیرے سوا کہیں نہیں۔ میں تیری نازل کی ہوئی کتاب اور تیرے بھیجے ہوئے نبی پر ایمان لایا۔',
            },
            instruction: {
              ar: 'يتوضأ وضوءه للصلاة، ثم يضطجع على شقه الأيمن ويقوله.',
              en: 'Make wudu as for prayer, lie on your right side, then say this.',
              ru: 'Совершите омовение, как для намаза, лягте на правый бок и произнесите это.',
              tr: 'Namaz abdesti gibi abdest alın, sağ yanınıza yatın ve bunu okuyun.',
              ur: 'نماز جیسا وضو کریں، پھر دائیں کروٹ لیٹ کر یہ پڑھیں۔',
            },
            virtue: {
              ar: 'من قاله ثم مات من ليلته مات على الفطرة.',
              en: 'Whoever says it and dies that night dies on the fitrah, the natural faith.',
              ru: 'Кто произнесёт это и умрёт в ту ночь, умрёт в фитре — изначальной вере.',
              tr: 'Bunu söyleyip o gece ölen, fıtrat üzere ölmüş olur.',
              ur: 'جو یہ پڑھ کر اسی رات فوت ہو جائے، اس کی موت فطرت پر ہوگی۔',
            },
          },
        ],
      },
    ],
  },
];
