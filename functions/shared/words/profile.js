export const profile = {
  age: { en: { one: '{{count}} year old', other: '{{count}} years old' }, tr: '{{count}} yaş' },
  notSet: { en: 'Not set', tr: 'Belirtilmedi' },
  more: { en: 'More', tr: 'Diğer' },
  link: {
    nutrition: { en: 'Nutrition card', tr: 'Beslenme kartı' },
    perks: { en: 'Perks', tr: 'Ayrıcalıklar' },
    support: { en: 'Support', tr: 'Destek' },
    settings: { en: 'Settings', tr: 'Ayarlar' },
  },
  photo: {
    title: { en: 'Profile photo', tr: 'Profil fotoğrafı' },
    change: { en: 'Change photo', tr: 'Fotoğrafı değiştir' },
    remove: { en: 'Remove photo', tr: 'Fotoğrafı kaldır' },
    saved: { en: 'Photo saved', tr: 'Fotoğraf kaydedildi' },
    removed: { en: 'Photo removed', tr: 'Fotoğraf kaldırıldı' },
  },
  section: {
    personal: { en: 'Personal details', tr: 'Kişisel bilgiler' },
    contact: { en: 'Contact', tr: 'İletişim' },
    address: { en: 'Address', tr: 'Adres' },
    socials: { en: 'Social accounts', tr: 'Sosyal medya' },
    work: { en: 'Work and skills', tr: 'Alan ve yetenekler' },
    guardian: { en: 'Guardian', tr: 'Veli' },
  },
  edit: {
    personal: { en: 'Edit personal details', tr: 'Kişisel bilgileri düzenle' },
    contact: { en: 'Edit contact', tr: 'İletişim bilgilerini düzenle' },
    address: { en: 'Edit address', tr: 'Adresi düzenle' },
    socials: { en: 'Edit social accounts', tr: 'Sosyal medya hesaplarını düzenle' },
    work: { en: 'Edit work and skills', tr: 'Alan ve yetenekleri düzenle' },
    guardian: { en: 'Edit guardian', tr: 'Veli bilgilerini düzenle' },
  },
  add: {
    contact: { en: 'Add a phone number', tr: 'Telefon numarası ekle' },
    address: { en: 'Add an address', tr: 'Adres ekle' },
    socials: { en: 'Add a social account', tr: 'Sosyal medya hesabı ekle' },
    work: { en: 'Add work, languages and skills', tr: 'Alan, dil ve yetenek ekle' },
    guardian: { en: 'Add a guardian', tr: 'Veli ekle' },
  },
  field: {
    fullName: { en: 'Full name', tr: 'Ad soyad' },
    name: { en: 'Name', tr: 'Ad soyad' },
    birthDate: { en: 'Birth date', tr: 'Doğum tarihi' },
    gender: { en: 'Gender', tr: 'Cinsiyet' },
    phone: { en: 'Phone', tr: 'Telefon' },
    email: { en: 'Email', tr: 'E-posta' },
    line: { en: 'Street address', tr: 'Açık adres' },
    district: { en: 'District', tr: 'İlçe' },
    city: { en: 'City', tr: 'Şehir' },
    postcode: { en: 'Postcode', tr: 'Posta kodu' },
    talents: { en: 'Works as', tr: 'Çalışma alanı' },
    spokenLanguages: { en: 'Languages', tr: 'Diller' },
    skills: { en: 'Skills', tr: 'Yetenekler' },
    showreelUrl: { en: 'Showreel link', tr: 'Tanıtım videosu bağlantısı' },
  },
  hint: {
    phone: {
      en: 'Outside Turkey, start with + and the country code.',
      tr: 'Yurt dışı numaralarını + ve ülke koduyla yazın.',
    },
    email: {
      en: 'Notices go here. It does not change the address used to sign in.',
      tr: 'Bildirimler bu adrese gelir. Giriş yapılan adres değişmez.',
    },
    socials: {
      en: 'Type a handle, or paste a link to the profile.',
      tr: 'Kullanıcı adını yazın ya da profil bağlantısını yapıştırın.',
    },
    showreel: {
      en: 'One video, on YouTube or Vimeo for example.',
      tr: 'Tek bir video; örneğin YouTube ya da Vimeo bağlantısı.',
    },
    guardian: {
      en: 'The parent or guardian whom the agency calls about a member under 18.',
      tr: '18 yaşından küçük üyeler için ajansın arayacağı anne, baba ya da vasi.',
    },
    guardianEmail: {
      en: 'Notices are copied here until the 18th birthday.',
      tr: 'Üye 18 yaşını doldurana kadar bildirimlerin bir kopyası bu adrese gider.',
    },
  },
  showreel: { en: 'Showreel', tr: 'Tanıtım videosu' },
  handleOn: { en: '@{{handle}} on {{platform}}', tr: '{{platform}} hesabı: @{{handle}}' },
  nameWithoutLetters: { en: 'A name needs at least one letter.', tr: 'Ad soyad en az bir harf içermeli.' },
  futureBirthDate: { en: 'A birth date cannot be in the future.', tr: 'Doğum tarihi bugünden sonra olamaz.' },
  phoneFault: {
    TOO_SHORT: { en: 'This phone number is too short.', tr: 'Bu telefon numarası çok kısa.' },
    TOO_LONG: { en: 'This phone number is too long.', tr: 'Bu telefon numarası çok uzun.' },
    INVALID_LENGTH: {
      en: 'This phone number has the wrong number of digits.',
      tr: 'Bu telefon numarasında eksik ya da fazla rakam var.',
    },
    INVALID_COUNTRY: { en: 'This country code does not exist.', tr: 'Böyle bir ülke kodu yok.' },
    extension: {
      en: 'Enter a direct number, without an extension.',
      tr: 'Dahili eklemeden, doğrudan aranabilen bir numara yazın.',
    },
    unreadable: {
      en: 'Enter a whole phone number, such as 0501 234 56 78, or start with + and a country code.',
      tr: 'Numarayı 0501 234 56 78 gibi eksiksiz yazın ya da + ve ülke koduyla başlayın.',
    },
  },
  linkFault: {
    tooLong: { en: 'A link can have at most {{max}} characters.', tr: 'Bağlantı en fazla {{max}} karakter olabilir.' },
    insecure: {
      en: 'Only secure links, starting with https://, can be used.',
      tr: 'Yalnızca https:// ile başlayan güvenli bağlantılar kullanılabilir.',
    },
    unreadable: {
      en: 'Enter one web address, such as https://example.com/photos.',
      tr: 'Tek bir internet adresi yazın. Örnek: https://example.com/foto',
    },
  },
  platform: {
    instagram: { en: 'Instagram', tr: 'Instagram' },
    tiktok: { en: 'TikTok', tr: 'TikTok' },
    youtube: { en: 'YouTube', tr: 'YouTube' },
    x: { en: 'X', tr: 'X' },
    facebook: { en: 'Facebook', tr: 'Facebook' },
    vimeo: { en: 'Vimeo', tr: 'Vimeo' },
  },
  handleFault: {
    platform: { en: 'Choose a platform from the list.', tr: 'Listeden bir platform seçin.' },
    spaces: { en: 'A handle cannot contain spaces.', tr: 'Kullanıcı adında boşluk olamaz.' },
    tooLong: {
      en: 'This is too long for a handle or a profile link.',
      tr: 'Bu metin, kullanıcı adı ya da profil bağlantısı için çok uzun.',
    },
    notProfile: {
      en: 'This {{platform}} link does not name a profile. Type the handle.',
      tr: 'Bu {{platform}} bağlantısı bir profile ait değil. Kullanıcı adını yazın.',
    },
    otherPlatform: {
      en: 'This link goes to {{other}}, not {{platform}}.',
      tr: 'Bu bir {{platform}} bağlantısı değil, {{other}} bağlantısı.',
    },
    otherSite: {
      en: 'This link goes to another site, not {{platform}}.',
      tr: 'Bu bir {{platform}} bağlantısı değil; başka bir siteye gidiyor.',
    },
  },
  handleRule: {
    instagram: {
      en: 'On Instagram, a handle has up to 30 letters, digits, dots and underscores.',
      tr: 'Instagram kullanıcı adı en fazla 30 harf, rakam, nokta ve alt çizgiden oluşur; Türkçe karakter içermez.',
    },
    tiktok: {
      en: 'On TikTok, a handle has up to 24 letters, digits, dots and underscores.',
      tr: 'TikTok kullanıcı adı en fazla 24 harf, rakam, nokta ve alt çizgiden oluşur; Türkçe karakter içermez.',
    },
    youtube: {
      en: 'On YouTube, a handle has up to 30 letters, digits, dots, dashes and underscores.',
      tr: 'YouTube kullanıcı adı en fazla 30 harf, rakam, nokta, tire ve alt çizgiden oluşur.',
    },
    x: {
      en: 'On X, a handle has up to 15 letters, digits and underscores.',
      tr: 'X kullanıcı adı en fazla 15 harf, rakam ve alt çizgiden oluşur; Türkçe karakter içermez.',
    },
    facebook: {
      en: 'On Facebook, a handle has up to 50 letters, digits, dots and dashes.',
      tr: 'Facebook kullanıcı adı en fazla 50 harf, rakam, nokta ve tireden oluşur; Türkçe karakter içermez.',
    },
    vimeo: {
      en: 'On Vimeo, a handle has up to 50 letters and digits, and is not a video number.',
      tr: 'Vimeo kullanıcı adı en fazla 50 harf ve rakamdan oluşur; video numarası yazılmaz.',
    },
  },
  file: {
    title: { en: 'Member', tr: 'Üye' },
    call: { en: 'Call the member', tr: 'Üyeyi ara' },
    callGuardian: { en: 'Call the guardian', tr: 'Veliyi ara' },
    withAgency: { en: 'With the agency', tr: 'Ajans işlemleri' },
    contracts: { en: 'Contracts and offers', tr: 'Sözleşmeler ve teklifler' },
    payments: { en: 'Payments', tr: 'Ödemeler' },
    account: { en: 'Account', tr: 'Hesap' },
    accountHint: { en: 'Sign-in, role and access', tr: 'Giriş bilgileri, hesap türü ve durumu' },
  },
  note: {
    title: { en: 'Staff note', tr: 'Ajans notu' },
    add: { en: 'Add a note', tr: 'Not ekle' },
    edit: { en: 'Edit staff note', tr: 'Ajans notunu düzenle' },
    field: { en: 'Note', tr: 'Not' },
    isPrivate: { en: 'The member cannot see this', tr: 'Üye bu notu göremez' },
    hint: {
      en: 'Only staff see it in the app. It is part of the copy that you give on a formal request for their data.',
      tr: 'Uygulamada yalnızca ajans ekibi görür. Üye, verilerini resmî başvuruyla isterse bu not da kendisine verilir.',
    },
    failed: { en: 'The note could not be loaded.', tr: 'Not yüklenemedi.' },
  },
  agencyContact: {
    title: { en: 'Agency contact', tr: 'Ajans iletişim bilgileri' },
    summary: { en: 'Phone, WhatsApp and email', tr: 'Telefon, WhatsApp ve e-posta' },
    intro: {
      en: 'Members call this number from a call sheet. Clients find these details on every card and list that you share.',
      tr: 'Üyeler çekim programından bu numarayı arar. Müşteriler bu bilgileri paylaştığınız her kartta ve listede görür.',
    },
    whatsapp: { en: 'WhatsApp', tr: 'WhatsApp' },
  },
};
