import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { z } from 'zod';

// Hermes has no Intl.PluralRules, and its DateTimeFormat makes @date-fns/tz return NaN.
// `require` keeps these out of the web bundle.
if (Platform.OS !== 'web') {
  require('@formatjs/intl-getcanonicallocales/polyfill.js');
  require('@formatjs/intl-locale/polyfill.js');
  require('@formatjs/intl-pluralrules/polyfill-force.js');
  require('@formatjs/intl-pluralrules/locale-data/en.js');
  require('@formatjs/intl-pluralrules/locale-data/fr.js');
  require('@formatjs/intl-pluralrules/locale-data/de.js');
  require('@formatjs/intl-datetimeformat/polyfill-force.js');
  require('@formatjs/intl-datetimeformat/locale-data/en.js');
  require('@formatjs/intl-datetimeformat/add-golden-tz.js');
}

// zod would otherwise generate code at run time, which the web build's CSP forbids.
z.config({ jitless: true });

// Off by default in a browser, where the controls of inactive tabs would then stay in the focus order.
if (Platform.OS === 'web') enableScreens();
