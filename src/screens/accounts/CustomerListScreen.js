import { CustomerListItem } from '../../components/CustomerListItem';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { UserPlus, Users } from '../../components/icons';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { showErrorToast } from '../../components/toasts';
import { useRecordList } from '../../hooks/useRecords';
import { useSearchText } from '../../hooks/useSearchText';
import { CUSTOMERS } from '../../queries/resources';
import { describeError } from '../../utils/errors';

/**
 * A searchable list of customers, for browsing or for picking one.
 *
 * @param {object} props
 * @param {boolean} [props.requiresActive] Refuses a deactivated customer.
 * @param {string} [props.excludedId] A customer to leave out.
 */
export function CustomerListScreen({
  headerContent,
  requiresActive,
  excludedId,
  onSelect,
  onCreate,
  ...screenProps
}) {
  const { text, setText, search } = useSearchText();
  const list = useRecordList(CUSTOMERS, { search });
  const items = list.items?.filter(({ id }) => id !== excludedId);
  const createAction = { label: 'New customer', icon: UserPlus, onPress: onCreate };
  const hasNoCustomers = items?.length === 0 && !search && !text;

  function selectCustomer(customer) {
    return requiresActive && !customer.active
      ? showErrorToast(describeError({ code: 'customer_inactive' }))
      : onSelect(customer);
  }

  return (
    <Screen
      {...screenProps}
      headerContent={
        hasNoCustomers ? (
          headerContent
        ) : (
          <>
            {headerContent}
            <SearchField value={text} onChangeText={setText} placeholder="Search name or mobile" />
          </>
        )
      }
    >
      <PagedList
        list={{ ...list, items }}
        search={search}
        renderItem={(customer) => (
          <CustomerListItem customer={customer} onPress={() => selectCustomer(customer)} />
        )}
        emptyState={
          <EmptyState
            icon={Users}
            title={excludedId ? 'No other customers' : 'No customers yet'}
            message="A new customer gets an e-mail inviting them to the fleet apps."
            action={createAction}
          />
        }
      />
      {!hasNoCustomers && <FloatingButton {...createAction} />}
    </Screen>
  );
}
