import { useState } from 'react';

import { BarcodeViewfinder } from '../../components/BarcodeViewfinder';
import { CameraOverlay } from '../../components/CameraOverlay';
import { useAdapters } from '../../context/services';
import { extractVin } from '../../utils/serials';

const BARCODE_TYPES = ['code39', 'code128', 'qr', 'datamatrix'];

export function VinScanner({ onVin, onClose }) {
  const { haptics } = useAdapters();
  const [hasMissed, setHasMissed] = useState(false);

  function handleScan(payload) {
    const vin = extractVin(payload);
    setHasMissed(!vin);
    if (vin) {
      haptics.notifySuccess();
      onVin(vin);
      onClose();
    }
  }

  return (
    <CameraOverlay title="Scan VIN" onClose={onClose}>
      <BarcodeViewfinder
        barcodeTypes={BARCODE_TYPES}
        instruction={
          hasMissed
            ? "That code isn't a VIN. Try another."
            : 'Point at the VIN barcode, often on the door frame'
        }
        alternative="You can also go back and type it."
        onScan={handleScan}
      />
    </CameraOverlay>
  );
}
