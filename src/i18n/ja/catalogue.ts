import type { catalogue as english } from '../en/catalogue';
import type { Japanese } from '../types';

export const catalogue: Japanese<typeof english> = {
  import: { row: '{{row}}行目', cell: '{{row}}行目・「{{column}}」列' },
  remarks: {
    no_name: 'お酒の名前がないため、この行は取り込みません。',
    not_a_sake: '「{{value}}」は見出しや注記のようなので、取り込みません。',
    extra_cells: '見出しよりセルが多いため、この行は取り込みません。カンマを含む値は " で囲んでください。',
    clash:
      '「{{value}}」は{{otherRow}}行目と名前・蔵元・特定名称・精米歩合が同じため、取り込みません。別のお酒なら名前を変えてください。',
    ambiguous:
      '「{{value}}」に当てはまるお酒が複数あるため、取り込みません。蔵元・特定名称・精米歩合を書き足してください。',
    not_number: '「{{value}}」をひとつの数値として読めないため、このセルは取り込みません。',
    not_whole: '「{{value}}」を整数として読めないため、このセルは取り込みません。',
    not_yen: '「{{value}}」は円ではないため、この価格は取り込みません。',
    not_count: '「{{value}}」では残りの杯数がわからないため、この在庫は取り込みません。',
    out_of_range: '「{{value}}」は{{min}}〜{{max}}の範囲外のため、このセルは取り込みません。',
    too_long: '{{max}}文字を超えているため、このセルは取り込みません。',
    not_kana: '「{{value}}」は漢字を含むため、取り込みません。よみがなは、かなで入力してください。',
    not_prefecture:
      '「{{value}}」は都道府県名ではないため、取り込みません。国外の場合は「海外」と入力してください。',
    not_designation: '「{{value}}」は特定名称ではないため、取り込みません。',
    not_yes_or_no: '「{{value}}」は「はい」「いいえ」のどちらかわからないため、取り込みません。',
    no_price:
      '在庫には、同じ行に価格のあるサイズがひとつ必要です。「{{value}}」は取り込まないので、在庫画面で設定してください。',
    two_prices:
      '{{ml}}mlの価格がほかの列にもあるため、「{{value}}」は取り込みません。この列のサイズを指定してください。',
    too_many_sizes: 'サイズは{{max}}種類までのため、この価格は取り込みません。',
    menu_full: 'メニューは{{max}}種までのため、「{{value}}」は登録のみ行い、メニューには載せません。',
    rounded: '「{{value}}」は四捨五入して{{result}}にします。',
    middle_of_range: '「{{value}}」は中間の{{result}}として登録します。',
    price_lowered: '税込¥{{value}}は税抜にすると端数が出るため、切り捨てて税込¥{{result}}と表示します。',
  },
  problems: {
    eitherName: '日本語か英語の名前を入力してください',
    notKana: 'ひらがなかカタカナで入力してください',
  },
  refusals: {
    name_missing: '日本語か英語の名前を入力してください。',
    brewery_missing: 'その蔵元は見つかりません。もう一度選んでください。',
    brewery_in_use: 'この蔵元のお酒が残っています。先に別の蔵元へ移してください。',
    too_many_sizes: 'サイズは{{limit}}種類まで登録できます。',
    photo_not_image: '写真として読み込めません。JPEGかPNGの画像を選んでください。',
    file_too_large: 'ファイルが{{limit}}MBを超えています。画像を削除するか、ファイルを分けてください。',
    file_unreadable:
      'ファイルを開けません。パスワードなしのCSVかExcelブック（.xlsx）で保存し直してください。',
    workbook_too_large:
      'このブックは展開すると{{limit}}MBを超えます。お酒のリストだけをCSVで保存してください。',
    sheet_too_long: '{{limit}}行を超えています。ファイルを分けて取り込んでください。',
    sheet_empty: 'お酒の行がありません。見出しの行の下に、1行に1種類ずつ入力してください。',
    sheet_open_quote:
      '{{row}}行目の引用符（"）が正しく閉じられていません。直してからもう一度お試しください。',
    sheet_without_names: 'お酒の名前の列が見つかりません。その列の見出しを「酒名」にしてください。',
  },
};
