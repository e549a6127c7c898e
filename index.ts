import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/App';
import { createPhoneServices } from '@/services/createPhoneServices';
import { readAppConfig } from '@/services/readAppConfig';

void preventAutoHideAsync();

const services = createPhoneServices(readAppConfig());

registerRootComponent(() => createElement(App, { services }));
