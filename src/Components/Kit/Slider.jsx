import NativeSlider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { size, space } from '@/theme/tokens';
import IconButton from './IconButton';

/** A slider between its − and + buttons. `label` and `valueText` are what a screen reader says. */
export default function Slider({ label, value, valueText = String(value), min, max, step = 1, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  // Phones report single-precision floats, and 1.1 + 0.05 is not 1.15 either.
  const moveTo = (position) => {
    const onStep = Number((Math.round(position / step) * step).toPrecision(10));
    onChange(Math.min(max, Math.max(min, onStep)));
  };

  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => moveTo(value - step)}
      />
      <NativeSlider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={moveTo}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.line}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => moveTo(value + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  slider: { flex: 1, height: size.target },
});
