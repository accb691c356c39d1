import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ClipboardCheck } from '../../components/icons';
import { useAdapters, useIsOnline } from '../../context/services';
import { useWorkspace } from '../../context/workspace';
import { getInstallCheckQueryKey } from '../../queries/queryKeys';

const CHANGE_LABELS = { unassigned: 'Fit to a vehicle', in_service: 'Return to stock' };

export function CheckButtons({ device }) {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { api, queryClient } = useWorkspace();
  const isOnline = useIsOnline();
  const { serial, mapping } = device;
  const changeLabel = CHANGE_LABELS[device.status];

  function notifyResult({ passed }) {
    return passed ? haptics.notifySuccess() : haptics.notifyError();
  }

  async function runInstallCheck() {
    const check = await api.runInstallCheck(mapping.id).finally(() => {
      queryClient.invalidateQueries();
    });
    notifyResult(check);
    queryClient.setQueryData(getInstallCheckQueryKey(check.id), check);
    navigation.navigate('InstallCheck', { checkId: check.id, isNew: true });
  }

  async function runBenchTest() {
    const result = await api.runBenchTest(serial);
    notifyResult(result);
    navigation.navigate('BenchTest', { serial, result });
  }

  if (mapping) {
    return (
      <Button
        label="Install check"
        icon={ClipboardCheck}
        needsConnection
        onPress={runInstallCheck}
      />
    );
  }
  if (!changeLabel || !isOnline) {
    return (
      <Button label="Bench test" icon={ClipboardCheck} needsConnection onPress={runBenchTest} />
    );
  }
  return (
    <ButtonRow
      secondary={<Button label="Bench test" variant="secondary" onPress={runBenchTest} />}
      primary={
        <Button
          label={changeLabel}
          onPress={() => navigation.navigate('ChangeVehicle', { serial })}
        />
      }
    />
  );
}
