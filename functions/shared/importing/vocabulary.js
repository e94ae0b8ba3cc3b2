// What people write in their sheets, besides Kulis's own labels. Case, Turkish letters and punctuation do not matter.

/** Possessive endings do not matter either: "Boyunuz" is "boy". */
export const HEADINGS = {
  fullName: `ad soyad, ad, isim, ism, isim soyisim, isim soyad, soyad ad, tam ad, üye ad, üye ad soyad, model ad,
    model ad soyad, oyuncu ad, oyuncu ad soyad, manken ad, name, full name, first name, given name,
    forename, name surname, first last name, model name, talent name, member name`,
  middleName: 'ikinci isim, ikinci ism, göbek ad',
  lastName: 'soyad, soyisim, soyism, surname, last name, family name',
  email: 'e-posta, e-mail, mail, elektronik posta',
  phone: `telefon, tel, tlf, cep, cep tel, cep telefon, gsm, iletişim no, iletişim numara, irtibat no, irtibat tel,
    whatsapp, phone, telephone, mobile, mobile phone, cell, cell phone, contact number`,
  birthDate:
    'doğum tarihi, doğum, doğum günü, doğum t, doğum tar, doğ tar, d tarihi, dt, date of birth, birth date, birthday, born, dob',
  gender: 'cinsiyet, cins, k/e, e/k, bay/bayan, gender, sex',
  line: 'adres, açık adres, ev adres, ikamet adres, address, street, street address, home address',
  district: 'ilçe, semt, district',
  city: 'şehir, şehr, il, yaşadığı şehir, yaşadığı il, yaşadığı yer, bulunduğu şehir, ikamet, ikamet il, ikamet ettiği şehir, hangi şehirde yaşıyorsunuz, city, town, location',
  postcode: 'posta kodu, postcode, postal code, zip, zip code',
  cityAndDistrict: 'il ilçe, şehir ilçe, şehir semt',
  heightCm: 'boy, height',
  weightKg: 'kilo, ağırlık, kg, weight',
  heightAndWeight: 'boy kilo, height weight',
  chestCm: 'göğüs, göğs, bust, chest, bust chest, chest bust',
  waistCm: 'bel, waist',
  hipsCm: 'basen, kalça, hips',
  girths: `ölçüler, ölçü, vücut ölçüler, vücut ölçü, beden ölçüler, göğüs bel basen, göğüs bel kalça, g b b, g b k,
    measurements, vital stats, bust waist hips, chest waist hips, b w h`,
  size: 'beden, elbise, elbise beden, kıyafet beden, konfeksiyon, size, dress, dress size, clothing size',
  shoeSize: 'ayakkabı, ayak, ayk, shoe, shoe size',
  inseamCm: 'iç bacak, inside leg',
  outseamCm: 'dış bacak, outside leg',
  neckCm: 'boyun, yaka, collar',
  shoulderCm: 'omuz, shoulder width',
  sleeveCm: 'kol, sleeve length',
  headCm: 'baş, kafa',
  jeans: 'jean, kot, jean beden, kot beden, jeans size',
  suitSize: 'ceket, ceket beden, takım, takım elbise, jacket, jacket size',
  braSize: 'sütyen, sütyen beden',
  hairColor: 'saç, hair',
  eyeColor: 'göz, eye',
  marks: 'dövme, dövme piercing, tattoos, tattoos piercings',
  talents: 'kategori, branş, category, talent',
  spokenLanguages: 'dil, diller, yabancı dil, yabancı diller, bildiği diller, languages',
  skills: 'yetenek, yetenekler, özel yetenekler, beceriler, skills, special skills',
  showreelUrl: 'showreel, video, tanıtım videosu',
  instagram: 'insta, ig, ig handle',
  x: 'twitter, x twitter',
  guardianName: 'veli, veli ad, veli ad soyad, ad soyad veli, ebeveyn, guardian, guardian name, parent, parent name',
  guardianPhone:
    'veli tel, veli telefon, veli cep, veli cep telefon, veli gsm, telefon veli, guardian phone, parent phone',
  guardianEmail: 'veli e-posta, veli mail, veli e-mail, e-posta veli, guardian email, parent email',
};

/** Taken only as they stand, and only when no other column fills their field. */
export const VAGUE_HEADINGS = {
  fullName: 'üye, model, manken, oyuncu, member',
  phone: 'iletişim, contact',
  size: 'üst beden',
  guardianName: 'ad soyad anne, ad soyad baba',
  guardianPhone: `anne tel, anne telefon, anne cep, anne gsm, tel anne, telefon anne, baba tel, baba telefon, baba cep,
    baba gsm, tel baba, telefon baba`,
  guardianEmail: `anne mail, anne e-mail, anne e-posta, mail anne, e-posta anne, baba mail, baba e-mail, baba e-posta,
    mail baba, e-posta baba`,
};

