// Node has these and Hermes does not, so a phone test that reaches one fails as the phone would.
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;
delete Intl.NumberFormat.prototype.formatToParts;
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
]) {
  delete Intl[name];
}
