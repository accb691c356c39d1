import { formatCount, formatMobile } from '../utils/text';
import { AppText } from './AppText';
import { Card } from './Card';
import { getCustomerIcon } from './icons';
import { Inline } from './Inline';
import { Row } from './Row';
import { CustomerBadge } from './statusBadges';

export function CustomerListItem({ customer, onPress }) {
  return (
    <Card>
      <Row
        icon={getCustomerIcon(customer)}
        title={customer.name}
        subtitle={
          <>
            <AppText variant="caption">{formatMobile(customer.mobile)}</AppText>
            <Inline spread>
              <AppText variant="caption">{formatCount(customer.vehicleCount, 'vehicle')}</AppText>
              <CustomerBadge customer={customer} />
            </Inline>
          </>
        }
        trailing={null}
        onPress={onPress}
      />
    </Card>
  );
}
