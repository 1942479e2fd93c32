export const catalogue = {
  import: { row: 'Row {{row}}', cell: 'Row {{row}}, column “{{column}}”' },
  remarks: {
    no_name: 'This row has no sake name, so it is left out.',
    not_a_sake: '“{{value}}” looks like a caption rather than a sake, so it is left out.',
    extra_cells:
      'This row has more cells than the header, so it is left out. Put text with a comma in quotation marks.',
    clash:
      '“{{value}}” has the same name, brewery, designation and polishing ratio as row {{otherRow}}, so it is left out. If they are two sakes, give them different names.',
    ambiguous:
      'Several of your sakes could be “{{value}}”, so it is left out. Add its brewery, designation or polishing ratio.',
    not_number: '“{{value}}” isn’t a single number, so this cell is left out.',
    not_whole: '“{{value}}” isn’t clearly a whole number, so this cell is left out.',
    not_yen: '“{{value}}” isn’t in yen, so this price is left out.',
    not_count: '“{{value}}” doesn’t say how many servings are left, so this stock is left out.',
    out_of_range: '“{{value}}” isn’t between {{min}} and {{max}}, so this cell is left out.',
    too_long: 'This is longer than {{max}} characters, so it is left out.',
    not_kana: '“{{value}}” has kanji in it, so it is left out. Write readings in kana.',
    not_prefecture:
      '“{{value}}” isn’t a prefecture, so it is left out. For other countries, write “Overseas”.',
    not_designation: '“{{value}}” isn’t one of the eight designations, so it is left out.',
    not_yes_or_no: '“{{value}}” is neither yes nor no, so it is left out.',
    no_price:
      'Stock needs one size with a price in the same row, so “{{value}}” is left out. You can set it in Stock.',
    two_prices:
      'Another column already prices {{ml}} ml, so “{{value}}” is left out. Give this column its own size.',
    too_many_sizes: 'A sake can have {{max}} sizes at most, so this price is left out.',
    menu_full: 'The menu holds {{max}} sakes, so “{{value}}” is imported but stays off it.',
    rounded: '“{{value}}” is rounded to {{result}}.',
    middle_of_range: '“{{value}}” is recorded as its middle, {{result}}.',
    price_lowered:
      'No whole-yen price comes to ¥{{value}} with tax when rounded down, so guests will see ¥{{result}}.',
  },
  problems: {
    eitherName: 'Enter a name in Japanese or English',
    notKana: 'Write the reading in hiragana or katakana',
  },
  refusals: {
    name_missing: 'Enter a name in Japanese or English.',
    brewery_missing: 'That brewery is no longer there. Please choose one again.',
    brewery_in_use: 'This brewery still has sakes. Move them to another brewery first.',
    too_many_sizes: 'A sake can have {{limit}} sizes at most.',
    photo_not_image: 'That file isn’t a photo. Choose a JPEG or PNG picture.',
    file_too_large: 'This file is over {{limit}} MB. Remove its pictures, or split it in two.',
    file_unreadable:
      'We can’t open this file. Save it as CSV or as an Excel workbook (.xlsx), with no password.',
    workbook_too_large: 'This workbook unpacks to over {{limit}} MB. Save just the sake list as CSV.',
    sheet_too_long: 'This sheet has more than {{limit}} rows. Split it and import each part.',
    sheet_empty: 'This file has no rows of sakes. It needs a header row, then one sake to a row.',
    sheet_open_quote:
      'Row {{row}} has a quotation mark (") that is never closed or is out of place. Fix it and try again.',
    sheet_without_names: 'No column holds the sakes’ names. Give that column the heading “Name”.',
  },
};
