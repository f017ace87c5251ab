import type { Annotation, ChapterDefinition } from '../definitions';
import { quoteRow } from '../passages';

const GREATEST_NAME_VIRTUE: Annotation = {
  ar: 'أخبر النبي ﷺ عن رجل دعا بهذا أنه دعا الله باسمه الأعظم، الذي إذا دُعي به أجاب، وإذا سُئل به أعطى.',
  en: 'The Prophet ﷺ said that a man who prayed this way had called on Allah by His greatest name, by which He answers when called and gives when asked.',
  ru: 'Пророк ﷺ сказал о молившемся так, что тот воззвал к Аллаху Его величайшим именем, на которое Он отвечает и по которому дарует просимое.',
  tr: 'Peygamber ﷺ böyle dua eden birinin, Allah’a ism-i a‘zamıyla dua ettiğini; Allah’ın bu isimle edilen duayı kabul edip isteneni verdiğini bildirdi.',
  ur: 'نبی ﷺ نے یوں دعا کرنے والے کے بارے میں فرمایا کہ اس نے اللہ کو اسمِ اعظم سے پکارا، جس سے پکارا جائے تو وہ قبول کرتا ہے اور مانگا جائے تو دیتا ہے۔',
};

export const TASHAHHUD_CHAPTERS: ChapterDefinition[] = [
  {
    number: 22,
    groupId: 'prayer',
    title: {
      ar: 'التشهد',
      en: 'The tashahhud',
      ru: 'Ташаххуд',
      tr: 'Teşehhüd',
      ur: 'تشہد',
    },
    keywords: {
      en: 'attahiyat',
      ru: 'аттахият',
      tr: 'ettehiyyatü tahiyyat',
      ur: 'التحیات',
    },
    entries: [
      {
        number: 52,
        citations: ['bukhari 831', 'muslim 402'],
        parts: [
          {
            text: [quoteRow(22, 0)],
            meaning: {
              en: 'All greetings, prayers and good things belong to Allah. Peace be on you, O Prophet, with Allah’s mercy and His blessings. Peace be on us and on Allah’s righteous servants. I testify that there is no god but Allah, and I testify that Muhammad is His servant and His Messenger.',
              ru: 'Аллаху принадлежат приветствия, молитвы и всё благое. Мир тебе, Пророк, а также милость Аллаха и Его благодать. Мир нам и всем праведным Его рабам. Свидетельствую, что нет божества, кроме Аллаха, и свидетельствую, что Мухаммад — раб Его и Посланник.',
              tr: 'Bütün selâmlar, dualar ve güzellikler Allah’a aittir. Ey Peygamber! Selâm sana, Allah’ın rahmeti ve bereketleri de sana olsun. Bize ve Allah’ın sâlih kullarına da selâm olsun. Şahitlik ederim ki Allah’tan başka ilâh yoktur. Yine şahitlik ederim ki Muhammed O’nun kulu ve resulüdür.',
              ur: 'تمام قولی، بدنی اور مالی عبادتیں اللہ کے لیے ہیں۔ اے نبی! آپ پر سلام ہو اور اللہ کی رحمت اور اس کی برکتیں۔ سلام ہو ہم پر اور اللہ کے نیک بندوں پر۔ میں گواہی دیتا ہوں کہ اللہ کے سوا کوئی معبود نہیں، اور میں گواہی دیتا ہوں کہ محمد ﷺ اس کے بندے اور رسول ہیں۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 23,
    groupId: 'prayer',
    title: {
      ar: 'الصلاة على النبي ﷺ بعد التشهد',
      en: 'Blessings on the Prophet ﷺ after the tashahhud',
      ru: 'Салават после ташаххуда',
      tr: 'Teşehhüdden sonra salavat',
      ur: 'تشہد کے بعد درود',
    },
    keywords: {
      en: 'salawat durood',
      tr: 'salli barik',
    },
    entries: [
      {
        number: 53,
        citations: ['bukhari 3370', 'muslim 406'],
        parts: [
          {
            title: {
              ar: 'الصلاة الإبراهيمية',
              en: 'Salat Ibrahimiyyah',
              ru: 'Салават Ибрахимия',
              tr: 'Salli ve Bârik duaları',
              ur: 'درودِ ابراہیمی',
            },
            text: [quoteRow(23, 0)],
            meaning: {
              en: 'O Allah, bestow Your grace on Muhammad and Muhammad’s family, as You bestowed it on Ibrahim and Ibrahim’s family; You are Praiseworthy and Glorious. O Allah, bless Muhammad and Muhammad’s family, as You blessed Ibrahim and Ibrahim’s family; You are Praiseworthy and Glorious.',
              ru: 'О Аллах, благослови Мухаммада и род Мухаммада, как Ты благословил Ибрахима и род Ибрахима, ведь Ты — Достохвальный, Преславный. О Аллах, ниспошли благодать Мухаммаду и роду Мухаммада, как Ты ниспослал её Ибрахиму и роду Ибрахима, ведь Ты — Достохвальный, Преславный.',
              tr: 'Allah’ım! İbrâhim’e ve İbrâhim’in âline nasıl rahmet ettiysen Muhammed’e ve Muhammed’in âline de rahmet et. Sen övgüye lâyıksın, şanın yücedir. Allah’ım! İbrâhim’e ve İbrâhim’in âline nasıl bereket verdiysen Muhammed’e ve Muhammed’in âline de bereket ver. Sen övgüye lâyıksın, şanın yücedir.',
              ur: 'اے اللہ! محمد ﷺ اور آلِ محمد پر رحمت بھیج، جیسے تو نے ابراہیم اور آلِ ابراہیم پر رحمت بھیجی، بے شک تو قابلِ تعریف اور بزرگی والا ہے۔ اے اللہ! محمد ﷺ اور آلِ محمد پر برکت نازل فرما، جیسے تو نے ابراہیم اور آلِ ابراہیم پر برکت نازل فرمائی، بے شک تو قابلِ تعریف اور بزرگی والا ہے۔',
            },
          },
        ],
      },
      {
        number: 54,
        citations: ['bukhari 3369', 'muslim 407'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(23, 1)],
            meaning: {
              en: 'O Allah, bestow Your grace on Muhammad, his wives and his descendants, as You bestowed it on Ibrahim’s family; and bless Muhammad, his wives and his descendants, as You blessed Ibrahim’s family. You are Praiseworthy and Glorious.',
              ru: 'О Аллах, благослови Мухаммада, его жён и потомков, как Ты благословил род Ибрахима, и ниспошли благодать Мухаммаду, его жёнам и потомкам, как Ты ниспослал её роду Ибрахима, ведь Ты — Достохвальный, Преславный.',
              tr: 'Allah’ım! İbrâhim’in âline nasıl rahmet ettiysen Muhammed’e, eşlerine ve soyuna da rahmet et. İbrâhim’in âline nasıl bereket verdiysen Muhammed’e, eşlerine ve soyuna da bereket ver. Sen övgüye lâyıksın, şanın yücedir.',
              ur: 'اے اللہ! محمد ﷺ، ان کی ازواج اور ان کی اولاد پر رحمت بھیج، جیسے تو نے آلِ ابراہیم پر رحمت بھیجی، اور محمد ﷺ، ان کی ازواج اور ان کی اولاد پر برکت نازل فرما، جیسے تو نے آلِ ابراہیم پر برکت نازل فرمائی۔ بے شک تو قابلِ تعریف اور بزرگی والا ہے۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 24,
    groupId: 'prayer',
    title: {
      ar: 'الدعاء بعد التشهد الأخير قبل السلام',
      en: 'After the last tashahhud, before the salam',
      ru: 'После последнего ташаххуда, перед таслимом',
      tr: 'Son teşehhüdden sonra, selâmdan önce',
      ur: 'آخری تشہد کے بعد، سلام سے پہلے',
    },
    entries: [
      {
        number: 55,
        citations: ['bukhari 1377', 'muslim 588'],
        parts: [
          {
            title: {
              ar: 'الاستعاذة من أربع',
              en: 'Refuge from four things',
              ru: 'Защита от четырёх бед',
              tr: 'Dört şeyden sığınma',
              ur: 'چار چیزوں سے پناہ',
            },
            text: [quoteRow(24, 0)],
            meaning: {
              en: 'O Allah, I seek refuge in You from the torment of the grave, from the torment of Hell, from the trial of life and death, and from the evil trial of the False Messiah.',
              ru: 'О Аллах, ищу у Тебя защиты от наказания в могиле, от наказания в Аду, от испытаний жизни и смерти и от злой смуты лжемессии Даджжаля.',
              tr: 'Allah’ım! Kabrin azabından, cehennemin azabından, hayatın ve ölümün imtihanından, Mesîh Deccâl’in fitnesinin kötülüğünden sana sığınırım.',
              ur: 'اے اللہ! میں تیری پناہ مانگتا ہوں قبر کے عذاب سے، جہنم کے عذاب سے، زندگی اور موت کے فتنے سے اور مسیح دجال کے فتنے کے شر سے۔',
            },
          },
        ],
      },
      {
        number: 56,
        citations: ['bukhari 832', 'muslim 1/412'],
        parts: [
          {
            title: {
              ar: 'الاستعاذة من المأثم والمغرم',
              en: 'Refuge from sin and debt',
              ru: 'Защита от греха и долгов',
              tr: 'Günah ve borçtan sığınma',
              ur: 'گناہ اور قرض سے پناہ',
            },
            text: [quoteRow(24, 1)],
            meaning: {
              en: 'O Allah, I seek refuge in You from the torment of the grave, I seek refuge in You from the trial of the False Messiah, and I seek refuge in You from the trial of life and death. O Allah, I seek refuge in You from sinning and from falling into debt.',
              ru: 'О Аллах, ищу у Тебя защиты от наказания в могиле, ищу у Тебя защиты от смуты лжемессии Даджжаля и ищу у Тебя защиты от испытаний жизни и смерти. О Аллах, ищу у Тебя защиты от греха и бремени долгов.',
              tr: 'Allah’ım! Kabrin azabından sana sığınırım, Mesîh Deccâl’in fitnesinden sana sığınırım, hayatın ve ölümün imtihanından sana sığınırım. Allah’ım! Günaha girmekten ve borca batmaktan sana sığınırım.',
              ur: 'اے اللہ! میں قبر کے عذاب سے تیری پناہ مانگتا ہوں، مسیح دجال کے فتنے سے تیری پناہ مانگتا ہوں، اور زندگی اور موت کے فتنے سے تیری پناہ مانگتا ہوں۔ اے اللہ! میں گناہ اور قرض سے تیری پناہ مانگتا ہوں۔',
            },
          },
        ],
      },
      {
        number: 57,
        citations: ['bukhari 834', 'muslim 2705'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(24, 2)],
            meaning: {
              en: 'O Allah, I have done myself much wrong, and no one forgives sins but You. So grant me forgiveness from You and show me mercy; You are the Forgiving, the Merciful.',
              ru: 'О Аллах, я много раз был несправедлив к себе, а грехи прощаешь только Ты. Даруй же мне Своё прощение и смилуйся надо мной, ведь Ты — Прощающий, Милующий.',
              tr: 'Allah’ım! Kendime çok haksızlık ettim; günahları ise senden başkası bağışlayamaz. Katından bir mağfiretle beni affet, bana merhamet et. Çok bağışlayan, çok merhamet eden sensin.',
              ur: 'اے اللہ! میں نے اپنی جان پر بہت ظلم کیا، اور تیرے سوا کوئی گناہ نہیں بخشتا۔ سو اپنی خاص مغفرت سے مجھے بخش دے اور مجھ پر رحم فرما۔ بے شک تو ہی بخشنے والا، مہربان ہے۔',
            },
          },
        ],
      },
      {
        number: 58,
        citations: ['muslim 771'],
        parts: [
          {
            title: [1, 5],
            text: [quoteRow(24, 3)],
            meaning: {
              en: 'O Allah, forgive what I have done, earlier and later, in secret and in the open, wherever I went too far, and what You know better than I. You bring forward and You put back; there is no god but You.',
              ru: 'О Аллах, прости мне совершённое раньше и позже, тайно и открыто, то, в чём я вышел за меру, и то, что Ты знаешь лучше меня. Ты выдвигаешь вперёд, и Ты отодвигаешь назад; нет божества, кроме Тебя.',
              tr: 'Allah’ım! Önce ve sonra, gizli ve açık yaptıklarımı, aşırılıklarımı ve benden iyi bildiğin kusurlarımı bağışla. Öne alan da geri bırakan da sensin; senden başka ilâh yoktur.',
              ur: 'اے اللہ! میرے اگلے پچھلے، چھپے اور کھلے گناہ بخش دے، میری زیادتیاں بھی، اور وہ بھی جنہیں تو مجھ سے زیادہ جانتا ہے۔ تو ہی آگے کرنے والا اور تو ہی پیچھے کرنے والا ہے، تیرے سوا کوئی معبود نہیں۔',
            },
          },
        ],
      },
      {
        number: 59,
        citations: ['abuDawud 1522'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(24, 4)],
            meaning: {
              en: 'O Allah, help me in remembering You, thanking You and worshipping You well.',
              ru: 'О Аллах, поддержи меня в поминании Тебя, в благодарности Тебе и в прекрасном поклонении Тебе.',
              tr: 'Allah’ım! Seni anmam, sana şükretmem ve sana güzel kulluk etmem için yardımını esirgeme.',
              ur: 'اے اللہ! اپنے ذکر، اپنے شکر اور اپنی اچھی عبادت پر میری مدد فرما۔',
            },
          },
        ],
      },
      {
        number: 60,
        citations: ['bukhari 2822'],
        parts: [
          {
            title: {
              ar: 'الاستعاذة من البخل والجبن',
              en: 'Refuge from stinginess and cowardice',
              ru: 'Защита от скупости и трусости',
              tr: 'Cimrilik ve korkaklıktan sığınma',
              ur: 'بخل اور بزدلی سے پناہ',
            },
            text: [quoteRow(24, 5)],
            meaning: {
              en: 'O Allah, I seek refuge in You from stinginess, I seek refuge in You from cowardice, I seek refuge in You from being brought to the feeblest old age, and I seek refuge in You from this world’s trial and the torment of the grave.',
              ru: 'О Аллах, ищу у Тебя защиты от скупости, ищу у Тебя защиты от трусости, ищу у Тебя защиты от того, чтобы дожить до беспомощной старости, и ищу у Тебя защиты от соблазнов этого мира и наказания в могиле.',
              tr: 'Allah’ım! Cimri olmaktan sana sığınırım, korkak olmaktan sana sığınırım, ömrün en düşkün çağına bırakılmaktan sana sığınırım, dünyanın imtihanından ve kabrin azabından sana sığınırım.',
              ur: 'اے اللہ! میں بخل سے تیری پناہ مانگتا ہوں، بزدلی سے تیری پناہ مانگتا ہوں، ناکارہ عمر کو پہنچائے جانے سے تیری پناہ مانگتا ہوں، اور دنیا کے فتنے اور قبر کے عذاب سے تیری پناہ مانگتا ہوں۔',
            },
          },
        ],
      },
      {
        number: 61,
        citations: ['abuDawud 792', 'ibnMajah 910'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(24, 6)],
            meaning: {
              en: 'O Allah, I ask You for Paradise and seek refuge in You from the Fire.',
              ru: 'О Аллах, прошу у Тебя Рая и ищу у Тебя защиты от Огня.',
              tr: 'Allah’ım! Senden cenneti isterim, ateşten de sana sığınırım.',
              ur: 'اے اللہ! میں تجھ سے جنت مانگتا ہوں اور آگ سے تیری پناہ چاہتا ہوں۔',
            },
          },
        ],
      },
      {
        number: 62,
        citations: ['nasai 3/54'],
        parts: [
          {
            title: [1, 3],
            text: [quoteRow(24, 7)],
            meaning: {
              en: 'O Allah, as You know the unseen and have power over creation, let me live while You know life is better for me, and take me when You know death is better for me. O Allah, I ask You for awe of You, alone and in company. I ask You for truthful speech, whether pleased or angry. I ask You for moderation in wealth and in want. I ask You for bliss that never runs out, and I ask You for joy that never ends. I ask You for contentment once You have decreed, and I ask You for a life of ease after death. I ask You for the delight of gazing on Your Face and the longing to meet You, without harmful hardship or misleading trial. O Allah, adorn us with the beauty of faith, and make us guides who are themselves guided.',
              ru: 'О Аллах, ради Твоего знания сокровенного и Твоей власти над творениями: продли мою жизнь, пока знаешь, что она лучше для меня, и забери меня, когда будешь знать, что лучше для меня смерть. О Аллах, прошу у Тебя трепета перед Тобой наедине и на людях. Прошу у Тебя правдивого слова в довольстве и в гневе. Прошу у Тебя умеренности в достатке и в нужде. Прошу у Тебя неиссякаемого блаженства и прошу у Тебя непреходящей отрады. Прошу у Тебя довольства свершившимся Твоим решением и прошу у Тебя безмятежной жизни после смерти. Прошу у Тебя сладости взирать на Твой Лик и жажды встречи с Тобой — без губительной беды и сбивающей с пути смуты. О Аллах, укрась нас красотой веры и сделай нас наставниками, которые сами идут верным путём.',
              tr: 'Allah’ım! Gaybı bilmen ve yaratılmışlara gücünün yetmesi hürmetine, yaşamanın bana hayırlı olduğunu bildiğin müddetçe bana ömür ver; ölümün bana hayırlı olduğunu bildiğinde canımı al. Allah’ım! Yalnızken de insanların içindeyken de senden sakınmayı isterim. Hoşnutken de öfkeliyken de hakkı söylemeyi isterim. Varlıkta da yoklukta da ölçülü olmayı isterim. Senden bitmeyen nimet ve ardı kesilmeyen göz aydınlığı isterim. Takdirinin ardından rızâ, ölümün ardından rahat bir hayat isterim. Zarar veren bir sıkıntıya ve saptıran bir fitneye düşmeden cemâline bakmanın tadını ve sana kavuşma iştiyakını isterim. Allah’ım! Bizi imanın güzelliğiyle beze; doğru yolu bulan ve gösteren kimseler eyle.',
              ur: 'اے اللہ! اپنے علمِ غیب اور مخلوق پر اپنی قدرت کے واسطے سے مجھے اس وقت تک زندہ رکھ جب تک تیرے علم میں زندگی میرے لیے بہتر ہو، اور مجھے وفات دے جب تیرے علم میں وفات میرے لیے بہتر ہو۔ اے اللہ! میں تجھ سے تنہائی اور مجلس میں تیرا خوف مانگتا ہوں، خوشی اور غصے میں حق بات کی توفیق مانگتا ہوں، امیری اور غریبی میں میانہ روی مانگتا ہوں، ایسی نعمت مانگتا ہوں جو ختم نہ ہو اور آنکھوں کی ایسی ٹھنڈک جو منقطع نہ ہو۔ میں تیرے فیصلے کے بعد رضا اور موت کے بعد راحت کی زندگی مانگتا ہوں، اور تیرے چہرے کے دیدار کی لذت اور تیری ملاقات کا شوق مانگتا ہوں، کسی نقصان دہ تکلیف اور گمراہ کن فتنے کے بغیر۔ اے اللہ! ہمیں ایمان کی زینت سے آراستہ فرما اور ہمیں ہدایت یافتہ رہنما بنا۔',
            },
          },
        ],
      },
      {
        number: 63,
        citations: ['nasai 3/52', 'ahmad 18974'],
        parts: [
          {
            title: [1, 5],
            text: [quoteRow(24, 8)],
            meaning: {
              en: 'O Allah, I ask You, O Allah, because You are the One, the Only, the Self-Sufficient on whom all depend, who has not begotten, was not begotten and has no equal, to forgive my sins. You are the Forgiving, the Merciful.',
              ru: 'О Аллах, я прошу Тебя, Аллах, ибо Ты — Единый, Единственный, Самодостаточный, не родивший, не рождённый и не имеющий равных: прости мне мои грехи, ведь Ты — Прощающий, Милующий.',
              tr: 'Allah’ım! Ey Allah, sen birsin, teksin, Samed’sin; doğurmadın, doğmadın, hiçbir dengin de yok. Bunun hürmetine günahlarımı affetmeni isterim. Çok bağışlayan, çok merhamet eden sensin.',
              ur: 'اے اللہ! میں تجھ سے سوال کرتا ہوں، اے اللہ، اس واسطے سے کہ تو واحد، یکتا اور بے نیاز ہے، جس کی نہ کوئی اولاد ہے، نہ وہ کسی کی اولاد ہے اور نہ کوئی اس کا ہمسر ہے، کہ میرے گناہ بخش دے۔ بے شک تو ہی بخشنے والا، مہربان ہے۔',
            },
          },
        ],
      },
      {
        number: 64,
        citations: ['abuDawud 1495', 'tirmidhi 3544', 'ibnMajah 3858'],
        parts: [
          {
            title: [16, 19],
            text: [quoteRow(24, 9)],
            meaning: {
              en: 'O Allah, I ask You because Yours is the praise. There is no god but You alone, with no partner, the Giver of all good. O Originator of the heavens and the earth, O Lord of majesty and honour, O Ever-Living, O Sustainer of all: I ask You for Paradise and seek refuge in You from the Fire.',
              ru: 'О Аллах, я прошу Тебя, ибо Тебе принадлежит хвала. Нет божества, кроме Тебя, Единственного, не имеющего сотоварища, Щедро дарующего. О Первосоздатель небес и земли, о Обладатель величия и щедрости, о Живой, о Вседержитель! Прошу у Тебя Рая и ищу у Тебя защиты от Огня.',
              tr: 'Allah’ım! Hamdin sana ait olması hürmetine senden istiyorum. Senden başka ilâh yoktur; birsin, ortağın yoktur, bol bol verensin. Ey gökleri ve yeri örneksiz yaratan, ey celâl ve ikram sahibi, ey Hay, ey Kayyûm! Senden cenneti isterim, ateşten de sana sığınırım.',
              ur: 'اے اللہ! میں تجھ سے اس واسطے سے مانگتا ہوں کہ تعریف تیرے ہی لیے ہے۔ تیرے سوا کوئی معبود نہیں، تو اکیلا ہے، تیرا کوئی شریک نہیں، تو بڑا احسان کرنے والا ہے۔ اے آسمانوں اور زمین کے موجد، اے جلال اور اکرام والے، اے زندہ، اے قائم رکھنے والے! میں تجھ سے جنت مانگتا ہوں اور آگ سے تیری پناہ چاہتا ہوں۔',
            },
            virtue: GREATEST_NAME_VIRTUE,
          },
        ],
      },
      {
        number: 65,
        citations: ['abuDawud 1493', 'tirmidhi 3475', 'ibnMajah 3857'],
        parts: [
          {
            title: {
              ar: 'الدعاء باسم الله الأعظم',
              en: 'By Allah’s greatest name',
              ru: 'Величайшим именем Аллаха',
              tr: 'İsm-i a‘zam duası',
              ur: 'اسمِ اعظم کی دعا',
            },
            text: [quoteRow(24, 10)],
            meaning: {
              en: 'O Allah, I ask You by my testimony that You are Allah and there is no god but You, the Only, the Self-Sufficient on whom all depend, who has not begotten, was not begotten and has no equal.',
              ru: 'О Аллах, я прошу Тебя, свидетельствуя, что Ты — Аллах и нет божества, кроме Тебя, Единственного, Самодостаточного, не родившего, не рождённого и не имеющего равных.',
              tr: 'Allah’ım! Şu şahitliğim hürmetine senden istiyorum: Sen Allah’sın, senden başka ilâh yoktur; teksin, Samed’sin; doğurmadın, doğmadın, hiçbir dengin de yok.',
              ur: 'اے اللہ! میں تجھ سے اس واسطے سے مانگتا ہوں کہ میں گواہی دیتا ہوں کہ تو ہی اللہ ہے، تیرے سوا کوئی معبود نہیں، تو یکتا اور بے نیاز ہے، جس کی نہ کوئی اولاد ہے، نہ وہ کسی کی اولاد ہے اور نہ کوئی اس کا ہمسر ہے۔',
            },
            virtue: GREATEST_NAME_VIRTUE,
          },
        ],
      },
    ],
  },
];
