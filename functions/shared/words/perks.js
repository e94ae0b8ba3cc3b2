export const perks = {
  title: { en: 'Perks', tr: 'Ayrıcalıklar' },
  one: { en: 'Perk', tr: 'Ayrıcalık' },
  new: { en: 'New perk', tr: 'Yeni ayrıcalık' },
  edit: { en: 'Edit perk', tr: 'Ayrıcalığı düzenle' },
  add: { en: 'Add a perk', tr: 'Ayrıcalık ekle' },
  group: {
    service: { en: 'Services', tr: 'Hizmetler' },
    partner: { en: 'Partner perks', tr: 'Anlaşmalı yerler' },
  },
  list: {
    active: {
      label: { en: 'Current', tr: 'Güncel' },
      empty: { en: 'No perks right now', tr: 'Şu an ayrıcalık yok' },
      emptyMessage: {
        en: "The agency's services and partner perks appear here once added.",
        tr: 'Ajansın hizmetleri ve anlaşmalı yerlerdeki fırsatlar burada görünür.',
      },
    },
    expired: {
      label: { en: 'Expired', tr: 'Süresi dolan' },
      empty: { en: 'No expired perks', tr: 'Süresi dolan ayrıcalık yok' },
      emptyMessage: {
        en: "After its last day, a perk leaves the members' list for this one.",
        tr: 'Son günü geçen ayrıcalıklar üyelerin listesinden buraya taşınır.',
      },
    },
  },
  expiredBadge: { en: 'Expired', tr: 'Süresi doldu' },
  noEnd: { en: 'No end date', tr: 'Süresiz' },
  validUntil: { en: 'Valid until {{day}}', tr: 'Son gün: {{day}}' },
  ended: { en: 'Ended {{day}}', tr: 'Sona erdi: {{day}}' },
  code: { en: 'Code', tr: 'Kod' },
  copyCode: { en: 'Copy code', tr: 'Kodu kopyala' },
  field: {
    group: { en: 'Group', tr: 'Grup' },
    title: { en: 'Title', tr: 'Başlık' },
    description: { en: 'Description', tr: 'Açıklama' },
    code: { en: 'Code (optional)', tr: 'Kod (isteğe bağlı)' },
    validUntil: { en: 'Last valid day', tr: 'Son geçerlilik günü' },
  },
  endHint: { en: 'Leave it empty for a perk that does not end.', tr: 'Süresiz bir ayrıcalık için boş bırakın.' },
  remove: {
    question: { en: 'Remove this perk?', tr: 'Bu ayrıcalık kaldırılsın mı?' },
    consequence: {
      en: 'Members will no longer see it or its code.',
      tr: 'Üyeler bu ayrıcalığı ve kodunu artık göremez.',
    },
    done: { en: 'Perk removed', tr: 'Ayrıcalık kaldırıldı' },
  },
};
