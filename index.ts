import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/App';
import { createPhoneServices } from '@/services/platform/createPhoneServices';
import { validateApiUrl } from '@/services/platform/validateApiUrl';

const apiUrl = validateApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ });
const services = createPhoneServices(apiUrl);

void SplashScreen.preventAutoHideAsync();

registerRootComponent(() => createElement(App, { services, onReady: SplashScreen.hide }));
