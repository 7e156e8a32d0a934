import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import MethodTile from '@/Components/Catalog/MethodTile';
import { Icon, IconButton, Pressable, Text } from '@/Components/Kit';
import { useStyles, useTheme } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { titleOf } from '@/presentation/recordSummary';
import { useHistoryStore } from '@/stores/useHistoryStore';
import EntrySummary from './EntrySummary';

const SWIPE_TO_DELETE = 110;

export default memo(function EntryRow({ entry, opening, onOpen, onMenu }) {
  const { t } = useTranslation();
  const { colors, radius } = useTheme();
  const styles = useStyles(makeStyles);
  const title = titleOf(entry, useWording());
  const remove = useHistoryStore((history) => history.remove);
  // The card travels with the finger, so the end of a swipe can also look like a tap.
  const swiped = useRef(false);

  const renderDelete = () => (
    <View aria-hidden style={styles.delete}>
      <Icon name="trash-can-outline" color="red" />
      <Text variant="chip" color="red">
        {t('history.delete')}
      </Text>
    </View>
  );

  return (
    <Swipeable
      renderRightActions={renderDelete}
      rightThreshold={SWIPE_TO_DELETE}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (swiped.current = true)}
      onSwipeableClose={() => (swiped.current = false)}
      onSwipeableOpen={() => remove(entry.id)}
      childrenContainerStyle={styles.row}
    >
      <Pressable
        depth={4}
        radius={radius.lg}
        aria-busy={opening}
        onPress={() => swiped.current || onOpen(entry.id)}
        faceStyle={styles.face}
      >
        <MethodTile methodId={entry.methodId} category={entry.category} />
        <EntrySummary entry={entry} />
      </Pressable>
      {opening ? (
        <ActivityIndicator aria-label={t('history.opening')} color={colors.accent} style={styles.menu} />
      ) : (
        <IconButton
          look="flat"
          icon="dots-vertical"
          label={t('history.menu', { title })}
          onPress={() => onMenu(entry)}
          style={styles.menu}
        />
      )}
    </Swipeable>
  );
});

const makeStyles = ({ colors, radius, size, space }) =>
  StyleSheet.create({
    row: { justifyContent: 'center', borderRadius: radius.lg, backgroundColor: colors.page },
    face: { gap: space.sm + 2, padding: space.sm + 2, paddingRight: size.target - space.sm },
    menu: { position: 'absolute', right: 0, width: size.target },
    delete: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: space.xs,
      margin: 1,
      paddingRight: space.lg,
      borderRadius: radius.lg,
      backgroundColor: colors.redTint,
    },
  });
