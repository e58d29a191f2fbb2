import { useLayoutEffect } from 'react';
import { findBestLanguageTag } from 'react-native-localize';
import { useSelector } from 'react-redux';

import { DEFAULT_LANGUAGE, i18n, LANGUAGES } from '../i18n';

/** Applies `preferences.language`, or the device's language while it is null. */
export function useLanguagePreference() {
  const preferredLanguage = useSelector(state => state.preferences.language);
  useLayoutEffect(() => {
    const deviceLanguage = findBestLanguageTag(LANGUAGES)?.languageTag;
    i18n.changeLanguage(
      preferredLanguage ?? deviceLanguage ?? DEFAULT_LANGUAGE,
    );
  }, [preferredLanguage]);
}
