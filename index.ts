import { registerRootComponent } from 'expo';

import { createPhoneServices } from '@/phone/createPhoneServices';
import { startApp } from '@/setup/startApp';

registerRootComponent(startApp(createPhoneServices()));
