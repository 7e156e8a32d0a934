import { useMemo } from 'react';
import KeypadProvider from '@/Components/Forms/keypad/KeypadProvider';
import MethodForm from '@/Components/Forms/method/MethodForm';
import { precisionOf } from '@/constants/settings';
import { toLocal } from '@/engine/expression/separator';
import { methodById } from '@/engine/methods/catalog';
import { useWording } from '@/hooks/useWording';
import { guideOf } from '@/presentation/methodGuide';
import { useDraftStore } from '@/stores/useDraftStore';
import { useSettingsStore } from '@/stores/useSettingsStore';

export default function MethodInput({ navigation, route: { params } }) {
  const wording = useWording();
  const method = methodById(params.methodId);
  const guide = useMemo(() => guideOf(method.id, wording), [method, wording]);

  const given = params.inputs ?? useDraftStore.getState().drafts[method.id];
  const defaults = Object.fromEntries(method.params.map((param) => [param.key, param.default]));
  const initial = {
    inputs: given ? toLocal({ ...defaults, ...given }, wording.decimalSep) : guide.examples[0].inputs,
    precision: { ...precisionOf(useSettingsStore.getState().settings), ...params.precision },
  };

  return (
    <KeypadProvider key={JSON.stringify(params)}>
      <MethodForm method={method} guide={guide} initial={initial} onBack={navigation.goBack} />
    </KeypadProvider>
  );
}
