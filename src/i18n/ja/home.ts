import type { home as english } from '../en/home';
import type { Japanese } from '../types';

export const home: Japanese<typeof english> = {
  search: '銘柄・蔵元・産地でさがす',
  scan: 'ボトルをスキャン',
  settings: '設定',
  away: {
    title: 'ようこそ。\nご来店中ですか？',
    line: 'お席から注文できます',
    action: 'チェックイン',
  },
  here: {
    title: '次の一杯は\n何にしますか？',
    checkedIn: 'チェックイン中',
    until: '{{time}}まで',
    action: 'メニューを見る',
  },
  tabDue: '未払い {{amount}}',
  tabHint: '呼び出し・お水・お会計',
  tabLeftOpen: '前回のお会計が残っています',
  menuPreview_other: 'ただいま{{count}}種をご用意しています',
  console: 'スタッフコンソール',
  consoleHint: '注文ボード・在庫・パスコード',
};
