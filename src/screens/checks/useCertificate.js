import { getCertificatePath } from '../../api/checks';
import { showSuccessToast } from '../../components/toasts';
import { useConfirm } from '../../context/confirmation';
import { useAdapters } from '../../context/services';
import { usePendingActions, useWorkspace } from '../../context/workspace';
import { PDF_MIME } from '../../services/attachments';
import { getTimeZone } from '../../utils/time';

export function useCertificate(check) {
  const { sharing } = useAdapters();
  const { api, attachments } = useWorkspace();
  const confirm = useConfirm();
  const hasPendingPhoto = usePendingActions().some(
    (action) => action.payload.mappingId === check.mappingId,
  );

  async function confirmMissingPhoto(confirmLabel) {
    const message = "The certificate won't show your latest photo change until it has synced.";
    return (
      !hasPendingPhoto ||
      confirm({ title: 'A photo is still uploading', message, confirmLabel, cancelLabel: 'Wait' })
    );
  }

  return {
    async shareCertificate() {
      if (await confirmMissingPhoto('Share now')) {
        const title = `Certificate ${check.facts.registration}`;
        const uri = await attachments.downloadFile(
          getCertificatePath(check.id, getTimeZone()),
          `${title}.pdf`,
        );
        await sharing.shareFile(uri, { mime: PDF_MIME, title });
      }
    },

    async emailCertificate() {
      if (await confirmMissingPhoto('Send now')) {
        const { email } = await api.emailCertificate(check.id, getTimeZone());
        showSuccessToast(`Certificate on its way to ${email}`);
      }
    },
  };
}
