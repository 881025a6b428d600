const HERMES_INTL_MEMBERS = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(name)) {
    Reflect.deleteProperty(Intl, name);
  }
}
delete Intl.DateTimeFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatToParts;

// The first import of index.js.
require('intl-pluralrules');
