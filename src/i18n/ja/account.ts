import type { account as english } from '../en/account';
import type { Japanese } from '../types';

export const account: Japanese<typeof english> = {
  email: 'メールアドレス',
  password: 'パスワード',
  passwordHint: '{{min}}文字以上',
  showPassword: 'パスワードを表示',
  mailSent: '{{email}} に送信しました',
  legal: { Terms: '利用規約', Privacy: 'プライバシーポリシー' },
  welcome: {
    slides: {
      order: { title: '今夜の一杯を、\nお席から。', line: '本日のお酒と残りの杯数がひと目でわかります。' },
      scan: { title: '一本ごとに、\n物語がある。', line: 'ボトルのQRコードから、蔵と味わいのお話へ。' },
      journal: { title: 'あの「おいしい」を、\n忘れない。', line: '飲んだお酒は自動で記録されます。' },
      badges: { title: '一杯ずつ、\n日本をめぐる。', line: '新しい産地や造りに出会うとバッジが増えます。' },
    },
    signUpWith: { passkey: 'パスキーで新規登録', email: 'メールアドレスで新規登録' },
    signIn: '登録済みの方はログイン',
    signInToDelete: 'データを削除するには、まずログインしてください。',
    ageWarning: '20歳未満の飲酒は法律で禁止されています。',
  },
  signIn: {
    title: 'おかえりなさい',
    hint: 'これまでの記録と領収書をご覧いただけます。',
    action: 'ログイン',
    withPasskey: 'パスキーでログイン',
    or: 'または',
    forgot: 'パスワードをお忘れの方',
    startNew: '新しいアカウントを作る',
  },
  verify: {
    title: 'メールアドレスをご確認ください',
    line: '{{email}} にお送りしたリンクを開いてください。',
    notYet: 'まだ確認できていません。{{email}} の迷惑メールフォルダもご覧ください。',
    resend: '再送する',
    done: '確認しました',
  },
  refusals: {
    wrong_credentials: 'メールアドレスまたはパスワードが正しくありません。',
    email_taken: 'このメールアドレスは登録済みです。ログインするか、別のアドレスをお使いください。',
    email_invalid: 'name@example.com の形式で入力してください',
    password_weak: '推測されやすいパスワードです。数字や記号を含む長いものにしてください。',
    sign_in_again: '安全のため、一度ログアウトし、ログインし直してから変更してください。',
  },
};
