import { AccountsScreen } from '../screens/accounts/AccountsScreen';
import { CustomerDetailScreen } from '../screens/accounts/CustomerDetailScreen';
import { EditCustomerScreen } from '../screens/accounts/EditCustomerScreen';
import { NewCustomerScreen } from '../screens/accounts/NewCustomerScreen';
import { ActivityLogScreen } from '../screens/activity/ActivityLogScreen';
import { AddVehicleScreen } from '../screens/addVehicle/AddVehicleScreen';
import { ChangePasswordScreen } from '../screens/auth/ChangePasswordScreen';
import { CodeSignInScreen } from '../screens/auth/CodeSignInScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { BenchTestScreen } from '../screens/checks/BenchTestScreen';
import { InstallCheckScreen } from '../screens/checks/InstallCheckScreen';
import { InstallationScreen } from '../screens/checks/InstallationScreen';
import { AttentionDevicesScreen } from '../screens/devices/AttentionDevicesScreen';
import { DeviceHistoryScreen } from '../screens/devices/DeviceHistoryScreen';
import { DeviceLiveScreen } from '../screens/devices/DeviceLiveScreen';
import { DevicesScreen } from '../screens/devices/DevicesScreen';
import { DocumentScreen } from '../screens/documents/DocumentScreen';
import { DocumentFormScreen } from '../screens/documents/DocumentFormScreen';
import { RenewalsScreen } from '../screens/documents/RenewalsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SearchScreen } from '../screens/home/SearchScreen';
import { ChangeVehicleScreen } from '../screens/mappings/ChangeVehicleScreen';
import { FitDeviceScreen } from '../screens/mappings/FitDeviceScreen';
import { VehiclePickerScreen } from '../screens/mappings/VehiclePickerScreen';
import { AddStockScreen } from '../screens/scan/AddStockScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { PendingSyncScreen } from '../screens/sync/PendingSyncScreen';
import { AddInstallerScreen } from '../screens/team/AddInstallerScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { EditVehicleScreen } from '../screens/vehicles/EditVehicleScreen';
import { TransferVehicleScreen } from '../screens/vehicles/TransferVehicleScreen';
import { VehicleDetailScreen } from '../screens/vehicles/VehicleDetailScreen';

// The first screen of each group is the one that it opens on.
export const SIGNED_OUT_SCREENS = { SignIn: SignInScreen, CodeSignIn: CodeSignInScreen };

export const SIGNED_IN_SCREENS = {
  Home: HomeScreen,
  Search: SearchScreen,
  ChangePassword: ChangePasswordScreen,
  Scan: ScanScreen,
  AddStock: AddStockScreen,
  Devices: DevicesScreen,
  AttentionDevices: AttentionDevicesScreen,
  DeviceLive: DeviceLiveScreen,
  DeviceHistory: DeviceHistoryScreen,
  InstallCheck: InstallCheckScreen,
  BenchTest: BenchTestScreen,
  Installation: InstallationScreen,
  Accounts: AccountsScreen,
  NewCustomer: NewCustomerScreen,
  EditCustomer: EditCustomerScreen,
  CustomerDetail: CustomerDetailScreen,
  AddVehicle: AddVehicleScreen,
  VehicleDetail: VehicleDetailScreen,
  EditVehicle: EditVehicleScreen,
  TransferVehicle: TransferVehicleScreen,
  Document: DocumentScreen,
  DocumentForm: DocumentFormScreen,
  Renewals: RenewalsScreen,
  ChangeVehicle: ChangeVehicleScreen,
  VehiclePicker: VehiclePickerScreen,
  FitDevice: FitDeviceScreen,
  ActivityLog: ActivityLogScreen,
  Team: TeamScreen,
  AddInstaller: AddInstallerScreen,
  PendingSync: PendingSyncScreen,
};
