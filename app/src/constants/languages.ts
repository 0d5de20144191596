import type { UserLanguage } from '@wakha/contract';
import type { Locale } from 'date-fns';
import { ar } from 'date-fns/locale/ar';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { nl } from 'date-fns/locale/nl';

export const INTERFACE_LANGUAGES: Record<
  UserLanguage,
  { nativeName: string; localeCode: string; dateLocale: Locale }
> = {
  en: { nativeName: 'English', localeCode: 'en', dateLocale: enGB },
  fr: { nativeName: 'Français', localeCode: 'fr', dateLocale: fr },
  es: { nativeName: 'Español', localeCode: 'es', dateLocale: es },
  de: { nativeName: 'Deutsch', localeCode: 'de', dateLocale: de },
  nl: { nativeName: 'Nederlands', localeCode: 'nl', dateLocale: nl },
  'ar-gulf': { nativeName: 'عربي خليجي', localeCode: 'ar', dateLocale: ar },
};
