import { useTranslation } from 'react-i18next';
import { Banner, Screen } from '@/Components/Kit';
import AppBadge from '@/Components/Settings/AppBadge';
import DeleteAllData from '@/Components/Settings/DeleteAllData';
import DigitsSetting from '@/Components/Settings/DigitsSetting';
import Licences from '@/Components/Settings/Licences';
import SampleNumber from '@/Components/Settings/SampleNumber';
import SettingChoice from '@/Components/Settings/SettingChoice';
import SettingGroup from '@/Components/Settings/SettingGroup';
import { useSettingsStore } from '@/stores/useSettingsStore';

export default function Settings() {
  const { t } = useTranslation();
  const { arithmetic, decimalSep } = useSettingsStore((state) => state.settings);

  return (
    <Screen title={t('common.tabs.Settings')}>
      <SettingGroup title={t('settings.groups.numbers')} note={t('settings.numbersNote')}>
        <SampleNumber />
        <DigitsSetting />
        <SettingChoice name="arithmetic" note={t(`settings.arithmetic.notes.${arithmetic}`)} />
        <SettingChoice name="rounding" />
        <SettingChoice name="angleUnit" />
        <SettingChoice name="decimalSep" note={decimalSep === ',' && t('settings.decimalSep.commaNote')} />
      </SettingGroup>
      <SettingGroup title={t('settings.groups.app')}>
        <SettingChoice name="language" />
        <SettingChoice name="theme" />
      </SettingGroup>
      <SettingGroup title={t('settings.groups.about')}>
        <AppBadge />
        <Banner
          tone="good"
          icon="shield-check-outline"
          title={t('settings.privacy.title')}
          text={t('settings.privacy.text')}
        />
        <Licences />
      </SettingGroup>
      <DeleteAllData />
    </Screen>
  );
}
