import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, ProgressBar, Text } from '@/Components/Kit';
import { maxToolbarFontScale, space } from '@/theme/tokens';

export default function Stepper({ count, selection: { selected, goTo } }) {
  const { t } = useTranslation();
  const position = t('result.stepOf', { step: selected + 1, total: count });

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t('result.previousStep')}
        disabled={selected === 0}
        onPress={() => goTo(selected - 1)}
      />
      <View style={styles.progress}>
        <Text
          variant="label"
          aria-live="polite"
          maxFontSizeMultiplier={maxToolbarFontScale}
          style={styles.position}
        >
          {position}
        </Text>
        <ProgressBar label={position} value={(selected + 1) / count} />
      </View>
      <IconButton
        icon="chevron-right"
        label={t('result.nextStep')}
        disabled={selected === count - 1}
        onPress={() => goTo(selected + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  progress: { flex: 1, gap: 2 },
  position: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
