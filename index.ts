import { registerApp } from '@/bootstrap/registerApp';
import { createProductionServices } from '@/services/production/createProductionServices';

registerApp(createProductionServices());
