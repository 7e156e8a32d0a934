import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Icon, Pressable, Text } from '@/Components/Kit';
import { RichText } from '@/Components/Math';
import { radius, space } from '@/theme/tokens';
import MethodTile from './MethodTile';

// On a narrower phone the chevron gives its room to the description.
const CHEVRON_FROM = 375;

export default memo(function MethodRow({ method: { id, category } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();

  return (
    <Pressable
      depth={4}
      radius={radius.lg}
      onPress={() => navigation.navigate('MethodInput', { methodId: id })}
      faceStyle={styles.face}
    >
      <MethodTile methodId={id} category={category} />
      <View style={styles.words}>
        <Text variant="heading">{t(`${category}.${id}.name`)}</Text>
        <RichText variant="caption" color="softInk">
          {t(`${category}.${id}.description`)}
        </RichText>
      </View>
      {width >= CHEVRON_FROM && <Icon name="chevron-right" />}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  face: { padding: space.sm + 2, paddingRight: space.xs + 2 },
  words: { flex: 1, marginLeft: space.sm + 2 },
});
