import { registerRootComponent } from 'expo';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { App } from '@/App';
import { navigationRef } from '@/navigation/RootNavigator';
import { createThemes } from '@/theme';
import { createDevServices } from './createDevServices';
import { DevFrame } from './panel/DevFrame';
import { DevPanel } from './panel/DevPanel';

const services = createDevServices();

function DevApp(): ReactElement {
  const [textScale, setTextScale] = useState(1);
  const themes = useMemo(() => createThemes(textScale), [textScale]);

  useEffect(() => {
    globalThis.midpathDev = { services, navigation: navigationRef, setTextScale };
  }, []);

  return (
    <DevFrame
      panel={
        <DevPanel services={services} textScale={textScale} onChangeTextScale={setTextScale} />
      }
    >
      <App services={services} themes={themes} />
    </DevFrame>
  );
}

registerRootComponent(DevApp);
