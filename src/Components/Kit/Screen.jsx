import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '@/hooks/useTheme';
import { useToastStore } from '@/stores/useToastStore';
import Column, { columnStyle } from './Column';
import DoubleTapShield from './DoubleTapShield';
import ScreenHeader from './ScreenHeader';
import Snackbar from './Snackbar';

function Toast() {
  const text = useToastStore((state) => state.text);
  return text ? <Snackbar text={text} /> : null;
}

/**
 * The frame of every screen, clear of the notch, the home bar and the keyboard.
 * - `title`, `onBack`, `action`: the header. A pushed screen's stays put, a tab's scrolls away.
 * - `scroll={false}` hands the whole body to the children, who then use Column or columnStyle.
 * - `footer` is a row of buttons, `dock` a full-width part below it, and `floating` hovers above both.
 */
export default function Screen({
  title,
  onBack,
  action,
  scroll = true,
  scrollProps,
  footer,
  dock,
  floating,
  children,
}) {
  const styles = useStyles(makeStyles);
  const { top, right, bottom, left } = useSafeAreaInsets();
  const focused = useIsFocused();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: aboveTabBar ? 0 : bottom,
    paddingLeft: left,
  };
  const header = title ? <ScreenHeader title={title} onBack={onBack} action={action} /> : null;
  const headerScrolls = scroll && !onBack;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View role="main" inert={!focused} style={[styles.fill, safeArea]}>
        {!headerScrolls && <Column>{header}</Column>}
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[columnStyle, styles.content]}
              {...scrollProps}
            >
              {headerScrolls && header}
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <Column style={styles.floating}>
            {focused && <Toast />}
            {floating}
          </Column>
        </View>
        {footer && (
          <View style={styles.footer}>
            <Column style={styles.buttons}>{footer}</Column>
          </View>
        )}
        {dock}
        {focused && !aboveTabBar && <DoubleTapShield />}
      </View>
    </KeyboardAvoidingView>
  );
}

const makeStyles = ({ colors, size, space }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    fill: { flex: 1 },
    content: { flexGrow: 1, gap: space.md, paddingTop: space.xs, paddingBottom: space.xl },
    floating: { position: 'absolute', bottom: space.md, gap: space.sm, pointerEvents: 'box-none' },
    footer: { borderTopWidth: size.border, borderTopColor: colors.line },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingVertical: space.sm + 2 },
  });
