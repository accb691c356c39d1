import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Check, Clock, Wrench } from '../../components/icons';
import { Row } from '../../components/Row';
import { formatCalendarDate, formatDateRange } from '../../utils/time';

export function TicketCard({ ticket }) {
  const { reason, openedAt, closedAt, fromRegistration, installerName } = ticket;
  const period = closedAt
    ? formatDateRange(openedAt, closedAt)
    : `Since ${formatCalendarDate(openedAt)}`;
  return (
    <Card>
      <Row
        icon={Wrench}
        tone={closedAt ? 'neutral' : 'warning'}
        title={reason}
        subtitle={`${period}\nFrom ${fromRegistration}\nBy ${installerName}`}
        minTextWidth={124}
        badge={
          closedAt ? (
            <Badge icon={Check} label="Closed" />
          ) : (
            <Badge tone="warning" icon={Clock} label="Open" />
          )
        }
      />
    </Card>
  );
}
