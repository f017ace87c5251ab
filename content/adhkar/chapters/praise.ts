import type { ChapterDefinition, PartDefinition } from '../definitions';
import { quoteRow } from '../passages';
import {
  HAWQALA,
  SHORT_TAHLIL,
  TAHLIL,
  TAHMID,
  TASBIH,
  TASBIH_WITH_PRAISE,
} from './recurring';

const FOUR_PHRASES: PartDefinition = {
  title: [1, 4],
  text: [quoteRow(129, 3, [8, 17])],
  meaning: {
    en: 'Glory be to Allah, all praise belongs to Allah, there is no god but Allah, and Allah is the Greatest.',
    ru: 'Пречист Аллах, хвала Аллаху, нет божества, кроме Аллаха, и Аллах превелик.',
    tr: 'Allah noksanlıklardan münezzehtir, hamd Allah’a mahsustur, Allah’tan başka ilâh yoktur, Allah en büyüktür.',
    ur: 'اللہ پاک ہے، سب تعریف اللہ کے لیے ہے، اللہ کے سوا کوئی معبود نہیں اور اللہ سب سے بڑا ہے۔',
  },
};

export const PRAISE_CHAPTERS: ChapterDefinition[] = [
  {
    number: 130,
    groupId: 'praise',
    title: {
      ar: 'فضل التسبيح والتحميد والتهليل والتكبير',
      en: 'Glorifying and praising Allah',
      ru: 'Прославление и восхваление Аллаха',
      tr: 'Tesbih, tahmid, tehlil ve tekbirin fazileti',
      ur: 'تسبیح، تحمید، تہلیل اور تکبیر کی فضیلت',
    },
    keywords: {
      en: 'tasbih tahmid tahlil takbir dhikr subhanallah alhamdulillah',
      ru: 'тасбих тахмид тахлиль такбир зикр',
      tr: 'zikir',
      ur: 'ذکر',
    },
    entries: [
      {
        number: 254,
        citations: ['bukhari 6405', 'muslim 2691'],
        parts: [
          {
            ...TASBIH_WITH_PRAISE,
            count: 100,
            virtue: {
              ar: [quoteRow(129, 0)],
              en: 'The Prophet ﷺ said that whoever says it a hundred times in a day has their sins removed, though they be as much as the sea’s foam.',
              ru: 'Пророк ﷺ сказал, что с произнёсшего это сто раз за день снимаются грехи, даже если они подобны морской пене.',
              tr: 'Peygamber ﷺ bunu günde yüz defa söyleyenin günahlarının, deniz köpüğü kadar da olsa silineceğini bildirdi.',
              ur: 'نبی ﷺ نے فرمایا کہ جو دن میں سو بار یہ پڑھے اس کے گناہ مٹا دیے جاتے ہیں، چاہے سمندر کے جھاگ کے برابر ہوں۔',
            },
          },
        ],
      },
      {
        number: 255,
        citations: ['bukhari 6404', 'muslim 2693'],
        parts: [
          {
            ...TAHLIL,
            count: 10,
            virtue: {
              ar: [quoteRow(129, 1)],
              en: 'The Prophet ﷺ said that saying it ten times is like freeing four of the descendants of Isma’il from slavery.',
              ru: 'Пророк ﷺ сказал, что произнёсший это десять раз подобен тому, кто освободил из рабства четверых потомков Исмаила.',
              tr: 'Peygamber ﷺ bunu on defa söyleyenin, Hz. İsmâil’in soyundan dört kişiyi âzat etmiş gibi olacağını bildirdi.',
              ur: 'نبی ﷺ نے فرمایا کہ اسے دس بار پڑھنے والا ایسا ہے جیسے اس نے اولادِ اسماعیل میں سے چار غلام آزاد کیے۔',
            },
          },
        ],
      },
      {
        number: 256,
        citations: ['muslim 2694'],
        parts: [
          {
            title: {
              ar: 'الكلمتان الحبيبتان إلى الرحمن',
              en: 'Two beloved phrases',
              ru: 'Два любимых слова',
              tr: 'Rahmân’ın sevdiği iki söz',
              ur: 'رحمٰن کے دو محبوب کلمے',
            },
            text: [quoteRow(129, 2, [16, 21])],
            meaning: {
              en: 'Glory be to Allah, and praise be to Him. Glory be to Allah, the Magnificent.',
              ru: 'Пречист Аллах, и хвала Ему. Пречист Аллах Великий.',
              tr: 'Allah’ı hamd ile tesbih ederim. Azamet sahibi Allah’ı tesbih ederim.',
              ur: 'اللہ پاک ہے اور اسی کی تعریف ہے۔ پاک ہے اللہ، عظمت والا۔',
            },
            virtue: {
              ar: [quoteRow(129, 2)],
              en: 'The Prophet ﷺ said that these two phrases are light to say, weighty in the Balance and dear to the Most Merciful.',
              ru: 'Пророк ﷺ сказал, что эти два слова легко произнести, они весомы на Весах и любимы Милостивым.',
              tr: 'Peygamber ﷺ bu iki sözün dile kolay, terazide ağır ve Rahmân katında sevimli olduğunu bildirdi.',
              ur: 'نبی ﷺ نے فرمایا کہ یہ دو کلمے زبان پر ہلکے، میزان میں بھاری اور رحمٰن کو محبوب ہیں۔',
            },
          },
        ],
      },
      {
        number: 257,
        citations: ['muslim 2695'],
        parts: [
          {
            ...FOUR_PHRASES,
            virtue: {
              ar: [quoteRow(129, 3)],
              en: 'The Prophet ﷺ said that saying this was dearer to him than everything the sun rises over.',
              ru: 'Пророк ﷺ сказал, что произнести это ему дороже всего, что освещает солнце.',
              tr: 'Peygamber ﷺ bunu söylemeyi, güneşin aydınlattığı her şeyden çok sevdiğini bildirdi.',
              ur: 'نبی ﷺ نے فرمایا کہ یہ کہنا مجھے ہر اس چیز سے زیادہ محبوب ہے جس پر سورج طلوع ہوتا ہے۔',
            },
          },
        ],
      },
      {
        number: 258,
        citations: ['muslim 2698'],
        parts: [
          {
            ...TASBIH,
            count: 100,
            virtue: {
              ar: [quoteRow(129, 4)],
              en: 'The Prophet ﷺ asked, “Can none of you earn a thousand good deeds every day?” One of those sitting with him asked how. He said: “Glorify Allah a hundred times, and a thousand good deeds are recorded for you, or a thousand sins are removed.”',
              ru: 'Пророк ﷺ спросил: «Разве не под силу каждому из вас ежедневно получать тысячу благих дел?» Один из сидевших спросил как. Он сказал: «Пусть сто раз прославит Аллаха, и ему запишут тысячу благих дел или снимут с него тысячу грехов».',
              tr: 'Peygamber ﷺ, “Biriniz her gün bin sevap elde edemez mi?” diye sordu. Yanında oturanlardan biri bunun nasıl olacağını sorunca, “Yüz defa tesbih eder; ona bin sevap yazılır yahut bin hatası silinir” buyurdu.',
              ur: 'نبی ﷺ نے پوچھا: «کیا تم میں سے کوئی روزانہ ہزار نیکیاں نہیں کما سکتا؟» ایک ہم نشین نے پوچھا: کیسے؟ فرمایا: «سو بار سبحان اللہ کہے، تو اس کی ہزار نیکیاں لکھی جاتی ہیں یا ہزار خطائیں مٹا دی جاتی ہیں۔»',
            },
          },
        ],
      },
      {
        number: 259,
        citations: ['tirmidhi 3464'],
        parts: [
          {
            title: [1, 4],
            text: [quoteRow(129, 5, [3, 6])],
            meaning: {
              en: 'Glory be to Allah, the Magnificent, and praise be to Him.',
              ru: 'Пречист Аллах Великий, и хвала Ему.',
              tr: 'Azamet sahibi Allah’ı hamd ile tesbih ederim.',
              ur: 'پاک ہے اللہ، عظمت والا، اور اسی کی تعریف ہے۔',
            },
            virtue: {
              ar: [quoteRow(129, 5)],
              en: 'A date palm is planted in Paradise for whoever says it.',
              ru: 'Для произнёсшего это сажают пальму в Раю.',
              tr: 'Bunu söyleyen için cennete bir hurma fidanı dikilir.',
              ur: 'جو یہ پڑھے اس کے لیے جنت میں کھجور کا ایک درخت لگا دیا جاتا ہے۔',
            },
          },
        ],
      },
      {
        number: 260,
        citations: ['fathBari 11/213', 'muslim 2704'],
        parts: [
          {
            ...HAWQALA,
            virtue: {
              ar: [quoteRow(129, 6)],
              en: 'The Prophet ﷺ asked Abdullah ibn Qays, “Shall I show you one of the treasures of Paradise?” He said yes, and the Prophet ﷺ told him to say this.',
              ru: 'Пророк ﷺ спросил Абдуллаха ибн Кайса: «Показать ли тебе одно из райских сокровищ?» Тот согласился, и Пророк ﷺ велел ему произносить это.',
              tr: 'Peygamber ﷺ Abdullah b. Kays’a, “Sana cennetin hazinelerinden birini göstereyim mi?” diye sordu. O evet deyince bunu söylemesini buyurdu.',
              ur: 'نبی ﷺ نے عبد اللہ بن قیس رضی اللہ عنہ سے پوچھا: «کیا تمہیں جنت کا ایک خزانہ نہ بتاؤں؟» انہوں نے کہا: ضرور۔ تو آپ ﷺ نے یہ کلمہ پڑھنے کو فرمایا۔',
            },
          },
        ],
      },
      {
        number: 261,
        citations: ['muslim 2137'],
        parts: [
          {
            ...FOUR_PHRASES,
            virtue: {
              ar: [quoteRow(129, 7)],
              en: 'The Prophet ﷺ said that these four are the words dearest to Allah, and that you may begin with any of them.',
              ru: 'Пророк ﷺ сказал, что эти четыре слова Аллах любит больше всего и начинать можно с любого из них.',
              tr: 'Peygamber ﷺ bu dördünün Allah’ın en sevdiği sözler olduğunu, hangisinden başlansa fark etmeyeceğini bildirdi.',
              ur: 'نبی ﷺ نے فرمایا کہ یہ چار کلمے اللہ کو سب سے زیادہ محبوب ہیں، جس سے بھی شروع کرو کوئی حرج نہیں۔',
            },
          },
        ],
      },
      {
        number: 262,
        citations: ['muslim 2696', 'abuDawud 832'],
        parts: [
          {
            title: [9, 11],
            text: [quoteRow(129, 8, [16, 41])],
            meaning: {
              en: 'There is no god but Allah alone, who has no partner. Allah is the Greatest, great beyond measure, and abundant praise belongs to Allah. Glory be to Allah, Lord of the worlds. There is no might or strength except through Allah, the Almighty, the Wise.',
              ru: 'Нет божества, кроме Аллаха, Единственного, не имеющего сотоварища. Аллах превелик, безмерно велик, и многая хвала Аллаху. Пречист Аллах, Господь миров. Сила и мощь — только от Аллаха, Всемогущего, Мудрого.',
              tr: 'Allah’tan başka ilâh yoktur; O birdir, ortağı yoktur. Allah büyükler büyüğüdür. Allah’a çokça hamdolsun. Âlemlerin Rabbi Allah’ı tesbih ederim. Güç de kuvvet de ancak izzet ve hikmet sahibi Allah iledir.',
              ur: 'اللہ کے سوا کوئی معبود نہیں، وہ اکیلا ہے، اس کا کوئی شریک نہیں۔ اللہ سب سے بڑا ہے، بہت بڑا، اور اللہ کے لیے بہت زیادہ تعریف ہے۔ پاک ہے اللہ رب العالمین۔ زبردست اور حکمت والے اللہ کی مدد کے بغیر نہ کوئی طاقت ہے نہ قوت۔',
            },
            instruction: {
              ar: [quoteRow(129, 8, [1, 15])],
              en: 'A Bedouin came to the Prophet ﷺ and asked to be taught some words to say. He told him to say:',
              ru: 'Бедуин пришёл к Пророку ﷺ и попросил научить его словам поминания. Тот велел говорить:',
              tr: 'Bir bedevî Peygamber’e ﷺ gelip söyleyeceği bir söz öğretmesini istedi. O da şöyle demesini buyurdu:',
              ur: 'ایک دیہاتی نے نبی ﷺ کے پاس آ کر کہا کہ مجھے پڑھنے کے لیے کچھ سکھائیے۔ فرمایا، کہو:',
            },
          },
          {
            title: [1, 4],
            text: [quoteRow(129, 8, [49, 54])],
            meaning: {
              en: 'O Allah, forgive me, show me mercy, guide me and provide for me.',
              ru: 'О Аллах, прости меня, смилуйся надо мной, направь меня и дай мне пропитание.',
              tr: 'Allah’ım! Beni affet, bana merhamet et, beni doğruya ilet, bana rızık ver.',
              ur: 'اے اللہ! مجھے بخش دے، مجھ پر رحم فرما، مجھے ہدایت دے اور مجھے رزق دے۔',
            },
            instruction: {
              ar: [quoteRow(129, 8, [42, 48])],
              en: 'The man asked, “Those are for my Lord; what is for me?” He told him to say:',
              ru: 'Тот спросил: «Это для моего Господа, а что для меня?» Пророк ﷺ велел говорить:',
              tr: 'Adam, “Bunlar Rabbim için; ya benim için?” diye sorunca şöyle demesini buyurdu:',
              ur: 'اس نے کہا: یہ تو میرے رب کے لیے ہوئے، میرے لیے کیا ہے؟ فرمایا، کہو:',
            },
          },
        ],
      },
      {
        number: 263,
        citations: ['muslim 4/2073'],
        parts: [
          {
            title: {
              ar: 'ما يُعلَّم لمن أسلم',
              en: 'The prayer taught to new Muslims',
              ru: 'Мольба для принявших ислам',
              tr: 'Yeni Müslümana öğretilen dua',
              ur: 'نو مسلم کو سکھائی جانے والی دعا',
            },
            text: [quoteRow(129, 9, [18, 24])],
            meaning: {
              en: 'O Allah, forgive me, show me mercy, guide me, keep me well and provide for me.',
              ru: 'О Аллах, прости меня, смилуйся надо мной, направь меня, дай мне благополучие и пропитание.',
              tr: 'Allah’ım! Beni affet, bana merhamet et, beni doğruya ilet, bana afiyet ve rızık ver.',
              ur: 'اے اللہ! مجھے بخش دے، مجھ پر رحم فرما، مجھے ہدایت دے، مجھے عافیت دے اور مجھے رزق دے۔',
            },
            instruction: {
              ar: [quoteRow(129, 9, [1, 17])],
              en: 'When a man embraced Islam, the Prophet ﷺ taught him the prayer, then told him to supplicate with these words:',
              ru: 'Принявшего ислам Пророк ﷺ учил намазу, а затем велел просить такими словами:',
              tr: 'Peygamber ﷺ Müslüman olan kişiye namazı öğretir, sonra şu sözlerle dua etmesini isterdi:',
              ur: 'کوئی شخص اسلام لاتا تو نبی ﷺ اسے نماز سکھاتے، پھر ان کلمات سے دعا کرنے کا حکم دیتے:',
            },
            virtue: {
              ar: 'هذه الكلمات تجمع لك دنياك وآخرتك.',
              en: 'These words bring together the good of your life here and hereafter.',
              ru: 'В этих словах собрано благо и земной, и вечной жизни.',
              tr: 'Bu sözler dünyanın da âhiretin de hayrını bir araya getirir.',
              ur: 'یہ کلمات تمہاری دنیا اور آخرت دونوں کی بھلائی جمع کر دیتے ہیں۔',
            },
          },
        ],
      },
      {
        number: 264,
        citations: ['tirmidhi 3383', 'ibnMajah 3800'],
        parts: [
          {
            ...TAHMID,
            virtue: {
              ar: [quoteRow(129, 10, [1, 5])],
              en: 'The best supplication is “Alhamdu lillah”.',
              ru: 'Лучшая мольба — «Аль-хамду лиллях».',
              tr: 'Duanın en üstünü “Elhamdü lillâh”tır.',
              ur: 'سب سے افضل دعا «الحمد للہ» ہے۔',
            },
          },
          {
            ...SHORT_TAHLIL,
            virtue: {
              ar: [quoteRow(129, 10, [6, 11])],
              en: 'The best remembrance is “La ilaha illallah”.',
              ru: 'Лучшее поминание — «Ля иляха илляллах».',
              tr: 'Zikrin en üstünü “Lâ ilâhe illallâh”tır.',
              ur: 'سب سے افضل ذکر «لا الٰہ الا اللہ» ہے۔',
            },
          },
        ],
      },
      {
        number: 265,
        citations: ['ahmad 513', 'nasaiKubra 10617', 'ibnHibban 840'],
        parts: [
          {
            title: {
              ar: 'الباقيات الصالحات',
              en: 'The lasting good deeds',
              ru: 'Непреходящие благие дела',
              tr: 'Kalıcı sâlih ameller',
              ur: 'باقیات صالحات',
            },
            text: [quoteRow(2, 1, [18, 33])],
            meaning: {
              en: 'Glory be to Allah, all praise belongs to Allah, there is no god but Allah, Allah is the Greatest, and there is no might or strength except through Allah.',
              ru: 'Пречист Аллах, хвала Аллаху, нет божества, кроме Аллаха, Аллах превелик, а сила и мощь — только от Аллаха.',
              tr: 'Allah noksanlıklardan münezzehtir, hamd Allah’a mahsustur, Allah’tan başka ilâh yoktur, Allah en büyüktür; güç de kuvvet de ancak Allah iledir.',
              ur: 'اللہ پاک ہے، سب تعریف اللہ کے لیے ہے، اللہ کے سوا کوئی معبود نہیں، اللہ سب سے بڑا ہے، اور اللہ کی مدد کے بغیر نہ کوئی طاقت ہے نہ قوت۔',
            },
            virtue: {
              ar: 'هذه الكلمات هي الباقيات الصالحات.',
              en: 'These words are “the lasting good deeds”.',
              ru: 'Эти слова и есть «непреходящие благие дела».',
              tr: 'Bu sözler “kalıcı sâlih ameller”dir.',
              ur: 'یہی کلمات «باقیات صالحات» یعنی باقی رہنے والی نیکیاں ہیں۔',
            },
          },
        ],
      },
    ],
  },
  {
    number: 131,
    groupId: 'praise',
    title: {
      ar: 'كيف كان النبي ﷺ يسبّح؟',
      en: 'How the Prophet ﷺ counted tasbih',
      ru: 'Как Пророк ﷺ считал тасбих',
      tr: 'Peygamber ﷺ nasıl tesbih çekerdi?',
      ur: 'نبی ﷺ تسبیح کیسے گنتے تھے',
    },
    entries: [
      {
        number: 266,
        citations: ['abuDawud 1502', 'tirmidhi 3486'],
        narration: {
          text: [quoteRow(130, 0)],
          meaning: {
            en: 'Abdullah ibn Amr said: “I saw the Prophet ﷺ count the tasbih on his fingers.” One version adds: “of his right hand.”',
            ru: 'Абдуллах ибн Амр сказал: «Я видел, как Пророк ﷺ вёл счёт тасбиху на пальцах». В одной из версий добавлено: «правой руки».',
            tr: 'Abdullah b. Amr, “Peygamber’i ﷺ tesbihi parmaklarıyla sayarken gördüm” dedi. Bir rivayette “sağ eliyle” ilâvesi vardır.',
            ur: 'عبد اللہ بن عمرو رضی اللہ عنہما کہتے ہیں: «میں نے نبی ﷺ کو انگلیوں پر تسبیح گنتے دیکھا۔» ایک روایت میں اضافہ ہے: «دائیں ہاتھ سے۔»',
          },
        },
      },
    ],
  },
  {
    number: 132,
    groupId: 'home',
    title: {
      ar: 'من أنواع الخير والآداب الجامعة',
      en: 'Good practice at nightfall',
      ru: 'Наставления с наступлением ночи',
      tr: 'Akşam olunca gözetilecek âdâb',
      ur: 'رات کے آغاز کے آداب',
    },
    entries: [
      {
        number: 267,
        citations: ['bukhari 5623', 'muslim 2012'],
        narration: {
          text: [quoteRow(131, 0)],
          meaning: {
            en: 'The Prophet ﷺ said: “When night falls, or evening comes, keep your children in, because the devils spread out then. Once an hour of the night has gone, let them go. Shut the doors and say Allah’s name, because Satan opens no closed door. Tie up your waterskins and say Allah’s name. Cover your vessels and say Allah’s name, even if you only lay something across them. And put out your lamps.”',
            ru: 'Пророк ﷺ сказал: «Когда стемнеет, или настанет вечер, не выпускайте детей: в это время расходятся шайтаны. Когда же минует начало ночи, отпустите их. Запирайте двери с именем Аллаха: шайтан не отворяет запертой двери. Завязывайте бурдюки с именем Аллаха. Накрывайте посуду с именем Аллаха, хотя бы положив что-то поперёк. И гасите светильники».',
            tr: 'Peygamber ﷺ şöyle buyurdu: “Karanlık basınca, yahut akşam olunca çocuklarınızı içeride tutun; o sırada şeytanlar etrafa dağılır. Gecenin bir bölümü geçince onları salın. Besmele çekerek kapıları kapatın; şeytan kapalı kapıyı açamaz. Besmele çekerek kırbalarınızı bağlayın. Üstlerine enlemesine bir şey koyarak da olsa, besmele çekerek kaplarınızı örtün. Kandillerinizi de söndürün.”',
            ur: 'نبی ﷺ نے فرمایا: «جب رات چھانے لگے، یا شام ہو جائے، تو اپنے بچوں کو روک لو، کیونکہ اس وقت شیطان پھیلتے ہیں۔ رات کی ایک گھڑی گزر جائے تو انہیں چھوڑ دو۔ اللہ کا نام لے کر دروازے بند کرو، کیونکہ شیطان بند دروازہ نہیں کھولتا۔ اللہ کا نام لے کر مشکیزوں کے منہ باندھو۔ اللہ کا نام لے کر برتن ڈھانکو، چاہے ان پر کوئی چیز آڑی ہی رکھ دو۔ اور اپنے چراغ بجھا دو۔»',
          },
        },
      },
    ],
  },
];
