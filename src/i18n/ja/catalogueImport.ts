import type { catalogueImport as english } from '../en/catalogueImport';
import type { Japanese } from '../types';

export const catalogueImport: Japanese<typeof english> = {
  title: '取り込み・書き出し',
  chooseFile: 'ファイルを選ぶ',
  export: '今のリストをExcel用に書き出す',
  confirm_other: '{{count}}種を取り込む',
  saving: '取り込んでいます…',
  savingHint: 'アプリを開いたままお待ちください。この間も注文は受け付けられます。',
  stopped: '取り込みが途中で止まりました',
  stoppedHint: '保存済みの分は残っています。再開しても重複しません。',
  carryOn: '再開する',
  intro: {
    title: 'お酒のリストをまとめて登録',
    limits: 'Excel（.xlsx）かCSV。{{mb}}MB・{{rows}}行まで。',
    shape: 'お手元の表をそのまま使えます。見出しは日本語でも英語でもよく、必須なのは酒名だけです。',
    preview: '保存の前に、変更内容を確認できます。',
    again: '何度取り込んでも、QRコード・評価・在庫はそのまま。空欄で情報が消えることもありません。',
  },
  columns: {
    title: '列の対応は合っていますか？',
    hint: 'タップすると変更できます。',
    sheets: '取り込むシート（1回につき1枚）',
    leftOut: '取り込まない',
    blank: '（空欄）',
    whatIsIn: '「{{heading}}」列の内容は？',
    whichSize: '「{{heading}}」列のサイズは？',
    sizeHint: 'サイズが1種類だけの表や、行ごとに書かれている表では不要です。',
    example: '例：{{sample}}',
    no: 'いいえ（取り込まない）',
    yes: 'はい',
    questions: {
      price: '「{{heading}}」は、お客様に提供する価格ですか？',
      stock: '「{{heading}}」は、残りの杯数ですか？',
      servingMl: '「{{heading}}」は、お客様に提供する量ですか？',
      text: '「{{heading}}」をお客様に公開しますか？',
      other: '「{{heading}}」を「{{field}}」として取り込みますか？',
    },
  },
  lacking: {
    name: 'お酒の名前が入っている列を選んでください。',
    sizes:
      '同じサイズの価格の列が複数あります。それぞれのサイズを指定するか、片方を「取り込まない」にしてください。',
    tax: '税込か税抜かを選んでください。',
    size: '何mlの価格かを選んでください。',
    matches: 'すべての行に答えると、次へ進めます。',
  },
  prices: {
    tax: '表の価格は税込ですか？',
    taxInHeadings: '税込・税抜は\n見出しのとおりに読み込みます',
    hint: 'お客様には、消費税10%込みの価格を表示します。',
    included: '税込',
    includedExample: '表の¥880は、メニューでも¥880',
    excluded: '税抜',
    excludedExample: '表の¥800は、メニューでは¥880',
    barAddsTax:
      'お店の設定が「税抜（外税）」のため、¥600は¥599になります。管理者が「税込（内税）」に切り替えると、表のとおりの価格になります。',
    switch: 'お店の価格設定を変更',
    size: '何mlの価格ですか？',
    sizeHint: '表にサイズが書かれていない価格に使います。',
  },
  matches: {
    title: '登録済みのお酒と同じですか？',
    titleHint:
      'よく似たお酒が登録されています。同じお酒なら、ラベル・評価・在庫はそのままで内容を更新します。',
    same: '「{{name}}」と同じ',
    new: '別のお酒として追加',
    allSame: '未回答の{{rest}}件はすべて同じお酒',
    allNew: '未回答の{{rest}}件はすべて別のお酒',
    archivedTitle: 'アーカイブから戻しますか？',
    archivedTitleHint: '価格と在庫があるお酒は、戻すとメニューに載ります。',
    archived: '「{{name}}」はアーカイブ済みです',
    restore: '元に戻す',
    keepArchived: 'アーカイブのまま',
  },
  preview: {
    title: 'この内容で取り込みますか？',
    titleHint: 'まだ何も保存されていません。',
    nothing: '取り込む内容がありません',
    nothingHint: 'この表で追加・変更されるお酒はありません。',
    seeProblems: 'そのまま取り込めない箇所があります。「要確認」をご覧ください。',
    menu: 'メニュー',
    added: '新規',
    changed: '変更',
    problems: '要確認',
    adjustments: '自動調整',
    empty: '該当する行はありません。',
    more: 'ほか{{more}}件',
    priceOf: '{{ml}} ml 税込',
    stockOf: '{{ml}} ml 在庫',
    unchanged_other: '{{count}}種は登録済みで、変更はありません',
    newBreweries_other: '蔵元を{{count}}件追加します',
    joiningMenu_other: '{{count}}種をメニューに載せます',
    keptStock_other: '{{count}}種の在庫は、表の値ではなく今の残数のままです',
    withoutReading_other: '{{count}}種はよみがな未登録です（あとで入力できます）',
  },
  done: {
    title: '取り込みが完了しました',
    counts: '新規{{added}}種・変更{{changed}}種',
    next: '次にすること',
    readings: 'よみがなを入力',
    stock: '在庫とメニューを確認',
  },
  row: '{{row}}行目',
  cell: '{{row}}行目・「{{column}}」列',
  remarks: {
    no_name: 'お酒の名前がないため、この行は取り込みません。',
    hidden_row: '「{{value}}」の行は非表示（またはフィルターで除外）になっているため、取り込みません。',
    not_a_sake: '「{{value}}」は見出しや注記のようなので、取り込みません。',
    other_ware:
      '「{{value}}」は料理や日本酒以外の飲み物のようなので、取り込みません。在庫の「飲み比べ・料理」から追加してください。日本酒の場合は、特定名称（なければ「普通酒」）を記入してください。',
    extra_cells: '見出しよりセルが多いため、この行は取り込みません。カンマを含む値は " で囲んでください。',
    clash:
      '「{{value}}」は{{otherRow}}行目と名前・蔵元・特定名称・精米歩合が同じため、取り込みません。別のお酒なら名前を変えてください。',
    ambiguous:
      '「{{value}}」に当てはまるお酒が複数あるため、取り込みません。蔵元・特定名称・精米歩合を書き足すか、重複しているお酒を統合してください。',
    archived: '「{{value}}」はアーカイブ済みのため、元に戻すまでメニューには載りません。',
    merged:
      '「{{value}}」は「{{kept}}」に統合済みのため、取り込みません。行を削除するか、統合先の内容に書き換えてください。',
    second_list:
      '「{{value}}」から別の表が始まっているため、その表は取り込みません。別のシートに移してください。',
    taken_as_header:
      'この行は見出しとして扱います。「{{value}}」がお酒の場合は、上に見出しの行を追加してください。',
    low_price:
      '「{{value}}」は円の価格としては低すぎるため、取り込みません。正しい場合は、お酒の編集画面で入力してください。',
    perhaps_ware:
      'この表には料理やほかの飲み物もありますが、「{{value}}」は日本酒として取り込みます。日本酒でない場合は行を削除してください。',
    name_only:
      '「{{value}}」は名前だけの行ですが、お酒として取り込みます。見出しの場合は行を削除してください。',
    blank_under:
      '空欄として読み込みます。上と同じ「{{value}}」なら「〃」と入力してください。セルの結合はCSVでは失われますが、Excelブック（.xlsx）ならそのまま読み込めます。',
    lost_character:
      '「{{value}}」は「?」を含んだまま取り込みます。CSVでは「酛」などの文字が失われることがあります。Excelブック（.xlsx）ならそのまま読み込めます。',
    formula_error: '数式がエラー（{{value}}）になっているため、このセルは取り込みません。',
    no_result:
      '数式の計算結果が保存されていないため、このセルは取り込みません。Excelで開いて保存し直してください。',
    not_qr_token: '「{{value}}」はラベルのコードではないため、取り込みません。',
    brewery_differs:
      '同じ蔵元の{{otherRow}}行目と内容が違うため、このセルは取り込みません。すべての行で内容をそろえてください。',
    sake_differs:
      '同じお酒の{{otherRow}}行目と内容が違うため、このセルは取り込みません。{{otherRow}}行目に入力してください。',
    too_wide: '読み込めるのは{{max}}列目までのため、「{{value}}」など、それより右のセルは取り込みません。',
    not_level: '「{{value}}」は1〜5の段階や「辛口」「淡麗」などの言葉として読めないため、取り込みません。',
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
    no_size: '「{{value}}」が何mlの価格かわからないため、取り込みません。行か列にサイズを指定してください。',
    no_price:
      '在庫には、同じ行に価格のあるサイズがひとつ必要です。「{{value}}」は取り込まないので、在庫画面で設定してください。',
    two_prices:
      '{{ml}} mlの価格が「{{other}}」列と食い違うため、どちらも取り込みません。列ごとにサイズを指定するか、片方を「取り込まない」にしてください。',
    too_many_sizes: 'サイズは{{max}}種類までのため、この価格は取り込みません。',
    menu_full: 'メニューは{{max}}種までのため、「{{value}}」は登録のみ行い、メニューには載せません。',
    unknown_words:
      '「{{words}}」は当てはまる選択肢がないため、取り込みません。残す場合はテイスティングノートに書いてください。',
    reading_in_name: '「{{value}}」は、名前「{{result}}」とよみがなに分けて登録します。',
    rounded: '「{{value}}」は四捨五入して{{result}}にします。',
    middle_of_range: '「{{value}}」は中間の{{result}}として登録します。',
    price_lowered: '税込¥{{value}}は税抜にすると端数が出るため、切り捨てて税込¥{{result}}と表示します。',
  },
};
