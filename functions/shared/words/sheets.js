export const sheets = {
  title: {
    call: { en: 'Call sheet', tr: 'Çekim programı' },
    sizes: { en: 'Size sheet', tr: 'Ölçü listesi' },
  },
  withPhones: { en: "Include members' phones", tr: 'Üyelerin telefonlarını ekle' },
  withPhonesHint: {
    en: "For someone under 18 it is the guardian's.",
    tr: '18 yaşından küçükler için velinin numarası yazılır.',
  },
  people: { en: 'On this sheet', tr: 'Listede yer alanlar' },
  preview: { en: 'Preview', tr: 'Önizleme' },
  declined: {
    en: "Left out, since they can't make it: {{names}}.",
    tr: 'Gelemeyeceğini bildirenler listeye alınmadı: {{names}}.',
  },
  staleNames: {
    en: 'Marked as having old or unconfirmed sizes: {{names}}.',
    tr: 'Ölçüleri eski ya da kontrol edilmemiş olanlar listede işaretli: {{names}}.',
  },
  ask: { en: 'Ask for fresh sizes', tr: 'Güncel ölçü iste' },
  nobody: { en: 'Nobody is in the cast yet.', tr: 'Kadroda henüz kimse yok.' },
  name: { en: 'Name', tr: 'Ad soyad' },
  phone: { en: 'Phone', tr: 'Telefon' },
  guardianPhone: { en: '{{phone}} (guardian)', tr: '{{phone}} (veli)' },
  minor: { en: 'Under 18', tr: '18 yaş altı' },
  staleSince: { en: 'Old sizes, from {{day}}', tr: 'Eski ölçü: {{day}}' },
  unconfirmed: { en: 'Sizes not confirmed', tr: 'Ölçüleri kontrol edilmedi' },
  asOf: { en: 'As of {{day}}, {{time}}.', tr: '{{day}}, {{time}} itibarıyla.' },
};
