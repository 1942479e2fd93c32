import type { menu as english } from '../en/menu';
import type { Japanese } from '../types';
import { menuWares } from './menuWares';

export const menu: Japanese<typeof english> = {
  open: 'メニューを見る',
  paused: 'ただいまご注文の受付を一時停止しています。カートの中身はそのまま残ります。',
  preview_other: 'ただいま{{count}}種をご用意しています',
  list: {
    title: '本日のメニュー',
    add: '{{name}}を追加',
    left: '残り{{count}}杯',
    viewCart_other: 'カートを見る（{{count}}杯）',
    sorts: {
      name: '五十音順',
      taste: '好みに近い順',
      cheapest: '価格の安い順',
      dearest: '価格の高い順',
      rating: '評価の高い順',
      sweetest: '甘口から',
      driest: '辛口から',
    },
    empty: '本日のメニューは準備中です',
    emptyHint: 'お待ちの間に、お酒の一覧をご覧ください。',
    browse: 'お酒をさがす',
    noneOfStyle: '本日、このタイプの\nご用意はありません',
    showAll: 'すべて表示',
  },
  stock: {
    search: '銘柄・蔵元で検索',
    filters: { all: 'すべて', low: '残りわずか', onMenu: '提供中', offMenu: '提供なし' },
    order: '在庫の少ない順',
    onMenu: '{{name}}をメニューに載せる',
    low: '残りわずか',
    setPrices: '価格を設定',
    empty: 'お酒はまだありません',
    emptyHint: 'サイズと価格を登録すると、ここで在庫を管理できます。',
    countOf: '{{name}}を棚卸し',
    units: {
      servings: { label: '杯数で管理', hint: 'サイズごとに残りの杯数を数えます。' },
      ml: { label: '残量（ml）で管理', hint: 'どのサイズの注文も、同じ残量から差し引きます。' },
    },
    servingsOf: '{{ml}} mlの杯数',
    mlLeft: '残量',
    now: '現在 {{left}}。空欄なら変更しません。',
    afresh: 'これまでの在庫数は、この値に置き換わります。',
    saved: '在庫を更新しました',
  },
  ...menuWares,
  problems: {
    nameNeeded: '日本語か英語の名前を入力してください',
    flightTooShort: 'お酒を2種以上選んでください',
    repeatedSize: '同じ容量のサイズがあります',
  },
  refusals: {
    stock_changed: '編集中に在庫が変わりました。最新の数を確認して、もう一度お試しください。',
    stock_too_low: '残りが{{left}}のため、その数は減らせません。',
    stock_too_high: '在庫は{{most}}まで登録できます。',
    menu_full: 'メニューに載せられるのは{{most}}種までです。先にほかのお酒を外してください。',
    wares_full:
      '飲み比べ・料理・ドリンクは合わせて{{most}}品まで登録できます。先に不要なものを削除してください。',
    categories_full: 'カテゴリーは{{most}}個まで登録できます。',
    category_in_use: '先に、このカテゴリーの品を移動または削除してください。',
    category_gone: 'このカテゴリーは削除されました。ほかのカテゴリーを選んでください。',
    menu_archived: 'アーカイブ中のお酒はメニューに載せられません。先にアーカイブから戻してください。',
    menu_no_serving: 'メニューに載せる前に、サイズと価格を登録してください。',
  },
};
