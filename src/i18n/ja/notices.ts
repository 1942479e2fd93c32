import type { notices as english } from '../en/notices';
import type { Japanese } from '../types';

export const notices: Japanese<typeof english> = {
  title: 'お店からのお知らせ',
  listTitle: 'お知らせ',
  new: '新着',
  gone: 'このお知らせは\n掲載を終了しました',
  openMenu: '本日のメニューを見る',
  write: 'お知らせを作成',
  empty: 'お知らせはまだありません',
  emptyHint: '新入荷やイベントをお客様に伝えましょう。\n最新の5件がホームに表示されます。',
  withdraw: {
    label: '「{{title}}」の掲載を終了',
    question: '掲載を終了しますか？',
    effect: 'お客様のホームに表示されなくなります。',
    confirm: '終了する',
  },
  editor: {
    fallback: 'どちらか一方の言語だけでも配信できます。空欄にはもう一方の内容が表示されます。',
    languageJa: '日本語',
    languageEn: '英語',
    titleJa: 'タイトル（日本語）',
    bodyJa: '本文（日本語）',
    titleEn: 'タイトル（英語）',
    bodyEn: '本文（英語）',
    publish: '配信する',
    question: 'このお知らせを配信しますか？',
    effect: 'ホームに掲載され、通知をオンにしているお客様に届きます。通知は取り消せません。',
    confirm: '今すぐ配信',
    published: 'お知らせを配信しました',
  },
  problems: { eitherLanguage: '日本語か英語のどちらかで入力してください' },
  settings: {
    title: '通知',
    order: '注文の状況',
    orderHint: 'お酒のご用意ができたときなど',
    notice: 'お店からのお知らせ',
    noticeHint: '新入荷やイベントのご案内',
    off: '通知がオフになっています',
    offHint: 'タップしてオンにできます。\n注文の状況はアプリでも確認できます。',
    inBrowser: 'ブラウザの設定で、このサイトの通知を許可してください。',
  },
};
