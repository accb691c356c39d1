import { Button } from '../../components/Button';
import { Radio } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Serial } from '../../components/Serial';
import { CheckSummary } from './CheckSummary';

export function BenchTestScreen({ navigation, route }) {
  const { serial, result } = route.params;
  const buttonProps = result.passed
    ? { label: 'Done' }
    : { label: 'Back to live signals', icon: Radio };
  return (
    <Screen
      title="Bench test"
      hasDarkHeader
      footer={<Button {...buttonProps} onPress={navigation.goBack} />}
    >
      <ScrollContent>
        <CheckSummary name="Bench test" result={result} subject={<Serial serial={serial} />} />
        <Notice
          tone="info"
          title="A bench test isn't stored"
          message="Once the device is in a vehicle, turn the key again for its install check."
        />
      </ScrollContent>
    </Screen>
  );
}
