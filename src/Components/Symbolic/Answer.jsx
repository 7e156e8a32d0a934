import { useNavigation } from '@react-navigation/native';
import { memo, use, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsTyping } from '@/Components/Forms/keypad/keypadStore';
import { RevealContext } from '@/Components/Forms/useReveal';
import SaveButton from '@/Components/History/SaveButton';
import { Button, Chip, Text } from '@/Components/Kit';
import StepList from '@/Components/Result/steps/StepList';
import StepPager from '@/Components/Result/steps/StepPager';
import { useStepSelection } from '@/Components/Result/steps/useStepSelection';
import SummaryCard from '@/Components/Result/summary/SummaryCard';
import { useCopyAnswer } from '@/Components/Result/summary/useCopyAnswer';
import { useWording } from '@/hooks/useWording';
import { worksheetOf } from '@/presentation/worksheet';
import { useRecordStore } from '@/stores/useRecordStore';
import { space } from '@/theme/tokens';

function Answer({ record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = useWording();
  const reveal = use(RevealContext);
  const isTyping = useIsTyping();
  const card = useRef(null);
  const worksheet = useMemo(() => worksheetOf(record, wording), [record, wording]);
  const selection = useStepSelection();
  const copy = useCopyAnswer(record, worksheet);
  const { fallback, status, reason } = record;
  const { count } = worksheet.steps;

  const openFallback = () =>
    navigation.navigate('MethodInput', { ...fallback, precision: { angleUnit: 'rad' } });
  function exportPdf() {
    useRecordStore.getState().open(record);
    navigation.navigate('PdfPreview');
  }

  return (
    <>
      <View ref={card} aria-live="polite" onLayout={() => isTyping || reveal(card)}>
        <SummaryCard worksheet={worksheet}>
          {reason?.key === 'symbolic.reasons.tookTooLong' && <Text>{t('calculator.afterTimeOut')}</Text>}
          {fallback && (
            <Button label={t(`calculator.fallback.${fallback.methodId}`)} onPress={openFallback} />
          )}
          {status !== 'error' && (
            <View style={styles.actions}>
              {worksheet.answer && (
                <Chip icon="content-copy" label={t('calculator.copy')} onPress={copy} style={styles.action} />
              )}
              <SaveButton as={Chip} record={record} style={styles.action} />
              <Chip
                icon="file-document-outline"
                label={t('result.export')}
                onPress={exportPdf}
                style={styles.action}
              />
            </View>
          )}
        </SummaryCard>
      </View>
      {count > 0 && <StepList worksheet={worksheet} selection={selection} />}
      <StepPager count={count} selection={selection} />
    </>
  );
}

export default memo(Answer);

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  action: { flexGrow: 1 },
});
