import {
  CalendarClock,
  Camera,
  FileText,
  Pencil,
  Trash,
  Truck,
  UserPlus,
} from '../../components/icons';
import { DOCUMENT_KIND_LABELS, PHOTO_KIND_LABELS } from '../../constants/labels';

/** Returns a pending action's icon, its title, and the word for what it saves. */
export function describeAction({ type, payload, display }) {
  const documentLabel = DOCUMENT_KIND_LABELS[display.kind];
  switch (type) {
    case 'createCustomer':
      return { icon: UserPlus, title: 'New customer', noun: 'customer' };
    case 'updateCustomer':
      return { icon: Pencil, title: 'Customer edit', noun: 'edit' };
    case 'createVehicle':
      return { icon: Truck, title: 'New vehicle', noun: 'vehicle' };
    case 'updateVehicle':
      return {
        icon: Pencil,
        title: payload.customerId ? 'Vehicle transfer' : 'Vehicle edit',
        noun: 'edit',
      };
    case 'createDocument':
      return { icon: FileText, title: documentLabel, noun: 'document' };
    case 'updateDocument':
      return { icon: CalendarClock, title: `${documentLabel} expiry`, noun: 'date' };
    case 'deleteDocument':
      return { icon: Trash, title: `Delete ${documentLabel.toLowerCase()}`, noun: 'change' };
    case 'deleteInstallPhoto':
      return { icon: Trash, title: 'Delete install photo', noun: 'change' };
    default:
      return { icon: Camera, title: `${PHOTO_KIND_LABELS[display.kind]} photo`, noun: 'photo' };
  }
}
