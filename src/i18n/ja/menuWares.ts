import type { menuWares as english } from '../en/menuWares';
import type { Japanese } from '../types';

export const menuWares: Japanese<typeof english> = {
  wares: {
    sake: '日本酒',
    flights: '飲み比べ',
    count_other: '{{count}}品',
    left: '残り{{left}}',
    allergens: 'アレルゲン：{{allergens}}',
    quantity: '数量',
    fewLeft: '残り{{count}}点のため、ご用意できない場合があります。',
    viewCart_other: 'カートを見る（{{count}}点）',
  },
  flight: {
    pickLead: 'お選びいただいた順にお注ぎします。',
    pickMore: 'あと{{missing}}種お選びください',
    unavailable: 'ただいまご用意できません',
    offerAll: 'この{{sakes}}種を飲み比べる',
    offerSome: 'このうち{{sakes}}種を飲み比べる',
  },
  pricing: {
    title: '価格と消費税',
    step: '価格の付け方を選ぶ',
    stepHint: '税込で入力するか、税抜で入力するか',
    question: '価格は税込ですか？',
    included: {
      label: '税込（内税）',
      example: '900円と入力すると、表示も900円。4杯で3,600円、うち消費税は327円です。',
      field: '税込価格',
    },
    added: {
      label: '税抜（外税）',
      example: '800円と入力すると、表示は880円。お会計では小計に10%を加えます。',
      field: '税抜価格',
    },
    allKept: '登録済みの価格は自動で換算されます。お客様への表示価格は変わりません。',
    lowered_other:
      '登録済みの価格は自動で換算されます。次の{{count}}件は税抜で割り切れないため、表示価格が1円下がります。',
    ordersKept: '受付済みの注文と領収書は変わりません。',
  },
};
