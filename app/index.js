import { registerApp } from './registerApp';
import { createDeviceServices } from './src/services/createDeviceServices';

registerApp(createDeviceServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL }));
