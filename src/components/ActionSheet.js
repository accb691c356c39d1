import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useAsyncHandler } from '../hooks/useAsyncHandler';
import { ActionRow } from './ActionRow';
import { IconButton } from './IconButton';
import { EllipsisVertical } from './icons';
import { Sheet } from './Sheet';

/**
 * A sheet of actions, and whatever opens it.
 *
 * @param {object} props
 * @param {(open: () => void) => React.ReactNode} props.renderTrigger
 * @param {(object | false)[]} props.actions The props of each ActionRow.
 */
export function ActionSheet({ title, header, actions, renderTrigger }) {
  const [isOpen, setIsOpen] = useState(false);
  const [runAction] = useAsyncHandler((onPress) => {
    setIsOpen(false);
    return onPress();
  });

  return (
    <>
      {renderTrigger(() => setIsOpen(true))}
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {header}
          <View style={styles.actions}>
            {actions.filter(Boolean).map(({ key, onPress, ...rowProps }) => (
              <ActionRow
                key={key ?? rowProps.title}
                {...rowProps}
                trailing={null}
                onPress={() => runAction(onPress)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

/** The three-dot button of a screen's header. */
export function OverflowMenu(props) {
  return (
    <ActionSheet
      {...props}
      renderTrigger={(open) => (
        <IconButton icon={EllipsisVertical} label="More actions" onPress={open} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -SPACING.md },
});
