import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Card, Text } from '@/Components/Kit';
import { CellText, RichText } from '@/Components/Math';
import { SAMPLE_TEX, sampleFigure } from '@/presentation/sampleNumber';
import { useSettingsStore } from '@/stores/useSettingsStore';
import { space } from '@/theme/tokens';

// The number shrinks as it grows, inside a fixed height, so the slider below never moves under the finger.
const HEIGHT = 44;
const typeFor = (characters) => {
  const fontSize = Math.max(17, Math.min(32, Math.floor(340 / characters)));
  return { fontSize, lineHeight: Math.round(fontSize * 1.25) };
};

export default function SampleNumber() {
  const { t } = useTranslation();
  const settings = useSettingsStore((state) => state.settings);
  const { fontScale } = useWindowDimensions();
  const figure = sampleFigure(settings);

  return (
    <Card well aria-live="polite" style={styles.sample}>
      <View style={styles.caption}>
        <Text variant="overline" color="softInk">
          {t('settings.sample')}
        </Text>
        <RichText color="softInk">{`$${SAMPLE_TEX}$`}</RichText>
      </View>
      <View style={styles.number}>
        <Text variant="display" color="accent" style={typeFor(figure.mantissa.length * fontScale)}>
          <CellText cell={figure} />
          {settings.angleUnit === 'deg' && '°'}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sample: { gap: 0, paddingBottom: space.sm },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  number: { minHeight: HEIGHT, justifyContent: 'center' },
});