/** Folded headings that mean the email address when that is what their cells hold. */
export const MAY_HOLD_EMAIL = /^(kullanici adi|user ?name|iletisim( bilgi\w+)?|contact|adres|address)$/;

/** In a folded heading, these mean that it is not the member's own detail. */
export const NOT_THEIRS = /takipci|follower|acil|emergency|menajer|manager|referans/;

/** What a workbook's tab, by its folded name, says of everyone on it. */
export const GENDER_TABS = {
  female: /\b((kadin|bayan|kiz)(lar)?|wom[ae]n|females?|girls)\b/,
  male: /\b((erkek|bay)(l[ae]r)?|men|males?|boys)\b/,
};
export const OTHER_TABS =
  /\b(ayril|eski\b|eskiler|pasif|arsiv|iptal|kara liste|musteri|firma|personel|former|inactive|archive|client|staff)/;

/** What may follow a platform's name in its heading. */
export const AFTER_PLATFORM = 'kullanıcı adı, adı, hesabı, kanalı, profili, handle, username, account, profile';

/** Words that add nothing to a heading. */
export const FILLERS = `no, numara, ölçü, çevre, uzunluğu, renk, rengi, adres, link, bağlantı, ve, veya, nedir, kaç,
  bilgileri, lütfen, yazınız, giriniz, number, color, colour, address, url, circumference, and, or, your, what, the, please,
  olarak, varsa, bildiğiniz, konuştuğunuz, çocuğun, çocuğunuzun, modelin, oyuncunun, üyenin, adayın, öğrencinin, value`;

/** The units that a heading may name, folded. Those under `usual` are what a bare number means anyway. */
export const HEADING_UNITS = {
  usual: ['cm', 'm', 'mt', 'metre', 'santim', 'kg', 'eu', 'eur', 'tr'],
  mm: ['mm'],
  ft: ['ft', 'feet'],
  in: ['in', 'inc', 'inch', 'inches'],
  lb: ['lb', 'lbs', 'pounds'],
  UK: ['uk'],
  US: ['us', 'usa', 'abd'],
  FR: ['fr'],
  IT: ['it'],
};

const COLORS = {
  brown: 'kahve, kahverengi, kumral, brunette, chestnut',
  black: 'siyah, kara',
  grey: 'gri, kır, kırlaşmış, gray',
};

export const CHOICES = {
  gender: {
    female: 'k, kadın, bayan, bn, hanım, kız, kız çocuk, f, w, woman, girl',
    male: 'e, erkek, bay, bey, erkek çocuk, m, man, boy',
  },
  hairColor: { ...COLORS, blonde: 'sarı, sarışın, blond', red: 'kızıl, ginger', auburn: 'bakır', bald: 'kel, shaved' },
  eyeColor: COLORS,
  talents: { model: 'manken, fotomodel', actor: 'oyunculuk, aktör, aktris, actress', host: 'presenter' },
  spokenLanguages: { english: 'ing', persian: 'farsi' },
  skills: {
    driving: 'ehliyet',
    riding: 'binicilik, at binme',
    singing: 'şan, şarkı',
    instrument: 'piyano, gitar, keman',
  },
};

/** A shade of a colour, or a level of a language. */
export const QUALIFIERS = /\b(koyu|acik|dogal|dark|light|natural|iyi|orta|ileri|akici|fluent|native)\b/g;
export const LIST_BREAK = /[,;/·|+]| ve | and | - /;

export const MONTHS = [
  'ocak, january',
  'şubat, february',
  'mart, march',
  'nisan, april',
  'mayıs, may',
  'haziran, june',
  'temmuz, july',
  'ağustos, august',
  'eylül, september',
  'ekim, october',
  'kasım, november',
  'aralık, december',
];

/** Matched against folded text, like those below. */
export const NOTHING = /^([-–—_?.*]+|yok\.?|bilinmiyor|belirtilmemis|n\/?a|nan|none|null|unknown)$/;
/** A form's answers that would otherwise pass for a tattoo or an account's name. */
export const ANSWERED_NO = /^(hayir|no|yoktur|kullanmiyor(um)?|(hesabim?|dovmem) yok)\.?$/;
export const ANSWERED_YES = /^(evet|var|yes)\.?$/;

/** What stands alone on a line that is about the list and not about a person. */
export const CAPTION =
  /[\d:]|^[^\p{L}]|^((kadin|bayan|kiz|erkek|bay|cocuk|model|manken|oyuncu)(l[ae]r)? ?)+$|^((wom[ae]n|m[ae]n|(fe)?male|kids|children|models) ?)+$/u;
export const TOTAL = /^((genel|ara|grand|sub) ?)?(toplam|total|ortalama|average)\b/;
