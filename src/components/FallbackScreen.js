import { Placeholder } from './Placeholder';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

/** A screen whose record has not arrived. */
export function FallbackScreen({ query, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <ScrollContent>
        <Placeholder query={query} rowCount={4} />
      </ScrollContent>
    </Screen>
  );
}
