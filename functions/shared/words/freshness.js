export const freshness = {
  state: {
    fresh: { en: 'Up to date', tr: 'Güncel' },
    stale: { en: 'Out of date', tr: 'Güncel değil' },
    missing: { en: 'Never confirmed', tr: 'Kontrol edilmemiş' },
  },
  agencyAsked: { en: 'The agency asked {{ago}}', tr: 'Ajans {{ago}} istedi' },
  sizes: {
    question: { en: 'Are your sizes still right?', tr: 'Ölçüleriniz hâlâ aynı mı?' },
    needed: { en: 'The agency needs your sizes', tr: 'Ajans ölçülerinizi bekliyor' },
    lastConfirmed: { en: 'Last confirmed {{ago}}', tr: 'Son kontrol: {{ago}}' },
    stillCorrect: { en: 'Still correct', tr: 'Evet, aynı' },
    update: { en: 'Update', tr: 'Güncelle' },
    confirmed: { en: 'Sizes confirmed', tr: 'Ölçülerinizi onayladınız' },
  },
  polaroids: {
    needed: { en: 'The agency needs new polaroids', tr: 'Ajans yeni polaroidlerinizi bekliyor' },
    due: { en: 'Time for new polaroids', tr: 'Polaroidlerinizi yenileme zamanı' },
    oldest: { en: 'The oldest was taken {{ago}}', tr: 'En eskisi {{ago}} çekildi' },
    awaited: { en: 'Still to take: {{slots}}.', tr: 'Çekilecekler: {{slots}}.' },
    take: { en: 'Take polaroids', tr: 'Polaroid çek' },
  },
  gaps: {
    title: { en: 'Complete your profile', tr: 'Profilinizi tamamlayın' },
    reason: { en: 'Bookers need these to put you forward.', tr: 'Sizi işlere önerebilmemiz için bunlar gerekli.' },
    add: { en: 'Add: {{name}}', tr: 'Ekle: {{name}}' },
    name: {
      gender: { en: 'Gender', tr: 'Cinsiyet' },
      birthDate: { en: 'Birth date', tr: 'Doğum tarihi' },
      guardian: { en: 'Guardian', tr: 'Veli' },
      sizes: { en: 'Sizes', tr: 'Ölçüler' },
      polaroids: { en: 'Polaroids', tr: 'Polaroidler' },
      photo: { en: 'Photo', tr: 'Fotoğraf' },
      phone: { en: 'Phone', tr: 'Telefon' },
      city: { en: 'City', tr: 'Şehir' },
    },
  },
  stale: {
    sizes: { en: 'These sizes are out of date.', tr: 'Bu ölçüler güncel değil.' },
    polaroids: { en: 'These polaroids are out of date.', tr: 'Bu polaroidler güncel değil.' },
  },
  staff: {
    asked: {
      sizes: { en: 'Asked to measure {{moment}}.', tr: 'Ölçü istendi: {{moment}}.' },
      polaroids: { en: 'Asked for polaroids {{moment}}.', tr: 'Polaroid istendi: {{moment}}.' },
    },
    reminded: {
      en: 'Out of date. Kulis sent a reminder {{moment}}.',
      tr: 'Güncel değil. Hatırlatma gönderildi: {{moment}}.',
    },
    noAnswer: { en: 'No answer yet.', tr: 'Henüz yanıt yok.' },
    askFirst: {
      sizes: { en: 'Ask to measure', tr: 'Ölçü iste' },
      polaroids: { en: 'Ask for polaroids', tr: 'Polaroid iste' },
    },
    askAgain: {
      sizes: { en: 'Ask to re-measure', tr: 'Güncel ölçü iste' },
      polaroids: { en: 'Ask for new polaroids', tr: 'Yeni polaroid iste' },
    },
    askedOne: { en: '{{name}} has been asked', tr: 'İstek gönderildi: {{name}}' },
    askMany: {
      sizes: {
        en: { one: 'Ask {{count}} member to measure?', other: 'Ask {{count}} members to measure?' },
        tr: '{{count}} üyeden güncel ölçü istensin mi?',
      },
      polaroids: {
        en: { one: 'Ask {{count}} member for new polaroids?', other: 'Ask {{count}} members for new polaroids?' },
        tr: '{{count}} üyeden yeni polaroid istensin mi?',
      },
    },
    whoIsAsked: {
      en: 'Each gets a notification and an email, unless they are not invited yet or staff have asked them in the last 24 hours.',
      tr: 'Her birine bildirim ve e-posta gider. Henüz davet edilmeyenlere ve son 24 saatte istek gönderilenlere gitmez.',
    },
    ask: { en: 'Ask', tr: 'İste' },
    askedMany: {
      en: { one: 'Asked {{count}} member', other: 'Asked {{count}} members' },
      tr: '{{count}} üyeye istek gönderildi',
    },
    nobodyAsked: {
      en: 'Nothing was sent: they were asked in the last 24 hours, or cannot sign in.',
      tr: 'İstek gönderilmedi: son 24 saatte zaten istenmiş ya da üye uygulamaya giremiyor.',
    },
    needMeasuring: {
      en: { one: '{{count}} needs measuring', other: '{{count}} need measuring' },
      tr: '{{count}} kişinin ölçüsü kontrol edilmeli',
    },
    askThem: { en: 'Ask them', tr: 'Ölçü iste' },
    asking: { en: 'Asking…', tr: 'Gönderiliyor…' },
    tooMany: {
      en: 'Ask at most {{most}} members at once.',
      tr: 'Bir seferde en fazla {{most}} üyeye istek gönderilebilir.',
    },
  },
  notice: {
    sizesAsked: {
      title: { en: 'The agency asks you to check your sizes', tr: 'Ajans ölçülerinizi kontrol etmenizi istiyor' },
      body: { en: 'Confirm or update them from Home.', tr: 'Ana sayfadan onaylayabilir ya da güncelleyebilirsiniz.' },
    },
    sizesDue: {
      title: { en: 'Time to check your sizes', tr: 'Ölçülerinizi kontrol etme zamanı' },
      body: {
        en: 'If nothing has changed, it takes one tap on Home.',
        tr: 'Değişiklik yoksa ana sayfada tek dokunuş yeterli.',
      },
    },
    polaroidsAsked: {
      title: { en: 'The agency asks for new polaroids', tr: 'Ajans sizden yeni polaroid istiyor' },
      body: { en: 'Daylight and a plain wall are all you need.', tr: 'Gün ışığı ve düz bir duvar yeterli.' },
    },
    polaroidsDue: {
      title: { en: 'Time for new polaroids', tr: 'Polaroidlerinizi yenileme zamanı' },
      body: { en: 'Clients want to see how you look today.', tr: 'Müşteriler güncel hâlinizi görmek istiyor.' },
    },
  },
};
