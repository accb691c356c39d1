import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useIsOnline } from '../context/services';
import { useAsyncHandler } from '../hooks/useAsyncHandler';
import { IconButton } from './IconButton';
import { EllipsisVertical } from './icons';
import { Row } from './Row';
import { Sheet } from './Sheet';

/**
 * A sheet of actions, and whatever opens it.
 *
 * @param {object} props
 * @param {(open: () => void) => React.ReactNode} props.renderTrigger
 * @param {(object | false)[]} props.actions Row props, with `needsConnection` or `disabledReason`.
 */
export function ActionSheet({ title, header, actions, renderTrigger }) {
  const isOnline = useIsOnline();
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
            {actions
              .filter(Boolean)
              .map(({ needsConnection, disabledReason, onPress, ...rowProps }) => {
                const reason =
                  disabledReason || (needsConnection && !isOnline && 'Needs connection');
                return (
                  <View key={rowProps.key ?? rowProps.title} style={reason && styles.disabled}>
                    <Row
                      icon={rowProps.icon}
                      tone={rowProps.tone}
                      title={rowProps.title}
                      subtitle={reason || rowProps.subtitle}
                      trailing={null}
                      disabled={Boolean(reason)}
                      onPress={() => runAction(onPress)}
                    />
                  </View>
                );
              })}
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
  disabled: { opacity: 0.6 },
});
