import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Pressable, Text } from '@/Components/Kit';
import { useIsCompactLandscape } from '@/hooks/useIsCompactLandscape';
import { useStyles } from '@/hooks/useTheme';

const ICONS = {
  Methods: 'view-grid-outline',
  Symbolic: 'function-variant',
  History: 'history',
  Settings: 'tune-variant',
};

export default function TabBar({ state, descriptors, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const isCompactLandscape = useIsCompactLandscape();

  const openTab = (route) => {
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
          const isSelected = index === state.index;
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              look="flat"
              onPress={() => openTab(route)}
              style={styles.tab}
              faceStyle={isCompactLandscape ? styles.landscapeFace : styles.portraitFace}
            >
              <View
                collapsable={false}
                style={[
                  styles.pill,
                  isCompactLandscape && styles.landscapePill,
                  isSelected && styles.selected,
                ]}
              >
                <Icon name={ICONS[route.name]} color={isSelected ? 'onAccent' : 'softInk'} />
              </View>
              <Text
                variant="tab"
                color={isSelected ? 'accent' : 'softInk'}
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
    portraitFace: { flexDirection: 'column', gap: 2, paddingTop: 6, paddingBottom: space.xs },
    landscapeFace: { gap: space.xs + 2 },
    pill: { width: 54, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
    landscapePill: { width: 36 },
    selected: { backgroundColor: colors.accent },
  });
