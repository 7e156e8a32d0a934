import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import SolveButton from '@/Components/Forms/SolveButton';
import { Screen } from '@/Components/Kit';
import NotesButton from '@/Components/Result/NotesButton';
import ResultButtons from '@/Components/Result/ResultButtons';
import Summary from '@/Components/Result/summary/Summary';
import { useRework } from '@/Components/Result/useRework';
import WorksheetView from '@/Components/Result/WorksheetView';
import { useIsCompactLandscape } from '@/hooks/useIsCompactLandscape';
import { useWording } from '@/hooks/useWording';
import { worksheetOf } from '@/presentation/worksheet';
import { useRecordStore } from '@/stores/useRecordStore';
import { space } from '@/theme/tokens';

export default function Result({ navigation }) {
  const wording = useWording();
  const record = useRecordStore((state) => state.record);
  const worksheet = useMemo(() => worksheetOf(record, wording), [record, wording]);
  const { edit, takeOffer, task } = useRework(record);
  const isCompactLandscape = useIsCompactLandscape();

  const buttons = (
    <ResultButtons
      record={record}
      isInHeader={isCompactLandscape}
      onEdit={edit}
      onExport={() => navigation.navigate('PdfPreview')}
    />
  );
  const headerActions = (
    <View style={styles.headerActions}>
      <NotesButton notes={record.notes} />
      {isCompactLandscape && !task.isRunning && buttons}
    </View>
  );
  const footerButtons = isCompactLandscape ? null : buttons;
  const summary = <Summary record={record} worksheet={worksheet} onOffer={takeOffer} />;

  return (
    <Screen
      title={record.title ?? worksheet.name}
      onBack={navigation.goBack}
      action={headerActions}
      scroll={false}
      footer={task.isRunning ? <SolveButton task={task} /> : footerButtons}
    >
      <WorksheetView key={record.id} worksheet={worksheet} summary={summary} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerActions: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
