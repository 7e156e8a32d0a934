import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import Button from './Button';
import Card from './Card';
import Overlay from './Overlay';
import Text from './Text';

/** Asks before something is done. `confirm` holds the props of the Button that does it. */
export default function Dialog({ visible, title, message, confirm, onClose }) {
  const { t } = useTranslation();

  return (
    <Overlay visible={visible} label={title} onClose={onClose} style={styles.stage}>
      <Card style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.words}>
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          <Text color="softInk">{message}</Text>
        </ScrollView>
        <View style={styles.buttons}>
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} grow />
          <Button grow {...confirm} />
        </View>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'center', padding: space.lg },
  dialog: { flexShrink: 1, width: '100%', maxWidth: 420, gap: space.lg, padding: space.lg + space.xs },
  words: { gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
