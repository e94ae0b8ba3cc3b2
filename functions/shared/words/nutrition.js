export const nutrition = {
  title: { en: 'Nutrition card', tr: 'Beslenme kartı' },
  categories: { en: 'Categories', tr: 'Öğünler' },
  new: { en: 'New recommendation', tr: 'Yeni öneri' },
  updated: { en: 'Updated {{day}}', tr: 'Güncelleme: {{day}}' },
  category: {
    breakfast: { en: 'Breakfast', tr: 'Kahvaltı' },
    lunch: { en: 'Lunch', tr: 'Öğle' },
    dinner: { en: 'Dinner', tr: 'Akşam' },
    snack: { en: 'Snack', tr: 'Ara öğün' },
    hydration: { en: 'Hydration', tr: 'Su' },
  },
  empty: {
    breakfast: { en: 'No breakfast recommendations', tr: 'Kahvaltı önerisi yok' },
    lunch: { en: 'No lunch recommendations', tr: 'Öğle yemeği önerisi yok' },
    dinner: { en: 'No dinner recommendations', tr: 'Akşam yemeği önerisi yok' },
    snack: { en: 'No snack recommendations', tr: 'Ara öğün önerisi yok' },
    hydration: { en: 'No hydration recommendations', tr: 'Su tüketimi önerisi yok' },
  },
  member: {
    emptyMessage: { en: 'They will appear once the agency adds them.', tr: 'Ajans eklediğinde burada görünecek.' },
    privacy: {
      en: 'Only you and agency staff can see this card.',
      tr: 'Bu kartı yalnızca siz ve ajans ekibi görebilir.',
    },
  },
  staff: {
    emptyMessage: { en: 'Tap + to add one.', tr: 'Eklemek için + simgesine dokunun.' },
    privacy: {
      en: 'Only this member and agency staff can see this card.',
      tr: 'Bu kartı yalnızca üye ve ajans ekibi görebilir.',
    },
  },
  field: {
    category: { en: 'Category', tr: 'Öğün' },
    text: { en: 'Recommendation', tr: 'Öneri' },
  },
  remove: {
    question: { en: 'Remove this recommendation?', tr: 'Bu öneri kaldırılsın mı?' },
    consequence: { en: "It will no longer be on the member's card.", tr: 'Öneri, üyenin kartından silinir.' },
    done: { en: 'Recommendation removed', tr: 'Öneri kaldırıldı' },
  },
  full: {
    en: 'A card holds at most {{most}} recommendations. Remove one first.',
    tr: 'Bir kartta en fazla {{most}} öneri olabilir. Önce birini kaldırın.',
  },
};
