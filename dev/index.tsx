import { registerRootComponent } from 'expo';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { App } from '@/App';
import { navigationRef } from '@/navigation/RootNavigator';
import { createThemes } from '@/theme';
import { createDevServices } from './createDevServices';
import { IS_BROWSER } from './environment';
import { DevFrame } from './panel/DevFrame';
import { DevPanel } from './panel/DevPanel';

const services = createDevServices();

// A phone's multiline input grows with its text, and a textarea does not.
if (IS_BROWSER)
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content }</style>',
  );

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
