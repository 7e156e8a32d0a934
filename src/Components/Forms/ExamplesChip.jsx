import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Icon, Pressable, Sheet } from '@/Components/Kit';
import { RichText } from '@/Components/Math';
import { space } from '@/theme/tokens';
import { useSheet } from './useSheet';

/** Opens a list of `examples` (`{ title, note? }`) to pick one from. */
export default function ExamplesChip({ examples, onPick }) {
  const { t } = useTranslation();
  const { open, ...sheet } = useSheet();

  function pickExample(example) {
    sheet.onClose();
    onPick(example);
  }

  return (
    <>
      <Chip icon="book-open-outline" label={t('form.examples')} onPress={open} style={styles.chip} />
      <Sheet title={t('form.examples')} {...sheet}>
        {examples.map((example) => (
          <Pressable
            key={example.title}
            depth={4}
            onPress={() => pickExample(example)}
            faceStyle={styles.example}
          >
            <View style={styles.text}>
              <RichText variant="heading">{example.title}</RichText>
              {example.note && <RichText color="softInk">{example.note}</RichText>}
            </View>
            <Icon name="chevron-right" />
          </Pressable>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Yoga gives a row's only flexible child a basis of 0, so the button beside this chip would never wrap.
  chip: { flexShrink: 1 },
  example: { gap: space.sm, padding: space.md },
  text: { flex: 1, gap: 2 },
});
