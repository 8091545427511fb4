// Hermes has no Intl.PluralRules. CLDR has no rule for Maithili or Manipuri, for which i18next
// falls back to one and other.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/as.js';
import '@formatjs/intl-pluralrules/locale-data/bn.js';
import '@formatjs/intl-pluralrules/locale-data/brx.js';
import '@formatjs/intl-pluralrules/locale-data/doi.js';
import '@formatjs/intl-pluralrules/locale-data/gu.js';
import '@formatjs/intl-pluralrules/locale-data/hi.js';
import '@formatjs/intl-pluralrules/locale-data/kn.js';
import '@formatjs/intl-pluralrules/locale-data/kok.js';
import '@formatjs/intl-pluralrules/locale-data/ks.js';
import '@formatjs/intl-pluralrules/locale-data/ml.js';
import '@formatjs/intl-pluralrules/locale-data/mr.js';
import '@formatjs/intl-pluralrules/locale-data/ne.js';
import '@formatjs/intl-pluralrules/locale-data/or.js';
import '@formatjs/intl-pluralrules/locale-data/pa.js';
import '@formatjs/intl-pluralrules/locale-data/sat.js';
import '@formatjs/intl-pluralrules/locale-data/sd.js';
import '@formatjs/intl-pluralrules/locale-data/ta.js';
import '@formatjs/intl-pluralrules/locale-data/te.js';
import '@formatjs/intl-pluralrules/locale-data/ur.js';
