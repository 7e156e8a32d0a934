import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Column, Icon, Pressable, Text } from '@/Components/Kit';
import { useStyles } from '@/hooks/useTheme';

const ICONS = {
  Methods: 'view-grid-outline',
  Symbolic: 'function-variant',
  History: 'history',
  Settings: 'tune-variant',
};

// On a phone held sideways the label stands beside its icon, to leave height for the screen.
const SHORT_WINDOW = 480;

export default function TabBar({ state, descriptors, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const { width, height } = useWindowDimensions();
  const sideways = height < SHORT_WINDOW && width > height;

  const open = (route) => {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  };

  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
        descriptors[state.routes[state.index].key].options.tabBarStyle,
      ]}
    >
      <Column role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const selected = index === state.index;
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={selected}
              look="flat"
              onPress={() => open(route)}
              style={styles.tab}
              faceStyle={sideways ? styles.beside : styles.stacked}
            >
              <View collapsable={false} style={[styles.pill, selected && styles.selected]}>
                <Icon name={ICONS[route.name]} color={selected ? 'onAccent' : 'softInk'} />
              </View>
              <Text
                variant="tab"
                color={selected ? 'accent' : 'softInk'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t(`common.tabs.${route.name}`)}
              </Text>
            </Pressable>
          );
        })}
      </Column>
    </View>
  );
}

const makeStyles = ({ colors, radius, size, space }) =>
  StyleSheet.create({
    bar: { borderTopWidth: size.border, borderTopColor: colors.line, backgroundColor: colors.page },
    tabs: { flexDirection: 'row', paddingHorizontal: space.xs },
    tab: { flex: 1 },
    stacked: { flexDirection: 'column', gap: 2, paddingTop: 6, paddingBottom: space.xs },
    beside: { gap: space.xs + 2 },
    pill: { width: 54, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
    selected: { backgroundColor: colors.accent },
  });
