export const accounts = {
  gender: {
    female: { en: 'Female', tr: 'Kadın' },
    male: { en: 'Male', tr: 'Erkek' },
    other: { en: 'Other', tr: 'Diğer' },
  },
  kind: {
    member: { en: 'Member', tr: 'Üye' },
    staff: { en: 'Staff', tr: 'Ajans ekibi' },
    active: { en: 'Active', tr: 'Aktif' },
    inactive: { en: 'Inactive', tr: 'Pasif' },
    deletion_pending: { en: 'Deletion pending', tr: 'Silme talebi var' },
    notInvited: { en: 'Not invited', tr: 'Davet edilmedi' },
    inviting: { en: 'Invitation on its way', tr: 'Davet gönderiliyor' },
    invited: { en: 'Invited', tr: 'Davet edildi' },
    inviteFailed: { en: 'Invitation not sent', tr: 'Davet gönderilemedi' },
    inviteExpired: { en: 'Invitation ran out', tr: 'Davetin süresi doldu' },
  },
  ending: {
    stranger: {
      en: 'Check your details or contact the agency',
      tr: 'Bilgilerinizi kontrol edin ya da ajansla iletişime geçin',
    },
    inactive: { en: 'Account inactive', tr: 'Hesabınız aktif değil' },
    expired: { en: 'Your session has expired. Sign in again.', tr: 'Oturumunuz sona erdi. Yeniden giriş yapın.' },
  },
  address: {
    label: { en: 'Email', tr: 'E-posta' },
    needed: { en: 'Enter an email address.', tr: 'E-posta adresi girin.' },
    tooLong: {
      en: 'An email address can have at most {{max}} characters.',
      tr: 'E-posta adresi en fazla {{max}} karakter olabilir.',
    },
    spaces: { en: 'An email address cannot contain spaces.', tr: 'E-posta adresinde boşluk olamaz.' },
    turkishLetters: {
      en: 'An email address cannot contain ç, ğ, ö, ş or ü.',
      tr: 'E-posta adresinde ç, ğ, ö, ş ve ü harfleri olamaz.',
    },
    partial: {
      en: 'Enter a whole email address, such as name@example.com.',
      tr: 'E-posta adresini eksiksiz yazın. Örnek: ad@example.com',
    },
  },
  password: {
    label: { en: 'Password', tr: 'Şifre' },
    needed: { en: 'Enter your password.', tr: 'Şifrenizi girin.' },
    wrong: { en: 'This password is not right.', tr: 'Şifre yanlış.' },
    tooShort: { en: 'Use at least {{min}} characters.', tr: 'En az {{min}} karakter kullanın.' },
    tooLong: { en: 'Use at most {{max}} characters.', tr: 'En fazla {{max}} karakter kullanın.' },
    same: {
      en: 'Choose a password that differs from the current one.',
      tr: 'Mevcut şifrenizden farklı bir şifre seçin.',
    },
    differ: { en: 'The two passwords differ.', tr: 'Şifreler birbirini tutmuyor.' },
  },
  signIn: { en: 'Sign in', tr: 'Giriş yap' },
  signOut: { en: 'Sign out', tr: 'Çıkış yap' },
  privacy: { en: 'Privacy notice', tr: 'Aydınlatma metni' },
  opening: {
    title: { en: 'Waiting for a connection', tr: 'Bağlantı bekleniyor' },
    message: {
      en: "Your account will open once you're connected.",
      tr: 'İnternete bağlandığınızda hesabınız açılacak.',
    },
  },
  forgot: {
    title: { en: 'Forgot password', tr: 'Şifremi unuttum' },
    intro: {
      en: 'Enter the address you sign in with, and we will send you a link to choose a new password.',
      tr: 'Giriş yaparken kullandığınız adresi yazın, size şifre yenileme bağlantısı gönderelim.',
    },
    submit: { en: 'Send reset link', tr: 'Bağlantıyı gönder' },
    sentTitle: { en: 'Check your email', tr: 'E-postanızı kontrol edin' },
    sentMessage: {
      en: 'If that address has an account, a link to choose a new password is on its way.',
      tr: 'Bu adrese kayıtlı bir hesap varsa şifre yenileme bağlantısı birazdan ulaşır.',
    },
    back: { en: 'Back to sign in', tr: 'Giriş ekranına dön' },
  },
  change: {
    title: { en: 'Change password', tr: 'Şifre değiştir' },
    welcome: {
      en: 'Welcome. Replace the temporary password with one that only you know.',
      tr: 'Hoş geldiniz. Geçici şifrenin yerine yalnızca sizin bildiğiniz bir şifre belirleyin.',
    },
    current: { en: 'Current password', tr: 'Mevcut şifre' },
    next: { en: 'New password', tr: 'Yeni şifre' },
    repeated: { en: 'Repeat new password', tr: 'Yeni şifre (tekrar)' },
    hint: { en: 'At least {{min}} characters.', tr: 'En az {{min}} karakter.' },
    submit: { en: 'Save password', tr: 'Şifreyi kaydet' },
    done: { en: 'Password changed', tr: 'Şifreniz değişti' },
    unsure: {
      en: 'The connection dropped, so your password may already have changed. Save again to make sure.',
      tr: 'Bağlantı koptu; şifreniz değişmiş olabilir. Emin olmak için yeniden kaydedin.',
    },
    notOpened: {
      en: 'Your password has changed, so use the new one from now on. The connection then dropped: save again to open your account.',
      tr: 'Şifreniz değişti, ardından bağlantı koptu. Hesabınızı açmak için bir kez daha kaydedin ve bundan sonra yeni şifrenizi kullanın.',
    },
  },
  settings: {
    title: { en: 'Settings', tr: 'Ayarlar' },
    units: { en: 'Units', tr: 'Ölçü birimi' },
    signOutTitle: { en: 'Sign out?', tr: 'Çıkış yapılsın mı?' },
    signOutMessage: {
      en: 'What is saved on this phone for offline use will be removed.',
      tr: 'İnternetsiz kullanım için bu telefona kaydedilenler silinir.',
    },
  },
  create: {
    title: { en: 'New account', tr: 'Yeni hesap' },
    fullName: { en: 'Full name', tr: 'Ad soyad' },
    emailHint: {
      en: 'A temporary password goes to this address. It works for {{hours}} hours.',
      tr: 'Bu adrese {{hours}} saat geçerli bir geçici şifre gönderilir.',
    },
    language: { en: 'Language of the invitation', tr: 'Davet dili' },
    submit: { en: 'Create account', tr: 'Hesabı oluştur' },
  },
  role: {
    title: { en: 'Role', tr: 'Hesap türü' },
    staffHint: {
      en: "Staff see and edit every member's data.",
      tr: 'Ajans ekibi tüm üyelerin bilgilerini görür ve düzenler.',
    },
    effect: {
      en: '{{name}} will be signed out, and will have the new role at the next sign-in.',
      tr: '{{name}} için açık oturumlar kapatılır. Yeni hesap türü bir sonraki girişte geçerli olur.',
    },
  },
  signInEmail: {
    title: { en: 'Sign-in email', tr: 'Giriş e-postası' },
    effect: {
      en: '{{name}} will be signed out, and will sign in with the new address.',
      tr: '{{name}} bundan sonra yeni adresle giriş yapar. Açık oturumları kapatılır.',
    },
  },
  account: {
    title: { en: 'Account', tr: 'Hesap' },
    status: { en: 'Status', tr: 'Durum' },
    referenceCode: { en: 'Reference code', tr: 'Referans kodu' },
    state: {
      notInvited: {
        en: 'They have not been invited, so they cannot sign in and get no email.',
        tr: 'Henüz davet edilmediği için giriş yapamaz ve kendisine e-posta gitmez.',
      },
      inviting: {
        en: 'Their invitation is waiting for its turn to be sent.',
        tr: 'Daveti sırada, birazdan gönderilecek.',
      },
      invited: {
        en: 'They have not chosen their own password yet. If the email did not arrive, issue another.',
        tr: 'Henüz kendi şifresini belirlemedi. E-posta ulaşmadıysa yeni şifre gönderin.',
      },
      inviteFailed: {
        en: 'Their invitation did not go out. Check the address, and issue a new password.',
        tr: 'Daveti gönderilemedi. Adresi kontrol edip yeni şifre gönderin.',
      },
      inviteExpired: {
        en: 'Their temporary password ran out before they used it. Issue a new one.',
        tr: 'Geçici şifresinin süresi doldu. Yeni şifre gönderin.',
      },
    },
    reissue: { en: 'Issue a new password', tr: 'Yeni şifre gönder' },
    reissueTitle: { en: 'Issue a new password?', tr: 'Yeni şifre gönderilsin mi?' },
    reissueMessage: {
      en: 'It goes to {{email}}. The current password stops working, and {{name}} is signed out.',
      tr: 'Şifre {{email}} adresine gider. {{name}} eski şifresini kullanamaz, açık oturumları kapatılır.',
    },
    reissueConfirm: { en: 'Issue', tr: 'Gönder' },
    mailed: { en: 'Temporary password sent by email', tr: 'Geçici şifre e-postayla gönderildi' },
    notMailed: {
      en: 'The email with the temporary password could not be sent. Check the address and issue another.',
      tr: 'Geçici şifre e-postası gönderilemedi. Adresi kontrol edip yeniden gönderin.',
    },
    deactivate: { en: 'Deactivate account', tr: 'Hesabı pasife al' },
    deactivateTitle: { en: 'Deactivate this account?', tr: 'Hesap pasife alınsın mı?' },
    deactivateMessage: {
      en: '{{name}} is signed out at once. Their data is kept, and you can reactivate them later.',
      tr: '{{name}} artık giriş yapamaz. Bilgileri saklanır; hesabı istediğiniz zaman yeniden açabilirsiniz.',
    },
    deactivateConfirm: { en: 'Deactivate', tr: 'Pasife al' },
    deactivated: { en: 'Account deactivated', tr: 'Hesap pasife alındı' },
    reactivate: { en: 'Reactivate account', tr: 'Hesabı yeniden aç' },
    reactivated: { en: 'Account reactivated', tr: 'Hesap yeniden açıldı' },
  },
  mailProblem: {
    badge: { en: 'Mail is failing', tr: 'E-posta ulaşmıyor' },
    address: {
      en: 'Mail to {{address}} came back: there is no such mailbox. Correct the address.',
      tr: '{{address}} adresine giden e-posta geri döndü; böyle bir posta kutusu yok. Adresi düzeltin.',
    },
    server: {
      en: 'A mail to {{address}} could not be delivered. Check the address, and send a test email from Agency.',
      tr: '{{address}} adresine e-posta iletilemedi. Adresi kontrol edin ve Ajans sekmesinden deneme e-postası gönderin.',
    },
  },
  invite: {
    title: { en: 'Invitations', tr: 'Üye davetleri' },
    one: { en: 'Invite', tr: 'Davet et' },
    question: {
      en: { one: 'Invite {{name}}?', other: 'Invite {{count}} people?' },
      tr: { one: '{{name}} davet edilsin mi?', other: '{{count}} kişi davet edilsin mi?' },
    },
    effect: {
      en: 'An invitation is an email with a temporary password, which works for {{hours}} hours.',
      tr: 'Davet e-postasındaki geçici şifre {{hours}} saat geçerlidir.',
    },
    notArrived: {
      en: 'If someone’s email did not arrive, tap their name to check the address or issue a new password.',
      tr: 'E-postası ulaşmayan varsa adına dokunun; adresini kontrol edebilir, yeni şifre gönderebilirsiniz.',
    },
    queued: {
      en: { one: '{{count}} invitation is on its way', other: '{{count}} invitations are on their way' },
      tr: '{{count}} davet gönderiliyor',
    },
    nobody: { en: 'None of them is waiting for an invitation.', tr: 'Aralarında davet bekleyen yok.' },
    all: { en: 'Invite all ({{count}})', tr: 'Hepsini davet et ({{count}})' },
    ticked: { en: 'Invite the ticked ({{count}})', tr: 'Seçilenleri davet et ({{count}})' },
    search: { en: 'Search by name', tr: 'İsimle arayın' },
    group: {
      waiting: { en: 'Not invited ({{count}})', tr: 'Davet edilmeyen ({{count}})' },
      again: { en: 'To invite again ({{count}})', tr: 'Yeniden davet ({{count}})' },
      invited: { en: 'Invited ({{count}})', tr: 'Davet edilen ({{count}})' },
    },
    empty: {
      waiting: { en: 'Everyone has been invited.', tr: 'Herkes davet edildi.' },
      again: { en: 'No invitation has run out or failed.', tr: 'Süresi dolan ya da gönderilemeyen davet yok.' },
      invited: { en: 'No invitation is open.', tr: 'Bekleyen davet yok.' },
      search: { en: 'Nobody here has that name.', tr: 'Bu listede böyle bir isim yok.' },
    },
    cannotSee: {
      en: {
        one: '{{names}} has not signed in to Kulis yet and cannot see this. Tell them yourself.',
        other: '{{names}} have not signed in to Kulis yet and cannot see this. Tell them yourself.',
      },
      tr: '{{names}} henüz uygulamaya giriş yapmadığı için bunu göremez. Ayrıca haber verin.',
    },
  },
  refusal: {
    lastStaff: {
      en: 'This is the last active staff account. Add another one, and wait until they have signed in.',
      tr: 'Bu, ajans ekibinin son aktif hesabı. Önce ekibe birini ekleyin ve giriş yapmasını bekleyin.',
    },
    addressTaken: {
      en: 'Another account already signs in with this email address.',
      tr: 'Bu e-posta adresiyle giriş yapan başka bir hesap var.',
    },
    importRunning: {
      en: 'A spreadsheet is being imported. Try again when it has finished.',
      tr: 'Şu anda bir üye listesi aktarılıyor. Bittiğinde tekrar deneyin.',
    },
    alreadyCreated: {
      en: 'Your first attempt created this account, without these last edits. Find it in the member list.',
      tr: 'Hesap ilk denemenizde oluşturulmuş, ancak son değişiklikleriniz kaydedilmedi. Hesabı üye listesinde bulabilirsiniz.',
    },
    unchanged: {
      en: 'Choose a new password first. If you just did, update Kulis and sign in with that password.',
      tr: 'Önce yeni bir şifre belirleyin. Az önce belirlediyseniz uygulamayı güncelleyip o şifreyle giriş yapın.',
    },
    ownPassword: { en: 'Change your own password in Settings.', tr: 'Kendi şifrenizi Ayarlar bölümünden değiştirin.' },
    reactivateFirst: { en: 'Reactivate this account first.', tr: 'Önce hesabı yeniden açın.' },
  },
  mail: {
    invitationSubject: { en: 'Your Kulis sign-in details', tr: 'Kulis giriş bilgileriniz' },
    greeting: { en: 'Hello {{name}},', tr: 'Merhaba {{name}},' },
    invited: {
      en: '{{agency}} has set up your sign-in for the Kulis app, where you follow your shoots and keep your sizes current.',
      tr: '{{agency}}, Kulis uygulamasında sizin için bir hesap açtı. Çekimlerinizi buradan takip edebilir, ölçülerinizi güncelleyebilirsiniz.',
    },
    getApp: { en: 'Get the app:', tr: 'Uygulamayı indirin:' },
    iosApp: { en: 'iPhone: {{url}}', tr: 'iPhone: {{url}}' },
    androidApp: { en: 'Android: {{url}}', tr: 'Android: {{url}}' },
    askForApp: {
      en: 'If you do not have the app yet, ask the agency for it.',
      tr: 'Uygulama telefonunuzda yoksa indirme bağlantısını ajanstan isteyin.',
    },
    details: {
      en: 'Email: {{email}}\nTemporary password: {{password}}',
      tr: 'E-posta: {{email}}\nGeçici şifre: {{password}}',
    },
    validFor: {
      en: 'It works for {{hours}} hours. You will choose your own password when you sign in.',
      tr: 'Bu şifre {{hours}} saat geçerlidir. İlk girişte kendi şifrenizi belirleyeceksiniz.',
    },
    changedSubject: {
      signIn: { en: 'Your Kulis sign-in email has changed', tr: 'Kulis giriş e-postanız değişti' },
      contact: { en: 'Your Kulis contact email has changed', tr: 'Kulis iletişim e-postanız değişti' },
    },
    changed: {
      signIn: {
        en: 'The agency has moved your Kulis sign-in from this address to another.',
        tr: 'Ajans, Kulis hesabınızın giriş e-postasını değiştirdi. Artık bu adresle giriş yapılamaz.',
      },
      contact: {
        en: 'Your Kulis profile has a new contact email, so notices will no longer come to this address.',
        tr: 'Kulis profilinizdeki iletişim e-postası değişti. Bildirimler artık bu adrese gelmeyecek.',
      },
    },
    ifUnexpected: {
      en: 'If you did not expect this, contact the agency at once.',
      tr: 'Bu değişiklikten haberiniz yoksa hemen ajansla iletişime geçin.',
    },
  },
};
