import { useCallback, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toNeutral } from '@/engine/expression/separator';
import { readProblem } from '@/engine/run/problem';
import { usesAngles } from '@/engine/run/usesAngles';
import { useSolver } from '@/hooks/useSolver';
import { useWording } from '@/hooks/useWording';
import { space } from '@/theme/tokens';
import ExamplesChip from '../ExamplesChip';
import Choice from '../fields/Choice';
import FormScreen from '../FormScreen';
import Section from '../Section';
import SolveButton from '../SolveButton';
import { useExample } from '../useExample';
import { useProblemForm } from '../useProblemForm';
import GuideChip from './GuideChip';
import PlannedSteps from './PlannedSteps';
import PrecisionChip from './PrecisionChip';
import { partsOf, walkOf } from './registry';
import ShortOfDigits from './ShortOfDigits';
import { useExampleExact } from './useExampleExact';

export default function MethodForm({ method, guide, initial, onBack }) {
  const { t } = useTranslation();
  const { decimalSep } = useWording();
  const [precision, setPrecision] = useState(initial.precision);
  const solver = useSolver(method);
  const read = useCallback(
    (inputs) => readProblem(method, inputs, { precision, decimalSep }),
    [method, precision, decimalSep],
  );
  const { form, values, reading, errors, refusal, submit, fill } = useProblemForm({
    id: method.id,
    defaultValues: initial.inputs,
    read,
    precision,
  });
  const { takeExample, undoBar } = useExample(form, fill);
  useExampleExact(form, method, guide.examples);
  const { problem } = reading;
  const lastNumber = method.params.findLast(({ type, required }) => type === 'number' && required);

  const changePrecision = (changes) => setPrecision((current) => ({ ...current, ...changes }));
  function takeOffer(offer) {
    changePrecision(offer.precision);
    fill(offer.inputs ?? {});
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={guide.name}
        onBack={onBack}
        action={<PrecisionChip beside={guide.name} precision={precision} onChange={changePrecision} />}
        floating={undoBar}
        order={walkOf(method, values)}
        submit={
          <SolveButton task={solver} onPress={() => submit((inputs) => solver.solve(inputs, precision))} />
        }
      >
        <View style={styles.chips}>
          <GuideChip guide={guide} />
          <ExamplesChip examples={guide.examples} onPick={(example) => takeExample(example.inputs)} />
        </View>
        <ShortOfDigits precision={precision} onChange={changePrecision} />
        {partsOf(method).map(({ Part, params }) => (
          <Section
            key={params[0].key}
            names={params.map(({ key }) => key)}
            errors={errors}
            refusal={refusal}
            onOffer={takeOffer}
          >
            {(messages) => (
              <>
                <Part
                  messages={messages}
                  params={params}
                  guide={guide}
                  values={values}
                  problem={problem}
                  errors={errors}
                />
                {method.plannedSteps && params.includes(lastNumber) && messages.length === 0 && (
                  <PlannedSteps method={method} problem={problem} precision={precision} />
                )}
              </>
            )}
          </Section>
        ))}
        {usesAngles(method, toNeutral(values, decimalSep)) && (
          <Choice
            label={t('settings.angleUnit.label')}
            options={['rad', 'deg']}
            labelOf={(unit) => t(`settings.angleUnit.${unit}`)}
            value={precision.angleUnit}
            onChange={(angleUnit) => changePrecision({ angleUnit })}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
