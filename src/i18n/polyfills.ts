// Hermes has neither Intl.PluralRules nor Intl.ListFormat.
import 'intl-pluralrules';
import '@formatjs/intl-listformat/polyfill-force';
import '@formatjs/intl-listformat/locale-data/en';
import '@formatjs/intl-listformat/locale-data/es';
import '@formatjs/intl-listformat/locale-data/fr';
import '@formatjs/intl-listformat/locale-data/nl';
