import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '@/hooks/useTheme';
import { space } from '@/theme/tokens';

/** What Sheet and Dialog share: a scrim that closes them, as do Android's Back and Escape. */
export default function Overlay({ visible, label, onClose, style, children }) {
  const styles = useStyles(makeStyles);
  const { top, left, right } = useSafeAreaInsets();

  return (
    <Modal
      visible={visible}
      aria-label={label}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.stage, { marginTop: top + space.lg, marginLeft: left, marginRight: right }, style]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const makeStyles = ({ colors }) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    stage: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  });
