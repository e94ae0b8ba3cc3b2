export const payments = {
  title: { en: 'Payments', tr: 'Ödemeler' },
  amount: { en: 'Amount', tr: 'Tutar' },
  type: {
    charge: { en: 'Charge', tr: 'Borç' },
    payment: { en: 'Payment', tr: 'Ödeme' },
    adjustment: { en: 'Adjustment', tr: 'İndirim' },
  },
  method: {
    card: { en: 'Card payment', tr: 'Kartla ödeme' },
    transfer: { en: 'Bank transfer', tr: 'Havale/EFT' },
    other: { en: 'Cash or other', tr: 'Nakit veya diğer' },
  },
  balance: {
    owedLabel: { en: 'Balance', tr: 'Kalan borç' },
    creditLabel: { en: 'In credit', tr: 'Alacak' },
    owed: { en: '{{amount}} outstanding', tr: 'Kalan borç: {{amount}}' },
    credit: { en: '{{amount}} in credit', tr: 'Alacağınız: {{amount}}' },
    settled: { en: 'Nothing outstanding', tr: 'Borcunuz yok' },
    pending: { en: 'Payment pending', tr: 'Ödeme beklemede' },
    overdue: { en: '{{amount}} overdue', tr: 'Gecikmiş taksit: {{amount}}' },
    late: { en: '{{amount}} late since {{day}}', tr: 'Vadesi geçen borç: {{amount}} ({{day}})' },
    nextInstallment: { en: 'Next installment {{amount}} on {{day}}', tr: 'Sıradaki taksit: {{amount}} ({{day}})' },
    nextCharge: { en: 'Next due {{amount}} on {{day}}', tr: 'Sıradaki ödeme: {{amount}} ({{day}})' },
  },
  schedule: {
    title: { en: 'Installments', tr: 'Taksitler' },
    progress: { en: '{{paid}} of {{total}} paid', tr: '{{paid}}/{{total}} ödendi' },
    number: { en: 'No. {{no}}', tr: '{{no}}. taksit' },
    due: { en: 'due {{day}}', tr: 'son ödeme {{day}}' },
    left: { en: '{{amount}} left', tr: 'kalan {{amount}}' },
    showAll: { en: 'Show all {{total}} installments', tr: '{{total}} taksitin tümünü göster' },
  },
  badge: {
    paid: { en: 'Paid', tr: 'Ödendi' },
    overdue: { en: 'Overdue', tr: 'Gecikmiş' },
    late: { en: 'Late', tr: 'Vadesi geçti' },
    pending: { en: 'Pending', tr: 'Beklemede' },
    succeeded: { en: 'Succeeded', tr: 'Başarılı' },
    failed: { en: 'Failed', tr: 'Başarısız' },
    mismatch: { en: 'Wrong amount', tr: 'Tutar farklı' },
    unconfirmed: { en: 'Unconfirmed', tr: 'Doğrulanmadı' },
    reversal: { en: 'Reversal', tr: 'Ters kayıt' },
    reversed: { en: 'Reversed', tr: 'İptal edildi' },
  },
  history: {
    title: { en: 'History', tr: 'Hesap hareketleri' },
    empty: { en: 'No charges or payments yet', tr: 'Henüz borç ya da ödeme yok' },
    emptyForMember: {
      en: 'You owe nothing. When the agency adds a charge, you will be notified and can pay it here.',
      tr: 'Borcunuz yok. Ajans bir borç eklediğinde bildirim alır, buradan ödeyebilirsiniz.',
    },
    emptyForStaff: {
      en: "Add a charge to start this member's balance.",
      tr: 'Eklediğiniz borç ve ödemeler burada görünür.',
    },
  },
  obstacle: {
    deletion: {
      en: 'Card payments are off while your deletion request is pending.',
      tr: 'Hesap silme talebiniz beklemedeyken kartla ödeme yapamazsınız.',
    },
    pending: {
      en: 'A card payment is pending. Finish or cancel it before you start another.',
      tr: 'Bekleyen bir kart ödemeniz var. Yenisine başlamadan önce onu tamamlayın ya da iptal edin.',
    },
    open: { en: 'Open payment', tr: 'Ödemeyi aç' },
    nothingOwed: { en: 'You owe nothing.', tr: 'Borcunuz yok.' },
    tooLittle: { en: 'A card payment must be at least {{amount}}.', tr: 'Kartla en az {{amount}} ödenebilir.' },
    noGateway: {
      en: 'The agency has not set up card payments. You can pay by bank transfer.',
      tr: 'Ajans henüz kartla ödeme almıyor. Havale/EFT ile ödeyebilirsiniz.',
    },
  },
  pay: {
    title: { en: 'Pay by card', tr: 'Kartla öde' },
    submit: { en: 'Pay', tr: 'Öde' },
    submitAmount: { en: 'Pay {{amount}}', tr: '{{amount}} öde' },
    installment: { en: 'Next installment', tr: 'Sıradaki taksit' },
    charge: { en: 'Next due', tr: 'Sıradaki ödeme' },
    whole: { en: 'Whole balance', tr: 'Borcun tamamı' },
    installmentsFirst: {
      en: 'A payment covers installments before any other charge.',
      tr: 'Ödemeniz önce taksitlerden, sonra diğer borçlardan düşülür.',
    },
    secure: {
      en: "You enter your card on the bank's 3D Secure page. Kulis never sees its number.",
      tr: 'Kart bilgilerinizi bankanın 3D Secure sayfasına girersiniz. Kulis kart numaranızı görmez.',
    },
  },
  card: {
    pending: {
      title: { en: 'Waiting for your bank', tr: 'Bankanızdan yanıt bekleniyor' },
      message: {
        en: "Finish on the bank's 3D Secure page. The result will show here.",
        tr: 'Ödemeyi bankanın 3D Secure sayfasında tamamlayın. Sonucu burada göreceksiniz.',
      },
    },
    overtaken: {
      title: { en: 'Your balance has gone down', tr: 'Borcunuz azaldı' },
      message: {
        en: 'You no longer owe this much. Cancel this payment.',
        tr: 'Artık bu kadar borcunuz yok. Bu ödemeyi iptal edin.',
      },
    },
    succeeded: {
      title: { en: 'Payment received', tr: 'Ödemeniz alındı' },
      message: { en: 'Thank you.', tr: 'Teşekkür ederiz.' },
    },
    reversed: {
      title: { en: 'Payment reversed', tr: 'Ödeme kaydı iptal edildi' },
      message: {
        en: 'The agency has taken this payment off your account. Ask them about any refund to your card.',
        tr: 'Ajans bu ödemenin kaydını iptal etti. Kartınıza iade için ajansla görüşün.',
      },
    },
    declined: {
      title: { en: 'Payment declined', tr: 'Ödeme reddedildi' },
    },
    cancelled: {
      title: { en: 'Payment cancelled', tr: 'Ödeme iptal edildi' },
    },
    expired: {
      title: { en: 'Payment not completed in time', tr: 'Ödeme zamanında tamamlanmadı' },
    },
    mismatch: {
      title: { en: 'The bank reported a different amount', tr: 'Banka farklı bir tutar bildirdi' },
    },
    unconfirmed: {
      title: { en: 'The bank never confirmed this payment', tr: 'Banka bu ödemenin sonucunu bildirmedi' },
    },
    unknown: {
      title: { en: 'Update the app to see this result', tr: 'Sonucu görmek için uygulamayı güncelleyin' },
    },
    uncharged: {
      en: 'Your card was not charged, and your balance is unchanged.',
      tr: 'Kartınızdan para çekilmedi, borcunuz değişmedi.',
    },
    inDoubt: {
      en: 'The agency has been told, and will record whatever your card was charged. Ask them before you pay again.',
      tr: 'Ajansa haber verildi; kartınızdan çekilen tutar hesabınıza işlenecek. Yeniden ödemeden önce ajansla görüşün.',
    },
    started: { en: 'Started', tr: 'İşlem zamanı' },
    reference: { en: 'Bank reference', tr: 'Banka işlem numarası' },
    resume: { en: 'Continue', tr: 'Devam et' },
    cancel: { en: 'Cancel payment', tr: 'Ödemeyi iptal et' },
    bankSilent: {
      en: 'The bank could not be reached, so this payment is still pending. Try again in a moment.',
      tr: 'Bankaya ulaşılamadı, ödeme hâlâ beklemede. Birazdan tekrar deneyin.',
    },
    pageDidNotOpen: {
      en: "The bank's page did not open. Tap Continue to try again.",
      tr: 'Bankanın sayfası açılmadı. Yeniden denemek için “Devam et” düğmesine dokunun.',
    },
    backToApp: { en: 'Return to Kulis', tr: 'Kulis uygulamasına dön' },
  },
  bank: {
    title: { en: 'Bank details', tr: 'Banka bilgileri' },
    name: { en: 'Bank name', tr: 'Banka adı' },
    holder: { en: 'Account holder', tr: 'Hesap sahibi' },
    iban: { en: 'IBAN', tr: 'IBAN' },
    code: { en: 'Reference code', tr: 'Referans kodu' },
    copy: { en: 'Copy {{label}}', tr: 'Kopyala: {{label}}' },
    useCode: {
      en: 'Put this in the description of your transfer, so the agency knows it is yours.',
      tr: 'Ödemenin sizden geldiği anlaşılsın diye bu kodu açıklama alanına yazın.',
    },
    whenRecorded: {
      en: 'Your balance changes once the agency has recorded the transfer.',
      tr: 'Ajans havalenizi kaydettiğinde borcunuz güncellenir.',
    },
    none: { en: 'No bank details yet', tr: 'Henüz banka bilgisi yok' },
    noneMessage: { en: 'They will appear here once the agency adds them.', tr: 'Ajans eklediğinde burada görünecek.' },
    seenByAll: {
      en: 'Every member sees these, and sends their transfers here.',
      tr: 'Tüm üyeler bu bilgileri görür ve havalelerini bu hesaba gönderir.',
    },
  },
  iban: {
    needed: { en: 'Enter the IBAN.', tr: 'IBAN girin.' },
    noCountry: { en: 'An IBAN starts with a country code, such as TR.', tr: 'IBAN, TR gibi bir ülke koduyla başlar.' },
    wrongLength: {
      en: 'An IBAN that starts with {{country}} has {{length}} characters. This has {{typed}}.',
      tr: '{{country}} ile başlayan IBAN {{length}} karakter olur. Siz {{typed}} karakter girdiniz.',
    },
    mistyped: {
      en: 'One of the characters in this IBAN is wrong. Compare it with the one from the bank.',
      tr: 'IBAN içinde yanlış bir karakter var. Bankanın verdiği numarayla karşılaştırın.',
    },
  },
  staff: {
    cardPending: {
      en: 'A card payment is pending. The balance does not include it yet.',
      tr: 'Bekleyen bir kart ödemesi var. Henüz borçtan düşülmedi.',
    },
    description: { en: 'Description', tr: 'Açıklama' },
    optionalDescription: { en: 'Description (optional)', tr: 'Açıklama (isteğe bağlı)' },
    memberSees: { en: 'The member sees this in their history.', tr: 'Üye bunu hesap hareketlerinde görür.' },
    dueDate: { en: 'Due date (optional)', tr: 'Son ödeme tarihi (isteğe bağlı)' },
    method: { en: 'Paid by', tr: 'Ödeme şekli' },
    theirCode: {
      en: 'Their transfers carry the reference code {{code}}.',
      tr: 'Üyenin havale referans kodu: {{code}}',
    },
    scholarship: { en: 'For a scholarship (optional)', tr: 'İlgili burs (isteğe bağlı)' },
    noScholarship: { en: 'None', tr: 'Yok' },
  },
  record: {
    charge: {
      open: { en: 'Add charge', tr: 'Borç ekle' },
      title: { en: 'New charge', tr: 'Yeni borç' },
      submit: { en: 'Charge', tr: 'Borç ekle' },
      submitAmount: { en: 'Charge {{amount}}', tr: '{{amount}} borç ekle' },
      effect: { en: 'Raises what the member owes.', tr: 'Üyenin borcunu artırır.' },
    },
    payment: {
      open: { en: 'Record payment', tr: 'Ödeme kaydet' },
      title: { en: 'Received payment', tr: 'Alınan ödeme' },
      submit: { en: 'Record', tr: 'Ödemeyi kaydet' },
      submitAmount: { en: 'Record {{amount}}', tr: '{{amount}} ödeme kaydet' },
      effect: {
        en: 'Money that has reached the agency. Card payments record themselves.',
        tr: 'Ajansa ulaşan tutar. Kart ödemeleri kendiliğinden kaydedilir.',
      },
    },
    adjustment: {
      open: { en: 'Add adjustment', tr: 'İndirim ekle' },
      title: { en: 'New adjustment', tr: 'Yeni indirim' },
      submit: { en: 'Deduct', tr: 'Borçtan düş' },
      submitAmount: { en: 'Deduct {{amount}}', tr: 'Borçtan {{amount}} düş' },
      effect: {
        en: 'Lowers what the member owes, as for a scholarship or a discount.',
        tr: 'Burs ya da indirim tutarı üyenin borcundan düşülür.',
      },
    },
  },
  reverse: {
    title: { en: 'Reverse an entry', tr: 'Kayıt iptali' },
    submit: { en: 'Reverse entry', tr: 'Kaydı iptal et' },
    confirm: { en: 'Reverse', tr: 'İptal et' },
    done: { en: 'Entry reversed', tr: 'Kayıt iptal edildi' },
    question: {
      charge: { en: 'Reverse this charge?', tr: 'Bu borç iptal edilsin mi?' },
      payment: { en: 'Reverse this payment?', tr: 'Bu ödeme kaydı iptal edilsin mi?' },
      adjustment: { en: 'Reverse this adjustment?', tr: 'Bu indirim iptal edilsin mi?' },
    },
    lowers: {
      en: 'The balance goes down by {{amount}}. Its installments go too, and come back if you enter its correction.',
      tr: 'Borç {{amount}} azalır. Bu borcun taksitleri de kalkar; düzeltme kaydı girerseniz taksitler geri gelir.',
    },
    raises: { en: 'The balance goes up by {{amount}}.', tr: 'Borç {{amount}} artar.' },
    howItWorks: {
      en: 'An entry is never edited. Reversing adds its opposite, and both stay in the history.',
      tr: 'Kayıtlar değiştirilemez. İptal ettiğinizde ters kayıt eklenir; ikisi de hesap hareketlerinde kalır.',
    },
    noRefund: {
      en: 'This does not refund the card. Do that at the gateway, under {{reference}}.',
      tr: 'Bu işlem karta iade yapmaz. İadeyi sanal POS panelinden yapın. İşlem numarası: {{reference}}',
    },
    reason: { en: 'Reason (optional)', tr: 'Gerekçe (isteğe bağlı)' },
  },
  correction: {
    label: { en: 'Corrects a reversed entry', tr: 'İptal edilen bir kaydın düzeltmesi mi?' },
    none: { en: 'No, this is a new entry', tr: 'Hayır, yeni kayıt' },
    ofCharge: {
      en: 'A correction takes over the installments of the reversed charge.',
      tr: 'Düzeltme kaydı, iptal edilen borcun taksitlerini devralır.',
    },
    ofCredit: {
      en: "A correction counts in the reversed entry's place, so a corrected deposit pays no installment.",
      tr: 'Düzeltme, iptal edilen kaydın yerine geçer. Düzeltilen peşinat taksitlerden düşülmez.',
    },
  },
  plan: {
    title: { en: 'Installment plan', tr: 'Taksit planı' },
    start: { en: 'Start plan', tr: 'Planı başlat' },
    replace: { en: 'Replace plan', tr: 'Planı değiştir' },
    replaces: {
      en: 'This replaces the current plan. Earlier payments do not count toward the new one.',
      tr: 'Bu plan mevcut planın yerine geçer. Önceki ödemeler yeni taksitlerden düşülmez.',
    },
    total: { en: 'Total', tr: 'Toplam tutar' },
    balanceIs: { en: 'The balance is {{amount}}.', tr: 'Kalan borç: {{amount}}' },
    count: { en: 'Monthly installments', tr: 'Taksit sayısı (ay)' },
    firstDueDate: { en: 'First due date', tr: 'İlk taksit tarihi' },
    preview: { en: 'Schedule', tr: 'Ödeme takvimi' },
    end: { en: 'End current plan', tr: 'Mevcut planı sonlandır' },
    endQuestion: { en: 'End the current plan?', tr: 'Mevcut plan sonlandırılsın mı?' },
    endConsequence: {
      en: 'The balance stays the same, with no installments.',
      tr: 'Borç aynı kalır, taksitler kalkar.',
    },
    endConfirm: { en: 'End plan', tr: 'Sonlandır' },
    ended: { en: 'Plan ended', tr: 'Plan sonlandırıldı' },
  },
  debtors: {
    title: { en: 'Who owes', tr: 'Borcu olanlar' },
    summary: { en: 'Balances, with the overdue first', tr: 'Gecikenler en üstte' },
    pastDue: { en: 'Past due', tr: 'Ödemesi gecikenler' },
    others: { en: 'Not past due', tr: 'Gecikmesi olmayanlar' },
    empty: { en: 'Nobody owes anything', tr: 'Borcu olan üye yok' },
    emptyMessage: {
      en: 'A member appears here once they have a balance to pay.',
      tr: 'Borcu olan üyeler burada listelenir.',
    },
  },
  fault: {
    noAmount: { en: 'Enter an amount.', tr: 'Tutar girin.' },
    tooLittle: { en: 'Enter at least {{amount}}.', tr: 'En az {{amount}} girin.' },
    overBalance: {
      en: 'The amount cannot be more than the balance of {{amount}}.',
      tr: 'Tutar, kalan borcu ({{amount}}) aşamaz.',
    },
    nothingOwed: { en: 'Nothing is owed.', tr: 'Ödenecek borç yok.' },
    count: { en: 'Enter a whole number from 1 to {{most}}.', tr: '1 ile {{most}} arasında bir tam sayı girin.' },
    smallInstallments: {
      en: 'Each installment must be at least {{amount}}.',
      tr: 'Her taksit en az {{amount}} olmalı.',
    },
  },
  refusal: {
    replaced: {
      en: 'That entry can no longer be corrected. Check the history: a colleague may have done it.',
      tr: 'Bu kayıt artık düzeltilemez. Hesap hareketlerine bakın; başka biri düzeltmiş olabilir.',
    },
    notCredited: {
      en: 'This payment was not credited, so it cannot be reversed.',
      tr: 'Bu ödeme hesaba işlenmediği için iptal edilemez.',
    },
    isReversal: {
      en: 'A reversal cannot be reversed. Record the entry again instead.',
      tr: 'Ters kayıt iptal edilemez. Kaydı yeniden girin.',
    },
    reversed: { en: 'This entry has already been reversed.', tr: 'Bu kayıt zaten iptal edilmiş.' },
  },
  doubt: {
    unconfirmed: {
      en: 'The bank never said how payment {{reference}} ended.',
      tr: 'Banka, {{reference}} numaralı ödemenin sonucunu bildirmedi.',
    },
    mismatch: {
      en: 'The card was charged {{taken}} instead of {{asked}}, under {{reference}}.',
      tr: '{{reference}} numaralı işlemde karttan {{asked}} yerine {{taken}} çekildi.',
    },
    foreignAmount: { en: '{{amount}} {{currency}}', tr: '{{amount}} {{currency}}' },
  },
  notice: {
    recorded: {
      charge: { en: 'A charge was added to your balance', tr: 'Hesabınıza borç eklendi' },
      payment: { en: 'Your payment was received', tr: 'Ödemeniz alındı' },
      adjustment: { en: 'Your balance was reduced', tr: 'Borcunuza indirim uygulandı' },
    },
    reversed: {
      charge: { en: 'Charge reversed', tr: 'Bir borç kaydınız iptal edildi' },
      payment: { en: 'Payment reversed', tr: 'Bir ödeme kaydınız iptal edildi' },
      adjustment: { en: 'Adjustment reversed', tr: 'Bir indirim kaydınız iptal edildi' },
    },
    planStarted: { en: 'You have a new installment plan', tr: 'Yeni taksit planınız hazır' },
    planTerms: {
      en: { one: '{{amount}} in {{count}} installment', other: '{{amount}} in {{count}} installments' },
      tr: '{{count}} taksitte toplam {{amount}}',
    },
    planEnded: { en: 'Your installment plan has ended', tr: 'Taksit planınız sonlandırıldı' },
    sameBalance: { en: 'Your balance is unchanged.', tr: 'Borcunuz değişmedi.' },
    installment: {
      due: {
        title: { en: 'An installment is due soon', tr: 'Taksit gününüz yaklaşıyor' },
        body: { en: '{{amount}} is due on {{day}}.', tr: '{{amount}} için son ödeme tarihi: {{day}}' },
      },
      overdue: {
        title: { en: 'An installment is overdue', tr: 'Gecikmiş bir taksitiniz var' },
        body: { en: '{{amount}} was due on {{day}}.', tr: '{{amount}} için son ödeme tarihi geçti: {{day}}' },
      },
    },
    cardPaid: { en: 'Your card payment was received', tr: 'Kart ödemeniz alındı' },
    cardFailed: {
      declined: { en: 'Your card payment was declined', tr: 'Kart ödemeniz reddedildi' },
      expired: { en: 'Your card payment was not completed', tr: 'Kart ödemeniz tamamlanmadı' },
    },
    cardInDoubt: { en: 'The agency is checking your card payment', tr: 'Ajans kart ödemenizi kontrol ediyor' },
    cardNeedsChecking: { en: 'A card payment needs checking', tr: 'Kontrol edilmesi gereken bir kart ödemesi var' },
    notCredited: {
      en: 'Nothing was credited: record what the gateway shows. {{doubt}}',
      tr: 'Hesaba bir şey işlenmedi: sanal POS panelinde görünen tutarı kaydedin. {{doubt}}',
    },
    creditedAfterAll: {
      en: 'The bank has confirmed it after all. If you recorded it yourself, reverse that entry.',
      tr: 'Banka ödemeyi sonradan onayladı. Siz de elle kaydettiyseniz o kaydı iptal edin.',
    },
  },
};
