import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, MaxFontScaleContext } from '../../components/AppText';
import { BarcodeViewfinder } from '../../components/BarcodeViewfinder';
import { Button } from '../../components/Button';
import { CODE_INPUT_PROPS, FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../constants/theme';
import { useAdapters } from '../../context/services';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useColors } from '../../hooks/useColors';
import { useIsCompact } from '../../hooks/useIsCompact';
import { extractSerialCandidates, normalizeCode } from '../../utils/serials';
import { validateSerial } from '../../utils/validation';

const BARCODE_TYPES = ['code128', 'qr', 'datamatrix'];
// The camera reports a code many times a second. It counts again once it has been out of view.
const RESCAN_GAP_MS = 2000;
const NO_SERIAL_NOTICE = {
  tone: 'warning',
  title: 'No serial in this code',
  message: 'Try another code on the label, or type the serial.',
};

/**
 * Reads serials from the camera or the keyboard, and keeps scanning after each one.
 *
 * @param {object} props
 * @param {(candidates: string[]) => Promise<object | undefined>} props.onSerials Resolves to the
 *   props of a Notice to show, if there is something to say.
 */
export function SerialScanner({
  onSerials,
  initialNotice,
  submitLabel = 'Find',
  heading = 'Label hard to reach?',
}) {
  const { haptics } = useAdapters();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const form = useForm({ defaultValues: { serial: '' } });
  const [notice, setNotice] = useState(initialNotice);
  const hasRoomForInstruction = !useIsCompact() || !notice;
  const lastSeenTimes = useRef(new Map());

  const [submitCandidates, isBusy] = useAsyncHandler(async (candidates) => {
    const result = candidates.length > 0 ? await onSerials(candidates) : NO_SERIAL_NOTICE;
    setNotice(result);
    if (!result || result.tone === 'success') {
      haptics.notifySuccess();
      form.reset();
    } else {
      haptics.notifyError();
    }
  });
  const submitTypedSerial = form.handleSubmit(({ serial }) =>
    submitCandidates([normalizeCode(serial)]),
  );

  function handleScan(payload) {
    const isStillInView = Date.now() - lastSeenTimes.current.get(payload) < RESCAN_GAP_MS;
    if (isStillInView || !isBusy) {
      lastSeenTimes.current.set(payload, Date.now());
    }
    if (!isStillInView) {
      submitCandidates(extractSerialCandidates(payload));
    }
  }

  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <BarcodeViewfinder
        barcodeTypes={BARCODE_TYPES}
        instruction={hasRoomForInstruction && "Point at the label's barcode or QR code"}
        alternative="You can also type the serial below."
        isActive={isFocused}
        onScan={handleScan}
      />
      <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.overlap}>
        <View
          style={[
            styles.panel,
            { backgroundColor: colors.card, paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          {notice ? <Notice {...notice} /> : <AppText variant="strong">{heading}</AppText>}
          <View style={styles.row}>
            <View style={styles.field}>
              <FormField
                {...CODE_INPUT_PROPS}
                form={form}
                name="serial"
                label="Type serial"
                hint="10–20 letters and digits"
                validate={validateSerial}
                enterKeyHint="search"
                onSubmitEditing={submitTypedSerial}
              />
            </View>
            <Button
              label={submitLabel}
              loading={isBusy}
              onPress={submitTypedSerial}
              style={styles.submit}
            />
          </View>
        </View>
      </KeyboardStickyView>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  overlap: { marginTop: -RADIUS.sheet },
  panel: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  field: { flex: 1 },
  submit: { marginTop: 5 },
});
