import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { nativeComponents } from '@/components/native';
import { createNativeServices } from '@/services/native';

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services, nativeComponents }));
