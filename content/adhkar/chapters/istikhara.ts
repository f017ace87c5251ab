import type { ChapterDefinition } from '../definitions';
import { quoteAyat, quoteRow } from '../passages';

export const ISTIKHARA_CHAPTERS: ChapterDefinition[] = [
  {
    number: 26,
    groupId: 'prayer',
    title: {
      ar: 'دعاء صلاة الاستخارة',
      en: 'Istikhara: asking for guidance in a decision',
      ru: 'Истихара: просьба о верном выборе',
      tr: 'İstihâre duası',
      ur: 'نمازِ استخارہ کی دعا',
    },
    keywords: {
      en: 'istikharah choice',
    },
    entries: [
      {
        number: 74,
        citations: ['bukhari 1162'],
        parts: [
          {
            text: [
              quoteRow(26, 0, [38, 64]),
              quoteRow(26, 0, [67, 73]),
              quoteRow(26, 0, [78, 98]),
              quoteRow(26, 0, [103, 114]),
            ],
            meaning: {
              en: 'O Allah, I ask You to choose for me by Your knowledge, I ask You for ability by Your power, and I ask You for Your immense bounty. For You have power and I have none, You know and I do not, and You know fully all that is hidden. O Allah, if in Your knowledge this matter is good for my faith, my livelihood and my final outcome, then destine it for me, make it easy for me, and then bless me in it. And if in Your knowledge this matter is bad for my faith, my livelihood and my final outcome, then turn it away from me and turn me away from it; destine good for me wherever it lies, and then make me content with it.',
              ru: 'О Аллах, прошу Тебя выбрать для меня по Твоему знанию, прошу дать мне силы по Твоему могуществу и прошу Твоих великих щедрот. Ведь Ты властен, а я нет, Ты ведаешь, а я нет, и Тебе открыто всё сокровенное. О Аллах, если Тебе ведомо, что в этом деле благо для моей веры, моей жизни и моего конечного исхода, то назначь его мне, сделай его лёгким, а затем благодатным для меня. А если Тебе ведомо, что в этом деле зло для моей веры, моей жизни и моего конечного исхода, то отврати его от меня, а меня — от него, и назначь мне благо, где бы то ни было, а затем дай мне довольство им.',
              tr: 'Allah’ım! İlminle benim için hayırlısını seçmeni, kudretinle bana güç vermeni ve büyük lütfundan ihsan etmeni isterim. Zira senin gücün yeter, benimki yetmez; sen bilirsin, ben bilemem; bütün gizlileri hakkıyla bilen sensin. Allah’ım! Senin ilminde bu iş dinim, geçimim ve sonum için hayırlıysa onu bana nasip et, kolaylaştır, sonra da bereketli eyle. Senin ilminde bu iş dinim, geçimim ve sonum için kötüyse onu benden, beni ondan çevir. Hayır neredeyse bana onu nasip et, sonra da gönlümü ona razı eyle.',
              ur: 'اے اللہ! میں تیرے علم کے ذریعے تجھ سے خیر مانگتا ہوں، تیری قدرت کے ذریعے تجھ سے طاقت مانگتا ہوں اور تیرے بڑے فضل کا سوال کرتا ہوں۔ کیونکہ تو قدرت رکھتا ہے اور میں نہیں رکھتا، تو جانتا ہے اور میں نہیں جانتا، اور تو غیب کی سب باتیں خوب جانتا ہے۔ اے اللہ! اگر تیرے علم میں یہ کام میرے دین، میری معاش اور میرے انجام کے لیے بہتر ہے تو اسے میرے لیے مقدر اور آسان کر دے، پھر اس میں مجھے برکت دے۔ اور اگر تیرے علم میں یہ کام میرے دین، میری معاش اور میرے انجام کے لیے برا ہے تو اسے مجھ سے اور مجھے اس سے پھیر دے، اور بھلائی جہاں بھی ہو میرے لیے مقدر کر دے، پھر مجھے اس پر راضی کر دے۔',
            },
            instruction: {
              ar: 'إذا همّ أحدكم بالأمر فليركع ركعتين من غير الفريضة، ثم ليقل هذا الدعاء، ويسمّي حاجته عند «هذا الأمر». وشكّ الراوي في «عاقبة أمري»، فقال: أو قال: «عاجله وآجله».',
              en: 'When you are considering a matter, pray two rak‘ahs other than the obligatory prayer, then say this, naming your need at “this matter”. For “my final outcome” the narrator also reports “in the short and the long term”.',
              ru: 'Задумав дело, совершите два ракаата помимо обязательного намаза и произнесите это, назвав свою нужду на словах «в этом деле». Вместо «моего конечного исхода» передатчик приводит также «в ближайшем и отдалённом будущем».',
              tr: 'Bir işe niyetlenince farz dışında iki rekât namaz kılın, sonra bu duayı okuyun ve “bu iş” derken ihtiyacınızı anın. Râvi, “sonum için” yerine “şimdi ve ileride” ifadesini de nakleder.',
              ur: 'کسی کام کا ارادہ ہو تو فرض کے علاوہ دو رکعت پڑھیں، پھر یہ دعا کریں اور «یہ کام» پر اپنی حاجت کا نام لیں۔ راوی نے «میرے انجام» کی جگہ «ابھی اور آئندہ» کے الفاظ بھی بیان کیے ہیں۔',
            },
            virtue: {
              ar: [
                quoteRow(26, 0, [1, 25]),
                'قال المؤلف:',
                quoteRow(26, 0, [115, 129]),
                quoteAyat(3, 159, 159, [19, 26]),
              ],
              en: 'Jabir ibn Abdullah said that the Prophet ﷺ taught them istikhara for every matter, just as he taught them a surah of the Qur’an. The book’s author adds that no one regrets asking the Creator’s guidance, consulting believers and weighing a matter with care, for Allah says: “Consult them in the matter; then, once you have decided, rely on Allah” (3:159).',
              ru: 'Джабир ибн Абдуллах рассказывал, что Пророк ﷺ учил их истихаре для любого дела так же, как учил суре Корана. Автор книги добавляет: не пожалеет тот, кто просил выбора у Творца, советовался с верующими и всё взвесил, ведь Аллах сказал: «Держи с ними совет в деле, а решившись, положись на Аллаха» (3:159).',
              tr: 'Câbir b. Abdullah, Peygamber’in ﷺ kendilerine her iş için istihâreyi, Kur’an’dan bir sûre öğretircesine öğrettiğini anlatır. Kitabın müellifi şunu ekler: Yaratandan hayırlısını dileyen, müminlere danışan ve işini iyice tartan pişman olmaz. Nitekim Allah, “İş konusunda onlarla istişare et; karar verince de Allah’a dayan” buyurur (3:159).',
              ur: 'جابر بن عبد اللہ رضی اللہ عنہما کہتے ہیں کہ نبی ﷺ ہمیں ہر کام میں استخارہ ایسے سکھاتے تھے جیسے قرآن کی سورت۔ کتاب کے مؤلف لکھتے ہیں: جو خالق سے خیر مانگے، اہلِ ایمان سے مشورہ کرے اور سوچ سمجھ کر قدم اٹھائے وہ پچھتاتا نہیں۔ اللہ کا ارشاد ہے: «کام میں ان سے مشورہ کرو، پھر جب عزم کر لو تو اللہ پر بھروسا کرو» (3:159)۔',
            },
          },
        ],
      },
    ],
  },
];
