import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Slider, Text } from '@/Components/Kit';
import { DIGITS_RANGE } from '@/constants/settings';
import { useSettingsStore } from '@/stores/useSettingsStore';
import { space } from '@/theme/tokens';

export default function DigitsSetting() {
  const { t } = useTranslation();
  const digits = useSettingsStore((state) => state.settings.displayDigits);
  const change = useSettingsStore((state) => state.change);
  const label = t('settings.displayDigits.label');
  const valueText = t('settings.displayDigits.value', { digits });

  return (
    <View style={styles.setting}>
      <View style={styles.caption}>
        <Text variant="strong">{label}</Text>
        <Text variant="strong" color="accent">
          {valueText}
        </Text>
      </View>
      <Slider
        label={label}
        value={digits}
        valueText={valueText}
        onChange={(displayDigits) => change({ displayDigits })}
        {...DIGITS_RANGE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { gap: space.xs + 2 },
  caption: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
});
