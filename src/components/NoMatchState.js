import { View } from 'react-native';

import { EmptyState } from './EmptyState';
import { SearchX } from './icons';

export function NoMatchState({ search, message = 'Check the spelling, or try fewer characters.' }) {
  // The wrapper keeps it at the top, since the keyboard covers the middle of the list.
  return (
    <View>
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={`No match for “${search}”`}
        message={message}
      />
    </View>
  );
}
