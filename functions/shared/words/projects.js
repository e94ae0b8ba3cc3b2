export const projects = {
  title: { en: 'Project', tr: 'Proje' },
  list: { en: 'Projects', tr: 'Projeler' },
  dates: { en: 'Dates', tr: 'Tarihler' },
  field: {
    title: { en: 'Title', tr: 'Proje adı' },
    client: { en: 'Client', tr: 'Müşteri' },
    role: { en: 'Role', tr: 'Rol' },
    startDate: { en: 'First day', tr: 'İlk gün' },
    endDate: { en: 'Last day', tr: 'Son gün' },
    memberIds: { en: 'People', tr: 'Kişiler' },
  },
  none: { en: 'No projects yet', tr: 'Henüz proje yok' },
  noneHint: {
    en: 'The projects you are cast in will show here.',
    tr: 'Kadrosunda yer aldığınız projeler burada görünür.',
  },
  noShoots: { en: 'No shoots yet', tr: 'Henüz çekim yok' },
  noShootsHint: { en: "You'll hear when you are booked.", tr: 'Bir çekimin kadrosuna alındığınızda haber vereceğiz.' },
  staff: {
    create: { en: 'New project', tr: 'Yeni proje' },
    add: { en: 'Add a project', tr: 'Proje ekle' },
    edit: { en: 'Edit project', tr: 'Projeyi düzenle' },
    noneHint: {
      en: "A project is one client's job, and holds its shoots.",
      tr: 'Bir müşterinin aynı işe ait çekimleri tek projede toplanır.',
    },
    roleHint: {
      en: 'What the talent is booked as, such as Lead model.',
      tr: 'Üyenin bu işteki rolü, örneğin “Ana model”.',
    },
    peopleHint: {
      en: 'Anyone cast in one of its shoots sees the project too.',
      tr: 'Çekimlerin kadrosundaki herkes projeyi zaten görür.',
    },
    newShoot: { en: 'New shoot', tr: 'Yeni çekim' },
    addShoot: { en: 'Add a shoot', tr: 'Çekim ekle' },
    noShootsHint: {
      en: 'Add the first one, or delete the project if it was made by mistake.',
      tr: 'İlk çekimi ekleyin. Projeyi yanlışlıkla açtıysanız silebilirsiniz.',
    },
    delete: { en: 'Delete project', tr: 'Projeyi sil' },
    deleteQuestion: { en: 'Delete this project?', tr: 'Proje silinsin mi?' },
    deleteConsequence: { en: 'This cannot be undone.', tr: 'Bu işlem geri alınamaz.' },
    deleted: { en: 'Project deleted', tr: 'Proje silindi' },
  },
};
