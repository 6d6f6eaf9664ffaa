import { registerRootComponent } from 'expo';

import { createPreviewServices } from './services';
import { App } from '@/app/App';
import { browserMediaComponents } from '@/dev/fakes/browser-media-components';
import { fakeNativeComponents } from '@/dev/fakes/native-components';

const services = createPreviewServices();
const nativeComponents = { ...fakeNativeComponents, ...browserMediaComponents };

registerRootComponent(() => <App services={services} nativeComponents={nativeComponents} />);
