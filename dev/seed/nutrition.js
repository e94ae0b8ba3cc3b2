import { actAs } from '../../test/support/people.js';

const CARD = [
  ['breakfast', 'Yumurta, beyaz peynir, zeytin, domates ve tam buğday ekmeği.'],
  ['breakfast', 'Set erken başlıyorsa akşamdan yoğurtlu, cevizli yulaf hazırlayıp yolda yiyin.'],
  ['lunch', 'Mercimek çorbası, ardından tavuklu ya da nohutlu bulgur. Sette de öğle yemeğini atlamayın.'],
  ['dinner', 'Haftada iki gün balık; yanında pilav ve zeytinyağlı sebze.'],
  ['snack', 'Uzun süren casting günleri için çantanızda fındık ve kuru kayısı bulunsun.'],
  ['hydration', 'Stüdyoya su şişenizi getirin ve her kostüm değişiminde doldurun: ışıklar sıcak olur.'],
];

export default async function seed({ staff, member }) {
  const saved = [];
  for (const [category, text] of CARD) {
    saved.push(await actAs(staff, 'saveRecommendation', { memberId: member.id, category, text }));
  }
  return { recommendationId: saved[0].id };
}
