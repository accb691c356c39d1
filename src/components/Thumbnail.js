import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useAttachmentUri } from '../hooks/useAttachmentUri';
import { useColors } from '../hooks/useColors';
import { PDF_MIME } from '../services/attachments';
import { AppText } from './AppText';
import { FileText } from './icons';

/** A small picture of a document or a photo. */
export function Thumbnail({ attachment, contentFit, style }) {
  const colors = useColors();
  const isPdf = attachment.mime === PDF_MIME;
  const { data: uri } = useAttachmentUri(attachment, { enabled: !isPdf });

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { borderColor: colors.border, backgroundColor: colors.background },
        style,
      ]}
    >
      {uri && !isPdf ? (
        // Without a disk cache, no copy of a document outlives a sign-out.
        <Image
          source={uri}
          contentFit={contentFit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <FileText size={20} color={colors.secondaryText} />
      )}
      {isPdf && (
        <AppText variant="badge" secondary allowFontScaling={false}>
          PDF
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 44,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: 6,
  },
});
