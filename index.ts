import { registerApp } from '@/bootstrap/registerApp';
import { registerBackgroundTask } from '@/bootstrap/registerBackgroundTask';
import { createProductionServices } from '@/services/production/createProductionServices';
import { registerWidgetHandler } from '@/widgets/homeScreenWidget';

const { matchDay } = registerApp(createProductionServices());
registerWidgetHandler(matchDay);
void registerBackgroundTask(matchDay);
