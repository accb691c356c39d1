import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '../context/workspace';

/** Returns the query for the URI, on the phone, of a document's or a photo's file. */
export function useAttachmentUri(attachment, { enabled = true } = {}) {
  const { attachments } = useWorkspace();
  return useQuery({
    queryKey: ['attachmentUri', attachment.localFile?.name ?? attachment.id],
    queryFn: () => attachments.getLocalUri(attachment),
    enabled,
    // The app's directory moves with each iOS update, so a URI is never stored.
    gcTime: 0,
  });
}
