import { registerApp } from '@/bootstrap/registerApp';

import { createDevServices } from './fakeServices/createDevServices';

registerApp(createDevServices());
