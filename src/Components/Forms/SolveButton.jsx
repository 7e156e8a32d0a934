import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ProgressBar, Text } from '@/Components/Kit';
import { space } from '@/theme/tokens';

function LongRun({ progress, cancel }) {
  const { t } = useTranslation();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View style={styles.run}>
      {progress ? (
        <View style={styles.progress}>
          <Text variant="label" maxFontSizeMultiplier={1.2} style={styles.count}>
            {t('form.progress', progress)}
          </Text>
          <ProgressBar label={t('form.solving')} value={progress.done / progress.total} />
        </View>
      ) : (
        <Button label={t('form.solving')} busy grow />
      )}
      <Button variant="secondary" label={t('common.cancel')} onPress={cancel} />
    </View>
  );
}

/** Solve, which turns into the progress of `task` (from useTask) and its Cancel button. */
export default function SolveButton({ task, onPress }) {
  const { t } = useTranslation();
  if (task.isLong) return <LongRun {...task} />;
  return (
    <Button
      label={t(task.isRunning ? 'form.solving' : 'form.solve')}
      busy={task.isRunning}
      onPress={onPress}
      grow
    />
  );
}

const styles = StyleSheet.create({
  run: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  progress: { flex: 1, gap: space.xs },
  count: { fontVariant: ['tabular-nums'] },
});
