import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { maxToolbarFontScale, space } from '@/theme/tokens';
import IconButton from './IconButton';
import Text from './Text';

const NARROW_BREAKPOINT = 360;
// A longer title uses the smaller text variant.
const MAX_TITLE_LENGTH = { narrow: 13, regular: 24 };

/** A tab's large title, or with `onBack` a pushed screen's bar. */
export default function ScreenHeader({ title, onBack, action }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const maxTitleLength =
    width / fontScale < NARROW_BREAKPOINT ? MAX_TITLE_LENGTH.narrow : MAX_TITLE_LENGTH.regular;
  const barVariant = title.length > maxTitleLength ? 'heading' : 'title';

  return (
    <View style={[styles.header, onBack ? styles.bar : styles.large]}>
      {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={() => onBack()} />}
      <Text
        role="heading"
        variant={onBack ? barVariant : 'display'}
        numberOfLines={3}
        maxFontSizeMultiplier={maxToolbarFontScale}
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
