import { foldSearchText } from './foldSearchText';

it.each([
  ['HARBOUR', 'harbour'],
  ['Café', 'cafe'],
  ['Cafe\u0301', 'café'],
  ['Phở Hà Nội', 'pho ha noi'],
  ['Đà Nẵng', 'da nang'],
  ['Straße', 'strasse'],
  ['STRAẞE', 'strasse'],
  ['Tromsø', 'tromso'],
  ['Łódź', 'lodz'],
  ['Æbeltoft', 'aebeltoft'],
  ['Þingvellir', 'thingvellir'],
  ['İstanbul', 'istanbul'],
  ['Kadıköy', 'KADIKOY'],
  ['Οδός', 'ΟΔΟΣ'],
  ['Ёлки', 'елки'],
  ['Joe’s', "Joe's"],
  ['Joe´s', 'joes'],
  ['Hawaiʻi', 'hawaii'],
  ['ＪＲ１２', 'jr12'],
  ['ﾗｰﾒﾝ', 'ラーメン'],
  ['ギョウザ', 'ぎょうざ'],
  ['مَسْجِد', 'مسجد'],
  ['أحمد', 'احمد'],
  ['کیش', 'كيش'],
  ['שָׁלוֹם', 'שלום'],
  ['Haupt\u00ADbahnhof', 'hauptbahnhof'],
  ['no\u00A0break', 'no break'],
  ['\u0662\u06F6', '26'],
  ['❤️', '❤'],
])('folds %s and %s alike', (first, second) => {
  expect(foldSearchText(first)).toBe(foldSearchText(second));
});

it.each([
  ['किला', 'कला'],
  ['கோயில்', 'கயல'],
  ['ข้าว', 'ขาว'],
  ['パン', 'ハン'],
])('keeps the marks that distinguish %s from %s', (first, second) => {
  expect(foldSearchText(first)).not.toBe(foldSearchText(second));
});

it.each([
  ['ΜΟΥΣ', 'Μουσείο'],
  ['서우', '서울'],
])('folds the unfinished word %s to a prefix of %s', (prefix, word) => {
  expect(foldSearchText(word).startsWith(foldSearchText(prefix))).toBe(true);
});
