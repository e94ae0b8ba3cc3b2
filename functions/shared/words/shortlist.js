export const shortlist = {
  tick: { en: 'Tick {{name}}', tr: 'Seç: {{name}}' },
  tickAll: { en: 'Tick all', tr: 'Hepsini seç' },
  ticked: { en: { one: '{{count}} person ticked', other: '{{count}} people ticked' }, tr: '{{count}} kişi seçildi' },
  showTicked: { en: 'Review', tr: 'Göster' },
  showResults: { en: 'Back to the results', tr: 'Sonuçlara dön' },
  untickAll: { en: 'Untick everyone', tr: 'Seçimi temizle' },
  untickQuestion: { en: 'Untick everyone?', tr: 'Seçim temizlensin mi?' },
  title: { en: 'Ticked', tr: 'Seçilenler' },
  option: { en: 'Option them', tr: 'Opsiyonla' },
  send: { en: 'Send to client', tr: 'Müşteriye gönder' },
  askSizes: { en: 'Ask for fresh sizes', tr: 'Güncel ölçü iste' },
  askPolaroids: { en: 'Ask for polaroids', tr: 'Polaroid iste' },
  invite: { en: 'Invite to Kulis', tr: 'Kulis’e davet et' },
  tooMany: {
    option: {
      en: 'A job takes at most {{max}} people. Untick some first.',
      tr: 'Bir işe en fazla {{max}} kişi eklenebilir. Önce seçimi azaltın.',
    },
    send: {
      en: 'Send at most {{max}} people at a time. Untick some first.',
      tr: 'Bir seferde en fazla {{max}} kişi gönderilebilir. Önce seçimi azaltın.',
    },
  },
  heading: { en: 'Title for the client (optional)', tr: 'Müşterinin göreceği başlık (isteğe bağlı)' },
  defaultHeading: { en: 'Shortlist', tr: 'Önerilerimiz' },
  privacy: {
    en: 'The client gets polaroids, sizes, age and the agency’s contact. No member’s phone, email, address, birth date or weight is sent.',
    tr: 'Müşteriye polaroidler, ölçüler, yaş ve ajansın iletişim bilgileri gider. Üyelerin telefonu, e-postası, adresi, doğum tarihi ve kilosu gönderilmez.',
  },
  nobody: {
    title: { en: 'Nobody to send', tr: 'Gönderilecek kimse yok' },
    hint: { en: 'Go back and tick some active members.', tr: 'Geri dönüp aktif üyelerden seçim yapın.' },
  },
  check: {
    busy: { en: 'Busy on the job’s days: {{names}}', tr: 'İşin tarihinde dolu: {{names}}' },
    sizes: { en: 'Sizes not up to date: {{names}}', tr: 'Ölçüleri kontrol edilmeli: {{names}}' },
    noPhoto: { en: 'No photo: {{names}}', tr: 'Fotoğrafı yok: {{names}}' },
    oldPolaroids: { en: 'Old polaroids: {{names}}', tr: 'Polaroidleri eski: {{names}}' },
    minor: { en: 'Under 18: {{names}}', tr: '18 yaşından küçük: {{names}}' },
  },
  leftOut: {
    en: {
      one: '{{count}} person is not an active member, and is left out.',
      other: '{{count}} people are not active members, and are left out.',
    },
    tr: 'Aktif üye olmayan {{count}} kişi listeye alınmadı.',
  },
  ask: { en: 'Ask them', tr: 'İste' },
};
