// What Node has and Hermes lacks. Lint bans each one, and the phone tests run without them.
module.exports = {
  'Array.prototype': ['toSorted'],
  'Intl.NumberFormat.prototype': ['formatToParts'],
  Object: ['groupBy'],
  Map: ['groupBy'],
  Intl: [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
};
