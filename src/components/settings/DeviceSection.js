import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { LANGUAGES } from '../../i18n';
import { preferenceChanged } from '../../store/preferencesSlice';
import { selectUnsyncedCount } from '../../store/queueSlice';
import OptionSheet from '../forms/OptionSheet';
import SettingsSection from './SettingsSection';

export default function DeviceSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const language = useSelector(state => state.preferences.language);
  const unsyncedCount = useSelector(selectUnsyncedCount);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  const getLanguageName = value => t(`settings.languages.${value ?? 'device'}`);
  const languageOptions = [null, ...LANGUAGES].map(value => ({
    value,
    label: getLanguageName(value),
  }));

  return (
    <>
      <SettingsSection
        title={t('settings.device')}
        rows={[
          {
            icon: 'translate',
            title: t('settings.language'),
            subtitle: getLanguageName(language),
            onPress: () => setIsChoosingLanguage(true),
          },
          {
            icon: 'cloud-sync-outline',
            title: t('settings.sync'),
            subtitle:
              unsyncedCount > 0
                ? t('common.sync.pendingCount', { count: unsyncedCount })
                : t('settings.synced'),
            onPress: () => navigation.navigate('Queue'),
          },
        ]}
      />
      <OptionSheet
        isVisible={isChoosingLanguage}
        title={t('settings.language')}
        options={languageOptions}
        value={language}
        onSelect={value =>
          dispatch(preferenceChanged({ key: 'language', value }))
        }
        onClose={() => setIsChoosingLanguage(false)}
      />
    </>
  );
}
