import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Segmented, Text } from '@/Components/Kit';
import { SETTING_CHOICES } from '@/constants/settings';
import { useSettingsStore } from '@/stores/useSettingsStore';
import { space } from '@/theme/tokens';

// A dot cannot be part of a locale key.
const KEYS = { '.': 'dot', ',': 'comma' };

export default function SettingChoice({ name, note }) {
  const { t } = useTranslation();
  const value = useSettingsStore((state) => state.settings[name]);
  const change = useSettingsStore((state) => state.change);
  const label = t(`settings.${name}.label`);
  const options = SETTING_CHOICES[name].map((choice) => ({
    value: choice,
    label: t(`settings.${name}.${KEYS[choice] ?? choice}`),
  }));

  return (
    <View style={styles.setting}>
      <Text variant="strong">{label}</Text>
      <Segmented
        label={label}
        options={options}
        value={value}
        onChange={(choice) => change({ [name]: choice })}
      />
      {note && (
        <Text variant="caption" color="softInk">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { gap: space.xs + 2 },
});
