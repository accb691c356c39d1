import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { CircleCheck, ClipboardCheck } from '../../components/icons';
import { Row } from '../../components/Row';
import { formatCalendarDate } from '../../utils/time';

/** Whether the device's install has ever passed, which its live signals do not show. */
export function InstallationCard({ mapping }) {
  const navigation = useNavigation();
  const verdict = mapping.installCheckPassed
    ? { icon: CircleCheck, tone: 'success', subtitle: 'Check passed' }
    : { icon: ClipboardCheck, tone: 'warning', subtitle: 'No passed check yet' };
  return (
    <Card>
      <Row
        {...verdict}
        title={`Installed ${formatCalendarDate(mapping.startedAt)}`}
        onPress={() => navigation.navigate('Installation', { mappingId: mapping.id })}
      />
    </Card>
  );
}
