export const print = {
  language: { en: 'Share in', tr: 'Paylaşım dili' },
  shareText: { en: 'Share as text', tr: 'Metin paylaş' },
  sharePdf: { en: 'Share PDF', tr: 'PDF paylaş' },
  progress: { en: 'Loading photos: {{done}} of {{total}}', tr: 'Fotoğraflar hazırlanıyor: {{done}}/{{total}}' },
  failed: {
    en: 'The PDF could not be made. Try again, or share the text.',
    tr: 'PDF oluşturulamadı. Tekrar deneyin ya da metin olarak paylaşın.',
  },
  missingPhotos: {
    title: { en: 'Some photos could not be loaded', tr: 'Bazı fotoğraflar indirilemedi' },
    message: {
      en: 'The PDF would lack photos of {{names}}.',
      tr: 'PDF’te fotoğrafı eksik kalacak kişiler: {{names}}.',
    },
    confirm: { en: 'Share anyway', tr: 'Yine de paylaş' },
  },
  phone: { en: 'Phone: {{number}}', tr: 'Telefon: {{number}}' },
  whatsapp: { en: 'WhatsApp: {{number}}', tr: 'WhatsApp: {{number}}' },
  phoneAndWhatsapp: { en: 'Phone and WhatsApp: {{number}}', tr: 'Telefon ve WhatsApp: {{number}}' },
  noContact: {
    en: "The agency's phone and email are not set, so a client cannot book from this.",
    tr: 'Ajansın telefonu ve e-postası girilmemiş; müşteri size buradan ulaşamaz.',
  },
  addContact: { en: 'Add them', tr: 'Ekle' },
  card: {
    title: { en: 'Size card', tr: 'Tanıtım kartı' },
    fileName: { en: '{{name}} size card', tr: '{{name}} tanıtım kartı' },
    empty: { en: 'No sizes to share yet', tr: 'Henüz paylaşılacak ölçü yok' },
    measureNow: { en: 'Measure now', tr: 'Ölçü al' },
    privacy: {
      en: 'Only what is on this card is shared: no weight, birth date, address or phone.',
      tr: 'Yalnızca bu karttakiler paylaşılır. Kilo, doğum tarihi, adres ve kişisel telefon kartta yer almaz.',
    },
    missing: {
      sizes: { en: 'Sizes not yet confirmed.', tr: 'Ölçüler henüz kontrol edilmedi.' },
      polaroids: {
        en: 'Clients ask for face, half-length and full-length polaroids.',
        tr: 'Müşteriler yüz, yarım boy ve tam boy polaroid ister.',
      },
    },
    refresh: {
      sizes: { en: 'Check them', tr: 'Kontrol et' },
      polaroids: { en: 'Take them', tr: 'Polaroid çek' },
    },
    age: { en: { one: '{{count}} year old', other: '{{count}} years old' }, tr: '{{count}} yaş' },
    ability: {
      languages: { en: 'Languages', tr: 'Diller' },
      skills: { en: 'Skills', tr: 'Yetenekler' },
      showreel: { en: 'Showreel', tr: 'Tanıtım videosu' },
    },
    confirmed: { en: 'Sizes confirmed {{day}}.', tr: 'Son ölçü kontrolü: {{day}}.' },
    polaroids: { en: 'Polaroids taken {{days}}.', tr: 'Polaroid tarihi: {{days}}.' },
    offChart: { en: 'not on the Turkish/EU chart', tr: 'TR/EU tablosunda yok' },
    sizeSystem: {
      en: 'Sizes are Turkish/EU; equivalents vary by brand.',
      tr: 'Bedenler TR/EU ölçüsündedir; karşılıkları markaya göre değişir.',
    },
  },
};
