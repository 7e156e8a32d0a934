import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import IconButton from './IconButton';
import Text from './Text';

const LONG_TITLE = 24;

/** A tab's large title, or with `onBack` a pushed screen's bar. */
export default function ScreenHeader({ title, onBack, action }) {
  const { t } = useTranslation();
  const barVariant = title.length > LONG_TITLE ? 'heading' : 'title';

  return (
    <View style={[styles.header, onBack ? styles.bar : styles.large]}>
      {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={() => onBack()} />}
      <Text
        role="heading"
        variant={onBack ? barVariant : 'display'}
        numberOfLines={3}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  bar: { paddingTop: space.md, paddingBottom: space.sm },
  large: { paddingTop: space.lg },
  title: { flex: 1 },
});
