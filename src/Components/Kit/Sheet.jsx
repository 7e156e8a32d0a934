import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '@/hooks/useTheme';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Text from './Text';

/** A panel at the foot of the screen. Its content scrolls, above an optional `footer` row of buttons. */
export default function Sheet({ visible, title, onClose, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const { bottom } = useSafeAreaInsets();

  return (
    <Overlay
      visible={visible}
      label={typeof title === 'string' ? title : undefined}
      onClose={onClose}
      style={styles.stage}
    >
      <View style={[styles.sheet, { paddingBottom: bottom }]}>
        <View style={styles.header}>
          <Text role="heading" aria-level={2} variant="title" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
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
    title: { flex: 1 },
    content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: space.sm,
      padding: space.lg,
      paddingTop: space.xs,
    },
  });
