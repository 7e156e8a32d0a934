import { useTranslation } from 'react-i18next';
import { Card, Screen } from '@/Components/Kit';
import SettingChoice from '@/Components/Settings/SettingChoice';
import { SETTING_CHOICES } from '@/constants/settings';

export default function Settings() {
  const { t } = useTranslation();

  return (
    <Screen title={t('common.tabs.Settings')}>
      <Card>
        {Object.keys(SETTING_CHOICES).map((name) => (
          <SettingChoice key={name} name={name} />
        ))}
      </Card>
    </Screen>
  );
}
