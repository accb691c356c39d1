import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MapPin } from '../../components/icons';
import { Row } from '../../components/Row';
import { showErrorToast } from '../../components/toasts';
import { useAdapters } from '../../context/services';
import { useServerNow } from '../../hooks/useServerNow';
import { formatAge, formatRecentTime } from '../../utils/time';

export function PositionCard({ position, label, isLive }) {
  const { links } = useAdapters();
  const now = useServerNow(1000);
  const { lat, lon, recordedAt } = position;
  const time = isLive
    ? formatAge(recordedAt, now).toLowerCase()
    : `at ${formatRecentTime(recordedAt, now)}`;
  const openMap = () =>
    links.openMap({ lat, lon, label }).catch(() => showErrorToast('This phone has no maps app.'));

  return (
    <Card>
      <Row
        icon={MapPin}
        title={`${lat.toFixed(5)}, ${lon.toFixed(5)}`}
        subtitle={`Position ${time}`}
        badge={<Button label="Open map" variant="link" onPress={openMap} />}
      />
    </Card>
  );
}
