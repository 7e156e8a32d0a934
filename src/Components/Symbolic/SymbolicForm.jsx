import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useMemo } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ExpressionField from '@/Components/Forms/fields/ExpressionField';
import FormScreen from '@/Components/Forms/FormScreen';
import { useIsTyping } from '@/Components/Forms/keypad/keypadStore';
import Section from '@/Components/Forms/Section';
import SolveButton from '@/Components/Forms/SolveButton';
import { useExample } from '@/Components/Forms/useExample';
import { useProblemForm } from '@/Components/Forms/useProblemForm';
import { Banner, Card, ChipRow } from '@/Components/Kit';
import { precisionOf } from '@/constants/settings';
import { OPERATIONS, operationById, readSymbolicProblem } from '@/engine/symbolic/problem';
import { useWording } from '@/hooks/useWording';
import { equation } from '@/presentation/lines';
import { problemTex } from '@/presentation/symbolic/problemTex';
import { useSettingsStore } from '@/stores/useSettingsStore';
import { space } from '@/theme/tokens';
import Answer from './Answer';
import Options from './Options';
import { carriedTo, requestOf, valuesOf } from './requests';
import SymbolicExamples from './SymbolicExamples';

const LAYOUTS = { solve: 'system', sum: 'term' };

export default function SymbolicForm({ defaultValues, solver }) {
  const { t } = useTranslation();
  const wording = useWording();
  const settings = useSettingsStore((state) => state.settings);
  const isTyping = useIsTyping();
  const precision = precisionOf(settings);
  const read = useCallback((typed) => readSymbolicProblem(requestOf(typed), wording), [wording]);
  const { form, values, reading, submit, fill, ...faults } = useProblemForm({
    id: 'symbolic',
    defaultValues,
    read,
    precision,
  });

  // The keypad takes the tab bar's place, as a keyboard does.
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isTyping && styles.hidden });
  }, [navigation, isTyping]);

  const { takeExample, undoBar } = useExample(form, fill);
  const { operation } = values;
  const { fields } = operationById(operation);
  const tex = problemTex(reading.problem, wording);
  const lines = useMemo(() => tex && [equation(tex)], [tex]);
  const record = solver.answerTo(requestOf(values));
  const solveButton = (
    <SolveButton task={solver} onPress={() => submit((typed) => solver.solve(requestOf(typed), precision))} />
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('symbolic.title')}
        order={['expression', ...fields.flatMap(({ key }) => [key, `${key}.0`, `${key}.1`])]}
        submit={solveButton}
        floating={undoBar}
        footer={null}
      >
        <ChipRow
          label={t('calculator.operation')}
          options={OPERATIONS.map(({ id }) => ({ value: id, label: t(`symbolic.operations.${id}.chip`) }))}
          value={operation}
          onChange={(next) => next !== operation && fill(carriedTo(next, values, wording))}
        />
        <Card>
          <Section names={['expression']} {...faults}>
            {(messages) => (
              <ExpressionField
                name="expression"
                label={t([`calculator.typed.${operation}`, 'calculator.typed.expression'])}
                layout={LAYOUTS[operation] ?? 'symbolic'}
                invalid={Boolean(faults.errors.expression)}
                lines={lines}
                hint={reading.problem.hint}
                messages={messages}
              />
            )}
          </Section>
          {fields.length > 0 && (
            <Section names={fields.map(({ key }) => key)} {...faults}>
              {(messages) => (
                <Options
                  fields={fields}
                  problem={reading.problem}
                  errors={faults.errors}
                  messages={messages}
                />
              )}
            </Section>
          )}
          {!isTyping && (
            <View style={styles.solve}>
              {!solver.isLong && (
                <SymbolicExamples
                  operation={operation}
                  onPick={(example) => takeExample(valuesOf(example))}
                />
              )}
              {solveButton}
            </View>
          )}
        </Card>
        {settings.angleUnit === 'deg' && <Banner text={t('symbolic.radians')} />}
        {record && <Answer key={record.id} record={record} />}
      </FormScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  solve: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  hidden: { display: 'none' },
});
