import { useMemo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Screen } from '@/Components/Kit';
import NotesButton from '@/Components/Result/NotesButton';
import ResultButtons from '@/Components/Result/ResultButtons';
import Summary from '@/Components/Result/summary/Summary';
import { useRework } from '@/Components/Result/useRework';
import WorksheetView from '@/Components/Result/WorksheetView';
import { useWording } from '@/hooks/useWording';
import { worksheetOf } from '@/presentation/worksheet';
import { useRecordStore } from '@/stores/useRecordStore';
import { space } from '@/theme/tokens';

// On a lower screen, such as a phone on its side, the buttons scroll away with the summary.
const LEAST_HEIGHT_FOR_FOOTER = 440;

export default function Result({ navigation }) {
  const { height, fontScale } = useWindowDimensions();
  const wording = useWording();
  const record = useRecordStore((state) => state.record);
  const worksheet = useMemo(() => worksheetOf(record, wording), [record, wording]);
  const { edit, takeOffer, task } = useRework(record);
  const hasFooter = height / fontScale >= LEAST_HEIGHT_FOR_FOOTER;

  const buttons = (
    <ResultButtons
      record={record}
      task={task}
      onEdit={edit}
      onExport={() => navigation.navigate('PdfPreview')}
    />
  );
  const summary = (
    <>
      <Summary record={record} worksheet={worksheet} onOffer={takeOffer} />
      {!hasFooter && <View style={styles.buttons}>{buttons}</View>}
    </>
  );

  return (
    <Screen
      title={record.title ?? worksheet.name}
      onBack={navigation.goBack}
      action={<NotesButton notes={record.notes} />}
      scroll={false}
      footer={hasFooter && buttons}
    >
      <WorksheetView key={record.id} worksheet={worksheet} summary={summary} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
