import { StyleSheet } from 'react-native';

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
          <Inline spread style={styles.details}>
            <AppText variant="caption">
              {`${formatMobile(customer.mobile)}\n${formatCount(customer.vehicleCount, 'vehicle')}`}
            </AppText>
            <CustomerBadge customer={customer} />
          </Inline>
        }
        trailing={null}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ details: { alignItems: 'flex-end', columnGap: 0 } });
