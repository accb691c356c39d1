import { ActionRow } from '../../components/ActionRow';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { RowGroup } from '../../components/Card';
import { FallbackScreen } from '../../components/FallbackScreen';
import { Mail, Plus, Radio, Share2 } from '../../components/icons';
import { Plate } from '../../components/Plate';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useWorkspace } from '../../context/workspace';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { replaceRoutes } from '../../navigation/stackActions';
import { getInstallCheckQueryKey } from '../../queries/queryKeys';
import { CheckSummary } from './CheckSummary';
import { InstallPhotos } from './InstallPhotos';
import { useCertificate } from './useCertificate';

const TITLE = 'Install check';

/** `isNew` is true straight after the check, and false when it is opened from a history. */
export function InstallCheckScreen({ navigation, route }) {
  const { checkId, isNew } = route.params;
  const { api } = useWorkspace();
  const query = useFocusedQuery({
    queryKey: getInstallCheckQueryKey(checkId),
    queryFn: () => api.getInstallCheck(checkId),
    staleTime: Infinity,
  });
  const check = query.data;

  if (!check) {
    return <FallbackScreen title={TITLE} hasDarkHeader query={query} />;
  }
  const summary = (
    <CheckSummary
      name={TITLE}
      result={check}
      subject={<Plate registration={check.facts.registration} />}
    />
  );
  if (check.passed) {
    return <PassedCheck check={check} summary={summary} isNew={isNew} navigation={navigation} />;
  }
  return (
    <Screen
      title={TITLE}
      hasDarkHeader
      footer={
        isNew && <Button label="Back to live signals" icon={Radio} onPress={navigation.goBack} />
      }
    >
      <ScrollContent>{summary}</ScrollContent>
    </Screen>
  );
}

function PassedCheck({ check, summary, isNew, navigation }) {
  const { shareCertificate, emailCertificate } = useCertificate(check);
  const { customerId, customerName, make, model, vehicleType } = check.facts;

  function addAnotherVehicle() {
    const params = {
      customer: { id: customerId, name: customerName },
      template: { make, model, type: vehicleType },
    };
    replaceRoutes(navigation, 1, { name: 'AddVehicle', params });
  }

  return (
    <Screen
      title={TITLE}
      hasDarkHeader
      footer={
        <ButtonRow
          secondary={
            <Button
              label="Done"
              variant="secondary"
              onPress={isNew ? navigation.popToTop : navigation.goBack}
            />
          }
          primary={
            <Button
              label="Share certificate"
              icon={Share2}
              needsConnection
              onPress={shareCertificate}
            />
          }
        />
      }
    >
      <ScrollContent>
        {summary}
        <InstallPhotos mappingId={check.mappingId} registration={check.facts.registration} />
        <RowGroup>
          <ActionRow
            needsConnection
            icon={Mail}
            title="E-mail the certificate"
            subtitle={`To ${customerName}`}
            onPress={emailCertificate}
          />
          {isNew && (
            <Row
              icon={Plus}
              title="Add another for this customer"
              subtitle={`Starts with ${make} ${model}`}
              onPress={addAnotherVehicle}
            />
          )}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
