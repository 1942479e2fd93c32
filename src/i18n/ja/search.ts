import type { search as english } from '../en/search';
import type { Japanese } from '../types';

export const search: Japanese<typeof english> = {
  placeholder: '銘柄・蔵元・産地でさがす',
  approximate_other: '一致なし・近い候補{{count}}種',
  onMenu: '提供中',
  recentSearches: '最近の検索',
  forget: '「{{text}}」を検索履歴から削除',
  recentlyViewed: '最近見たお酒',
  forgetViewed: '最近見たお酒をクリア',
  sorts: {
    tonight: '提供中を優先',
    match: '関連度順',
    rating: '評価の高い順',
    ratingCount: '評価の多い順',
    name: '五十音順',
    polishing: '精米歩合の低い順',
  },
  nothing: {
    title: '「{{text}}」は見つかりませんでした',
    hint: 'キーワードを減らすか、\n蔵元や都道府県でお試しください。',
  },
  filteredOut: {
    title: '条件に合うお酒がありません',
    hint_other: '絞り込みを解除すると{{count}}種あります。',
  },
  empty: {
    title: 'お酒はまだ登録されていません',
    hint: 'ただいま準備中です。本日のお酒はスタッフにお尋ねください。',
    staffHint: '登録したお酒は、すぐに検索できます。',
    add: '最初のお酒を登録',
  },
  filters: {
    onMenu: '提供中',
    styles: 'タイプ',
    prefectures: '産地',
    breweryId: '蔵元',
    polishing: '精米歩合',
    andMore: '{{first}} ほか{{more}}件',
    clearAll: '絞り込みを解除',
    show_other: '{{count}}種を表示',
    junmaiHint: '「純米」には、特別純米・純米吟醸・純米大吟醸も含まれます。',
    wholeRegion: '{{region}}すべて',
    breweryPlaceholder: '蔵元名・都道府県',
    noBrewery: '該当する蔵元がありません',
    polishingHint: 'お米を磨いて残った割合です。数字が小さいほど、繊細で華やかな味わいになる傾向があります。',
    atMost: '{{max}}%以下',
    atLeast: '{{min}}%以上',
    between: '{{min}}〜{{max}}%',
    min: '下限（%）',
    max: '上限（%）',
  },
  noMatch: {
    title: '該当するお酒がありません',
    hint: '名前の一部や、かな・ローマ字でも検索できます。',
    reset: 'すべて表示',
  },
};
