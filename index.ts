import { createDeviceServices } from '@/device/services';
import { registerApp } from '@/registerApp';

registerApp(createDeviceServices());
