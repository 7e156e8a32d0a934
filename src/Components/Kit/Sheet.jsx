import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCompactLandscape } from '@/hooks/useIsCompactLandscape';
import { useStyles } from '@/hooks/useTheme';
import { maxToolbarFontScale } from '@/theme/tokens';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Text from './Text';

/**
 * A bottom sheet with scrolling content and an optional `footer` row of buttons. In landscape the buttons
 * move to the header, so that a text field stays visible above the keyboard.
 */
export default function Sheet({ visible, title, onClose, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const isCompactLandscape = useIsCompactLandscape();
  const { bottom } = useSafeAreaInsets();

  return (
    <Overlay
      visible={visible}
      label={typeof title === 'string' ? title : undefined}
      onClose={onClose}
      style={styles.stage}
    >
      <View style={[styles.sheet, { paddingBottom: bottom }]}>
        <View style={[styles.header, isCompactLandscape && styles.landscapeHeader]}>
          <Text
            role="heading"
            aria-level={2}
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={maxToolbarFontScale}
            style={styles.title}
          >
            {title}
          </Text>
          {footer && isCompactLandscape && <View style={styles.headerButtons}>{footer}</View>}
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && !isCompactLandscape && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const makeStyles = ({ colors, radius, size, space }) =>
  StyleSheet.create({
    stage: { justifyContent: 'flex-end' },
    sheet: {
      flexShrink: 1,
      width: '100%',
      maxWidth: size.content,
      borderWidth: size.border,
      borderBottomWidth: 0,
      borderColor: colors.line,
      borderTopLeftRadius: radius.xl,
      borderTopRightRadius: radius.xl,
      backgroundColor: colors.page,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      padding: space.lg,
      paddingBottom: space.sm,
    },
    landscapeHeader: { paddingTop: space.sm },
    title: { flex: 3 },
    headerButtons: { flex: 2, flexDirection: 'row', gap: space.sm },
    content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: space.sm,
      paddingHorizontal: space.lg,
      paddingVertical: space.sm + 2,
      borderTopWidth: size.border,
      borderTopColor: colors.line,
    },
  });
