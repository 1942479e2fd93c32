import type { service as english } from '../en/service';
import type { Japanese } from '../types';

export const service: Japanese<typeof english> = {
  problems: {
    sixDigits: '6桁の数字を入力してください',
    registrationNumber: 'Tに続けて13桁の数字を入力してください',
    repeatedSeat: '同じ名前の席があります',
    repeatedSize: '同じ容量のサイズがあります',
  },
  refusals: {
    passcode_invalid: 'パスコードが正しくありません',
    passcode_window: '終了日時は、開始日時と現在時刻より後にしてください。',
    check_in_locked: 'パスコードを続けて間違えたため、\n5分間チェックインできません。',
    no_visit: '先にお店でチェックインしてください。',
    visit_ended: 'このお客様はすでに退店されています。',
    unknown_seat: 'このお席は現在ご利用いただけません。別のお席をお選びください。',
    seat_required: '先にお席をお選びください。',

    stock_changed: '編集中に在庫が変わりました。最新の数を確認して、もう一度お試しください。',
    stock_too_low: '残りが{{left}}のため、その数は減らせません。',
    stock_too_high: '在庫は{{most}}まで登録できます。',
    menu_full: 'メニューに載せられるのは{{most}}種までです。先にほかのお酒を外してください。',
    menu_archived: 'アーカイブ中のお酒はメニューに載せられません。先にアーカイブから戻してください。',
    menu_no_serving: 'メニューに載せる前に、サイズと価格を登録してください。',

    sold_out: '{{namesJa}}は売り切れか、残りが不足しています。ご注文は確定していません。',
    price_changed: '価格が変更されたため、ご注文は確定していません。新しい合計をご確認ください。',
    temperature_unavailable:
      '{{namesJa}}は、ご指定の温度でご用意できなくなりました。別の温度をお選びください。',
    ordering_paused:
      'ただいま注文の受付を一時停止しています。少しお待ちいただくか、スタッフにお声がけください。',
    order_cancelled: 'この注文はキャンセルされています。',
    order_written_off: 'この注文は損失処理されています。',
    order_not_ready: 'この注文はまだ準備中です。',
    order_not_served: 'お支払いは、ご提供のあとに承ります。',
    order_not_paid: '返金できるのは支払い済みの注文だけです。',
    too_late_to_cancel: 'すでにご用意ができているため、キャンセルできません。',
    reason_required: '理由を入力してください。',
    already_paid: '注文{{number}}番はすでに支払い済みのため、記録しませんでした。',
    payment_pending: 'アプリ決済の結果を確認しています。少し待ってから、もう一度お試しください。',
    refund_unavailable: '決済サービスに接続されていないため、アプリ決済の返金ができません。',
  },
};
