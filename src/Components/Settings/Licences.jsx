import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Icon, Pressable, Sheet, Text } from '@/Components/Kit';
import licences from '@/generated/licences.json';
import { space } from '@/theme/tokens';

export default function Licences() {
  const { t } = useTranslation();
  const [visible, setVisible] = useState(false);
  const [opened, setOpened] = useState(null);

  return (
    <>
      <Button
        variant="secondary"
        icon="license"
        label={t('settings.licences.label')}
        onPress={() => setVisible(true)}
      />
      <Sheet visible={visible} title={t('settings.licences.label')} onClose={() => setVisible(false)}>
        <Text color="softInk">{t('settings.licences.intro')}</Text>
        {licences.map(({ name, text }) => (
          <Fragment key={name}>
            <Pressable
              aria-expanded={name === opened}
              onPress={() => setOpened(name === opened ? null : name)}
              faceStyle={styles.face}
            >
              <Text variant="label" style={styles.name}>
                {name}
              </Text>
              <Icon name={name === opened ? 'chevron-up' : 'chevron-down'} />
            </Pressable>
            {name === opened && (
              <Card well>
                <Text variant="caption">{text}</Text>
              </Card>
            )}
          </Fragment>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  face: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xs },
  name: { flex: 1 },
});
